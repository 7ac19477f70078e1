import { createFieldTextContext } from '../../components/fieldTextContext';
import { formatDoseQuantity } from '../../domain/doseText';
import { describeFields } from '../../domain/fieldText';
import { formatMedicationName } from '../../domain/medicationName';
import type { BinderRecord } from '../../domain/records';
import { formatRecordTitle, RECORD_KIND_LABELS } from '../../domain/recordTitle';
import { joinDetails } from '../../domain/text';
import { formatShortDate, formatTime, type TimeDisplay } from '../../domain/timeFormat';
import type { BinderStore } from '../../store/BinderStore';
import type { RejectedChange } from '../../store/rejectedChanges';

interface RejectedChangeText {
  title: string;
  lines: string[];
}

const ACTION_VERBS: Record<RejectedChange['action'], string> = {
  create: 'added',
  update: 'changed',
  delete: 'deleted',
  restore: 'restored',
};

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
  { record, action, fieldNames, assetIds }: RejectedChange,
  display: TimeDisplay,
): RejectedChangeText {
  const kindLabel = RECORD_KIND_LABELS[record.type];
  const medicationLine = formatMedicationLine(binderStore, record, display);
  const title = formatRecordTitle(record);
  if (action === 'update' && assetIds) {
    const lines = ['The binder has this document without some of its pages.'];
    return { title: joinDetails(['Pages added', title]), lines };
  }
  const fields = describeFields(
    record,
    action === 'update' ? fieldNames : null,
    createFieldTextContext(binderStore, display),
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
