import {
  applyCurrentTime,
  buildDayDoses,
  compareDayDoses,
  type DayDose,
  type DoseKey,
} from '../domain/doseStatus';
import type { DoseEvent, Medication } from '../domain/records';
import { DAY_MS, type LocalDate, type LocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { isOutcome, listDayEvents } from './doseEvents';
import { listMedicationsSince } from './medications';
import { getRecordCursor } from './recordPages';
import type { RecordQuery } from './recordQuery';

const SEARCH_PAGE_SIZE = 5;

function buildMedicationDoses(
  binderStore: BinderStore,
  medication: Medication,
  date: LocalDate,
): DayDose[] {
  const { timeZone, archivedAt } = binderStore.binder;
  const context = { timeZone, archivedAt, awayPeriods: binderStore.listRecords('awayPeriod') };
  return buildDayDoses(medication, date, listDayEvents(binderStore, date), context);
}

export function listMedicationDoses(
  binderStore: BinderStore,
  medication: Medication,
  date: LocalDate,
  nowMs: number,
): DayDose[] {
  const doses = buildMedicationDoses(binderStore, medication, date);
  return doses.map((dose) => applyCurrentTime(dose, nowMs));
}

/** Includes a medication that was stopped before `date` but has a dose recorded on it. */
function listDayMedications(binderStore: BinderStore, date: LocalDate): Medication[] {
  const medications = listMedicationsSince(binderStore, date);
  const otherIds = new Set(listDayEvents(binderStore, date).map((event) => event.medicationId));
  medications.forEach(({ id }) => otherIds.delete(id));
  return [
    ...medications,
    ...[...otherIds].flatMap((id) => binderStore.findRecord('medication', id) ?? []),
  ];
}

/** Every row and total of a day shares one result, so a check-off rebuilds that day once. */
function listCachedDayDoses(binderStore: BinderStore, date: LocalDate): readonly DayDose[] {
  const { table } = binderStore;
  const topicNames = [
    table.getGroupTopicName('doseEvent', date),
    table.getTopicName('medication'),
    table.getTopicName('awayPeriod'),
    table.getTopicName('binder'),
  ];
  return table.database.getCachedForTopics(topicNames, `dayDoses:${date}`, () =>
    listDayMedications(binderStore, date)
      .flatMap((medication) => buildMedicationDoses(binderStore, medication, date))
      .sort(compareDayDoses),
  );
}

/** Lists the scheduled doses of `date`, recorded or not, by time and then by medication name. */
export function listDayDoses(binderStore: BinderStore, date: LocalDate, nowMs: number): DayDose[] {
  return listCachedDayDoses(binderStore, date).map((dose) => applyCurrentTime(dose, nowMs));
}

export function listDosesAtTime(
  binderStore: BinderStore,
  { date, time }: LocalDateTime,
): Pick<DayDose, 'medicationId' | 'medication' | 'strength'>[] {
  return listCachedDayDoses(binderStore, date).filter((dose) => dose.time === time);
}

export function findDayDose(binderStore: BinderStore, key: DoseKey, nowMs: number): DayDose | null {
  const dose = listCachedDayDoses(binderStore, key.date).find(
    ({ medicationId, time }) => medicationId === key.medicationId && time === key.time,
  );
  return dose ? applyCurrentTime(dose, nowMs) : null;
}

/**
 * True for a duplicate check-off too, because both members may have given the dose. Concurrent
 * corrections describe one dose, so only their outcome counts.
 */
function isGivenDose(binderStore: BinderStore, event: DoseEvent): boolean {
  return event.status === 'given' && (!event.originalEventId || isOutcome(binderStore, event));
}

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
    const givenEvent = events.find((event) => isGivenDose(binderStore, event));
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
    .filter((event) => isGivenDose(binderStore, event));
}

/** Lists the as-needed doses given on `date`, oldest first. */
export function listAsNeededDoses(
  binderStore: BinderStore,
  date: LocalDate,
): { medication: Medication; event: DoseEvent }[] {
  return listDayEvents(binderStore, date)
    .filter(({ doseTime, status }) => doseTime === null && status === 'given')
    .filter((event) => isOutcome(binderStore, event))
    .sort((first, second) => first.givenAt - second.givenAt)
    .flatMap((event) => {
      const medication = binderStore.findRecord('medication', event.medicationId);
      return medication ? { medication, event } : [];
    });
}
