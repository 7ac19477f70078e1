import type { Medication } from './records';
import {
  findDosingStep,
  getStepStart,
  isDosingStep,
  listStepsAfter,
  type DosingStep,
} from './schedule';
import type { LocalDateTime } from './time';

export type InstructionFields = Pick<Medication, 'instructions' | 'schedule'>;

/** The instructions of the dosing in force at `dateTime`, or of the last one before a pause or stop. */
export function getInstructionsAt(
  { instructions, schedule }: InstructionFields,
  dateTime: LocalDateTime,
): string {
  return findDosingStep(schedule, dateTime)?.instructions ?? instructions;
}

/** Lists the steps after `dateTime` whose instructions differ from the preceding ones. */
export function listInstructionChanges(
  medication: InstructionFields,
  dateTime: LocalDateTime,
): { step: DosingStep; instructions: string }[] {
  const currentInstructions = getInstructionsAt(medication, dateTime);
  return listStepsAfter(medication.schedule, dateTime)
    .filter(isDosingStep)
    .map((step) => ({ step, instructions: getInstructionsAt(medication, getStepStart(step)) }))
    .filter(
      ({ instructions }, index, entries) =>
        instructions !== (entries[index - 1]?.instructions ?? currentInstructions),
    );
}
