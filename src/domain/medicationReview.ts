import { compareStructural } from 'mobx';

import type { Medication } from './records';
import { isStoppedAt } from './schedule';
import { compareNames } from './text';
import type { LocalDateTime } from './time';

type ReviewDecision = 'kept' | 'changed' | 'stopped' | 'added';

/** By medication ID. A medication's field timestamps identify its version. */
type MedicationVersions = Partial<Record<string, Medication['fieldTimestamps']>>;

export interface ReviewState {
  /** The reviewing member. */
  memberId: string | null;
  /** Every medication, stopped ones included, when the review began. */
  initialVersions: MedicationVersions;
  initiallyStoppedIds: string[];
  /** Each kept medication when the member kept it. */
  keptVersions: MedicationVersions;
}

export interface ReviewItem {
  medication: Medication;
  /** Null until the member decides, and again after another member changes a kept medication. */
  decision: ReviewDecision | null;
}

export function createReviewState(
  medications: readonly Medication[],
  memberId: string | null,
  now: LocalDateTime,
): ReviewState {
  return {
    memberId,
    initialVersions: Object.fromEntries(medications.map((item) => [item.id, item.fieldTimestamps])),
    initiallyStoppedIds: medications
      .filter(({ schedule }) => isStoppedAt(schedule, now))
      .map(({ id }) => id),
    keptVersions: {},
  };
}

export function toggleKept(state: ReviewState, { medication, decision }: ReviewItem): ReviewState {
  const version = decision === 'kept' ? undefined : medication.fieldTimestamps;
  return { ...state, keptVersions: { ...state.keptVersions, [medication.id]: version } };
}

function getReviewDecision(
  { id, createdBy, fieldTimestamps, schedule }: Medication,
  { memberId, initialVersions, keptVersions }: ReviewState,
  now: LocalDateTime,
): ReviewDecision | null {
  if (isStoppedAt(schedule, now)) return 'stopped';
  const initialVersion = initialVersions[id];
  if (!initialVersion && createdBy === memberId) return 'added';
  const hasOwnEdit = Object.entries(fieldTimestamps).some(
    ([fieldName, timestamp]) =>
      timestamp.memberId === memberId && !compareStructural(timestamp, initialVersion?.[fieldName]),
  );
  if (hasOwnEdit) return 'changed';
  return compareStructural(keptVersions[id], fieldTimestamps) ? 'kept' : null;
}

/** Omits the medications that were already stopped when the review began and still are. */
export function listReviewItems(
  medications: readonly Medication[],
  state: ReviewState,
  now: LocalDateTime,
): ReviewItem[] {
  return medications
    .map((medication) => ({ medication, decision: getReviewDecision(medication, state, now) }))
    .filter(
      ({ medication, decision }) =>
        decision !== 'stopped' || !state.initiallyStoppedIds.includes(medication.id),
    )
    .sort((first, second) => compareNames(first.medication.name, second.medication.name));
}

/** `2 of 6 reviewed`. */
export function formatReviewProgress(items: readonly ReviewItem[]): string {
  const reviewedCount = items.filter(({ decision }) => decision !== null).length;
  return `${reviewedCount} of ${items.length} reviewed`;
}
