import type { RecordEnvelope } from '../domain/records';
import { scheduleSchema } from '../domain/records/medication';
import { getFieldValue, isLaterTimestamp } from './fieldTimestamps';

const CONFLICT_FREE_TYPES = [
  'doseEvent',
  'fieldConflict',
  'inventoryAdjustment',
  'member',
  'photo',
];

const CONFLICT_FREE_FIELDS: Record<string, string[]> = {
  awayPeriod: ['endsAt'],
  binder: ['entitlement', 'archivedAt', 'photoId'],
  document: ['packetOrder'],
  profile: ['reviewedAt', 'medicationsReviewedAt'],
  question: ['isAsked'],
  task: ['completion'],
};

/** The later edit of such a field wins without a conflict, and does not undo a deletion. */
export function isConflictFreeField(type: string, fieldName: string): boolean {
  return (
    CONFLICT_FREE_TYPES.includes(type) || (CONFLICT_FREE_FIELDS[type] ?? []).includes(fieldName)
  );
}

/** Returns the local date and time at which `schedule` ends, or null when it does not. */
function findStopStart(schedule: unknown): string | null {
  const lastStep = scheduleSchema.allows(schedule) ? schedule.at(-1) : undefined;
  return lastStep?.kind === 'stopped' ? lastStep.startDate + lastStep.startTime : null;
}

/** Decides between concurrent edits: the schedule that stops first, otherwise the later edit. */
export function isWinningEdit(
  record: RecordEnvelope,
  other: RecordEnvelope,
  fieldName: string,
): boolean {
  if (record.type === 'medication' && fieldName === 'schedule') {
    const stop = findStopStart(getFieldValue(record, fieldName));
    const otherStop = findStopStart(getFieldValue(other, fieldName));
    if (stop !== otherStop) return stop !== null && (otherStop === null || stop < otherStop);
  }
  return isLaterTimestamp(record.fieldTimestamps[fieldName], other.fieldTimestamps[fieldName]);
}
