import { addDays, type LocalDate } from './time';

/** Includes both ends. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function getRangeStartingOn(firstDate: LocalDate, dayCount: number): DateRange {
  return { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
}

export function getRangeEndingOn(lastDate: LocalDate, dayCount: number): DateRange {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.firstDate === second.firstDate && first.lastDate === second.lastDate;
}
