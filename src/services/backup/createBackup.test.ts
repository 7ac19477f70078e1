import { unzipSync } from 'fflate';

import {
  createBackupBytes,
  createSourceFixture,
  PAGE_BYTES,
  restoreBytes,
  runBackup,
} from '../../../test/support/backupFixtures';
import { listCacheFiles } from '../../../test/support/printoutFixtures';
import { addRecord, updateRecord } from '../../../test/support/recordFixtures';
import { setRole } from '../../../test/support/storeFixtures';
import { SYNC_PROGRESS_KEY } from '../../store/syncProgress';

function addNotes(binderStore, noteCount) {
  return Array.from({ length: noteCount }, () => addRecord(binderStore, 'logEntry'));
}

/** Options that run `action` at the first progress report, while the backup is being written. */
function createInterruption(action) {
  return { onProgress: jest.fn().mockImplementationOnce(action) };
}

test('writes a zip archive that another reader can extract', async () => {
  const { binderStore, page } = createSourceFixture();

  const entries = unzipSync(await createBackupBytes(binderStore));

  expect(Object.keys(entries).sort()).toEqual([
    `assets/${page.id}.jpg`,
    'manifest.json',
    'records/00000.json',
  ]);
  expect(entries[`assets/${page.id}.jpg`]).toEqual(new Uint8Array(PAGE_BYTES));
});

test('refuses a viewer', async () => {
  const { binderStore } = createSourceFixture();
  setRole(binderStore, 'viewer');

  expect((await runBackup(binderStore)).failure).toBe('forbidden');
});

test('refuses a member who is removed while the backup is written', async () => {
  const { binderStore, store } = createSourceFixture();
  const options = createInterruption(() => store.removeBinder(binderStore));

  expect((await runBackup(binderStore, options)).failure).toBe('forbidden');
});

test('refuses a binder whose first download is unfinished', async () => {
  const { binderStore } = createSourceFixture();
  const progress = { lastSyncedAt: null, isFirstDownloadPending: true };
  binderStore.localValues.set(SYNC_PROGRESS_KEY, progress);

  expect((await runBackup(binderStore)).failure).toBe('firstDownloadPending');
});

test('counts a page whose record has not arrived as missing', async () => {
  const { binderStore, document } = createSourceFixture();
  updateRecord(binderStore, 'document', document.id, { pageCount: 3 });

  expect((await runBackup(binderStore)).value.manifest.missingImageCount).toBe(2);
});

test('counts a page whose file is gone as missing', async () => {
  const { binderStore, files, page } = createSourceFixture();
  await files.delete(binderStore.getAssetUri(page.id));

  expect((await runBackup(binderStore)).value.manifest.missingImageCount).toBe(1);
});

test('holds the binder as it was at the start although rows change meanwhile', async () => {
  const { binderStore } = createSourceFixture();
  const [editedNote, removedNote] = addNotes(binderStore, 450).slice(-2);
  const expectedNotes = binderStore.queryRecords('logEntry', {});
  const options = createInterruption(() => {
    updateRecord(binderStore, 'logEntry', editedNote.id, { text: 'First edit' });
    updateRecord(binderStore, 'logEntry', editedNote.id, { text: 'Second edit' });
    binderStore.table.deleteRow(binderStore.table.findRow(removedNote.id));
    addNotes(binderStore, 2);
  });

  const restored = await restoreBytes(await createBackupBytes(binderStore, options));

  expect(restored.binderStore.queryRecords('logEntry', {})).toEqual(expectedNotes);
});

test('reports progress that rises to 1', async () => {
  const { binderStore } = createSourceFixture();
  addNotes(binderStore, 450);
  const fractions = [];

  await runBackup(binderStore, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions[0]).toBeLessThan(1);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

test('leaves no file after a cancellation', async () => {
  const fixture = createSourceFixture();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const result = await runBackup(fixture.binderStore, options);

  expect(result.failure).toBe('canceled');
  expect(listCacheFiles(fixture)).toEqual([]);
});

test('leaves no file when the disk fills', async () => {
  const fixture = createSourceFixture();
  const options = createInterruption(() => (fixture.files.isDiskFull = true));

  const result = await runBackup(fixture.binderStore, options);

  expect(result.failure).toBe('diskFull');
  expect(listCacheFiles(fixture)).toEqual([]);
});

test('refuses to write a backup that a restore would refuse as too large', async () => {
  const { binderStore, files, page } = createSourceFixture();
  files.setBytes(binderStore.getAssetUri(page.id), new Uint8Array(8_000_001));

  expect((await runBackup(binderStore)).failure).toBe('tooLarge');
});
