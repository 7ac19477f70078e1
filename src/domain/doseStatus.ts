import { findAwayPeriodAt } from './awayPeriod';
import { listOutcomes } from './doseOutcome';
import type { AwayPeriod, DoseEvent, Medication } from './records';
import { listScheduledDoses, type ScheduledDose } from './schedule';
import { compareNames } from './text';
import { HOUR_MS, resolveInstant, type LocalDate } from './time';

const MISSED_DOSE_THRESHOLD_MS = 2 * HOUR_MS;
const EARLY_DOSE_THRESHOLD_MS = 2 * HOUR_MS;

export type DoseStatus =
  'given' | 'skipped' | 'upcoming' | 'due' | 'missed' | 'beforeAdded' | 'away';

export type DoseKey = Pick<ScheduledDose, 'medicationId' | 'date' | 'time'>;

/** A scheduled dose with what was recorded for it. */
export interface DayDose extends ScheduledDose {
  medication: Medication;
  status: DoseStatus;
  outcome: DoseEvent | null;
  /** For an open dose: that day's given doses of the medication that its schedule does not list. */
  unlistedGivenEvents: DoseEvent[];
}

export interface DoseContext {
  nowMs: number;
  timeZone: string;
  archivedAt: number | null;
  awayPeriods: readonly AwayPeriod[];
}

export function isDoseMissed(scheduledAt: number, nowMs: number): boolean {
  return nowMs - scheduledAt > MISSED_DOSE_THRESHOLD_MS;
}

export function isDoseEarly(scheduledAt: number, nowMs: number): boolean {
  return scheduledAt - nowMs >= EARLY_DOSE_THRESHOLD_MS;
}

/** False for an unrecorded dose that nobody was expected to give. */
export function isDoseExpected({ status }: DayDose): boolean {
  return status !== 'beforeAdded' && status !== 'away';
}

export function getDoseKey({ medicationId, date, time }: DoseKey): DoseKey {
  return { medicationId, date, time };
}

export function compareDayDoses(first: DayDose, second: DayDose): number {
  return (
    first.scheduledAt - second.scheduledAt ||
    compareNames(first.medication.name, second.medication.name)
  );
}

function getOpenStatus(scheduledAt: number, addedAt: number, context: DoseContext): DoseStatus {
  if (scheduledAt < addedAt) return 'beforeAdded';
  if (findAwayPeriodAt(context.awayPeriods, scheduledAt)) return 'away';
  if (scheduledAt > context.nowMs) return 'upcoming';
  return isDoseMissed(scheduledAt, context.nowMs) ? 'missed' : 'due';
}

/** A recorded dose takes its strength and quantity from its event, not from the schedule. */
function createRecordedDose(medication: Medication, outcome: DoseEvent, timeZone: string) {
  const { doseDate: date, doseTime: time, status, strength, unit, quantityThousandths } = outcome;
  if (time === null) return [];
  const dose: DayDose = {
    medicationId: medication.id,
    date,
    time,
    scheduledAt: resolveInstant(date, time, timeZone),
    strength,
    unit,
    quantityThousandths,
    medication,
    status,
    outcome,
    unlistedGivenEvents: [],
  };
  return [dose];
}

/** `dayEvents` are the live events whose `doseDate` is `date`, in sync order. */
export function buildDayDoses(
  medication: Medication,
  date: LocalDate,
  dayEvents: readonly DoseEvent[],
  context: DoseContext,
): DayDose[] {
  const { timeZone, archivedAt } = context;
  const scheduledDoses = listScheduledDoses(medication, date, timeZone);
  const outcomes = listOutcomes(dayEvents.filter((event) => event.medicationId === medication.id));
  const unlistedGivenEvents = outcomes.filter(
    ({ status, doseTime }) =>
      status === 'given' && !scheduledDoses.some(({ time }) => time === doseTime),
  );
  const openDoses = scheduledDoses
    .filter(({ time }) => !outcomes.some(({ doseTime }) => doseTime === time))
    .filter(({ scheduledAt }) => archivedAt === null || isDoseMissed(scheduledAt, archivedAt))
    .map((dose) => ({
      ...dose,
      medication,
      status: getOpenStatus(dose.scheduledAt, medication.createdAt, context),
      outcome: null,
      unlistedGivenEvents,
    }));
  return [
    ...outcomes.flatMap((outcome) => createRecordedDose(medication, outcome, timeZone)),
    ...openDoses,
  ].sort(compareDayDoses);
}

export interface DoseTally {
  givenCount: number;
  expectedCount: number;
}

export function tallyDoses(doses: readonly DayDose[]): DoseTally {
  return {
    givenCount: doses.filter(({ status }) => status === 'given').length,
    expectedCount: doses.filter(isDoseExpected).length,
  };
}
