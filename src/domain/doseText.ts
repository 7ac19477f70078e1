import { formatQuantity } from './quantity';
import type { DoseEvent } from './records';
import type { ScheduledDose } from './schedule';
import { getLocalDate, type LocalDate } from './time';
import { formatInstantTime, formatRelativeInstant, type TimeDisplay } from './timeFormat';

/** `1 tablet`, or null for a variable dose. */
export function formatDoseQuantity({
  quantityThousandths,
  unit,
}: Pick<ScheduledDose, 'quantityThousandths' | 'unit'>): string | null {
  return quantityThousandths === null ? null : formatQuantity(quantityThousandths, unit);
}

/** `8:04 AM` for an event on `contextDate`, otherwise `yesterday, 8:04 AM`. */
export function formatEventTime(
  { givenAt }: Pick<DoseEvent, 'givenAt'>,
  contextDate: LocalDate,
  display: TimeDisplay,
): string {
  return getLocalDate(givenAt, display.timeZone) === contextDate
    ? formatInstantTime(givenAt, display)
    : formatRelativeInstant(givenAt, display);
}

/** `Already given by Anna at 8:04 AM`. */
export function formatAlreadyGiven(outcome: DoseEvent, name: string, display: TimeDisplay): string {
  return `Already given by ${name} at ${formatInstantTime(outcome.givenAt, display)}`;
}
