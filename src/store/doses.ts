import { listOutcomes } from '../domain/doseOutcome';
import { buildDayDoses, compareDayDoses, type DayDose, type DoseKey } from '../domain/doseStatus';
import type { DoseEvent, Medication } from '../domain/records';
import { DAY_MS, type LocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { listDayEvents } from './doseEvents';
import { getRecordCursor } from './recordPages';
import type { RecordQuery } from './recordQuery';

const SEARCH_PAGE_SIZE = 5;

export function listMedicationDoses(
  binderStore: BinderStore,
  medication: Medication,
  date: LocalDate,
  nowMs: number,
): DayDose[] {
  const { timeZone, archivedAt } = binderStore.binder;
  const context = {
    nowMs,
    timeZone,
    archivedAt,
    awayPeriods: binderStore.listRecords('awayPeriod'),
  };
  return buildDayDoses(medication, date, listDayEvents(binderStore, date), context);
}

/** Lists the scheduled doses of `date`, recorded or not, by time and then by medication name. */
export function listDayDoses(binderStore: BinderStore, date: LocalDate, nowMs: number): DayDose[] {
  return binderStore
    .listRecords('medication')
    .flatMap((medication) => listMedicationDoses(binderStore, medication, date, nowMs))
    .sort(compareDayDoses);
}

export function findDayDose(binderStore: BinderStore, key: DoseKey, nowMs: number): DayDose | null {
  const medication = binderStore.findRecord('medication', key.medicationId);
  if (!medication) return null;
  const doses = listMedicationDoses(binderStore, medication, key.date, nowMs);
  return doses.find(({ time }) => time === key.time) ?? null;
}

/** Considers duplicate check-offs too, because both members may have given the dose. */
export function findLastGivenDose(
  binderStore: BinderStore,
  medicationId: string,
): DoseEvent | null {
  const query: RecordQuery = {
    parentId: medicationId,
    order: 'descending',
    limit: SEARCH_PAGE_SIZE,
  };
  for (;;) {
    const events = binderStore.queryRecords('doseEvent', query);
    const givenEvent = events.find(({ status }) => status === 'given');
    const lastEvent = events.at(-1);
    if (givenEvent || !lastEvent) return givenEvent ?? null;
    query.cursor = getRecordCursor(lastEvent);
  }
}

/** Lists the doses given in the 24 hours before `nowMs`, newest first. */
export function listRecentGivenDoses(
  binderStore: BinderStore,
  medicationId: string,
  nowMs: number,
): DoseEvent[] {
  return binderStore
    .queryRecords('doseEvent', {
      parentId: medicationId,
      fromTime: nowMs - DAY_MS,
      order: 'descending',
    })
    .filter(({ status }) => status === 'given');
}

/** Lists the as-needed doses given on `date`, oldest first. */
export function listAsNeededDoses(
  binderStore: BinderStore,
  date: LocalDate,
): { medication: Medication; event: DoseEvent }[] {
  return listOutcomes(listDayEvents(binderStore, date))
    .filter(({ doseTime, status }) => doseTime === null && status === 'given')
    .sort((first, second) => first.givenAt - second.givenAt)
    .flatMap((event) => {
      const medication = binderStore.findRecord('medication', event.medicationId);
      return medication ? { medication, event } : [];
    });
}
