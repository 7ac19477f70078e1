import CalendarX from 'lucide-react-native/icons/calendar-x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { PrintoutScreen } from '../../components/PrintoutScreen';
import type { RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { usePrintout } from '../../components/usePrintout';
import type { Appointment } from '../../domain/records';
import { createVisitSheetPrintout } from '../../services/printoutSheets';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

const VisitSheet = observer(function VisitSheet({ appointment }: { appointment: Appointment }) {
  const binderStore = useBinderStore();
  const { device } = useServices();
  const [printout] = useState(() => createVisitSheetPrintout(binderStore, device, appointment));
  const handle = usePrintout(printout);
  return <PrintoutScreen handle={handle} title={printout.title} subtitle="To take to the visit" />;
});

export const VisitSheetScreen = observer(function VisitSheetScreen({
  route,
}: RouteProps<'VisitSheet'>) {
  const appointment = useBinderStore().findRecord('appointment', route.params.appointmentId);
  if (appointment) return <VisitSheet key={appointment.id} appointment={appointment} />;
  return (
    <Screen>
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title="This appointment was deleted"
        message="There’s no visit sheet to print for it."
      />
    </Screen>
  );
});
