import { type } from 'arktype';

import { createNameRule, createNoteRule, localDateTimeRule } from './formRules';
import type { Appointment, Question } from './records';
import { addDays, getLocalDateTime } from './time';
import type { TimeDisplay } from './timeFormat';

const DEFAULT_START_TIME = '10:00';

export const appointmentDraftSchema = type({
  title: createNameRule(),
  providerId: 'string | null',
  start: localDateTimeRule,
  location: createNameRule(),
  driverId: 'string | null',
  /** `questionId` is null for an added question. Empty text removes the question. */
  questions: type({ questionId: 'string | null', text: createNoteRule() }).array(),
  notesAfter: createNoteRule(),
}).narrow(
  ({ title, providerId }, context) =>
    title !== '' ||
    providerId !== null ||
    context.reject({ path: ['title'], message: 'Enter what it’s for, or choose a provider.' }),
);

export type AppointmentDraft = typeof appointmentDraftSchema.infer;

export interface AppointmentWithQuestions {
  appointment: Appointment;
  questions: readonly Question[];
}

export function createAppointmentDraft(
  original: AppointmentWithQuestions | null,
  { timeZone, today }: Pick<TimeDisplay, 'timeZone' | 'today'>,
): AppointmentDraft {
  const appointment = original?.appointment;
  return {
    title: appointment?.title ?? '',
    providerId: appointment?.providerId ?? null,
    start: appointment
      ? getLocalDateTime(appointment.startsAt, timeZone)
      : { date: addDays(today, 1), time: DEFAULT_START_TIME },
    location: appointment?.location ?? '',
    driverId: appointment?.driverId ?? null,
    questions: original?.questions.map(({ id, text }) => ({ questionId: id, text })) ?? [],
    notesAfter: appointment?.notesAfter ?? '',
  };
}
