import type { Appointment, Contact } from './records';
import { getLocalDate, getStartOfDay, HOUR_MS } from './time';

/** Appointments have no end time, so one counts as in progress for this long. */
export const APPOINTMENT_IN_PROGRESS_MS = 3 * HOUR_MS;

/** The earliest start that is still listed as upcoming: all of today, and any in progress. */
export function getUpcomingStartTime(nowMs: number, timeZone: string): number {
  const startOfToday = getStartOfDay(getLocalDate(nowMs, timeZone), timeZone);
  return Math.min(startOfToday, nowMs - APPOINTMENT_IN_PROGRESS_MS);
}

/** `Dr. Okafor, cardiology`, or the appointment's title when it has no provider. */
export function formatAppointmentName(
  { title }: Pick<Appointment, 'title'>,
  provider: Pick<Contact, 'name' | 'relationship'> | null,
): string {
  if (!provider) return title || 'Appointment';
  return [provider.name, provider.relationship].filter(Boolean).join(', ');
}

/**
 * Keeps both texts when another member saved `storedNotes` while this one was editing
 * `originalNotes` into `editedNotes`. Sync cannot detect that conflict, because the device had
 * already received `storedNotes`.
 */
export function mergeVisitNotes(
  originalNotes: string,
  editedNotes: string,
  storedNotes: string,
): string {
  if (editedNotes === originalNotes) return storedNotes;
  if (storedNotes === originalNotes || editedNotes.includes(storedNotes)) return editedNotes;
  const isAppended = editedNotes.startsWith(originalNotes);
  const addedText = isAppended ? editedNotes.slice(originalNotes.length) : editedNotes;
  return `${storedNotes}\n\n${addedText.trim()}`.trim();
}
