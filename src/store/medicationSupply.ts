import { hasOtherStrength } from '../domain/medicationStrength';
import type { Medication } from '../domain/records';
import type { Quantity, RefillStatus } from '../domain/refillForecast';
import { getDisplayedStep } from '../domain/schedule';
import { getLocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { getQuantityOnHand, getRefillStatus } from './inventory';
import { findBaseline } from './inventoryCache';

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
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  // Another device's clock can put `occurredAt` after `nowMs`.
  const countedAt = getLocalDateTime(Math.min(count.occurredAt, nowMs), binderStore.timeZone);
  const strength = count.strength ?? getDisplayedStep(schedule, countedAt).strength;
  // A count in a new unit is made before the step that introduces that unit.
  const unitSteps = schedule.filter(({ unit }) => unit === count.unit);
  const isOutdated = unitSteps.length > 0 && hasOtherStrength(unitSteps, strength, countedAt, now);
  return isOutdated ? strength : null;
}

/** The quantity on hand, or null when the current strength has not been counted. */
export function getSupply(
  binderStore: BinderStore,
  medication: ScheduledMedication,
  nowMs: number = binderStore.store.clock.getNow(),
): Quantity | null {
  return findOutdatedCountStrength(binderStore, medication, nowMs) === null
    ? getQuantityOnHand(binderStore, medication, nowMs)
    : null;
}

/** The refill status, or null when the current strength has not been counted. */
export function getSupplyStatus(
  binderStore: BinderStore,
  medication: Medication,
  nowMs: number,
): RefillStatus | null {
  return findOutdatedCountStrength(binderStore, medication, nowMs) === null
    ? getRefillStatus(binderStore, medication, nowMs)
    : null;
}
