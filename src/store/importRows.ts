import type { BackupRow } from '../domain/backupFormat';
import { hasAsset, type BinderRecord } from '../domain/records';
import { classifyJson, type ClassifiedRecord } from '../domain/records/classifyRecord';
import type { BinderStore } from './BinderStore';
import type { AssetState } from './RecordTable';
import type { WriteResult } from './writeResult';

const COMMIT_ROW_COUNT = 50;

/** The restorer: an existing member, or a new one when `newDisplayName` is set. */
export interface NewOwner {
  memberId: string;
  newDisplayName: string | null;
}

export interface ImportContext {
  binderName: string;
  ownerMemberId: string;
  /** The records whose asset is in the backup. */
  assetRecordIds: ReadonlySet<string>;
  lastServerCreatedAt: number;
}

/** Returns the fields that differ in the new binder, or null when none do. */
function getRestoredFields(
  record: BinderRecord,
  row: BackupRow,
  { binderName, ownerMemberId, lastServerCreatedAt }: ImportContext,
): object | null {
  switch (record.type) {
    case 'binder':
      return { name: binderName, ownerMemberId, entitlement: null };
    case 'member': {
      const role = record.role === 'owner' ? 'editor' : record.role;
      return { role, status: 'removed', participantId: null, userRecordName: null };
    }
    case 'doseEvent':
      // The new zone assigns new creation times, so the order of the old one moves into the record.
      if ('firstSyncedAt' in record) return null;
      return { firstSyncedAt: row.serverCreatedAt ?? lastServerCreatedAt + 1 };
    default:
      return null;
  }
}

function classifyRow({ id, json }: BackupRow): ClassifiedRecord {
  const classified = classifyJson(json);
  return classified.record?.id === id ? classified : { validity: 'malformed', record: null };
}

function importRow({ table }: BinderStore, row: BackupRow, context: ImportContext): void {
  const classified = classifyRow(row);
  const record = classified.validity === 'valid' ? classified.record : null;
  const restoredFields = record && getRestoredFields(record, row, context);
  const assetState: AssetState = context.assetRecordIds.has(row.id) ? 'local' : 'missing';
  table.putRow(
    {
      id: row.id,
      json: restoredFields ? JSON.stringify(Object.assign(record, restoredFields)) : row.json,
      // Restored history is not new activity.
      changedAt: 0,
      isPending: 1,
      assetState: record && hasAsset(record.type) ? assetState : null,
      serverJson: null,
      serverCreatedAt: record?.type === 'doseEvent' ? row.serverCreatedAt : null,
      serverModifiedAt: null,
      changeTag: null,
      systemFields: null,
    },
    classified,
    null,
  );
}

/** Stores `rows` in a staged binder as pending inserts, with every member removed. */
export async function importRows(
  binderStore: BinderStore,
  rows: readonly BackupRow[],
  context: ImportContext,
): Promise<void> {
  const { clock, database } = binderStore.store;
  for (let index = 0; index < rows.length; index += COMMIT_ROW_COUNT) {
    const batch = rows.slice(index, index + COMMIT_ROW_COUNT);
    database.runTransaction(() => batch.forEach((row) => importRow(binderStore, row, context)));
    await clock.yieldToEventLoop();
  }
}

/** Makes the restorer the only active member. */
export function activateOwner(binderStore: BinderStore, owner: NewOwner): WriteResult<unknown> {
  const { memberId, newDisplayName: displayName } = owner;
  const userRecordName = binderStore.store.accountName;
  const fields = { role: 'owner', status: 'active', participantId: null, userRecordName } as const;
  return binderStore.write((writer) =>
    displayName === null
      ? writer.updateRecord('member', memberId, fields)
      : writer.createRecord('member', { ...fields, displayName, isCaredFor: false }, memberId),
  );
}
