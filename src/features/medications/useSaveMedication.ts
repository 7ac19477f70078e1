import { compareStructural } from 'mobx';
import { Keyboard } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { requestConfirmation } from '../../components/requestConfirmation';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import type { MedicationDetails, ParsedMedicationValues } from '../../domain/medicationValues';
import type { Medication } from '../../domain/records';
import { getChangedFields } from '../../domain/records/editRecord';
import type { Schedule } from '../../domain/records/medication';
import type { Quantity } from '../../domain/refillForecast';
import { isStoppedAt } from '../../domain/schedule';
import { createScheduleDraft, type ScheduleBaseline } from '../../domain/scheduleDraft';
import { describeSchedulePreview, listReplacedChanges } from '../../domain/scheduleSentence';
import { formatSchedule } from '../../domain/scheduleText';
import { isStoppedWithoutRestart, type ScheduleValues } from '../../domain/scheduleValues';
import { compareNames } from '../../domain/text';
import { getLocalDateTime } from '../../domain/time';
import { listMedicationsWithName } from '../../store/medications';
import { createMedication, updateMedication } from '../../store/medicationWrites';
import { usePlatform } from '../../ui/PlatformContext';

interface SaveRequest {
  details: MedicationDetails;
  scheduleValues: ScheduleValues;
  count: Quantity | null;
}

/** `original` is the medication as the form opened it, or null for a new one. */
export function useSaveMedication(
  original: Medication | null,
  baseline: ScheduleBaseline,
): (values: ParsedMedicationValues) => Promise<boolean> {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { clock, dialogs, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const getNow = () => getLocalDateTime(clock.getNow(), display.timeZone);
  const getStoredSchedule = () =>
    binderStore.findRecord('medication', original?.id)?.schedule ?? baseline.schedule;
  const createDraft = (values: ScheduleValues) =>
    createScheduleDraft(values, baseline, getNow(), getStoredSchedule());

  const confirmSave = (title: string, lines: string[], confirmLabel: string) =>
    requestConfirmation(dialogs, {
      title,
      message: lines.join('\n'),
      confirmLabel,
      cancelLabel: 'Keep editing',
    });

  const confirmName = async (name: string) => {
    const isListed = original && !isStoppedAt(original.schedule, getNow());
    if (isListed && compareNames(original.name, name) === 0) return true;
    const lines = listMedicationsWithName(binderStore, name, clock.getNow()).map(({ schedule }) =>
      formatSchedule(schedule, getNow(), display),
    );
    return lines.length === 0 || confirmSave(`${name} is already on the list`, lines, 'Keep both');
  };

  /** The keyboard covers the schedule preview, so saving while typing shows it in an alert. */
  const confirmHiddenPreview = async (values: ScheduleValues) => {
    const draft = createDraft(values);
    if (draft.kind !== 'changed' || !Keyboard.isVisible()) return true;
    Keyboard.dismiss();
    const { sentence, notes } = describeSchedulePreview(
      draft.schedule,
      getNow(),
      draft.editStart,
      display,
    );
    return confirmSave('Save this schedule?', [sentence, ...notes], 'Save schedule');
  };

  const confirmDiscardedChanges = async (values: ScheduleValues) => {
    const draft = createDraft(values);
    if (draft.kind !== 'changed' || !draft.hasDiscardedChange) return true;
    const lines = listReplacedChanges(getStoredSchedule(), draft.schedule, getNow(), display);
    return confirmSave('This replaces a coming change', lines, 'Replace it');
  };

  /** A stored later dosing would undo an edit of the dosing in force, so the user decides. */
  const chooseUpcomingChanges = async (values: ScheduleValues): Promise<ScheduleValues | null> => {
    const draft = createDraft(values);
    const newDosings = values.laterDosings.filter(({ isStored }) => !isStored);
    const hasStoredDosings = newDosings.length < values.laterDosings.length;
    if (draft.kind !== 'changed' || draft.editStart === null || !hasStoredDosings) return values;
    const { upcomingChanges } = describeSchedulePreview(
      draft.schedule,
      getNow(),
      draft.editStart,
      display,
    );
    if (upcomingChanges.length === 0) return values;
    const choice = await dialogs.showAlert({
      title: 'Keep the changes that come later?',
      message: ['Your edit lasts only until the next one:', ...upcomingChanges].join('\n'),
      actions: [
        { value: 'replace', label: 'Replace the later doses' },
        { value: 'keep', label: 'Keep the later doses' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice === null) return null;
    return choice === 'keep' ? values : { ...values, laterDosings: newDosings };
  };

  /** Asks again if the stored schedule changes while the question is open. */
  const chooseSchedule = async (seenSchedule: Schedule): Promise<'own' | 'stored' | null> => {
    const storedSchedule = getStoredSchedule();
    if (compareStructural(storedSchedule, seenSchedule)) return 'own';
    const choice = await dialogs.showAlert({
      title: 'Someone else just changed this schedule',
      message: formatSchedule(storedSchedule, getNow(), display),
      actions: [
        { value: 'stored', label: 'Keep their schedule' },
        { value: 'own', label: 'Replace it with mine', isDestructive: true },
      ],
      cancelLabel: 'Keep editing',
    });
    return choice === 'own' ? chooseSchedule(storedSchedule) : choice;
  };

  const saveNewMedication = ({ details, scheduleValues, count }: SaveRequest) => {
    const draft = createDraft(scheduleValues);
    if (draft.kind !== 'changed') return false;
    return reportWrite(
      createMedication(binderStore, { ...details, schedule: draft.schedule }, count),
    );
  };

  const saveEditedMedication = async (medication: Medication, request: SaveRequest) => {
    const { details, count } = request;
    if (!(await confirmHiddenPreview(request.scheduleValues))) return false;
    const scheduleValues = await chooseUpcomingChanges(request.scheduleValues);
    if (!scheduleValues || !(await confirmDiscardedChanges(scheduleValues))) return false;
    const isScheduleEdited = createDraft(scheduleValues).kind !== 'unchanged';
    const choice = isScheduleEdited ? await chooseSchedule(baseline.schedule) : 'stored';
    if (choice === null) return false;

    // The draft is built after the last question, so that an edit never starts in the past.
    const draft = choice === 'own' ? createDraft(scheduleValues) : null;
    if (draft?.kind === 'invalid') return false;
    const changedDraft = draft?.kind === 'changed' ? draft : null;
    const fields = { ...getChangedFields(medication, details), schedule: changedDraft?.schedule };
    if (!reportWrite(updateMedication(binderStore, medication.id, fields, count))) return false;
    if (changedDraft?.editStart) {
      toasts.show({ message: `Saved. The change starts ${changedDraft.editStart}.` });
    }
    return true;
  };

  return async ({ schedule: scheduleValues, quantityOnHand, ...details }) => {
    if (!isStoppedWithoutRestart(scheduleValues) && !(await confirmName(details.name)))
      return false;
    const { unit } = scheduleValues.dosing;
    const count = quantityOnHand === null ? null : { quantityThousandths: quantityOnHand, unit };
    const request = { details, scheduleValues, count };
    return original ? saveEditedMedication(original, request) : saveNewMedication(request);
  };
}
