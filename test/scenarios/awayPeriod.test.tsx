import { act, screen } from '@testing-library/react-native';

import { readPacketContent } from '../../src/print/packetContent';
import { updateReminderSettings } from '../../src/services/reminderSettings';
import { getTimeDisplay } from '../../src/services/timeDisplay';
import { archiveBinder } from '../../src/store/archive';
import { listAwayStays } from '../../src/store/awayStays';
import { createViewedBinderFixture } from '../support/activityFixtures';
import { createDeviceWithMedications } from '../support/doseFixtures';
import { addRecord } from '../support/recordFixtures';
import {
  enterText,
  flushPromises,
  pressButton,
  pressControl,
  renderBinderTab,
  renderMoreEntry,
} from '../support/renderApp';
import { addSharedRecord, syncBothDevices } from '../support/sharedBinderFixtures';
import { parseInstant } from '../support/storeFixtures';

const STAY = { startsAt: parseInstant('2027-01-10 14:00') };
const ENDED_STAY = { ...STAY, endsAt: parseInstant('2027-01-11 15:00') };
const STAY_TITLE = /^In hospital since Jan 10, 2:00\sPM$/;

function createSharedFixture(options = {}) {
  return createViewedBinderFixture(
    (binderStore) => ({ medication: addRecord(binderStore, 'medication') }),
    options,
  );
}

/** It is noon, so the unrecorded 08:00 dose is missed unless a stay covers it. */
function createNoonDevice() {
  return createDeviceWithMedications([{}], '2027-01-12 12:00');
}

async function openTodayDuringStay() {
  const device = await createNoonDevice();
  addRecord(device.binderStore, 'awayPeriod', STAY);
  await renderBinderTab(device);
  return device;
}

describe('starting and correcting', () => {
  test('shows a new stay and its note on Today', async () => {
    await renderMoreEntry(await createNoonDevice(), 'In hospital or away');
    await enterText('Since, date', '2027-01-10');
    await enterText('Since, time', '14:00');
    await enterText('Note (optional)', 'Room 412');

    await pressButton('Save');
    await pressButton('Today tab');

    expect(screen.getByText(STAY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/^Room 412/)).toBeOnTheScreen();
  });

  test('rejects a start in the future', async () => {
    await renderMoreEntry(await createNoonDevice(), 'In hospital or away');
    await enterText('Since, time', '18:00');

    await pressButton('Save');

    expect(screen.getByText(/^That time is still ahead/)).toBeOnTheScreen();
  });

  test('corrects the return time of an earlier stay', async () => {
    const device = await createNoonDevice();
    addRecord(device.binderStore, 'awayPeriod', ENDED_STAY);
    await renderMoreEntry(device, 'In hospital or away');
    await pressButton(/^In hospital, Jan 10/);
    await enterText('Until, time', '19:00');

    await pressButton('Save');

    expect(listAwayStays(device.binderStore)).toMatchObject([
      { ...STAY, endsAt: parseInstant('2027-01-11 19:00') },
    ]);
  });

  test('marks the dose as missed again when the stay is deleted', async () => {
    await openTodayDuringStay();
    await pressButton('Edit stay');

    await pressButton('Delete stay');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });
});

describe('during a stay', () => {
  test('marks no dose as missed', async () => {
    await openTodayDuringStay();

    expect(screen.getByText('While away')).toBeOnTheScreen();
    expect(screen.queryByText('Missed')).toBeNull();
  });

  test('shows a viewer the status without controls', async () => {
    const fixture = await createSharedFixture({ role: 'viewer' });
    await addSharedRecord(fixture, 'awayPeriod', STAY);

    await renderBinderTab(fixture.memberDevice);

    expect(screen.getByText(STAY_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Back home|Edit stay/ })).toBeNull();
  });
});

describe.each([
  ['away', (binderStore) => addRecord(binderStore, 'awayPeriod', STAY)],
  ['archived', archiveBinder],
])('while %s', (_state, pauseBinder) => {
  test('cancels the reminders on every device', async () => {
    const fixture = await createSharedFixture();
    const devices = [fixture.ownerDevice, fixture.memberDevice];
    for (const { platform, services, store, binderStore } of devices) {
      platform.notifications.permission = 'granted';
      updateReminderSettings(binderStore, { hasDoseReminders: true });
      services.reminders.start(store);
    }
    const listReminderStates = async () => {
      await flushPromises();
      return devices.map(({ platform }) => platform.notifications.scheduledRequests.size > 0);
    };
    expect(await listReminderStates()).toEqual([true, true]);

    pauseBinder(fixture.ownerDevice.binderStore);
    await syncBothDevices(fixture);

    expect(await listReminderStates()).toEqual([false, false]);
  });

  test('keeps the medications on the packet', async () => {
    const { binderStore, services } = await createNoonDevice();
    const display = getTimeDisplay(binderStore, services.device);
    const readMedications = () =>
      readPacketContent(binderStore, display, services.device.nowMs).medications;
    const expectedMedications = readMedications();

    pauseBinder(binderStore);

    expect(JSON.stringify(expectedMedications)).toContain('Apixaban');
    expect(readMedications()).toEqual(expectedMedications);
  });
});

describe('ending a stay', () => {
  test('marks a dose after the entered return time as missed', async () => {
    await openTodayDuringStay();
    await pressButton('Back home');
    await enterText('Ended, time', '07:00');

    await pressButton('Save');
    await pressButton('Later');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('offers the medication review at once', async () => {
    const { binderStore, platform } = await openTodayDuringStay();
    await pressButton('Back home');
    await pressButton('Save');

    await pressButton('Review medications');
    await pressButton(/^Keep Apixaban/);
    await pressButton('Finish review');

    expect(binderStore.profile.reviewedAt).toBe(platform.clock.getNow());
  });

  test('offers the review on another editor’s device', async () => {
    const fixture = await createSharedFixture();
    await renderBinderTab(fixture.memberDevice);

    await act(() => addSharedRecord(fixture, 'awayPeriod', ENDED_STAY));

    expect(screen.getByText('Mom came home yesterday')).toBeOnTheScreen();
  });
});

test('the packet names a hospital stay that ended this week', async () => {
  const device = await createDeviceWithMedications();
  addRecord(device.binderStore, 'awayPeriod', {
    startsAt: parseInstant('2027-01-08 10:00'),
    endsAt: parseInstant('2027-01-11 16:00'),
  });
  await renderBinderTab(device);
  await pressButton('Emergency packet');

  await pressControl('radio', 'Large text');

  expect(screen.getByText(/In hospital from Jan 8, 10:00 AM to Jan 11, 4:00 PM/)).toBeOnTheScreen();
});

describe('an archived binder', () => {
  async function createArchivedFixture() {
    const fixture = await createSharedFixture();
    archiveBinder(fixture.ownerDevice.binderStore);
    await syncBothDevices(fixture);
    return fixture;
  }

  test('lets the owner unarchive from Today', async () => {
    const { ownerDevice } = await createArchivedFixture();
    await renderBinderTab(ownerDevice);

    await pressButton('Unarchive binder');
    await pressButton('Unarchive');

    expect(screen.getByRole('button', { name: 'Log a note' })).toBeOnTheScreen();
  });

  test('tells another member who can unarchive', async () => {
    const { memberDevice } = await createArchivedFixture();

    await renderBinderTab(memberDevice);

    expect(screen.getByText(/Anna can unarchive it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Unarchive/ })).toBeNull();
  });
});
