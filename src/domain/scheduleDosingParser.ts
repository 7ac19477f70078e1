import { type } from 'arktype';

import { createNameRule } from './formRules';
import { MAX_INTERVAL_DAYS, MAX_INTERVAL_MONTHS } from './limits';
import { parseQuantity } from './quantity';
import type { DoseQuantity, DoseTime } from './records/medication';
import { getIntervalCount, isIntervalStep, WEEKDAYS, type DosingStep } from './schedule';
import { listUsedDoses, type DoseValues, type DosingValues } from './scheduleDosingValues';
import { getNextSeriesDate } from './scheduleNextDose';
import type { LocalDate } from './time';

/** User-facing messages, keyed by field path, such as `doses.0.quantity`. */
export type FieldErrors = Record<string, string>;

export type ParseDosingResult =
  { kind: 'valid'; step: DosingStep } | { kind: 'invalid'; errors: FieldErrors };

const strengthRule = createNameRule();

/** Lists the weekdays that have a quantity field. */
export function listQuantityWeekdays({ frequency, weekdays }: DosingValues): number[] {
  return WEEKDAYS.filter((weekday) => frequency !== 'weekdays' || weekdays.includes(weekday));
}

/** Lists the quantity kinds that `frequency` offers. */
export function listQuantityKinds(frequency: DosingValues['frequency']): DoseQuantity['kind'][] {
  return frequency === 'daily' || frequency === 'weekdays'
    ? ['fixed', 'byWeekday', 'variable']
    : ['fixed', 'variable'];
}

/** An as-needed dose has no weekday, so it uses the fixed quantity. */
export function getQuantityKind(dosing: DosingValues, dose: DoseValues): DoseQuantity['kind'] {
  return dosing.frequency === 'asNeeded' && dose.quantityKind === 'byWeekday'
    ? 'fixed'
    : dose.quantityKind;
}

// Each parser below adds its messages to `errors`. Its result is meaningless if it added any.

function parseQuantityField(text: string, path: string, errors: FieldErrors): number {
  const result = parseQuantity(text);
  if (result.kind === 'valid') return result.quantityThousandths;
  errors[path] = result.reason;
  return NaN;
}

function parseDoseQuantity(
  dosing: DosingValues,
  dose: DoseValues,
  path: string,
  errors: FieldErrors,
): DoseQuantity {
  const kind = getQuantityKind(dosing, dose);
  if (kind === 'variable') return { kind };
  if (kind === 'fixed') {
    const quantityThousandths = parseQuantityField(dose.quantityText, path, errors);
    if (quantityThousandths === 0) errors[path] = 'Enter an amount greater than 0.';
    return { kind, quantityThousandths };
  }
  const visibleWeekdays = listQuantityWeekdays(dosing);
  const quantitiesThousandths = dose.weekdayQuantityTexts.map((text, weekday) => {
    const fieldErrors = visibleWeekdays.includes(weekday) ? errors : {};
    return parseQuantityField(text, `${path}.${weekday}`, fieldErrors) || 0;
  });
  if (visibleWeekdays.every((weekday) => quantitiesThousandths[weekday] === 0)) {
    errors[path] = 'Enter an amount for at least one day.';
  }
  return { kind, quantitiesThousandths };
}

function parseDoseTimes(dosing: DosingValues, errors: FieldErrors): DoseTime[] {
  return listUsedDoses(dosing).map((dose, index, doses) => {
    if (doses.findIndex(({ time }) => time === dose.time) < index) {
      errors[`doses.${index}.time`] = 'This time is already listed.';
    }
    const quantity = parseDoseQuantity(dosing, dose, `doses.${index}.quantity`, errors);
    return { time: dose.time, quantity };
  });
}

function parseInterval(dosing: DosingValues, maxCount: number, errors: FieldErrors) {
  const { frequency, intervalText, nextDoseDate, storedSeries } = dosing;
  const count = /^\d+$/.test(intervalText.trim()) ? Number(intervalText) : 0;
  if (count < 1 || count > maxCount)
    errors.interval = `Enter a whole number from 1 to ${maxCount}.`;
  if (nextDoseDate === null) errors.nextDoseDate = 'Choose when the next dose is due.';
  const isStoredSeries =
    storedSeries?.step.kind === frequency &&
    getIntervalCount(storedSeries.step) === count &&
    storedSeries.nextDoseDate === nextDoseDate;
  const anchorDate = isStoredSeries ? storedSeries.step.anchorDate : (nextDoseDate ?? '');
  return { count, anchorDate };
}

function parseStep(dosing: DosingValues, errors: FieldErrors): DosingStep {
  const { start, unit, frequency: kind, weekdays } = dosing;
  const strengthResult = strengthRule(dosing.strength);
  if (strengthResult instanceof type.errors) errors.strength = strengthResult.summary;
  const strength = dosing.strength.trim();
  const base = { startDate: start.date, startTime: start.time, strength, unit };
  const doseTimes = parseDoseTimes(dosing, errors);
  switch (kind) {
    case 'daily':
      return { ...base, kind, doseTimes };
    case 'weekdays':
      if (weekdays.length === 0) errors.weekdays = 'Choose at least one day.';
      return { ...base, kind, weekdays, doseTimes };
    case 'dayInterval': {
      const { count, anchorDate } = parseInterval(dosing, MAX_INTERVAL_DAYS, errors);
      return { ...base, kind, intervalDays: count, anchorDate, doseTimes };
    }
    case 'monthInterval': {
      const { count, anchorDate } = parseInterval(dosing, MAX_INTERVAL_MONTHS, errors);
      return { ...base, kind, intervalMonths: count, anchorDate, doseTimes };
    }
    case 'asNeeded': {
      const quantity = doseTimes[0]?.quantity;
      return {
        ...base,
        kind,
        quantity: quantity?.kind === 'fixed' ? quantity : { kind: 'variable' },
      };
    }
  }
}

export function parseDosing(dosing: DosingValues): ParseDosingResult {
  const errors: FieldErrors = {};
  const step = parseStep(dosing, errors);
  return Object.keys(errors).length === 0 ? { kind: 'valid', step } : { kind: 'invalid', errors };
}

/** A series that began before the step starts continues, so its first dose in the step is shown. */
export function getDisplayedNextDoseDate(dosing: DosingValues): LocalDate | null {
  const { nextDoseDate, start } = dosing;
  if (nextDoseDate === null || nextDoseDate >= start.date) return nextDoseDate;
  const result = parseDosing(dosing);
  return result.kind === 'valid' && isIntervalStep(result.step)
    ? getNextSeriesDate(result.step, start.date)
    : nextDoseDate;
}
