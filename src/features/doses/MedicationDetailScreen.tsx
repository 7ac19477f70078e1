import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { CallButton } from '../../components/CallButton';
import { ConflictNotice } from '../../components/ConflictNotice';
import { GiveNowButton } from '../../components/GiveNowButton';
import { MedicationActions } from '../../components/MedicationActions';
import { useAppNavigation, type RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import type { Medication } from '../../domain/records';
import { describeSchedule } from '../../domain/scheduleText';
import { getLocalDateTime } from '../../domain/time';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { HorizontalStack } from '../../ui/Stack';
import { HistorySection } from './HistorySection';
import { InventoryCard } from './InventoryCard';
import { MedicationHeader } from './MedicationHeader';
import { MissingMedication } from './MissingMedication';
import { RecentDaysSection } from './RecentDaysSection';

const CONTACT_ROLES = [
  { label: 'Pharmacy', fieldName: 'pharmacyId', icon: Store, tone: 'accent' },
  { label: 'Prescriber', fieldName: 'prescriberId', icon: Stethoscope, tone: 'blue' },
] as const;

const MedicationContacts = observer(function MedicationContacts({
  medication,
}: {
  medication: Medication;
}) {
  const binderStore = useBinderStore();
  const rows = CONTACT_ROLES.flatMap(({ label, fieldName, icon, tone }) => {
    const contact = binderStore.findRecord('contact', medication[fieldName]);
    if (!contact) return [];
    return (
      <Row
        key={fieldName}
        title={contact.name}
        subtitle={label}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={contact.phone !== '' && <CallButton contact={contact} />}
      />
    );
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
  const scheduleText = describeSchedule(medication.schedule, now, display);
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
        <HorizontalStack overflow="stack" gap="lg">
          <GiveNowButton medication={medication} />
          <TextButton
            label="Record an earlier dose"
            onPress={() => navigation.navigate('AsNeededDoseForm', { binderId, medicationId })}
          />
        </HorizontalStack>
      )}
      {scheduleText.status !== 'stopped' && <InventoryCard medication={medication} />}
      <MedicationContacts medication={medication} />
      <RecentDaysSection medication={medication} />
      <HistorySection medication={medication} />
      <MedicationActions medication={medication} />
    </Screen>
  );
});
