import { formatCodeStatus, listCodeStatusDetails } from '../domain/codeStatusText';
import { CODE_STATUS_LABELS } from '../domain/labels';
import { PROFILE_RECORD_ID } from '../domain/records/binder';
import { scheduleSchema } from '../domain/records/medication';
import { codeStatusSchema } from '../domain/records/profile';
import { formatSchedule } from '../domain/scheduleText';
import { getLocalDateTime } from '../domain/time';
import type { TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { listOpenConflicts, type OpenConflict } from '../store/conflicts';

const UNREADABLE_VALUE_TEXT = 'a version that could not be read';

export interface CodeStatusText {
  label: string;
  details: string[];
  /** One sentence for each losing value that no editor has settled. */
  conflicts: string[];
}

/** The unsettled conflicts that affect the doses or code status of `targetId`. */
export function listUrgentConflicts(binderStore: BinderStore, targetId: string): OpenConflict[] {
  return listOpenConflicts(binderStore, targetId).filter(({ isUrgent }) => isUrgent);
}

export function readCodeStatusText(binderStore: BinderStore): CodeStatusText {
  const { codeStatus } = binderStore.profile;
  const conflicts = listUrgentConflicts(binderStore, PROFILE_RECORD_ID);
  return {
    label: CODE_STATUS_LABELS[codeStatus.kind],
    details: listCodeStatusDetails(codeStatus),
    conflicts: conflicts.map(({ losing: { value, memberId } }) => {
      const valueText = codeStatusSchema.allows(value)
        ? formatCodeStatus(value)
        : UNREADABLE_VALUE_TEXT;
      return `Two versions, not settled. ${binderStore.getMemberName(memberId)} entered: ${valueText}`;
    }),
  };
}

function formatInstructions(value: unknown): string {
  if (typeof value !== 'string') return UNREADABLE_VALUE_TEXT;
  return value === '' ? 'none' : `“${value}”`;
}

/** Includes stopped medications, because a stop wins over a concurrent edit. */
export function listMedicationConflictTexts(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
): string[] {
  if (listOpenConflicts(binderStore).length === 0) return [];
  const now = getLocalDateTime(nowMs, display.timeZone);
  const formatValue = (value: unknown) =>
    scheduleSchema.allows(value) ? formatSchedule(value, now, display) : UNREADABLE_VALUE_TEXT;
  return binderStore.listRecords('medication').flatMap(({ id, name, schedule, instructions }) =>
    listUrgentConflicts(binderStore, id).map(({ fieldName, current, losing }) => {
      const memberName = binderStore.getMemberName(losing.memberId);
      if (fieldName === 'instructions') {
        return `${name} has two sets of instructions, not settled. The binder shows: ${formatInstructions(instructions)}. ${memberName} entered: ${formatInstructions(losing.value)}.`;
      }
      const shownSchedule = fieldName === 'schedule' ? current.value : schedule;
      const losingText =
        fieldName === 'schedule' ? `entered: ${formatValue(losing.value)}` : 'deleted it';
      return `${name} has two versions, not settled. The binder shows: ${formatValue(shownSchedule)}. ${memberName} ${losingText}.`;
    }),
  );
}
