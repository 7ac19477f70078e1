import { compareStructural } from 'mobx';

import type { Medication } from './records';
import { isStoppedAt } from './schedule';
import { compareNames } from './text';
import type { LocalDateTime } from './time';

export type ReviewDecision = 'kept' | 'changed' | 'stopped' | 'added';

export interface ReviewState {
  /** The reviewing member. */
  memberId: string | null;
  /** Every medication, stopped ones included, as it was when the review began. */
  initialMedications: readonly Medication[];
  /** Each kept medication as it was when the member kept it. */
  keptMedications: readonly Medication[];
}

export interface ReviewItem {
  medication: Medication;
  /** Null until the member decides, and again after another member changes a kept medication. */
  decision: ReviewDecision | null;
}

function getReviewDecision(
  medication: Medication,
  { memberId, initialMedications, keptMedications }: ReviewState,
  now: LocalDateTime,
): ReviewDecision | null {
  if (isStoppedAt(medication.schedule, now)) return 'stopped';
  const initial = initialMedications.find(({ id }) => id === medication.id);
  if (!initial && medication.createdBy === memberId) return 'added';
  const hasOwnEdit = Object.entries(medication.fieldTimestamps).some(
    ([fieldName, timestamp]) =>
      timestamp.memberId === memberId &&
      !compareStructural(timestamp, initial?.fieldTimestamps[fieldName]),
  );
  if (hasOwnEdit) return 'changed';
  return keptMedications.some((kept) => compareStructural(kept, medication)) ? 'kept' : null;
}

/** Omits the medications that were already stopped when the review began and still are. */
export function listReviewItems(
  medications: readonly Medication[],
  state: ReviewState,
  now: LocalDateTime,
): ReviewItem[] {
  const wasStopped = (medication: Medication) =>
    state.initialMedications.some(
      ({ id, schedule }) => id === medication.id && isStoppedAt(schedule, now),
    );
  return medications
    .map((medication) => ({ medication, decision: getReviewDecision(medication, state, now) }))
    .filter(({ medication, decision }) => decision !== 'stopped' || !wasStopped(medication))
    .sort((first, second) => compareNames(first.medication.name, second.medication.name));
}
