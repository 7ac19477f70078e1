import { findAsNeededQuantity } from './doseAsNeeded';
import { formatQuantity } from './quantity';
import type { DoseTime, DoseUnit } from './records/medication';
import { WEEKDAYS, type DosingStep, type TimedStep } from './schedule';
import { listStepWeekdays, listUsedDoseTimes } from './scheduleDoseTimes';
import { formatList } from './text';
import { formatShortTime, type ClockStyle } from './timeFormat';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const VARIABLE_AMOUNT_TEXT = 'amount varies: see instructions';

/** `weekday` 0 is Sunday. */
export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday];
  if (!name) throw new RangeError(`weekday must be from 0 to 6, received ${weekday}`);
  return name;
}

/** A null `quantityThousandths` is a variable dose. */
export function formatDoseAmount(quantityThousandths: number | null, unit: DoseUnit): string {
  return quantityThousandths === null
    ? VARIABLE_AMOUNT_TEXT
    : formatQuantity(quantityThousandths, unit);
}

function formatWeekdayAmounts(step: TimedStep, quantitiesThousandths: number[]): string {
  const weekdays = listStepWeekdays(step);
  const amounts = weekdays.map((weekday) => {
    const quantityThousandths = quantitiesThousandths[weekday];
    return quantityThousandths ? formatQuantity(quantityThousandths, step.unit) : 'none';
  });
  const groups = [...new Set(amounts)]
    .map((amount) => ({
      amount,
      dayNames: weekdays.filter((_, index) => amounts[index] === amount).map(getWeekdayName),
    }))
    .sort((first, second) => first.dayNames.length - second.dayNames.length);
  if (groups.length === 1) return amounts[0] ?? '';
  return groups
    .map(({ amount, dayNames }) => {
      const isMostOfWeek = weekdays.length === WEEKDAYS.length && dayNames.length > 3;
      return `${amount} ${isMostOfWeek ? 'other days' : formatList(dayNames)}`;
    })
    .join('; ');
}

function formatDoseTimeAmount(step: TimedStep, { quantity }: DoseTime): string {
  switch (quantity.kind) {
    case 'fixed':
      return formatQuantity(quantity.quantityThousandths, step.unit);
    case 'variable':
      return VARIABLE_AMOUNT_TEXT;
    case 'byWeekday':
      return formatWeekdayAmounts(step, quantity.quantitiesThousandths);
  }
}

/** True when the dose times have different amounts, so that the amount text names each time. */
export function hasAmountPerTime(step: TimedStep): boolean {
  const amounts = listUsedDoseTimes(step).map((doseTime) => formatDoseTimeAmount(step, doseTime));
  return new Set(amounts).size > 1;
}

export function formatStepAmount(step: DosingStep, clockStyle: ClockStyle): string {
  if (step.kind === 'asNeeded') return formatDoseAmount(findAsNeededQuantity(step), step.unit);
  const doses = listUsedDoseTimes(step).map((doseTime) => ({
    amount: formatDoseTimeAmount(step, doseTime),
    time: formatShortTime(doseTime.time, clockStyle),
    isFixed: doseTime.quantity.kind === 'fixed',
  }));
  if (!hasAmountPerTime(step)) return doses[0]?.amount ?? '';
  return doses.every(({ isFixed }) => isFixed)
    ? doses.map(({ amount, time }) => `${amount} at ${time}`).join(', ')
    : doses.map(({ amount, time }) => `${time} (${amount})`).join(', ');
}
