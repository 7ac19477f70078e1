import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createBackupBytes,
  createSourceFixture,
  editArchive,
  EMPTY_STORAGE,
  measureStorage,
  readBinderContent,
  restoreBytes,
} from '../../../test/support/backupFixtures';
import { updateRecord } from '../../../test/support/recordFixtures';
import { createStoreFixture } from '../../../test/support/storeFixtures';
import { openBackup } from './restoreBackup';

const CHUNK_NAME = 'records/00000.json';
let source, backupBytes;

beforeAll(async () => {
  source = createSourceFixture();
  updateRecord(source.binderStore, 'document', source.document.id, { isInPacket: true });
  backupBytes = await createBackupBytes(source.binderStore);
});

function invertByte(bytes, offset) {
  return bytes.map((byte, index) => (index === offset ? byte ^ 0xff : byte));
}

function findText(bytes, text) {
  return Buffer.from(bytes).indexOf(text);
}

/** Overwrites a 32-bit field in the central directory header of the entry `name`. */
function setDirectoryField(bytes, name, fieldOffset, value) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(value, buffer.lastIndexOf(name) - 46 + fieldOffset);
  return new Uint8Array(buffer);
}

function editManifest(fields) {
  return editArchive(backupBytes, ({ manifest }) => Object.assign(manifest, fields));
}

function createPaddedManifestZip() {
  return zipSync({ 'manifest.json': new Uint8Array(8_000_001) });
}

test.each([
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['the first half of a backup', 'truncated', () => backupBytes.slice(0, backupBytes.length / 2)],
  ['a backup without its last byte', 'truncated', () => backupBytes.slice(0, -1)],
  ['a PDF', 'notBackup', () => strToU8('%PDF-1.7')],
  ['a zip of other files', 'notBackup', () => zipSync({ 'notes.txt': strToU8('text') })],
  ['a zip with another manifest', 'notBackup', () => zipSync({ 'manifest.json': strToU8('{}') })],
  ['a changed note', 'damaged', () => invertByte(backupBytes, findText(backupBytes, 'breakfast'))],
  ['a changed page', 'damaged', () => invertByte(backupBytes, findText(backupBytes, 'image PK'))],
  [
    'a missing chunk',
    'damaged',
    () => editArchive(backupBytes, ({ entries }) => delete entries[CHUNK_NAME]),
  ],
  [
    'a missing manifest',
    'damaged',
    () => zipSync({ [CHUNK_NAME]: unzipSync(backupBytes)[CHUNK_NAME] }),
  ],
  [
    'a chunk that was edited and zipped again',
    'damaged',
    () => editArchive(backupBytes, ({ entries }) => (entries[CHUNK_NAME] = strToU8('[]'))),
  ],
  ['a manifest that lists no records', 'damaged', () => editManifest({ chunks: [] })],
  [
    'an asset ID that is a relative path',
    'damaged',
    () =>
      editArchive(backupBytes, ({ entries, manifest }) => {
        entries['assets/../page.jpg'] = entries[`assets/${source.page.id}.jpg`];
        manifest.assets[0].recordId = '../page';
      }),
  ],
  ['a newer format version', 'newerVersion', () => editManifest({ version: 2, chunks: 'changed' })],
  [
    'an unpacked size over the limit',
    'tooLarge',
    () => editManifest({ chunks: Array(501).fill({ byteCount: 8_000_000, crc32: 0 }) }),
  ],
  ['an entry over the limit', 'tooLarge', createPaddedManifestZip],
  [
    'an entry that inflates past its declared size',
    'damaged',
    () => setDirectoryField(createPaddedManifestZip(), 'manifest.json', 24, 1000),
  ],
  [
    'an encrypted entry',
    'unsupportedZip',
    () => setDirectoryField(backupBytes, 'manifest.json', 8, 0x00080001),
  ],
])('refuses %s as %s and stores nothing', async (_description, expectedFailure, createBytes) => {
  const { store, failure } = await restoreBytes(createBytes());

  expect(failure).toBe(expectedFailure);
  expect(measureStorage(store)).toEqual(EMPTY_STORAGE);
});

test('refuses a file over the size limit without reading it', async () => {
  const { store, files } = createStoreFixture();
  const reader = { byteCount: 4_000_000_001, read: jest.fn(), close: jest.fn() };
  files.openReader = () => reader;

  expect((await restoreBytes(backupBytes, { store })).failure).toBe('tooLarge');
  expect(reader.read).not.toHaveBeenCalled();
});

test('deletes a picked file that it refuses', async () => {
  const { store, files } = createStoreFixture();

  await openBackup(store, files.createTemporaryFile(strToU8('%PDF-1.7'), 'zip'));

  expect(measureStorage(store)).toEqual(EMPTY_STORAGE);
});

test('restores the same content or refuses the file, whichever byte is changed', async () => {
  const expectedContent = readBinderContent(source.binderStore);
  for (let offset = 0; offset < backupBytes.length; offset += 13) {
    const { store, binderStore } = await restoreBytes(invertByte(backupBytes, offset));

    const outcome = binderStore ? readBinderContent(binderStore) : measureStorage(store);
    expect(outcome).toEqual(binderStore ? expectedContent : EMPTY_STORAGE);
  }
});

test.each([
  [
    'Finder',
    (name) => [`__MACOSX/Mamá/${name.replace(/[^/]+$/, '._$&')}`, 'Mamá/', 'Mamá/.DS_Store'],
    (name) => `Mamá/${name}`,
    9,
  ],
  ['Windows', () => ['Mom\\desktop.ini'], (name) => `Mom\\${name.replace('/', '\\')}`, 6],
  ['a tool that does not compress', () => [], (name) => name, 0],
])(
  'restores a backup that was zipped again by %s',
  async (_tool, listExtraNames, rename, level) => {
    const entries = Object.entries(unzipSync(backupBytes))
      .reverse()
      .flatMap(([name, bytes]) => [
        ...listExtraNames(name).map((extraName) => [extraName, new Uint8Array()]),
        [rename(name), bytes],
      ]);

    const { binderStore } = await restoreBytes(zipSync(Object.fromEntries(entries), { level }));

    expect(readBinderContent(binderStore)).toEqual(readBinderContent(source.binderStore));
  },
);
