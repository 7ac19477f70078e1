import { observer } from 'mobx-react-lite';

import { findAsNeededQuantity } from '../domain/doseAsNeeded';
import { formatDoseQuantity } from '../domain/doseText';
import type { DoseEvent, Medication } from '../domain/records';
import { getDisplayedStep } from '../domain/schedule';
import { capitalizeFirst, formatCount, joinDetails } from '../domain/text';
import { getLocalDateTime } from '../domain/time';
import { formatRelativeInstant } from '../domain/timeFormat';
import { listRecentGivenDoses } from '../store/doses';
import { recordAsNeededDose } from '../store/doseWrites';
import { Button } from '../ui/Button';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { useAppNavigation } from './routes';
import { toRecordDoseResults, useDoseFeedback } from './useDoseFeedback';

export const GiveNowButton = observer(function GiveNowButton({
  medication,
  variant = 'secondary',
}: {
  medication: Medication;
  variant?: 'primary' | 'secondary';
}) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { clock, dialogs } = usePlatform();
  const reportDoses = useDoseFeedback();
  if (!binderStore.canEdit) return null;

  const describeDose = (event: DoseEvent) =>
    joinDetails([
      capitalizeFirst(formatRelativeInstant(event.givenAt, display)),
      formatDoseQuantity(event),
      binderStore.getMemberName(event.givenBy),
    ]);

  const confirmAnotherDose = async (recentDoses: DoseEvent[]) => {
    const choice = await dialogs.showAlert({
      title: `${medication.name}: ${formatCount(recentDoses.length, 'dose')} in the last 24 hours`,
      message: recentDoses.map(describeDose).join('\n'),
      actions: [{ value: 'record', label: 'Record another dose' }],
      cancelLabel: 'Cancel',
    });
    return choice === 'record';
  };

  const giveNow = async () => {
    const recentDoses = listRecentGivenDoses(binderStore, medication.id, clock.getNow());
    if (recentDoses.length > 0 && !(await confirmAnotherDose(recentDoses))) return;
    const now = getLocalDateTime(clock.getNow(), display.timeZone);
    if (findAsNeededQuantity(getDisplayedStep(medication.schedule, now)) === null) {
      const { binderId } = binderStore;
      navigation.navigate('AsNeededDoseForm', { binderId, medicationId: medication.id });
    } else {
      reportDoses(toRecordDoseResults(recordAsNeededDose(binderStore, medication)));
    }
  };

  return (
    <Button
      label="Give now"
      accessibilityLabel={`Give now: ${medication.name}`}
      variant={variant}
      isCompact
      onPress={() => void giveNow()}
    />
  );
});
