import { strToU8 } from 'fflate';

import {
  exceedsBackupLimits,
  getAssetEntryName,
  getChunkEntryName,
  MANIFEST_ENTRY_NAME,
  MAX_CHUNK_ROW_COUNT,
  type BackupManifest,
  type BackupRow,
} from '../../domain/backupFormat';
import type { BinderStore } from '../../store/BinderStore';
import { BackupRejection, BLOCK_BYTE_COUNT } from './backupResult';
import type { ZipWriter } from './ZipWriter';

/** Writes the entries of one backup and records each of them in `manifest`. */
export class BackupWriter {
  private chunkRows: BackupRow[] = [];
  private chunkCharacterCount = 0;

  constructor(
    private readonly binderStore: BinderStore,
    private readonly zipWriter: ZipWriter,
    private readonly manifest: BackupManifest,
  ) {}

  async addRow({ id, serverCreatedAt, json }: BackupRow): Promise<void> {
    const { manifest } = this;
    manifest.lastServerCreatedAt = Math.max(manifest.lastServerCreatedAt, serverCreatedAt ?? 0);
    this.chunkRows.push({ id, serverCreatedAt, json });
    this.chunkCharacterCount += json.length;
    const isChunkFull =
      this.chunkRows.length === MAX_CHUNK_ROW_COUNT || this.chunkCharacterCount >= BLOCK_BYTE_COUNT;
    if (isChunkFull) await this.writeChunk();
  }

  /** Skips a file that is no longer on the device. */
  async addAsset(recordId: string): Promise<void> {
    const { files } = this.binderStore.store;
    const uri = this.binderStore.getAssetUri(recordId);
    if (files.getByteCount(uri) === null) return;
    const bytes = await files.readBytes(uri);
    const checksum = await this.zipWriter.addEntry(getAssetEntryName(recordId), bytes);
    this.manifest.assets.push({ recordId, ...checksum });
  }

  async writeManifest(expectedImageIds: (string | null)[]): Promise<void> {
    const { manifest, zipWriter } = this;
    if (this.chunkRows.length > 0) await this.writeChunk();
    const savedIds = new Set<string | null>(manifest.assets.map(({ recordId }) => recordId));
    manifest.missingImageCount = expectedImageIds.filter((id) => !savedIds.has(id)).length;
    const bytes = strToU8(JSON.stringify(manifest));
    const checksum = await zipWriter.addEntry(MANIFEST_ENTRY_NAME, bytes);
    if (exceedsBackupLimits([checksum, ...manifest.chunks, ...manifest.assets])) {
      throw new BackupRejection('tooLarge');
    }
    zipWriter.writeDirectory();
  }

  private async writeChunk(): Promise<void> {
    const { chunks } = this.manifest;
    const bytes = strToU8(JSON.stringify(this.chunkRows));
    this.chunkRows = [];
    this.chunkCharacterCount = 0;
    chunks.push(await this.zipWriter.addEntry(getChunkEntryName(chunks.length), bytes));
  }
}
