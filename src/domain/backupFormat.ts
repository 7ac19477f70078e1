import { type } from 'arktype';

import { MAX_NAME_LENGTH } from './limits';
import { idSchema, instantSchema, nameSchema, shortTextSchema } from './records/primitives';

export const BACKUP_FORMAT_NAME = 'caregiver-family-binder-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** Bounds the file and its unpacked size. Below 2^32, so the archive never needs Zip64. */
export const MAX_BACKUP_BYTE_COUNT = 4_000_000_000;
export const MAX_ENTRY_BYTE_COUNT = 8_000_000;
/** Finder adds a metadata entry for each file, and twice this count is still below 2^16. */
export const MAX_ENTRY_COUNT = 30_000;
export const MAX_CHUNK_ROW_COUNT = 100;

/** The fields that every format version has. */
export const manifestHeaderSchema = type({
  format: type.unit(BACKUP_FORMAT_NAME),
  version: 'number.integer >= 1',
});

const entryChecksumSchema = type({ byteCount: 'number.integer >= 0', crc32: 'number.integer' });
export type EntryChecksum = typeof entryChecksumSchema.infer;

export const manifestSchema = manifestHeaderSchema.and({
  createdAt: instantSchema,
  binderId: 'string',
  binderName: nameSchema,
  fullName: shortTextSchema,
  /** The active members, of whom the restorer may be one. */
  members: type({ id: idSchema, displayName: nameSchema }).array(),
  /** Pages and photos of live records that were not on the device. */
  missingImageCount: 'number.integer >= 0',
  /** The greatest `serverCreatedAt` of all rows, or 0. */
  lastServerCreatedAt: instantSchema,
  /** The element at index N describes the entry `getChunkEntryName(N)`. */
  chunks: entryChecksumSchema.array(),
  assets: entryChecksumSchema.and({ recordId: idSchema }).array(),
});
export type BackupManifest = typeof manifestSchema.infer;

/** `json` is the stored text, unparsed, so that an unreadable record is kept too. */
const backupRowSchema = type({
  id: '0 < string <= 255',
  serverCreatedAt: instantSchema.or('null'),
  json: 'string',
});
export type BackupRow = typeof backupRowSchema.infer;

export const chunkSchema = backupRowSchema.array().atMostLength(MAX_CHUNK_ROW_COUNT);

export function getChunkEntryName(chunkIndex: number): string {
  return `records/${String(chunkIndex).padStart(5, '0')}.json`;
}

export function getAssetEntryName(recordId: string): string {
  return `assets/${recordId}.jpg`;
}

/** The entries other than the manifest itself. */
export function listManifestEntries({
  chunks,
  assets,
}: BackupManifest): (EntryChecksum & { name: string })[] {
  return [
    ...chunks.map((chunk, index) => ({ ...chunk, name: getChunkEntryName(index) })),
    ...assets.map((asset) => ({ ...asset, name: getAssetEntryName(asset.recordId) })),
  ];
}

export function exceedsBackupLimits(entries: readonly EntryChecksum[]): boolean {
  return (
    entries.length > MAX_ENTRY_COUNT ||
    entries.some(({ byteCount }) => byteCount > MAX_ENTRY_BYTE_COUNT) ||
    entries.reduce((total, { byteCount }) => total + byteCount, 0) > MAX_BACKUP_BYTE_COUNT
  );
}

/** Two binders with one name could be mistaken for each other when a dose is checked off. */
export function chooseRestoredName(binderName: string, existingNames: readonly string[]): string {
  let name = binderName;
  for (let copyNumber = 1; existingNames.includes(name); copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (restored)' : ` (restored ${copyNumber})`;
    name = binderName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
