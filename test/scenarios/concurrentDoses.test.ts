import { listScheduledDoses } from '../../src/domain/schedule';
import { applyScheduleEdit, stopSchedule } from '../../src/domain/scheduleEdit';
import { listOpenConflicts } from '../../src/store/conflicts';
import { listDuplicateDoses } from '../../src/store/doseDuplicates';
import { listDoseEvents } from '../../src/store/doseEvents';
import { findDayDose } from '../../src/store/doses';
import { recordDoses, undoDose } from '../../src/store/doseWrites';
import { getQuantityOnHand, recordRefill } from '../../src/store/inventory';
import { listRejectedChanges } from '../../src/store/rejectedChanges';
import { TODAY } from '../support/doseFixtures';
import { addRecord, createDoseTime, createStep, updateRecord } from '../support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncBothDevices,
  syncDevices,
} from '../support/sharedBinderFixtures';
import { parseInstant, TIME_ZONE } from '../support/storeFixtures';

const TOMORROW = '2027-01-13';

/** Both devices hold one tablet daily at 08:00, with 10 on hand. */
async function createMedicationFixture() {
  const fixture = await createSharedBinderFixture();
  const medication = addRecord(fixture.ownerDevice.binderStore, 'medication');
  const count = { medicationId: medication.id, occurredAt: parseInstant('2027-01-10 07:00') };
  await addSharedRecord(fixture, 'inventoryAdjustment', count);
  const getDose = (date) => listScheduledDoses(medication, date, TIME_ZONE)[0];
  return { ...fixture, medication, getDose };
}

function recordGivenDose({ binderStore }, dose) {
  return recordDoses(binderStore, [dose]).value[0].doseEvent;
}

function findDose({ binderStore, platform }, dose) {
  return findDayDose(binderStore, dose, platform.clock.getNow());
}

function listTabletCounts({ ownerDevice, memberDevice, medication }) {
  return [ownerDevice, memberDevice].map(
    ({ binderStore }) => getQuantityOnHand(binderStore, medication).quantityThousandths / 1000,
  );
}

function moveDoseToTen({ binderStore }, medication) {
  const step = createStep({ startDate: TOMORROW, doseTimes: [createDoseTime('10:00')] });
  const schedule = applyScheduleEdit(medication.schedule, { date: TOMORROW, time: '00:00' }, [
    step,
  ]);
  updateRecord(binderStore, 'medication', medication.id, { schedule });
}

describe('quantity', () => {
  test('subtracts the different doses of two offline devices', async () => {
    const fixture = await createMedicationFixture();
    recordGivenDose(fixture.ownerDevice, fixture.getDose(TODAY));
    recordGivenDose(fixture.memberDevice, fixture.getDose('2027-01-11'));

    await syncBothDevices(fixture);

    expect(listTabletCounts(fixture)).toEqual([8, 8]);
  });

  test('combines an offline dose with another device’s refill', async () => {
    const fixture = await createMedicationFixture();
    const refill = {
      medicationId: fixture.medication.id,
      quantityThousandths: 30_000,
      unit: 'tablet',
    };
    recordGivenDose(fixture.memberDevice, fixture.getDose(TODAY));
    recordRefill(fixture.ownerDevice.binderStore, refill);

    await syncBothDevices(fixture);

    expect(listTabletCounts(fixture)).toEqual([39, 39]);
  });
});

describe('check-offs', () => {
  test.each([
    [false, false],
    [true, false],
    [false, true],
    [true, true],
  ])(
    'count once after an undo (sync before the undo: %s, after it: %s)',
    async (syncsBeforeUndo, syncsAfterUndo) => {
      const fixture = await createMedicationFixture();
      const { ownerDevice, memberDevice } = fixture;
      const dose = fixture.getDose(TODAY);
      const firstEvent = recordGivenDose(ownerDevice, dose);
      if (syncsBeforeUndo) await syncBothDevices(fixture);
      undoDose(ownerDevice.binderStore, firstEvent.id);
      if (syncsAfterUndo) await syncBothDevices(fixture);

      const secondEvent = recordGivenDose(ownerDevice, dose);
      await syncBothDevices(fixture);

      expect(listDoseEvents(memberDevice.binderStore, dose)).toEqual([secondEvent]);
      expect(listTabletCounts(fixture)).toEqual([9, 9]);
    },
  );

  test('report the first that synced to the second member', async () => {
    const { ownerDevice, memberDevice, getDose } = await createMedicationFixture();
    recordGivenDose(ownerDevice, getDose(TODAY));
    recordGivenDose(memberDevice, getDose(TODAY));

    await syncDevices([memberDevice, ownerDevice]);

    expect(listDuplicateDoses(ownerDevice.binderStore, TODAY)).toMatchObject([
      { outcome: { givenBy: memberDevice.memberId } },
    ]);
  });

  test('pass to the second member when the first undoes', async () => {
    const fixture = await createMedicationFixture();
    const { ownerDevice, memberDevice } = fixture;
    const dose = fixture.getDose(TODAY);
    const firstEvent = recordGivenDose(ownerDevice, dose);
    recordGivenDose(memberDevice, dose);
    await syncBothDevices(fixture);

    undoDose(ownerDevice.binderStore, firstEvent.id);
    await syncBothDevices(fixture);

    const expectedDose = { status: 'given', outcome: { givenBy: memberDevice.memberId } };
    expect(findDose(ownerDevice, dose)).toMatchObject(expectedDose);
    expect(findDose(memberDevice, dose)).toMatchObject(expectedDose);
  });

  test('of an editor who was made a viewer are rolled back and listed', async () => {
    const { ownerDevice, memberDevice, getDose } = await createMedicationFixture();
    const event = recordGivenDose(memberDevice, getDose(TODAY));
    await ownerDevice.sync.members.changeRole(
      ownerDevice.binderStore,
      memberDevice.memberId,
      'viewer',
    );

    await memberDevice.sync.syncNow();

    expect(findDose(memberDevice, getDose(TODAY)).outcome).toBeNull();
    expect(listRejectedChanges(memberDevice.binderStore)).toMatchObject([
      { reason: 'forbidden', action: 'create', record: event },
    ]);
  });
});

describe('schedules', () => {
  test.each([
    ['ownerDevice', 'memberDevice'],
    ['memberDevice', 'ownerDevice'],
  ])('a stop on %s wins over a later change of time', async (stoppingName, editingName) => {
    const fixture = await createMedicationFixture();
    const { medication } = fixture;
    const schedule = stopSchedule(medication.schedule, { date: TODAY, time: '09:41' });
    updateRecord(fixture[stoppingName].binderStore, 'medication', medication.id, { schedule });
    fixture[editingName].platform.clock.advanceBy(60_000);
    moveDoseToTen(fixture[editingName], medication);

    await syncBothDevices(fixture);

    expect(listOpenConflicts(fixture[editingName].binderStore)).toMatchObject([
      { target: { schedule }, fieldName: 'schedule', isUrgent: true },
    ]);
  });

  test('a dose that was moved offline says that the old one was given', async () => {
    const fixture = await createMedicationFixture();
    const { ownerDevice, memberDevice, medication } = fixture;
    moveDoseToTen(ownerDevice, medication);
    memberDevice.platform.clock.setNow(parseInstant(`${TOMORROW} 08:00`));
    recordGivenDose(memberDevice, fixture.getDose(TOMORROW));

    await syncBothDevices(fixture);

    const movedDose = { medicationId: medication.id, date: TOMORROW, time: '10:00' };
    expect(findDose(ownerDevice, movedDose).unlistedGivenEvents).toMatchObject([
      { doseTime: '08:00' },
    ]);
  });
});
