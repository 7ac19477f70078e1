import { formatDoseQuantity } from '../domain/doseText';
import { describeField, describeFields, type FieldTextContext } from '../domain/fieldText';
import { formatMedicationName } from '../domain/medicationName';
import type { BinderRecord } from '../domain/records';
import { formatRecordTitle, RECORD_KIND_LABELS } from '../domain/recordTitle';
import { joinDetails } from '../domain/text';
import { getLocalDateTime } from '../domain/time';
import {
  formatRelativeInstant,
  formatShortDate,
  formatTime,
  type TimeDisplay,
} from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import type { OpenConflict } from '../store/conflicts';
import type { RejectedChange } from '../store/rejectedChanges';

export interface VersionText {
  choice: 'current' | 'losing';
  value: string;
  /** `David · today, 9:41 AM`. */
  attribution: string;
  actionLabel: string;
}

export interface ConflictText {
  title: string;
  versions: VersionText[];
}

export interface RejectedChangeText {
  title: string;
  lines: string[];
}

const ACTION_VERBS: Record<RejectedChange['action'], string> = {
  create: 'added',
  update: 'changed',
  delete: 'deleted',
  restore: 'restored',
};

function createContext(binderStore: BinderStore, display: TimeDisplay): FieldTextContext {
  return {
    display,
    now: getLocalDateTime(binderStore.store.clock.getNow(), display.timeZone),
    getMemberName: (memberId) => binderStore.getMemberName(memberId),
    getContactName: (contactId) =>
      binderStore.findRecordIncludingDeleted('contact', contactId)?.name ?? 'A deleted contact',
  };
}

/** A binder has one `binder` and one `profile` record, so the kind identifies them. */
function formatTargetName(record: BinderRecord): string {
  const isNamedByKind = ['binder', 'profile'].includes(record.type);
  return isNamedByKind ? RECORD_KIND_LABELS[record.type] : formatRecordTitle(record);
}

export function describeConflict(
  binderStore: BinderStore,
  conflict: OpenConflict,
  display: TimeDisplay,
): ConflictText {
  const { target, fieldName } = conflict;
  const context = createContext(binderStore, display);
  const targetName = formatTargetName(target);
  const formatAttribution = (choice: VersionText['choice']) => {
    const { memberId, updatedAt } = conflict[choice];
    return joinDetails([
      binderStore.getMemberName(memberId),
      formatRelativeInstant(updatedAt, display),
    ]);
  };
  const createVersion = (choice: VersionText['choice'], value: string, actionLabel: string) => ({
    choice,
    value,
    actionLabel,
    attribution: formatAttribution(choice),
  });

  if (fieldName === 'deletedAt') {
    return {
      title: `${targetName}: deleted and edited`,
      versions: [
        createVersion('current', 'Edited, so it was kept', 'Keep it'),
        createVersion('losing', 'Deleted', 'Delete it'),
      ],
    };
  }
  const current = describeField(target, fieldName, conflict.current.value, context);
  const losing = describeField(target, fieldName, conflict.losing.value, context);
  return {
    title: `Two versions: ${joinDetails([target.type !== 'profile' && targetName, current.label])}`,
    versions: [
      createVersion('current', current.value, 'Keep this one'),
      createVersion('losing', losing.value, 'Use this one'),
    ],
  };
}

function formatMedicationLine(
  binderStore: BinderStore,
  record: BinderRecord,
  display: TimeDisplay,
): string | null {
  if (record.type !== 'doseEvent' && record.type !== 'inventoryAdjustment') return null;
  const medication = binderStore.findRecordIncludingDeleted('medication', record.medicationId);
  const strength = record.type === 'doseEvent' ? record.strength : '';
  const name = formatMedicationName(medication?.name ?? 'A new medication', strength);
  const dueText =
    record.type === 'doseEvent' &&
    record.doseTime !== null &&
    `due ${formatShortDate(record.doseDate, display)}, ${formatTime(record.doseTime, display)}`;
  return joinDetails([name, formatDoseQuantity(record), dueText]);
}

/** Uses absolute dates, so that the text stays true after it is shared. */
export function describeRejectedChange(
  binderStore: BinderStore,
  { record, action, fieldNames }: RejectedChange,
  display: TimeDisplay,
): RejectedChangeText {
  const kindLabel = RECORD_KIND_LABELS[record.type];
  const medicationLine = formatMedicationLine(binderStore, record, display);
  const title = formatRecordTitle(record);
  const fields = describeFields(
    record,
    action === 'update' ? fieldNames : null,
    createContext(binderStore, display),
  );
  const fieldLines = fields.map(({ label, value }) => `${label}: ${value}`);
  if (medicationLine !== null) {
    const suffix = action === 'delete' ? ', then undone' : '';
    return { title: `${title}${suffix}`, lines: [medicationLine, ...fieldLines] };
  }
  const isTitleShown = action === 'update' && title !== kindLabel;
  return {
    title: joinDetails([`${kindLabel} ${ACTION_VERBS[action]}`, isTitleShown && title]),
    lines: fieldLines,
  };
}
