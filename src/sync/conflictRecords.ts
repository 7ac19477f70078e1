import type { FieldConflict, RecordEnvelope } from '../domain/records';
import { classifyRecord } from '../domain/records/classifyRecord';
import type { BinderStore } from '../store/BinderStore';
import type { FieldEdit } from './mergeRecord';

const MAX_ID_LENGTH = 255;

/** Every device and every retry derives the same ID from one losing edit. */
function getConflictId(targetId: string, edit: FieldEdit): string {
  const timestampParts = [edit.timestamp, edit.instructionsTimestamp].flatMap((timestamp) =>
    timestamp ? [timestamp.updatedAt, timestamp.deviceId] : [],
  );
  return ['conflict', ...timestampParts, edit.fieldName, targetId]
    .join('-')
    .replace(/[^\w-]/g, '_')
    .slice(0, MAX_ID_LENGTH);
}

/** Stores `losingEdit` as a pending `fieldConflict`, unless this device already holds it. */
export function storeConflict(
  { table, store, access }: BinderStore,
  target: RecordEnvelope,
  losingEdit: FieldEdit,
): void {
  const id = getConflictId(target.id, losingEdit);
  if (table.findRow(id)) return;
  const { fieldName, value, timestamp } = losingEdit;
  const conflict: FieldConflict = {
    id,
    type: 'fieldConflict',
    createdAt: store.clock.getNow(),
    createdBy: access.memberId ?? timestamp.memberId,
    deletedAt: null,
    fieldTimestamps: {},
    targetType: target.type,
    targetId: target.id,
    fieldName,
    losingValue: value ?? null,
    losingMemberId: timestamp.memberId,
    losingUpdatedAt: timestamp.updatedAt,
  };
  table.putRow(
    {
      id,
      json: JSON.stringify(conflict),
      changedAt: conflict.createdAt,
      isPending: 1,
      assetState: null,
      serverJson: null,
      serverCreatedAt: null,
      serverModifiedAt: null,
      changeTag: null,
      systemFields: null,
    },
    classifyRecord(conflict),
    null,
  );
}
