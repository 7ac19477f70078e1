import type { Medication } from '../domain/records';
import type { ScheduleStep } from '../domain/records/medication';
import { getDisplayedStep, isStoppedAt } from '../domain/schedule';
import { compareNames } from '../domain/text';
import { getLocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';

export interface MedicationWithStep {
  medication: Medication;
  /** The step in force, or the first step when none has started. */
  step: ScheduleStep;
}

function listMedications(
  binderStore: BinderStore,
  nowMs: number,
  isStopped: boolean,
): MedicationWithStep[] {
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  return binderStore
    .listRecords('medication')
    .filter(({ schedule }) => isStoppedAt(schedule, now) === isStopped)
    .sort((first, second) => compareNames(first.name, second.name))
    .map((medication) => ({ medication, step: getDisplayedStep(medication.schedule, now) }));
}

/** Sorted by name. Includes paused medications and those that start or restart later. */
export function listCurrentMedications(
  binderStore: BinderStore,
  nowMs: number,
): MedicationWithStep[] {
  return listMedications(binderStore, nowMs, false);
}

/** Sorted by name. */
export function listStoppedMedications(
  binderStore: BinderStore,
  nowMs: number,
): MedicationWithStep[] {
  return listMedications(binderStore, nowMs, true);
}
