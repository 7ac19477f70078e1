import { compareStructural } from 'mobx';

import { useBinderStore } from '../../components/BinderContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import {
  applyInstructionEdit,
  hasEditedInstructions,
  isDosingEdited,
  type InstructionValues,
} from '../../domain/medicationInstructionEdit';
import { getInstructionsAt, listInstructionChanges } from '../../domain/medicationInstructions';
import { getCountedStrength, isStrengthChange } from '../../domain/medicationStrength';
import type { MedicationDetails, ParsedMedicationValues } from '../../domain/medicationValues';
import type { Medication } from '../../domain/records';
import { getChangedFields } from '../../domain/records/editRecord';
import { getDisplayedStep } from '../../domain/schedule';
import { createScheduleDraft, type ScheduleBaseline } from '../../domain/scheduleDraft';
import { isStoppedWithoutRestart, type ScheduleValues } from '../../domain/scheduleValues';
import { getLocalDateTime, type LocalDateTime } from '../../domain/time';
import { getQuantityOnHand } from '../../store/inventory';
import { createMedication, updateMedication } from '../../store/medicationWrites';
import { usePlatform } from '../../ui/PlatformContext';
import { useSaveQuestions } from './useSaveQuestions';

interface SaveRequest {
  details: MedicationDetails;
  values: InstructionValues;
  /** In thousandths. Null records no count. */
  quantityOnHand: number | null;
}

/** The instructions in force at `now`, then those that start later. */
function listInstructionTexts(medication: Medication, now: LocalDateTime): string[] {
  const laterTexts = listInstructionChanges(medication, now).map(
    ({ instructions }) => instructions,
  );
  return [getInstructionsAt(medication, now), ...laterTexts];
}

/** `original` is the medication as the form opened it, or null for a new one. */
export function useSaveMedication(
  original: Medication | null,
  baseline: ScheduleBaseline,
): (values: ParsedMedicationValues) => Promise<boolean> {
  const binderStore = useBinderStore();
  const { clock, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const getNow = () => getLocalDateTime(clock.getNow(), binderStore.timeZone);
  const findStored = () => binderStore.findRecord('medication', original?.id);
  const getStoredSchedule = () => findStored()?.schedule ?? baseline.schedule;
  const createDraft = (values: ScheduleValues) =>
    createScheduleDraft(values, baseline, getNow(), getStoredSchedule());
  const questions = useSaveQuestions({ getNow, getStoredSchedule, createDraft });

  const { openedAt } = baseline;
  const openedInstructions = original ? getInstructionsAt(original, openedAt) : '';
  const opened = { openedAt, openedInstructions };

  const createCount = ({ values, quantityOnHand }: SaveRequest) => {
    if (quantityOnHand === null) return null;
    const draft = createDraft(values.schedule);
    const { schedule } = draft.kind === 'changed' ? draft : baseline;
    const { dosing } = values.schedule;
    const strength = getCountedStrength(schedule, dosing, getNow());
    return { quantityThousandths: quantityOnHand, unit: dosing.unit, strength };
  };

  const saveNewMedication = (request: SaveRequest) => {
    const { details, values } = request;
    const draft = createDraft(values.schedule);
    if (draft.kind !== 'changed') return false;
    const edit = { ...draft, ...opened, values, stored: null, isCorrection: false };
    const fields = { ...details, ...applyInstructionEdit(edit, getNow()) };
    return reportWrite(createMedication(binderStore, fields, createCount(request)));
  };

  const isCorrection = ({ schedule }: InstructionValues) =>
    !isDosingEdited(schedule, baseline.schedule, openedAt);

  /** Returns the values that the answers lead to, or null to keep editing. */
  const askAboutChanges = async (medication: Medication, typedValues: InstructionValues) => {
    if (!(await questions.confirmHiddenPreview(typedValues.schedule))) return null;
    const schedule = await questions.chooseUpcomingChanges(typedValues.schedule);
    if (!schedule || !(await questions.confirmDiscardedChanges(schedule))) return null;
    const values = { ...typedValues, schedule };
    return isCorrection(values) && values.instructions !== openedInstructions
      ? questions.chooseInstructionsStart(values, openedInstructions)
      : values;
  };

  /** A count carries over to a new strength only as a new count. Returns null to keep editing. */
  const askAboutSupply = async (medication: Medication, request: SaveRequest) => {
    const draft = createDraft(request.values.schedule);
    const supply = getQuantityOnHand(binderStore, medication);
    if (draft.kind !== 'changed' || !supply || request.quantityOnHand !== null) return request;
    const previousStrength = getDisplayedStep(medication.schedule, getNow()).strength;
    const { strength, unit } = getDisplayedStep(draft.schedule, getNow());
    if (unit !== supply.unit || !isStrengthChange(previousStrength, strength)) return request;
    const choice = await questions.chooseSupply(supply, previousStrength, strength);
    if (choice === null) return null;
    return choice === 'keep' ? { ...request, quantityOnHand: supply.quantityThousandths } : request;
  };

  /** Whose schedule and instructions to store, or null to keep editing. */
  const chooseDosing = async (medication: Medication, values: InstructionValues) => {
    const areInstructionsEdited = hasEditedInstructions(values, medication, openedAt);
    const isScheduleEdited = createDraft(values.schedule).kind !== 'unchanged';
    if (isScheduleEdited && !compareStructural(getStoredSchedule(), baseline.schedule)) {
      return questions.chooseSchedule(baseline.schedule, areInstructionsEdited);
    }
    if (!areInstructionsEdited) return isScheduleEdited ? 'own' : 'stored';
    const storedTexts = listInstructionTexts(findStored() ?? medication, getNow());
    if (compareStructural(storedTexts, listInstructionTexts(medication, getNow()))) return 'own';
    return (await questions.confirmReplacedInstructions(storedTexts.join('\n'))) ? 'own' : null;
  };

  // The draft is built after the last question, so that an edit never starts in the past.
  const saveOwnDosing = (medication: Medication, request: SaveRequest) => {
    const { details, values } = request;
    const draft = createDraft(values.schedule);
    if (draft.kind === 'invalid') return false;
    const stored = findStored() ?? medication;
    const { schedule, editStart } =
      draft.kind === 'changed' ? draft : { schedule: stored.schedule, editStart: null };
    const edit = {
      ...opened,
      values,
      schedule,
      editStart,
      stored,
      isCorrection: isCorrection(values),
    };
    // Instructions that another member saved with a schedule are replaced together with it.
    const replaced = compareStructural(stored.schedule, baseline.schedule) ? medication : stored;
    const fields = {
      ...getChangedFields(medication, details),
      ...getChangedFields(replaced, applyInstructionEdit(edit, getNow())),
    };
    const count = createCount(request);
    if (!reportWrite(updateMedication(binderStore, medication.id, fields, count))) return false;
    if (editStart) toasts.show({ message: `Saved. The change starts ${editStart}.` });
    return true;
  };

  const saveEditedMedication = async (medication: Medication, typedRequest: SaveRequest) => {
    const values = await askAboutChanges(medication, typedRequest.values);
    const request = values && (await askAboutSupply(medication, { ...typedRequest, values }));
    const choice = request && (await chooseDosing(medication, request.values));
    if (!request || !choice) return false;
    if (choice === 'own') return saveOwnDosing(medication, request);
    const fields = getChangedFields(medication, request.details);
    const count = createCount(typedRequest);
    return reportWrite(updateMedication(binderStore, medication.id, fields, count));
  };

  return async ({ schedule, instructions, quantityOnHand, ...details }) => {
    const needsUniqueName = !isStoppedWithoutRestart(schedule);
    if (needsUniqueName && !(await questions.confirmName(details.name, original))) return false;
    const request = { details, values: { instructions, schedule }, quantityOnHand };
    return original ? saveEditedMedication(original, request) : saveNewMedication(request);
  };
}
