import { compareStructural } from 'mobx';

import {
  embedInstructions,
  normalizeInstructions,
  type InstructionFields,
} from '../domain/medicationInstructions';
import type { Medication } from '../domain/records';
import type { Schedule } from '../domain/records/medication';
import {
  listReplacedSteps,
  needsRestartForm,
  pauseSchedule,
  restartSchedule,
  stopSchedule,
} from '../domain/scheduleEdit';
import { listReplacedChanges } from '../domain/scheduleSentence';
import { describeSchedule, formatSchedule } from '../domain/scheduleText';
import { getLocalDateTime, type LocalDateTime } from '../domain/time';
import { listMedicationsWithName } from '../store/medications';
import { updateMedication } from '../store/medicationWrites';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { useAppNavigation } from './routes';
import { useWriteFeedback } from './useWriteFeedback';

interface ScheduleActions {
  /** Each action asks for confirmation first. */
  stopMedication: () => Promise<void>;
  pauseMedication: () => Promise<void>;
  restartMedication: (verb: 'Resume' | 'Restart') => Promise<void>;
}

type EditSchedule = (schedule: Schedule, now: LocalDateTime) => Schedule | null;

export function useScheduleActions({
  id,
  name,
  schedule,
  instructions,
}: Medication): ScheduleActions {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { clock, dialogs, haptics, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const getNow = () => getLocalDateTime(clock.getNow(), binderStore.timeZone);

  const openForm = (intent: 'pause' | 'restart') =>
    navigation.navigate('MedicationForm', {
      binderId: binderStore.binderId,
      medicationId: id,
      intent,
    });

  const formatStopMessage = () => {
    const message =
      'It will have no more doses and won’t be on the emergency page. Its history stays.';
    const now = getNow();
    const lines = listReplacedChanges(schedule, stopSchedule(schedule, now), now, display);
    return lines.length === 0 ? message : `${message}\n\nThis replaces:\n${lines.join('\n')}`;
  };

  const formatRestartMessage = (restartedSchedule: Schedule, now: LocalDateTime) => {
    const endNote = restartedSchedule.at(-1)?.kind === 'stopped' ? [] : ['It has no last day.'];
    const duplicateNotes = listMedicationsWithName(binderStore, name, clock.getNow())
      .filter((other) => other.id !== id)
      .map((other) => `Already on the list: ${formatSchedule(other.schedule, now, display)}`);
    return [formatSchedule(restartedSchedule, now, display), ...endNote, ...duplicateNotes].join(
      '\n',
    );
  };

  const replaceSchedule = (expected: InstructionFields, replacement: InstructionFields) => {
    const latest = binderStore.findRecord('medication', id) ?? expected;
    const isUnchanged =
      compareStructural(latest.schedule, expected.schedule) &&
      latest.instructions === expected.instructions;
    if (!isUnchanged) {
      const message = `Not saved. Someone just changed the schedule for ${name}. Check it, then try again.`;
      toasts.show({ message, isError: true });
      return false;
    }
    return reportWrite(updateMedication(binderStore, id, replacement));
  };

  // Undo is the only way back to a taper's later steps, which a stop or a pause discards.
  const saveEdit = (editSchedule: EditSchedule, message: string) => {
    const previous = { instructions, schedule };
    const editedSchedule =
      editSchedule(embedInstructions(previous, instructions), getNow()) ?? schedule;
    const edited = normalizeInstructions({ instructions, schedule: editedSchedule });
    if (!replaceSchedule(previous, edited)) return;
    haptics.play('success');
    toasts.show({
      message,
      action: { label: 'Undo', onPress: () => replaceSchedule(edited, previous) },
    });
  };

  const stopMedication = async () => {
    const choice = await dialogs.showActionSheet({
      title: `Stop ${name}?`,
      message: formatStopMessage(),
      actions: [{ value: 'stop', label: 'Stop now', isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (choice === 'stop') saveEdit(stopSchedule, `${name} stopped.`);
  };

  const pauseMedication = async () => {
    const now = getNow();
    // A pause with no resume date would discard upcoming changes, so the form asks for its dates.
    if (listReplacedSteps(schedule, pauseSchedule(schedule, now), now).length > 0) {
      openForm('pause');
      return;
    }
    const choice = await dialogs.showActionSheet({
      title: `Pause ${name}?`,
      message: [
        'It will have no doses or reminders, and the emergency page will say it’s paused.',
        ...describeSchedule(pauseSchedule(schedule, now), now, display).upcomingChanges,
      ].join('\n'),
      actions: [
        { value: 'pause', label: 'Pause until I resume it' },
        { value: 'openForm', label: 'Choose dates' },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === 'pause') saveEdit(pauseSchedule, `${name} paused.`);
    if (choice === 'openForm') openForm('pause');
  };

  const restartMedication = async (verb: 'Resume' | 'Restart') => {
    const now = getNow();
    const restartedSchedule = restartSchedule(schedule, now);
    if (!restartedSchedule || needsRestartForm(restartedSchedule, now)) {
      openForm('restart');
      return;
    }
    const choice = await dialogs.showActionSheet({
      title: `${verb} ${name}?`,
      message: formatRestartMessage(restartedSchedule, now),
      actions: [
        { value: 'restart', label: `${verb} now` },
        { value: 'openForm', label: 'Change it first' },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === 'restart') saveEdit(restartSchedule, `${name} is back on the schedule.`);
    if (choice === 'openForm') openForm('restart');
  };

  return { stopMedication, pauseMedication, restartMedication };
}
