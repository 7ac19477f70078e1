import { getInstructionsAt, listInstructionChanges } from '../domain/medicationInstructions';
import type { Medication } from '../domain/records';
import { isIntervalStep, getDisplayedStep, listDoseOccurrences } from '../domain/schedule';
import { describeSchedule, formatStepStart, type ScheduleText } from '../domain/scheduleText';
import type { LocalDate, LocalDateTime } from '../domain/time';
import type { TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from './BinderStore';
import { listDoseEvents } from './doseEvents';

export interface MedicationText extends ScheduleText {
  /** The instructions in force. `notes` ends with the ones that start later. */
  instructions: string;
}

function hasOpenDose(binderStore: BinderStore, { id, schedule }: Medication, date: LocalDate) {
  return listDoseOccurrences(schedule, date).some(
    ({ time }) => listDoseEvents(binderStore, { medicationId: id, date, time }).length === 0,
  );
}

/** `Instructions from Jan 19: Take 1`, for each change after `dateTime`. */
export function listInstructionNotes(
  medication: Medication,
  dateTime: LocalDateTime,
  display: TimeDisplay,
): string[] {
  return listInstructionChanges(medication, dateTime).map(
    ({ step, instructions }) =>
      `Instructions from ${formatStepStart(step, display)}: ${instructions || 'none'}`,
  );
}

/** Describes the schedule at `dateTime` with its instructions and the doses recorded today. */
export function describeMedication(
  binderStore: BinderStore,
  medication: Medication,
  dateTime: LocalDateTime,
  display: TimeDisplay,
): MedicationText {
  // Only an interval names its next dose, so no other row has to observe today's dose events.
  const isDueToday =
    isIntervalStep(getDisplayedStep(medication.schedule, dateTime)) &&
    hasOpenDose(binderStore, medication, display.today);
  const text = describeSchedule(
    medication.schedule,
    dateTime,
    display,
    isDueToday ? 'open' : 'recorded',
  );
  return {
    ...text,
    instructions: getInstructionsAt(medication, dateTime),
    notes: [...text.notes, ...listInstructionNotes(medication, dateTime, display)],
  };
}
