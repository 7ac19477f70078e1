import { findCarriedOverDose } from '../domain/doseCarryOver';
import {
  compareDayDoses,
  getDoseCounts,
  type DayDose,
  type DoseCounts,
} from '../domain/doseStatus';
import type { Medication } from '../domain/records';
import { findStepAt } from '../domain/schedule';
import { findNextDoseDate } from '../domain/scheduleNextDose';
import { compareNames } from '../domain/text';
import {
  addDays,
  getLocalDate,
  getLocalDateTime,
  listDatesEndingOn,
  type LocalDate,
} from '../domain/time';
import type { BinderStore } from './BinderStore';
import { findDayDose, listDayDoses } from './doses';
import { listMedicationsSince } from './medications';

const WEEK_DAY_COUNT = 7;

function listCarriedOverDoses(binderStore: BinderStore, nowMs: number): DayDose[] {
  const { timeZone, isArchived } = binderStore;
  if (isArchived) return [];
  const today = getLocalDate(nowMs, timeZone);
  // Whoever cared for the person during a later stay may have given the dose.
  const lastStayStartsAt = binderStore.listRecords('awayPeriod').at(-1)?.startsAt ?? 0;
  // A dose that was recorded today stays, so that recording it does not remove its row.
  const isListed = ({ outcome, status, scheduledAt }: DayDose) =>
    outcome
      ? getLocalDate(outcome.givenAt, timeZone) === today
      : ['due', 'missed'].includes(status) && scheduledAt >= lastStayStartsAt;
  return listMedicationsSince(binderStore, addDays(today, -1))
    .flatMap(({ id, schedule }) => {
      const dose = findCarriedOverDose(schedule, nowMs, timeZone);
      return (dose && findDayDose(binderStore, { ...dose, medicationId: id }, nowMs)) ?? [];
    })
    .filter(isListed)
    .sort(compareDayDoses);
}

/** The doses carried over from earlier days, then those of the current date. */
export function listTodayDoses(binderStore: BinderStore, nowMs: number): DayDose[] {
  const today = getLocalDate(nowMs, binderStore.timeZone);
  return [...listCarriedOverDoses(binderStore, nowMs), ...listDayDoses(binderStore, today, nowMs)];
}

export interface DayDoseCounts extends DoseCounts {
  date: LocalDate;
}

/** The seven days that end with the current date. */
export function listWeekDoseCounts(binderStore: BinderStore, nowMs: number): DayDoseCounts[] {
  const today = getLocalDate(nowMs, binderStore.timeZone);
  return listDatesEndingOn(today, WEEK_DAY_COUNT).map((date) => ({
    date,
    ...getDoseCounts(listDayDoses(binderStore, date, nowMs)),
  }));
}

export function listAsNeededMedications(binderStore: BinderStore, nowMs: number): Medication[] {
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  return listMedicationsSince(binderStore, now.date)
    .filter(({ schedule }) => findStepAt(schedule, now)?.kind === 'asNeeded')
    .sort((first, second) => compareNames(first.name, second.name));
}

function isDueOrUpcoming({ status }: DayDose): boolean {
  return status === 'due' || status === 'upcoming';
}

function listNextDayDoses(binderStore: BinderStore, nowMs: number): DayDose[] {
  const tomorrow = addDays(getLocalDate(nowMs, binderStore.timeZone), 1);
  const [nextDate] = listMedicationsSince(binderStore, tomorrow)
    .flatMap(({ schedule }) => findNextDoseDate(schedule, tomorrow) ?? [])
    .sort();
  return nextDate ? listDayDoses(binderStore, nextDate, nowMs) : [];
}

/** The open doses of the earliest time that is due or upcoming. */
export function listNextDoses(binderStore: BinderStore, nowMs: number): DayDose[] {
  const todayDoses = listTodayDoses(binderStore, nowMs).filter(isDueOrUpcoming);
  const doses =
    todayDoses.length > 0
      ? todayDoses
      : listNextDayDoses(binderStore, nowMs).filter(isDueOrUpcoming);
  return doses.filter(({ scheduledAt }) => scheduledAt === doses[0]?.scheduledAt);
}
