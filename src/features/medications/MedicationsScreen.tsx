import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { AddButton } from '../../components/AddButton';
import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useTabScreenProps } from '../../components/useTabScreenProps';
import type { Medication } from '../../domain/records';
import { getLocalDate } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { getMedicationGroups } from '../../store/medications';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/LinkRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { MedicationRow } from './MedicationRow';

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
  const [showsAll, setShowsAll] = useState(false);
  const isShortened = !showsAll && medications.length > INITIAL_STOPPED_COUNT;
  return (
    <MedicationSection
      title="Stopped"
      medications={isShortened ? medications.slice(0, INITIAL_STOPPED_COUNT) : medications}
      action={
        isShortened && (
          <TextButton
            label={`Show all ${medications.length}`}
            accessibilityLabel={`Show all ${medications.length} stopped medications`}
            onPress={() => setShowsAll(true)}
          />
        )
      }
    />
  );
}

const ReviewLink = observer(function ReviewLink() {
  const { binderId, profile } = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const reviewedDate =
    profile.medicationsReviewedAt === undefined
      ? null
      : getLocalDate(profile.medicationsReviewedAt, display.timeZone);
  return (
    <Section title="After a visit">
      <RowGroup>
        <LinkRow
          title="Review medications"
          subtitle={
            reviewedDate === null
              ? 'Keep, change or stop each one'
              : `Last reviewed ${formatDate(reviewedDate, display)}`
          }
          icon={ClipboardCheck}
          tone="accent"
          onPress={() => navigation.navigate('MedicationReview', { binderId })}
        />
      </RowGroup>
    </Section>
  );
});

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
