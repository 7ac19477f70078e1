import type { DayDose } from './doseStatus';
import type { RecordChange } from './recordChanges';
import type { DoseEvent } from './records';
import { formatCount, formatList } from './text';

const MAX_NAMED_CATEGORY_COUNT = 3;

/** In the order that the feed lists them. */
export const ACTIVITY_CATEGORIES = {
  flaggedNote: { title: 'Flagged notes', noun: 'flagged note' },
  medication: { title: 'Medication changes', noun: 'medication change' },
  duplicateDose: { title: 'Checked off twice', noun: 'double check-off' },
  skippedDose: { title: 'Skipped doses', noun: 'skipped dose' },
  missedDose: { title: 'Missed doses', noun: 'missed dose' },
  stay: { title: 'In hospital or away', noun: 'stay update' },
  note: { title: 'Notes', noun: 'note' },
  appointment: { title: 'Appointment notes', noun: 'appointment note' },
  task: { title: 'Tasks', noun: 'task update' },
  givenDoses: { title: 'Routine doses', noun: 'given dose' },
};

export type ActivityCategory = keyof typeof ACTIVITY_CATEGORIES;

export const ORDERED_ACTIVITY_CATEGORIES = Object.keys(ACTIVITY_CATEGORIES) as ActivityCategory[];

export const CHANGE_CATEGORIES: Record<RecordChange['kind'], ActivityCategory> = {
  flaggedNote: 'flaggedNote',
  medicationAdded: 'medication',
  scheduleChanged: 'medication',
  directionsChanged: 'medication',
  medicationDeleted: 'medication',
  awayPeriod: 'stay',
  note: 'note',
  appointmentNotes: 'appointment',
  taskAdded: 'task',
  taskChanged: 'task',
  taskDone: 'task',
};

export interface Activity {
  /** Newest first. */
  changes: RecordChange[];
  /** The outcomes of given and skipped doses, newest first. */
  doseEvents: DoseEvent[];
  /** Check-offs of a scheduled dose that another member had checked off, newest first. */
  duplicateEvents: DoseEvent[];
  /** Oldest first. */
  missedDoses: DayDose[];
}

/** `1 flagged note, 2 missed doses and 1 note`. Null when there are only given doses. */
export function summarizeActivity(activity: Activity): string | null {
  const { changes, doseEvents, duplicateEvents, missedDoses } = activity;
  const itemCategories: ActivityCategory[] = [
    ...changes.map(({ kind }) => CHANGE_CATEGORIES[kind]),
    ...doseEvents.filter(({ status }) => status === 'skipped').map(() => 'skippedDose' as const),
    ...duplicateEvents.map(() => 'duplicateDose' as const),
    ...missedDoses.map(() => 'missedDose' as const),
  ];
  const phrases = ORDERED_ACTIVITY_CATEGORIES.flatMap((category) => {
    const count = itemCategories.filter((itemCategory) => itemCategory === category).length;
    return count === 0 ? [] : formatCount(count, ACTIVITY_CATEGORIES[category].noun);
  });
  if (phrases.length === 0) return null;
  return formatList(
    phrases.length > MAX_NAMED_CATEGORY_COUNT
      ? [...phrases.slice(0, MAX_NAMED_CATEGORY_COUNT), 'more']
      : phrases,
  );
}
