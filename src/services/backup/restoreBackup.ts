import {
  chooseRestoredName,
  chunkSchema,
  getAssetEntryName,
  getChunkEntryName,
} from '../../domain/backupFormat';
import type { BinderStore } from '../../store/BinderStore';
import { activateOwner, importRows, type NewOwner } from '../../store/importRows';
import { refreshInventoryCache } from '../../store/inventoryCache';
import type { Store } from '../../store/Store';
import { parseJsonEntry, withBackupArchive, type BackupArchive } from './backupArchive';
import { createBackupFile, type BackupFile } from './backupFiles';
import {
  BackupRejection,
  captureBackupResult,
  type BackupResult,
  type TaskOptions,
} from './backupResult';

/** One of the manifest's `members`, or the name of someone who was not in the circle. */
export type Restorer = { memberId: string } | { displayName: string };

/** Takes over the picker's temporary file and reads its manifest. A refused file is deleted. */
export function openBackup(
  store: Store,
  pickedUri: string,
  options: TaskOptions = {},
): Promise<BackupResult<BackupFile>> {
  return createBackupFile(store, 'backup.zip', async (uri) => {
    try {
      await store.files.move(pickedUri, uri);
    } finally {
      await store.files.delete(pickedUri);
    }
    return withBackupArchive(store, uri, options, async ({ manifest }) => manifest);
  });
}

async function importEntries(
  binderStore: BinderStore,
  { manifest, readEntry }: BackupArchive,
  ownerMemberId: string,
  { onProgress }: TaskOptions,
): Promise<void> {
  const { chunks, assets, lastServerCreatedAt } = manifest;
  const assetRecordIds = new Set(assets.map(({ recordId }) => recordId));
  const existingNames = binderStore.store.listReadyBinders().map(({ binder }) => binder.name);
  const binderName = chooseRestoredName(manifest.binderName, existingNames);
  const context = { binderName, ownerMemberId, assetRecordIds, lastServerCreatedAt };
  const entryCount = chunks.length + assets.length;

  for (let index = 0; index < chunks.length; index += 1) {
    const rows = parseJsonEntry(await readEntry(getChunkEntryName(index)));
    if (!chunkSchema.allows(rows)) throw new BackupRejection('damaged');
    await importRows(binderStore, rows, context);
    onProgress?.((index + 1) / entryCount);
  }
  for (const [index, { recordId }] of assets.entries()) {
    const bytes = await readEntry(getAssetEntryName(recordId));
    await binderStore.store.files.writeBytes(binderStore.getAssetUri(recordId), bytes);
    onProgress?.((chunks.length + index + 1) / entryCount);
  }
}

function checkBinderLimit(store: Store): void {
  if (store.isBinderLimitReached) throw new BackupRejection('limitReached');
}

function publishBinder(binderStore: BinderStore, owner: NewOwner, publish: () => void): void {
  const { store } = binderStore;
  store.database.runTransaction(() => {
    checkBinderLimit(store);
    if (!binderStore.isReady) throw new BackupRejection('damaged');
    publish();
    const { kind } = activateOwner(binderStore, owner);
    if (kind !== 'saved') throw new BackupRejection(kind === 'diskFull' ? 'diskFull' : 'damaged');
  });
}

/** Makes a new binder that this account owns, or leaves nothing. Sync then uploads it. */
export function restoreBackup(
  store: Store,
  uri: string,
  restorer: Restorer,
  options: TaskOptions = {},
): Promise<BackupResult<BinderStore>> {
  const owner: NewOwner =
    'memberId' in restorer
      ? { memberId: restorer.memberId, newDisplayName: null }
      : { memberId: store.generateId(), newDisplayName: restorer.displayName };
  return captureBackupResult(() => {
    checkBinderLimit(store);
    return withBackupArchive(store, uri, options, (archive) =>
      store.stageBinder(owner.memberId, async (binderStore, publish) => {
        await importEntries(binderStore, archive, owner.memberId, options);
        await refreshInventoryCache(binderStore);
        if (options.signal?.aborted) throw new BackupRejection('canceled');
        publishBinder(binderStore, owner, publish);
      }),
    );
  });
}
