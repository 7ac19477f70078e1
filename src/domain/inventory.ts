import { listOutcomes } from './doseOutcome';
import { isStrengthChange } from './medicationStrength';
import type { DoseEvent, InventoryAdjustment } from './records';
import type { DoseUnit } from './records/medication';

/** The latest count plus the refills since. Doses are subtracted from it. */
export interface InventoryBaseline {
  quantityThousandths: number;
  unit: DoseUnit;
  countedAt: number;
  /** Every count that no other count supersedes. There are several after concurrent recounts. */
  currentCountIds: string[];
}

/** Returns null when `adjustments` holds no count. */
export function calculateBaseline(
  adjustments: readonly InventoryAdjustment[],
): InventoryBaseline | null {
  const supersededIds = new Set(adjustments.flatMap((count) => count.supersededCountIds));
  const currentCounts = adjustments
    .filter(({ kind, id }) => kind === 'count' && !supersededIds.has(id))
    .sort(
      (first, second) => first.occurredAt - second.occurredAt || (first.id < second.id ? -1 : 1),
    );
  const latestCount = currentCounts.at(-1);
  if (!latestCount) return null;

  const { unit, strength = '', occurredAt: countedAt } = latestCount;
  const quantityThousandths = adjustments
    .filter((refill) => refill.kind === 'refill' && refill.unit === unit)
    .filter((refill) => !isStrengthChange(refill.strength ?? '', strength))
    .filter((refill) => refill.occurredAt >= countedAt)
    .reduce((sum, refill) => sum + refill.quantityThousandths, latestCount.quantityThousandths);
  return {
    quantityThousandths,
    unit,
    countedAt,
    currentCountIds: currentCounts.map(({ id }) => id),
  };
}

/** Sums the doses given in `unit` from `countedAt` on. `events` are live and in sync order. */
export function sumGivenQuantity(
  events: readonly DoseEvent[],
  { unit, countedAt }: Pick<InventoryBaseline, 'unit' | 'countedAt'>,
): number {
  return listOutcomes(events)
    .filter((event) => event.status === 'given' && event.unit === unit)
    .filter((event) => event.givenAt >= countedAt)
    .reduce((sum, event) => sum + (event.quantityThousandths ?? 0), 0);
}
