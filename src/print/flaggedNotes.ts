import { listLogFlags } from '../domain/labels';
import type { LogEntry } from '../domain/records';
import { capitalizeFirst } from '../domain/text';
import { formatInstant, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { FLAGGED_LOG_GROUP } from '../store/recordIndex';
import { html, type Html } from './html';
import { createCells, createRow } from './pageParts';

export const DATED_ROW_WIDTH_PERCENTS = [17, 20, 63];

export interface FlaggedNote {
  id: string;
  time: string;
  flags: string;
  text: string;
}

/** `Fall, pain 4 of 10`. Empty for an entry without flags. */
export function formatLogFlags(entry: LogEntry): string {
  const labels = listLogFlags(entry).map(({ label }) => label.toLowerCase());
  return capitalizeFirst(labels.join(', '));
}

/** Newest first. Has no upper bound, because another member's clock can be ahead. */
export function listFlaggedNotes(
  binderStore: BinderStore,
  display: TimeDisplay,
  fromTime: number,
): FlaggedNote[] {
  return binderStore
    .queryRecords('logEntry', { groupKey: FLAGGED_LOG_GROUP, fromTime, order: 'descending' })
    .map((entry) => ({
      id: entry.id,
      time: formatInstant(entry.occurredAt, display),
      flags: formatLogFlags(entry),
      text: entry.text,
    }));
}

export function createFlaggedNoteRows(notes: readonly FlaggedNote[]): Html[] {
  return notes.map(({ time, flags, text }) =>
    createRow(createCells(DATED_ROW_WIDTH_PERCENTS, [time, html`<b>${flags}</b>`, text])),
  );
}
