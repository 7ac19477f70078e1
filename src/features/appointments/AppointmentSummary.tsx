import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { CallButton } from '../../components/CallButton';
import type { Appointment } from '../../domain/records';
import { capitalizeFirst, preventLineBreaks } from '../../domain/text';
import { getLocalDateTime } from '../../domain/time';
import { formatTime, formatWeekdayDate } from '../../domain/timeFormat';
import { findProvider } from '../../store/appointments';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';

export const AppointmentSummary = observer(function AppointmentSummary({
  appointment,
  isUpcoming,
}: {
  appointment: Appointment;
  isUpcoming: boolean;
}) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { startsAt, location, driverId } = appointment;
  const { date, time } = getLocalDateTime(startsAt, display.timeZone);
  const provider = findProvider(binderStore, appointment);
  const driverText = driverId
    ? `${binderStore.getMemberName(driverId)} ${isUpcoming ? 'drives' : 'drove'}`
    : 'No driver yet';

  return (
    <RowGroup>
      <Row
        title={formatWeekdayDate(date, display)}
        subtitle={formatTime(time, display)}
        leading={<IconTile icon={Clock} tone="accent" size={36} />}
      />
      {provider && (
        <Row
          title={provider.name}
          subtitle={preventLineBreaks(provider.phone) || capitalizeFirst(provider.relationship)}
          leading={<IconTile icon={Stethoscope} tone="blue" size={36} />}
          trailing={provider.phone !== '' && <CallButton contact={provider} />}
        />
      )}
      {location !== '' && (
        <Row title={location} leading={<IconTile icon={MapPin} tone="violet" size={36} />} />
      )}
      {(driverId !== null || isUpcoming) && (
        <Row
          title={driverText}
          titleColor={driverId ? 'text' : 'textSecondary'}
          leading={<IconTile icon={Car} tone="warning" size={36} />}
        />
      )}
    </RowGroup>
  );
});
