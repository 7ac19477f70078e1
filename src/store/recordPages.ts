import type { BinderRecord, RecordOf, RecordType } from '../domain/records';
import type { BinderStore } from './BinderStore';
import { getRecordIndex } from './recordIndex';
import type { RecordQuery } from './recordQuery';

export const PAGE_SIZE = 20;

/** The cursor that continues a query after `record`. */
export function getRecordCursor(record: BinderRecord): RecordQuery['cursor'] {
  return { sortTime: getRecordIndex(record).sortTime, id: record.id };
}

/**
 * Returns the same records as `queryRecords`. Each page is cached until a record of `type`
 * changes, so raising `limit` reads only the additional pages.
 */
export function queryRecordPages<Type extends RecordType>(
  binderStore: BinderStore,
  type: Type,
  { limit, ...query }: Omit<RecordQuery, 'cursor'> & { limit: number },
): RecordOf<Type>[] {
  const topicName = binderStore.table.getTopicName(type, query.parentId);
  const records: RecordOf<Type>[] = [];
  while (records.length < limit) {
    const lastRecord = records.at(-1);
    const cursor = lastRecord && getRecordCursor(lastRecord as BinderRecord);
    const pageQuery = { ...query, cursor, limit: PAGE_SIZE };
    const page = binderStore.store.database.getCached(topicName, JSON.stringify(pageQuery), () =>
      binderStore.queryRecords(type, pageQuery),
    );
    records.push(...page);
    if (page.length < PAGE_SIZE) break;
  }
  return records.slice(0, limit);
}
