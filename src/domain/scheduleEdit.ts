import { compareStructural } from 'mobx';

import type { Schedule, ScheduleStep } from './records/medication';
import {
  compareStepStart,
  findDosingStep,
  findStepAt,
  getDisplayedStep,
  getStepStart,
  isDosingStep,
  isIntervalStep,
  isTimedStep,
  listDoseOccurrences,
  listStepsAfter,
  type DoseOccurrence,
  type InactiveStep,
} from './schedule';
import { sortDoseTimes } from './scheduleDoseTimes';
import { MIDNIGHT, type LocalDate, type LocalDateTime } from './time';

export function moveStep<Step extends ScheduleStep>(step: Step, start: LocalDateTime): Step {
  return { ...step, startDate: start.date, startTime: start.time };
}

/** Lists the doses that `date` would have if `step` were in force all day. */
export function listWholeDayDoses(step: ScheduleStep, date: LocalDate): DoseOccurrence[] {
  return listDoseOccurrences([moveStep(step, { date, time: MIDNIGHT })], date);
}

export function createInactiveStep(
  kind: InactiveStep['kind'],
  start: LocalDateTime,
  { strength, unit }: ScheduleStep,
): InactiveStep {
  return { kind, startDate: start.date, startTime: start.time, strength, unit };
}

function getStepContent(step: ScheduleStep): object {
  if (!isDosingStep(step)) return { kind: step.kind };
  return {
    ...step,
    startDate: null,
    startTime: null,
    instructions: null,
    ...(isTimedStep(step) && { doseTimes: sortDoseTimes(step.doseTimes) }),
    ...(step.kind === 'weekdays' && { weekdays: [...new Set(step.weekdays)].sort() }),
  };
}

/** Compares two steps, ignoring starts, instructions and the order of times and weekdays. */
export function hasSameContent(first: ScheduleStep, second?: ScheduleStep | null): boolean {
  if (!second) return false;
  return compareStructural(getStepContent(first), getStepContent(second));
}

/**
 * Keeps the steps that start before `start` and replaces the others with `steps`, which must be
 * in order and start no earlier than `start`. A step that repeats the one before it is omitted.
 */
export function applyScheduleEdit(
  schedule: Schedule,
  start: LocalDateTime,
  steps: readonly ScheduleStep[],
): Schedule {
  const result = schedule.filter((step) => compareStepStart(step, start) < 0);
  for (const step of steps) {
    if (compareStepStart(step, start) < 0) {
      throw new RangeError(
        `steps must not start before ${start.date} ${start.time}, received ${step.startDate} ${step.startTime}`,
      );
    }
    if (!hasSameContent(step, result.at(-1))) result.push(step);
  }
  return result;
}

export function stopSchedule(schedule: Schedule, now: LocalDateTime): Schedule {
  const stoppedStep = createInactiveStep('stopped', now, getDisplayedStep(schedule, now));
  return applyScheduleEdit(schedule, now, [stoppedStep]);
}

/** Pauses with no resume date. Replaces the coming changes except a final stop. */
export function pauseSchedule(schedule: Schedule, now: LocalDateTime): Schedule {
  const pausedStep = createInactiveStep('paused', now, getDisplayedStep(schedule, now));
  const lastStep = listStepsAfter(schedule, now).at(-1);
  const steps = lastStep?.kind === 'stopped' ? [pausedStep, lastStep] : [pausedStep];
  return applyScheduleEdit(schedule, now, steps);
}

/**
 * Resumes a paused schedule, or restarts a stopped one, with its last dosing and that dosing's
 * anchor date. Keeps the coming changes. Returns null when the schedule never had a dosing step.
 */
export function restartSchedule(schedule: Schedule, now: LocalDateTime): Schedule | null {
  const step = findDosingStep(schedule, now);
  if (!step) return null;
  return applyScheduleEdit(schedule, now, [moveStep(step, now), ...listStepsAfter(schedule, now)]);
}

/** An interval needs its next dose date, and the last dosing of a taper may be out of date. */
export function needsRestartForm(restartedSchedule: Schedule, now: LocalDateTime): boolean {
  return (
    isIntervalStep(getDisplayedStep(restartedSchedule, now)) ||
    listStepsAfter(restartedSchedule, now).some(isDosingStep)
  );
}

/** Keeps an edit in force when a change of time zone moves the local time back to `earlierNow`. */
export function rebaseSchedule(
  schedule: Schedule,
  now: LocalDateTime,
  earlierNow: LocalDateTime,
): Schedule {
  const step = findStepAt(schedule, now);
  const isAffected = step && step.startTime !== MIDNIGHT && compareStepStart(step, earlierNow) > 0;
  if (!isAffected) return schedule;
  return applyScheduleEdit(schedule, earlierNow, [
    moveStep(step, earlierNow),
    ...listStepsAfter(schedule, now),
  ]);
}

/** Lists the coming steps of `schedule` that no longer apply at their start in `editedSchedule`. */
export function listReplacedSteps(
  schedule: Schedule,
  editedSchedule: Schedule,
  now: LocalDateTime,
): ScheduleStep[] {
  return listStepsAfter(schedule, now).filter(
    (step) => !hasSameContent(step, findStepAt(editedSchedule, getStepStart(step))),
  );
}
