import type { RecordEnvelope } from '../domain/records';
import { BINDER_RECORD_ID } from '../domain/records/binder';
import { DAY_MS } from '../domain/time';
import type { CloudRecordInput } from '../platform/cloud';
import type { LocalKey } from '../store/LocalValues';
import { listExpiredRows, listOrphanedRows } from '../store/purgeCandidates';
import type { StoredRow } from '../store/RecordTable';
import { applyRecords } from './applyRecords';
import type { BinderSync } from './BinderSync';
import { SAVE_BATCH_SIZE } from './push';
import { listSuccessfulRecords, saveRecords } from './saveRecords';
import { lacksSystemFields } from './systemFields';
import { createTombstone } from './tombstone';

const PURGE_DELAY_MS = 30 * DAY_MS;

const LAST_PURGE_KEY: LocalKey<number> = { name: 'lastPurgedAt', defaultValue: 0 };

/** CloudKit reports its clock only as the time of a save, so this saves a record unchanged. */
async function fetchServerTime(sync: BinderSync): Promise<number | null> {
  const row = sync.binderStore.table.findRow(BINDER_RECORD_ID);
  if (!row || row.isPending) return null;
  const { id, json, systemFields } = row;
  const results = await saveRecords(sync, [
    { recordName: id, payload: json, systemFields, asset: { kind: 'keep' } },
  ]);
  const records = listSuccessfulRecords(results);
  await applyRecords(sync.binderStore, records);
  return records[0]?.modifiedAt ?? null;
}

function createTombstoneInput(row: StoredRow, parentRow: StoredRow | null): CloudRecordInput {
  const parent = parentRow && (JSON.parse(parentRow.json) as RecordEnvelope);
  return {
    recordName: row.id,
    payload: JSON.stringify(createTombstone(JSON.parse(row.json) as RecordEnvelope, parent)),
    systemFields: row.systemFields,
    asset: { kind: 'remove' },
  };
}

/** Completes each row whose archive is not stored, unless the record has changed on the server. */
async function fetchSystemFields(sync: BinderSync, rows: StoredRow[]): Promise<StoredRow[]> {
  const recordNames = rows.filter(lacksSystemFields).map(({ id }) => id);
  if (recordNames.length === 0) return rows;
  const records = listSuccessfulRecords(await sync.fetchRecords(recordNames));
  return rows.map((row) => {
    const record = records.find(({ recordName }) => recordName === row.id);
    return record?.changeTag === row.changeTag
      ? { ...row, systemFields: record.systemFields }
      : row;
  });
}

/**
 * Tombstones bypass the queue and are never merged: a record that changed on the server since the
 * last pull fails its tag check and stays as it is. Returns false after such a failure.
 */
async function saveTombstones(
  sync: BinderSync,
  listRows: () => StoredRow[],
  findParentRow: (row: StoredRow) => StoredRow | null = () => null,
): Promise<boolean> {
  for (let rows = listRows(); rows.length > 0; rows = listRows()) {
    const inputs = (await fetchSystemFields(sync, rows)).map((row) =>
      createTombstoneInput(row, findParentRow(row)),
    );
    const results = await saveRecords(sync, inputs);
    const records = listSuccessfulRecords(results);
    await applyRecords(sync.binderStore, records);
    for (const { result } of results) {
      if (result.kind === 'failure') sync.connection.checkError(result.error);
    }
    if (records.length < inputs.length) return false;
  }
  return true;
}

async function purgeExpiredRecords(sync: BinderSync): Promise<boolean> {
  const { table, store } = sync.binderStore;
  // The device's clock decides only whether to ask for the server's.
  if (listExpiredRows(table, store.clock.getNow() - PURGE_DELAY_MS, 1).length === 0) return true;
  const serverTime = await fetchServerTime(sync);
  if (serverTime === null) return false;
  return saveTombstones(sync, () =>
    listExpiredRows(table, serverTime - PURGE_DELAY_MS, SAVE_BATCH_SIZE),
  );
}

/** Once a day, empties records that were deleted 30 days ago, and then their children. */
export async function purgeDeletedRecords(sync: BinderSync): Promise<void> {
  const { localValues, store, table } = sync.binderStore;
  const nowMs = store.clock.getNow();
  if (Math.abs(nowMs - localValues.get(LAST_PURGE_KEY)) < DAY_MS) return;

  const hasPurgedParents = await purgeExpiredRecords(sync);
  const hasPurgedChildren = await saveTombstones(
    sync,
    () => listOrphanedRows(table, SAVE_BATCH_SIZE),
    (row) => table.findRow(row.parentId ?? ''),
  );
  if (hasPurgedParents && hasPurgedChildren) localValues.set(LAST_PURGE_KEY, nowMs);
}
