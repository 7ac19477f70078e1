import { CODE_STATUS_LABELS } from '../domain/labels';
import type { FieldConflict } from '../domain/records';
import { PROFILE_RECORD_ID } from '../domain/records/binder';
import { scheduleSchema } from '../domain/records/medication';
import { codeStatusSchema, type CodeStatus } from '../domain/records/profile';
import { formatSchedule } from '../domain/scheduleText';
import { joinDetails } from '../domain/text';
import { getLocalDateTime } from '../domain/time';
import type { TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';

const UNREADABLE_VALUE_TEXT = 'a version that could not be read';

export interface CodeStatusText {
  label: string;
  details: string[];
  /** One sentence for each losing value that no editor has settled. */
  conflicts: string[];
}

export function listFieldConflicts(
  binderStore: BinderStore,
  targetId: string,
  fieldName: string,
): FieldConflict[] {
  return binderStore
    .listRecords('fieldConflict')
    .filter((conflict) => conflict.targetId === targetId && conflict.fieldName === fieldName);
}

function listCodeStatusDetails({ note, orderLocation }: CodeStatus): string[] {
  return [note, orderLocation && `Signed order: ${orderLocation}`].filter(Boolean);
}

export function readCodeStatusText(binderStore: BinderStore): CodeStatusText {
  const { codeStatus } = binderStore.profile;
  const conflicts = listFieldConflicts(binderStore, PROFILE_RECORD_ID, 'codeStatus');
  return {
    label: CODE_STATUS_LABELS[codeStatus.kind],
    details: listCodeStatusDetails(codeStatus),
    conflicts: conflicts.map(({ losingValue, losingMemberId }) => {
      const valueText = codeStatusSchema.allows(losingValue)
        ? joinDetails([CODE_STATUS_LABELS[losingValue.kind], ...listCodeStatusDetails(losingValue)])
        : UNREADABLE_VALUE_TEXT;
      return `Two versions, not settled. ${binderStore.getMemberName(losingMemberId)} entered: ${valueText}`;
    }),
  };
}

/** Includes stopped medications, because a stop wins over a concurrent edit. */
export function listScheduleConflictTexts(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
): string[] {
  const now = getLocalDateTime(nowMs, display.timeZone);
  const formatValue = (value: unknown) =>
    scheduleSchema.allows(value) ? formatSchedule(value, now, display) : UNREADABLE_VALUE_TEXT;
  return binderStore.listRecords('medication').flatMap(({ id, name, schedule }) =>
    listFieldConflicts(binderStore, id, 'schedule').map(({ losingValue, losingMemberId }) => {
      const memberName = binderStore.getMemberName(losingMemberId);
      return `${name} has two versions, not settled. The binder shows: ${formatValue(schedule)}. ${memberName} entered: ${formatValue(losingValue)}.`;
    }),
  );
}
