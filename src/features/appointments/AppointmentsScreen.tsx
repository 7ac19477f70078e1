import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { AddButton } from '../../components/AddButton';
import { AppointmentRow } from '../../components/AppointmentRow';
import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { usePagedRecords } from '../../components/usePagedRecords';
import { listAppointments } from '../../store/appointments';
import { RowGroupItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SectionListScreen } from '../../ui/SectionListScreen';

export const AppointmentsScreen = observer(function AppointmentsScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { device } = useServices();
  const { items, loadMore } = usePagedRecords(
    useCallback(
      (limit: number) => listAppointments(binderStore, device.nowMs, limit),
      [binderStore, device],
    ),
  );
  const { binderId, canEdit } = binderStore;
  const openForm = () => navigation.navigate('AppointmentForm', { binderId });

  return (
    <SectionListScreen
      title="Appointments"
      barRight={canEdit && <AddButton label="Add appointment" onPress={openForm} />}
      header={items.length > 0 && <TimeZoneNote />}
      sections={[
        {
          title: 'Upcoming',
          items: items.filter(({ isUpcoming }) => isUpcoming),
          emptyMessage: 'Nothing coming up.',
        },
        { title: 'Past', items: items.filter(({ isUpcoming }) => !isUpcoming) },
      ]}
      renderItem={({ appointment, isUpcoming }, position) => (
        <RowGroupItem {...position}>
          <AppointmentRow appointment={appointment} isUpcoming={isUpcoming} />
        </RowGroupItem>
      )}
      onEndReached={loadMore}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          tone="blue"
          title="No appointments yet"
          message={
            canEdit
              ? 'Keep each visit’s questions, driver and notes in one place.'
              : 'Appointments that the family adds will show here.'
          }
          action={
            canEdit ? { label: 'Add an appointment', icon: Plus, onPress: openForm } : undefined
          }
        />
      }
    />
  );
});
