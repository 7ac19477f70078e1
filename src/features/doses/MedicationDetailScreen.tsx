import { observer } from 'mobx-react-lite';

import { AsNeededDoseButton } from '../../components/AsNeededDoseButton';
import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import { ContactRow } from '../../components/ContactRow';
import { useAppNavigation, type RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import type { Medication } from '../../domain/records';
import { getLocalDateTime } from '../../domain/time';
import { describeMedication } from '../../store/medicationText';
import { Button, TextButton } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { HistorySection } from './HistorySection';
import { InventoryCard } from './InventoryCard';
import { MedicationActions } from './MedicationActions';
import { MedicationHeader } from './MedicationHeader';
import { MissingMedication } from './MissingMedication';
import { RecentDaysSection } from './RecentDaysSection';

const CONTACT_ROLES = [
  { label: 'Pharmacy', fieldName: 'pharmacyId' },
  { label: 'Prescriber', fieldName: 'prescriberId' },
] as const;

const MedicationContacts = observer(function MedicationContacts({
  medication,
}: {
  medication: Medication;
}) {
  const binderStore = useBinderStore();
  const rows = CONTACT_ROLES.flatMap(({ label, fieldName }) => {
    const contact = binderStore.findRecord('contact', medication[fieldName]);
    return contact ? <ContactRow key={fieldName} contact={contact} role={label} /> : [];
  });
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
});

export const MedicationDetailScreen = observer(function MedicationDetailScreen({
  route,
}: RouteProps<'MedicationDetail'>) {
  const { binderId, medicationId } = route.params;
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { device } = useServices();
  const medication = binderStore.findRecord('medication', medicationId);
  if (!medication) return <MissingMedication />;

  const { canEdit } = binderStore;
  const now = getLocalDateTime(device.nowMs, display.timeZone);
  const scheduleText = describeMedication(binderStore, medication, now, display);
  const isAsNeeded = scheduleText.status === 'active' && scheduleText.step.kind === 'asNeeded';

  return (
    <Screen
      barRight={
        canEdit && (
          <TextButton
            label="Edit"
            accessibilityLabel={`Edit ${medication.name}`}
            isInBar
            onPress={() => navigation.navigate('MedicationForm', { binderId, medicationId })}
          />
        )
      }
    >
      <MedicationHeader medication={medication} scheduleText={scheduleText} />
      <ConflictNotice targetId={medicationId} />
      {canEdit && isAsNeeded && (
        <Card>
          <AsNeededDoseButton medication={medication} variant="primary" />
          <Button
            variant="secondary"
            isCompact
            label="Record an earlier dose"
            onPress={() => navigation.navigate('AsNeededDoseForm', { binderId, medicationId })}
          />
        </Card>
      )}
      {scheduleText.status !== 'stopped' && <InventoryCard medication={medication} />}
      <MedicationContacts medication={medication} />
      <RecentDaysSection medication={medication} />
      <HistorySection medication={medication} />
      <MedicationActions medication={medication} />
    </Screen>
  );
});
