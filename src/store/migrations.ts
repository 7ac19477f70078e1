import type { Database } from '../platform/database';
import {
  INVENTORY_CACHE_TABLES,
  LOCAL_VALUES_TABLE,
  RECORD_TABLES,
  TASK_COUNT_TABLE,
} from './initialSchema';

/** Indexes corrections of as-needed doses, which monthly totals leave out from version 2 on. */
const DOSE_CORRECTION_INDEX = `
  CREATE INDEX dose_corrections ON records (binder_key, parent_id)
    WHERE instr(json, '"originalEventId"');
  UPDATE dose_totals SET baseline_key = NULL WHERE (binder_key, medication_id, month) IN (
    SELECT binder_key, parent_id, substr(group_key, 1, 7) FROM records INDEXED BY dose_corrections
    WHERE instr(json, '"originalEventId"'));`;

/** The script at index N upgrades `user_version` N to N + 1. Released scripts never change. */
export const DEVICE_MIGRATIONS = [LOCAL_VALUES_TABLE];
export const ACCOUNT_MIGRATIONS = [
  LOCAL_VALUES_TABLE + RECORD_TABLES + INVENTORY_CACHE_TABLES + TASK_COUNT_TABLE,
  DOSE_CORRECTION_INDEX,
];

export function migrateDatabase(database: Database, migrations: readonly string[]): void {
  // FULL makes a commit survive power loss; secure_delete overwrites a removed binder's text.
  database.execute(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;',
  );
  const version =
    database.getAll<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
  if (version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  if (version === migrations.length) return;
  const scripts = migrations.slice(version).join('\n');
  database.execute(`BEGIN; ${scripts} PRAGMA user_version = ${migrations.length}; COMMIT;`);
}
