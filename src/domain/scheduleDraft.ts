import { compareStructural } from 'mobx';

import type { Schedule } from './records/medication';
import { compareStepStart, findStepAt, getStepStart, type DosingStep } from './schedule';
import { getDateErrors } from './scheduleDateErrors';
import { parseDosing, type FieldErrors } from './scheduleDosingParser';
import { applyScheduleEdit, hasSameContent } from './scheduleEdit';
import { applyEditStart } from './scheduleEditStart';
import { getSchedulePlan, listPlanSteps } from './schedulePlan';
import {
  getScheduleValues,
  isStoppedWithoutRestart,
  type EditStart,
  type ScheduleValues,
} from './scheduleValues';
import type { LocalDateTime } from './time';

/** The schedule that the form was opened with. `schedule` is empty for a new medication. */
export interface ScheduleBaseline {
  schedule: Schedule;
  openedAt: LocalDateTime;
}

interface ChangedScheduleDraft {
  kind: 'changed';
  schedule: Schedule;
  /** Null unless the dosing in force was edited. */
  editStart: EditStart | null;
  /** True when a stored later change that is still in the form would never apply. */
  hasDiscardedChange: boolean;
}

export type ScheduleDraft =
  ChangedScheduleDraft | { kind: 'unchanged' } | { kind: 'invalid'; errors: FieldErrors };

const NEVER_APPLIES_MESSAGE =
  'This dose would never apply. Check the pause, the last day and the other changes.';

function getDosingPath(index: number): string {
  return index === 0 ? 'dosing' : `laterDosings.${index - 1}`;
}

function parseDosings({ dosing, laterDosings }: ScheduleValues) {
  const steps: DosingStep[] = [];
  const errors: FieldErrors = {};
  [dosing, ...laterDosings].map(parseDosing).forEach((result, index) => {
    if (result.kind === 'valid') steps.push(result.step);
    else {
      for (const [path, message] of Object.entries(result.errors)) {
        errors[`${getDosingPath(index)}.${path}`] = message;
      }
    }
  });
  return { steps, errors };
}

/**
 * Converts `values` to the schedule that saving at `now` would store. The steps before `now` come
 * from `storedSchedule`, which differs from the baseline after another member's edit.
 */
export function createScheduleDraft(
  values: ScheduleValues,
  baseline: ScheduleBaseline,
  now: LocalDateTime,
  storedSchedule: Schedule = baseline.schedule,
): ScheduleDraft {
  const isNew = baseline.schedule.length === 0;
  const laterDosings = values.laterDosings.map((dosing) => ({ ...dosing, instructions: null }));
  const isUntouched = compareStructural(
    { ...values, laterDosings, editStart: null },
    getScheduleValues(baseline.schedule, baseline.openedAt),
  );
  if (!isNew && (isUntouched || isStoppedWithoutRestart(values))) return { kind: 'unchanged' };

  const from = isNew ? values.dosing.start : now;
  const parsed = parseDosings(values);
  const errors = { ...parsed.errors, ...getDateErrors(values, from.date) };
  const [firstStep, ...laterSteps] = parsed.steps;
  if (!firstStep || Object.keys(errors).length > 0) return { kind: 'invalid', errors };

  const { steps: firstSteps, editStart } = applyEditStart(
    firstStep,
    findStepAt(baseline.schedule, baseline.openedAt),
    values.editStart,
    now,
  );
  const { suspensions, end } = values;
  const steps = listPlanSteps(
    { dosingSteps: [...laterSteps, ...firstSteps], suspensions, end },
    from,
  );

  const storedSteps = isNew
    ? []
    : getSchedulePlan(baseline.schedule, baseline.openedAt).dosingSteps;
  let hasDiscardedChange = false;
  for (const [index, step] of parsed.steps.entries()) {
    if (steps.some((planStep) => hasSameContent(step, planStep))) continue;
    const isStored = storedSteps.some(
      (stored) =>
        hasSameContent(step, stored) && compareStepStart(step, getStepStart(stored)) === 0,
    );
    if (!isStored) errors[`${getDosingPath(index)}.start`] = NEVER_APPLIES_MESSAGE;
    else if (compareStepStart(step, now) > 0) hasDiscardedChange = true;
  }
  if (Object.keys(errors).length > 0) return { kind: 'invalid', errors };

  const isEquivalent =
    !isNew &&
    compareStructural(applyScheduleEdit(baseline.schedule, from, steps), baseline.schedule);
  if (isEquivalent) return { kind: 'unchanged' };
  const schedule = applyScheduleEdit(storedSchedule, from, steps);
  return { kind: 'changed', schedule, editStart, hasDiscardedChange };
}

/** Selects the errors under `path` and removes that prefix from their keys. */
export function selectFieldErrors(errors: FieldErrors, path: string): FieldErrors {
  return Object.fromEntries(
    Object.entries(errors)
      .filter(([key]) => key.startsWith(`${path}.`))
      .map(([key, message]) => [key.slice(path.length + 1), message]),
  );
}
