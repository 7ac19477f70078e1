import type { Schedule, ScheduleStep } from './records/medication';
import { listStepsAfter, type DoseOccurrence } from './schedule';
import { listWholeDayDoses } from './scheduleEdit';
import { MIDNIGHT, type LocalDate } from './time';

type DoseWithStrength = Omit<DoseOccurrence, 'step'> & Pick<ScheduleStep, 'strength' | 'unit'>;

function hasEqualDose(step: ScheduleStep, dose: DoseWithStrength): boolean {
  return (
    step.strength === dose.strength &&
    step.unit === dose.unit &&
    listWholeDayDoses(step, dose.date).some(
      ({ time, quantityThousandths }) =>
        time === dose.time && quantityThousandths === dose.quantityThousandths,
    )
  );
}

/**
 * Returns the stop, pause or edit that took effect after `dose` was due, by `lastDate`, and under
 * which that dose would not exist. A step that starts at midnight was planned and replaces nothing.
 */
export function findReplacingStep(
  schedule: Schedule,
  dose: DoseWithStrength,
  lastDate: LocalDate,
): ScheduleStep | null {
  const step = listStepsAfter(schedule, dose).findLast(
    ({ startDate, startTime }) => startDate <= lastDate && startTime !== MIDNIGHT,
  );
  return step && !hasEqualDose(step, dose) ? step : null;
}
