import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import { MedicationIcon } from '../../components/MedicationIcon';
import { useAppNavigation } from '../../components/routes';
import { useScheduleActions } from '../../components/useScheduleActions';
import { formatMedicationName } from '../../domain/medicationName';
import type { ReviewItem } from '../../domain/medicationReview';
import { formatLastDosing } from '../../domain/scheduleText';
import type { LocalDateTime } from '../../domain/time';
import { describeMedication } from '../../store/medicationText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const DECISION_BADGES = {
  changed: { label: 'Changed', tone: 'blue' },
  added: { label: 'Added', tone: 'accent' },
  stopped: { label: 'Stopped', tone: 'neutral' },
} as const;

interface ReviewCardProps extends ReviewItem {
  now: LocalDateTime;
  onToggleKeep: () => void;
}

export const ReviewCard = observer(function ReviewCard({
  medication,
  decision,
  now,
  onToggleKeep,
}: ReviewCardProps) {
  const binderStore = useBinderStore();
  const { binderId, canEdit } = binderStore;
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { stopMedication, restartMedication } = useScheduleActions(medication);
  const { id, name, schedule } = medication;
  const { step, notes, instructions } = describeMedication(binderStore, medication, now, display);
  const title = formatMedicationName(name, step.strength);
  const isStopped = decision === 'stopped';
  const isKept = decision === 'kept';
  const lines = [
    formatLastDosing(schedule, now, display),
    instructions,
    ...(isStopped ? [] : notes),
  ];

  const getButtonProps = (label: string, onPress: () => void) =>
    ({
      label,
      accessibilityLabel: `${label} ${title}`,
      variant: 'secondary',
      isCompact: true,
      style: !isLargeText && styles.fill,
      onPress,
    }) as const;
  const openForm = () => navigation.navigate('MedicationForm', { binderId, medicationId: id });

  return (
    <Card>
      <HorizontalStack gap="md">
        {!isLargeText && <MedicationIcon medication={medication} isStopped={isStopped} />}
        <VerticalStack gap="xs" style={styles.fill}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {lines.filter(Boolean).join('\n')}
          </Text>
          {decision !== null && !isKept && <Badge {...DECISION_BADGES[decision]} />}
        </VerticalStack>
      </HorizontalStack>
      <ConflictNotice targetId={id} />
      {canEdit && (
        <HorizontalStack overflow="stack">
          {decision === null && <Button {...getButtonProps('Keep', onToggleKeep)} />}
          {isKept && (
            <Button {...getButtonProps('Kept', onToggleKeep)} variant="primary" icon={Check} />
          )}
          {isStopped ? (
            <Button {...getButtonProps('Restart', () => void restartMedication('Restart'))} />
          ) : (
            <>
              <Button {...getButtonProps('Change', openForm)} />
              <Button {...getButtonProps('Stop', () => void stopMedication())} />
            </>
          )}
        </HorizontalStack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
