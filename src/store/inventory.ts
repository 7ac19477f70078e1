import { isStrengthChange, listStrengths } from '../domain/medicationStrength';
import type { InventoryAdjustment, Medication } from '../domain/records';
import {
  calculateRefillStatus,
  NO_FORECAST,
  type Quantity,
  type RefillStatus,
} from '../domain/refillForecast';
import { getDisplayedStep, type ScheduledDose } from '../domain/schedule';
import { DAY_MS, getLocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { findBaseline, getGivenQuantity } from './inventoryCache';
import type { RecordWriter } from './RecordWriter';
import type { WriteResult } from './writeResult';

export interface NewInventoryAdjustment extends Quantity {
  medicationId: string;
  strength?: string;
}

/** Steps start at local times, so a change of time zone can move a count before its own step. */
const TIME_ZONE_TOLERANCE_MS = DAY_MS;

type ScheduledMedication = Pick<Medication, 'id' | 'schedule'>;

/** Returns the strength of the latest count when the strength has changed since, otherwise null. */
export function findOutdatedCountStrength(
  binderStore: BinderStore,
  { id, schedule }: ScheduledMedication,
  nowMs: number,
): string | null {
  const countId = findBaseline(binderStore, id)?.currentCountIds.at(-1);
  const count = binderStore.findRecord('inventoryAdjustment', countId);
  if (!count) return null;
  // A count in a new unit is made before the step that introduces that unit.
  const unitSteps = schedule.filter(({ unit }) => unit === count.unit);
  if (unitSteps.length === 0) return null;

  const fromMs = count.occurredAt + (count.strength ? TIME_ZONE_TOLERANCE_MS : 0);
  const from = getLocalDateTime(Math.min(fromMs, nowMs), binderStore.timeZone);
  const strengths = listStrengths(unitSteps, from, getLocalDateTime(nowMs, binderStore.timeZone));
  // A count without a strength refers to the first one that the schedule names.
  const countedStrength = [count.strength, ...strengths].find(Boolean) ?? '';
  const isOutdated = strengths.some((strength) => isStrengthChange(strength, countedStrength));
  return isOutdated ? countedStrength : null;
}

/** Never negative. Null until the unit and strength in force at `nowMs` have been counted. */
export function getQuantityOnHand(
  binderStore: BinderStore,
  medication: ScheduledMedication,
  nowMs: number = binderStore.store.clock.getNow(),
): Quantity | null {
  const baseline = findBaseline(binderStore, medication.id);
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  const { unit } = getDisplayedStep(medication.schedule, now);
  if (baseline?.unit !== unit) return null;
  if (findOutdatedCountStrength(binderStore, medication, nowMs) !== null) return null;
  const givenThousandths = getGivenQuantity(binderStore, medication.id, baseline);
  return {
    quantityThousandths: Math.max(0, baseline.quantityThousandths - givenThousandths),
    unit,
  };
}

/** Null when the quantity on hand is not tracked. An archived binder has no forecast or warning. */
export function getRefillStatus(
  binderStore: BinderStore,
  medication: Medication,
  nowMs: number,
): RefillStatus | null {
  const quantity = getQuantityOnHand(binderStore, medication, nowMs);
  if (!quantity) return null;
  if (binderStore.isArchived) return { ...quantity, ...NO_FORECAST };
  return calculateRefillStatus(medication, quantity, getLocalDateTime(nowMs, binderStore.timeZone));
}

/** Call inside `binderStore.write`, which passes the `writer`. */
export function recordInventoryCount(
  writer: RecordWriter,
  binderStore: BinderStore,
  count: NewInventoryAdjustment,
): InventoryAdjustment {
  return writer.createRecord('inventoryAdjustment', {
    ...count,
    kind: 'count',
    occurredAt: writer.nowMs,
    supersededCountIds: findBaseline(binderStore, count.medicationId)?.currentCountIds ?? [],
  });
}

export function recordRefill(
  binderStore: BinderStore,
  refill: NewInventoryAdjustment,
): WriteResult<InventoryAdjustment> {
  return binderStore.write((writer) =>
    writer.createRecord('inventoryAdjustment', {
      ...refill,
      kind: 'refill',
      occurredAt: writer.nowMs,
      supersededCountIds: [],
    }),
  );
}

/** When true, whether `dose` is subtracted depends on the time at which it was given. */
export function isCountedAfterDose(binderStore: BinderStore, dose: ScheduledDose): boolean {
  const baseline = findBaseline(binderStore, dose.medicationId);
  return baseline?.unit === dose.unit && baseline.countedAt > dose.scheduledAt;
}
