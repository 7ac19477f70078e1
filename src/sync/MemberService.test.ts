import { addRecord } from '../../test/support/recordFixtures';
import {
  addDocumentWithPage,
  createOwnerFixture,
  createSharedBinderFixture,
  getCloudZone,
  inviteMember,
  setOnline,
  syncBothDevices,
} from '../../test/support/sharedBinderFixtures';
import { listRemovalNotices } from '../store/removalNotices';

const INVITATION = { displayName: 'Joan', role: 'viewer', isCaredFor: false };

function inviteJoan({ sync, binderStore }) {
  return sync.members.inviteMember(binderStore, INVITATION);
}

function removeMember({ sync, binderStore }, memberId) {
  return sync.members.removeMember(binderStore, memberId);
}

function listParticipants({ cloudServer, ownerDevice }) {
  return getCloudZone(cloudServer, ownerDevice).participants;
}

describe('inviting', () => {
  test('uploads the member record before it returns the link', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();

    const { memberId } = await inviteJoan(ownerDevice);

    const { payload } = getCloudZone(cloudServer, ownerDevice).records.get(memberId).record;
    expect(JSON.parse(payload)).toMatchObject({ ...INVITATION, status: 'invited' });
  });

  test('counts a pending invitation toward the free limit, and adds no participant', async () => {
    const fixture = await createOwnerFixture({ tier: 'free' });
    await inviteMember(fixture.ownerDevice);

    const result = await inviteJoan(fixture.ownerDevice);

    expect(result).toEqual({ kind: 'limitReached', limit: 'members' });
    expect(listParticipants(fixture)).toHaveLength(1);
  });

  test('needs a connection', async () => {
    const { ownerDevice } = await createOwnerFixture();
    setOnline(ownerDevice, false);

    expect(await inviteJoan(ownerDevice)).toEqual({ kind: 'unavailable', problem: 'offline' });
  });

  test('is forbidden to an editor', async () => {
    const { memberDevice } = await createSharedBinderFixture();

    expect(await inviteJoan(memberDevice)).toEqual({ kind: 'forbidden' });
  });

  test('adopts the participant that was added when the response was lost', async () => {
    const fixture = await createOwnerFixture();
    const { cloud } = fixture.ownerDevice.platform;
    cloud.failNextRequest('addParticipant', { code: 'serverResponseLost' }, { isCommitted: true });

    const { url } = await inviteJoan(fixture.ownerDevice);

    expect(listParticipants(fixture)).toHaveLength(1);
    expect(url).toContain(listParticipants(fixture)[0].participantId);
  });

  test('withholds the link while the member record cannot be uploaded', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    cloudServer.fullAccountNames.add('_anna');

    const result = await inviteJoan(ownerDevice);

    expect(result).toMatchObject({ kind: 'linkDelayed', problem: 'quotaExceeded' });
  });

  test('returns the same link to send again', async () => {
    const { ownerDevice } = await createOwnerFixture();
    const { memberId, url } = await inviteMember(ownerDevice);

    const result = await ownerDevice.sync.members.getInvitationUrl(
      ownerDevice.binderStore,
      memberId,
    );

    expect(result).toEqual({ kind: 'available', url });
  });
});

describe('roles', () => {
  test('a promoted viewer can edit after the next sync', async () => {
    const { ownerDevice, memberDevice } = await createSharedBinderFixture({ role: 'viewer' });

    await ownerDevice.sync.members.changeRole(
      ownerDevice.binderStore,
      memberDevice.memberId,
      'editor',
    );
    await memberDevice.sync.syncNow();

    expect(memberDevice.binderStore.canEdit).toBe(true);
  });

  test('a member record does not grant a role', async () => {
    const fixture = await createSharedBinderFixture({ role: 'viewer' });
    const { ownerDevice, memberDevice } = fixture;
    ownerDevice.binderStore.write((writer) =>
      writer.updateRecord('member', memberDevice.memberId, { role: 'editor' }),
    );

    await syncBothDevices(fixture);

    expect(memberDevice.binderStore.canEdit).toBe(false);
  });
});

describe('removal', () => {
  test.each(['zoneNotFound', 'permissionFailure', 'changeTokenExpired'])(
    'reported as %s deletes the member’s rows and files',
    async (code) => {
      const fixture = await createSharedBinderFixture();
      const { platform, store, sync, memberId } = fixture.memberDevice;
      fixture.cloudServer.behavior.removedParticipantError = code;
      addDocumentWithPage(fixture.ownerDevice.binderStore);
      await syncBothDevices(fixture);

      await removeMember(fixture.ownerDevice, memberId);
      await sync.syncNow();

      expect(store.database.getAll('SELECT id FROM records')).toHaveLength(0);
      expect(platform.files.contents.size).toBe(0);
    },
  );

  test('says how many changes were unsent', async () => {
    const { ownerDevice, memberDevice } = await createSharedBinderFixture();
    addRecord(memberDevice.binderStore, 'logEntry');

    await removeMember(ownerDevice, memberDevice.memberId);
    await memberDevice.sync.syncNow();

    expect(listRemovalNotices(memberDevice.store)).toMatchObject([
      { binderName: 'Mom', unsentChangeCount: 1 },
    ]);
  });

  test('is not assumed from one zoneNotFound error', async () => {
    const { memberDevice } = await createSharedBinderFixture();
    memberDevice.platform.cloud.failNextRequest('saveRecords', { code: 'zoneNotFound' });
    addRecord(memberDevice.binderStore, 'logEntry');

    await memberDevice.sync.syncNow();

    expect(memberDevice.store.listBinders()).toHaveLength(1);
  });

  test('of the owner is forbidden', async () => {
    const { ownerDevice } = await createOwnerFixture();

    expect(await removeMember(ownerDevice, ownerDevice.memberId)).toEqual({ kind: 'forbidden' });
  });
});

describe('leaving', () => {
  test('sends the pending changes first', async () => {
    const { ownerDevice, memberDevice } = await createSharedBinderFixture();
    addRecord(memberDevice.binderStore, 'logEntry');

    await memberDevice.sync.members.leaveBinder(memberDevice.binderStore);
    await ownerDevice.sync.syncNow();

    expect(ownerDevice.binderStore.countRecords('logEntry')).toBe(1);
  });

  test('deletes the local copy', async () => {
    const { memberDevice } = await createSharedBinderFixture();

    await memberDevice.sync.members.leaveBinder(memberDevice.binderStore);

    expect(memberDevice.store.listBinders()).toEqual([]);
  });

  test('makes the owner’s device remove the participant from the share', async () => {
    const fixture = await createSharedBinderFixture();
    const { ownerDevice, memberDevice } = fixture;
    await memberDevice.sync.members.leaveBinder(memberDevice.binderStore);

    await ownerDevice.sync.syncNow();

    expect(ownerDevice.binderStore.findRecord('member', memberDevice.memberId).status).toBe(
      'removed',
    );
    expect(listParticipants(fixture)).toEqual([]);
  });

  test('is forbidden to the owner', async () => {
    const { ownerDevice } = await createOwnerFixture();

    const result = await ownerDevice.sync.members.leaveBinder(ownerDevice.binderStore);

    expect(result).toEqual({ kind: 'forbidden' });
  });
});

describe('deleting a binder', () => {
  test('removes it from every device', async () => {
    const fixture = await createSharedBinderFixture();
    const { ownerDevice, memberDevice } = fixture;

    await ownerDevice.sync.members.deleteBinder(ownerDevice.binderStore);
    await syncBothDevices(fixture);

    expect([ownerDevice, memberDevice].flatMap(({ store }) => store.listBinders())).toEqual([]);
  });

  test('keeps the local copy when iCloud cannot be reached', async () => {
    const { ownerDevice } = await createOwnerFixture();
    setOnline(ownerDevice, false);

    await ownerDevice.sync.members.deleteBinder(ownerDevice.binderStore);

    expect(ownerDevice.store.listBinders()).toHaveLength(1);
  });
});
