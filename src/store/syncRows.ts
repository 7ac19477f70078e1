import type { BinderStore } from './BinderStore';
import { ROW_COLUMNS, type RecordTable, type StoredRow } from './RecordTable';

/** Conflicts go first, so a losing value is uploaded before the save that overwrites it. */
export type UploadGroup = 'conflicts' | 'records' | 'assets';

const UPLOAD_GROUP_CONDITIONS: Record<UploadGroup, string> = {
  conflicts: "type = 'fieldConflict'",
  records: "type <> 'fieldConflict' AND asset_state IS NOT 'local'",
  assets: "asset_state = 'local'",
};

export function findRows(table: RecordTable, ids: string[]): Map<string, StoredRow> {
  const rows = table.database.getAll<StoredRow>(
    `SELECT ${ROW_COLUMNS} FROM records
     WHERE binder_key = ? AND id IN (SELECT value FROM json_each(?))`,
    [table.binderKey, JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export function hasPendingRows(table: RecordTable): boolean {
  const sql = `SELECT 1 FROM records INDEXED BY pending_records
    WHERE binder_key = ? AND is_pending = 1 LIMIT 1`;
  return table.database.getAll(sql, [table.binderKey]).length > 0;
}

/** Lists pending rows in insertion order, starting after the row numbered `afterRowId`. */
export function listPendingRows(
  table: RecordTable,
  group: UploadGroup,
  afterRowId: number,
  limit: number,
): (StoredRow & { rowId: number })[] {
  return table.database.getAll(
    `SELECT rowid AS rowId, ${ROW_COLUMNS} FROM records INDEXED BY pending_records
     WHERE binder_key = ? AND is_pending = 1 AND rowid > ? AND ${UPLOAD_GROUP_CONDITIONS[group]}
     ORDER BY rowid LIMIT ?`,
    [table.binderKey, afterRowId, limit],
  );
}

/** The IDs of records that have a conflict which has not been uploaded. */
export function listUnsentConflictTargetIds(table: RecordTable): string[] {
  return table.database
    .getAll<{ targetId: string }>(
      `SELECT parent_id AS targetId FROM records INDEXED BY records_by_time
       WHERE binder_key = ? AND type = 'fieldConflict' AND server_created_at IS NULL`,
      [table.binderKey],
    )
    .map(({ targetId }) => targetId);
}

/** Observable. Pages of documents in the packet come first. */
export function listMissingAssetIds({ table }: BinderStore): string[] {
  table.database.observeTopic(table.getTopicName('documentPage'));
  table.database.observeTopic(table.getTopicName('photo'));
  return table.database
    .getAll<{ id: string }>(
      `SELECT page.id FROM records AS page INDEXED BY missing_assets
       LEFT JOIN records AS document ON document.binder_key = page.binder_key
         AND document.id = page.parent_id AND document.validity = 'valid'
         AND document.deleted_at IS NULL
       WHERE page.binder_key = ? AND page.asset_state = 'missing'
       ORDER BY document.json ->> 'isInPacket' DESC, page.parent_id, page.sort_time`,
      [table.binderKey],
    )
    .map(({ id }) => id);
}

/** Queues, as inserts, the rows that the server created before `serverCreatedBefore`. */
export function markRowsForUpload(table: RecordTable, serverCreatedBefore: number): void {
  table.database.run(
    `UPDATE records SET is_pending = 1, change_tag = NULL, system_fields = NULL,
       server_json = iif(is_pending, server_json, json),
       asset_state = iif(asset_state = 'synced', 'local', asset_state)
     WHERE binder_key = ? AND server_created_at < ?`,
    [table.binderKey, serverCreatedBefore],
  );
  table.database.invalidateTopic(table.getTopicName());
}
