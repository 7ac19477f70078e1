import { File, Paths } from 'expo-file-system';

import { createFiles, deleteTemporaryDirectories } from './files';

// jest-expo replaces the native file system with an in-memory one.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'partial' }));

const files = createFiles();
const createUri = (path) => `${files.documentDirectoryUri}/${path}`;

afterEach(() => jest.restoreAllMocks());

test('gives directory URIs without a trailing slash', () => {
  expect(`${files.cacheDirectoryUri}/`).toBe(Paths.cache.uri.replace(/\/?$/, '/'));
});

test('creates parent directories when writing', async () => {
  await files.writeBytes(createUri('a/b/page.jpg'), Uint8Array.of(1, 2));

  expect([...(await files.readBytes(createUri('a/b/page.jpg')))]).toEqual([1, 2]);
});

test('keeps the previous contents when a write fails', async () => {
  await files.writeBytes(createUri('kept.jpg'), Uint8Array.of(1, 2, 3));
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('out of space'));

  await expect(files.writeBytes(createUri('kept.jpg'), Uint8Array.of(9))).rejects.toThrow('space');

  expect(files.getByteCount(createUri('kept.jpg'))).toBe(3);
});

test('replaces the destination when moving', async () => {
  await files.writeBytes(createUri('source.jpg'), Uint8Array.of(1));
  await files.writeBytes(createUri('destination.jpg'), Uint8Array.of(2, 2));

  await files.move(createUri('source.jpg'), createUri('destination.jpg'));

  expect(files.getByteCount(createUri('destination.jpg'))).toBe(1);
});

test('reads a range of what a writer appended', () => {
  const writer = files.openWriter(createUri('backups/backup.zip'));
  writer.append(Uint8Array.of(1, 2));
  writer.append(Uint8Array.of(3));
  writer.close();

  expect([...files.openReader(createUri('backups/backup.zip')).read(1, 10)]).toEqual([2, 3]);
});

test('lists names without percent-encoding', async () => {
  await files.writeBytes(createUri('packets/Rose%20Lee.pdf'), Uint8Array.of(1));

  expect(files.listDirectory(createUri('packets'))).toEqual(['Rose Lee.pdf']);
});

test('treats a missing path as empty', async () => {
  expect(files.getByteCount(createUri('missing'))).toBeNull();
  expect(files.listDirectory(createUri('missing'))).toEqual([]);
  await expect(files.delete(createUri('missing'))).resolves.toBeUndefined();
});

test('deletes a PDF that a previous run left in the print directory', async () => {
  const uri = `${files.cacheDirectoryUri}/Print/packet.pdf`;
  await files.writeBytes(uri, Uint8Array.of(1));

  await deleteTemporaryDirectories(files);

  expect(files.getByteCount(uri)).toBeNull();
});
