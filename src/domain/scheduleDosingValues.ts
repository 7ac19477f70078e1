import { formatQuantityNumber } from './quantity';
import type { DoseQuantity, DoseUnit, MedicationForm } from './records/medication';
import {
  getIntervalCount,
  getStepStart,
  isIntervalStep,
  isTimedStep,
  WEEKDAYS,
  type DosingStep,
  type IntervalStep,
} from './schedule';
import { getNextSeriesDate } from './scheduleNextDose';
import type { LocalDate, LocalDateTime, LocalTime } from './time';

export interface DoseValues {
  /** Unused when the frequency is `asNeeded`. */
  time: LocalTime;
  quantityKind: DoseQuantity['kind'];
  quantityText: string;
  /** Indexed from Sunday. */
  weekdayQuantityTexts: string[];
}

/** The form's input for one dosing step. Fields of other frequencies keep their typed values. */
export interface DosingValues {
  start: LocalDateTime;
  strength: string;
  unit: DoseUnit;
  frequency: DosingStep['kind'];
  weekdays: number[];
  intervalText: string;
  nextDoseDate: LocalDate | null;
  /** The stored series, whose anchor date is kept while the interval and next dose are unchanged. */
  storedSeries: { step: IntervalStep; nextDoseDate: LocalDate } | null;
  /** An as-needed step uses only the first. */
  doses: DoseValues[];
}

const PREFERRED_TIMES = ['08:00', '18:00', '12:00', '21:00'];
const HOURLY_TIMES = Array.from({ length: 24 }, (_, hour) => `${hour}:00`.padStart(5, '0'));
const MEASURED_UNITS: DoseUnit[] = ['mL', 'mg', 'unit'];

export const DEFAULT_UNITS: Record<MedicationForm, DoseUnit> = {
  tablet: 'tablet',
  capsule: 'capsule',
  liquid: 'mL',
  drops: 'drop',
  injection: 'injection',
  patch: 'patch',
  inhaler: 'puff',
  spray: 'spray',
  cream: 'application',
  powder: 'packet',
  other: 'dose',
};

const DEFAULT_DOSE: DoseValues = {
  time: '08:00',
  quantityKind: 'fixed',
  quantityText: '1',
  weekdayQuantityTexts: WEEKDAYS.map(() => '1'),
};

export function createDosingValues(start: LocalDateTime): DosingValues {
  return {
    start,
    strength: '',
    unit: 'tablet',
    frequency: 'daily',
    weekdays: [],
    intervalText: '',
    nextDoseDate: null,
    storedSeries: null,
    doses: [DEFAULT_DOSE],
  };
}

function getDoseValues(time: LocalTime, quantity: DoseQuantity): DoseValues {
  return {
    time,
    quantityKind: quantity.kind,
    quantityText:
      quantity.kind === 'fixed' ? formatQuantityNumber(quantity.quantityThousandths) : '',
    weekdayQuantityTexts:
      quantity.kind === 'byWeekday'
        ? quantity.quantitiesThousandths.map(formatQuantityNumber)
        : WEEKDAYS.map(() => ''),
  };
}

export function getDosingValues(step: DosingStep, today: LocalDate): DosingValues {
  const values = {
    ...createDosingValues(getStepStart(step)),
    strength: step.strength,
    unit: step.unit,
    frequency: step.kind,
    weekdays: step.kind === 'weekdays' ? step.weekdays : [],
    doses: isTimedStep(step)
      ? step.doseTimes.map(({ time, quantity }) => getDoseValues(time, quantity))
      : [getDoseValues(DEFAULT_DOSE.time, step.quantity)],
  };
  if (!isIntervalStep(step)) return values;
  const nextDoseDate = getNextSeriesDate(step, step.startDate > today ? step.startDate : today);
  return {
    ...values,
    intervalText: String(getIntervalCount(step)),
    nextDoseDate,
    storedSeries: { step, nextDoseDate },
  };
}

export function listUsedDoses({ frequency, doses }: DosingValues): DoseValues[] {
  return frequency === 'asNeeded' ? doses.slice(0, 1) : doses;
}

export function hasVariableDose(dosing: DosingValues): boolean {
  return listUsedDoses(dosing).some(({ quantityKind }) => quantityKind === 'variable');
}

/** Adds a dose with the last dose's quantity, at a time that is not yet used. */
export function addDoseTime(dosing: DosingValues): DosingValues {
  const { doses } = dosing;
  const time = [...PREFERRED_TIMES, ...HOURLY_TIMES].find((candidate) =>
    doses.every((dose) => dose.time !== candidate),
  );
  return time
    ? { ...dosing, doses: [...doses, { ...DEFAULT_DOSE, ...doses.at(-1), time }] }
    : dosing;
}

/**
 * Changes the dose at `doseIndex`, or every dose when it is omitted. A dose that becomes
 * `byWeekday` starts from its fixed quantity on every weekday.
 */
export function setQuantityKind(
  dosing: DosingValues,
  quantityKind: DoseQuantity['kind'],
  doseIndex?: number,
): DosingValues {
  const doses = dosing.doses.map((dose, index) => {
    if (doseIndex !== undefined && index !== doseIndex) return dose;
    const shouldCopyQuantity =
      quantityKind === 'byWeekday' && dose.quantityKind === 'fixed' && dose.quantityText !== '';
    return {
      ...dose,
      quantityKind,
      ...(shouldCopyQuantity && { weekdayQuantityTexts: WEEKDAYS.map(() => dose.quantityText) }),
    };
  });
  // An injection whose amount varies is measured in units, not in a number of injections.
  const unit = quantityKind === 'variable' && dosing.unit === 'injection' ? 'unit' : dosing.unit;
  return setUnit({ ...dosing, doses }, unit);
}

export function setFrequency(dosing: DosingValues, frequency: DosingStep['kind']): DosingValues {
  if (frequency === dosing.frequency) return dosing;
  const storedStep = dosing.storedSeries?.step;
  const defaultIntervalText = frequency === 'monthInterval' ? '1' : '';
  const intervalText =
    storedStep?.kind === frequency ? String(getIntervalCount(storedStep)) : defaultIntervalText;
  return { ...dosing, frequency, intervalText };
}

/**
 * A number typed for a measured unit means nothing in another unit, so it is cleared. So is the
 * default of 1 when the new unit is measured, because that is rarely the prescribed amount.
 */
export function setUnit(dosing: DosingValues, unit: DoseUnit): DosingValues {
  if (unit === dosing.unit) return dosing;
  const convertText = (text: string) =>
    MEASURED_UNITS.includes(dosing.unit) ||
    (MEASURED_UNITS.includes(unit) && text === DEFAULT_DOSE.quantityText)
      ? ''
      : text;
  const doses = dosing.doses.map((dose) => ({
    ...dose,
    quantityText: convertText(dose.quantityText),
    weekdayQuantityTexts: dose.weekdayQuantityTexts.map(convertText),
  }));
  return { ...dosing, unit, doses };
}
