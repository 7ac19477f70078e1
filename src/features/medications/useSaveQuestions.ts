import { compareStructural } from 'mobx';
import { Keyboard } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { requestConfirmation } from '../../components/requestConfirmation';
import { deferInstructions, type InstructionValues } from '../../domain/medicationInstructionEdit';
import { formatQuantity } from '../../domain/quantity';
import type { Medication } from '../../domain/records';
import type { Schedule } from '../../domain/records/medication';
import type { Quantity } from '../../domain/refillForecast';
import { isStoppedAt } from '../../domain/schedule';
import type { ScheduleDraft } from '../../domain/scheduleDraft';
import { describeSchedulePreview, listReplacedChanges } from '../../domain/scheduleSentence';
import { formatSchedule } from '../../domain/scheduleText';
import type { ScheduleValues } from '../../domain/scheduleValues';
import { compareNames } from '../../domain/text';
import type { LocalDateTime } from '../../domain/time';
import { formatShortDate } from '../../domain/timeFormat';
import { listMedicationsWithName } from '../../store/medications';
import { usePlatform } from '../../ui/PlatformContext';

const CANCEL_LABEL = 'Keep editing';

interface DraftSource {
  getNow: () => LocalDateTime;
  getStoredSchedule: () => Schedule;
  createDraft: (values: ScheduleValues) => ScheduleDraft;
}

/** Each question resolves to null or false when the user goes back to the form. */
interface SaveQuestions {
  confirmName: (name: string, original: Medication | null) => Promise<boolean>;
  confirmHiddenPreview: (values: ScheduleValues) => Promise<boolean>;
  confirmDiscardedChanges: (values: ScheduleValues) => Promise<boolean>;
  confirmReplacedInstructions: (storedInstructions: string) => Promise<boolean>;
  chooseUpcomingChanges: (values: ScheduleValues) => Promise<ScheduleValues | null>;
  chooseInstructionsStart: (
    values: InstructionValues,
    previousInstructions: string,
  ) => Promise<InstructionValues | null>;
  chooseSupply: (
    supply: Quantity,
    previousStrength: string,
    strength: string,
  ) => Promise<'keep' | 'recount' | null>;
  chooseSchedule: (
    seenSchedule: Schedule,
    hasEditedInstructions: boolean,
  ) => Promise<'own' | 'stored' | null>;
}

export function useSaveQuestions(source: DraftSource): SaveQuestions {
  const { getNow, getStoredSchedule, createDraft } = source;
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { clock, dialogs } = usePlatform();

  const confirmSave = (title: string, lines: string[], confirmLabel: string) =>
    requestConfirmation(dialogs, {
      title,
      message: lines.join('\n'),
      confirmLabel,
      cancelLabel: CANCEL_LABEL,
    });

  const questions: SaveQuestions = {
    async confirmName(name, original) {
      const isListed = original && !isStoppedAt(original.schedule, getNow());
      if (isListed && compareNames(original.name, name) === 0) return true;
      const lines = listMedicationsWithName(binderStore, name, clock.getNow()).map(({ schedule }) =>
        formatSchedule(schedule, getNow(), display),
      );
      return (
        lines.length === 0 || confirmSave(`${name} is already on the list`, lines, 'Keep both')
      );
    },

    /** The keyboard covers the schedule preview, so saving while typing shows it in an alert. */
    async confirmHiddenPreview(values) {
      const draft = createDraft(values);
      if (draft.kind !== 'changed' || !Keyboard.isVisible()) return true;
      Keyboard.dismiss();
      const { schedule, editStart } = draft;
      const { sentence, notes } = describeSchedulePreview(schedule, getNow(), editStart, display);
      return confirmSave('Save this schedule?', [sentence, ...notes], 'Save schedule');
    },

    async confirmDiscardedChanges(values) {
      const draft = createDraft(values);
      if (draft.kind !== 'changed' || !draft.hasDiscardedChange) return true;
      const lines = listReplacedChanges(getStoredSchedule(), draft.schedule, getNow(), display);
      return confirmSave('This replaces a coming change', lines, 'Replace it');
    },

    confirmReplacedInstructions: (storedInstructions) =>
      confirmSave(
        'Someone else just changed the instructions',
        [storedInstructions || 'They removed them.'],
        'Replace them with mine',
      ),

    /** A stored later dosing would undo an edit of the dosing in force, so the user decides. */
    async chooseUpcomingChanges(values) {
      const draft = createDraft(values);
      const newDosings = values.laterDosings.filter(({ isStored }) => !isStored);
      const hasStoredDosings = newDosings.length < values.laterDosings.length;
      if (draft.kind !== 'changed' || draft.editStart === null || !hasStoredDosings) return values;
      const { schedule, editStart } = draft;
      const { upcomingChanges } = describeSchedulePreview(schedule, getNow(), editStart, display);
      if (upcomingChanges.length === 0) return values;
      const choice = await dialogs.showAlert({
        title: 'Keep the changes that come later?',
        message: ['Your edit lasts only until the next one:', ...upcomingChanges].join('\n'),
        actions: [
          { value: 'replace', label: 'Replace the later doses' },
          { value: 'keep', label: 'Keep the later doses' },
        ],
        cancelLabel: CANCEL_LABEL,
      });
      if (choice === null) return null;
      return choice === 'keep' ? values : { ...values, laterDosings: newDosings };
    },

    /** Instructions that were edited together with only a later dosing may be meant for it. */
    async chooseInstructionsStart(values, previousInstructions) {
      const [changeDate] = values.schedule.laterDosings
        .filter(({ instructions }) => instructions === null)
        .map(({ start }) => start.date)
        .sort();
      if (!changeDate || createDraft(values.schedule).kind !== 'changed') return values;
      const choice = await dialogs.showAlert({
        title: 'When do the new instructions start?',
        message: values.instructions,
        actions: [
          { value: 'later', label: `With the change on ${formatShortDate(changeDate, display)}` },
          { value: 'now', label: 'Now' },
        ],
        cancelLabel: CANCEL_LABEL,
      });
      if (choice === null) return null;
      return choice === 'now' ? values : deferInstructions(values, previousInstructions);
    },

    chooseSupply: ({ quantityThousandths, unit }, previousStrength, strength) =>
      dialogs.showAlert({
        title: `Is there a new supply of ${strength}?`,
        message: `The count on hand is ${formatQuantity(quantityThousandths, unit)} of ${previousStrength}.`,
        actions: [
          { value: 'recount', label: 'Count the new supply later' },
          { value: 'keep', label: 'Same supply, keep the count' },
        ],
        cancelLabel: CANCEL_LABEL,
      }),

    /** Asks again if the stored schedule changes while the question is open. */
    async chooseSchedule(seenSchedule, hasEditedInstructions) {
      const storedSchedule = getStoredSchedule();
      if (compareStructural(storedSchedule, seenSchedule)) return 'own';
      const note = hasEditedInstructions ? '\nKeeping theirs also keeps their instructions.' : '';
      const choice = await dialogs.showAlert({
        title: 'Someone else just changed this schedule',
        message: formatSchedule(storedSchedule, getNow(), display) + note,
        actions: [
          { value: 'stored', label: 'Keep their schedule' },
          { value: 'own', label: 'Replace it with mine', isDestructive: true },
        ],
        cancelLabel: CANCEL_LABEL,
      });
      return choice === 'own'
        ? questions.chooseSchedule(storedSchedule, hasEditedInstructions)
        : choice;
    },
  };
  return questions;
}
