import { act, screen } from '@testing-library/react-native';

import { TYPICAL_SYNC_DURATION_MS } from '../../src/components/useSustainedCondition';
import { HOUR_MS } from '../../src/domain/time';
import { addDocumentWithImages } from '../support/documentFixtures';
import { createDailySchedule } from '../support/doseFixtures';
import { getSharedHtml } from '../support/printoutFixtures';
import { addRecord, updateRecord } from '../support/recordFixtures';
import {
  flushPromises,
  pressButton,
  renderApp,
  renderBinderTab,
  renderMoreEntry,
} from '../support/renderApp';
import {
  addMemberDevice,
  addSharedRecord,
  createOwnerFixture,
  createSharedBinderFixture,
  getCloudZone,
  saveCloudPayload,
  setOnline,
  syncBothDevices,
} from '../support/sharedBinderFixtures';
import { createDeviceWithBinder, createSignedInDevice } from '../support/testDevice';

const advancePastSyncDuration = ({ platform }) =>
  act(() => platform.clock.advanceBy(TYPICAL_SYNC_DURATION_MS));

test('shows the pending chip online only after a push exceeds the typical sync duration', async () => {
  const device = await createDeviceWithBinder();
  await renderBinderTab(device);
  expect(screen.queryByText('Pending sync')).toBeNull();

  await advancePastSyncDuration(device);

  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

describe('Today', () => {
  test('fetches changes on pull-to-refresh', async () => {
    const { memberDevice } = await createSharedBinderFixture();
    await renderBinderTab(memberDevice);
    const { requestLog } = memberDevice.platform.cloud;
    requestLog.length = 0;
    const scrollView = screen.container.queryAll(({ props }) => props.refreshControl).at(-1);

    await act(() => scrollView.props.refreshControl.props.onRefresh());
    await flushPromises();

    expect(requestLog).toContain('fetchDatabaseChanges');
  });

  test('warns when the last sync of a shared binder is old', async () => {
    const { memberDevice } = await createSharedBinderFixture();
    memberDevice.platform.cloud.interceptRequest = () => new Promise(() => undefined);
    memberDevice.platform.clock.advanceBy(HOUR_MS);
    await renderBinderTab(memberDevice);

    await advancePastSyncDuration(memberDevice);

    expect(screen.getByText('Last synced today, 9:41 AM')).toBeOnTheScreen();
  });

  test('says that an offline device may lack the doses of other members', async () => {
    const { memberDevice } = await createSharedBinderFixture();
    setOnline(memberDevice, false);

    await renderBinderTab(memberDevice);

    expect(screen.getByText(/Doses and notes that others recorded/)).toBeOnTheScreen();
  });

  test('says whose iCloud storage is full', async () => {
    const { cloudServer, memberDevice } = await createSharedBinderFixture();
    cloudServer.fullAccountNames.add('_anna');
    addRecord(memberDevice.binderStore, 'logEntry');

    await renderBinderTab(memberDevice);

    expect(screen.getByText('Anna’s iCloud storage is full')).toBeOnTheScreen();
  });

  test('says that the device is signed out', async () => {
    const { ownerDevice } = await createOwnerFixture();
    ownerDevice.platform.cloud.setAccount('noAccount');

    await renderBinderTab(ownerDevice);

    expect(screen.getByText('You’re signed out of iCloud')).toBeOnTheScreen();
  });

  test('counts unreadable records', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    saveCloudPayload(cloudServer, ownerDevice, 'damaged', '{"id":');

    await renderBinderTab(ownerDevice);

    expect(screen.getByText('1 item can’t be shown')).toBeOnTheScreen();
  });

  test('uploads a binder again after its zone goes missing', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    cloudServer.deleteZone(getCloudZone(cloudServer, ownerDevice), 'purged');
    await renderBinderTab(ownerDevice);

    await pressButton('Upload again');

    expect(getCloudZone(cloudServer, ownerDevice).records.has('binder')).toBe(true);
    expect(screen.queryByText('This binder is no longer in iCloud')).toBeNull();
  });
});

describe('Home', () => {
  test('does not report an empty account before iCloud has answered', async () => {
    await renderApp(await createSignedInDevice());

    expect(screen.getByText('Looking for your binders…')).toBeOnTheScreen();
  });

  test('tells a removed member how many changes were unsent', async () => {
    const { ownerDevice, memberDevice } = await createSharedBinderFixture();
    addRecord(memberDevice.binderStore, 'logEntry');
    await ownerDevice.sync.members.removeMember(ownerDevice.binderStore, memberDevice.memberId);
    memberDevice.platform.clock.advanceBy(HOUR_MS);

    await renderApp(memberDevice);

    expect(screen.getByText(/1 change you made couldn’t be sent/)).toBeOnTheScreen();
  });

  test('says how to return to the binders of the previous account', async () => {
    const { ownerDevice } = await createOwnerFixture();
    await renderApp(ownerDevice);

    await act(() => ownerDevice.platform.cloud.setAccount('available', '_other'));
    await flushPromises();

    expect(screen.getByText(/earlier account .* to see its binder/)).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  async function rejectEdit(editBinder) {
    const fixture = await createSharedBinderFixture();
    const { ownerDevice, memberDevice } = fixture;
    const { id: medicationId } = await addSharedRecord(fixture, 'medication');
    editBinder(memberDevice.binderStore, medicationId);
    const { members: memberService } = ownerDevice.sync;
    await memberService.changeRole(ownerDevice.binderStore, memberDevice.memberId, 'viewer');
    await renderBinderTab(memberDevice);
    return memberDevice;
  }
  const rejectCheckOff = () =>
    rejectEdit((binderStore, medicationId) =>
      addRecord(binderStore, 'doseEvent', { medicationId }),
    );

  test('shows a toast', async () => {
    await rejectCheckOff();

    expect(screen.getByText(/couldn’t be saved, so it was undone/)).toBeOnTheScreen();
  });

  test('can be shared as text', async () => {
    const { platform } = await rejectCheckOff();
    await pressButton('Review changes that couldn’t be saved');

    await pressButton('Share as text');

    expect(platform.shareSheet.sharedTexts[0].replace(/\s+/g, ' ')).toContain(
      'Dose given Apixaban 5 mg · 1 tablet · due Jan 12, 8:00 AM When: Jan 12, 9:41 AM By: David',
    );
  });

  test('to add a document can be shared as a PDF of its pages', async () => {
    const pageImages = [Buffer.from('first'), Buffer.from('second')];
    const { platform } = await rejectEdit((binderStore) =>
      addDocumentWithImages(binderStore, { title: 'Discharge notes' }, pageImages),
    );
    await pressButton('Review changes that couldn’t be saved');
    await pressButton('Share as PDF: Discharge notes');

    await pressButton('Share');

    expect(getSharedHtml(platform).match(/(?<=base64,)[^"]+/g)).toEqual(
      pageImages.map((image) => image.toString('base64')),
    );
  });

  test('to add a photo can be shared as that photo', async () => {
    const photoBytes = new Uint8Array([7]);
    const { platform } = await rejectEdit((binderStore) => {
      const { id } = addRecord(binderStore, 'photo', { widthPx: 600, heightPx: 600 });
      binderStore.store.files.setBytes(binderStore.getAssetUri(id), photoBytes);
    });
    await pressButton('Review changes that couldn’t be saved');

    await pressButton('Share photo');

    expect(platform.shareSheet.sharedFiles).toMatchObject([{ bytes: photoBytes }]);
  });

  test('is no longer listed after it is dismissed', async () => {
    await rejectCheckOff();
    await pressButton('Review changes that couldn’t be saved');

    await pressButton('Dismiss changes that couldn’t be saved');
    await pressButton('Dismiss changes');

    expect(screen.queryByText('Dose given')).toBeNull();
  });
});

describe('a conflict', () => {
  /** David's edit is the later one, so it is the current value. */
  async function createConflict(type, ownerFields, memberFields) {
    const fixture = await createSharedBinderFixture();
    const { id } = await addSharedRecord(fixture, type);
    updateRecord(fixture.ownerDevice.binderStore, type, id, ownerFields);
    fixture.memberDevice.platform.clock.advanceBy(HOUR_MS);
    updateRecord(fixture.memberDevice.binderStore, type, id, memberFields);
    await syncBothDevices(fixture);
    return { ...fixture, id };
  }
  const createScheduleConflict = () =>
    createConflict(
      'medication',
      { schedule: createDailySchedule('10:00') },
      { schedule: createDailySchedule('11:00') },
    );

  test('on a schedule shows on Today with both values, members and times', async () => {
    await renderBinderTab((await createScheduleConflict()).ownerDevice);

    const expectedTexts = [
      '5 mg · 1 tablet · Daily · 10 AM',
      'Anna · today, 9:41 AM',
      '5 mg · 1 tablet · Daily · 11 AM',
      'David · today, 10:41 AM',
    ];
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test('is resolved on the other device too', async () => {
    const { ownerDevice, memberDevice, id } = await createScheduleConflict();
    await renderBinderTab(ownerDevice);

    await pressButton(/^Use this one: .*10\sAM/);
    await pressButton('Use this one');
    await memberDevice.sync.syncNow();

    const { schedule } = memberDevice.binderStore.findRecord('medication', id);
    expect(schedule).toEqual(createDailySchedule('10:00'));
  });

  test('shows a viewer both values and no buttons', async () => {
    const fixture = await createScheduleConflict();

    await renderBinderTab(await addMemberDevice(fixture, { displayName: 'Joan', role: 'viewer' }));

    expect(screen.getAllByText(/^5 mg · 1 tablet · Daily/)).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /this one/ })).toBeNull();
  });

  test('that is not urgent is reachable from the sync screen', async () => {
    const fixture = await createConflict('allergy', { reaction: 'rash' }, { reaction: 'swelling' });

    await renderMoreEntry(fixture.ownerDevice, 'iCloud sync');

    expect(screen.getByText('Two versions: Penicillin · Reaction')).toBeOnTheScreen();
  });

  test('closes a form whose value it replaces', async () => {
    const fixture = await createConflict('task', { title: 'Call' }, { title: 'Visit' });
    await renderMoreEntry(fixture.ownerDevice, 'Tasks');
    await pressButton(/^Visit/);

    await pressButton(/^Use this one: Call/);

    expect(screen.getByRole('button', { name: /^Call/ })).toBeOnTheScreen();
  });
});
