import type { Appointment } from '../domain/records';
import { HOUR_MS } from '../domain/time';
import type { AddEventResult, Calendar, CalendarEvent } from '../platform/calendar';
import { findProvider } from '../store/appointments';
import type { BinderStore } from '../store/BinderStore';
import type { LocalKey } from '../store/LocalValues';

const EVENT_DURATION_MS = HOUR_MS;

export type CalendarStatus = 'notAdded' | 'added' | 'outdated';

/** Write-only access cannot read an event back, so the device stores what it added. */
function getAddedEventKey(
  appointmentId: string,
): LocalKey<Pick<Appointment, 'startsAt' | 'location'> | null> {
  return { name: `calendarEvent/${appointmentId}`, defaultValue: null };
}

export function getCalendarStatus(
  binderStore: BinderStore,
  { id, startsAt, location }: Appointment,
): CalendarStatus {
  const addedEvent = binderStore.localValues.get(getAddedEventKey(id));
  if (!addedEvent) return 'notAdded';
  const isCurrent = addedEvent.startsAt === startsAt && addedEvent.location === location;
  return isCurrent ? 'added' : 'outdated';
}

/**
 * Calendars are often shared, so the event omits the questions and the doctor's notes, and uses
 * the reason for the visit only when no provider identifies it.
 */
function createCalendarEvent(binderStore: BinderStore, appointment: Appointment): CalendarEvent {
  const { title, startsAt, location, driverId } = appointment;
  const provider = findProvider(binderStore, appointment);
  const noteLines = [
    driverId && `Driving: ${binderStore.getMemberName(driverId)}`,
    provider?.phone && `Phone: ${provider.phone}`,
  ];
  return {
    title: `${binderStore.binder.name}: ${provider?.name ?? (title || 'Appointment')}`,
    startsAt,
    endsAt: startsAt + EVENT_DURATION_MS,
    timeZone: binderStore.timeZone,
    location,
    notes: noteLines.filter(Boolean).join('\n'),
  };
}

/** Changes no record, so a viewer may call it. */
export async function addAppointmentToCalendar(
  calendar: Calendar,
  binderStore: BinderStore,
  appointment: Appointment,
): Promise<AddEventResult> {
  const result = await calendar.addEvent(createCalendarEvent(binderStore, appointment));
  if (result === 'added') {
    const { id, startsAt, location } = appointment;
    binderStore.localValues.set(getAddedEventKey(id), { startsAt, location });
  }
  return result;
}
