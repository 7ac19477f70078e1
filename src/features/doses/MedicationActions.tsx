import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { useScheduleActions } from '../../components/useScheduleActions';
import type { Medication } from '../../domain/records';
import { isStoppedAt } from '../../domain/schedule';
import { describeSchedule } from '../../domain/scheduleText';
import { getLocalDateTime } from '../../domain/time';
import { Button } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { usePlatform } from '../../ui/PlatformContext';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';

/** Pause or resume, stop or restart, and delete. Goes back one screen after a deletion. */
export const MedicationActions = observer(function MedicationActions({
  medication,
}: {
  medication: Medication;
}) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { dialogs } = usePlatform();
  const deleteRecord = useDeleteRecord();
  const { stopMedication, pauseMedication, restartMedication } = useScheduleActions(medication);
  if (!binderStore.canEdit) return null;

  const { id, name, schedule } = medication;
  const now = getLocalDateTime(device.nowMs, display.timeZone);
  const { status } = describeSchedule(schedule, now, display);
  const restartVerb = status === 'paused' ? 'Resume' : 'Restart';

  const deleteMedication = async () => {
    const choice = await dialogs.showActionSheet({
      title: `Delete ${name}?`,
      message: 'This also removes its dose history. A stopped medication keeps its history.',
      actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (choice && deleteRecord('medication', id, `${name} deleted`)) navigation.goBack();
  };

  const getButtonProps = (label: string) =>
    ({
      label,
      accessibilityLabel: `${label} ${name}`,
      variant: 'secondary',
      style: styles.button,
    }) as const;

  return (
    <VerticalStack gap="xs" style={styles.actions}>
      <HorizontalStack overflow="stack">
        {status === 'active' && (
          <Button
            {...getButtonProps('Pause')}
            icon={Pause}
            onPress={() => void pauseMedication()}
          />
        )}
        {(status === 'paused' || status === 'stopped') && (
          <Button
            {...getButtonProps(restartVerb)}
            icon={Play}
            onPress={() => void restartMedication(restartVerb)}
          />
        )}
        {!isStoppedAt(schedule, now) && (
          <Button
            {...getButtonProps('Stop')}
            icon={CircleStop}
            onPress={() => void stopMedication()}
          />
        )}
      </HorizontalStack>
      <DeleteButton
        label="Delete medication"
        accessibilityLabel={`Delete ${name}`}
        onPress={() => void deleteMedication()}
      />
    </VerticalStack>
  );
});

const styles = StyleSheet.create({
  actions: { paddingTop: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
