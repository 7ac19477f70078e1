import { findOutcome, getEventDoseKey, listOutcomes, sortBySyncOrder } from '../domain/doseOutcome';
import type { DoseKey } from '../domain/doseStatus';
import type { DoseEvent } from '../domain/records';
import type { LocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import type { RecordQuery } from './recordQuery';

/** Returns the matching events in sync order, which decides each dose's outcome. */
export function queryDoseEvents({ table }: BinderStore, query: RecordQuery): DoseEvent[] {
  const rows = table.selectRows<{ json: string; serverCreatedAt: number | null }>(
    'json, server_created_at AS serverCreatedAt',
    'doseEvent',
    query,
  );
  return sortBySyncOrder(
    rows.map(({ json, serverCreatedAt }) => ({
      doseEvent: JSON.parse(json) as DoseEvent,
      serverCreatedAt,
    })),
  );
}

/** The live events of every medication whose `doseDate` is `date`, in sync order. */
export function listDayEvents(binderStore: BinderStore, date: LocalDate): readonly DoseEvent[] {
  const { table } = binderStore;
  return table.database.getCached(table.getGroupTopicName('doseEvent', date), 'all', () =>
    queryDoseEvents(binderStore, { groupKey: date }),
  );
}

/** The live events of one scheduled dose, in sync order. */
export function listDoseEvents(binderStore: BinderStore, dose: DoseKey): DoseEvent[] {
  return listDayEvents(binderStore, dose.date).filter(
    (event) => event.medicationId === dose.medicationId && event.doseTime === dose.time,
  );
}

/** The live corrections of as-needed doses, in sync order. Those of one dose can differ in date. */
export function listDoseCorrections(
  binderStore: BinderStore,
  medicationId: string,
): readonly DoseEvent[] {
  const { table } = binderStore;
  return table.database.getCached(
    table.getTopicName('doseEvent', medicationId),
    'corrections',
    () => queryDoseEvents(binderStore, { parentId: medicationId, isDoseCorrection: true }),
  );
}

/** The outcome of each recorded dose of `date`, by `getEventDoseKey`. */
function getDayOutcomes(binderStore: BinderStore, date: LocalDate): ReadonlyMap<string, DoseEvent> {
  const { table } = binderStore;
  return table.database.getCached(table.getGroupTopicName('doseEvent', date), 'outcomes', () => {
    const outcomes = listOutcomes(listDayEvents(binderStore, date));
    return new Map(outcomes.map((outcome) => [getEventDoseKey(outcome), outcome]));
  });
}

/** The outcome of the dose that the live `event` belongs to. */
export function getEventOutcome(binderStore: BinderStore, event: DoseEvent): DoseEvent {
  const { originalEventId, medicationId, doseDate } = event;
  if (originalEventId === undefined) {
    return getDayOutcomes(binderStore, doseDate).get(getEventDoseKey(event)) ?? event;
  }
  const corrections = listDoseCorrections(binderStore, medicationId).filter(
    (correction) => correction.originalEventId === originalEventId,
  );
  return findOutcome(corrections) ?? event;
}

export function isOutcome(binderStore: BinderStore, event: DoseEvent): boolean {
  return getEventOutcome(binderStore, event).id === event.id;
}
