import type { Medication } from '../domain/records';
import type { ScheduleStep } from '../domain/records/medication';
import { findDosingStep, getDisplayedStep, isStoppedAt } from '../domain/schedule';
import { compareNames } from '../domain/text';
import { getLocalDateTime, MAX_DATE, type LocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { ONGOING_MEDICATION_GROUP } from './recordIndex';

export interface MedicationWithStep {
  medication: Medication;
  /** The step in force, or the first step when none has started. */
  step: ScheduleStep;
}

/** Omits the medications that were finally stopped before `date`, which accumulate for years. */
export function listMedicationsSince(binderStore: BinderStore, date: LocalDate): Medication[] {
  return [
    ...binderStore.listRecords('medication', { groupKey: ONGOING_MEDICATION_GROUP }),
    ...binderStore.listRecords('medication', { groupKeyRange: [date, MAX_DATE] }),
  ];
}

function compareMedications(first: Medication, second: Medication): number {
  return compareNames(first.name, second.name);
}

/** Sorted by name. Includes paused medications and those that start or restart later. */
export function listCurrentMedications(
  binderStore: BinderStore,
  nowMs: number,
): MedicationWithStep[] {
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  return listMedicationsSince(binderStore, now.date)
    .filter(({ schedule }) => !isStoppedAt(schedule, now))
    .sort(compareMedications)
    .map((medication) => ({ medication, step: getDisplayedStep(medication.schedule, now) }));
}

export interface MedicationGroups {
  scheduled: Medication[];
  /** Includes those that are paused or not yet started. */
  asNeeded: Medication[];
  stopped: Medication[];
}

/** The data of the Meds tab. Each group is sorted by name. */
export function getMedicationGroups(binderStore: BinderStore, nowMs: number): MedicationGroups {
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  const current = listCurrentMedications(binderStore, nowMs).map(({ medication }) => medication);
  const isAsNeeded = ({ schedule }: Medication) =>
    findDosingStep(schedule, now)?.kind === 'asNeeded';
  return {
    scheduled: current.filter((medication) => !isAsNeeded(medication)),
    asNeeded: current.filter(isAsNeeded),
    stopped: binderStore
      .listRecords('medication')
      .filter(({ schedule }) => isStoppedAt(schedule, now))
      .sort(compareMedications),
  };
}

/** Lists the current medications named `name`, ignoring case and accents. */
export function listMedicationsWithName(
  binderStore: BinderStore,
  name: string,
  nowMs: number,
): Medication[] {
  return listCurrentMedications(binderStore, nowMs)
    .map(({ medication }) => medication)
    .filter((medication) => compareNames(medication.name, name) === 0);
}
