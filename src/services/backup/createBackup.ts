import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  MAX_CHUNK_ROW_COUNT,
  type BackupManifest,
} from '../../domain/backupFormat';
import type { TimeDisplay } from '../../domain/timeFormat';
import { readPrintoutHeader } from '../../print/printoutHeader';
import type { BinderStore } from '../../store/BinderStore';
import { RowSnapshot } from '../../store/RowSnapshot';
import { formatExportFileName } from '../exportFileName';
import { findBackupBlocker, listImageRecordIds } from './backupContents';
import { createBackupFile, type BackupFile } from './backupFiles';
import {
  BackupRejection,
  createYieldControl,
  type BackupResult,
  type TaskOptions,
} from './backupResult';
import { BackupWriter } from './BackupWriter';
import { ZipWriter } from './ZipWriter';

/** One image takes about as long to write as this many rows. */
const ROW_COUNT_PER_IMAGE = 400;

function createEmptyManifest(binderStore: BinderStore): BackupManifest {
  return {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    createdAt: binderStore.store.clock.getNow(),
    binderId: binderStore.binderId,
    binderName: binderStore.binder.name,
    fullName: binderStore.profile.fullName,
    members: binderStore
      .listRecords('member')
      .filter(({ status }) => status === 'active')
      .map(({ id, displayName }) => ({ id, displayName })),
    missingImageCount: 0,
    lastServerCreatedAt: 0,
    chunks: [],
    assets: [],
  };
}

function checkBlocker(binderStore: BinderStore): void {
  const blocker = findBackupBlocker(binderStore);
  if (blocker) throw new BackupRejection(blocker);
}

async function writeBackup(
  binderStore: BinderStore,
  uri: string,
  options: TaskOptions,
): Promise<BackupManifest> {
  const { store, table } = binderStore;
  const yieldControl = createYieldControl(store.clock, options);
  checkBlocker(binderStore);

  // These reads and the snapshot share one synchronous block, so they describe the same state.
  const manifest = createEmptyManifest(binderStore);
  const imageIds = listImageRecordIds(binderStore);
  const snapshot = new RowSnapshot(table, store.generateId());
  const { firstRowId, lastRowId } = snapshot;
  const totalCost = lastRowId - firstRowId + 1 + imageIds.length * ROW_COUNT_PER_IMAGE;
  let completedCost = 0;
  const advanceProgress = (cost: number) => {
    completedCost += cost;
    options.onProgress?.(Math.min(1, completedCost / totalCost));
  };

  try {
    const fileWriter = store.files.openWriter(uri);
    try {
      const zipWriter = new ZipWriter(fileWriter, yieldControl);
      const writer = new BackupWriter(binderStore, zipWriter, manifest);
      for (let rowId = firstRowId; rowId <= lastRowId; rowId += MAX_CHUNK_ROW_COUNT) {
        await yieldControl();
        for (const row of snapshot.listRows(rowId, rowId + MAX_CHUNK_ROW_COUNT - 1)) {
          await writer.addRow(row);
          if (row.assetState !== 'local' && row.assetState !== 'synced') continue;
          await writer.addAsset(row.id);
          advanceProgress(ROW_COUNT_PER_IMAGE);
        }
        advanceProgress(MAX_CHUNK_ROW_COUNT);
      }
      await writer.writeManifest(imageIds);
    } finally {
      fileWriter.close();
    }
  } finally {
    snapshot.close();
  }
  // Sync may have revoked this member's access meanwhile.
  checkBlocker(binderStore);
  return manifest;
}

/** Writes the binder as it is now to a temporary file that is named for the person and the date. */
export function createBackup(
  binderStore: BinderStore,
  display: TimeDisplay,
  options: TaskOptions = {},
): Promise<BackupResult<BackupFile>> {
  const header = readPrintoutHeader(binderStore, display);
  const fileName = formatExportFileName('Binder backup', header, 'zip');
  return createBackupFile(binderStore.store, fileName, (uri) =>
    writeBackup(binderStore, uri, options),
  );
}
