import type { RecordOf, RecordType } from '../domain/records';
import type { ClassifiedRecord } from '../domain/records/classifyRecord';
import type { ObservableDatabase } from './ObservableDatabase';
import { getRecordIndex } from './recordIndex';
import { buildRecordQuery, type RecordQuery } from './recordQuery';

/** `missing` is not downloaded yet, `local` is not uploaded yet, and `synced` is on both sides. */
export type AssetState = 'missing' | 'local' | 'synced';

/** A record's JSON with its sync state. */
export interface RecordRow {
  id: string;
  json: string;
  /** When this device last wrote or received a change, by this device's clock. */
  changedAt: number;
  isPending: 0 | 1;
  assetState: AssetState | null;
  /** The last server copy, kept only while a change to an uploaded record is pending. */
  serverJson: string | null;
  serverCreatedAt: number | null;
  serverModifiedAt: number | null;
  changeTag: string | null;
  /** Null before the first upload, and for the history types while no change is being saved. */
  systemFields: string | null;
}

export interface StoredRow extends RecordRow {
  type: string;
  parentId: string | null;
  groupKey: string | null;
  validity: ClassifiedRecord['validity'];
}

/** The select list that produces a `StoredRow`. */
export const ROW_COLUMNS = `id, json, type, validity, parent_id AS parentId, group_key AS groupKey,
  changed_at AS changedAt, is_pending AS isPending, asset_state AS assetState,
  server_json AS serverJson, server_created_at AS serverCreatedAt,
  server_modified_at AS serverModifiedAt, change_tag AS changeTag, system_fields AS systemFields`;

/**
 * One binder's rows. It applies no role or limit checks: user edits go through
 * `BinderStore.write`, and only sync and restore call `putRow` directly.
 */
export class RecordTable {
  constructor(
    readonly database: ObservableDatabase,
    readonly binderKey: number,
  ) {}

  /** The topic of all rows, of one `type`, or of one parent's records of that type. */
  getTopicName(type = '', parentId = ''): string {
    return `records/${this.binderKey}/${type}/${parentId}`;
  }

  /** The topic of the records of `type` that have `groupKey`. */
  getGroupTopicName(type: string, groupKey: string): string {
    return `${this.getTopicName(type)}/${groupKey}`;
  }

  /** Runs an observable query. `columns` is a constant SQL select list. */
  selectRows<Row>(columns: string, type: RecordType, query: RecordQuery): Row[] {
    this.database.observeTopic(
      query.groupKey === undefined
        ? this.getTopicName(type, query.parentId)
        : this.getGroupTopicName(type, query.groupKey),
    );
    const { sql, parameters } = buildRecordQuery(this.binderKey, type, query);
    return this.database.getAll<Row>(`SELECT ${columns} ${sql}`, parameters);
  }

  selectRecords<Type extends RecordType>(type: Type, query: RecordQuery): RecordOf<Type>[] {
    return this.selectRows<{ json: string }>('json', type, query).map(
      ({ json }) => JSON.parse(json) as RecordOf<Type>,
    );
  }

  /** Not observable. Includes a deleted record. */
  findRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | null {
    const [row] = this.database.getAll<{ json: string }>(
      "SELECT json FROM records WHERE binder_key = ? AND id = ? AND type = ? AND validity = 'valid'",
      [this.binderKey, id, type],
    );
    return row ? (JSON.parse(row.json) as RecordOf<Type>) : null;
  }

  /** Not observable. */
  findRow(id: string): StoredRow | null {
    const sql = `SELECT ${ROW_COLUMNS} FROM records WHERE binder_key = ? AND id = ?`;
    return this.database.getAll<StoredRow>(sql, [this.binderKey, id])[0] ?? null;
  }

  /** Stores `row`. `classified` describes `row.json`; `previousRow` is the row that it replaces. */
  putRow(row: RecordRow, classified: ClassifiedRecord, previousRow: StoredRow | null): void {
    const type = classified.record?.type ?? '';
    const index = classified.validity === 'valid' ? getRecordIndex(classified.record) : null;
    // An upsert, because REPLACE would remove the old row without firing the cache's triggers.
    this.database.run(
      `INSERT INTO records (binder_key, id, type, validity, parent_id, group_key,
         sort_time, changed_at, deleted_at, is_pending, asset_state, server_created_at,
         server_modified_at, change_tag, json, server_json, system_fields)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET
         type = excluded.type, validity = excluded.validity, parent_id = excluded.parent_id,
         group_key = excluded.group_key, sort_time = excluded.sort_time,
         changed_at = excluded.changed_at, deleted_at = excluded.deleted_at,
         is_pending = excluded.is_pending, asset_state = excluded.asset_state,
         server_created_at = excluded.server_created_at,
         server_modified_at = excluded.server_modified_at, change_tag = excluded.change_tag,
         json = excluded.json, server_json = excluded.server_json,
         system_fields = excluded.system_fields`,
      [
        this.binderKey,
        row.id,
        type,
        classified.validity,
        index?.parentId ?? null,
        index?.groupKey ?? null,
        index?.sortTime ?? 0,
        row.changedAt,
        classified.record?.deletedAt ?? null,
        row.isPending,
        row.assetState,
        row.serverCreatedAt,
        row.serverModifiedAt,
        row.changeTag,
        row.json,
        row.serverJson,
        row.systemFields,
      ],
    );
    this.invalidateTopics({
      type,
      parentId: index?.parentId ?? null,
      groupKey: index?.groupKey ?? null,
    });
    if (previousRow) this.invalidateTopics(previousRow);
  }

  deleteRow(row: StoredRow): void {
    this.database.run('DELETE FROM records WHERE binder_key = ? AND id = ?', [
      this.binderKey,
      row.id,
    ]);
    this.invalidateTopics(row);
  }

  countPendingRows(): number {
    return this.countRows('pending_records', 'is_pending = 1');
  }

  countUnreadableRows(): number {
    const condition = "validity IN ('invalidFields', 'malformed') AND deleted_at IS NULL";
    return this.countRows('unreadable_records', condition);
  }

  private countRows(indexName: string, condition: string): number {
    const sql = `SELECT count(*) AS count FROM records INDEXED BY ${indexName}
      WHERE binder_key = ? AND ${condition}`;
    return this.database.getCached(
      this.getTopicName(),
      indexName,
      () => this.database.getAll<{ count: number }>(sql, [this.binderKey])[0]?.count ?? 0,
    );
  }

  private invalidateTopics({
    type,
    parentId,
    groupKey,
  }: Pick<StoredRow, 'type' | 'parentId' | 'groupKey'>): void {
    this.database.invalidateTopic(this.getTopicName());
    this.database.invalidateTopic(this.getTopicName(type));
    if (parentId !== null) this.database.invalidateTopic(this.getTopicName(type, parentId));
    if (groupKey !== null) this.database.invalidateTopic(this.getGroupTopicName(type, groupKey));
  }
}
