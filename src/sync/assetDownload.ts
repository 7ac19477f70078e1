import { classifyJson } from '../domain/records/classifyRecord';
import { listMissingAssetIds } from '../store/syncRows';
import type { BinderSync } from './BinderSync';
import { isAccessError, RequestFailure } from './cloudErrors';

/** Downloading pauses after this many assets, so that new local writes are pushed meanwhile. */
const MAX_ASSET_COUNT_PER_PASS = 3;

async function downloadAsset(sync: BinderSync, recordId: string): Promise<void> {
  const { binderStore, connection, zone } = sync;
  const { store, table } = binderStore;
  const uri = binderStore.getAssetUri(recordId);
  const result = await connection.tryRequest((cloud) => cloud.downloadAsset(zone, recordId, uri));
  if (result.kind === 'failure') {
    if (isAccessError(result.error)) throw new RequestFailure(result.error);
    sync.failedAssetIds.add(recordId);
    return;
  }
  const row = table.findRow(recordId);
  if (!row) return;
  store.database.runTransaction(() =>
    table.putRow({ ...row, assetState: 'synced' }, classifyJson(row.json), row),
  );
}

/** Downloads missing assets, packet pages first. Returns true when it paused before the last. */
export async function downloadAssets(sync: BinderSync): Promise<boolean> {
  const recordIds = listMissingAssetIds(sync.binderStore).filter(
    (recordId) => !sync.failedAssetIds.has(recordId),
  );
  for (const recordId of recordIds.slice(0, MAX_ASSET_COUNT_PER_PASS)) {
    await downloadAsset(sync, recordId);
  }
  return recordIds.length > MAX_ASSET_COUNT_PER_PASS;
}
