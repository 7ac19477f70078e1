import { classifyJson } from '../domain/records/classifyRecord';
import type { CloudError, CloudRecordInput } from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import type { StoredRow } from '../store/RecordTable';
import { applyRecords } from './applyRecords';
import type { BinderSync } from './BinderSync';
import { isPermanentRecordError, RequestFailure } from './cloudErrors';
import { rollBackRecords } from './rollBack';
import { listSuccessfulRecords, saveRecords } from './saveRecords';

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
  const { binderStore, connection } = sync;
  const inputs = rows.map((row) => createInput(binderStore, row));
  const results = await saveRecords(sync, inputs);
  const serverRecords = listSuccessfulRecords(results);
  const changedNames: string[] = [];
  const forbiddenNames: string[] = [];
  const refusedNames: string[] = [];
  const otherErrors: CloudError[] = [];

  for (const { recordName, result } of results) {
    if (result.kind === 'success') continue;
    const { error } = result;
    if (error.serverRecord) serverRecords.push(error.serverRecord);
    else if (error.code === 'serverRecordChanged') changedNames.push(recordName);
    else if (error.code === 'unknownItem') clearChangeTag(binderStore, recordName);
    else if (error.code === 'permissionFailure') forbiddenNames.push(recordName);
    else if (isPermanentRecordError(error)) refusedNames.push(recordName);
    else if (error.code !== 'batchRequestFailed') otherErrors.push(error);
  }

  await applyRecords(binderStore, serverRecords);
  sync.updateActivity({ refusedRecordIds: [...sync.activity.refusedRecordIds, ...refusedNames] });
  otherErrors.forEach((error) => connection.checkError(error));
  if (changedNames.length > 0) {
    await applyRecords(binderStore, listSuccessfulRecords(await sync.fetchRecords(changedNames)));
  }
  if (forbiddenNames.length > 0) await rollBackRecords(sync, forbiddenNames);
  if (otherErrors[0]) throw new RequestFailure(otherErrors[0]);
}
