import { findPreviousDoseDate } from '../domain/doseCarryOver';
import { isDoseExpected, type DayDose } from '../domain/doseStatus';
import { normalizeStrength } from '../domain/medicationStrength';
import type { DoseEvent } from '../domain/records';
import { findStepAt } from '../domain/schedule';
import { compareNames } from '../domain/text';
import { getLocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { findLastGivenDose, listDosesAtTime } from './doses';

/** For a dose that is not daily: the last given dose, when it is less than one interval earlier. */
export function findRecentGivenDose(binderStore: BinderStore, dose: DayDose): DoseEvent | null {
  const previousDate = findPreviousDoseDate(findStepAt(dose.medication.schedule, dose), dose.date);
  if (previousDate === null) return null;
  const event = findLastGivenDose(binderStore, dose.medicationId);
  if (!event || event.doseDate >= dose.date) return null;
  return getLocalDate(event.givenAt, binderStore.timeZone) > previousDate ? event : null;
}

/** True when another medication has the same name, strength and time, as when two members add it. */
export function hasDuplicateMedication(binderStore: BinderStore, dose: DayDose): boolean {
  return listDosesAtTime(binderStore, dose).some(
    (other) =>
      other.medicationId !== dose.medicationId &&
      compareNames(other.medication.name, dose.medication.name) === 0 &&
      normalizeStrength(other.strength) === normalizeStrength(dose.strength),
  );
}

/** True when an open dose has a warning or a variable quantity, which only the form handles. */
export function needsDoseForm(binderStore: BinderStore, dose: DayDose): boolean {
  return (
    dose.quantityThousandths === null ||
    dose.replacingStep !== null ||
    findRecentGivenDose(binderStore, dose) !== null
  );
}

/** "Check off all" records only the open doses that have no warning and need no input. */
export function canRecordInGroup(binderStore: BinderStore, dose: DayDose): boolean {
  return (
    dose.outcome === null &&
    isDoseExpected(dose) &&
    dose.unlistedGivenEvents.length === 0 &&
    !needsDoseForm(binderStore, dose) &&
    !hasDuplicateMedication(binderStore, dose)
  );
}
