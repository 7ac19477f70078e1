import { findAsNeededQuantity } from './doseAsNeeded';
import { isStrengthChange } from './medicationStrength';
import type { Medication } from './records';
import type { DoseUnit, Schedule } from './records/medication';
import { getDisplayedStep, isStoppedAt, isTimedStep, listDoseOccurrences } from './schedule';
import { formatCount } from './text';
import { addDays, type LocalDate, type LocalDateTime } from './time';

const AS_NEEDED_WARNING_DOSE_COUNT = 3;
/** A forecast looks this many days beyond the medication's warning threshold. */
const FORECAST_DAY_COUNT = 366;

export interface Quantity {
  quantityThousandths: number;
  unit: DoseUnit;
}

export interface RefillStatus extends Quantity {
  /** Null without a forecast: as needed, variable, or enough for the course or for over a year. */
  daysRemaining: number | null;
  /** The first date that the quantity does not cover in full. */
  runOutDate: LocalDate | null;
  /** Whether the refill badge shows now. */
  isLow: boolean;
  /** The date on which `isLow` becomes true, or today when it already is. */
  warningDate: LocalDate | null;
}

export const OUTDATED_COUNT_LABEL = 'Needs a new count';

export const NO_FORECAST = {
  daysRemaining: null,
  runOutDate: null,
  isLow: false,
  warningDate: null,
};

/** Counts the whole days, all of today included, that `quantity` covers under `schedule`. */
function calculateDaysRemaining(
  schedule: Schedule,
  quantity: Quantity,
  now: LocalDateTime,
  maxDayCount: number,
): number | null {
  const { strength } = getDisplayedStep(schedule, now);
  const lastStep = schedule.at(-1);
  const endDate = lastStep && !isTimedStep(lastStep) ? lastStep.startDate : null;
  let remainingThousandths = quantity.quantityThousandths;
  for (let dayCount = 0; dayCount <= maxDayCount; dayCount += 1) {
    const date = addDays(now.date, dayCount);
    if (endDate !== null && date > endDate) return null;
    for (const { step, quantityThousandths } of listDoseOccurrences(schedule, date)) {
      const isLaterStrength = dayCount > 0 && isStrengthChange(step.strength, strength);
      if (step.unit !== quantity.unit || isLaterStrength) continue;
      if (quantityThousandths === null) return null;
      remainingThousandths -= quantityThousandths;
      if (remainingThousandths < 0) return dayCount;
    }
  }
  return null;
}

function isLowWithoutForecast(schedule: Schedule, quantity: Quantity, now: LocalDateTime): boolean {
  const step = getDisplayedStep(schedule, now);
  const doseThousandths = findAsNeededQuantity(step);
  if (doseThousandths !== null) {
    return quantity.quantityThousandths <= doseThousandths * AS_NEEDED_WARNING_DOSE_COUNT;
  }
  const isVariable =
    step.kind === 'asNeeded' ||
    (isTimedStep(step) && step.doseTimes.some((doseTime) => doseTime.quantity.kind === 'variable'));
  return isVariable && quantity.quantityThousandths === 0;
}

export function calculateRefillStatus(
  { schedule, refillWarningDays }: Pick<Medication, 'schedule' | 'refillWarningDays'>,
  quantity: Quantity,
  now: LocalDateTime,
): RefillStatus {
  const hasForecast =
    !isStoppedAt(schedule, now) && getDisplayedStep(schedule, now).kind !== 'asNeeded';
  const daysRemaining = hasForecast
    ? calculateDaysRemaining(schedule, quantity, now, refillWarningDays + FORECAST_DAY_COUNT)
    : null;
  if (daysRemaining === null) {
    const isLow = isLowWithoutForecast(schedule, quantity, now);
    return { ...quantity, ...NO_FORECAST, isLow, warningDate: isLow ? now.date : null };
  }
  return {
    ...quantity,
    daysRemaining,
    runOutDate: addDays(now.date, daysRemaining),
    isLow: daysRemaining <= refillWarningDays,
    warningDate: addDays(now.date, Math.max(0, daysRemaining - refillWarningDays)),
  };
}

/** `6 days left`, `Running low` or `None left`. Null when there is no forecast and no warning. */
export function formatRefillStatus(status: RefillStatus): string | null {
  const { quantityThousandths, daysRemaining, isLow } = status;
  if (isLow && quantityThousandths === 0) return 'None left';
  if (daysRemaining === null) return isLow ? 'Running low' : null;
  return daysRemaining === 0 ? 'Less than a day left' : `${formatCount(daysRemaining, 'day')} left`;
}
