import { tzOffset } from '@date-fns/tz/tzOffset';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`, in no time zone. Sorts chronologically as a string. */
export type LocalDate = string;
/** `HH:mm`, in no time zone. Sorts chronologically as a string. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export const MIDNIGHT: LocalTime = '00:00';
export const MAX_DATE: LocalDate = '9999-12-31';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function readOffsetMinutes(timeZone: string, instant: number): number {
  // Some Hermes versions know this zone only by its former name.
  return tzOffset(timeZone === 'Asia/Kolkata' ? 'Asia/Calcutta' : timeZone, new Date(instant));
}

// tzOffset formats a date through Intl, which dominates schedule expansion unless it is memoized.
const utcMidnightOffsets = new Map<string, Map<number, number>>();

function getUtcMidnightOffsetMinutes(timeZone: string, epochDay: number): number {
  const zoneOffsets = utcMidnightOffsets.get(timeZone) ?? new Map<number, number>();
  let offsetMinutes = zoneOffsets.get(epochDay);
  if (offsetMinutes === undefined) {
    offsetMinutes = readOffsetMinutes(timeZone, epochDay * DAY_MS);
    utcMidnightOffsets.set(timeZone, zoneOffsets.set(epochDay, offsetMinutes));
  }
  return offsetMinutes;
}

export function getOffsetMs(instant: number, timeZone: string): number {
  const epochDay = Math.floor(instant / DAY_MS);
  const startOffsetMinutes = getUtcMidnightOffsetMinutes(timeZone, epochDay);
  const hasTransition = startOffsetMinutes !== getUtcMidnightOffsetMinutes(timeZone, epochDay + 1);
  const offsetMinutes = hasTransition ? readOffsetMinutes(timeZone, instant) : startOffsetMinutes;
  return Math.round(offsetMinutes * MINUTE_MS);
}

export function isValidTimeZone(timeZone: string): boolean {
  return !Number.isNaN(getUtcMidnightOffsetMinutes(timeZone, 0));
}

function parseUtc(date: LocalDate, time: LocalTime = MIDNIGHT): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function formatUtcDate(instant: number): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function isValidDate(text: string): boolean {
  const instant = parseUtc(text);
  return !Number.isNaN(instant) && formatUtcDate(instant) === text;
}

/**
 * Converts a local date and time in `timeZone` to epoch milliseconds, whatever the device's zone.
 * A skipped time moves forward by the gap; a repeated time is its first occurrence.
 */
export function resolveInstant(date: LocalDate, time: LocalTime, timeZone: string): number {
  const localMs = parseUtc(date, time);
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  if (Number.isNaN(localMs + earlierOffsetMs)) {
    throw new RangeError(`Cannot resolve date ${date} and time ${time} in timeZone ${timeZone}`);
  }
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (validOffsetMs ?? earlierOffsetMs);
}

export function getLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  const isoText = new Date(instant + getOffsetMs(instant, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function getLocalDate(instant: number, timeZone: string): LocalDate {
  return getLocalDateTime(instant, timeZone).date;
}

export function getStartOfDay(date: LocalDate, timeZone: string): number {
  return resolveInstant(date, MIDNIGHT, timeZone);
}

export function compareLocalDateTimes(first: LocalDateTime, second: LocalDateTime): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.time !== second.time) return first.time < second.time ? -1 : 1;
  return 0;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(parseUtc(date) + dayCount * DAY_MS);
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: LocalDate, monthCount: number): LocalDate {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (parseUtc(endDate) - parseUtc(startDate)) / DAY_MS;
}

/** Counts month boundaries and ignores the day of the month. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  const getMonthIndex = (date: LocalDate) =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return getMonthIndex(endDate) - getMonthIndex(startDate);
}

/** Includes both ends. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const length = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** Lists `dayCount` consecutive dates in ascending order. */
export function listDatesEndingOn(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return listDates(addDays(lastDate, 1 - dayCount), lastDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(parseUtc(date)).getUTCDay();
}

export function calculateAge(birthDate: LocalDate, today: LocalDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}
