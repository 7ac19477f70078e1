import { type } from 'arktype';

import { createNoteRule, FUTURE_TIME_MESSAGE, localDateTimeRule } from './formRules';
import { listLogFlags } from './labels';
import type { LogEntry, RecordFields } from './records';
import { isLogEntryFlagged } from './records/care';
import { getLocalDate, resolveInstant, type LocalDate } from './time';
import { formatInstant, type TimeDisplay } from './timeFormat';

export const PAIN_SCORES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const draftSchema = type({
  text: createNoteRule(),
  hasFall: 'boolean',
  hasPain: 'boolean',
  painScore: 'number | null',
  hasConfusion: 'boolean',
  /** Null until the user changes the time. */
  chosenTime: localDateTimeRule.or('null'),
});

export type LogDraft = typeof draftSchema.infer;

export function createLogDraftSchema(timeZone: string, getNow: () => number): typeof draftSchema {
  return draftSchema.narrow((draft, context) => {
    const rejectField = (fieldName: keyof LogDraft, message: string) =>
      context.reject({ path: [fieldName], message });
    const fields = convertLogDraft(draft, getNow(), timeZone);
    if (draft.hasPain && draft.painScore === null) {
      return rejectField('painScore', 'Choose a number from 0 to 10.');
    }
    if (fields.text === '' && !isLogEntryFlagged(fields)) {
      return rejectField('text', 'Write a note, or choose something to flag.');
    }
    if (fields.occurredAt > getNow()) {
      return rejectField('chosenTime', FUTURE_TIME_MESSAGE);
    }
    return true;
  });
}

export function createLogDraft(entry: LogEntry | null): LogDraft {
  const painScore = entry?.painScore ?? null;
  return {
    text: entry?.text ?? '',
    hasFall: entry?.hasFall ?? false,
    hasPain: painScore !== null,
    painScore,
    hasConfusion: entry?.hasConfusion ?? false,
    chosenTime: null,
  };
}

/** `defaultOccurredAt` applies when the user has not changed the time. */
export function convertLogDraft(
  { text, hasFall, hasPain, painScore, hasConfusion, chosenTime }: LogDraft,
  defaultOccurredAt: number,
  timeZone: string,
): RecordFields<'logEntry'> {
  return {
    text,
    hasFall,
    painScore: hasPain ? painScore : null,
    hasConfusion,
    occurredAt: chosenTime
      ? resolveInstant(chosenTime.date, chosenTime.time, timeZone)
      : defaultOccurredAt,
  };
}

/** Plain text for the share sheet. */
export function formatLogEntryMessage(
  entry: RecordFields<'logEntry'>,
  binderName: string,
  display: TimeDisplay,
  remoteZoneLabel: string | null,
): string {
  const instantText = formatInstant(entry.occurredAt, display);
  const timeText = remoteZoneLabel ? `${instantText} ${remoteZoneLabel}` : instantText;
  const flagText = listLogFlags(entry)
    .map(({ label }) => label)
    .join(', ');
  return [`Note about ${binderName}, ${timeText}`, flagText, entry.text].filter(Boolean).join('\n');
}

export interface LogDay {
  date: LocalDate;
  entries: LogEntry[];
}

/** Keeps the order of `entries`, which must be sorted by `occurredAt`. */
export function groupLogEntriesByDay(entries: readonly LogEntry[], timeZone: string): LogDay[] {
  const entriesByDate = new Map<LocalDate, LogEntry[]>();
  for (const entry of entries) {
    const date = getLocalDate(entry.occurredAt, timeZone);
    const dayEntries = entriesByDate.get(date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(date, dayEntries);
  }
  return [...entriesByDate].map(([date, dayEntries]) => ({ date, entries: dayEntries }));
}
