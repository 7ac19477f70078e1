import type { Appointment } from '../domain/records';
import { joinDetails } from '../domain/text';
import { DAY_MS, getLocalDate } from '../domain/time';
import { formatInstantTime, formatWeekdayDate, type TimeDisplay } from '../domain/timeFormat';
import { findProvider, listQuestions } from '../store/appointments';
import type { BinderStore } from '../store/BinderStore';
import { readAllergyList, type AllergyList } from './allergyList';
import { listFlaggedNotes, type FlaggedNote } from './flaggedNotes';
import { listMedicationChanges, type MedicationChange } from './medicationChanges';
import { readMedicationList, type MedicationList } from './medicationLines';
import { formatPrintedDate, readPrintoutHeader, type PrintoutContent } from './printoutHeader';

/** The period that is reported when the provider has no earlier appointment. */
const DEFAULT_PERIOD_DAY_COUNT = 90;

export interface VisitSheetContent extends PrintoutContent {
  title: string;
  details: string;
  questions: { text: string; isAsked: boolean }[];
  notesAfter: string;
  allergies: AllergyList;
  medications: MedicationList;
  /** `since the last visit, Oct 3, 2026` or `in the last 90 days`. */
  periodText: string;
  medicationChanges: MedicationChange[];
  flaggedNotes: FlaggedNote[];
}

function findLastVisit(
  binderStore: BinderStore,
  { providerId, startsAt }: Appointment,
  nowMs: number,
): Appointment | null {
  if (providerId === null) return null;
  const [lastVisit] = binderStore.queryRecords('appointment', {
    parentId: providerId,
    beforeTime: Math.min(startsAt, nowMs),
    order: 'descending',
    limit: 1,
  });
  return lastVisit ?? null;
}

export function readVisitSheetContent(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
  appointment: Appointment,
): VisitSheetContent {
  const { id, title, startsAt, location, notesAfter } = appointment;
  const provider = findProvider(binderStore, appointment);
  const lastVisit = findLastVisit(binderStore, appointment, nowMs);
  const fromTime = lastVisit?.startsAt ?? nowMs - DEFAULT_PERIOD_DAY_COUNT * DAY_MS;
  const medications = binderStore.listRecords('medication');
  return {
    header: readPrintoutHeader(binderStore, display),
    title: joinDetails([provider?.name, title]) || 'Appointment',
    details: joinDetails([
      formatWeekdayDate(getLocalDate(startsAt, display.timeZone), display),
      formatInstantTime(startsAt, display),
      location,
    ]),
    questions: listQuestions(binderStore, id).map(({ text, isAsked }) => ({ text, isAsked })),
    notesAfter,
    allergies: readAllergyList(binderStore),
    medications: readMedicationList(binderStore, display, nowMs),
    periodText: lastVisit
      ? `since the last visit, ${formatPrintedDate(getLocalDate(fromTime, display.timeZone))}`
      : `in the last ${DEFAULT_PERIOD_DAY_COUNT} days`,
    medicationChanges: listMedicationChanges(medications, display, fromTime, nowMs),
    flaggedNotes: listFlaggedNotes(binderStore, display, fromTime),
  };
}
