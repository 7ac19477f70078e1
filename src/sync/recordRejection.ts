import { compareStructural } from 'mobx';

import { hasAsset, type BinderRecord, type RecordEnvelope } from '../domain/records';
import { classifyJson } from '../domain/records/classifyRecord';
import type { BinderStore } from '../store/BinderStore';
import type { StoredRow } from '../store/RecordTable';
import { addRejectedChange, type RejectedChange } from '../store/rejectedChanges';
import { getFieldValue, listLaterFieldNames } from './fieldTimestamps';

type ChangeDescription = Pick<RejectedChange, 'action' | 'record' | 'fieldNames'>;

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

/** Returns null when rolling back changes nothing that the user would recognize as their edit. */
function describeChange(
  binderStore: BinderStore,
  row: StoredRow,
  server: RecordEnvelope | null,
): ChangeDescription | null {
  const { validity, record } = classifyJson(row.json);
  if (validity !== 'valid' || hasAsset(record.type)) return null;
  const base = classifyJson(row.serverJson ?? '').record;
  const replacement = server ?? base;
  if (!replacement) {
    if (record.type === 'fieldConflict') return describeLosingEdit(binderStore, record);
    return record.deletedAt === null ? { action: 'create', record, fieldNames: [] } : null;
  }

  const editedNames = listLaterFieldNames(record, base).filter(
    (name) => !compareStructural(getFieldValue(record, name), getFieldValue(replacement, name)),
  );
  const fieldNames = editedNames.filter((name) => name !== 'deletedAt');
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
  if (description) addRejectedChange(binderStore, { ...description, reason });
}
