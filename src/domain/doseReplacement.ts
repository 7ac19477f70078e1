import type { Schedule, ScheduleStep } from './records/medication';
import { listDoseOccurrences, listStepsAfter, type DoseOccurrence } from './schedule';
import { moveStep } from './scheduleEdit';
import type { LocalDate } from './time';

type Dose = Omit<DoseOccurrence, 'step'> & Pick<ScheduleStep, 'strength' | 'unit'>;

function hasEqualDose(step: ScheduleStep, dose: Dose): boolean {
  const wholeDayStep = moveStep(step, { date: dose.date, time: '00:00' });
  return (
    step.strength === dose.strength &&
    step.unit === dose.unit &&
    listDoseOccurrences([wholeDayStep], dose.date).some(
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
  dose: Dose,
  lastDate: LocalDate,
): ScheduleStep | null {
  const step = listStepsAfter(schedule, dose).findLast(
    ({ startDate, startTime }) => startDate <= lastDate && startTime !== '00:00',
  );
  return step && !hasEqualDose(step, dose) ? step : null;
}
