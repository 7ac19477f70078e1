import { type } from 'arktype';

import { createNoteRule } from './formRules';
import {
  getInstructionsAt,
  normalizeInstructions,
  type InstructionFields,
} from './medicationInstructions';
import type { Schedule, ScheduleStep } from './records/medication';
import {
  findDosingStep,
  findStepAt,
  getStepStart,
  isDosingStep,
  type DosingStep,
} from './schedule';
import { parseDosing, type FieldErrors } from './scheduleDosingParser';
import { hasVariableDose, type DosingValues } from './scheduleDosingValues';
import { hasSameContent } from './scheduleEdit';
import { resolveEditStart } from './scheduleEditStart';
import { isStoppedWithoutRestart, type EditStart, type ScheduleValues } from './scheduleValues';
import { compareLocalDateTimes, type LocalDateTime } from './time';

/** The form's input. `instructions` belongs to the first dosing, and to later ones with none. */
export interface InstructionValues {
  instructions: string;
  schedule: ScheduleValues;
}

const VARIABLE_DOSE_MESSAGE =
  'The amount varies, so write how much to give, as the prescriber told you.';
const SAME_DOSE_MESSAGE =
  'This is the same dose as before. Change the dose too, or remove this change.';

const instructionsRule = createNoteRule();

export function getInstructionValues(
  medication: InstructionFields,
  schedule: ScheduleValues,
  now: LocalDateTime,
): InstructionValues {
  const instructions = getInstructionsAt(medication, now);
  const laterDosings = schedule.laterDosings.map((dosing) => {
    const laterInstructions = getInstructionsAt(medication, dosing.start);
    return {
      ...dosing,
      instructions: laterInstructions === instructions ? null : laterInstructions,
    };
  });
  return { instructions, schedule: { ...schedule, laterDosings } };
}

export function hasEditedInstructions(
  { instructions, schedule }: InstructionValues,
  original: InstructionFields,
  openedAt: LocalDateTime,
): boolean {
  return (
    instructions !== getInstructionsAt(original, openedAt) ||
    schedule.laterDosings.some(
      (dosing) =>
        (dosing.instructions ?? instructions).trim() !== getInstructionsAt(original, dosing.start),
    )
  );
}

function isSameDosing(dosing: DosingValues, step: DosingStep | null): boolean {
  const result = parseDosing(dosing);
  return result.kind === 'valid' && hasSameContent(result.step, step);
}

/** True when the form's first dosing differs from the one that `schedule` has at `openedAt`. */
export function isDosingEdited(
  { dosing }: ScheduleValues,
  schedule: Schedule,
  openedAt: LocalDateTime,
): boolean {
  return !isSameDosing(dosing, findDosingStep(schedule, openedAt));
}

/** Lists the dosings by start. The first dosing starts at `firstStart` and wins a tie. */
function listPeriods({ instructions, schedule }: InstructionValues, firstStart: LocalDateTime) {
  const laterPeriods = schedule.laterDosings.map((dosing, index) => ({
    dosing,
    start: dosing.start,
    instructions: (dosing.instructions ?? instructions).trim(),
    fieldPath: `laterDosings.${index}.instructions`,
  }));
  const firstPeriod = {
    dosing: schedule.dosing,
    start: firstStart,
    instructions: instructions.trim(),
    fieldPath: 'instructions',
  };
  return [...laterPeriods, firstPeriod].sort((first, second) =>
    compareLocalDateTimes(first.start, second.start),
  );
}

/** The keys are `instructions` and `laterDosings.INDEX.instructions`. */
export function getInstructionErrors(values: InstructionValues): FieldErrors {
  const errors: FieldErrors = {};
  if (isStoppedWithoutRestart(values.schedule)) return errors;
  const periods = listPeriods(values, values.schedule.dosing.start);
  periods.forEach(({ dosing, instructions, fieldPath }, index) => {
    const result = instructionsRule(instructions);
    if (result instanceof type.errors) errors[fieldPath] = result.summary;
    if (instructions === '' && hasVariableDose(dosing)) errors[fieldPath] = VARIABLE_DOSE_MESSAGE;

    // A schedule stores no step for a repeated dosing, so its instructions would be lost.
    const previous = periods[index - 1];
    if (!previous || previous.instructions === instructions) return;
    const parsed = parseDosing(dosing);
    if (parsed.kind === 'valid' && isSameDosing(previous.dosing, parsed.step)) {
      errors[fieldPath] = SAME_DOSE_MESSAGE;
    }
  });
  return errors;
}

/** Keeps `previousInstructions` for the first dosing and moves the typed ones to the later dosings. */
export function deferInstructions(
  { instructions, schedule }: InstructionValues,
  previousInstructions: string,
): InstructionValues {
  const laterDosings = schedule.laterDosings.map((dosing) => ({
    ...dosing,
    instructions: dosing.instructions ?? instructions,
  }));
  return { instructions: previousInstructions, schedule: { ...schedule, laterDosings } };
}

interface InstructionEdit {
  values: InstructionValues;
  /** The schedule to store. */
  schedule: Schedule;
  editStart: EditStart | null;
  /** The medication as it is stored at the save. Null for a new medication. */
  stored: InstructionFields | null;
  openedAt: LocalDateTime;
  /** The instructions that the form showed at `openedAt`. */
  openedInstructions: string;
  /** Instructions that are edited without the dosing are a correction of the earlier steps too. */
  isCorrection: boolean;
}

function findTypedInstructions(
  { values, editStart }: InstructionEdit,
  dateTime: LocalDateTime,
  now: LocalDateTime,
): string | undefined {
  const firstStart = editStart ? resolveEditStart(editStart, now) : values.schedule.dosing.start;
  return listPeriods(values, firstStart).findLast(
    ({ start }) => compareLocalDateTimes(start, dateTime) <= 0,
  )?.instructions;
}

function getEditedInstructions(edit: InstructionEdit, step: ScheduleStep, now: LocalDateTime) {
  const { values, schedule, stored, openedAt, openedInstructions, isCorrection } = edit;
  const start = getStepStart(step);
  if (!stored) return findTypedInstructions(edit, start, now) ?? values.instructions;
  if (step === findStepAt(schedule, now)) {
    return findTypedInstructions(edit, now, now) ?? openedInstructions;
  }
  if (compareLocalDateTimes(start, now) > 0) {
    return findTypedInstructions(edit, start, now) ?? openedInstructions;
  }
  const storedInstructions = getInstructionsAt(stored, start);
  const isCorrected =
    isCorrection &&
    values.instructions !== openedInstructions &&
    storedInstructions === getInstructionsAt(stored, openedAt);
  return isCorrected ? values.instructions : storedInstructions;
}

export function applyInstructionEdit(edit: InstructionEdit, now: LocalDateTime): InstructionFields {
  const schedule = edit.schedule.map((step) =>
    isDosingStep(step) ? { ...step, instructions: getEditedInstructions(edit, step, now) } : step,
  );
  return normalizeInstructions({ instructions: edit.values.instructions, schedule });
}
