import type { BinderStore } from '../store/BinderStore';
import type { LocalKey } from '../store/LocalValues';
import { isAssetRetained } from '../store/rejectedChanges';

const OBSOLETE_ASSET_IDS_KEY: LocalKey<string[]> = { name: 'obsoleteAssetIds', defaultValue: [] };

/** Call it in the transaction that drops the asset, so that a relaunch still deletes the file. */
export function markAssetObsolete({ localValues }: BinderStore, recordId: string): void {
  localValues.set(OBSOLETE_ASSET_IDS_KEY, [...localValues.get(OBSOLETE_ASSET_IDS_KEY), recordId]);
}

export async function deleteObsoleteAssets(binderStore: BinderStore): Promise<void> {
  const { localValues, store, table } = binderStore;
  const recordIds = localValues.get(OBSOLETE_ASSET_IDS_KEY);
  if (recordIds.length === 0) return;
  for (const recordId of recordIds) {
    const assetState = table.findRow(recordId)?.assetState ?? 'missing';
    if (assetState !== 'missing' || isAssetRetained(binderStore, recordId)) continue;
    await store.files.delete(binderStore.getAssetUri(recordId));
  }
  // A sync pass and a dismissal can overlap, so IDs may have been added meanwhile.
  const remainingIds = localValues
    .get(OBSOLETE_ASSET_IDS_KEY)
    .filter((recordId) => !recordIds.includes(recordId));
  localValues.set(OBSOLETE_ASSET_IDS_KEY, remainingIds);
}
