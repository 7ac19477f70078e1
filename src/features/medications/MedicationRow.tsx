import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { AsNeededDoseButton } from '../../components/AsNeededDoseButton';
import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { MedicationIcon } from '../../components/MedicationIcon';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useRefillStatus } from '../../components/useRefillStatus';
import { formatMedicationName } from '../../domain/medicationName';
import type { Medication } from '../../domain/records';
import { formatRefillStatus, OUTDATED_COUNT_LABEL } from '../../domain/refillForecast';
import { formatLastDosing } from '../../domain/scheduleText';
import { joinDetails } from '../../domain/text';
import { getLocalDateTime } from '../../domain/time';
import { formatRelativeInstant } from '../../domain/timeFormat';
import { findLastGivenDose } from '../../store/doses';
import { findOutdatedCountStrength } from '../../store/inventory';
import { describeMedication } from '../../store/medicationText';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export const MedicationRow = observer(function MedicationRow({
  medication,
}: {
  medication: Medication;
}) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { nowMs } = useServices().device;
  const now = getLocalDateTime(nowMs, display.timeZone);
  const refillStatus = useRefillStatus(medication);
  const { step, status, amount, summary, statusNote, nextDoseNote, upcomingChanges } =
    describeMedication(binderStore, medication, now, display);

  const isAsNeeded = status === 'active' && step.kind === 'asNeeded';
  const lastDose = isAsNeeded ? findLastGivenDose(binderStore, medication.id) : null;
  // The Give now button narrows the row, so the strength moves to the second line.
  const title = isAsNeeded ? medication.name : formatMedicationName(medication.name, step.strength);
  const subtitle = {
    notStarted: summary,
    active: isAsNeeded ? joinDetails([step.strength, amount]) : summary,
    paused: formatLastDosing(medication.schedule, now, display),
    stopped: statusNote,
  }[status];
  const badgeLabel = status === 'stopped' ? null : statusNote;
  const notes = [
    lastDose && `Last given ${formatRelativeInstant(lastDose.givenAt, display)}`,
    nextDoseNote,
    upcomingChanges[0],
  ].filter(Boolean);
  const needsCount =
    status !== 'stopped' &&
    !binderStore.isArchived &&
    findOutdatedCountStrength(binderStore, medication, nowMs) !== null;
  const lowSupplyLabel = refillStatus?.isLow ? formatRefillStatus(refillStatus) : null;
  const refillLabel = needsCount ? OUTDATED_COUNT_LABEL : lowSupplyLabel;

  return (
    <Row
      title={title}
      subtitle={subtitle ?? undefined}
      accessibilityLabel={[title, badgeLabel, subtitle, ...notes, refillLabel]
        .filter(Boolean)
        .join(', ')}
      leading={<MedicationIcon medication={medication} isStopped={status === 'stopped'} />}
      trailing={isAsNeeded && binderStore.canEdit && <AsNeededDoseButton medication={medication} />}
      onPress={() =>
        navigation.navigate('MedicationDetail', {
          binderId: binderStore.binderId,
          medicationId: medication.id,
        })
      }
    >
      {notes.map((note) => (
        <Text key={note} variant="secondary" color="textSecondary">
          {note}
        </Text>
      ))}
      {Boolean(badgeLabel ?? refillLabel) && (
        <View style={styles.badges}>
          {badgeLabel !== null && (
            <Badge
              label={badgeLabel}
              tone="violet"
              icon={status === 'paused' ? Pause : undefined}
            />
          )}
          {refillLabel !== null && <Badge label={refillLabel} tone="warning" icon={RefreshCw} />}
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingTop: SPACING.xs },
});
