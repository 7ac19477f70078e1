import { findAwayPeriodAt } from './awayPeriod';
import { listOutcomes } from './doseOutcome';
import { findReplacingStep } from './doseReplacement';
import type { AwayPeriod, DoseEvent, Medication } from './records';
import type { ScheduleStep } from './records/medication';
import { listScheduledDoses, type ScheduledDose } from './schedule';
import { compareNames, formatCount } from './text';
import { HOUR_MS, resolveInstant, type LocalDate, type LocalDateTime } from './time';

const MISSED_DOSE_THRESHOLD_MS = 2 * HOUR_MS;
const EARLY_DOSE_THRESHOLD_MS = 2 * HOUR_MS;

export type DoseStatus =
  'given' | 'skipped' | 'upcoming' | 'due' | 'missed' | 'beforeAdded' | 'away' | 'replaced';

export type DoseKey = Pick<ScheduledDose, 'medicationId' | 'date' | 'time'>;

/** A scheduled dose with what was recorded for it. */
export interface DayDose extends ScheduledDose {
  medication: Medication;
  status: DoseStatus;
  outcome: DoseEvent | null;
  /** False when the recorded quantity is not the schedule's, as with every variable dose. */
  hasScheduledQuantity: boolean;
  /** For an open dose: that day's given doses of the medication that its schedule does not list. */
  unlistedGivenEvents: DoseEvent[];
  /** For an open dose: the stop, pause or edit that later that day made it obsolete. */
  replacingStep: ScheduleStep | null;
}

export interface DoseContext {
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
  return status !== 'beforeAdded' && status !== 'away' && status !== 'replaced';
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

function getOpenDoseStatus(
  {
    scheduledAt,
    medication,
    replacingStep,
  }: Pick<DayDose, 'scheduledAt' | 'medication' | 'replacingStep'>,
  { awayPeriods, timeZone }: DoseContext,
): DoseStatus {
  if (scheduledAt < medication.createdAt) return 'beforeAdded';
  if (findAwayPeriodAt(awayPeriods, scheduledAt)) return 'away';
  if (!replacingStep) return 'upcoming';
  const replacedAt = resolveInstant(replacingStep.startDate, replacingStep.startTime, timeZone);
  return isDoseMissed(scheduledAt, replacedAt) ? 'missed' : 'replaced';
}

/** Makes an upcoming dose due or missed once its time has come. */
export function applyCurrentTime(dose: DayDose, nowMs: number): DayDose {
  if (dose.status !== 'upcoming' || dose.scheduledAt > nowMs) return dose;
  return { ...dose, status: isDoseMissed(dose.scheduledAt, nowMs) ? 'missed' : 'due' };
}

/**
 * `dayEvents` are the live events whose `doseDate` is `date`, in sync order. The result does not
 * depend on the time, so it can be cached; pass each dose to `applyCurrentTime`.
 */
export function buildDayDoses(
  medication: Medication,
  date: LocalDate,
  dayEvents: readonly DoseEvent[],
  context: DoseContext,
): DayDose[] {
  const { timeZone, archivedAt } = context;
  const scheduledDoses = listScheduledDoses(medication, date, timeZone);
  const findScheduledDose = ({ doseTime }: DoseEvent) =>
    scheduledDoses.find(({ time }) => time === doseTime);
  const outcomes = listOutcomes(dayEvents.filter((event) => event.medicationId === medication.id));

  // A recorded dose takes its strength and quantity from its event, not from the schedule.
  const recordedDoses = outcomes.flatMap((outcome): DayDose | never[] => {
    const { medicationId, doseTime: time, status, strength, unit, quantityThousandths } = outcome;
    if (time === null) return [];
    return {
      medicationId,
      date,
      time,
      scheduledAt: resolveInstant(date, time, timeZone),
      strength,
      unit,
      quantityThousandths,
      medication,
      status,
      outcome,
      hasScheduledQuantity: findScheduledDose(outcome)?.quantityThousandths === quantityThousandths,
      unlistedGivenEvents: [],
      replacingStep: null,
    };
  });

  const unlistedGivenEvents = outcomes.filter(
    (outcome) => outcome.status === 'given' && !findScheduledDose(outcome),
  );
  const openDoses = scheduledDoses
    .filter(({ time }) => !outcomes.some(({ doseTime }) => doseTime === time))
    .filter(({ scheduledAt }) => archivedAt === null || isDoseMissed(scheduledAt, archivedAt))
    .map((dose) => ({
      ...dose,
      medication,
      replacingStep: findReplacingStep(medication.schedule, dose, date),
    }))
    .map((dose) => ({
      ...dose,
      status: getOpenDoseStatus(dose, context),
      outcome: null,
      hasScheduledQuantity: true,
      unlistedGivenEvents,
    }));
  return [...recordedDoses, ...openDoses].sort(compareDayDoses);
}

export interface DoseGroup extends LocalDateTime {
  medicationIds: string[];
}

/** Groups by date and time, keeping the order of `doses`. Recording a dose changes no group. */
export function groupDoses(doses: readonly DayDose[]): DoseGroup[] {
  const groups = new Map<string, DoseGroup>();
  for (const { date, time, medicationId } of doses) {
    const group = groups.get(date + time) ?? { date, time, medicationIds: [] };
    group.medicationIds.push(medicationId);
    groups.set(date + time, group);
  }
  return [...groups.values()];
}

export interface DoseCounts {
  givenCount: number;
  expectedCount: number;
}

export function getDoseCounts(doses: readonly DayDose[]): DoseCounts {
  return {
    givenCount: doses.filter(({ status }) => status === 'given').length,
    expectedCount: doses.filter(isDoseExpected).length,
  };
}

/** `2 of 6 doses given`. Null when no dose is expected. */
export function formatDoseCounts({ givenCount, expectedCount }: DoseCounts): string | null {
  return expectedCount === 0
    ? null
    : `${givenCount} of ${formatCount(expectedCount, 'dose')} given`;
}
