import {
  listDoseReminders,
  type ReminderData,
  type ReminderOptions,
  type ReminderSource,
} from './reminderPlan';
import { getLocalDate } from './time';

/** Whether a delivered reminder has been dealt with, or its binder no longer sends reminders. */
export function isReminderObsolete(
  data: ReminderData,
  sources: readonly ReminderSource[],
  options: ReminderOptions,
): boolean {
  if (data.kind === 'renewal') return true;
  const source = sources.find(({ binderId }) => binderId === data.binderId);
  if (!source) return true;
  if (data.kind === 'dose') {
    return !listDoseReminders(source, data.date, options).some(
      (reminder) => reminder.data.kind === 'dose' && reminder.data.time === data.time,
    );
  }
  const today = getLocalDate(options.afterMs, source.timeZone);
  return !source.refillWarnings.some(
    ({ medication, warningDate }) =>
      warningDate <= today && medication.id === (data.medicationId ?? medication.id),
  );
}
