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
  const instructionNotes = listInstructionChanges(medication, dateTime).map(
    ({ step, instructions }) =>
      `Instructions from ${formatStepStart(step, display)}: ${instructions || 'none'}`,
  );
  return {
    ...text,
    instructions: getInstructionsAt(medication, dateTime),
    notes: [...text.notes, ...instructionNotes],
  };
}
