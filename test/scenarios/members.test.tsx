import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/time';
import { addRecord } from '../support/recordFixtures';
import {
  enterText,
  flushPromises,
  pressButton,
  pressControl,
  renderApp,
  renderMoreEntry,
  waitForTabTransition,
} from '../support/renderApp';
import {
  createOwnerFixture,
  createSharedBinderFixture,
  getCloudZone,
  inviteMember,
  setOnline,
} from '../support/sharedBinderFixtures';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder, createSignedInDevice } from '../support/testDevice';

test('Circle shows no controls to a member who is not the owner', async () => {
  const device = await createDeviceWithBinder();
  await renderMoreEntry(device, 'Circle');

  await act(() => setRole(device.binderStore, 'editor'));

  expect(screen.getByText(/^Only Anna can invite people/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

describe('inviting', () => {
  async function openInviteForm({ isOnline = true } = {}) {
    const { ownerDevice } = await createOwnerFixture();
    setOnline(ownerDevice, isOnline);
    await renderMoreEntry(ownerDevice, 'Circle');
    await pressButton('Invite someone');
    await enterText('Their name', 'Rose');
    return ownerDevice;
  }

  test('lists the member with the chosen role', async () => {
    await openInviteForm();

    await pressControl('radio', 'View only');
    await pressControl('switch', 'This is the person cared for');
    await pressButton('Send invitation');

    const name = /^Rose, View only\s· Person cared for, Invited/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shares a link', async () => {
    const { platform } = await openInviteForm();

    await pressButton('Send invitation');

    expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('icloud.com/share/')]);
  });

  test('says that it needs a connection', async () => {
    await openInviteForm({ isOnline: false });

    await pressButton('Send invitation');

    expect(screen.getByText('Inviting someone needs a connection')).toBeOnTheScreen();
  });

  test('keeps the typed name after a failure', async () => {
    await openInviteForm({ isOnline: false });

    await pressButton('Send invitation');
    await pressButton('OK');

    expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Rose');
  });

  test('opens the Paywall for a third person on the free tier', async () => {
    const { ownerDevice } = await createSharedBinderFixture({ tier: 'free' });
    await renderMoreEntry(ownerDevice, 'Circle');

    await pressButton('Invite someone');

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});

describe('a pending invitation', () => {
  async function openInvitationMenu() {
    const { ownerDevice } = await createOwnerFixture();
    const { url } = await inviteMember(ownerDevice);
    await renderMoreEntry(ownerDevice, 'Circle');
    await pressButton(/^David/);
    return { ...ownerDevice, url };
  }

  test('can be sent again with the same link', async () => {
    const { platform, url } = await openInvitationMenu();

    await pressButton('Send invitation again');

    expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining(url)]);
  });

  test('can be canceled', async () => {
    await openInvitationMenu();

    await pressButton('Cancel invitation');

    expect(screen.queryByRole('button', { name: /^David/ })).toBeNull();
  });
});

describe('a member', () => {
  async function openMemberMenu({ isOnline = true } = {}) {
    const fixture = await createSharedBinderFixture();
    setOnline(fixture.ownerDevice, isOnline);
    await renderMoreEntry(fixture.ownerDevice, 'Circle');
    await pressButton(/^David/);
    return fixture;
  }

  test('cannot edit after being made a viewer', async () => {
    const { memberDevice } = await openMemberMenu();

    await pressButton('Make view only');
    await memberDevice.sync.syncNow();

    expect(memberDevice.binderStore.canEdit).toBe(false);
  });

  test('stays listed when removal needs a connection', async () => {
    await openMemberMenu({ isOnline: false });
    await pressButton('Remove from circle');

    await pressButton('Remove');
    expect(screen.getByText('Removing someone needs a connection')).toBeOnTheScreen();

    await pressButton('OK');
    expect(screen.getByRole('button', { name: /^David.*Joined$/ })).toBeOnTheScreen();
  });

  test('loses access after a confirmed removal', async () => {
    const { memberDevice } = await openMemberMenu();
    await pressButton('Remove from circle');

    await pressButton('Remove');
    memberDevice.platform.clock.advanceBy(HOUR_MS);
    await memberDevice.sync.syncNow();

    expect(memberDevice.store.listBinders()).toEqual([]);
  });
});

describe('joining', () => {
  async function createInvitedDevice() {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    const { url } = await inviteMember(ownerDevice);
    return { ...(await createSignedInDevice({ cloudServer, accountName: '_david' })), url };
  }

  async function joinWithText(device, text) {
    await renderApp(device);
    await pressButton('Join with an invitation link');
    await enterText('Invitation link', text);
    await pressButton('Join');
  }

  test('opens the binder of a pasted message', async () => {
    const device = await createInvitedDevice();
    await joinWithText(device, `Here you go: ${device.url} Love, Anna`);

    await pressButton('Go to the binder');
    await waitForTabTransition();

    expect(screen.getByRole('button', { name: 'Log a note' })).toBeOnTheScreen();
  });

  test('explains text that holds no link', async () => {
    await joinWithText(await createInvitedDevice(), 'See you Sunday');

    expect(screen.getByText(/^That isn’t an invitation link/)).toBeOnTheScreen();
  });

  test('shows progress during the first download, also on Home', async () => {
    const device = await createInvitedDevice();
    device.platform.cloud.interceptRequest = (method, send) =>
      method === 'fetchZoneChanges' ? new Promise(() => undefined) : send();

    await joinWithText(device, device.url);
    expect(screen.getByRole('progressbar', { name: /^Downloading/ })).toBeOnTheScreen();

    await pressButton('Close');
    expect(screen.getByRole('progressbar', { name: /^Downloading/ })).toBeOnTheScreen();
  });

  test('accepts a system link that launches the app', async () => {
    const device = await createInvitedDevice();
    device.platform.cloud.deliverInvitation(device.url);

    await renderApp(device);

    expect(screen.getByText('You’ve joined the binder for Mom')).toBeOnTheScreen();
  });

  test('retries a system link that was opened offline', async () => {
    const device = await createInvitedDevice();
    setOnline(device, false);
    await renderApp(device);
    await act(() => device.platform.cloud.deliverInvitation(device.url));
    await flushPromises();
    await act(() => setOnline(device, true));

    await pressButton('Try again');

    expect(screen.getByText('You’ve joined the binder for Mom')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function openLeaveScreen(memberDevice) {
    await renderMoreEntry(memberDevice, 'Binder settings');
    await pressButton(/^Leave binder/);
  }

  test('says how many changes are unsent', async () => {
    const { memberDevice } = await createSharedBinderFixture();
    setOnline(memberDevice, false);
    addRecord(memberDevice.binderStore, 'logEntry');

    await openLeaveScreen(memberDevice);

    expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
  });

  test('returns to Home without the binder', async () => {
    await openLeaveScreen((await createSharedBinderFixture()).memberDevice);

    await pressButton('Leave this binder');

    expect(screen.getByText('No binders yet')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function deleteWithName(typedName) {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    await renderMoreEntry(ownerDevice, 'Binder settings');
    await pressButton(/^Delete binder/);
    await enterText('Binder name', typedName);
    await pressButton('Delete for everyone');
    return getCloudZone(cloudServer, ownerDevice);
  }

  test('keeps the binder when the typed name differs', async () => {
    const zone = await deleteWithName('Dad');

    expect(screen.getByText('To delete it, type its name: Mom')).toBeOnTheScreen();
    expect(zone).toBeDefined();
  });

  test('deletes the zone and returns to Home when the name matches', async () => {
    const zone = await deleteWithName(' mom ');

    expect(screen.getByText('No binders yet')).toBeOnTheScreen();
    expect(zone).toBeUndefined();
  });
});
