import { type } from 'arktype';

import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
} from './primitives';

/** The author is `createdBy`. */
export const logEntrySchema = type({
  text: noteSchema,
  occurredAt: instantSchema,
  hasFall: 'boolean',
  /** Null when pain is not flagged. */
  painScore: type('0 <= number.integer <= 10').or('null'),
  hasConfusion: 'boolean',
});

export function isLogEntryFlagged(entry: typeof logEntrySchema.infer): boolean {
  return entry.hasFall || entry.painScore !== null || entry.hasConfusion;
}

export const appointmentSchema = type({
  /** The reason for the visit. May be empty when `providerId` is set. */
  title: shortTextSchema,
  startsAt: instantSchema,
  providerId: idSchema.or('null'),
  location: shortTextSchema,
  driverId: idSchema.or('null'),
  notesAfter: noteSchema,
});

export const questionSchema = type({
  appointmentId: idSchema,
  text: noteSchema.atLeastLength(1),
  isAsked: 'boolean',
});

export const taskSchema = type({
  title: nameSchema,
  assigneeId: idSchema.or('null'),
  dueDate: dateSchema.or('null'),
  completion: type({ doneAt: instantSchema, doneBy: idSchema }).or('null'),
});
