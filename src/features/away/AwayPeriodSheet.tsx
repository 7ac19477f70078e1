import BellOff from 'lucide-react-native/icons/bell-off';
import House from 'lucide-react-native/icons/house';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { useBinderStore } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import { useAppNavigation, type RouteProps } from '../../components/routes';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { AWAY_REASON_LABELS, type AwayStay } from '../../domain/awayPeriod';
import {
  deleteAwayStay,
  findOpenStay,
  findStayByPeriodId,
  restoreAwayStay,
} from '../../store/awayStays';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { listOptions } from '../../ui/options';
import { usePlatform } from '../../ui/PlatformContext';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { AwayTimeField } from './AwayTimeField';
import { EarlierStaysSection } from './EarlierStaysSection';
import { useAwayForm } from './useAwayForm';

export const AwayPeriodSheet = observer(function AwayPeriodSheet({
  route,
}: RouteProps<'AwayPeriodForm'>) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { clock, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { binderId, awayPeriodId } = route.params;
  const [stay] = useState(() =>
    awayPeriodId ? findStayByPeriodId(binderStore, awayPeriodId) : findOpenStay(binderStore),
  );
  const form = useAwayForm({
    stay,
    initialFields: stay ?? { reason: 'hospital', startsAt: clock.getNow(), endsAt: null, note: '' },
    onSaved: () => {
      if (!stay) toasts.show({ message: 'Saved. Reminders are paused.' });
      form.close();
    },
  });
  const hasEnded = stay !== null && stay.endsAt !== null;

  const deleteStay = (deletedStay: AwayStay) => {
    if (!reportWrite(deleteAwayStay(binderStore, deletedStay))) return;
    const restoreStay = () => reportWrite(restoreAwayStay(binderStore, deletedStay));
    toasts.show({ message: 'Stay deleted', action: { label: 'Undo', onPress: restoreStay } });
    form.close();
  };

  return (
    <FormSheet title={stay ? 'Edit stay' : 'Hospital or away'} form={form}>
      {stay?.periodIds.map((id) => (
        <ConflictNotice key={id} targetId={id} />
      ))}
      <Controller
        control={form.control}
        name="reason"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label="Kind of stay"
            options={listOptions(AWAY_REASON_LABELS)}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Card>
        <AwayTimeField form={form} name="start" label={hasEnded ? 'From' : 'Since'} />
        <AwayTimeField form={form} name="end" label="Until" />
        <FormTextField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="Where, and how to reach them"
          hint={hasEnded ? undefined : 'Shown on Today and on the emergency page.'}
          multiline
        />
      </Card>
      <TimeZoneNote />
      {!stay && (
        <Notice
          tone="blue"
          icon={BellOff}
          title={`Until ${binderStore.binder.name} is back home`}
          message="Reminders pause on each iPhone when it next syncs, and no dose is marked missed. Medications stay on the emergency packet."
        />
      )}
      {stay && !hasEnded && (
        <Button
          label="Back home"
          icon={House}
          onPress={() => navigation.replace('ReturnHomeForm', { binderId })}
        />
      )}
      {stay && <DeleteButton label="Delete stay" onPress={() => deleteStay(stay)} />}
      {!hasEnded && <EarlierStaysSection />}
    </FormSheet>
  );
});
