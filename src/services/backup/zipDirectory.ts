// fflate reads a central directory only from an archive that is whole in memory. Its streaming
// reader searches for signatures instead, and those also occur by chance inside JPEG data.
// The offsets here are those of PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.
import { strFromU8 } from 'fflate';

import type { EntryChecksum } from '../../domain/backupFormat';
import type { FileReader } from '../../platform/files';
import { BackupRejection, type YieldControl } from './backupResult';

export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const MAX_DIRECTORY_BYTE_COUNT = 32_000_000;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const BLOCK_ENTRY_COUNT = 1000;

export interface ZipEntry extends EntryChecksum {
  isSupported: boolean;
  method: number;
  compressedByteCount: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasHeaderAt(view: DataView, offset: number, header: typeof LOCAL_HEADER): boolean {
  const isInBounds = offset + header.byteCount <= view.byteLength;
  return isInBounds && view.getUint32(offset, true) === header.signature;
}

function readRange(reader: FileReader, offset: number, byteCount: number): Uint8Array {
  if (offset + byteCount > reader.byteCount) throw new BackupRejection('damaged');
  return reader.read(offset, byteCount);
}

function readEndRecord(reader: FileReader): DataView {
  const tailByteCount = Math.min(reader.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT);
  const tailOffset = reader.byteCount - tailByteCount;
  const tail = readRange(reader, tailOffset, tailByteCount);
  const view = createView(tail);
  for (let offset = tail.length - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (!hasHeaderAt(view, offset, END_RECORD)) continue;
    const directoryOffset = view.getUint32(offset + 16, true);
    if (directoryOffset === ZIP64_MARKER) throw new BackupRejection('unsupportedZip');
    // A signature that occurs by chance does not describe a directory that lies before it.
    const directoryEndOffset = directoryOffset + view.getUint32(offset + 12, true);
    if (directoryEndOffset <= tailOffset + offset) return createView(tail.subarray(offset));
  }
  const isZip = 'PK\x03\x04'.startsWith(strFromU8(reader.read(0, 4), true));
  throw new BackupRejection(isZip ? 'truncated' : 'notBackup');
}

function parseEntry(view: DataView, offset: number): ZipEntry {
  const isEncrypted = (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0;
  const method = view.getUint16(offset + 10, true);
  const compressedByteCount = view.getUint32(offset + 20, true);
  const byteCount = view.getUint32(offset + 24, true);
  const headerOffset = view.getUint32(offset + 42, true);
  const isZip64 = [compressedByteCount, byteCount, headerOffset].includes(ZIP64_MARKER);
  return {
    isSupported: !isEncrypted && !isZip64 && [STORED_METHOD, DEFLATE_METHOD].includes(method),
    method,
    crc32: view.getUint32(offset + 16, true),
    compressedByteCount,
    byteCount,
    headerOffset,
  };
}

/** Returns the entries by name. Windows tools may separate directories with a backslash. */
export async function readZipDirectory(
  reader: FileReader,
  yieldControl: YieldControl,
): Promise<Map<string, ZipEntry>> {
  const endRecord = readEndRecord(reader);
  const entryCount = endRecord.getUint16(10, true);
  const directoryByteCount = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  if (directoryByteCount > MAX_DIRECTORY_BYTE_COUNT) throw new BackupRejection('damaged');

  const bytes = readRange(reader, directoryOffset, directoryByteCount);
  const view = createView(bytes);
  const entries = new Map<string, ZipEntry>();
  let offset = 0;
  for (let index = 0; index < entryCount; index += 1) {
    if (index % BLOCK_ENTRY_COUNT === 0) await yieldControl();
    if (!hasHeaderAt(view, offset, DIRECTORY_HEADER)) throw new BackupRejection('damaged');
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const name = strFromU8(bytes.subarray(nameOffset, extraOffset), true);
    entries.set(name.replaceAll('\\', '/'), parseEntry(view, offset));
    offset = extraOffset + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

export function readCompressedBytes(reader: FileReader, entry: ZipEntry): Uint8Array {
  const header = createView(readRange(reader, entry.headerOffset, LOCAL_HEADER.byteCount));
  if (!hasHeaderAt(header, 0, LOCAL_HEADER)) throw new BackupRejection('damaged');
  const headerByteCount =
    LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
  return readRange(reader, entry.headerOffset + headerByteCount, entry.compressedByteCount);
}
