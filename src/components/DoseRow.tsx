import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { canUndoDose } from '../domain/doseOutcome';
import type { DoseKey } from '../domain/doseStatus';
import { formatMedicationName } from '../domain/medicationName';
import type { DoseEvent } from '../domain/records';
import { formatRelativeDate, formatShortTime } from '../domain/timeFormat';
import { findDayDose } from '../store/doses';
import { undoDose } from '../store/doseWrites';
import { Badge } from '../ui/Badge';
import { usePlatform } from '../ui/PlatformContext';
import { Row } from '../ui/Row';
import { HorizontalStack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { DoseControl } from './DoseControl';
import { describeDoseRow } from './doseRowText';
import { MedicationIcon } from './MedicationIcon';
import { useAppNavigation } from './routes';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';
import { useDoseRecording } from './useDoseRecording';
import { useWriteFeedback } from './useWriteFeedback';

const MISSED_BADGE = { tone: 'warning', icon: Clock } as const;
const OTHER_BADGE = { tone: 'neutral' } as const;

/** Each row derives its own state, so that a check-off renders no other row. */
function useDoseRowState({ medicationId, date, time }: DoseKey) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  return useComputed(
    useCallback(() => {
      const dose = findDayDose(binderStore, { medicationId, date, time }, device.nowMs);
      if (!dose) return null;
      const { memberId } = binderStore.access;
      const canUndo = dose.outcome !== null && canUndoDose(dose.outcome, memberId, device.nowMs);
      return { dose, canUndo, ...describeDoseRow(binderStore, dose, display) };
    }, [binderStore, display, device, medicationId, date, time]),
  );
}

export const DoseRow = observer(function DoseRow({
  isEarlierDay,
  ...doseKey
}: DoseKey & { isEarlierDay: boolean }) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { dialogs, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { confirmAndRecordDoses, openDoseForm } = useDoseRecording(isEarlierDay);
  const state = useDoseRowState(doseKey);
  if (!state) return null;

  const { binderId, canEdit } = binderStore;
  const { dose, canUndo, summary, statusLabel, note, warnings } = state;
  const { medication, outcome, status } = dose;
  const title = formatMedicationName(medication.name, dose.strength);
  const dateText = dose.date === display.today ? '' : `${formatRelativeDate(dose.date, display)}, `;
  const timeLabel = dateText + formatShortTime(dose.time, display);

  const openDetails = () => {
    if (!canEdit)
      navigation.navigate('MedicationDetail', { binderId, medicationId: medication.id });
    else if (outcome)
      navigation.navigate('DoseCorrectionForm', { binderId, doseEventId: outcome.id });
    else openDoseForm([dose]);
  };

  // Asking first keeps a double tap from undoing the check-off that its first tap made.
  const offerUndo = async (event: DoseEvent) => {
    const choice = await dialogs.showActionSheet({
      title,
      message: summary,
      actions: [
        { value: 'undo', label: event.status === 'given' ? 'Undo check-off' : 'Undo skip' },
        { value: 'edit', label: 'Change time or add a note' },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === 'edit') openDetails();
    if (choice === 'undo' && reportWrite(undoDose(binderStore, event.id))) {
      toasts.show({ message: `${medication.name} is no longer recorded as ${event.status}.` });
    }
  };

  const handleControlPress = () => {
    if (!outcome) confirmAndRecordDoses([dose]);
    else if (canUndo) void offerUndo(outcome);
    else openDetails();
  };

  return (
    <Row
      title={title}
      accessibilityLabel={[title, timeLabel, statusLabel, summary, note, ...warnings]
        .filter(Boolean)
        .join(', ')}
      leading={<MedicationIcon medication={medication} />}
      onPress={openDetails}
      trailing={
        canEdit && (
          <DoseControl
            status={status}
            doseLabel={`${medication.name}, ${timeLabel}`}
            canUndo={canUndo}
            onPress={handleControlPress}
          />
        )
      }
    >
      <HorizontalStack overflow="wrap" style={{ rowGap: SPACING.xs }}>
        {statusLabel !== null && (
          <Badge label={statusLabel} {...(status === 'missed' ? MISSED_BADGE : OTHER_BADGE)} />
        )}
        <Text
          variant={status === 'given' ? 'secondaryStrong' : 'secondary'}
          color={status === 'given' ? 'accent' : 'textSecondary'}
        >
          {summary}
        </Text>
      </HorizontalStack>
      {note !== '' && (
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
      )}
      {warnings.map((warning) => (
        <Text key={warning} variant="secondaryStrong" color="warning">
          {warning}
        </Text>
      ))}
    </Row>
  );
});
