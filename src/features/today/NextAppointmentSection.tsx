import { observer } from 'mobx-react-lite';

import { AppointmentRow } from '../../components/AppointmentRow';
import { useBinderStore } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { listNextAppointments } from '../../store/appointments';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';

export const NextAppointmentSection = observer(function NextAppointmentSection() {
  const appointments = listNextAppointments(useBinderStore(), useServices().device.nowMs);
  if (appointments.length === 0) return null;
  return (
    <Section title={appointments.length === 1 ? 'Next appointment' : 'Next appointments'}>
      <RowGroup>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} isUpcoming />
        ))}
      </RowGroup>
    </Section>
  );
});
