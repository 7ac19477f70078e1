import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { requestConfirmation } from '../../components/requestConfirmation';
import { formatImageCount } from '../../components/syncText';
import { LAST_BACKUP_KEY } from '../../services/backup/backupContents';
import { deleteBackupFile, type BackupFile } from '../../services/backup/backupFiles';
import { createBackup } from '../../services/backup/createBackup';
import { usePlatform } from '../../ui/PlatformContext';
import type { BackupTask } from './useBackupTask';

/** Returns a function that writes a backup, offers it in the share sheet and then deletes it. */
export function useShareBackup(task: BackupTask): () => void {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { dialogs, haptics, shareSheet, toasts } = usePlatform();

  const confirmIncomplete = (missingImageCount: number) =>
    requestConfirmation(dialogs, {
      title: `Save without ${formatImageCount(missingImageCount)}?`,
      message: 'Everything else is in the backup. For a complete one, try again after syncing.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Not now',
    });

  const shareFile = async ({ uri, manifest }: BackupFile) => {
    const { missingImageCount, createdAt } = manifest;
    if (missingImageCount > 0 && !(await confirmIncomplete(missingImageCount))) return;
    if ((await shareSheet.shareFile(uri)) === 'canceled') return;
    binderStore.localValues.set(LAST_BACKUP_KEY, createdAt);
    haptics.play('success');
    toasts.show({ message: 'Backup saved.' });
  };

  return () =>
    void task.run(async (options) => {
      const result = await createBackup(binderStore, display, options);
      if (result.kind === 'failed') return result;
      try {
        await shareFile(result.value);
      } finally {
        await deleteBackupFile(binderStore.store, result.value);
      }
      return result;
    });
}
