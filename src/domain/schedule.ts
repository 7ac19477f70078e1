import type { Medication } from './records';
import type {
  DoseQuantity,
  DoseTime,
  DoseUnit,
  Schedule,
  ScheduleStep,
} from './records/medication';
import {
  addCalendarMonths,
  compareLocalDateTimes,
  countDaysBetween,
  countMonthsBetween,
  getWeekday,
  resolveInstant,
  type LocalDate,
  type LocalDateTime,
} from './time';

export type TimedStep = Extract<ScheduleStep, { doseTimes: DoseTime[] }>;
export type InactiveStep = Extract<ScheduleStep, { kind: 'paused' | 'stopped' }>;
export type DosingStep = Exclude<ScheduleStep, InactiveStep>;
export type IntervalStep = Extract<ScheduleStep, { anchorDate: LocalDate }>;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** One dose of a schedule, in local time. */
export interface DoseOccurrence extends LocalDateTime {
  step: TimedStep;
  /** Null for a variable dose. */
  quantityThousandths: number | null;
}

/** Identified by `medicationId`, `date` and `time`. */
export interface ScheduledDose extends LocalDateTime {
  medicationId: string;
  scheduledAt: number;
  strength: string;
  unit: DoseUnit;
  /** Null for a variable dose. */
  quantityThousandths: number | null;
}

export function isTimedStep(step: ScheduleStep): step is TimedStep {
  return 'doseTimes' in step;
}

export function isDosingStep(step: ScheduleStep): step is DosingStep {
  return step.kind !== 'paused' && step.kind !== 'stopped';
}

export function isIntervalStep(step: ScheduleStep): step is IntervalStep {
  return 'anchorDate' in step;
}

export function getStepStart(step: ScheduleStep): LocalDateTime {
  return { date: step.startDate, time: step.startTime };
}

export function getIntervalCount(step: IntervalStep): number {
  return step.kind === 'dayInterval' ? step.intervalDays : step.intervalMonths;
}

/** Negative when `step` starts before `dateTime`, and positive when it starts after. */
export function compareStepStart(step: ScheduleStep, dateTime: LocalDateTime): number {
  return compareLocalDateTimes(getStepStart(step), dateTime);
}

/** Returns null before the first step starts. */
export function findStepAt<Step extends ScheduleStep>(
  steps: readonly Step[],
  dateTime: LocalDateTime,
): Step | null {
  return steps.findLast((step) => compareStepStart(step, dateTime) <= 0) ?? null;
}

export function listStepsAfter(schedule: Schedule, dateTime: LocalDateTime): ScheduleStep[] {
  return schedule.filter((step) => compareStepStart(step, dateTime) > 0);
}

/** Returns the step in force at `dateTime`, or the first step when none has started. */
export function getDisplayedStep(schedule: Schedule, dateTime: LocalDateTime): ScheduleStep {
  const step = findStepAt(schedule, dateTime) ?? schedule[0];
  if (!step) throw new RangeError('schedule must have at least 1 step, received 0');
  return step;
}

/** Returns the latest dosing step started by `dateTime`, or the first one when none has. */
export function findDosingStep(schedule: Schedule, dateTime: LocalDateTime): DosingStep | null {
  const dosingSteps = schedule.filter(isDosingStep);
  return findStepAt(dosingSteps, dateTime) ?? dosingSteps[0] ?? null;
}

/** True when the schedule is stopped at `dateTime` and no later step restarts it. */
export function isStoppedAt(schedule: Schedule, dateTime: LocalDateTime): boolean {
  return [getDisplayedStep(schedule, dateTime), ...listStepsAfter(schedule, dateTime)].every(
    (step) => step.kind === 'stopped',
  );
}

function isDoseDate(step: TimedStep, date: LocalDate): boolean {
  switch (step.kind) {
    case 'daily':
      return true;
    case 'weekdays':
      return step.weekdays.includes(getWeekday(date));
    case 'dayInterval':
      return (
        date >= step.anchorDate && countDaysBetween(step.anchorDate, date) % step.intervalDays === 0
      );
    case 'monthInterval': {
      // Counting from anchorDate returns a series on the 31st to the 31st after a short month.
      const monthCount = countMonthsBetween(step.anchorDate, date);
      return (
        monthCount >= 0 &&
        monthCount % step.intervalMonths === 0 &&
        addCalendarMonths(step.anchorDate, monthCount) === date
      );
    }
  }
}

function getQuantityOn(quantity: DoseQuantity, date: LocalDate): number | null {
  switch (quantity.kind) {
    case 'fixed':
      return quantity.quantityThousandths;
    case 'byWeekday':
      return quantity.quantitiesThousandths[getWeekday(date)] ?? 0;
    case 'variable':
      return null;
  }
}

/** Lists the doses of `date` in time order. Each comes from the step in force at its own time. */
export function listDoseOccurrences(schedule: Schedule, date: LocalDate): DoseOccurrence[] {
  const firstStepIndex = schedule.findLastIndex((step) => step.startDate < date);
  return schedule
    .slice(Math.max(0, firstStepIndex))
    .filter(isTimedStep)
    .filter((step) => step.startDate <= date && isDoseDate(step, date))
    .flatMap((step) =>
      step.doseTimes.map(({ time, quantity }) => ({
        date,
        time,
        step,
        quantityThousandths: getQuantityOn(quantity, date),
      })),
    )
    .filter((dose) => dose.quantityThousandths !== 0 && findStepAt(schedule, dose) === dose.step)
    .sort(compareLocalDateTimes);
}

export function listScheduledDoses(
  medication: Pick<Medication, 'id' | 'schedule'>,
  date: LocalDate,
  timeZone: string,
): ScheduledDose[] {
  return listDoseOccurrences(medication.schedule, date).map(
    ({ time, step, quantityThousandths }) => ({
      medicationId: medication.id,
      date,
      time,
      scheduledAt: resolveInstant(date, time, timeZone),
      strength: step.strength,
      unit: step.unit,
      quantityThousandths,
    }),
  );
}
