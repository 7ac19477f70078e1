import type { SqlValue } from '../platform/database';

/** `recordIndex.ts` defines `parentId`, `groupKey` and the sort time of each record type. */
export interface RecordQuery {
  parentId?: string;
  groupKey?: string;
  /** Includes both ends. */
  groupKeyRange?: readonly [first: string, last: string];
  /** Inclusive lower bound of the sort time. */
  fromTime?: number;
  /** Exclusive upper bound of the sort time. */
  beforeTime?: number;
  /** Only records that were written or received on this device after this instant. */
  changedAfter?: number;
  /** Only dose events that have an `originalEventId`. Requires `parentId`. */
  isDoseCorrection?: true;
  /** Defaults to `exclude`. */
  deleted?: 'exclude' | 'include' | 'only';
  /** By sort time, then by ID. Defaults to `ascending`. */
  order?: 'ascending' | 'descending';
  /** Continues after this record, which an earlier page of the same query returned. */
  cursor?: { sortTime: number; id: string };
  limit?: number;
}

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

// Without statistics, the planner prefers the index that avoids a sort and scans a whole history.
function chooseIndex(query: RecordQuery): string {
  if (query.deleted === 'only') return 'deleted_records';
  if (query.isDoseCorrection) return 'dose_corrections';
  if (query.changedAfter !== undefined) return 'records_by_change';
  if (query.groupKey !== undefined || query.groupKeyRange) return 'records_by_group';
  return query.parentId === undefined ? 'records_by_time' : 'records_by_parent';
}

/** Builds the text from FROM through LIMIT. Every value is a bound parameter. */
export function buildRecordQuery(binderKey: number, type: string, query: RecordQuery): SqlFragment {
  const conditions = ['binder_key = ?', 'type = ?', "validity = 'valid'"];
  const parameters: SqlValue[] = [binderKey, type];
  const addCondition = (condition: string, ...values: SqlValue[]) => {
    conditions.push(condition);
    parameters.push(...values);
  };
  const { deleted = 'exclude', cursor } = query;
  const isDescending = query.order === 'descending';
  const [direction, comparison] = isDescending ? ['DESC', '<'] : ['ASC', '>'];
  // The cursor replaces the starting bound. Given both, SQLite seeks to the bound and scans.
  const fromTime = cursor && !isDescending ? undefined : query.fromTime;
  const beforeTime = cursor && isDescending ? undefined : query.beforeTime;

  if (deleted === 'exclude') addCondition('deleted_at IS NULL');
  if (deleted === 'only') addCondition('deleted_at IS NOT NULL');
  if (query.parentId !== undefined) addCondition('parent_id = ?', query.parentId);
  if (query.groupKey !== undefined) addCondition('group_key = ?', query.groupKey);
  if (query.groupKeyRange) addCondition('group_key BETWEEN ? AND ?', ...query.groupKeyRange);
  if (fromTime !== undefined) addCondition('sort_time >= ?', fromTime);
  if (beforeTime !== undefined) addCondition('sort_time < ?', beforeTime);
  if (query.changedAfter !== undefined) addCondition('changed_at > ?', query.changedAfter);
  if (query.isDoseCorrection) addCondition(`instr(json, '"originalEventId"')`);
  if (cursor) addCondition(`(sort_time, id) ${comparison} (?, ?)`, cursor.sortTime, cursor.id);

  return {
    sql: `FROM records INDEXED BY ${chooseIndex(query)} WHERE ${conditions.join(' AND ')}
      ORDER BY sort_time ${direction}, id ${direction} LIMIT ?`,
    parameters: [...parameters, query.limit ?? -1],
  };
}
