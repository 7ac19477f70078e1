import type { DoseEvent } from './records';
import { MINUTE_MS } from './time';

const UNDO_WINDOW_MS = 10 * MINUTE_MS;

export interface SyncedDoseEvent {
  doseEvent: DoseEvent;
  /** Null until the server has stored the event. */
  serverCreatedAt: number | null;
}

/** Sorts into the order in which the server created the events, with unsynced ones last. */
export function sortBySyncOrder(events: readonly SyncedDoseEvent[]): DoseEvent[] {
  const getSyncTime = ({ doseEvent, serverCreatedAt }: SyncedDoseEvent) =>
    doseEvent.firstSyncedAt ?? serverCreatedAt ?? Number.MAX_SAFE_INTEGER;
  return [...events]
    .sort(
      (first, second) =>
        getSyncTime(first) - getSyncTime(second) ||
        first.doseEvent.createdAt - second.doseEvent.createdAt ||
        (first.doseEvent.id < second.doseEvent.id ? -1 : 1),
    )
    .map(({ doseEvent }) => doseEvent);
}

/** `events` are the live events of one dose, in sync order. */
export function findOutcome(events: readonly DoseEvent[]): DoseEvent | null {
  return events.find(({ status }) => status === 'given') ?? events[0] ?? null;
}

/** Equal for the events of one dose, including concurrent corrections of an as-needed dose. */
export function getEventDoseKey(event: DoseEvent): string {
  const { id, originalEventId = id, medicationId, doseDate, doseTime } = event;
  return doseTime === null ? originalEventId : `${medicationId} ${doseDate} ${doseTime}`;
}

/** Returns one outcome for each dose. `events` are live and in sync order. */
export function listOutcomes(events: readonly DoseEvent[]): DoseEvent[] {
  const eventsByDose = new Map<string, DoseEvent[]>();
  for (const event of events) {
    const key = getEventDoseKey(event);
    eventsByDose.set(key, [...(eventsByDose.get(key) ?? []), event]);
  }
  return [...eventsByDose.values()].flatMap((doseEvents) => findOutcome(doseEvents) ?? []);
}

/** Any other removal is a correction, which the history attributes. */
export function canUndoDose(event: DoseEvent, memberId: string | null, nowMs: number): boolean {
  return (
    event.createdBy === memberId &&
    event.replacesEventId === null &&
    nowMs - event.createdAt <= UNDO_WINDOW_MS
  );
}
