import { findOutcome } from '../domain/doseOutcome';
import type { DoseKey } from '../domain/doseStatus';
import type { DoseEvent, Medication } from '../domain/records';
import { addDays, type LocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { listDoseEvents } from './doseEvents';
import type { LocalKey } from './LocalValues';

const NOTICE_DAY_COUNT = 30;
const DISMISSED_EVENT_IDS_KEY: LocalKey<string[]> = {
  name: 'dismissedDuplicateDoseEventIds',
  defaultValue: [],
};

export interface DuplicateCheckOff {
  medication: Medication;
  /** Another member's check-off, which reached the server first. */
  outcome: DoseEvent;
  ownEvent: DoseEvent;
}

function listDosesWithSeveralEvents({ table }: BinderStore, firstDate: LocalDate): DoseKey[] {
  return table.database.getCached(table.getTopicName('doseEvent'), `repeated:${firstDate}`, () =>
    table.database.getAll<DoseKey>(
      `SELECT parent_id AS medicationId, group_key AS date, json ->> 'doseTime' AS time
       FROM records INDEXED BY records_by_group
       WHERE binder_key = ? AND type = 'doseEvent' AND group_key >= ? AND deleted_at IS NULL
       GROUP BY date, time, medicationId HAVING time IS NOT NULL AND count(*) > 1`,
      [table.binderKey, firstDate],
    ),
  );
}

function listOwnDuplicates(binderStore: BinderStore, today: LocalDate): DuplicateCheckOff[] {
  const { memberId } = binderStore.access;
  const doses = listDosesWithSeveralEvents(binderStore, addDays(today, -NOTICE_DAY_COUNT));
  return doses.flatMap((dose) => {
    const medication = binderStore.findRecord('medication', dose.medicationId);
    const events = listDoseEvents(binderStore, dose);
    const outcome = findOutcome(events);
    if (!medication || !outcome) return [];
    return events
      .filter((event) => event !== outcome && event.status === 'given')
      .filter(({ createdBy }) => createdBy === memberId)
      .map((ownEvent) => ({ medication, outcome, ownEvent }));
  });
}

/** This member's undismissed check-offs of the last 30 days that came second. */
export function listDuplicateCheckOffs(
  binderStore: BinderStore,
  today: LocalDate,
): DuplicateCheckOff[] {
  const dismissedIds = binderStore.localValues.get(DISMISSED_EVENT_IDS_KEY);
  return listOwnDuplicates(binderStore, today).filter(
    ({ ownEvent }) => !dismissedIds.includes(ownEvent.id),
  );
}

export function dismissDuplicateCheckOff({ localValues }: BinderStore, doseEventId: string): void {
  localValues.set(DISMISSED_EVENT_IDS_KEY, [
    ...localValues.get(DISMISSED_EVENT_IDS_KEY),
    doseEventId,
  ]);
}
