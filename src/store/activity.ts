import type { Activity } from '../domain/activitySummary';
import { isDoseMissed, type DayDose } from '../domain/doseStatus';
import { listRecordChanges, type RecordChange } from '../domain/recordChanges';
import type { DoseEvent } from '../domain/records';
import { DAY_MS, getLocalDate, listDates, type LocalDate } from '../domain/time';
import { listAwayStays } from './awayStays';
import type { BinderStore } from './BinderStore';
import { isOutcome, listDayEvents } from './doseEvents';
import { listDayDoses } from './doses';
import type { LocalKey } from './LocalValues';
import { DONE_TASK_GROUP, OPEN_TASK_GROUP } from './recordIndex';
import { SYNC_PROGRESS_KEY } from './syncProgress';
import { captureWriteResult } from './writeResult';

export const MAX_ACTIVITY_DAY_COUNT = 14;
/** Notes and appointments are indexed by when they occurred, and can be entered this much later. */
const MAX_NOTE_DELAY_MS = 30 * DAY_MS;
/** The record types that `loadChanges` reads. */
const CHANGE_TYPES = ['appointment', 'awayPeriod', 'logEntry', 'medication', 'task'];

/** The activity that this device held when its member last viewed the feed. */
export interface ActivityCursor {
  lastViewedAt: number;
  /** Doses that were already missed at this instant have been reported. */
  missedDosesCheckedAt: number;
  /** Arrival times cannot replace these: a record's arrival does not say which field is new. */
  viewedChangeIds: string[];
}

const ACTIVITY_CURSOR_KEY: LocalKey<ActivityCursor | null> = {
  name: 'activityCursor',
  defaultValue: null,
};

export function getEarliestActivityTime(nowMs: number): number {
  return nowMs - MAX_ACTIVITY_DAY_COUNT * DAY_MS;
}

function loadChanges(binderStore: BinderStore, fromTime: number): RecordChange[] {
  const stayPeriods = listAwayStays(binderStore).flatMap(
    ({ periodIds }) => binderStore.findRecord('awayPeriod', periodIds[0]) ?? [],
  );
  return [
    ...binderStore.queryRecords('logEntry', { fromTime: fromTime - MAX_NOTE_DELAY_MS }),
    ...binderStore.listRecords('medication'),
    ...binderStore.queryRecords('medication', { deleted: 'only' }),
    ...binderStore.queryRecords('appointment', { fromTime: fromTime - MAX_NOTE_DELAY_MS }),
    ...binderStore.queryRecords('task', { groupKey: OPEN_TASK_GROUP }),
    ...binderStore.queryRecords('task', { groupKey: DONE_TASK_GROUP, fromTime }),
    ...stayPeriods,
  ]
    .flatMap(listRecordChanges)
    .filter(({ changedAt }) => changedAt >= fromTime)
    .sort((first, second) => second.changedAt - first.changedAt);
}

/** Cached from the start of a UTC day, so that neither a check-off nor a new minute reloads it. */
function listChanges(binderStore: BinderStore, fromTime: number): RecordChange[] {
  const { table } = binderStore;
  const topicNames = CHANGE_TYPES.map((type) => table.getTopicName(type));
  const dayStartTime = fromTime - (fromTime % DAY_MS);
  return table.database
    .getCachedForTopics(topicNames, `changes:${dayStartTime}`, () =>
      loadChanges(binderStore, dayStartTime),
    )
    .filter(({ changedAt }) => changedAt >= fromTime);
}

function listRecordedEvents(
  binderStore: BinderStore,
  fromTime: number,
  changedAfter?: number,
): DoseEvent[] {
  const rows = binderStore.table.selectRows<{ id: string; date: LocalDate }>(
    'id, group_key AS date',
    'doseEvent',
    { fromTime, changedAfter },
  );
  const eventIds = new Set(rows.map(({ id }) => id));
  const medicationIds = new Set(binderStore.listRecords('medication').map(({ id }) => id));
  // The days' events are cached, so a check-off parses only its own day again.
  return [...new Set(rows.map(({ date }) => date))]
    .flatMap((date) => listDayEvents(binderStore, date))
    .filter(({ id, medicationId }) => eventIds.has(id) && medicationIds.has(medicationId))
    .sort((first, second) => second.givenAt - first.givenAt);
}

function classifyDoseEvents(
  binderStore: BinderStore,
  events: readonly DoseEvent[],
): Pick<Activity, 'doseEvents' | 'duplicateEvents'> {
  const outcomes = new Set(events.filter((event) => isOutcome(binderStore, event)));
  return {
    doseEvents: [...outcomes],
    duplicateEvents: events.filter(
      (event) => !outcomes.has(event) && event.status === 'given' && event.doseTime !== null,
    ),
  };
}

/** Lists the unrecorded doses that became missed after `fromTime` and by `toTime`. */
function listMissedDoses(binderStore: BinderStore, fromTime: number, toTime: number): DayDose[] {
  const { timeZone } = binderStore;
  return listDates(getLocalDate(fromTime - DAY_MS, timeZone), getLocalDate(toTime, timeZone))
    .flatMap((date) => listDayDoses(binderStore, date, toTime))
    .filter((dose) => dose.status === 'missed' && !isDoseMissed(dose.scheduledAt, fromTime));
}

/** After the last sync, a dose that looks missed may have been recorded on another device. */
function getMissedDoseCheckTime(binderStore: BinderStore, nowMs: number): number {
  return binderStore.localValues.get(SYNC_PROGRESS_KEY).lastSyncedAt ?? nowMs;
}

/** What every member did since `fromTime`, this one included. */
export function readActivity(binderStore: BinderStore, fromTime: number, nowMs: number): Activity {
  return {
    changes: listChanges(binderStore, fromTime),
    ...classifyDoseEvents(binderStore, listRecordedEvents(binderStore, fromTime)),
    missedDoses: listMissedDoses(binderStore, fromTime, nowMs),
  };
}

/** What other members did that arrived after `cursor`, within `MAX_ACTIVITY_DAY_COUNT` days. */
export function readUnviewedActivity(
  binderStore: BinderStore,
  cursor: ActivityCursor,
  nowMs: number,
): Activity {
  const { memberId } = binderStore.access;
  const fromTime = getEarliestActivityTime(nowMs);
  const viewedChangeIds = new Set(cursor.viewedChangeIds);
  // With an older cursor, `fromTime` is the narrower bound and selects the better index.
  const changedAfter = cursor.lastViewedAt > fromTime ? cursor.lastViewedAt : undefined;
  const events = listRecordedEvents(binderStore, fromTime, changedAfter).filter(
    ({ createdBy }) => createdBy !== memberId,
  );
  return {
    changes: listChanges(binderStore, fromTime).filter(
      (change) => change.memberId !== memberId && !viewedChangeIds.has(change.id),
    ),
    ...classifyDoseEvents(binderStore, events),
    missedDoses: listMissedDoses(
      binderStore,
      Math.max(fromTime, cursor.missedDosesCheckedAt),
      getMissedDoseCheckTime(binderStore, nowMs),
    ),
  };
}

/** Null until the downloaded or restored binder is first opened on this device. */
export function findActivityCursor(binderStore: BinderStore): ActivityCursor | null {
  return binderStore.localValues.get(ACTIVITY_CURSOR_KEY);
}

/** Does nothing during a first download. On a full disk, the activity stays unviewed. */
export function markActivityViewed(binderStore: BinderStore): void {
  const { localValues, store } = binderStore;
  if (localValues.get(SYNC_PROGRESS_KEY).isFirstDownloadPending) return;
  const nowMs = store.clock.getNow();
  const cursor = {
    lastViewedAt: nowMs,
    missedDosesCheckedAt: getMissedDoseCheckTime(binderStore, nowMs),
    viewedChangeIds: listChanges(binderStore, getEarliestActivityTime(nowMs)).map(({ id }) => id),
  };
  captureWriteResult(() => localValues.set(ACTIVITY_CURSOR_KEY, cursor));
}
