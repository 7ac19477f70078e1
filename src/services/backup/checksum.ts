import { ZipPassThrough } from 'fflate';

import { BLOCK_BYTE_COUNT, type YieldControl } from './backupResult';

/** Returns the unsigned CRC-32, which fflate exposes only as a property of a zip entry stream. */
export async function calculateCrc32(
  bytes: Uint8Array,
  yieldControl: YieldControl,
): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTE_COUNT) {
    stream.push(bytes.subarray(offset, offset + BLOCK_BYTE_COUNT));
    await yieldControl();
  }
  stream.push(new Uint8Array(), true);
  return stream.crc >>> 0;
}
