import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { NO_BREAK_SPACE } from './text';
import { countDaysBetween, getLocalDateTime, type LocalDate, type LocalTime } from './time';

/** What formatting needs to know about the binder and the reader. */
export interface TimeDisplay {
  /** The binder's time zone. */
  timeZone: string;
  /** The current date in `timeZone`. */
  today: LocalDate;
  uses24HourClock: boolean;
}

export type ClockStyle = Pick<TimeDisplay, 'uses24HourClock'>;

/** `8:00 AM` or `08:00`. */
export function formatTime(time: LocalTime, { uses24HourClock }: ClockStyle): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
}

/** `8 AM`, `8:30 AM` or `08:00`. */
export function formatShortTime(time: LocalTime, clockStyle: ClockStyle): string {
  return formatTime(time, clockStyle).replace(`:00${NO_BREAK_SPACE}`, NO_BREAK_SPACE);
}

/** Formats with a date-fns `pattern`, such as `MMM d, yyyy`. */
export function formatDatePattern(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

function appendYearIfDifferent(pattern: string, date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern}, yyyy`;
}

/** `January 9`, with the year when it is not the current one. */
export function formatDate(date: LocalDate, { today }: TimeDisplay): string {
  return formatDatePattern(date, appendYearIfDifferent('MMMM d', date, today));
}

/** `Jan 9`, with the year when it is not the current one. */
export function formatShortDate(date: LocalDate, { today }: TimeDisplay): string {
  return formatDatePattern(date, appendYearIfDifferent('MMM d', date, today));
}

/** `Saturday, January 9`, with the year when it is not the current one. */
export function formatWeekdayDate(date: LocalDate, { today }: TimeDisplay): string {
  return formatDatePattern(date, appendYearIfDifferent('EEEE, MMMM d', date, today));
}

/** `today`, `yesterday`, `tomorrow`, a weekday within six days, otherwise `January 9`. */
export function formatRelativeDate(date: LocalDate, display: TimeDisplay): string {
  const dayCount = countDaysBetween(display.today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === -1) return 'yesterday';
  if (dayCount === 1) return 'tomorrow';
  return Math.abs(dayCount) < 7 ? formatDatePattern(date, 'EEEE') : formatDate(date, display);
}

/** `Today`, `Yesterday` or `Saturday, January 9`. */
export function formatDayHeading(date: LocalDate, display: TimeDisplay): string {
  const dayCount = countDaysBetween(display.today, date);
  if (dayCount === 0) return 'Today';
  return dayCount === -1 ? 'Yesterday' : formatWeekdayDate(date, display);
}

/** `8:04 AM`. */
export function formatInstantTime(instant: number, display: TimeDisplay): string {
  return formatTime(getLocalDateTime(instant, display.timeZone).time, display);
}

/** `yesterday, 6:12 PM`. */
export function formatRelativeInstant(instant: number, display: TimeDisplay): string {
  const { date, time } = getLocalDateTime(instant, display.timeZone);
  return `${formatRelativeDate(date, display)}, ${formatTime(time, display)}`;
}

/** `Jan 9, 9:15 PM`. Has no relative words, so it stays true on paper. */
export function formatInstant(instant: number, display: TimeDisplay): string {
  const { date, time } = getLocalDateTime(instant, display.timeZone);
  return `${formatShortDate(date, display)}, ${formatTime(time, display)}`;
}

/** `New York time` for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}
