import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useRefillStatus } from '../../components/useRefillStatus';
import { formatQuantity } from '../../domain/quantity';
import type { InventoryAdjustment, Medication } from '../../domain/records';
import { formatRefillStatus, OUTDATED_COUNT_LABEL } from '../../domain/refillForecast';
import { capitalizeFirst } from '../../domain/text';
import { formatWeekdayDate } from '../../domain/timeFormat';
import { findOutdatedCountStrength } from '../../store/inventory';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** The bar is full at this many days beyond the medication's warning threshold. */
const FULL_BAR_EXTRA_DAY_COUNT = 23;

export const InventoryCard = observer(function InventoryCard({
  medication,
}: {
  medication: Medication;
}) {
  const binderStore = useBinderStore();
  const { binderId, canEdit } = binderStore;
  const { device } = useServices();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const status = useRefillStatus(medication);
  const openForm = (kind: InventoryAdjustment['kind']) =>
    navigation.navigate('InventoryForm', { binderId, medicationId: medication.id, kind });

  if (!status) {
    const countedStrength = findOutdatedCountStrength(binderStore, medication, device.nowMs);
    return (
      <RowGroup>
        <Row
          title={countedStrength === null ? 'Not counted yet' : OUTDATED_COUNT_LABEL}
          subtitle={
            countedStrength === null
              ? 'With a count, everyone can see when to refill.'
              : `The strength changed after the last count, of ${countedStrength}.`
          }
          trailing={
            canEdit && (
              <Button
                label="Add count"
                variant="secondary"
                isCompact
                onPress={() => openForm('count')}
              />
            )
          }
        />
      </RowGroup>
    );
  }

  const { quantityThousandths, unit, daysRemaining, runOutDate, isLow } = status;
  const statusLabel = formatRefillStatus(status);
  return (
    <Card>
      <HorizontalStack overflow="wrap" style={styles.heading}>
        <Text variant="heading">{capitalizeFirst(formatQuantity(quantityThousandths, unit))}</Text>
        {statusLabel === null ? (
          <Text variant="secondary" color="textSecondary">
            on hand
          </Text>
        ) : (
          <Badge label={statusLabel} tone={isLow ? 'warning' : 'accent'} icon={RefreshCw} />
        )}
      </HorizontalStack>
      {daysRemaining !== null && (
        <ProgressBar
          label="Supply left"
          fraction={daysRemaining / (medication.refillWarningDays + FULL_BAR_EXTRA_DAY_COUNT)}
          color={isLow ? 'warning' : 'accent'}
        />
      )}
      {runOutDate !== null && quantityThousandths > 0 && (
        <Text variant="secondary" color="textSecondary">
          Runs out {formatWeekdayDate(runOutDate, display)}
        </Text>
      )}
      {canEdit && (
        <HorizontalStack overflow="stack">
          <Button
            label="Add refill"
            isCompact
            style={styles.button}
            onPress={() => openForm('refill')}
          />
          <Button
            label="Recount"
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={() => openForm('count')}
          />
        </HorizontalStack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  button: { flexGrow: 1, minWidth: '45%' },
});
