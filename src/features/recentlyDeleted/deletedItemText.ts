import { formatAppointmentName } from '../../domain/appointment';
import { formatMedicationName } from '../../domain/medicationName';
import type { Medication } from '../../domain/records';
import { formatRecordTitle, RECORD_KIND_LABELS } from '../../domain/recordTitle';
import { getDisplayedStep } from '../../domain/schedule';
import { formatSchedule } from '../../domain/scheduleText';
import { compareNames, joinDetails } from '../../domain/text';
import { getLocalDate, getLocalDateTime } from '../../domain/time';
import { formatShortDate, type TimeDisplay } from '../../domain/timeFormat';
import { findProvider } from '../../store/appointments';
import type { BinderStore } from '../../store/BinderStore';
import type { RestorableRecord } from '../../store/deletedItems';

export function formatItemTitle(binderStore: BinderStore, record: RestorableRecord): string {
  switch (record.type) {
    case 'appointment':
      return formatAppointmentName(record, findProvider(binderStore, record)) || 'Appointment';
    case 'medication': {
      const now = getLocalDateTime(binderStore.store.clock.getNow(), binderStore.timeZone);
      return formatMedicationName(record.name, getDisplayedStep(record.schedule, now).strength);
    }
    default:
      return formatRecordTitle(record);
  }
}

/** `Note · Jan 9`. The date tells similar items apart. */
export function formatItemKind(record: RestorableRecord, display: TimeDisplay): string {
  const kindLabel = RECORD_KIND_LABELS[record.type];
  const formatWithDate = (instant: number) =>
    joinDetails([kindLabel, formatShortDate(getLocalDate(instant, display.timeZone), display)]);
  switch (record.type) {
    case 'appointment':
    case 'awayPeriod':
      return formatWithDate(record.startsAt);
    case 'logEntry':
      return formatWithDate(record.occurredAt);
    default:
      return kindLabel;
  }
}

/** States the schedule that comes back, and whether the medication would then be listed twice. */
export function describeMedicationRestore(
  binderStore: BinderStore,
  { name, schedule }: Medication,
  display: TimeDisplay,
): string {
  const now = getLocalDateTime(binderStore.store.clock.getNow(), display.timeZone);
  const isListed = binderStore
    .listRecords('medication')
    .some((medication) => compareNames(medication.name, name) === 0);
  return [
    'It comes back for everyone, with its history and this schedule:',
    formatSchedule(schedule, now, display),
    isListed && `${name} is already in Meds, so it would be listed twice.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
