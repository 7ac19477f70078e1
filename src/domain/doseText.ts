import { getInstructionsAt } from './medicationInstructions';
import { formatQuantity } from './quantity';
import type { DoseEvent, Medication } from './records';
import type { ScheduleStep } from './records/medication';
import type { ScheduledDose } from './schedule';
import { joinDetails } from './text';
import { getLocalDate, type LocalDate, type LocalDateTime } from './time';
import {
  formatInstantTime,
  formatRelativeDate,
  formatRelativeInstant,
  formatTime,
  type TimeDisplay,
} from './timeFormat';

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

/** `8:00 AM` for a dose on `contextDate`, otherwise `yesterday, 8:00 AM`. */
export function formatDoseTime(
  { date, time }: LocalDateTime,
  contextDate: LocalDate,
  display: TimeDisplay,
): string {
  const timeText = formatTime(time, display);
  return date === contextDate ? timeText : `${formatRelativeDate(date, display)}, ${timeText}`;
}

/** `1 drop · left eye · shake first`. A variable dose has only its instructions. */
export function formatDoseDirections(
  dose: Pick<ScheduledDose, 'quantityThousandths' | 'unit'>,
  medication: Pick<Medication, 'route' | 'instructions' | 'schedule'>,
  dateTime: LocalDateTime,
): string {
  const { route } = medication;
  const instructions = getInstructionsAt(medication, dateTime);
  const quantityText = formatDoseQuantity(dose) ?? 'Amount varies';
  return joinDetails([quantityText, route.toLowerCase() !== 'by mouth' && route, instructions]);
}

export const OUTCOME_LABELS: Record<DoseEvent['status'], string> = {
  given: 'Given',
  skipped: 'Skipped',
};

/** What the step that replaced a dose did. */
export function getReplacementLabel({ kind }: ScheduleStep): string {
  if (kind === 'stopped') return 'Stopped';
  return kind === 'paused' ? 'Paused' : 'Changed';
}
