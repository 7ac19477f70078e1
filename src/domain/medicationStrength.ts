import type { Schedule } from './records/medication';
import { compareStepStart, getDisplayedStep, isDosingStep, listStepsAfter } from './schedule';
import type { DosingValues } from './scheduleDosingValues';
import { compareNames } from './text';
import type { LocalDateTime } from './time';

/** Ignores case and spacing. Filling in or clearing a strength is not a change. */
export function isStrengthChange(first: string, second: string): boolean {
  const [firstText = '', secondText = ''] = [first, second].map((text) => text.replace(/\s/g, ''));
  return firstText !== '' && secondText !== '' && compareNames(firstText, secondText) !== 0;
}

/** True when a strength other than `strength` was in force between `from` and `to`. */
export function hasOtherStrength(
  schedule: Schedule,
  strength: string,
  from: LocalDateTime,
  to: LocalDateTime,
): boolean {
  const laterSteps = listStepsAfter(schedule, from)
    .filter(isDosingStep)
    .filter((step) => compareStepStart(step, to) <= 0);
  return [getDisplayedStep(schedule, from), ...laterSteps].some((step) =>
    isStrengthChange(step.strength, strength),
  );
}

/** The strength that a count in the unit of `dosing` refers to, when it is made at `now`. */
export function getCountedStrength(
  schedule: Schedule,
  dosing: Pick<DosingValues, 'strength' | 'unit'>,
  now: LocalDateTime,
): string {
  const step = getDisplayedStep(schedule, now);
  return step.unit === dosing.unit ? step.strength : dosing.strength.trim();
}
