import {
  createOwnerFixture,
  inviteMember,
  setOnline,
  waitForSync,
} from '../../test/support/sharedBinderFixtures';
import { createSignedInDevice } from '../../test/support/testDevice';

async function createInvitationFixture() {
  const { cloudServer, ownerDevice } = await createOwnerFixture();
  const invitation = await inviteMember(ownerDevice);
  const device = await createSignedInDevice({ cloudServer, accountName: '_david' });
  return { cloudServer, ownerDevice, device, ...invitation };
}

describe('a pasted link', () => {
  test('makes the invited member active on the owner’s device', async () => {
    const { ownerDevice, device, url, memberId } = await createInvitationFixture();

    await device.sync.joining.joinWithLink(`Here it is ${url} love, Anna`);
    await ownerDevice.sync.syncNow();

    expect(ownerDevice.binderStore.findRecord('member', memberId)).toMatchObject({
      status: 'active',
      userRecordName: '_david',
    });
  });

  test('lets an editor write before the owner has synced', async () => {
    const { device, url } = await createInvitationFixture();

    const { binderId } = await device.sync.joining.joinWithLink(url);
    await device.sync.syncNow();

    expect(device.store.findBinder(binderId).canEdit).toBe(true);
  });

  test('waits for a zone that appears late', async () => {
    const { cloudServer, device, url } = await createInvitationFixture();
    cloudServer.behavior.delaysZoneAppearance = true;

    const { binderId } = await device.sync.joining.joinWithLink(url);
    await device.sync.syncNow();
    const binderStore = device.store.findBinder(binderId);
    cloudServer.revealDelayedZones();
    await device.sync.syncNow();

    expect(binderStore.isReady).toBe(true);
  });

  test('has expired after the invitation is canceled', async () => {
    const { ownerDevice, device, url, memberId } = await createInvitationFixture();
    await ownerDevice.sync.members.removeMember(ownerDevice.binderStore, memberId);

    expect(await device.sync.joining.joinWithLink(url)).toEqual({ kind: 'linkExpired' });
  });

  test('works for one account only', async () => {
    const { cloudServer, device, url } = await createInvitationFixture();
    const otherDevice = await createSignedInDevice({ cloudServer, accountName: '_joan' });
    await device.sync.joining.joinWithLink(url);

    expect(await otherDevice.sync.joining.joinWithLink(url)).toEqual({ kind: 'linkUsed' });
  });

  test('opens the existing binder for its owner', async () => {
    const { ownerDevice, url } = await createInvitationFixture();

    expect(await ownerDevice.sync.joining.joinWithLink(url)).toEqual({
      kind: 'alreadyJoined',
      binderId: ownerDevice.binderStore.binderId,
    });
  });
});

describe('a link that the system delivers', () => {
  test('is accepted and downloaded when it launches the app', async () => {
    const { device, url } = await createInvitationFixture();
    device.platform.cloud.deliverInvitation(url);

    device.services.account.start();
    await waitForSync();

    expect(device.store.listReadyBinders()).toHaveLength(1);
  });

  test('can be retried after a failure', async () => {
    const { device, url } = await createInvitationFixture();
    const { joining } = device.sync;
    setOnline(device, false);
    device.services.account.start();
    device.platform.cloud.deliverInvitation(url);
    await waitForSync();
    setOnline(device, true);

    await joining.acceptInvitation(joining.receivedInvitations[0].id);

    expect(joining.receivedInvitations).toMatchObject([{ result: { kind: 'joined' } }]);
  });
});
