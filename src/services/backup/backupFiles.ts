import type { BackupManifest } from '../../domain/backupFormat';
import type { Store } from '../../store/Store';
import { captureBackupResult, type BackupResult } from './backupResult';

/** A temporary zip file. It is not encrypted, so its holder passes it to `deleteBackupFile`. */
export interface BackupFile {
  directoryUri: string;
  uri: string;
  manifest: BackupManifest;
}

function getRootDirectoryUri({ files }: Store): string {
  return `${files.cacheDirectoryUri}/backups`;
}

export function deleteBackupFile({ files }: Store, file: BackupFile): Promise<void> {
  return files.delete(file.directoryUri);
}

/** Deletes the files that a terminated launch left. */
export function deleteAbandonedBackupFiles(store: Store): Promise<void> {
  return store.files.delete(getRootDirectoryUri(store));
}

/** Runs `operation`, which writes the file, and deletes the file unless `operation` succeeds. */
export function createBackupFile(
  store: Store,
  fileName: string,
  operation: (uri: string) => Promise<BackupManifest>,
): Promise<BackupResult<BackupFile>> {
  const directoryUri = `${getRootDirectoryUri(store)}/${store.generateId()}`;
  const uri = `${directoryUri}/${encodeURIComponent(fileName)}`;
  return captureBackupResult(async () => {
    try {
      return { directoryUri, uri, manifest: await operation(uri) };
    } catch (error) {
      await store.files.delete(directoryUri);
      throw error;
    }
  });
}
