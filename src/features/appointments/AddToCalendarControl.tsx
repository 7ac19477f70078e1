import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import type { Appointment } from '../../domain/records';
import type { AddEventResult } from '../../platform/calendar';
import type { ToastRequest } from '../../platform/feedback';
import { addAppointmentToCalendar, getCalendarStatus } from '../../services/appointmentCalendar';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { usePlatform } from '../../ui/PlatformContext';

export const AddToCalendarControl = observer(function AddToCalendarControl({
  appointment,
}: {
  appointment: Appointment;
}) {
  const binderStore = useBinderStore();
  const { calendar, links, toasts } = usePlatform();
  const [isAdding, setIsAdding] = useState(false);
  const status = getCalendarStatus(binderStore, appointment);

  const toastsByResult: Record<AddEventResult, ToastRequest> = {
    added: { message: 'Added to your calendar' },
    permissionDenied: {
      message: 'Calendar access is off. To allow it, open Settings and tap Calendars.',
      isError: true,
      action: { label: 'Settings', onPress: () => void links.openAppSettings() },
    },
    failed: {
      message: 'It couldn’t be added. Check that the Calendar app has a calendar, then try again.',
      isError: true,
    },
  };
  const addToCalendar = async () => {
    setIsAdding(true);
    try {
      const result = await addAppointmentToCalendar(calendar, binderStore, appointment);
      toasts.show(toastsByResult[result]);
    } finally {
      setIsAdding(false);
    }
  };

  if (status === 'added') {
    return <Notice tone="accent" icon={CalendarCheck} title="On your calendar" />;
  }
  return (
    <>
      {status === 'outdated' && (
        <Notice
          title="The time or place changed"
          message="Your calendar has the old details. Add it again, then delete the old event in Calendar."
        />
      )}
      <Button
        label={status === 'outdated' ? 'Add to calendar again' : 'Add to calendar'}
        icon={CalendarPlus}
        isBusy={isAdding}
        onPress={() => void addToCalendar()}
      />
    </>
  );
});
