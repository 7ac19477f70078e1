import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readPacketContent } from '../../src/print/packetContent';
import { createBackup } from '../../src/services/backup/createBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { listMedicationHistory } from '../../src/store/doseHistory';
import { getQuantityOnHand } from '../../src/store/inventory';
import { getTimeArguments } from './printoutFixtures';
import { addRecord } from './recordFixtures';
import { addDocumentWithPage } from './sharedBinderFixtures';
import { createBinderFixture, createStoreFixture } from './storeFixtures';

/** Holds every zip signature, as JPEG data can by chance. */
export const PAGE_BYTES = strToU8('image PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 image');

/** A binder with the member David, a note and a one-page document. */
export function createSourceFixture() {
  const fixture = createBinderFixture();
  const { binderStore } = fixture;
  const david = addRecord(binderStore, 'member', { participantId: 'p1', userRecordName: '_david' });
  const note = addRecord(binderStore, 'logEntry');
  return { ...fixture, david, note, ...addDocumentWithPage(binderStore, {}, PAGE_BYTES) };
}

export function runBackup(binderStore, options = {}) {
  return createBackup(binderStore, getTimeArguments(binderStore)[0], options);
}

export async function createBackupBytes(binderStore, options = {}) {
  const result = await runBackup(binderStore, options);
  return binderStore.store.files.getBytes(result.value.uri);
}

/** Restores `bytes` into `store`, which defaults to David's empty one. */
export async function restoreBytes(
  bytes,
  {
    store = createStoreFixture({ accountName: '_david' }).store,
    restorer = { displayName: 'Nora' },
    ...options
  } = {},
) {
  const uri = store.files.createTemporaryFile(bytes, 'zip');
  const result = await restoreBackup(store, uri, restorer, options);
  await store.files.delete(uri);
  return { store, failure: result.failure, binderStore: result.value };
}

/** Unzips `bytes`, lets `edit` change the entries and the parsed manifest, and zips them again. */
export function editArchive(bytes, edit) {
  const entries = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(entries['manifest.json']));
  edit({ entries, manifest });
  return zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

export const EMPTY_STORAGE = { rowCount: 0, fileCount: 0 };

/** Counts every row and file, those of hidden binders included. */
export function measureStorage({ database, files }) {
  const tableNames = ['binders', 'records', 'dose_totals', 'local_values'];
  const rowCount = tableNames.flatMap((name) => database.getAll(`SELECT 1 FROM ${name}`)).length;
  return { rowCount, fileCount: files.contents.size };
}

/** The packet, the medication histories and the quantities, with images in place of their URIs. */
export function readBinderContent(binderStore) {
  const [display, nowMs] = getTimeArguments(binderStore);
  const content = {
    packet: readPacketContent(binderStore, display, nowMs),
    notes: binderStore.queryRecords('logEntry', {}).map((entry) => ({
      ...entry,
      authorName: binderStore.getMemberName(entry.createdBy),
    })),
    medications: binderStore.listRecords('medication').map((medication) => ({
      history: listMedicationHistory(binderStore, medication, nowMs, 1000),
      quantity: getQuantityOnHand(binderStore, medication, nowMs),
    })),
  };
  const normalizeValue = (key, value) => {
    if (key === 'firstSyncedAt') return undefined;
    const isUri = typeof value === 'string' && value.startsWith(binderStore.assetDirectoryUri);
    return isUri ? Array.from(binderStore.store.files.getBytes(value)) : value;
  };
  return JSON.parse(JSON.stringify(content, normalizeValue));
}
