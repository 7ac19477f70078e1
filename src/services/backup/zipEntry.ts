import { Inflate } from 'fflate';

import { MAX_ENTRY_BYTE_COUNT } from '../../domain/backupFormat';
import type { FileReader } from '../../platform/files';
import { BackupRejection, BLOCK_BYTE_COUNT, type YieldControl } from './backupResult';
import { calculateCrc32 } from './checksum';
import { readCompressedBytes, STORED_METHOD, type ZipEntry } from './zipDirectory';

/** Deflate expands at most 1032 times, so one slice yields at most 4.3 MB. */
const INFLATE_SLICE_BYTE_COUNT = 4096;
const MAX_COMPRESSED_BYTE_COUNT = 2 * MAX_ENTRY_BYTE_COUNT;

/** Stops as soon as the output exceeds `byteCount`, the size that the archive declares. */
async function inflateBytes(
  input: Uint8Array,
  byteCount: number,
  yieldControl: YieldControl,
): Promise<Uint8Array> {
  const output = new Uint8Array(byteCount);
  let outputOffset = 0;
  let nextYieldOffset = BLOCK_BYTE_COUNT;
  const inflater = new Inflate((bytes) => {
    // Throws a RangeError past the end of `output`.
    output.set(bytes, outputOffset);
    outputOffset += bytes.length;
  });
  for (let offset = 0; offset < input.length; offset += INFLATE_SLICE_BYTE_COUNT) {
    const endOffset = offset + INFLATE_SLICE_BYTE_COUNT;
    try {
      inflater.push(input.subarray(offset, endOffset), endOffset >= input.length);
    } catch {
      throw new BackupRejection('damaged');
    }
    const processedByteCount = Math.max(endOffset, outputOffset);
    if (processedByteCount < nextYieldOffset) continue;
    nextYieldOffset = processedByteCount + BLOCK_BYTE_COUNT;
    await yieldControl();
  }
  return output;
}

/** Returns the entry's bytes once they match its size and checksum. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  yieldControl: YieldControl,
): Promise<Uint8Array> {
  const { isSupported, method, byteCount, compressedByteCount, crc32 } = entry;
  if (!isSupported) throw new BackupRejection('unsupportedZip');
  if (byteCount > MAX_ENTRY_BYTE_COUNT || compressedByteCount > MAX_COMPRESSED_BYTE_COUNT) {
    throw new BackupRejection('tooLarge');
  }
  const input = readCompressedBytes(reader, entry);
  const bytes =
    method === STORED_METHOD ? input : await inflateBytes(input, byteCount, yieldControl);
  if (bytes.length !== byteCount || (await calculateCrc32(bytes, yieldControl)) !== crc32) {
    throw new BackupRejection('damaged');
  }
  return bytes;
}
