import type { DateRange } from '../domain/dateRange';
import { formatCount, joinDetails } from '../domain/text';
import { calculateAge, getLocalDateTime, type LocalDate } from '../domain/time';
import {
  formatDatePattern,
  formatTime,
  formatTimeZone,
  type TimeDisplay,
} from '../domain/timeFormat';
import type { PageFooter } from '../platform/output';
import type { BinderStore } from '../store/BinderStore';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';

/** Who a printout is about, and what makes it incomplete. */
export interface PrintoutHeader {
  display: TimeDisplay;
  personName: string;
  /** `October 14, 1942`. */
  birthDate: string | null;
  age: number | null;
  warnings: string[];
}

export interface PrintoutContent {
  header: PrintoutHeader;
}

function listDataWarnings(binderStore: BinderStore): string[] {
  const warnings: string[] = [];
  if (binderStore.localValues.get(SYNC_PROGRESS_KEY).isFirstDownloadPending) {
    warnings.push('The binder had not finished downloading, so anything here may be missing.');
  }
  const unreadableCount = binderStore.table.countUnreadableRows();
  if (unreadableCount > 0) {
    const subject = formatCount(unreadableCount, 'item');
    warnings.push(`${subject} in the binder could not be read and may be missing here.`);
  }
  return warnings;
}

export function readPrintoutHeader(binderStore: BinderStore, display: TimeDisplay): PrintoutHeader {
  const { fullName, birthDate } = binderStore.profile;
  return {
    display,
    personName: fullName || binderStore.binder.name,
    birthDate: birthDate && formatDatePattern(birthDate, 'MMMM d, yyyy'),
    age: birthDate === null ? null : calculateAge(birthDate, display.today),
    warnings: listDataWarnings(binderStore),
  };
}

/** `Born October 14, 1942`. */
export function formatBirthDate({ birthDate }: PrintoutHeader): string {
  return birthDate === null ? 'Birth date not recorded' : `Born ${birthDate}`;
}

export function getPageFooter(header: PrintoutHeader): PageFooter {
  return { personName: header.personName, details: formatBirthDate(header) };
}

/** `Born October 14, 1942 (84) · Female`. */
export function formatPersonDetails(header: PrintoutHeader, details: string[] = []): string {
  const ageText = header.age === null ? '' : ` (${header.age})`;
  return joinDetails([formatBirthDate(header) + ageText, ...details]);
}

/** `Jan 6, 2027 to Jan 12, 2027`. */
export function formatPrintedRange({ firstDate, lastDate }: DateRange): string {
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map(formatPrintedDate).join(' to ');
}

/** `Jan 12, 2027`. Always has the year, because a printout may be read years later. */
export function formatPrintedDate(date: LocalDate): string {
  return formatDatePattern(date, 'MMM d, yyyy');
}

function formatFullInstant(instant: number, display: TimeDisplay): string {
  const { date, time } = getLocalDateTime(instant, display.timeZone);
  return `${formatPrintedDate(date)}, ${formatTime(time, display)}`;
}

/** These lines change every minute, so they are read at render time and are not content. */
export function listStampLines(binderStore: BinderStore, display: TimeDisplay): string[] {
  const { lastSyncedAt } = binderStore.localValues.get(SYNC_PROGRESS_KEY);
  return [
    `Printed ${formatFullInstant(binderStore.store.clock.getNow(), display)}`,
    lastSyncedAt === null
      ? 'Not synced yet'
      : `Last synced ${formatFullInstant(lastSyncedAt, display)}`,
    `Times are in ${formatTimeZone(display.timeZone)}`,
  ];
}
