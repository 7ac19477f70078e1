import { describeField } from '../domain/fieldText';
import type { BinderRecord } from '../domain/records';
import { formatRecordTitle, RECORD_KIND_LABELS } from '../domain/recordTitle';
import { joinDetails } from '../domain/text';
import { formatRelativeInstant, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import type { OpenConflict } from '../store/conflicts';
import { createFieldTextContext } from './fieldTextContext';

export interface VersionText {
  choice: 'current' | 'losing';
  value: string;
  /** `David · today, 9:41 AM`. */
  attribution: string;
  actionLabel: string;
}

interface ConflictText {
  title: string;
  versions: VersionText[];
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
  const context = createFieldTextContext(binderStore, display);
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
