import { MAX_PACKET_PAGE_COUNT } from '../domain/limits';
import type { Document, DocumentPage } from '../domain/records';
import { compareNames } from '../domain/text';
import type { BinderStore } from './BinderStore';

/** Newest first. The order does not depend on the Packet toggle, so a tile stays where it is. */
export function listDocuments(binderStore: BinderStore): Document[] {
  return [...binderStore.listRecords('document')].sort(
    (first, second) =>
      second.createdAt - first.createdAt || compareNames(first.title, second.title),
  );
}

/** In print order. Equal `packetOrder` values keep the store's order: creation time, then ID. */
export function listPacketDocuments(binderStore: BinderStore): Document[] {
  return binderStore
    .listRecords('document')
    .filter(({ isInPacket }) => isInPacket)
    .sort((first, second) => first.packetOrder - second.packetOrder);
}

/** By `pageIndex`. During a sync, the result can be shorter than the document's `pageCount`. */
export function listDocumentPages(binderStore: BinderStore, documentId: string): DocumentPage[] {
  return binderStore.queryRecords('documentPage', { parentId: documentId });
}

export interface PageImage {
  uri: string;
  aspectRatio: number;
}

/** Returns null until both the page's record and its asset are on this device. */
export function findPageImage(
  binderStore: BinderStore,
  documentId: string,
  pageIndex: number,
): PageImage | null {
  // The sort time of a page is its `pageIndex`.
  const [page] = binderStore.queryRecords('documentPage', {
    parentId: documentId,
    fromTime: pageIndex,
    beforeTime: pageIndex + 1,
  });
  const uri = binderStore.findAssetUri('documentPage', page?.id ?? null);
  return page && uri ? { uri, aspectRatio: page.widthPx / page.heightPx } : null;
}

export function countPacketPages(binderStore: BinderStore): number {
  return listPacketDocuments(binderStore).reduce((total, { pageCount }) => total + pageCount, 0);
}

export function hasPacketCapacity(binderStore: BinderStore, addedPageCount: number): boolean {
  return countPacketPages(binderStore) + addedPageCount <= MAX_PACKET_PAGE_COUNT;
}
