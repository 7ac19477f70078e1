import {
  createReviewState,
  listReviewItems,
  type ReviewItem,
  type ReviewState,
} from '../domain/medicationReview';
import { DAY_MS, getLocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';
import type { LocalKey } from './LocalValues';
import { captureWriteResult } from './writeResult';

export interface MedicationReview {
  startedAt: number;
  /** The profile's `medicationsReviewedAt` at the start. Finishing a review on any device changes it. */
  previousReviewedAt: number | null;
  state: ReviewState;
}

const MAX_REVIEW_AGE_MS = DAY_MS;
const REVIEW_KEY: LocalKey<MedicationReview | null> = {
  name: 'medicationReview',
  defaultValue: null,
};

export function getReviewItems(
  binderStore: BinderStore,
  { state }: MedicationReview,
  nowMs: number,
): ReviewItem[] {
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  return listReviewItems(binderStore.listRecords('medication'), state, now);
}

/** A stay that began after the review ends with a new medication list. */
function isReviewStale(binderStore: BinderStore, review: MedicationReview, nowMs: number): boolean {
  return (
    nowMs - review.startedAt > MAX_REVIEW_AGE_MS ||
    review.previousReviewedAt !== (binderStore.profile.medicationsReviewedAt ?? null) ||
    binderStore.listRecords('awayPeriod').some(({ startsAt }) => startsAt > review.startedAt)
  );
}

/** Returns this device's unfinished review, if it has a decision and is not stale. */
export function findUnfinishedReview(
  binderStore: BinderStore,
  nowMs: number,
): MedicationReview | null {
  const review = binderStore.localValues.get(REVIEW_KEY);
  if (!review || isReviewStale(binderStore, review, nowMs)) return null;
  const items = getReviewItems(binderStore, review, nowMs);
  return items.some(({ decision }) => decision !== null) ? review : null;
}

export function createReview(binderStore: BinderStore, nowMs: number): MedicationReview {
  const { access, profile, timeZone } = binderStore;
  const now = getLocalDateTime(nowMs, timeZone);
  return {
    startedAt: nowMs,
    previousReviewedAt: profile.medicationsReviewedAt ?? null,
    state: createReviewState(binderStore.listRecords('medication'), access.memberId, now),
  };
}

/** On a full disk the review continues, and only its progress is not stored. */
export function storeReview({ localValues }: BinderStore, review: MedicationReview): void {
  captureWriteResult(() => localValues.set(REVIEW_KEY, review));
}
