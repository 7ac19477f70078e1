import { isDiskFullError } from '../platform/files';
import type { BinderStore } from './BinderStore';
import type { LocalKey } from './LocalValues';
import type { RecordWriter } from './RecordWriter';
import { isAssetRetained } from './rejectedChanges';
import type { WriteResult } from './writeResult';

/** IDs of asset files whose records may not exist, because a write is in progress or was killed. */
const UNCOMMITTED_ASSET_IDS_KEY: LocalKey<string[]> = {
  name: 'uncommittedAssetIds',
  defaultValue: [],
};

export interface StagedAsset {
  /** The ID of the record that will own the file. */
  id: string;
  uri: string;
}

/**
 * Moves `assets` into the binder, then runs `operation`, which must create their records. On a
 * failure every file is moved back, so the caller can retry.
 */
export async function writeWithAssets<Value>(
  binderStore: BinderStore,
  assets: readonly StagedAsset[],
  operation: (writer: RecordWriter) => Value,
): Promise<WriteResult<Value>> {
  const { localValues, store } = binderStore;
  const movedAssets: StagedAsset[] = [];
  let result: WriteResult<Value> | undefined;
  try {
    const previousIds = localValues.get(UNCOMMITTED_ASSET_IDS_KEY);
    localValues.set(UNCOMMITTED_ASSET_IDS_KEY, [...previousIds, ...assets.map(({ id }) => id)]);
    for (const asset of assets) {
      await store.files.move(asset.uri, binderStore.getAssetUri(asset.id));
      movedAssets.push(asset);
    }
    result = binderStore.write(operation);
    return result;
  } catch (error) {
    if (isDiskFullError(error)) return { kind: 'diskFull' };
    throw error;
  } finally {
    if (result?.kind !== 'saved') {
      for (const { id, uri } of movedAssets)
        await store.files.move(binderStore.getAssetUri(id), uri);
    }
  }
}

/** Deletes the files that an interrupted `writeWithAssets` left without a record. Run at launch. */
export async function deleteUncommittedAssets(binderStore: BinderStore): Promise<void> {
  const { localValues, store, table } = binderStore;
  const ids = localValues.get(UNCOMMITTED_ASSET_IDS_KEY);
  if (ids.length === 0) return;
  for (const id of ids) {
    if (table.findRow(id) || isAssetRetained(binderStore, id)) continue;
    await store.files.delete(binderStore.getAssetUri(id));
  }
  localValues.set(
    UNCOMMITTED_ASSET_IDS_KEY,
    localValues.get(UNCOMMITTED_ASSET_IDS_KEY).slice(ids.length),
  );
}
