import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { useComputed } from '../../components/useComputed';
import { findAwayPeriodAt } from '../../domain/awayPeriod';
import { formatDoseTime } from '../../domain/doseText';
import { formatMedicationName } from '../../domain/medicationName';
import { joinDetails } from '../../domain/text';
import type { TimeDisplay } from '../../domain/timeFormat';
import type { DeviceMonitor } from '../../services/DeviceMonitor';
import { getRemoteZoneLabel } from '../../services/timeDisplay';
import type { BinderStore } from '../../store/BinderStore';
import { listNextDoses } from '../../store/doseOverview';
import { Icon } from '../../ui/Icon';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CardPanel } from './CardPanel';

function describeNextDose(binderStore: BinderStore, device: DeviceMonitor, display: TimeDisplay) {
  const [dose, ...otherDoses] = listNextDoses(binderStore, device.nowMs);
  if (!dose) {
    const isAway = findAwayPeriodAt(binderStore.listRecords('awayPeriod'), device.nowMs) !== null;
    return { caption: 'Next dose', title: isAway ? 'None while away' : 'None scheduled' };
  }
  const { name } = dose.medication;
  return {
    caption: joinDetails([
      dose.status === 'due' ? 'Dose due' : 'Next dose',
      formatDoseTime(dose, display.today, display),
      getRemoteZoneLabel(binderStore, device),
    ]),
    title:
      otherDoses.length > 0
        ? `${name} and ${otherDoses.length} more`
        : formatMedicationName(name, dose.strength),
  };
}

export const NextDoseSummary = observer(function NextDoseSummary() {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const { isLargeText } = useTheme();
  const { caption, title } = useComputed(
    useCallback(
      () => describeNextDose(binderStore, device, display),
      [binderStore, device, display],
    ),
  );
  if (binderStore.isArchived) return null;

  return (
    <CardPanel>
      <HorizontalStack accessible gap="md">
        {!isLargeText && <Icon icon={Clock} color="accent" size={24} />}
        <View style={{ flex: 1 }}>
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
          <Text variant="bodyStrong">{title}</Text>
        </View>
      </HorizontalStack>
    </CardPanel>
  );
});
