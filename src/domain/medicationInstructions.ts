import type { DayDose } from './doseStatus';
import type { Medication } from './records';
import type { Schedule } from './records/medication';
import {
  findDosingStep,
  getStepStart,
  isDosingStep,
  listStepsAfter,
  type DosingStep,
} from './schedule';
import { hasSameContent } from './scheduleEdit';
import type { LocalDateTime } from './time';

const LAST_MINUTE = '23:59';

export type InstructionFields = Pick<Medication, 'instructions' | 'schedule'>;

/**
 * Version 1.0.0 repeats a step without its instructions. A repeat therefore shares those of the
 * step that it repeats, unless it is the last dosing.
 */
function findStepInstructions(schedule: Schedule, step: DosingStep): string | undefined {
  if (step.instructions !== undefined) return step.instructions;
  const dosingSteps = schedule.filter(isDosingStep);
  const index = dosingSteps.indexOf(step);
  const sourceIndex = dosingSteps
    .slice(0, index)
    .findLastIndex(({ instructions }) => instructions !== undefined);
  const isSameDosing = (other: DosingStep) => hasSameContent(step, other);
  const isRepeat = sourceIndex >= 0 && dosingSteps.slice(sourceIndex, index).every(isSameDosing);
  return isRepeat && !dosingSteps.slice(index).every(isSameDosing)
    ? dosingSteps[sourceIndex]?.instructions
    : undefined;
}

/** The instructions of the dosing in force at `dateTime`, or of the last one before a pause or stop. */
export function getInstructionsAt(
  { instructions, schedule }: InstructionFields,
  dateTime: LocalDateTime,
): string {
  const step = findDosingStep(schedule, dateTime);
  return (step && findStepInstructions(schedule, step)) ?? instructions;
}

/** An open dose that a later edit of its day left unchanged follows that edit's instructions. */
export function getInstructionsTime(dose: DayDose): LocalDateTime {
  const { date, time, outcome, replacingStep } = dose;
  return { date, time: outcome || replacingStep ? time : LAST_MINUTE };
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

/** Returns a schedule that keeps each step's instructions beside `medicationInstructions`. */
export function embedInstructions(
  { instructions, schedule }: InstructionFields,
  medicationInstructions: string,
): Schedule {
  return schedule.map((step) => {
    if (!isDosingStep(step)) return step;
    const embeddedStep = { ...step };
    embeddedStep.instructions = findStepInstructions(schedule, step) ?? instructions;
    if (embeddedStep.instructions === medicationInstructions) delete embeddedStep.instructions;
    return embeddedStep;
  });
}

/** The medication gets the last dosing's instructions, and each step that differs holds its own. */
export function normalizeInstructions(fields: InstructionFields): InstructionFields {
  const instructions = fields.schedule.findLast(isDosingStep)?.instructions ?? fields.instructions;
  return { instructions, schedule: embedInstructions(fields, instructions) };
}
