import { strFromU8 } from 'fflate';

import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  exceedsBackupLimits,
  listManifestEntries,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  MAX_BACKUP_BYTE_COUNT,
  type BackupManifest,
} from '../../domain/backupFormat';
import type { FileReader } from '../../platform/files';
import type { Store } from '../../store/Store';
import {
  BackupRejection,
  createYieldControl,
  type TaskOptions,
  type YieldControl,
} from './backupResult';
import { readZipDirectory } from './zipDirectory';
import { readZipEntry } from './zipEntry';

export interface BackupArchive {
  manifest: BackupManifest;
  /** `name` is only a lookup key. No file is ever written under an entry's name. */
  readEntry: (name: string) => Promise<Uint8Array>;
}

/** Returns undefined for invalid JSON, which no schema allows. */
export function parseJsonEntry(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

function parseManifest(bytes: Uint8Array): BackupManifest {
  const value = parseJsonEntry(bytes);
  if (!manifestHeaderSchema.allows(value)) {
    const isOwnFormat = strFromU8(bytes, true).includes(BACKUP_FORMAT_NAME);
    throw new BackupRejection(isOwnFormat ? 'damaged' : 'notBackup');
  }
  if (value.version > BACKUP_FORMAT_VERSION) throw new BackupRejection('newerVersion');
  if (!manifestSchema.allows(value)) throw new BackupRejection('damaged');
  return value;
}

/** Zipping an unzipped backup again puts every entry under one or more enclosing directories. */
function findRootPrefix(entryNames: string[]): string {
  const manifestName = entryNames.find((name) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`));
  if (manifestName !== undefined) return manifestName.slice(0, -MANIFEST_ENTRY_NAME.length);
  const hasRecords = entryNames.some((name) => /(^|\/)records\/\d{5}\.json$/.test(name));
  throw new BackupRejection(hasRecords ? 'damaged' : 'notBackup');
}

async function openArchive(reader: FileReader, yieldControl: YieldControl): Promise<BackupArchive> {
  if (reader.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupRejection('tooLarge');
  const zipEntries = await readZipDirectory(reader, yieldControl);
  const rootPrefix = findRootPrefix([...zipEntries.keys()]);
  const getZipEntry = (name: string) => {
    const entry = zipEntries.get(rootPrefix + name);
    if (!entry) throw new BackupRejection('damaged');
    return entry;
  };
  const readEntry = (name: string) => readZipEntry(reader, getZipEntry(name), yieldControl);

  const manifest = parseManifest(await readEntry(MANIFEST_ENTRY_NAME));
  const expectedEntries = listManifestEntries(manifest);
  if (exceedsBackupLimits(expectedEntries)) throw new BackupRejection('tooLarge');
  for (const { name, byteCount, crc32 } of expectedEntries) {
    const entry = getZipEntry(name);
    if (entry.byteCount !== byteCount || entry.crc32 !== crc32) {
      throw new BackupRejection('damaged');
    }
  }
  return { manifest, readEntry };
}

/** Checks the manifest against the zip directory, then runs `operation` with the file open. */
export async function withBackupArchive<Value>(
  { files, clock }: Store,
  uri: string,
  options: TaskOptions,
  operation: (archive: BackupArchive) => Promise<Value>,
): Promise<Value> {
  const reader = files.openReader(uri);
  try {
    return await operation(await openArchive(reader, createYieldControl(clock, options)));
  } finally {
    reader.close();
  }
}
