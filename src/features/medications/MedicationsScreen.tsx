import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { AddButton } from '../../components/AddButton';
import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useTabScreenProps } from '../../components/useTabScreenProps';
import type { Medication } from '../../domain/records';
import { getMedicationGroups } from '../../store/medications';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { MedicationRow } from './MedicationRow';
import { ReviewLink } from './ReviewLink';

const INITIAL_STOPPED_COUNT = 5;

interface MedicationSectionProps {
  title: string;
  medications: Medication[];
  action?: ReactNode;
}

function MedicationSection({ medications, ...header }: MedicationSectionProps) {
  if (medications.length === 0) return null;
  return (
    <Section {...header}>
      <RowGroup>
        {medications.map((medication) => (
          <MedicationRow key={medication.id} medication={medication} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Stopped medications accumulate for years, so a long list renders only on request. */
function StoppedSection({ medications }: { medications: Medication[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isShortened = !isExpanded && medications.length > INITIAL_STOPPED_COUNT;
  return (
    <MedicationSection
      title="Stopped"
      medications={isShortened ? medications.slice(0, INITIAL_STOPPED_COUNT) : medications}
      action={
        isShortened && (
          <TextButton
            label={`Show all ${medications.length}`}
            accessibilityLabel={`Show all ${medications.length} stopped medications`}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    />
  );
}

export const MedicationsScreen = observer(function MedicationsScreen() {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { scheduled, asNeeded, stopped } = getMedicationGroups(
    binderStore,
    useServices().device.nowMs,
  );
  const { binderId, canEdit, binder } = binderStore;
  const openNewForm = () => navigation.navigate('MedicationForm', { binderId });
  const screenProps = useTabScreenProps(
    canEdit && <AddButton label="Add medication" onPress={openNewForm} />,
  );

  if (scheduled.length + asNeeded.length + stopped.length === 0) {
    return (
      <Screen title="Meds" {...screenProps}>
        <EmptyState
          icon={Pill}
          title="No medications yet"
          message={
            canEdit
              ? `Add what ${binder.name} takes and everyone will see what is due, what was given and when to refill.`
              : `When someone adds what ${binder.name} takes, it will show here.`
          }
          action={
            canEdit ? { label: 'Add a medication', icon: Plus, onPress: openNewForm } : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <Screen title="Meds" {...screenProps}>
      <TimeZoneNote />
      <MedicationSection title="Scheduled" medications={scheduled} />
      <MedicationSection title="As needed" medications={asNeeded} />
      {canEdit && <ReviewLink />}
      <StoppedSection medications={stopped} />
    </Screen>
  );
});
