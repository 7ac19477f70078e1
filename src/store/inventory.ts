import type { InventoryAdjustment, Medication } from '../domain/records';
import {
  calculateRefillStatus,
  NO_FORECAST,
  type Quantity,
  type RefillStatus,
} from '../domain/refillForecast';
import { getDisplayedStep, type ScheduledDose } from '../domain/schedule';
import { getLocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { findBaseline, getGivenQuantity } from './inventoryCache';
import type { RecordWriter } from './RecordWriter';
import type { WriteResult } from './writeResult';

export interface NewInventoryAdjustment extends Quantity {
  medicationId: string;
}

/** Never negative. Null until the medication has been counted in the unit that it has at `nowMs`. */
export function getQuantityOnHand(
  binderStore: BinderStore,
  medication: Pick<Medication, 'id' | 'schedule'>,
  nowMs: number = binderStore.store.clock.getNow(),
): Quantity | null {
  const baseline = findBaseline(binderStore, medication.id);
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  const { unit } = getDisplayedStep(medication.schedule, now);
  if (baseline?.unit !== unit) return null;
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
