import { compareStructural } from 'mobx';
import type { ScheduleStep } from './records/medication';
import {
  getIntervalCount,
  isDosingStep,
  isIntervalStep,
  isTimedStep,
  listDoseOccurrences,
  type DosingStep,
} from './schedule';
import { listDoseWeekdays, listUsedDoseTimes } from './scheduleDoseTimes';
import { hasSameContent, listWholeDayDoses, moveStep } from './scheduleEdit';
import { getMidnight, type EditStart } from './scheduleValues';
import { addDays, type LocalDate, type LocalDateTime } from './time';

function getStepTiming(step: DosingStep): object | null {
  if (!isTimedStep(step)) return null;
  return {
    series: isIntervalStep(step) && [step.kind, getIntervalCount(step), step.anchorDate],
    times: listUsedDoseTimes(step).map((dose) => [dose.time, listDoseWeekdays(step, dose)]),
  };
}

/** True when `step` drops one of today's doses and keeps the others exactly. */
function onlyRemovesDoses(previous: DosingStep, step: DosingStep, today: LocalDate): boolean {
  const listDoseKeys = (dosing: DosingStep) =>
    listWholeDayDoses(dosing, today).map(
      ({ time, quantityThousandths }) =>
        `${time} ${quantityThousandths} ${dosing.unit} ${dosing.strength}`,
    );
  const previousKeys = listDoseKeys(previous);
  const keys = listDoseKeys(step);
  return (
    isTimedStep(step) &&
    keys.length < previousKeys.length &&
    keys.every((key) => previousKeys.includes(key))
  );
}

/** A change of times or days starts tomorrow, unless starting now cannot give today a dose twice. */
function getDefaultEditStart(previous: DosingStep, step: DosingStep, today: LocalDate): EditStart {
  if (compareStructural(getStepTiming(previous), getStepTiming(step))) return 'now';
  const addsTodaysOnlyDose =
    isIntervalStep(step) &&
    step.anchorDate === today &&
    isTimedStep(previous) &&
    listDoseOccurrences([previous], today).length === 0;
  return addsTodaysOnlyDose || onlyRemovesDoses(previous, step, today) ? 'now' : 'tomorrow';
}

/** Sets the start of `step`, an edit of the step in force, and keeps `previous` until then. */
export function applyEditStart(
  step: DosingStep,
  previous: ScheduleStep | null,
  chosenStart: EditStart | null,
  now: LocalDateTime,
): { steps: DosingStep[]; editStart: EditStart | null } {
  if (!previous || !isDosingStep(previous) || hasSameContent(step, previous)) {
    return { steps: [step], editStart: null };
  }
  const editStart = chosenStart ?? getDefaultEditStart(previous, step, now.date);
  return { steps: [previous, moveStep(step, resolveEditStart(editStart, now))], editStart };
}

export function resolveEditStart(editStart: EditStart | null, now: LocalDateTime): LocalDateTime {
  return editStart === 'tomorrow' ? getMidnight(addDays(now.date, 1)) : now;
}
