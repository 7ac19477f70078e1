import type { BackupRow } from '../domain/backupFormat';
import type { AssetState, RecordTable } from './RecordTable';

export interface SnapshotRow extends BackupRow {
  assetState: AssetState | null;
}

function createCopyTrigger(event: string, rowName: 'OLD' | 'NEW', values: string): string {
  return `CREATE TEMP TRIGGER IF NOT EXISTS snapshot_${event} AFTER ${event} ON records BEGIN
    INSERT INTO snapshot_rows
      SELECT snapshot_id, ${rowName}.rowid, ${values} FROM snapshots
      WHERE binder_key = ${rowName}.binder_key
      ON CONFLICT DO NOTHING;
  END`;
}

const OLD_VALUES = 'OLD.id, OLD.json, OLD.server_created_at, OLD.asset_state';

const SETUP_STATEMENTS = [
  'CREATE TEMP TABLE IF NOT EXISTS snapshots (snapshot_id TEXT, binder_key INTEGER)',
  // A NULL json marks a row that did not exist when the snapshot was taken.
  `CREATE TEMP TABLE IF NOT EXISTS snapshot_rows (
     snapshot_id TEXT, row_id INTEGER, id TEXT, json TEXT, server_created_at INTEGER,
     asset_state TEXT, PRIMARY KEY (snapshot_id, row_id))`,
  createCopyTrigger('update', 'OLD', OLD_VALUES),
  createCopyTrigger('delete', 'OLD', OLD_VALUES),
  createCopyTrigger('insert', 'NEW', 'NULL, NULL, NULL, NULL'),
];

const RANGE_QUERY = `
  SELECT id, json, server_created_at AS serverCreatedAt, asset_state AS assetState FROM (
    SELECT rowid AS row_id, id, json, server_created_at, asset_state FROM records NOT INDEXED
    WHERE rowid BETWEEN ? AND ? AND binder_key = ? AND NOT EXISTS (
      SELECT 1 FROM snapshot_rows WHERE snapshot_id = ? AND row_id = records.rowid)
    UNION ALL
    SELECT row_id, id, json, server_created_at, asset_state FROM snapshot_rows
    WHERE row_id BETWEEN ? AND ? AND snapshot_id = ? AND json IS NOT NULL
  ) ORDER BY row_id`;

/**
 * One binder's rows as they were at construction, readable while sync keeps writing. The single
 * connection cannot hold a read transaction open, so temporary triggers copy a row on first write.
 */
export class RowSnapshot {
  /** The bounds of the whole table, because finding those of one binder would scan its rows. */
  readonly firstRowId: number;
  readonly lastRowId: number;

  constructor(
    private readonly table: RecordTable,
    private readonly snapshotId: string,
  ) {
    const { database, binderKey } = table;
    const [bounds] = database.getAll<{ first: number | null; last: number | null }>(
      'SELECT (SELECT min(rowid) FROM records) AS first, (SELECT max(rowid) FROM records) AS last',
    );
    this.firstRowId = bounds?.first ?? 1;
    this.lastRowId = bounds?.last ?? 0;
    SETUP_STATEMENTS.forEach((sql) => database.run(sql));
    database.run('INSERT INTO snapshots VALUES (?, ?)', [snapshotId, binderKey]);
  }

  /** Includes both ends. The rows are in insertion order. */
  listRows(firstRowId: number, lastRowId: number): SnapshotRow[] {
    const { snapshotId, table } = this;
    const range = [firstRowId, lastRowId];
    const parameters = [...range, table.binderKey, snapshotId, ...range, snapshotId];
    return table.database.getAll(RANGE_QUERY, parameters);
  }

  close(): void {
    const { database } = this.table;
    database.run('DELETE FROM snapshots WHERE snapshot_id = ?', [this.snapshotId]);
    database.run('DELETE FROM snapshot_rows WHERE snapshot_id = ?', [this.snapshotId]);
  }
}
