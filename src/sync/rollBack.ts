import type { CloudRecord } from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import type { StoredRow } from '../store/RecordTable';
import { refreshRole } from './access';
import { applyRecord, classifyCloudRecord } from './applyRecords';
import { markAssetObsolete } from './assetFiles';
import type { BinderSync } from './BinderSync';
import { hasErrorCode, RequestFailure, requireSuccess } from './cloudErrors';
import { recordRejection } from './recordRejection';
import { resolveRecord } from './resolveRecord';

/** True when an earlier save was applied although its response was lost. */
function isAlreadySaved(binderStore: BinderStore, row: StoredRow, record: CloudRecord): boolean {
  const resolution = resolveRecord(binderStore, row, classifyCloudRecord(record));
  return resolution.kind === 'server' && resolution.losingEdits.length === 0;
}

function rollBackRow(binderStore: BinderStore, row: StoredRow, record: CloudRecord | null): void {
  if (!record || !isAlreadySaved(binderStore, row, record)) {
    recordRejection(binderStore, row, record && classifyCloudRecord(record).record, 'forbidden');
  }
  if (record) {
    applyRecord(binderStore, record, { ...row, isPending: 0 });
  } else {
    binderStore.table.deleteRow(row);
    if (row.assetState) markAssetObsolete(binderStore, row.id);
  }
}

/** Replaces rows that the server refused with its own copies, once the share confirms why. */
export async function rollBackRecords(sync: BinderSync, recordNames: string[]): Promise<void> {
  const { binderStore, connection, zone } = sync;
  if (zone.scope === 'shared') await refreshRole(sync);
  if (binderStore.access.role !== 'viewer') throw new RequestFailure({ code: 'permissionFailure' });

  const results = await sync.fetchRecords(recordNames);
  const records = new Map(
    results.map(({ recordName, result }) => {
      if (result.kind === 'failure') connection.checkError(result.error);
      return [recordName, hasErrorCode(result, 'unknownItem') ? null : requireSuccess(result)];
    }),
  );
  binderStore.store.database.runTransaction(() => {
    for (const recordName of recordNames) {
      const row = binderStore.table.findRow(recordName);
      const record = records.get(recordName);
      if (row?.isPending && record !== undefined) rollBackRow(binderStore, row, record);
    }
  });
}
