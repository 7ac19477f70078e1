import { classifyJson } from '../domain/records/classifyRecord';
import type {
  CloudError,
  CloudRecord,
  CloudRecordInput,
  CloudRecordResult,
} from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import type { StoredRow } from '../store/RecordTable';
import { applyRecords } from './applyRecords';
import type { BinderSync } from './BinderSync';
import { isPermanentRecordError, RequestFailure } from './cloudErrors';
import { rollBackRecords } from './rollBack';

/** Sends `inputs`, halving an oversized request. An error of the request becomes each item's. */
export async function saveRecords(
  sync: BinderSync,
  inputs: CloudRecordInput[],
): Promise<CloudRecordResult[]> {
  const result = await sync.connection.tryRequest((cloud) => cloud.saveRecords(sync.zone, inputs));
  if (result.kind === 'success') {
    const payloads = new Map(inputs.map(({ recordName, payload }) => [recordName, payload]));
    return result.value.map(({ recordName, result: itemResult }) => {
      if (itemResult.kind === 'failure') return { recordName, result: itemResult };
      const value = { ...itemResult.value, payload: payloads.get(recordName) ?? null };
      return { recordName, result: { kind: 'success', value } };
    });
  }
  if (result.error.code !== 'limitExceeded' || inputs.length === 1) {
    return inputs.map(({ recordName }) => ({ recordName, result }));
  }
  const middleIndex = Math.ceil(inputs.length / 2);
  const firstResults = await saveRecords(sync, inputs.slice(0, middleIndex));
  return [...firstResults, ...(await saveRecords(sync, inputs.slice(middleIndex)))];
}

export function listSuccessfulRecords(results: CloudRecordResult[]): CloudRecord[] {
  return results.flatMap(({ result }) => (result.kind === 'success' ? result.value : []));
}

function createInput(binderStore: BinderStore, row: StoredRow): CloudRecordInput {
  return {
    recordName: row.id,
    payload: row.json,
    systemFields: row.systemFields,
    asset:
      row.assetState === 'local'
        ? { kind: 'upload', fileUri: binderStore.getAssetUri(row.id) }
        : { kind: 'keep' },
  };
}

/** Makes the next save of a record that the server no longer has an insert. */
function clearChangeTag({ store, table }: BinderStore, recordName: string): void {
  const row = table.findRow(recordName);
  if (!row) return;
  const assetState = row.assetState === 'synced' ? 'local' : row.assetState;
  const clearedRow = { ...row, assetState, changeTag: null, systemFields: null };
  store.database.runTransaction(() => table.putRow(clearedRow, classifyJson(row.json), row));
}

/** Sends pending `rows` once and acts on each result. A row may still be pending afterwards. */
export async function saveRows(sync: BinderSync, rows: StoredRow[]): Promise<void> {
  const { binderStore, connection, zone } = sync;
  const inputs = rows.map((row) => createInput(binderStore, row));
  const results = await saveRecords(sync, inputs);
  const serverRecords = listSuccessfulRecords(results);
  const changedNames: string[] = [];
  const forbiddenNames: string[] = [];
  const stuckNames: string[] = [];
  const otherErrors: CloudError[] = [];

  for (const { recordName, result } of results) {
    if (result.kind === 'success') continue;
    const { error } = result;
    if (error.serverRecord) serverRecords.push(error.serverRecord);
    else if (error.code === 'serverRecordChanged') changedNames.push(recordName);
    else if (error.code === 'unknownItem') clearChangeTag(binderStore, recordName);
    else if (error.code === 'permissionFailure') forbiddenNames.push(recordName);
    else if (isPermanentRecordError(error)) stuckNames.push(recordName);
    else if (error.code !== 'batchRequestFailed') otherErrors.push(error);
  }

  await applyRecords(binderStore, serverRecords);
  sync.updateActivity({ stuckRecordIds: [...sync.activity.stuckRecordIds, ...stuckNames] });
  otherErrors.forEach((error) => connection.checkError(error));
  if (changedNames.length > 0) {
    const fetched = await connection.request((cloud) => cloud.fetchRecords(zone, changedNames));
    await applyRecords(binderStore, listSuccessfulRecords(fetched));
  }
  if (forbiddenNames.length > 0) await rollBackRecords(sync, forbiddenNames);
  if (otherErrors[0]) throw new RequestFailure(otherErrors[0]);
}
