import { formatCount } from '../domain/text';
import type { BinderStore } from '../store/BinderStore';
import { listDocumentPages, listPacketDocuments } from '../store/documents';
import { formatPageRange } from './pageLayout';

export interface PacketAttachment {
  documentId: string;
  title: string;
  /** The document's length, including pages that are not on this device. */
  pageCount: number;
  pages: { pageIndex: number; uri: string }[];
}

/** Also checks the file, so that one lost image cannot fail the whole packet. */
export function findImageUri(
  binderStore: BinderStore,
  type: 'documentPage' | 'photo',
  recordId: string | null,
): string | null {
  const uri = binderStore.findAssetUri(type, recordId);
  return uri !== null && binderStore.store.files.getByteCount(uri) ? uri : null;
}

export function listPacketAttachments(binderStore: BinderStore): PacketAttachment[] {
  return listPacketDocuments(binderStore).map(({ id, title, pageCount }) => ({
    documentId: id,
    title,
    pageCount,
    pages: listDocumentPages(binderStore, id).flatMap(({ id: pageId, pageIndex }) => {
      const uri = findImageUri(binderStore, 'documentPage', pageId);
      return uri === null ? [] : [{ pageIndex, uri }];
    }),
  }));
}

export function countAttachedPages(attachments: readonly PacketAttachment[]): number {
  return attachments.reduce((total, { pages }) => total + pages.length, 0);
}

export function listMissingPageWarnings(attachments: readonly PacketAttachment[]): string[] {
  return attachments
    .filter(({ pages, pageCount }) => pages.length < pageCount)
    .map(({ title, pages, pageCount }) => {
      const missingText = `${pageCount - pages.length} of ${formatCount(pageCount, 'page')}`;
      return `${title}: ${missingText} not downloaded yet.`;
    });
}

/** `Living will (pages 2–4)` for each attachment. */
export function listAttachmentReferences(
  attachments: readonly PacketAttachment[],
  summaryPageCount: number,
): string[] {
  return attachments.map(({ title, pages }, index) => {
    if (pages.length === 0) return `${title} (not included)`;
    const firstPageNumber = summaryPageCount + countAttachedPages(attachments.slice(0, index)) + 1;
    return `${title} (${formatPageRange(firstPageNumber, pages.length)})`;
  });
}
