import House from 'lucide-react-native/icons/house';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import { AWAY_REASON_ICONS } from '../../components/awayReasonIcons';
import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { formatAwayStay, type AwayStay } from '../../domain/awayPeriod';
import { findOpenStay } from '../../store/awayStays';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FormSheet } from '../../ui/form/FormSheet';
import { Notice } from '../../ui/Notice';
import { usePlatform } from '../../ui/PlatformContext';
import { Footnote, Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { AwayTimeField } from './AwayTimeField';
import { useAwayForm } from './useAwayForm';

function ReturnTimeForm({ stay, onSaved }: { stay: AwayStay; onSaved: () => void }): ReactElement {
  const display = useTimeDisplay();
  const { clock } = usePlatform();
  const form = useAwayForm({ stay, initialFields: { ...stay, endsAt: clock.getNow() }, onSaved });
  return (
    <FormSheet title="Back home" form={form}>
      <Notice
        tone="blue"
        icon={AWAY_REASON_ICONS[stay.reason]}
        title={formatAwayStay(stay, display)}
        message={stay.note}
      />
      <Section title="When did the stay end?">
        <Card>
          <AwayTimeField form={form} name="end" label="Ended" />
        </Card>
      </Section>
      <TimeZoneNote />
      <Footnote>
        Doses after this time are due as usual, and reminders start again on each iPhone when it
        next syncs.
      </Footnote>
    </FormSheet>
  );
}

export const ReturnHomeSheet = observer(function ReturnHomeSheet() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const [openStay, setOpenStay] = useState(() => findOpenStay(binderStore));
  if (openStay) return <ReturnTimeForm stay={openStay} onSaved={() => setOpenStay(null)} />;

  const { binderId, binder } = binderStore;
  return (
    <Sheet title="Back home" closeLabel="Later">
      <EmptyState
        icon={House}
        tone="accent"
        title={`${binder.name} is back home`}
        message="If anything changed during the stay, you can keep, change or stop each medication, and add new ones."
        action={{
          label: 'Review medications',
          onPress: () => navigation.replace('MedicationReview', { binderId }),
        }}
      />
    </Sheet>
  );
});
