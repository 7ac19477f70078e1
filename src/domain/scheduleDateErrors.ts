import type { FieldErrors } from './scheduleDosingParser';
import type { ScheduleValues } from './scheduleValues';
import { compareLocalDateTimes, MIDNIGHT, type LocalDate, type LocalDateTime } from './time';

const PAST_DATE_MESSAGE = 'Choose today or a later date.';

function isAfter(first: LocalDateTime, second: LocalDateTime): boolean {
  return compareLocalDateTimes(first, second) > 0;
}

/** Checks the order of the dates. No added step may start before `earliestDate`. */
export function getDateErrors(values: ScheduleValues, earliestDate: LocalDate): FieldErrors {
  const { dosing, laterDosings, suspensions, end } = values;
  const errors: FieldErrors = {};
  laterDosings.forEach(({ start, isStored }, index) => {
    const path = `laterDosings.${index}.start`;
    if (!isAfter(start, dosing.start)) errors[path] = 'Choose a date after the start date.';
    if (!isStored && start.date < earliestDate) errors[path] = PAST_DATE_MESSAGE;
    if (
      laterDosings.findIndex((other) => compareLocalDateTimes(other.start, start) === 0) < index
    ) {
      errors[path] = 'Another change starts on this date.';
    }
  });
  suspensions.forEach((suspension, index) => {
    if (!suspension.isInForce && suspension.end && !isAfter(suspension.end, suspension.start)) {
      errors[`suspensions.${index}.end`] = 'Choose a date after the pause begins.';
    }
  });
  if (end && end.date <= earliestDate && end.time === MIDNIGHT) errors.end = PAST_DATE_MESSAGE;
  if (end && !isAfter(end, dosing.start)) errors.end = 'Choose the start date or a later one.';
  return errors;
}
