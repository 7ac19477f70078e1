import type { Schedule } from './records/medication';
import { compareStepStart, getDisplayedStep, isDosingStep, listStepsAfter } from './schedule';
import type { DosingValues } from './scheduleDosingValues';
import type { LocalDateTime } from './time';

export function normalizeStrength(strength: string): string {
  return strength.replace(/\s/g, '').toLowerCase();
}

/** Ignores case and spacing. Filling in or clearing a strength is not a change. */
export function isStrengthChange(first: string, second: string): boolean {
  const [firstText, secondText] = [first, second].map(normalizeStrength);
  return firstText !== '' && secondText !== '' && firstText !== secondText;
}

/** Lists the strengths that were in force between `from` and `to`, in order. */
export function listStrengths(
  schedule: Schedule,
  from: LocalDateTime,
  to: LocalDateTime,
): string[] {
  const laterSteps = listStepsAfter(schedule, from)
    .filter(isDosingStep)
    .filter((step) => compareStepStart(step, to) <= 0);
  return [getDisplayedStep(schedule, from), ...laterSteps].map(({ strength }) => strength);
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
