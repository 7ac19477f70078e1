import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import { useAppNavigation, type RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { formatAppointmentName, getUpcomingStartTime } from '../../domain/appointment';
import { findProvider } from '../../store/appointments';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { EmptyState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/LinkRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AddToCalendarControl } from './AddToCalendarControl';
import { AppointmentSummary } from './AppointmentSummary';
import { QuestionsSection } from './QuestionsSection';
import { VisitNotesSection } from './VisitNotesSection';

export const AppointmentDetailScreen = observer(function AppointmentDetailScreen({
  route,
}: RouteProps<'AppointmentDetail'>) {
  const { binderId, appointmentId } = route.params;
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { device } = useServices();
  const deleteRecord = useDeleteRecord();
  // A deleted appointment stays rendered, so that a question being typed is not lost.
  const appointment = binderStore.findRecordIncludingDeleted('appointment', appointmentId);
  if (!appointment) {
    return (
      <Screen>
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title="This appointment isn’t here"
          message="It’s no longer in the binder."
        />
      </Screen>
    );
  }

  const isDeleted = appointment.deletedAt !== null;
  const canEdit = binderStore.canEdit && !isDeleted;
  const isUpcoming =
    appointment.startsAt >= getUpcomingStartTime(device.nowMs, binderStore.timeZone);
  const name = formatAppointmentName(appointment, findProvider(binderStore, appointment));
  const title = appointment.title || name;
  const deleteAppointment = () => {
    if (deleteRecord('appointment', appointmentId, 'Appointment deleted')) navigation.goBack();
  };

  return (
    <Screen
      title={title}
      subtitle={name === title ? undefined : `With ${name}`}
      barRight={
        canEdit && (
          <TextButton
            label="Edit"
            accessibilityLabel="Edit appointment"
            isInBar
            onPress={() => navigation.navigate('AppointmentForm', { binderId, appointmentId })}
          />
        )
      }
    >
      {isDeleted && <Notice icon={CalendarX} title="This appointment was deleted" />}
      <ConflictNotice targetId={appointmentId} />
      <AppointmentSummary appointment={appointment} isUpcoming={isUpcoming} />
      <TimeZoneNote />
      {isUpcoming && !isDeleted && <AddToCalendarControl appointment={appointment} />}
      {!isDeleted && (
        <RowGroup>
          <LinkRow
            title="Visit sheet"
            subtitle="Questions and medications, to print"
            icon={FileText}
            tone="blue"
            onPress={() => navigation.navigate('VisitSheet', { binderId, appointmentId })}
          />
        </RowGroup>
      )}
      <QuestionsSection appointmentId={appointmentId} />
      <VisitNotesSection appointment={appointment} />
      {canEdit && <DeleteButton label="Delete appointment" onPress={deleteAppointment} />}
    </Screen>
  );
});
