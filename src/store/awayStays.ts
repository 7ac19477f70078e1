import type { AwayFields } from '../domain/awayDraft';
import { groupAwayStays, type AwayStay } from '../domain/awayPeriod';
import type { BinderStore } from './BinderStore';
import type { LocalKey } from './LocalValues';
import type { WriteResult } from './writeResult';

/** The return whose review prompt was dismissed on this device. */
const DISMISSED_RETURN_AT_KEY: LocalKey<number> = { name: 'dismissedReturnAt', defaultValue: 0 };

/** Oldest first. */
export function listAwayStays(binderStore: BinderStore): AwayStay[] {
  return groupAwayStays(binderStore.listRecords('awayPeriod'));
}

export function findOpenStay(binderStore: BinderStore): AwayStay | null {
  return listAwayStays(binderStore).find(({ endsAt }) => endsAt === null) ?? null;
}

export function findStayByPeriodId(binderStore: BinderStore, periodId: string): AwayStay | null {
  return listAwayStays(binderStore).find(({ periodIds }) => periodIds.includes(periodId)) ?? null;
}

export function startAwayStay(binderStore: BinderStore, fields: AwayFields): WriteResult {
  return binderStore.write((writer) => {
    writer.createRecord('awayPeriod', fields);
  });
}

/** Writes `changedFields` to every period of `stay`, so that they change and end together. */
export function updateAwayStay(
  binderStore: BinderStore,
  stay: AwayStay,
  changedFields: Partial<AwayFields>,
): WriteResult {
  return binderStore.write((writer) => {
    for (const id of stay.periodIds) {
      const { startsAt, endsAt } = writer.updateRecord('awayPeriod', id, changedFields);
      // A second member's period can start after the return that is being recorded.
      if (endsAt !== null && startsAt >= endsAt) {
        const stayStartsAt = changedFields.startsAt ?? stay.startsAt;
        writer.updateRecord('awayPeriod', id, { startsAt: Math.min(stayStartsAt, endsAt) });
      }
    }
  });
}

export function deleteAwayStay(binderStore: BinderStore, { periodIds }: AwayStay): WriteResult {
  return binderStore.write((writer) =>
    periodIds.forEach((id) => writer.deleteRecord('awayPeriod', id)),
  );
}

export function restoreAwayStay(binderStore: BinderStore, { periodIds }: AwayStay): WriteResult {
  return binderStore.write((writer) =>
    periodIds.forEach((id) => writer.restoreRecord('awayPeriod', id)),
  );
}

/** The latest return, while this member can still be offered a medication review for it. */
export function findUnreviewedReturnAt(binderStore: BinderStore): number | null {
  const returnAt = listAwayStays(binderStore).at(-1)?.endsAt ?? null;
  if (returnAt === null || !binderStore.canEdit) return null;
  const dismissedReturnAt = binderStore.localValues.get(DISMISSED_RETURN_AT_KEY);
  const reviewedAt = binderStore.profile.medicationsReviewedAt ?? 0;
  return Math.max(reviewedAt, dismissedReturnAt) < returnAt ? returnAt : null;
}

export function dismissReturnReview(binderStore: BinderStore, returnAt: number): void {
  binderStore.localValues.set(DISMISSED_RETURN_AT_KEY, returnAt);
}
