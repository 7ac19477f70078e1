import type { Schedule } from './records/medication';
import { isTimedStep, listDoseOccurrences, type TimedStep } from './schedule';
import {
  addCalendarMonths,
  addDays,
  countDaysBetween,
  countMonthsBetween,
  type LocalDate,
} from './time';

// Bounds the search of a series whose dates all fall on weekdays with a zero quantity.
const MAX_CANDIDATE_DATE_COUNT = 60;

/** Returns the first date of an interval series on or after `fromDate`; otherwise `fromDate`. */
export function getNextSeriesDate(step: TimedStep, fromDate: LocalDate): LocalDate {
  if (step.kind === 'daily' || step.kind === 'weekdays') return fromDate;
  const { anchorDate } = step;
  if (fromDate <= anchorDate) return anchorDate;
  if (step.kind === 'dayInterval') {
    const intervalCount = Math.ceil(countDaysBetween(anchorDate, fromDate) / step.intervalDays);
    return addDays(anchorDate, intervalCount * step.intervalDays);
  }
  const intervalCount = Math.floor(countMonthsBetween(anchorDate, fromDate) / step.intervalMonths);
  const date = addCalendarMonths(anchorDate, intervalCount * step.intervalMonths);
  return date >= fromDate
    ? date
    : addCalendarMonths(anchorDate, (intervalCount + 1) * step.intervalMonths);
}

/** Returns the first date on or after `fromDate` that has a dose, or null when none does. */
export function findNextDoseDate(schedule: Schedule, fromDate: LocalDate): LocalDate | null {
  for (const [index, step] of schedule.entries()) {
    if (!isTimedStep(step)) continue;
    const lastDate = schedule[index + 1]?.startDate;
    let date = step.startDate > fromDate ? step.startDate : fromDate;
    for (let count = 0; count < MAX_CANDIDATE_DATE_COUNT; count += 1) {
      date = getNextSeriesDate(step, date);
      if (lastDate !== undefined && date > lastDate) break;
      if (listDoseOccurrences(schedule, date).length > 0) return date;
      date = addDays(date, 1);
    }
  }
  return null;
}
