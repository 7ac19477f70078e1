import { Zip, ZipPassThrough } from 'fflate';

import { MAX_BACKUP_BYTE_COUNT, type EntryChecksum } from '../../domain/backupFormat';
import type { FileWriter } from '../../platform/files';
import { BackupRejection, type YieldControl } from './backupResult';
import { pushEntryBytes } from './checksum';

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

  /** Stores `bytes` uncompressed: JPEG does not shrink, and deflate is slow in an interpreter. */
  async addEntry(name: string, bytes: Uint8Array): Promise<EntryChecksum> {
    const stream = new ZipPassThrough(name);
    this.zip.add(stream);
    const crc32 = await pushEntryBytes(stream, bytes, this.yieldControl);
    this.flushOutput();
    return { byteCount: bytes.length, crc32 };
  }

  writeDirectory(): void {
    this.zip.end();
    this.flushOutput();
  }

  private flushOutput(): void {
    for (const bytes of this.outputChunks.splice(0)) {
      this.outputByteCount += bytes.length;
      if (this.outputByteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupRejection('tooLarge');
      if (bytes.length > 0) this.fileWriter.append(bytes);
    }
  }
}
