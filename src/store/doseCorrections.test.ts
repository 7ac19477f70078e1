import { createStep } from '../../test/support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncBothDevices,
} from '../../test/support/sharedBinderFixtures';
import { DAY_MS } from '../domain/time';
import { correctDose } from './doseWrites';
import { getQuantityOnHand } from './inventory';

test.each([
  ['one day', 0],
  ['different days', DAY_MS],
])(
  'subtracts an as-needed dose once when two members correct it offline to %s',
  async (_description, offsetMs) => {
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
    correctDose(ownerDevice.binderStore, event.id, { quantityThousandths: 2000 });
    memberDevice.platform.clock.advanceBy(offsetMs);
    correctDose(memberDevice.binderStore, event.id, {
      quantityThousandths: 2000,
      givenAt: event.givenAt + offsetMs,
    });

    await syncBothDevices(fixture);

    expect(getQuantityOnHand(ownerDevice.binderStore, medication).quantityThousandths).toBe(8000);
  },
);
