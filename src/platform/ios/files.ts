import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, Files, FileWriter } from '../files';

const PARTIAL_WRITE_DIRECTORY_NAME = 'PartialWrites';

/** Cache subdirectories that hold a file only while an operation runs. */
const TEMPORARY_DIRECTORY_NAMES = [
  'Contacts',
  'ImageManipulator',
  'PdfRasterizer',
  'Print',
  PARTIAL_WRITE_DIRECTORY_NAME,
];

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = new File(destinationUri);
  createParentDirectory(destination);
  await new File(sourceUri).move(destination, { overwrite: true });
}

async function deleteEntry(uri: string): Promise<void> {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

/** `File.write` is not atomic, so a full disk would otherwise truncate the file at `uri`. */
async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const partialFile = new File(Paths.cache, PARTIAL_WRITE_DIRECTORY_NAME, randomUUID());
  createParentDirectory(partialFile);
  try {
    await partialFile.write(bytes);
    await moveFile(partialFile.uri, uri);
  } finally {
    await deleteEntry(partialFile.uri);
  }
}

function openReader(uri: string): FileReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    read(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytesSync(byteCount);
    },
    close: () => handle.close(),
  };
}

function openWriter(uri: string): FileWriter {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { append: (bytes) => handle.writeBytesSync(bytes), close: () => handle.close() };
}

export function createFiles(): Files {
  return {
    documentDirectoryUri: Paths.document.uri.replace(/\/$/, ''),
    cacheDirectoryUri: Paths.cache.uri.replace(/\/$/, ''),
    getByteCount(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    listDirectory(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    writeBytes,
    openReader,
    openWriter,
    move: moveFile,
    delete: deleteEntry,
  };
}

/** Deletes what a terminated run left behind, which may be a packet or a document page. */
export async function deleteTemporaryDirectories(files: Files): Promise<void> {
  await Promise.allSettled(
    TEMPORARY_DIRECTORY_NAMES.map((name) => files.delete(`${files.cacheDirectoryUri}/${name}`)),
  );
}
