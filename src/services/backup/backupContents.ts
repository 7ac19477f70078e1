import type { BinderStore } from '../../store/BinderStore';
import { listDocumentPages } from '../../store/documents';
import type { LocalKey } from '../../store/LocalValues';
import { SYNC_PROGRESS_KEY } from '../../store/syncProgress';

/** When this device last handed a backup of the binder to the share sheet. */
export const LAST_BACKUP_KEY: LocalKey<number | null> = {
  name: 'lastBackupAt',
  defaultValue: null,
};

/** An archived binder can be backed up. Returns null when nothing prevents a backup. */
export function findBackupBlocker(
  binderStore: BinderStore,
): 'forbidden' | 'firstDownloadPending' | null {
  if (binderStore.access.role === 'viewer') return 'forbidden';
  const { isFirstDownloadPending } = binderStore.localValues.get(SYNC_PROGRESS_KEY);
  return isFirstDownloadPending ? 'firstDownloadPending' : null;
}

/**
 * One element for the binder's photo and for each page of a live document: its record ID, or null
 * while its record or asset is not on this device.
 */
export function listImageRecordIds(binderStore: BinderStore): (string | null)[] {
  const findLocalId = (type: 'documentPage' | 'photo', id: string | null) =>
    binderStore.findAssetUri(type, id) === null ? null : id;
  const pageIds = binderStore.listRecords('document').flatMap(({ id, pageCount }) => {
    const pages = listDocumentPages(binderStore, id);
    return Array.from({ length: pageCount }, (_, index) =>
      findLocalId('documentPage', pages[index]?.id ?? null),
    );
  });
  const { photoId } = binderStore.binder;
  return photoId === null ? pageIds : [findLocalId('photo', photoId), ...pageIds];
}

export function countMissingImages(binderStore: BinderStore): number {
  return listImageRecordIds(binderStore).filter((id) => id === null).length;
}
