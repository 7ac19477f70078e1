import type { DateRange } from '../domain/dateRange';
import { addDays, getLocalDate, getStartOfDay, type LocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import type { RecordQuery } from './recordQuery';

/** Changes when an entry of the range is added, edited or deleted. */
export interface LogRangeRevision {
  entryCount: number;
  lastChangedAt: number | null;
}

export function createLogRangeQuery(range: DateRange, timeZone: string): RecordQuery {
  return {
    fromTime: getStartOfDay(range.firstDate, timeZone),
    beforeTime: getStartOfDay(addDays(range.lastDate, 1), timeZone),
  };
}

export function getLogRangeRevision(binderStore: BinderStore, range: DateRange): LogRangeRevision {
  const [row] = binderStore.table.selectRows<LogRangeRevision>(
    'count(*) AS entryCount, max(changed_at) AS lastChangedAt',
    'logEntry',
    createLogRangeQuery(range, binderStore.timeZone),
  );
  return { entryCount: row?.entryCount ?? 0, lastChangedAt: row?.lastChangedAt ?? null };
}

export function findFirstLogDate(binderStore: BinderStore): LocalDate | null {
  const [entry] = binderStore.queryRecords('logEntry', { limit: 1 });
  return entry ? getLocalDate(entry.occurredAt, binderStore.timeZone) : null;
}
