import { compareStructural } from 'mobx';

import { findReplacingStep } from './doseReplacement';
import type { Schedule, ScheduleStep } from './records/medication';
import {
  findStepAt,
  isTimedStep,
  listDoseOccurrences,
  WEEKDAYS,
  type DoseOccurrence,
  type TimedStep,
} from './schedule';
import { listStepWeekdays } from './scheduleDoseTimes';
import {
  addCalendarMonths,
  addDays,
  getLocalDateTime,
  getWeekday,
  HOUR_MS,
  listDatesEndingOn,
  resolveInstant,
  type LocalDate,
} from './time';

const OVERNIGHT_DURATION_MS = 12 * HOUR_MS;
const MAX_DAYS_PER_MONTH = 31;

/** An upper bound of the days from one dose date of `step` to the next. */
function getMaxGapDays(step: ScheduleStep | null): number {
  if (step?.kind === 'dayInterval') return step.intervalDays;
  if (step?.kind === 'monthInterval') return step.intervalMonths * MAX_DAYS_PER_MONTH;
  return step && isTimedStep(step) ? WEEKDAYS.length : 1;
}

function findLastDoseBefore(schedule: Schedule, date: LocalDate, maxDayCount: number) {
  for (let dayCount = 1; dayCount <= maxDayCount; dayCount += 1) {
    const dose = listDoseOccurrences(schedule, addDays(date, -dayCount)).at(-1);
    if (dose) return dose;
  }
  return null;
}

function getDosingContent({ strength, unit, doseTimes }: TimedStep) {
  return { strength, unit, quantities: doseTimes.map(({ quantity }) => quantity) };
}

/**
 * Returns the dose of an earlier day that Today lists until the medication's next dose is due: for
 * 12 hours, and after that only on days with no dose of their own while the dosing is unchanged.
 */
export function findCarriedOverDose(
  schedule: Schedule,
  nowMs: number,
  timeZone: string,
): DoseOccurrence | null {
  const getInstant = ({ date, time }: DoseOccurrence) => resolveInstant(date, time, timeZone);
  const now = getLocalDateTime(nowMs, timeZone);
  const [nextDose] = listDoseOccurrences(schedule, now.date);
  if (nextDose && getInstant(nextDose) <= nowMs) return null;

  const step = findStepAt(schedule, now);
  const dose = findLastDoseBefore(schedule, now.date, getMaxGapDays(step));
  if (!dose || findReplacingStep(schedule, { ...dose.step, ...dose }, now.date)) return null;
  if (nowMs - getInstant(dose) <= OVERNIGHT_DURATION_MS) return dose;

  const hasSameDosing =
    step &&
    isTimedStep(step) &&
    compareStructural(getDosingContent(step), getDosingContent(dose.step));
  return !nextDose && hasSameDosing ? dose : null;
}

/**
 * The dose date before `date` in the pattern of `step`, even if the step started later. Null for a
 * daily step that has a dose on every weekday.
 */
export function findPreviousDoseDate(step: ScheduleStep | null, date: LocalDate): LocalDate | null {
  switch (step?.kind) {
    case 'daily':
    case 'weekdays': {
      const weekdays = listStepWeekdays(step);
      if (step.kind === 'daily' && weekdays.length === WEEKDAYS.length) return null;
      const previousWeek = listDatesEndingOn(addDays(date, -1), WEEKDAYS.length);
      return previousWeek.findLast((day) => weekdays.includes(getWeekday(day))) ?? null;
    }
    case 'dayInterval':
      return addDays(date, -step.intervalDays);
    case 'monthInterval':
      return addCalendarMonths(date, -step.intervalMonths);
    default:
      return null;
  }
}
