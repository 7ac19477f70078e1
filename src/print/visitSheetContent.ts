import type { Appointment, Medication } from '../domain/records';
import type { ScheduleStep } from '../domain/records/medication';
import { isDosingStep } from '../domain/schedule';
import { describeStep } from '../domain/scheduleText';
import { joinDetails } from '../domain/text';
import { DAY_MS, getLocalDate, resolveInstant } from '../domain/time';
import {
  formatInstantTime,
  formatShortDate,
  formatWeekdayDate,
  type TimeDisplay,
} from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { readAllergyList, type AllergyList } from './allergyList';
import { listFlaggedNotes, type FlaggedNote } from './flaggedNotes';
import { readMedicationList, type MedicationList } from './medicationLines';
import { formatPrintedDate, readPrintoutHeader, type PrintoutContent } from './printoutHeader';

/** The period that is reported when the provider has no earlier appointment. */
const DEFAULT_PERIOD_DAY_COUNT = 90;

export interface MedicationChange {
  date: string;
  name: string;
  text: string;
}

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

function describeChange(
  step: ScheduleStep,
  previousStep: ScheduleStep | undefined,
  display: TimeDisplay,
): string {
  const formatStep = (item: ScheduleStep) =>
    joinDetails([item.strength, describeStep(item, display).summary]);
  if (!isDosingStep(step)) return describeStep(step, display).frequency;
  // A first step starts when the family entered it, which can be years after it was prescribed.
  if (!previousStep) return `Added to the binder: ${formatStep(step)}`;
  if (!isDosingStep(previousStep)) return `Resumed: ${formatStep(step)}`;
  return `Changed to ${formatStep(step)}\nBefore: ${formatStep(previousStep)}`;
}

/** Newest first. Changes after `nowMs` are in the list of current medications. */
function listMedicationChanges(
  medications: readonly Medication[],
  display: TimeDisplay,
  fromTime: number,
  nowMs: number,
): MedicationChange[] {
  // A change made at a visit can start at that day's midnight.
  const fromDate = getLocalDate(fromTime, display.timeZone);
  return medications
    .flatMap(({ name, schedule }) =>
      schedule.map((step, index) => ({ name, step, previousStep: schedule[index - 1] })),
    )
    .filter(({ step }) => step.startDate >= fromDate)
    .map((change) => ({
      ...change,
      startsAt: resolveInstant(change.step.startDate, change.step.startTime, display.timeZone),
    }))
    .filter(({ startsAt }) => startsAt <= nowMs)
    .sort((first, second) => second.startsAt - first.startsAt)
    .map(({ name, step, previousStep }) => ({
      date: formatShortDate(step.startDate, display),
      name,
      text: describeChange(step, previousStep, display),
    }));
}

export function readVisitSheetContent(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
  appointment: Appointment,
): VisitSheetContent {
  const { id, title, startsAt, providerId, location, notesAfter } = appointment;
  const provider = binderStore.findRecordIncludingDeleted('contact', providerId);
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
    questions: binderStore
      .queryRecords('question', { parentId: id })
      .map(({ text, isAsked }) => ({ text, isAsked })),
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
