import { createDailySchedule } from '../../test/support/doseFixtures';
import { createDoseTime, createStep, updateRecord } from '../../test/support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncDevices,
} from '../../test/support/sharedBinderFixtures';
import { listOpenConflicts, resolveFieldConflict } from '../store/conflicts';
import { storeConflict } from './conflictRecords';

const SYNC_ORDERS = [
  ['ownerDevice', 'memberDevice'],
  ['memberDevice', 'ownerDevice'],
];
const DOSE_EDIT = {
  instructions: 'Take 2',
  schedule: [
    createStep({ instructions: 'Take 1' }),
    createStep({ startDate: '2027-01-13', doseTimes: [createDoseTime('08:00', 2000)] }),
  ],
};

/** The owner saves `earlierEdit`, and the member then saves `laterEdit` without having seen it. */
async function mergeEdits(laterEdit, syncOrder = SYNC_ORDERS[0], earlierEdit = DOSE_EDIT) {
  const fixture = await createSharedBinderFixture();
  const { ownerDevice, memberDevice } = fixture;
  const { id } = await addSharedRecord(fixture, 'medication', { instructions: 'Take 1' });
  updateRecord(ownerDevice.binderStore, 'medication', id, earlierEdit);
  memberDevice.platform.clock.advanceBy(60_000);
  updateRecord(memberDevice.binderStore, 'medication', id, laterEdit);
  await syncDevices([...syncOrder, ...syncOrder].map((name) => fixture[name]));
  return {
    medications: syncOrder.map((name) => fixture[name].binderStore.findRecord('medication', id)),
    binderStore: ownerDevice.binderStore,
  };
}

/** Returns the medication after the losing version of its only conflict is chosen. */
function chooseLosingVersion(binderStore) {
  const [conflict, ...otherConflicts] = listOpenConflicts(binderStore);
  expect(otherConflicts).toEqual([]);
  resolveFieldConflict(binderStore, conflict.id, 'losing');
  const { instructions, schedule } = binderStore.findRecord('medication', conflict.target.id);
  return { instructions, schedule };
}

describe.each(SYNC_ORDERS)('when %s syncs before %s', (...syncOrder) => {
  test('instructions lose with their schedule', async () => {
    const schedule = createDailySchedule('10:00');

    const { medications } = await mergeEdits({ schedule }, syncOrder);

    expect(medications).toMatchObject(Array(2).fill({ schedule, instructions: 'Take 1' }));
  });

  test('a dose edit keeps its instructions over a later edit of only the instructions', async () => {
    const { medications } = await mergeEdits({ instructions: 'Take 1 with food' }, syncOrder);

    expect(medications).toMatchObject([DOSE_EDIT, DOSE_EDIT]);
  });
});

describe('choosing the losing version', () => {
  test('restores the instructions that lost with their schedule', async () => {
    const { binderStore } = await mergeEdits({ schedule: createDailySchedule('10:00') });

    expect(chooseLosingVersion(binderStore)).toEqual(DOSE_EDIT);
  });

  test('does not keep the instructions of the replaced dose', async () => {
    const schedule = createDailySchedule('10:00');
    const { binderStore } = await mergeEdits(DOSE_EDIT, SYNC_ORDERS[0], { schedule });

    expect(chooseLosingVersion(binderStore)).toEqual({ schedule, instructions: 'Take 1' });
  });

  test('restores edited instructions together with the dose that they describe', async () => {
    const instructions = 'Take 1 with food';
    const { binderStore } = await mergeEdits({ instructions });

    expect(chooseLosingVersion(binderStore)).toEqual({ schedule: [createStep()], instructions });
  });
});

test('an edit of only the instructions merges with an edit of only the schedule', async () => {
  const expected = { schedule: createDailySchedule('10:00'), instructions: 'With food' };
  const { schedule, instructions } = expected;

  const { medications } = await mergeEdits({ schedule }, SYNC_ORDERS[0], { instructions });

  expect(medications).toMatchObject([expected, expected]);
});

test('a dose edit keeps its instructions beside an edit of another field', async () => {
  const { medications } = await mergeEdits({ purpose: 'Heart' });

  expect(medications).toMatchObject([DOSE_EDIT, DOSE_EDIT]);
});

test('a schedule that loses twice is kept with each of its instructions', async () => {
  const { binderStore, medications } = await mergeEdits({ purpose: 'Heart' });
  const [medication] = medications;
  const timestamp = medication.fieldTimestamps.schedule;
  const losingEdit = { fieldName: 'schedule', value: medication.schedule, timestamp };

  binderStore.write(() =>
    [1, 2].forEach((updatedAt) =>
      storeConflict(binderStore, medication, {
        ...losingEdit,
        instructionsTimestamp: { ...timestamp, updatedAt },
      }),
    ),
  );

  expect(listOpenConflicts(binderStore)).toHaveLength(2);
});
