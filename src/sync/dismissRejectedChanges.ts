import type { BinderStore } from '../store/BinderStore';
import { listRejectedChanges, removeRejectedChanges } from '../store/rejectedChanges';
import { deleteObsoleteAssets, markAssetObsolete } from './assetFiles';

/** Removes changes from the list, and deletes the images that only they retained. */
export async function dismissRejectedChanges(
  binderStore: BinderStore,
  changeIds: string[],
): Promise<void> {
  binderStore.store.database.runTransaction(() => {
    listRejectedChanges(binderStore)
      .filter(({ id }) => changeIds.includes(id))
      .flatMap(({ assetIds = [] }) => assetIds)
      .forEach((assetId) => markAssetObsolete(binderStore, assetId));
    removeRejectedChanges(binderStore, changeIds);
  });
  await deleteObsoleteAssets(binderStore);
}
