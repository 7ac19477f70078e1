import type { RecordEnvelope } from '../domain/records';
import { classifyJson, type ClassifiedRecord } from '../domain/records/classifyRecord';
import type { BinderStore } from '../store/BinderStore';
import type { StoredRow } from '../store/RecordTable';
import { mergeRecord, type FieldEdit } from './mergeRecord';
import { getDeletionTime, isRestoredAfter, type Tombstone } from './tombstone';

export type Resolution =
  | { kind: 'server'; losingEdits: FieldEdit[] }
  | { kind: 'local'; record: RecordEnvelope; losingEdits: FieldEdit[] }
  | { kind: 'rejected'; reason: 'purged' | 'unreadable' };

const SERVER_RESOLUTION: Resolution = { kind: 'server', losingEdits: [] };

function isParentRestored(binderStore: BinderStore, tombstone: Tombstone): boolean {
  const { purgedParentId, parentDeletionTime = 0 } = tombstone;
  const parentRow = purgedParentId ? binderStore.table.findRow(purgedParentId) : null;
  const { validity, record } = classifyJson(parentRow?.json ?? '');
  return (
    validity === 'valid' &&
    record.deletedAt === null &&
    getDeletionTime(record) > parentDeletionTime
  );
}

/** A device that restored a record while it was being purged still holds the content. */
function resolveTombstone(
  binderStore: BinderStore,
  row: StoredRow,
  local: RecordEnvelope,
  tombstone: Tombstone,
): Resolution {
  if (local.isPurged) return SERVER_RESOLUTION;
  if (row.isPending && isRestoredAfter(local, tombstone)) {
    return { kind: 'local', record: local, losingEdits: [] };
  }
  // A page that is sent without its file would keep a device that has the file from sending it.
  const canUpload = binderStore.access.role !== 'viewer' && row.assetState !== 'missing';
  if (canUpload && isParentRestored(binderStore, tombstone)) {
    const { deletedAt, fieldTimestamps } =
      getDeletionTime(tombstone) > getDeletionTime(local) ? tombstone : local;
    return { kind: 'local', record: { ...local, deletedAt, fieldTimestamps }, losingEdits: [] };
  }
  const isDeletedOnBothSides = local.deletedAt !== null && tombstone.deletedAt !== null;
  const hasLostEdit = row.isPending && !isDeletedOnBothSides;
  return hasLostEdit ? { kind: 'rejected', reason: 'purged' } : SERVER_RESOLUTION;
}

/** Decides what `row` becomes when the server holds `server`. Writes nothing. */
export function resolveRecord(
  binderStore: BinderStore,
  row: StoredRow | null,
  server: ClassifiedRecord,
): Resolution {
  if (!row || (!row.isPending && server.validity !== 'purged')) return SERVER_RESOLUTION;
  const local = classifyJson(row.json).record;
  if (!local) return SERVER_RESOLUTION;
  if (server.record?.type !== local.type) return { kind: 'rejected', reason: 'unreadable' };
  if (server.validity === 'purged') return resolveTombstone(binderStore, row, local, server.record);

  const base = classifyJson(row.serverJson ?? '').record;
  const { record, losingEdits } = mergeRecord(local, server.record, base);
  return record === server.record
    ? { kind: 'server', losingEdits }
    : { kind: 'local', record, losingEdits };
}
