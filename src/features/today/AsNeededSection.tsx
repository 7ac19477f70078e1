import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { AsNeededDoseButton } from '../../components/AsNeededDoseButton';
import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { MedicationIcon } from '../../components/MedicationIcon';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useComputed } from '../../components/useComputed';
import { findAsNeededQuantity } from '../../domain/doseAsNeeded';
import { formatDoseDirections, formatEventTime } from '../../domain/doseText';
import type { Medication } from '../../domain/records';
import { getDisplayedStep } from '../../domain/schedule';
import { joinDetails, NO_BREAK_SPACE } from '../../domain/text';
import { getLocalDateTime } from '../../domain/time';
import { listAsNeededMedications } from '../../store/doseOverview';
import { findLastGivenDose } from '../../store/doses';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const AsNeededRow = observer(function AsNeededRow({ medication }: { medication: Medication }) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { binderId, canEdit } = binderStore;
  const now = getLocalDateTime(device.nowMs, display.timeZone);
  const step = getDisplayedStep(medication.schedule, now);
  const quantity = { quantityThousandths: findAsNeededQuantity(step), unit: step.unit };
  const directions = joinDetails([step.strength, formatDoseDirections(quantity, medication, now)]);
  const lastDose = findLastGivenDose(binderStore, medication.id);
  const lastDoseText = lastDose
    ? `Last given ${formatEventTime(lastDose, display.today, display)} by${NO_BREAK_SPACE}${binderStore.getMemberName(lastDose.givenBy)}`
    : 'No dose recorded yet';

  return (
    <Row
      title={medication.name}
      subtitle={directions}
      accessibilityLabel={`${medication.name}, ${directions}, ${lastDoseText}`}
      leading={<MedicationIcon medication={medication} />}
      trailing={canEdit && <AsNeededDoseButton medication={medication} />}
      onPress={() =>
        navigation.navigate('MedicationDetail', { binderId, medicationId: medication.id })
      }
    >
      <Text variant="secondary" color="textSecondary">
        {lastDoseText}
      </Text>
    </Row>
  );
});

export const AsNeededSection = observer(function AsNeededSection() {
  const binderStore = useBinderStore();
  const { device } = useServices();
  const medications = useComputed(
    useCallback(() => listAsNeededMedications(binderStore, device.nowMs), [binderStore, device]),
  );
  if (medications.length === 0 || binderStore.isArchived) return null;
  return (
    <Section title="As needed">
      <RowGroup>
        {medications.map((medication) => (
          <AsNeededRow key={medication.id} medication={medication} />
        ))}
      </RowGroup>
    </Section>
  );
});
