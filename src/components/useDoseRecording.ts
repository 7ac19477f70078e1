import { getDoseKey, isDoseEarly, isDoseMissed, type DayDose } from '../domain/doseStatus';
import { formatDoseTime } from '../domain/doseText';
import { formatList } from '../domain/text';
import { needsDoseForm } from '../store/doseCautions';
import { recordDoses, type DoseDetails } from '../store/doseWrites';
import { isCountedAfterDose } from '../store/inventory';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { requestConfirmation } from './requestConfirmation';
import { useAppNavigation } from './routes';
import { useDoseFeedback } from './useDoseFeedback';

interface DoseRecording {
  /** Records `doses`, which share one time, after any needed confirmation or time prompt. */
  confirmAndRecordDoses: (doses: DayDose[]) => void;
  openDoseForm: (doses: DayDose[]) => void;
}

/** `isEarlierDay` is true in a list of a past day, where the doses were not given just now. */
export function useDoseRecording(isEarlierDay: boolean): DoseRecording {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { clock, dialogs } = usePlatform();
  const reportDoses = useDoseFeedback();

  const saveDoses = (doses: DayDose[], details?: DoseDetails) =>
    reportDoses(recordDoses(binderStore, doses, details));

  const openDoseForm = (doses: DayDose[]) =>
    navigation.navigate('ScheduledDoseForm', {
      binderId: binderStore.binderId,
      doseKeys: doses.map(getDoseKey),
      initialGivenAt: isEarlierDay ? doses[0]?.scheduledAt : undefined,
    });

  const formatNames = (doses: DayDose[]) => formatList(doses.map((dose) => dose.medication.name));

  const confirmEarlyDoses = async (doses: DayDose[], firstDose: DayDose) => {
    const isConfirmed = await requestConfirmation(dialogs, {
      title: `Not due until ${formatDoseTime(firstDose, display.today, display)}`,
      message: `Record ${formatNames(doses)} as given now?`,
      confirmLabel: 'Record as given',
    });
    if (isConfirmed) saveDoses(doses);
  };

  const chooseGivenTime = async (doses: DayDose[], firstDose: DayDose) => {
    const countedDoses = doses.filter((dose) => isCountedAfterDose(binderStore, dose));
    const choice = await dialogs.showActionSheet({
      title: doses.length > 1 ? 'When were they given?' : 'When was it given?',
      message:
        countedDoses.length > 0
          ? `The count of ${formatNames(countedDoses)} was made after this dose was due. The time keeps it right.`
          : formatNames(doses),
      actions: [
        { value: 'now', label: 'Just now' },
        {
          value: 'onTime',
          label: `When due, ${formatDoseTime(firstDose, display.today, display)}`,
        },
        { value: 'other', label: 'Another time' },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === 'now') saveDoses(doses);
    if (choice === 'onTime') saveDoses(doses, { givenAt: firstDose.scheduledAt });
    if (choice === 'other') openDoseForm(doses);
  };

  const confirmAndRecordDoses = (doses: DayDose[]) => {
    const [firstDose] = doses;
    if (!firstDose) return;
    const nowMs = clock.getNow();
    const needsTime =
      isEarlierDay ||
      isDoseMissed(firstDose.scheduledAt, nowMs) ||
      doses.some((dose) => dose.scheduledAt <= nowMs && isCountedAfterDose(binderStore, dose));

    if (needsDoseForm(binderStore, firstDose)) openDoseForm(doses);
    else if (isDoseEarly(firstDose.scheduledAt, nowMs)) void confirmEarlyDoses(doses, firstDose);
    else if (needsTime) void chooseGivenTime(doses, firstDose);
    else saveDoses(doses);
  };

  return { confirmAndRecordDoses, openDoseForm };
}
