import { createDailySchedule } from '../../test/support/doseFixtures';
import { createDoseTime, createStep, updateRecord } from '../../test/support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncDevices,
} from '../../test/support/sharedBinderFixtures';
import { listOpenConflicts } from '../store/conflicts';

const DOSE_EDIT = {
  instructions: 'Take 2',
  schedule: [
    createStep({ instructions: 'Take 1' }),
    createStep({ startDate: '2027-01-13', doseTimes: [createDoseTime('08:00', 2000)] }),
  ],
};

/** The owner saves `DOSE_EDIT`, and the member then saves `laterEdit` without having seen it. */
async function mergeEdits(laterEdit, syncOrder = ['ownerDevice', 'memberDevice']) {
  const fixture = await createSharedBinderFixture();
  const { ownerDevice, memberDevice } = fixture;
  const { id } = await addSharedRecord(fixture, 'medication', { instructions: 'Take 1' });
  updateRecord(ownerDevice.binderStore, 'medication', id, DOSE_EDIT);
  memberDevice.platform.clock.advanceBy(60_000);
  updateRecord(memberDevice.binderStore, 'medication', id, laterEdit);
  await syncDevices([...syncOrder, ...syncOrder].map((name) => fixture[name]));
  return {
    medications: syncOrder.map((name) => fixture[name].binderStore.findRecord('medication', id)),
    conflicts: listOpenConflicts(ownerDevice.binderStore),
  };
}

test.each([
  ['ownerDevice', 'memberDevice'],
  ['memberDevice', 'ownerDevice'],
])('instructions lose with their schedule when %s syncs before %s', async (...syncOrder) => {
  const schedule = createDailySchedule('10:00');

  const { medications } = await mergeEdits({ schedule }, syncOrder);

  expect(medications).toMatchObject(Array(2).fill({ schedule, instructions: 'Take 1' }));
});

test('instructions that lost with their schedule are listed as a conflict', async () => {
  const { conflicts } = await mergeEdits({ schedule: createDailySchedule('10:00') });

  expect(conflicts.find(({ fieldName }) => fieldName === 'instructions').losing.value).toBe(
    'Take 2',
  );
});

test('a dose edit keeps its instructions beside an edit of another field', async () => {
  const { medications } = await mergeEdits({ purpose: 'Heart' });

  expect(medications).toMatchObject([DOSE_EDIT, DOSE_EDIT]);
});
