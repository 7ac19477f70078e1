import { ZipPassThrough } from 'fflate';

import { BLOCK_BYTE_COUNT, type YieldControl } from './backupResult';

/** Pushes all of `bytes` through `stream`, a block at a time, and returns the unsigned CRC-32. */
export async function pushEntryBytes(
  stream: ZipPassThrough,
  bytes: Uint8Array,
  yieldControl: YieldControl,
): Promise<number> {
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTE_COUNT) {
    stream.push(bytes.subarray(offset, offset + BLOCK_BYTE_COUNT));
    await yieldControl();
  }
  stream.push(new Uint8Array(), true);
  return stream.crc >>> 0;
}

/** fflate exposes its CRC-32 only as a property of a zip entry stream. */
export function calculateCrc32(bytes: Uint8Array, yieldControl: YieldControl): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  return pushEntryBytes(stream, bytes, yieldControl);
}
