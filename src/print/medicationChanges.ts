import type { Medication } from '../domain/records';
import type { ScheduleStep } from '../domain/records/medication';
import { isDosingStep } from '../domain/schedule';
import { describeStep } from '../domain/scheduleText';
import { joinDetails } from '../domain/text';
import { getLocalDate, resolveInstant } from '../domain/time';
import { formatShortDate, type TimeDisplay } from '../domain/timeFormat';

export interface MedicationChange {
  date: string;
  name: string;
  text: string;
}

function describeChange(
  step: ScheduleStep,
  previousStep: ScheduleStep | undefined,
  display: TimeDisplay,
): string {
  const formatStep = (item: ScheduleStep) =>
    joinDetails([item.strength, describeStep(item, display).summary]);
  if (!isDosingStep(step)) return describeStep(step, display).frequency;
  // A first step starts when the family entered it, which can be years after it was prescribed.
  if (!previousStep) return `Added to the binder: ${formatStep(step)}`;
  if (!isDosingStep(previousStep)) return `Resumed: ${formatStep(step)}`;
  return `Changed to ${formatStep(step)}\nBefore: ${formatStep(previousStep)}`;
}

/** Newest first. Changes after `nowMs` are in the list of current medications. */
export function listMedicationChanges(
  medications: readonly Medication[],
  display: TimeDisplay,
  fromTime: number,
  nowMs: number,
): MedicationChange[] {
  // A change made at a visit can start at that day's midnight.
  const fromDate = getLocalDate(fromTime, display.timeZone);
  return medications
    .flatMap(({ name, schedule }) =>
      schedule.map((step, index) => ({ name, step, previousStep: schedule[index - 1] })),
    )
    .filter(({ step }) => step.startDate >= fromDate)
    .map((change) => ({
      ...change,
      startsAt: resolveInstant(change.step.startDate, change.step.startTime, display.timeZone),
    }))
    .filter(({ startsAt }) => startsAt <= nowMs)
    .sort((first, second) => second.startsAt - first.startsAt)
    .map(({ name, step, previousStep }) => ({
      date: formatShortDate(step.startDate, display),
      name,
      text: describeChange(step, previousStep, display),
    }));
}
