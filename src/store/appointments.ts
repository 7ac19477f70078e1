import { APPOINTMENT_IN_PROGRESS_MS, getUpcomingStartTime } from '../domain/appointment';
import type { Appointment, Contact, Question } from '../domain/records';
import type { BinderStore } from './BinderStore';
import { queryRecordPages } from './recordPages';

export interface AppointmentListItem {
  id: string;
  appointment: Appointment;
  isUpcoming: boolean;
}

/** Upcoming appointments, soonest first, followed by past ones, most recent first. */
export function listAppointments(
  binderStore: BinderStore,
  nowMs: number,
  limit: number,
): AppointmentListItem[] {
  const boundaryTime = getUpcomingStartTime(nowMs, binderStore.timeZone);
  const upcoming = queryRecordPages(binderStore, 'appointment', { fromTime: boundaryTime, limit });
  const past = queryRecordPages(binderStore, 'appointment', {
    beforeTime: boundaryTime,
    order: 'descending',
    limit: limit - upcoming.length,
  });
  return [...upcoming, ...past].map((appointment) => ({
    id: appointment.id,
    appointment,
    isUpcoming: appointment.startsAt >= boundaryTime,
  }));
}

/** The appointments in progress, followed by the next one that has not started. */
export function listNextAppointments(binderStore: BinderStore, nowMs: number): Appointment[] {
  const fromTime = nowMs - APPOINTMENT_IN_PROGRESS_MS;
  return [
    ...binderStore.queryRecords('appointment', { fromTime, beforeTime: nowMs }),
    ...binderStore.queryRecords('appointment', { fromTime: nowMs, limit: 1 }),
  ];
}

/** In the order that they were added. */
export function listQuestions(binderStore: BinderStore, appointmentId: string): Question[] {
  return binderStore.queryRecords('question', { parentId: appointmentId });
}

/** Includes a deleted contact, whose name stays on their appointments. */
export function findProvider(binderStore: BinderStore, appointment: Appointment): Contact | null {
  return binderStore.findRecordIncludingDeleted('contact', appointment.providerId);
}
