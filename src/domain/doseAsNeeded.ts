import type { ScheduleStep } from './records/medication';

/** Returns thousandths, or null unless `step` is as needed with a fixed quantity. */
export function findAsNeededQuantity(step: ScheduleStep): number | null {
  return step.kind === 'asNeeded' && step.quantity.kind === 'fixed'
    ? step.quantity.quantityThousandths
    : null;
}
