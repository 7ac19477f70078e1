import {
  createViewedBinderFixture,
  setSharedNow,
  syncAndMarkViewed,
} from '../../test/support/activityFixtures';
import {
  addRecord,
  createDoseTime,
  createStep,
  updateRecord,
} from '../../test/support/recordFixtures';
import { syncBothDevices } from '../../test/support/sharedBinderFixtures';
import { parseInstant } from '../../test/support/storeFixtures';
import { findActivityCursor, markActivityViewed } from '../store/activity';
import { readActivityFeed } from './activityFeed';
import { getTimeDisplay } from './timeDisplay';

function addApixaban(binderStore) {
  return { medication: addRecord(binderStore, 'medication') };
}

function readMemberFeed({ memberDevice: { binderStore, services } }) {
  const scope = { kind: 'unviewed', cursor: findActivityCursor(binderStore) };
  const display = getTimeDisplay(binderStore, services.device);
  return readActivityFeed(binderStore, scope, display, services.device.nowMs);
}

/** Syncs, then lists David's unviewed entries with ordinary spaces. */
async function listSyncedEntries(fixture) {
  await syncBothDevices(fixture);
  const entries = readMemberFeed(fixture).sections.flatMap(({ items }) => items);
  return JSON.parse(JSON.stringify(entries).replaceAll('\u00A0', ' '));
}

function doubleDose({ ownerDevice, medication }, startTime = '09:41') {
  const step = createStep({
    startDate: '2027-01-12',
    startTime,
    doseTimes: [createDoseTime('08:00', 2000)],
  });
  const schedule = [...medication.schedule, step];
  updateRecord(ownerDevice.binderStore, 'medication', medication.id, { schedule });
}

test('orders the sections from flagged notes to routine doses', async () => {
  const fixture = await createViewedBinderFixture(addApixaban);
  const { binderStore } = fixture.ownerDevice;
  const medicationId = fixture.medication.id;
  addRecord(binderStore, 'task');
  addRecord(binderStore, 'appointment', { notesAfter: 'Return in May.' });
  addRecord(binderStore, 'logEntry');
  addRecord(binderStore, 'doseEvent', { medicationId, doseDate: '2027-01-10' });
  addRecord(binderStore, 'doseEvent', { medicationId, doseDate: '2027-01-11', status: 'skipped' });
  doubleDose(fixture, '10:15');
  addRecord(binderStore, 'logEntry', { hasFall: true });
  setSharedNow(fixture, '2027-01-12 10:30');

  await syncBothDevices(fixture);

  expect(readMemberFeed(fixture).sections.map(({ title }) => title)).toEqual([
    'Flagged notes',
    'Medication changes',
    'Skipped doses',
    'Missed doses',
    'Notes',
    'Appointment notes',
    'Tasks',
    'Routine doses',
  ]);
});

test('omits the member’s own entries', async () => {
  const fixture = await createViewedBinderFixture(addApixaban);
  addRecord(fixture.memberDevice.binderStore, 'logEntry');
  addRecord(fixture.memberDevice.binderStore, 'doseEvent', { medicationId: fixture.medication.id });

  expect(await listSyncedEntries(fixture)).toEqual([]);
});

test('lists a note that was written before the last view and synced after it', async () => {
  const fixture = await createViewedBinderFixture();
  addRecord(fixture.ownerDevice.binderStore, 'logEntry', { text: 'Written offline.' });
  setSharedNow(fixture, '2027-01-13 09:00');
  markActivityViewed(fixture.memberDevice.binderStore);

  expect(await listSyncedEntries(fixture)).toMatchObject([{ text: 'Written offline.' }]);
});

test('lists a new note about an event before the covered period', async () => {
  const fixture = await createViewedBinderFixture();
  const occurredAt = parseInstant('2026-12-20 18:00');
  addRecord(fixture.ownerDevice.binderStore, 'logEntry', { hasFall: true, occurredAt });

  expect(await listSyncedEntries(fixture)).toMatchObject([
    { attribution: 'Dec 20, 2026, 6:00 PM' },
  ]);
});

describe('medication changes', () => {
  test('states the new and the previous dosing', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);
    doubleDose(fixture);

    expect(await listSyncedEntries(fixture)).toMatchObject([
      {
        title: 'Apixaban',
        attribution: 'Changed by Anna · Jan 12, 9:41 AM',
        text: '5 mg · 2 tablets · Daily · 8 AM\nBefore: 5 mg · 1 tablet · Daily · 8 AM',
      },
    ]);
  });

  test('lists an offline schedule change that a later edit follows', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);
    const { ownerDevice, memberDevice, medication } = fixture;
    doubleDose(fixture);
    setSharedNow(fixture, '2027-01-12 09:45');
    updateRecord(ownerDevice.binderStore, 'medication', medication.id, { purpose: 'Heart' });
    setSharedNow(fixture, '2027-01-12 09:50');
    markActivityViewed(memberDevice.binderStore);

    expect(await listSyncedEntries(fixture)).toMatchObject([{ category: 'medication' }]);
  });

  test('does not repeat a viewed change when another field is edited', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);
    const { ownerDevice, medication } = fixture;
    doubleDose(fixture);
    await syncAndMarkViewed(fixture);
    setSharedNow(fixture, '2027-01-12 09:50');
    updateRecord(ownerDevice.binderStore, 'medication', medication.id, { purpose: 'Heart' });

    expect(await listSyncedEntries(fixture)).toEqual([]);
  });

  test('lists a deletion', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);
    fixture.ownerDevice.binderStore.write((writer) =>
      writer.deleteRecord('medication', fixture.medication.id),
    );

    expect(await listSyncedEntries(fixture)).toMatchObject([
      { title: 'Apixaban', attribution: 'Deleted by Anna · Jan 12, 9:41 AM' },
    ]);
  });
});

describe('doses', () => {
  test('counts a dose that was checked off twice once', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);
    const fields = { medicationId: fixture.medication.id };
    addRecord(fixture.ownerDevice.binderStore, 'doseEvent', fields);
    addRecord(fixture.ownerDevice.binderStore, 'doseEvent', fields);

    expect(await listSyncedEntries(fixture)).toContainEqual(
      expect.objectContaining({ title: '1 dose given' }),
    );
  });

  test('reports no missed dose that a sync has not confirmed', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);

    setSharedNow(fixture, '2027-01-14 12:00');

    expect(readMemberFeed(fixture).sections).toEqual([]);
  });

  test('lists a dose that was missed while the device was offline', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);
    setSharedNow(fixture, '2027-01-12 12:00');
    markActivityViewed(fixture.memberDevice.binderStore);

    expect(await listSyncedEntries(fixture)).toMatchObject([
      { title: 'Apixaban 5 mg', attribution: 'Not checked off · Jan 12, 8:00 AM' },
    ]);
  });

  test('does not repeat a viewed missed dose', async () => {
    const fixture = await createViewedBinderFixture(addApixaban);
    setSharedNow(fixture, '2027-01-12 12:00');
    await syncAndMarkViewed(fixture);
    setSharedNow(fixture, '2027-01-12 13:00');

    expect(await listSyncedEntries(fixture)).toEqual([]);
  });
});

describe('after a year', () => {
  test('lists only the last 14 days', async () => {
    const fixture = await createViewedBinderFixture();
    addRecord(fixture.ownerDevice.binderStore, 'logEntry', { text: 'Last year.' });
    setSharedNow(fixture, '2028-01-12 09:41');
    addRecord(fixture.ownerDevice.binderStore, 'logEntry', { text: 'This year.' });

    expect(await listSyncedEntries(fixture)).toMatchObject([{ text: 'This year.' }]);
  });

  test('states the period that it covers', async () => {
    const fixture = await createViewedBinderFixture();

    setSharedNow(fixture, '2028-01-12 09:41');

    expect(readMemberFeed(fixture).periodText).toMatch(
      /^The last 14 days only\. You last looked Jan 12, 2027, 7:00\sAM/,
    );
  });
});

test('lists another member’s check-off of a dose that was already checked off', async () => {
  const fixture = await createViewedBinderFixture(addApixaban);
  const { ownerDevice, memberDevice, medication } = fixture;
  addRecord(memberDevice.binderStore, 'doseEvent', {
    medicationId: medication.id,
    givenBy: memberDevice.memberId,
  });
  await syncBothDevices(fixture);
  ownerDevice.platform.clock.advanceBy(1000);
  memberDevice.platform.clock.advanceBy(1000);

  addRecord(ownerDevice.binderStore, 'doseEvent', { medicationId: medication.id });

  expect(await listSyncedEntries(fixture)).toMatchObject([
    {
      category: 'duplicateDose',
      title: 'Apixaban 5 mg',
      attribution: 'Checked off by David and Anna · Jan 12, 8:00 AM dose',
    },
  ]);
});

test('dates the instructions of a change that starts later', async () => {
  const fixture = await createViewedBinderFixture(addApixaban);
  const schedule = [
    createStep({ instructions: 'Take 1' }),
    createStep({ startDate: '2027-01-19', doseTimes: [createDoseTime('08:00', 2000)] }),
  ];
  const fields = { schedule, instructions: 'Take 2' };
  updateRecord(fixture.ownerDevice.binderStore, 'medication', fixture.medication.id, fields);

  const entries = await listSyncedEntries(fixture);

  expect(entries.map(({ text }) => text)).toContainEqual(
    expect.stringMatching(/\nTake 1\nInstructions from Jan 19: Take 2$/),
  );
});
