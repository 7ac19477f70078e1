import type { NotificationRequest } from '../platform/notifications';
import { findAwayPeriodAt } from './awayPeriod';
import { formatMedicationName } from './medicationName';
import type { AwayPeriod, Medication } from './records';
import {
  formatDoseReminder,
  formatRefillReminder,
  RENEWAL_REMINDER_TEXT,
  type ReminderStyle,
} from './reminderText';
import {
  findStepAt,
  isStoppedAt,
  isTimedStep,
  listScheduledDoses,
  type ScheduledDose,
} from './schedule';
import {
  addDays,
  getLocalDate,
  getLocalDateTime,
  getOffsetMs,
  resolveInstant,
  type LocalDate,
  type LocalTime,
} from './time';
import { formatTimeZone } from './timeFormat';

/** iOS keeps 64 pending notifications and drops the others silently. */
const MAX_REMINDER_COUNT = 60;
const REMINDER_HORIZON_DAYS = 90;
const DAILY_REMINDER_TIME: LocalTime = '09:00';

type ReminderMedication = Pick<Medication, 'id' | 'name' | 'schedule'>;

/** What the planner needs to know about one binder. */
export interface ReminderSource {
  binderId: string;
  binderName: string;
  timeZone: string;
  awayPeriods: readonly AwayPeriod[];
  /** Empty when dose reminders are off. */
  doseMedications: readonly ReminderMedication[];
  isDoseRecorded: (dose: ScheduledDose) => boolean;
  /** Empty when refill reminders are off. `warningDate` is the first day of the warning. */
  refillWarnings: readonly { medication: ReminderMedication; warningDate: LocalDate }[];
}

export interface ReminderOptions extends ReminderStyle {
  /** Only reminders after this instant are planned. */
  afterMs: number;
  /** Refill reminders come at 9:00 where the reader is. Dose times follow the binder's zone. */
  deviceTimeZone: string;
}

export type ReminderData =
  | { kind: 'dose'; binderId: string; date: LocalDate; time: LocalTime }
  | { kind: 'refill'; binderId: string; medicationId?: string }
  | { kind: 'renewal' };

export interface Reminder extends Omit<NotificationRequest, 'id' | 'data'> {
  data: ReminderData;
}

/** Returns one reminder for each dose time of `date` that has an unrecorded dose. */
export function listDoseReminders(
  source: ReminderSource,
  date: LocalDate,
  options: Omit<ReminderOptions, 'afterMs'>,
): Reminder[] {
  const { binderId, binderName, timeZone } = source;
  const namesByTime = new Map<LocalTime, string[]>();
  for (const medication of source.doseMedications) {
    for (const dose of listScheduledDoses(medication, date, timeZone)) {
      if (source.isDoseRecorded(dose)) continue;
      const name = formatMedicationName(medication.name, dose.strength);
      namesByTime.set(dose.time, [...(namesByTime.get(dose.time) ?? []), name]);
    }
  }
  return [...namesByTime].map(([time, medicationNames]) => {
    const firesAt = resolveInstant(date, time, timeZone);
    const isRemote =
      getOffsetMs(firesAt, timeZone) !== getOffsetMs(firesAt, options.deviceTimeZone);
    const zoneLabel = isRemote ? formatTimeZone(timeZone) : null;
    return {
      ...formatDoseReminder({ binderName, medicationNames, time, zoneLabel }, options),
      firesAt,
      isTimeSensitive: true,
      data: { kind: 'dose', binderId, date, time },
    };
  });
}

/** Returns at most one reminder, which covers every medication that is low on `date`. */
function listRefillReminders(
  { binderId, binderName, timeZone, refillWarnings }: ReminderSource,
  date: LocalDate,
  options: ReminderOptions,
): Reminder[] {
  const firesAt = resolveInstant(date, DAILY_REMINDER_TIME, options.deviceTimeZone);
  const dateTime = getLocalDateTime(firesAt, timeZone);
  const medications = refillWarnings
    .filter(({ medication, warningDate }) => {
      const step = findStepAt(medication.schedule, dateTime);
      return warningDate <= dateTime.date && step?.kind !== 'paused' && step?.kind !== 'stopped';
    })
    .map(({ medication }) => medication);
  const [firstMedication] = medications;
  if (!firstMedication) return [];
  const names = medications.map(({ name }) => name);
  const target = medications.length === 1 ? { medicationId: firstMedication.id } : {};
  return [
    {
      ...formatRefillReminder(binderName, names, options),
      firesAt,
      isTimeSensitive: false,
      data: { kind: 'refill', binderId, ...target },
    },
  ];
}

/** Lists the binder's reminders before `endMs`. It stops at the day that fills a plan. */
function listBinderReminders(
  source: ReminderSource,
  endMs: number,
  options: ReminderOptions,
): Reminder[] {
  const { afterMs, deviceTimeZone } = options;
  const isPlannable = ({ firesAt }: Reminder) =>
    firesAt > afterMs && firesAt < endMs && !findAwayPeriodAt(source.awayPeriods, firesAt);
  const listUpcomingReminders = (timeZone: string, listOnDate: (date: LocalDate) => Reminder[]) => {
    const reminders: Reminder[] = [];
    const lastDate = getLocalDate(endMs, timeZone);
    let date = getLocalDate(afterMs, timeZone);
    while (date <= lastDate && reminders.length < MAX_REMINDER_COUNT) {
      reminders.push(...listOnDate(date).filter(isPlannable));
      date = addDays(date, 1);
    }
    return reminders;
  };
  return [
    ...listUpcomingReminders(source.timeZone, (date) => listDoseReminders(source, date, options)),
    ...listUpcomingReminders(deviceTimeZone, (date) => listRefillReminders(source, date, options)),
  ];
}

function canHaveRemindersAfter(source: ReminderSource, instant: number): boolean {
  if (findAwayPeriodAt(source.awayPeriods, instant)?.endsAt === null) return false;
  const dateTime = getLocalDateTime(instant, source.timeZone);
  return [
    ...source.doseMedications.filter(({ schedule }) => schedule.some(isTimedStep)),
    ...source.refillWarnings.map(({ medication }) => medication),
  ].some(({ schedule }) => !isStoppedAt(schedule, dateTime));
}

/**
 * Plans the earliest reminders of all binders, in time order. When some are left out, the last
 * one asks the user to open the app, at the time of the first one that is left out.
 */
export function planReminders(
  sources: readonly ReminderSource[],
  options: ReminderOptions,
): Reminder[] {
  const { afterMs, deviceTimeZone } = options;
  const endDate = addDays(getLocalDate(afterMs, deviceTimeZone), REMINDER_HORIZON_DAYS);
  const endMs = resolveInstant(endDate, DAILY_REMINDER_TIME, deviceTimeZone);
  const reminders = sources
    .flatMap((source) => listBinderReminders(source, endMs, options))
    .sort((first, second) => first.firesAt - second.firesAt);

  const firstOmitted = reminders[MAX_REMINDER_COUNT - 1];
  if (!firstOmitted && !sources.some((source) => canHaveRemindersAfter(source, endMs))) {
    return reminders;
  }
  return [
    ...reminders.slice(0, MAX_REMINDER_COUNT - 1),
    {
      ...RENEWAL_REMINDER_TEXT,
      firesAt: firstOmitted?.firesAt ?? endMs,
      isTimeSensitive: firstOmitted?.isTimeSensitive ?? false,
      data: { kind: 'renewal' },
    },
  ];
}
