import { listOutcomes } from '../domain/doseOutcome';
import type { DoseEvent, Medication } from '../domain/records';
import { addDays, listDates, type LocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { getEventOutcome, listDayEvents } from './doseEvents';
import type { LocalKey } from './LocalValues';

const NOTICE_DAY_COUNT = 30;
const DISMISSED_EVENT_IDS_KEY: LocalKey<string[]> = {
  name: 'dismissedDuplicateDoseEventIds',
  defaultValue: [],
};

export interface DuplicateDose {
  medication: Medication;
  /** Another member's check-off, which reached the server first. */
  outcome: DoseEvent;
  ownEvent: DoseEvent;
}

const REPEATED_EVENT_COUNT_SQL = `count(*) - count(DISTINCT parent_id || ifnull(json ->> 'doseTime', ''))`;

/** Most days have one event for each medication and time, and so need not be parsed. */
function hasRepeatedEvents({ table }: BinderStore, date: LocalDate): boolean {
  const columns = `${REPEATED_EVENT_COUNT_SQL} AS count`;
  return (
    table.selectRows<{ count: number }>(columns, 'doseEvent', { groupKey: date })[0]?.count !== 0
  );
}

/** The check-offs of `date` that are not their dose's outcome. */
function listDuplicateEvents(binderStore: BinderStore, date: LocalDate): DoseEvent[] {
  const { table } = binderStore;
  return table.database.getCached(table.getGroupTopicName('doseEvent', date), 'duplicates', () => {
    if (!hasRepeatedEvents(binderStore, date)) return [];
    const events = listDayEvents(binderStore, date);
    const outcomes = new Set(listOutcomes(events));
    return events.filter((event) => event.status === 'given' && !outcomes.has(event));
  });
}

function listOwnDuplicates(binderStore: BinderStore, today: LocalDate): DuplicateDose[] {
  return listDates(addDays(today, -NOTICE_DAY_COUNT), today)
    .flatMap((date) => listDuplicateEvents(binderStore, date))
    .filter(({ createdBy }) => createdBy === binderStore.access.memberId)
    .flatMap((ownEvent) => {
      const medication = binderStore.findRecord('medication', ownEvent.medicationId);
      const outcome = getEventOutcome(binderStore, ownEvent);
      return medication ? { medication, outcome, ownEvent } : [];
    });
}

/** This member's undismissed check-offs of the last 30 days that came second. */
export function listDuplicateDoses(binderStore: BinderStore, today: LocalDate): DuplicateDose[] {
  const dismissedIds = binderStore.localValues.get(DISMISSED_EVENT_IDS_KEY);
  return listOwnDuplicates(binderStore, today).filter(
    ({ ownEvent }) => !dismissedIds.includes(ownEvent.id),
  );
}

export function dismissDuplicateDose({ localValues }: BinderStore, doseEventId: string): void {
  localValues.set(DISMISSED_EVENT_IDS_KEY, [
    ...localValues.get(DISMISSED_EVENT_IDS_KEY),
    doseEventId,
  ]);
}
