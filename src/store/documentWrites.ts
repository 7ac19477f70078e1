import type { Document, RecordFields } from '../domain/records';
import { writeWithAssets, type StagedAsset } from './assetWrite';
import type { BinderStore } from './BinderStore';
import { hasPacketCapacity, listPacketDocuments } from './documents';
import type { WriteResult } from './writeResult';

export type EditableDocumentFields = Pick<Document, 'title' | 'category' | 'isInPacket'>;
export type DocumentWriteResult = WriteResult<unknown> | { kind: 'packetFull' };

function getNextPacketOrder(binderStore: BinderStore): number {
  return (listPacketDocuments(binderStore).at(-1)?.packetOrder ?? -1) + 1;
}

/** Stores the document and all of its pages, or nothing. */
export async function createDocument(
  binderStore: BinderStore,
  fields: EditableDocumentFields,
  pages: readonly (StagedAsset & Pick<RecordFields<'documentPage'>, 'widthPx' | 'heightPx'>)[],
): Promise<DocumentWriteResult> {
  const pageCount = pages.length;
  if (fields.isInPacket && !hasPacketCapacity(binderStore, pageCount))
    return { kind: 'packetFull' };
  return writeWithAssets(binderStore, pages, (writer) => {
    const packetOrder = getNextPacketOrder(binderStore);
    const documentId = writer.createRecord('document', { ...fields, pageCount, packetOrder }).id;
    pages.forEach(({ id, widthPx, heightPx }, pageIndex) =>
      writer.createRecord('documentPage', { documentId, pageIndex, widthPx, heightPx }, id),
    );
  });
}

/** A document that is added to the packet prints last. */
export function updateDocument(
  binderStore: BinderStore,
  documentId: string,
  fields: Partial<EditableDocumentFields>,
): DocumentWriteResult {
  const document = binderStore.findRecord('document', documentId);
  if (!document) return { kind: 'notFound' };
  const isAddedToPacket = fields.isInPacket && !document.isInPacket;
  if (isAddedToPacket && !hasPacketCapacity(binderStore, document.pageCount))
    return { kind: 'packetFull' };
  const packetOrder = isAddedToPacket ? getNextPacketOrder(binderStore) : document.packetOrder;
  return binderStore.write((writer) =>
    writer.updateRecord('document', documentId, { ...fields, packetOrder }),
  );
}

/** Moves a packet document by `offset` positions. Renumbering also resolves equal orders. */
export function movePacketDocument(
  binderStore: BinderStore,
  documentId: string,
  offset: -1 | 1,
): WriteResult {
  const ids = listPacketDocuments(binderStore).map(({ id }) => id);
  const index = ids.indexOf(documentId);
  if (index === -1) return { kind: 'notFound' };
  ids.splice(index, 1);
  ids.splice(Math.max(0, index + offset), 0, documentId);
  return binderStore.write((writer) =>
    ids.forEach((id, packetOrder) => writer.updateRecord('document', id, { packetOrder })),
  );
}

/** A document that no longer fits the packet's page limit is restored outside the packet. */
export function restoreDocument(
  binderStore: BinderStore,
  documentId: string,
): WriteResult<{ isRemovedFromPacket: boolean }> {
  return binderStore.write((writer) => {
    writer.restoreRecord('document', documentId);
    const isInPacket = binderStore.findRecord('document', documentId)?.isInPacket ?? false;
    const isRemovedFromPacket = isInPacket && !hasPacketCapacity(binderStore, 0);
    if (isRemovedFromPacket) writer.updateRecord('document', documentId, { isInPacket: false });
    return { isRemovedFromPacket };
  });
}
