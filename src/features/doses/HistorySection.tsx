import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import type { Medication } from '../../domain/records';
import { listMedicationHistory } from '../../store/doseHistory';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { HistoryRow } from './HistoryRow';

const PREVIEW_ENTRY_COUNT = 5;

export const HistorySection = observer(function HistorySection({
  medication,
}: {
  medication: Medication;
}) {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { device } = useServices();
  const entries = listMedicationHistory(
    binderStore,
    medication,
    device.nowMs,
    PREVIEW_ENTRY_COUNT + 1,
  );
  const openHistory = () =>
    navigation.navigate('MedicationHistory', {
      binderId: binderStore.binderId,
      medicationId: medication.id,
    });

  return (
    <Section
      title="History"
      action={
        entries.length > PREVIEW_ENTRY_COUNT && (
          <TextButton label="See all" accessibilityLabel="See all history" onPress={openHistory} />
        )
      }
    >
      <RowGroup>
        {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <Row title="Nothing recorded yet" subtitle="Doses and refills show here." />
        )}
      </RowGroup>
      <TimeZoneNote />
    </Section>
  );
});
