import { createStep } from '../../test/support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncBothDevices,
} from '../../test/support/sharedBinderFixtures';
import { DAY_MS } from '../domain/time';
import { listMedicationHistory } from './doseHistory';
import { findLastGivenDose, listAsNeededDoses, listRecentGivenDoses } from './doses';
import { correctDose } from './doseWrites';
import { getQuantityOnHand } from './inventory';

/** 10 tablets are on hand. Both members correct one dose to 2, and the second moves its time. */
async function correctDoseConcurrently(offsetMs) {
  const fixture = await createSharedBinderFixture();
  const { ownerDevice, memberDevice } = fixture;
  const medication = await addSharedRecord(fixture, 'medication', {
    schedule: [createStep({ kind: 'asNeeded' })],
  });
  const medicationId = medication.id;
  await addSharedRecord(fixture, 'inventoryAdjustment', {
    medicationId,
    quantityThousandths: 10_000,
  });
  const event = await addSharedRecord(fixture, 'doseEvent', { medicationId, doseTime: null });
  const details = { quantityThousandths: 2000 };
  const first = correctDose(ownerDevice.binderStore, event.id, details).value;
  memberDevice.platform.clock.advanceBy(offsetMs);
  const givenAt = event.givenAt + offsetMs;
  const second = correctDose(memberDevice.binderStore, event.id, { ...details, givenAt }).value;
  await syncBothDevices(fixture);
  return { binderStore: memberDevice.binderStore, medication, corrections: [first, second] };
}

describe.each([
  ['one day', 0],
  ['different days', DAY_MS],
  ['different months', 25 * DAY_MS],
])('an as-needed dose that two members correct offline to %s', (_description, offsetMs) => {
  test('is subtracted once', async () => {
    const { binderStore, medication } = await correctDoseConcurrently(offsetMs);

    expect(getQuantityOnHand(binderStore, medication).quantityThousandths).toBe(8000);
  });

  test('is listed on one day', async () => {
    const { binderStore, corrections } = await correctDoseConcurrently(offsetMs);

    const dates = [...new Set(corrections.map(({ doseDate }) => doseDate))];

    expect(dates.flatMap((date) => listAsNeededDoses(binderStore, date))).toHaveLength(1);
  });

  test('has the correction that synced first as its last given dose', async () => {
    const { binderStore, medication, corrections } = await correctDoseConcurrently(offsetMs);

    expect(findLastGivenDose(binderStore, medication.id).id).toBe(corrections[0].id);
  });

  test('is listed once among the recent doses', async () => {
    const { binderStore, medication, corrections } = await correctDoseConcurrently(offsetMs);

    const events = listRecentGivenDoses(binderStore, medication.id, corrections[0].givenAt);

    expect(events).toHaveLength(1);
  });

  test('has one duplicate in the history', async () => {
    const { binderStore, medication } = await correctDoseConcurrently(offsetMs);

    const entries = listMedicationHistory(binderStore, medication, Infinity, 20);

    expect(entries.filter(({ isDuplicate }) => isDuplicate)).toHaveLength(1);
  });
});
