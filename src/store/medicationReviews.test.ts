import { createMedicationFixture, setNow } from '../../test/support/doseFixtures';
import { addRecord } from '../../test/support/recordFixtures';
import { toggleKept } from '../domain/medicationReview';
import { createReview, findUnfinishedReview, storeReview } from './medicationReviews';
import { completeMedicationReview } from './medicationWrites';

/** The review began on January 12 at 09:41. */
function createReviewFixture({ isKept = true } = {}) {
  const fixture = createMedicationFixture();
  const { binderStore, medication, clock } = fixture;
  const review = createReview(binderStore, clock.getNow());
  const state = isKept ? toggleKept(review.state, { medication, decision: null }) : review.state;
  storeReview(binderStore, { ...review, state });
  return { ...fixture, findReview: () => findUnfinishedReview(binderStore, clock.getNow()) };
}

test.each([
  ['2027-01-13 09:41', true],
  ['2027-01-13 09:42', false],
])('at %s a review from the day before continues: %s', (dateTime, isExpected) => {
  const fixture = createReviewFixture();

  setNow(fixture, dateTime);

  expect(fixture.findReview() !== null).toBe(isExpected);
});

test('a finished review does not continue', () => {
  const { binderStore, findReview } = createReviewFixture();

  completeMedicationReview(binderStore);

  expect(findReview()).toBeNull();
});

test('a review from before a hospital stay does not continue', () => {
  const fixture = createReviewFixture();
  setNow(fixture, '2027-01-12 12:00');

  addRecord(fixture.binderStore, 'awayPeriod');

  expect(fixture.findReview()).toBeNull();
});

test('a review with no decision does not continue', () => {
  expect(createReviewFixture({ isKept: false }).findReview()).toBeNull();
});
