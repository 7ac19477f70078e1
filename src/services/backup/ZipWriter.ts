import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { MAX_BACKUP_BYTE_COUNT, type EntryChecksum } from '../../domain/backupFormat';
import type { FileWriter } from '../../platform/files';
import { BackupRejection, type YieldControl } from './backupResult';
import { calculateCrc32 } from './checksum';
import { DEFLATE_METHOD } from './zipDirectory';

/** Streams a zip archive to a file, holding one entry's bytes at a time. */
export class ZipWriter {
  private readonly outputChunks: Uint8Array[] = [];
  private outputByteCount = 0;
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.outputChunks.push(bytes);
  });

  constructor(
    private readonly fileWriter: FileWriter,
    private readonly yieldControl: YieldControl,
  ) {}

  /**
   * Deflate level 0 only frames the bytes: compressing is slow in an interpreter, and a streaming
   * extractor cannot find the end of a stored entry. `ZipDeflate` would retain buffers per entry.
   */
  async addEntry(filename: string, bytes: Uint8Array): Promise<EntryChecksum> {
    const crc = await calculateCrc32(bytes, this.yieldControl);
    const entry: ZipInputFile = { filename, crc, size: bytes.length, compression: DEFLATE_METHOD };
    this.zip.add(entry);
    entry.ondata?.(null, deflateSync(bytes, { level: 0, mem: 0 }), true);
    this.flushOutput();
    return { byteCount: bytes.length, crc32: crc };
  }

  writeDirectory(): void {
    this.zip.end();
    this.flushOutput();
  }

  private flushOutput(): void {
    for (const bytes of this.outputChunks.splice(0)) {
      this.outputByteCount += bytes.length;
      if (this.outputByteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupRejection('tooLarge');
      this.fileWriter.append(bytes);
    }
  }
}
