import { convertLogDraft, type LogDraft } from '../domain/logEntry';
import { createLogMatcher, type LogFilter } from '../domain/logFilter';
import type { LogEntry } from '../domain/records';
import { getChangedFields } from '../domain/records/editRecord';
import type { BinderStore } from './BinderStore';
import { FLAGGED_LOG_GROUP } from './recordIndex';
import { getRecordCursor, queryRecordPages } from './recordPages';
import type { RecordQuery } from './recordQuery';
import type { WriteResult } from './writeResult';

// These two limits bound each synchronous block of a search, for short and for long entries.
const SEARCH_BATCH_SIZE = 250;
const MAX_CHARACTERS_BETWEEN_YIELDS = 100_000;

/** Newest first. */
export function listLogEntries(binderStore: BinderStore, limit: number): LogEntry[] {
  return queryRecordPages(binderStore, 'logEntry', { order: 'descending', limit });
}

/**
 * Returns every match, newest first, or null once `signal` is aborted. The first batch is read
 * synchronously, so a mobx reaction that calls this function observes the binder's log entries.
 */
export async function searchLogEntries(
  binderStore: BinderStore,
  filter: LogFilter,
  signal?: AbortSignal,
): Promise<LogEntry[] | null> {
  const { clock } = binderStore.store;
  const isMatch = createLogMatcher(filter);
  const query: RecordQuery = {
    groupKey: filter.flagKinds.length > 0 ? FLAGGED_LOG_GROUP : undefined,
    order: 'descending',
    limit: SEARCH_BATCH_SIZE,
  };
  const matches: LogEntry[] = [];
  let cursor: RecordQuery['cursor'];
  do {
    const batch = binderStore.queryRecords('logEntry', { ...query, cursor });
    let characterCount = 0;
    for (const entry of batch) {
      if (isMatch(entry)) matches.push(entry);
      characterCount += entry.text.length;
      if (characterCount >= MAX_CHARACTERS_BETWEEN_YIELDS) {
        await clock.yieldToEventLoop();
        characterCount = 0;
      }
    }
    const lastEntryOfFullBatch = batch[SEARCH_BATCH_SIZE - 1];
    cursor = lastEntryOfFullBatch && getRecordCursor(lastEntryOfFullBatch);
    await clock.yieldToEventLoop();
    if (signal?.aborted) return null;
  } while (cursor);
  return matches;
}

/** `originalEntry` is the record as it was when the form opened, or null to create one. */
export function saveLogEntry(
  binderStore: BinderStore,
  originalEntry: LogEntry | null,
  draft: LogDraft,
): WriteResult<LogEntry> {
  return binderStore.write((writer) => {
    const defaultOccurredAt = originalEntry?.occurredAt ?? writer.nowMs;
    const fields = convertLogDraft(draft, defaultOccurredAt, binderStore.timeZone);
    return originalEntry
      ? writer.updateRecord('logEntry', originalEntry.id, getChangedFields(originalEntry, fields))
      : writer.createRecord('logEntry', fields);
  });
}
