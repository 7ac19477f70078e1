import { hasAsset } from '../domain/records';
import { BINDER_RECORD_ID } from '../domain/records/binder';
import {
  classifyJson,
  classifyRecord,
  type ClassifiedRecord,
} from '../domain/records/classifyRecord';
import type { CloudRecord } from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import type { AssetState, StoredRow } from '../store/RecordTable';
import { findRows, markRowsForUpload } from '../store/syncRows';
import { markAssetObsolete } from './assetFiles';
import { storeConflict } from './conflictRecords';
import { recordRejection } from './recordRejection';
import { resolveRecord } from './resolveRecord';
import { lacksSystemFields, shouldKeepSystemFields } from './systemFields';

export const COMMIT_RECORD_COUNT = 50;

/** A payload that carries another record's ID is malformed. */
export function classifyCloudRecord({ recordName, payload }: CloudRecord): ClassifiedRecord {
  const classified = classifyJson(payload ?? '');
  return classified.record?.id === recordName
    ? classified
    : { validity: 'malformed', record: null };
}

function getAssetState(
  row: StoredRow | null,
  stored: ClassifiedRecord,
  server: ClassifiedRecord,
): AssetState | null {
  if (stored.validity === 'purged') return null;
  const hasFile = row?.assetState === 'local' || row?.assetState === 'synced';
  if (hasFile) return server.validity === 'purged' ? 'local' : 'synced';
  return stored.validity === 'valid' && hasAsset(stored.record.type) ? 'missing' : null;
}

/**
 * Stores a server copy over `row`, merging a pending change into it. `changedAt` moves only when
 * the record's content does, so an echo or an acknowledgement is not new activity.
 */
export function applyRecord(
  binderStore: BinderStore,
  cloudRecord: CloudRecord,
  row: StoredRow | null,
): void {
  const serverJson = cloudRecord.payload ?? '';
  const server = classifyCloudRecord(cloudRecord);
  const resolution = resolveRecord(binderStore, row?.json === serverJson ? null : row, server);
  const localRecord = resolution.kind === 'local' ? resolution.record : null;
  const json = localRecord ? JSON.stringify(localRecord) : serverJson;
  const stored = localRecord ? classifyRecord(localRecord) : server;
  const assetState = getAssetState(row, stored, server);
  const keepsSystemFields = localRecord !== null || shouldKeepSystemFields(stored.record?.type);

  if (resolution.kind === 'rejected') {
    if (row?.isPending) recordRejection(binderStore, row, server.record, resolution.reason);
  } else if (server.record) {
    for (const edit of resolution.losingEdits) storeConflict(binderStore, server.record, edit);
  }
  if (row?.assetState && !assetState) markAssetObsolete(binderStore, row.id);
  binderStore.table.putRow(
    {
      id: cloudRecord.recordName,
      json,
      changedAt: row?.json === json ? row.changedAt : binderStore.store.clock.getNow(),
      isPending: localRecord ? 1 : 0,
      assetState,
      serverJson: localRecord ? serverJson : null,
      serverCreatedAt: cloudRecord.createdAt,
      serverModifiedAt: cloudRecord.modifiedAt,
      changeTag: cloudRecord.changeTag,
      systemFields: keepsSystemFields ? cloudRecord.systemFields : null,
    },
    stored,
    row,
  );
}

/**
 * A new creation time means that another device uploaded the zone again. Its copy may be older
 * than this one, and may lack records, so this device's rows are merged into it.
 */
function prepareRow(binderStore: BinderStore, record: CloudRecord, row: StoredRow): StoredRow {
  const isRecreated = row.changeTag !== null && row.serverCreatedAt !== record.createdAt;
  if (!isRecreated || binderStore.access.role === 'viewer') return row;
  if (row.id === BINDER_RECORD_ID) markRowsForUpload(binderStore.table, record.createdAt);
  return row.isPending ? row : { ...row, isPending: 1, serverJson: row.json };
}

function isAlreadyApplied(record: CloudRecord, row: StoredRow): boolean {
  return row.changeTag === record.changeTag && !(row.isPending && lacksSystemFields(row));
}

/** Commits `records` in small transactions, and yields between them. */
export async function applyRecords(
  binderStore: BinderStore,
  records: CloudRecord[],
): Promise<void> {
  const { store, table } = binderStore;
  for (let index = 0; index < records.length; index += COMMIT_RECORD_COUNT) {
    if (index > 0) await store.clock.yieldToEventLoop();
    const batch = records.slice(index, index + COMMIT_RECORD_COUNT);
    const recordNames = batch.map(({ recordName }) => recordName);
    store.database.runTransaction(() => {
      const rows = findRows(table, recordNames);
      for (const record of batch) {
        const row = rows.get(record.recordName);
        if (row && isAlreadyApplied(record, row)) continue;
        applyRecord(binderStore, record, row ? prepareRow(binderStore, record, row) : null);
      }
    });
  }
}
