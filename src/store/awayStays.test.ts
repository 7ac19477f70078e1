import { createViewedBinderFixture, setSharedNow } from '../../test/support/activityFixtures';
import { createMedicationFixture } from '../../test/support/doseFixtures';
import { addRecord } from '../../test/support/recordFixtures';
import { syncBothDevices } from '../../test/support/sharedBinderFixtures';
import { parseInstant, setRole } from '../../test/support/storeFixtures';
import {
  dismissReturnReview,
  findOpenStay,
  findUnreviewedReturnAt,
  listAwayStays,
  updateAwayStay,
} from './awayStays';
import { completeMedicationReview } from './medicationWrites';

function endOpenStay(binderStore, dateTime) {
  updateAwayStay(binderStore, findOpenStay(binderStore), { endsAt: parseInstant(dateTime) });
}

function addEndedStay(binderStore, start, end) {
  const fields = { startsAt: parseInstant(start), endsAt: parseInstant(end) };
  return addRecord(binderStore, 'awayPeriod', fields);
}

describe('a stay that two members started offline', () => {
  async function createFixture() {
    const fixture = await createViewedBinderFixture();
    addRecord(fixture.ownerDevice.binderStore, 'awayPeriod');
    setSharedNow(fixture, '2027-01-12 11:00');
    addRecord(fixture.memberDevice.binderStore, 'awayPeriod');
    setSharedNow(fixture, '2027-01-14 16:00');
    return fixture;
  }

  function listEndTimes({ ownerDevice, memberDevice }) {
    return [ownerDevice, memberDevice].flatMap(({ binderStore }) =>
      listAwayStays(binderStore).map(({ endsAt }) => endsAt),
    );
  }

  test.each([
    ['after both starts', '2027-01-14 15:00'],
    ['between the two starts', '2027-01-12 10:00'],
  ])('ends on both devices with one return %s', async (_title, returnTime) => {
    const fixture = await createFixture();
    await syncBothDevices(fixture);

    endOpenStay(fixture.ownerDevice.binderStore, returnTime);
    await syncBothDevices(fixture);

    expect(listEndTimes(fixture)).toEqual([parseInstant(returnTime), parseInstant(returnTime)]);
  });

  test('stays ended when the second start syncs after the return', async () => {
    const fixture = await createFixture();
    endOpenStay(fixture.ownerDevice.binderStore, '2027-01-14 15:00');

    await syncBothDevices(fixture);

    const returnAt = parseInstant('2027-01-14 15:00');
    expect(listEndTimes(fixture)).toEqual([returnAt, returnAt]);
  });
});

describe('findUnreviewedReturnAt', () => {
  function createReturnFixture() {
    const fixture = createMedicationFixture();
    addEndedStay(fixture.binderStore, '2027-01-05 10:00', '2027-01-08 10:00');
    return fixture;
  }

  test('is null after a review', () => {
    const { binderStore } = createReturnFixture();

    completeMedicationReview(binderStore);

    expect(findUnreviewedReturnAt(binderStore)).toBeNull();
  });

  test('is null for a viewer', () => {
    const { binderStore } = createReturnFixture();

    setRole(binderStore, 'viewer');

    expect(findUnreviewedReturnAt(binderStore)).toBeNull();
  });

  test('is null during a later stay', () => {
    const { binderStore } = createReturnFixture();

    addRecord(binderStore, 'awayPeriod');

    expect(findUnreviewedReturnAt(binderStore)).toBeNull();
  });

  test('returns a return that follows a dismissed one', () => {
    const { binderStore } = createReturnFixture();
    dismissReturnReview(binderStore, findUnreviewedReturnAt(binderStore));

    const { endsAt } = addEndedStay(binderStore, '2027-01-09 10:00', '2027-01-11 10:00');

    expect(findUnreviewedReturnAt(binderStore)).toBe(endsAt);
  });
});
