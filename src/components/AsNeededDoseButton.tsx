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
import { requestConfirmation } from './requestConfirmation';
import { useAppNavigation } from './routes';
import { toRecordDoseResults, useDoseFeedback } from './useDoseFeedback';

export const AsNeededDoseButton = observer(function AsNeededDoseButton({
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

  const confirmAnotherDose = (recentDoses: DoseEvent[]) =>
    requestConfirmation(dialogs, {
      title: `${medication.name}: ${formatCount(recentDoses.length, 'dose')} in the last 24 hours`,
      message: recentDoses.map(describeDose).join('\n'),
      confirmLabel: 'Record another dose',
    });

  const recordDoseNow = async () => {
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
      onPress={() => void recordDoseNow()}
    />
  );
});
