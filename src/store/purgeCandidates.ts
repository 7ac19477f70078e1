import { fieldSchemas } from '../domain/records';
import { ROW_COLUMNS, type RecordTable, type StoredRow } from './RecordTable';

/** A deleted event or adjustment is the history of its medication, and is purged only with it. */
const RETAINED_TYPES = ['binder', 'profile', 'member', 'doseEvent', 'inventoryAdjustment'];
const PURGEABLE_TYPES = Object.keys(fieldSchemas).filter((type) => !RETAINED_TYPES.includes(type));

/** Pairs of a parent type and a type whose `parentId` names it. */
const CHILD_TYPES = [
  ['appointment', 'question'],
  ['document', 'documentPage'],
  ['medication', 'doseEvent'],
  ['medication', 'inventoryAdjustment'],
] as const;

/** Lists deleted records that the server last saved at or before `serverTime`. */
export function listExpiredRows(
  table: RecordTable,
  serverTime: number,
  limit: number,
): StoredRow[] {
  return table.database.getAll(
    `SELECT ${ROW_COLUMNS} FROM records INDEXED BY deleted_records
     WHERE binder_key = ? AND type IN (SELECT value FROM json_each(?)) AND deleted_at IS NOT NULL
       AND validity = 'valid' AND is_pending = 0 AND server_modified_at <= ?
     LIMIT ?`,
    [table.binderKey, JSON.stringify(PURGEABLE_TYPES), serverTime, limit],
  );
}

/** Lists records that still hold content although their parent or conflict target is purged. */
export function listOrphanedRows(table: RecordTable, limit: number): StoredRow[] {
  const { binderKey, database } = table;
  const children = CHILD_TYPES.flatMap(([parentType, childType]) =>
    database.getAll<StoredRow>(
      `SELECT ${ROW_COLUMNS} FROM records INDEXED BY records_by_parent
       WHERE binder_key = ? AND type = ? AND is_pending = 0 AND parent_id IN (
         SELECT id FROM records INDEXED BY deleted_records
         WHERE binder_key = ? AND type = ? AND deleted_at IS NOT NULL AND validity = 'purged')
       LIMIT ?`,
      [binderKey, childType, binderKey, parentType, limit],
    ),
  );
  const conflicts = database.getAll<StoredRow>(
    `SELECT ${ROW_COLUMNS} FROM records AS conflict INDEXED BY records_by_time
     WHERE binder_key = ? AND type = 'fieldConflict' AND is_pending = 0 AND EXISTS (
       SELECT 1 FROM records AS target WHERE target.binder_key = conflict.binder_key
         AND target.id = conflict.parent_id AND target.validity = 'purged')
     LIMIT ?`,
    [binderKey, limit],
  );
  return [...children, ...conflicts].slice(0, limit);
}
