import { listScheduledDoses } from '../../src/domain/schedule';
import { applyScheduleEdit, stopSchedule } from '../../src/domain/scheduleEdit';
import { DAY_MS } from '../../src/domain/time';
import { readPacketContent } from '../../src/print/packetContent';
import { listOpenConflicts, settleConflict } from '../../src/store/conflicts';
import { listDuplicateCheckOffs } from '../../src/store/doseDuplicates';
import { listDoseEvents } from '../../src/store/doseEvents';
import { findDayDose } from '../../src/store/doses';
import { recordDose, undoDose } from '../../src/store/doseWrites';
import { getQuantityOnHand, recordRefill } from '../../src/store/inventory';
import { listRejectedChanges } from '../../src/store/rejectedChanges';
import { getTimeArguments, updateProfile } from '../support/printoutFixtures';
import { addRecord, createDoseTime, createStep, updateRecord } from '../support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  getCloudZone,
  getSyncStatus,
  syncBothDevices,
  syncDevices,
} from '../support/sharedBinderFixtures';
import { parseInstant, TIME_ZONE } from '../support/storeFixtures';

const TODAY = '2027-01-12';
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

function checkOff({ binderStore }, dose) {
  return recordDose(binderStore, dose).value.doseEvent;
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

function readPacket({ binderStore }) {
  return readPacketContent(binderStore, ...getTimeArguments(binderStore));
}

describe('quantity', () => {
  test('subtracts the different doses of two offline devices', async () => {
    const fixture = await createMedicationFixture();
    checkOff(fixture.ownerDevice, fixture.getDose(TODAY));
    checkOff(fixture.memberDevice, fixture.getDose('2027-01-11'));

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
    checkOff(fixture.memberDevice, fixture.getDose(TODAY));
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
      const firstEvent = checkOff(ownerDevice, dose);
      if (syncsBeforeUndo) await syncBothDevices(fixture);
      undoDose(ownerDevice.binderStore, firstEvent.id);
      if (syncsAfterUndo) await syncBothDevices(fixture);

      const secondEvent = checkOff(ownerDevice, dose);
      await syncBothDevices(fixture);

      expect(listDoseEvents(memberDevice.binderStore, dose)).toEqual([secondEvent]);
      expect(listTabletCounts(fixture)).toEqual([9, 9]);
    },
  );

  test('keep the first that synced, and tell the second member', async () => {
    const { ownerDevice, memberDevice, getDose } = await createMedicationFixture();
    checkOff(ownerDevice, getDose(TODAY));
    checkOff(memberDevice, getDose(TODAY));

    await syncDevices([memberDevice, ownerDevice]);

    expect(listDuplicateCheckOffs(ownerDevice.binderStore, TODAY)).toMatchObject([
      { outcome: { givenBy: memberDevice.memberId } },
    ]);
  });

  test('pass to the second member when the first undoes', async () => {
    const fixture = await createMedicationFixture();
    const { ownerDevice, memberDevice } = fixture;
    const dose = fixture.getDose(TODAY);
    const firstEvent = checkOff(ownerDevice, dose);
    checkOff(memberDevice, dose);
    await syncBothDevices(fixture);

    undoDose(ownerDevice.binderStore, firstEvent.id);
    await syncBothDevices(fixture);

    const expectedDose = { status: 'given', outcome: { givenBy: memberDevice.memberId } };
    expect(findDose(ownerDevice, dose)).toMatchObject(expectedDose);
    expect(findDose(memberDevice, dose)).toMatchObject(expectedDose);
  });

  test('of an editor who was made a viewer are rolled back and listed', async () => {
    const { ownerDevice, memberDevice, getDose } = await createMedicationFixture();
    const event = checkOff(memberDevice, getDose(TODAY));
    await ownerDevice.sync.circle.changeRole(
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
    checkOff(memberDevice, fixture.getDose(TOMORROW));

    await syncBothDevices(fixture);

    const movedDose = { medicationId: medication.id, date: TOMORROW, time: '10:00' };
    expect(findDose(ownerDevice, movedDose).unlistedGivenEvents).toMatchObject([
      { doseTime: '08:00' },
    ]);
  });
});

describe('the packet', () => {
  async function createCodeStatusFixture() {
    const fixture = await createSharedBinderFixture();
    const setCodeStatus = ({ binderStore }, kind, note) =>
      updateProfile(binderStore, { codeStatus: { kind, note, orderLocation: '' } });
    fixture.memberDevice.platform.clock.advanceBy(DAY_MS);
    setCodeStatus(fixture.memberDevice, 'full', 'From David');
    setCodeStatus(fixture.ownerDevice, 'dnr', 'From Anna');
    await syncBothDevices(fixture);
    return fixture;
  }

  test('prints both code statuses when one clock is a day fast', async () => {
    const { ownerDevice } = await createCodeStatusFixture();

    expect(readPacket(ownerDevice).codeStatus).toMatchObject({
      details: ['From David'],
      conflicts: [expect.stringContaining('From Anna')],
    });
  });

  test('prints the code status that an editor chooses, even on the slower clock', async () => {
    const fixture = await createCodeStatusFixture();
    const { binderStore } = fixture.ownerDevice;

    settleConflict(binderStore, listOpenConflicts(binderStore)[0].id, 'losing');
    await syncBothDevices(fixture);

    expect(readPacket(fixture.memberDevice).codeStatus).toMatchObject({
      details: ['From Anna'],
      conflicts: [],
    });
  });

  test('prints the allergies that two members added offline', async () => {
    const fixture = await createSharedBinderFixture();
    addRecord(fixture.ownerDevice.binderStore, 'allergy', { substance: 'Latex' });
    addRecord(fixture.memberDevice.binderStore, 'allergy', { substance: 'Sulfa' });

    await syncBothDevices(fixture);

    const allergyText = JSON.stringify(readPacket(fixture.ownerDevice).allergies);
    expect(allergyText).toContain('Latex');
    expect(allergyText).toContain('Sulfa');
  });
});

describe('the owner’s full iCloud', () => {
  async function createFullStorageFixture() {
    const fixture = await createSharedBinderFixture();
    fixture.cloudServer.fullAccountNames.add('_anna');
    addRecord(fixture.memberDevice.binderStore, 'logEntry');
    await fixture.memberDevice.sync.syncNow();
    return fixture;
  }

  test('is reported with the owner’s name', async () => {
    const { memberDevice } = await createFullStorageFixture();

    expect(getSyncStatus(memberDevice).problem).toEqual({
      kind: 'quotaExceeded',
      ownerDisplayName: 'Anna',
    });
  });

  test('drops nothing', async () => {
    const fixture = await createFullStorageFixture();
    fixture.cloudServer.fullAccountNames.clear();

    await syncBothDevices(fixture);

    expect(fixture.ownerDevice.binderStore.countRecords('logEntry')).toBe(1);
  });
});

test('a new record reaches the cloud with one that conflicts in the same batch', async () => {
  const fixture = await createSharedBinderFixture();
  const { cloudServer, ownerDevice, memberDevice } = fixture;
  updateProfile(ownerDevice.binderStore, { language: 'Polish' });
  updateProfile(memberDevice.binderStore, { mobility: 'Uses a walker.' });
  const { id } = addRecord(memberDevice.binderStore, 'logEntry');

  await syncDevices([ownerDevice, memberDevice]);

  const { records } = getCloudZone(cloudServer, ownerDevice);
  expect(records.has(id)).toBe(true);
  expect(records.get('profile').record.payload).toMatch(/Polish.*Uses a walker/);
});
