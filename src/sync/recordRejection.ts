import { compareStructural } from 'mobx';

import {
  hasAsset,
  type BinderRecord,
  type DocumentPage,
  type RecordEnvelope,
} from '../domain/records';
import { classifyJson } from '../domain/records/classifyRecord';
import type { BinderStore } from '../store/BinderStore';
import { listDocumentPages } from '../store/documents';
import type { StoredRow } from '../store/RecordTable';
import {
  addRejectedChange,
  isAssetRetained,
  listRejectedChanges,
  removeRejectedChanges,
  type RejectedChange,
} from '../store/rejectedChanges';
import { getFieldValue, listLaterFieldNames } from './fieldTimestamps';

type ChangeDescription = Pick<RejectedChange, 'action' | 'record' | 'fieldNames' | 'assetIds'>;

/** An unsent conflict holds this member's edit when that edit lost the merge. */
function describeLosingEdit(
  binderStore: BinderStore,
  conflict: Extract<BinderRecord, { type: 'fieldConflict' }>,
): ChangeDescription | null {
  const { targetId, fieldName, losingValue, losingMemberId } = conflict;
  const target = classifyJson(binderStore.table.findRow(targetId)?.json ?? '');
  if (target.validity !== 'valid' || losingMemberId !== binderStore.access.memberId) return null;
  const record = { ...target.record, [fieldName]: losingValue };
  return fieldName === 'deletedAt'
    ? { action: 'delete', record, fieldNames: [] }
    : { action: 'update', record, fieldNames: [fieldName] };
}

function listPageAssetIds(binderStore: BinderStore, documentId: string): string[] {
  return listDocumentPages(binderStore, documentId)
    .map(({ id }) => id)
    .filter((id) => binderStore.findAssetUri('documentPage', id) !== null);
}

/** Pages upload after their document, so a page can be rejected although its document was saved. */
function describeUnsentPage(
  binderStore: BinderStore,
  page: DocumentPage,
): ChangeDescription | null {
  const record = binderStore.findRecordIncludingDeleted('document', page.documentId);
  if (!record || isAssetRetained(binderStore, page.id)) return null;
  const assetIds = listPageAssetIds(binderStore, record.id);
  return { action: 'update', record, fieldNames: [], assetIds };
}

/** Describes a record that the server never held. */
function describeCreation(
  binderStore: BinderStore,
  record: BinderRecord,
): ChangeDescription | null {
  if (record.type === 'fieldConflict') return describeLosingEdit(binderStore, record);
  if (record.deletedAt !== null) return null;
  const creation: ChangeDescription = { action: 'create', record, fieldNames: [] };
  switch (record.type) {
    case 'document':
      return { ...creation, assetIds: listPageAssetIds(binderStore, record.id) };
    case 'documentPage':
      return describeUnsentPage(binderStore, record);
    case 'photo':
      return { ...creation, assetIds: [record.id] };
    default:
      return creation;
  }
}

/** An unsent photo is listed as a change of its own, which covers the binder's `photoId`. */
function hasUnsentPhoto({ table }: BinderStore, record: BinderRecord): boolean {
  if (record.type !== 'binder' || record.photoId === null) return false;
  return table.findRow(record.photoId)?.assetState === 'local';
}

/** Returns null when rolling back changes nothing that the user would recognize as their edit. */
function describeChange(
  binderStore: BinderStore,
  row: StoredRow,
  server: RecordEnvelope | null,
): ChangeDescription | null {
  const { validity, record } = classifyJson(row.json);
  if (validity !== 'valid') return null;
  const base = classifyJson(row.serverJson ?? '').record;
  const replacement = server ?? base;
  if (!replacement) return describeCreation(binderStore, record);
  if (hasAsset(record.type)) return null;

  const editedNames = listLaterFieldNames(record, base).filter(
    (name) => !compareStructural(getFieldValue(record, name), getFieldValue(replacement, name)),
  );
  const omittedNames = ['deletedAt', ...(hasUnsentPhoto(binderStore, record) ? ['photoId'] : [])];
  const fieldNames = editedNames.filter((name) => !omittedNames.includes(name));
  const isDeleted = record.deletedAt !== null;
  if (editedNames.includes('deletedAt') && isDeleted !== (replacement.deletedAt !== null)) {
    return { action: isDeleted ? 'delete' : 'restore', record, fieldNames };
  }
  return fieldNames.length > 0 ? { action: 'update', record, fieldNames } : null;
}

/** Lists the pending change of `row` for the user. Call it before `server` replaces the row. */
export function recordRejection(
  binderStore: BinderStore,
  row: StoredRow,
  server: RecordEnvelope | null,
  reason: RejectedChange['reason'],
): void {
  const description = describeChange(binderStore, row, server);
  if (!description) return;
  // The pages of a new document can be rejected before it. One change then lists both.
  const pageChange = listRejectedChanges(binderStore).find(
    ({ record, assetIds }) => description.action === 'create' && record.id === row.id && assetIds,
  );
  if (pageChange?.assetIds) {
    description.assetIds = pageChange.assetIds;
    removeRejectedChanges(binderStore, [pageChange.id]);
  }
  addRejectedChange(binderStore, { ...description, reason });
}
