import { createMedicationFixture, getDose, setNow } from '../../test/support/doseFixtures';
import { archiveBinder, unarchiveBinder } from './archive';
import { findUnreviewedReturnAt } from './awayStays';

describe('unarchiveBinder', () => {
  function createUnarchivedFixture() {
    const fixture = createMedicationFixture({ now: '2027-01-05 12:00' });
    archiveBinder(fixture.binderStore);
    setNow(fixture, '2027-01-10 12:00');
    unarchiveBinder(fixture.binderStore);
    setNow(fixture, '2027-01-12 12:00');
    return fixture;
  }

  test.each([
    ['before', '2027-01-05 08:00', 'missed'],
    ['inside', '2027-01-07 08:00', 'away'],
    ['after', '2027-01-11 08:00', 'missed'],
  ])('gives a dose %s the archived span, at %s, the status %s', (_position, dateTime, status) => {
    expect(getDose(createUnarchivedFixture(), dateTime).status).toBe(status);
  });

  test('offers no review', () => {
    expect(findUnreviewedReturnAt(createUnarchivedFixture().binderStore)).toBeNull();
  });
});
