import { canUndoDose } from '../domain/doseOutcome';
import type { DayDose } from '../domain/doseStatus';
import type { DoseEvent, InventoryAdjustment, Medication } from '../domain/records';
import type { ScheduleStep } from '../domain/records/medication';
import { getLocalDate, listDatesEndingOn, resolveInstant, type LocalDate } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { isOutcome } from './doseEvents';
import { listAsNeededDoses, listMedicationDoses } from './doses';
import { PAGE_SIZE, queryRecordPages } from './recordPages';

export const RECENT_DAY_COUNT = 14;

export type HistoryEntry = { id: string; occurredAt: number } & (
  | {
      kind: 'dose';
      event: DoseEvent;
      /** True when another event of the same dose is its outcome. */
      isDuplicate: boolean;
    }
  | { kind: 'adjustment'; adjustment: InventoryAdjustment }
  | { kind: 'step'; step: ScheduleStep; previousStep: ScheduleStep | undefined }
);

function isUndone(event: DoseEvent): boolean {
  const deletedBy = event.fieldTimestamps.deletedAt?.memberId ?? null;
  return event.deletedAt !== null && canUndoDose(event, deletedBy, event.deletedAt);
}

/** Includes events that a correction deleted, but not those that their author undid. */
function listHistoryEvents(binderStore: BinderStore, medicationId: string, limit: number) {
  const query = { parentId: medicationId, order: 'descending', deleted: 'include' } as const;
  for (let rowLimit = limit; ; rowLimit += PAGE_SIZE) {
    const rows = queryRecordPages(binderStore, 'doseEvent', { ...query, limit: rowLimit });
    const events = rows.filter((event) => !isUndone(event));
    if (events.length >= limit || rows.length < rowLimit) return events.slice(0, limit);
  }
}

/** The newest `limit` doses, counts, refills and schedule changes of a medication. */
export function listMedicationHistory(
  binderStore: BinderStore,
  { id: medicationId, schedule }: Medication,
  nowMs: number,
  limit: number,
): HistoryEntry[] {
  const doseEntries = listHistoryEvents(binderStore, medicationId, limit).map(
    (event): HistoryEntry => ({
      kind: 'dose',
      id: event.id,
      occurredAt: event.givenAt,
      event,
      isDuplicate: event.deletedAt === null && !isOutcome(binderStore, event),
    }),
  );
  const adjustmentEntries = queryRecordPages(binderStore, 'inventoryAdjustment', {
    parentId: medicationId,
    order: 'descending',
    limit,
  }).map((adjustment): HistoryEntry => ({
    kind: 'adjustment',
    id: adjustment.id,
    occurredAt: adjustment.occurredAt,
    adjustment,
  }));
  const stepEntries = schedule
    .map((step, index): HistoryEntry => ({
      kind: 'step',
      id: `step-${index}`,
      occurredAt: resolveInstant(step.startDate, step.startTime, binderStore.timeZone),
      step,
      previousStep: schedule[index - 1],
    }))
    .filter(({ occurredAt }) => occurredAt <= nowMs);
  return [...doseEntries, ...adjustmentEntries, ...stepEntries]
    .sort((first, second) => second.occurredAt - first.occurredAt)
    .slice(0, limit);
}

export interface RecentDay {
  date: LocalDate;
  doses: DayDose[];
  asNeededCount: number;
}

/** The 14 days that end with the current date. */
export function listRecentDays(
  binderStore: BinderStore,
  medication: Medication,
  nowMs: number,
): RecentDay[] {
  const today = getLocalDate(nowMs, binderStore.timeZone);
  return listDatesEndingOn(today, RECENT_DAY_COUNT).map((date) => ({
    date,
    doses: listMedicationDoses(binderStore, medication, date, nowMs),
    asNeededCount: listAsNeededDoses(binderStore, date).filter(
      ({ event }) => event.medicationId === medication.id,
    ).length,
  }));
}
