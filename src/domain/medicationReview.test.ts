import { createStep } from '../../test/support/recordFixtures';
import { NOW } from '../../test/support/scheduleFixtures';
import { createReviewState, listReviewItems, toggleKept } from './medicationReview';

const MEDICATION = {
  id: 'm1',
  name: 'Apixaban',
  createdBy: 'anna',
  schedule: [createStep()],
  fieldTimestamps: {},
};
const STATE = toggleKept(createReviewState([MEDICATION], 'anna', NOW), {
  medication: MEDICATION,
  decision: null,
});

function createEditByMember(memberId) {
  return { ...MEDICATION, name: 'Eliquis', fieldTimestamps: { name: { memberId, updatedAt: 1 } } };
}

test('counts an edit by the reviewer as a decision', () => {
  expect(listReviewItems([createEditByMember('anna')], STATE, NOW)[0].decision).toBe('changed');
});

test('clears the decision to keep after an edit by another member', () => {
  expect(listReviewItems([createEditByMember('david')], STATE, NOW)[0].decision).toBeNull();
});

test('omits a medication that was stopped before the review', () => {
  const stopped = { ...MEDICATION, schedule: [createStep({ kind: 'stopped' })] };

  expect(listReviewItems([stopped], createReviewState([stopped], 'anna', NOW), NOW)).toEqual([]);
});
