import type { Schedule, ScheduleStep } from './records/medication';
import {
  findDosingStep,
  findStepAt,
  getDisplayedStep,
  getStepStart,
  isDosingStep,
  listStepsAfter,
  type DosingStep,
  type InactiveStep,
} from './schedule';
import { createInactiveStep, hasSameContent, moveStep } from './scheduleEdit';
import { compareLocalDateTimes, type LocalDateTime } from './time';

/** A period without doses, after which the plan's dosing applies again. */
export interface Suspension {
  kind: InactiveStep['kind'];
  start: LocalDateTime;
  /** Exclusive. Null when no resume date is set. */
  end: LocalDateTime | null;
}

/**
 * The present and future of a schedule, with suspensions separate from dosing. A schedule repeats
 * its dosing after each pause; a plan holds it once, so an edit also applies after the pause.
 */
export interface SchedulePlan {
  /** Of two steps with the same start, the one with the higher index applies. */
  dosingSteps: DosingStep[];
  suspensions: Suspension[];
  /** The start of a coming final stop. */
  end: LocalDateTime | null;
}

export function getSchedulePlan(schedule: Schedule, now: LocalDateTime): SchedulePlan {
  const currentStep = getDisplayedStep(schedule, now);
  const laterSteps = listStepsAfter(schedule, getStepStart(currentStep));
  const lastStep = laterSteps.at(-1);
  const finalStop = lastStep?.kind === 'stopped' ? lastStep : null;
  const steps = [currentStep, ...laterSteps].filter((step) => step !== finalStop);
  const dosingSteps = [findDosingStep(schedule, now), ...laterSteps.filter(isDosingStep)]
    .filter((step) => step !== null)
    .filter((step, index, allSteps) => !hasSameContent(step, allSteps[index - 1]));
  const suspensions = steps.flatMap((step, index) => {
    if (isDosingStep(step)) return [];
    const nextStep = steps[index + 1];
    const end = nextStep ? getStepStart(nextStep) : null;
    return [{ kind: step.kind, start: getStepStart(step), end }];
  });
  return { dosingSteps, suspensions, end: finalStop ? getStepStart(finalStop) : null };
}

function hasPassed(boundary: LocalDateTime | null, dateTime: LocalDateTime): boolean {
  return boundary !== null && compareLocalDateTimes(boundary, dateTime) <= 0;
}

/** Lists a step for `from` and for each later boundary of `plan`. Steps may repeat their content. */
export function listPlanSteps(plan: SchedulePlan, from: LocalDateTime): ScheduleStep[] {
  const dosingSteps = [...plan.dosingSteps].sort((first, second) =>
    compareLocalDateTimes(getStepStart(first), getStepStart(second)),
  );
  const boundaries = [
    from,
    plan.end,
    ...dosingSteps.map(getStepStart),
    ...plan.suspensions.flatMap(({ start, end }) => [start, end]),
  ]
    .filter((boundary) => boundary !== null)
    .filter((boundary) => compareLocalDateTimes(boundary, from) >= 0)
    .sort(compareLocalDateTimes);

  return boundaries.flatMap((boundary): ScheduleStep[] => {
    const dosingStep = findStepAt(dosingSteps, boundary);
    const inactiveKind = hasPassed(plan.end, boundary)
      ? 'stopped'
      : plan.suspensions.find(
          ({ start, end }) => hasPassed(start, boundary) && !hasPassed(end, boundary),
        )?.kind;
    if (inactiveKind) {
      return [createInactiveStep(inactiveKind, boundary, getDisplayedStep(dosingSteps, boundary))];
    }
    return dosingStep ? [moveStep(dosingStep, boundary)] : [];
  });
}
