import { compareStructural } from 'mobx';

import type { Schedule, ScheduleStep } from './records/medication';
import {
  findDosingStep,
  findStepAt,
  getDisplayedStep,
  getStepStart,
  isDosingStep,
  isIntervalStep,
  isTimedStep,
  listStepsAfter,
  type InactiveStep,
} from './schedule';
import { sortDoseTimes } from './scheduleAmountText';
import { compareLocalDateTimes, type LocalDateTime } from './time';

export function moveStep<Step extends ScheduleStep>(step: Step, start: LocalDateTime): Step {
  return { ...step, startDate: start.date, startTime: start.time };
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
    ...(isTimedStep(step) && { doseTimes: sortDoseTimes(step.doseTimes) }),
    ...(step.kind === 'weekdays' && { weekdays: [...new Set(step.weekdays)].sort() }),
  };
}

/** Compares two steps, ignoring their starts and the order of their times and weekdays. */
export function hasSameContent(first: ScheduleStep, second: ScheduleStep | undefined): boolean {
  return second !== undefined && compareStructural(getStepContent(first), getStepContent(second));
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
  const result = schedule.filter((step) => compareLocalDateTimes(getStepStart(step), start) < 0);
  for (const step of steps) {
    if (compareLocalDateTimes(getStepStart(step), start) < 0) {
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
  const finalStop = listStepsAfter(schedule, now)
    .slice(-1)
    .filter((step) => step.kind === 'stopped');
  return applyScheduleEdit(schedule, now, [pausedStep, ...finalStop]);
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

/** An interval needs its next dose date, and a taper may have outgrown its last dosing. */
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
  const isAffected =
    step && step.startTime !== '00:00' && compareLocalDateTimes(getStepStart(step), earlierNow) > 0;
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
    (step) => !hasSameContent(step, findStepAt(editedSchedule, getStepStart(step)) ?? undefined),
  );
}
