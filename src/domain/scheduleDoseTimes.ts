import type { DoseTime } from './records/medication';
import { WEEKDAYS, type TimedStep } from './schedule';

/** Lists the weekdays on which `doseTime` can have a dose, from Sunday. */
export function listDoseWeekdays(step: TimedStep, { quantity }: DoseTime): number[] {
  return WEEKDAYS.filter(
    (weekday) =>
      (step.kind !== 'weekdays' || step.weekdays.includes(weekday)) &&
      (quantity.kind !== 'byWeekday' || quantity.quantitiesThousandths[weekday] !== 0),
  );
}

export function sortDoseTimes(doseTimes: readonly DoseTime[]): DoseTime[] {
  return [...doseTimes].sort((first, second) => first.time.localeCompare(second.time));
}

/** Lists the dose times that have a dose on at least one weekday, in time order. */
export function listUsedDoseTimes(step: TimedStep): DoseTime[] {
  return sortDoseTimes(step.doseTimes).filter(
    (doseTime) => listDoseWeekdays(step, doseTime).length > 0,
  );
}

export function listStepWeekdays(step: TimedStep): number[] {
  const weekdays = step.doseTimes.flatMap((doseTime) => listDoseWeekdays(step, doseTime));
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}
