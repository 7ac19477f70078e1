import { act, screen } from '@testing-library/react-native';

import { listPacketFacts } from '../../src/print/packetFacts';
import { recordPrintedPacket } from '../../src/services/printoutStaleness';
import { SYNC_PROGRESS_KEY } from '../../src/store/syncProgress';
import { createViewedBinderFixture } from '../support/activityFixtures';
import { addRecord } from '../support/recordFixtures';
import {
  flushPromises,
  pressButton,
  pressControl,
  renderBinderTab,
  renderMoreEntry,
} from '../support/renderApp';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncBothDevices,
} from '../support/sharedBinderFixtures';
import { parseInstant } from '../support/storeFixtures';

const CARD_ACTION = 'See what’s new';
const FALL_NOTE = { text: 'Slipped in the hall.', hasFall: true };

function queryActivityCard() {
  return screen.queryByRole('button', { name: CARD_ACTION });
}

async function openTodayAfterFall(options = {}) {
  const fixture = await createViewedBinderFixture(undefined, options);
  await addSharedRecord(fixture, 'logEntry', FALL_NOTE);
  await renderBinderTab(fixture.memberDevice);
  return fixture;
}

async function backgroundAndResumeApp({ platform }) {
  await act(async () => platform.device.setState({ isForeground: false }));
  await act(async () => platform.device.setState({ isForeground: true }));
  await flushPromises();
}

describe('the Today card', () => {
  test.each(['editor', 'viewer'])('summarizes new activity for the role %s', async (role) => {
    await openTodayAfterFall({ role });

    expect(screen.getByText('1 flagged note.')).toBeOnTheScreen();
  });

  test('stays after the app is backgrounded with the card unread', async () => {
    const { memberDevice } = await openTodayAfterFall();

    await backgroundAndResumeApp(memberDevice);

    expect(queryActivityCard()).toBeOnTheScreen();
  });

  test('appears when a sync arrives after the binder was opened', async () => {
    const fixture = await createViewedBinderFixture();
    await renderBinderTab(fixture.memberDevice);

    await act(() => addSharedRecord(fixture, 'logEntry', FALL_NOTE));

    expect(queryActivityCard()).toBeOnTheScreen();
  });

  test('disappears once the feed has been read', async () => {
    await openTodayAfterFall();

    await pressButton(CARD_ACTION);
    await pressButton('Back to Today');

    expect(queryActivityCard()).toBeNull();
  });

  test('disappears when it is dismissed', async () => {
    await openTodayAfterFall();

    await pressButton('Dismiss: Since you last looked');

    expect(queryActivityCard()).toBeNull();
  });

  test('does not appear for given doses', async () => {
    const fixture = await createViewedBinderFixture((binderStore) => ({
      medication: addRecord(binderStore, 'medication'),
    }));
    await addSharedRecord(fixture, 'doseEvent', { medicationId: fixture.medication.id });

    await renderBinderTab(fixture.memberDevice);

    expect(queryActivityCard()).toBeNull();
  });

  test('does not appear for what the binder held when it was first opened', async () => {
    const fixture = await createSharedBinderFixture();
    await addSharedRecord(fixture, 'logEntry', FALL_NOTE);

    await renderBinderTab(fixture.memberDevice);

    expect(queryActivityCard()).toBeNull();
  });

  test('does not appear for the rest of a first download', async () => {
    const fixture = await createSharedBinderFixture();
    const { binderStore, platform } = fixture.memberDevice;
    platform.device.setState({ isOnline: false });
    binderStore.localValues.set(SYNC_PROGRESS_KEY, {
      lastSyncedAt: null,
      isFirstDownloadPending: true,
    });
    await renderBinderTab(fixture.memberDevice);
    addRecord(fixture.ownerDevice.binderStore, 'logEntry', FALL_NOTE);
    await fixture.ownerDevice.sync.syncNow();

    await act(async () => platform.device.setState({ isOnline: true }));
    await act(() => syncBothDevices(fixture));

    expect(binderStore.countRecords('logEntry')).toBe(1);
    expect(queryActivityCard()).toBeNull();
  });

  test('shows the review, the activity and the stale printout one at a time', async () => {
    const fixture = await createViewedBinderFixture();
    const { binderStore, services } = fixture.memberDevice;
    recordPrintedPacket(binderStore, listPacketFacts(binderStore, services.device.nowMs));
    await addSharedRecord(fixture, 'allergy');
    await addSharedRecord(fixture, 'awayPeriod', {
      startsAt: parseInstant('2027-01-10 10:00'),
      endsAt: parseInstant('2027-01-12 09:00'),
    });
    await renderBinderTab(fixture.memberDevice);
    const titles = [
      'Mom came home today',
      'Since you last looked',
      'Your printed packet is out of date',
    ];

    for (const expectedTitle of titles) {
      expect(titles.filter((title) => screen.queryByText(title))).toEqual([expectedTitle]);
      await pressButton(`Dismiss: ${expectedTitle}`);
    }
  });
});

describe('the feed', () => {
  test('starts from the last visit that left nothing unread', async () => {
    const { memberDevice } = await createViewedBinderFixture();
    await renderBinderTab(memberDevice, 'More');
    await backgroundAndResumeApp(memberDevice);

    await pressButton('Since you last looked');

    expect(screen.getByText(/^From the rest of your circle since Jan 12, 9:41/)).toBeOnTheScreen();
  });

  test('adds an entry that arrives while it is open', async () => {
    const fixture = await openTodayAfterFall();
    await pressButton(CARD_ACTION);

    await act(() => addSharedRecord(fixture, 'logEntry', { text: 'Resting now.' }));

    expect(screen.getByText(FALL_NOTE.text)).toBeOnTheScreen();
    expect(screen.getByText('Resting now.')).toBeOnTheScreen();
  });

  test('shares plain text with absolute dates', async () => {
    const { memberDevice } = await openTodayAfterFall();
    await pressButton(CARD_ACTION);

    await pressButton('Share as text');

    const [sharedText] = memberDevice.platform.shareSheet.sharedTexts;
    expect(sharedText.replaceAll('\u00A0', ' ').split('\n')).toEqual([
      'Update on Mom',
      'Jan 12, 7:00 AM to Jan 12, 9:41 AM',
      'Entries by David are not included.',
      '',
      'FLAGGED NOTES',
      '• Anna · Jan 12, 9:41 AM',
      'Fall',
      'Slipped in the hall.',
    ]);
  });

  test('offers the last day, with the member’s own entries, when nothing is new', async () => {
    const { memberDevice } = await createViewedBinderFixture();
    addRecord(memberDevice.binderStore, 'logEntry', { text: 'We took a walk.' });
    await renderMoreEntry(memberDevice, 'Since you last looked');

    await pressButton('See the last day');

    expect(screen.getByText('We took a walk.')).toBeOnTheScreen();
  });

  test('opens the medication of an entry in the last week', async () => {
    const { memberDevice } = await createViewedBinderFixture((binderStore) => ({
      medication: addRecord(binderStore, 'medication'),
    }));
    await renderMoreEntry(memberDevice, 'Since you last looked');
    await pressControl('radio', 'Last week');

    await pressButton(/^Apixaban, Added by Anna/);

    expect(screen.getByRole('heading', { name: /^Apixaban/ })).toBeOnTheScreen();
  });
});
