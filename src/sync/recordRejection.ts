import { hasAsset, type BinderRecord } from '../domain/records';
import { classifyJson } from '../domain/records/classifyRecord';
import type { BinderStore } from '../store/BinderStore';
import type { StoredRow } from '../store/RecordTable';
import { addRejectedChange, type RejectedChange } from '../store/rejectedChanges';
import { listLaterFieldNames } from './fieldTimestamps';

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

/** Returns null for a change that the user would not recognize as their own. */
function describeChange(binderStore: BinderStore, row: StoredRow): ChangeDescription | null {
  const { validity, record } = classifyJson(row.json);
  if (validity !== 'valid' || hasAsset(record.type)) return null;
  const base = classifyJson(row.serverJson ?? '').record;
  if (record.type === 'fieldConflict') return base ? null : describeLosingEdit(binderStore, record);
  if (!base) return record.deletedAt === null ? { action: 'create', record, fieldNames: [] } : null;

  const fieldNames = listLaterFieldNames(record, base).filter((name) => name !== 'deletedAt');
  const isDeleted = record.deletedAt !== null;
  if (isDeleted !== (base.deletedAt !== null)) {
    return { action: isDeleted ? 'delete' : 'restore', record, fieldNames };
  }
  return fieldNames.length > 0 ? { action: 'update', record, fieldNames } : null;
}

/** Lists the pending change of `row` for the user. Call it before the row is rolled back. */
export function recordRejection(
  binderStore: BinderStore,
  row: StoredRow,
  reason: RejectedChange['reason'],
): void {
  const description = describeChange(binderStore, row);
  if (description) addRejectedChange(binderStore, { ...description, reason });
}
