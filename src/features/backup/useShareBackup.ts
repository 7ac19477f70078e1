import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { requestConfirmation } from '../../components/requestConfirmation';
import { formatImageCount } from '../../components/syncText';
import { waitUntilSettled } from '../../platform/clock';
import { LAST_BACKUP_KEY } from '../../services/backup/backupContents';
import { deleteBackupFile, type BackupFile } from '../../services/backup/backupFiles';
import { createBackup } from '../../services/backup/createBackup';
import { PRESENTATION_TIMEOUT_MS } from '../../services/PrintoutController';
import { usePlatform } from '../../ui/PlatformContext';
import type { BackupTask } from './useBackupTask';

/** Returns a function that writes a backup, offers it in the share sheet and then deletes it. */
export function useShareBackup(task: BackupTask): () => void {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { clock, dialogs, haptics, shareSheet, toasts } = usePlatform();

  const confirmIncomplete = (missingImageCount: number) =>
    requestConfirmation(dialogs, {
      title: `Save without ${formatImageCount(missingImageCount)}?`,
      message: 'Everything else is in the backup. For a complete one, try again after syncing.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Not now',
    });

  const shareFile = async ({ uri, manifest }: BackupFile) => {
    if ((await shareSheet.shareFile(uri)) === 'canceled') return;
    binderStore.localValues.set(LAST_BACKUP_KEY, manifest.createdAt);
    haptics.play('success');
    toasts.show({ message: 'Backup saved.' });
  };

  const offerFile = async (file: BackupFile) => {
    const { missingImageCount } = file.manifest;
    const deleteFile = () => deleteBackupFile(binderStore.store, file);
    if (missingImageCount > 0 && !(await confirmIncomplete(missingImageCount))) return deleteFile();
    // A share sheet can close without settling. The next launch then deletes the file.
    const sharing = shareFile(file).finally(deleteFile).catch(task.reportError);
    return waitUntilSettled(clock, sharing, PRESENTATION_TIMEOUT_MS);
  };

  return () =>
    void task.run(async (options) => {
      const result = await createBackup(binderStore, display, options);
      if (result.kind === 'completed') await offerFile(result.value);
      return result;
    });
}
