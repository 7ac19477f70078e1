import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import {
  addDocumentWithPage,
  addSharedRecord,
  createOwnerFixture,
  createSharedBinderFixture,
  getCloudZone,
  getSyncStatus,
  syncBothDevices,
} from '../../test/support/sharedBinderFixtures';
import { listRejectedChanges } from '../store/rejectedChanges';
import { dismissRejectedChanges } from './dismissRejectedChanges';

function demoteMember({ ownerDevice, memberDevice }) {
  return ownerDevice.sync.members.changeRole(
    ownerDevice.binderStore,
    memberDevice.memberId,
    'viewer',
  );
}

describe('a failed save', () => {
  test.each([
    ['networkFailure', { kind: 'offline' }],
    ['requestRateLimited', { kind: 'busy' }],
    ['notAuthenticated', { kind: 'signedOut' }],
    ['accountTemporarilyUnavailable', { kind: 'accountUnavailable' }],
    ['managedAccountRestricted', { kind: 'accountRestricted' }],
    ['badContainer', { kind: 'failed' }],
    ['quotaExceeded', { kind: 'quotaExceeded', ownerDisplayName: null }],
    ['serverRejectedRequest', { kind: 'refusedRecords', recordCount: 1 }],
    ['operationCancelled', null],
  ])('with %s stays queued and sets the problem', async (code, problem) => {
    const { ownerDevice } = await createOwnerFixture();
    ownerDevice.platform.cloud.failNextRequest('saveRecords', { code });
    addRecord(ownerDevice.binderStore, 'allergy');

    await ownerDevice.sync.syncNow();

    expect(getSyncStatus(ownerDevice)).toMatchObject({ pendingChangeCount: 1, problem });
  });

  test('is halved when the request is too large', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    cloudServer.behavior.maxItemCount = 2;
    for (let index = 0; index < 7; index += 1) addRecord(ownerDevice.binderStore, 'logEntry');

    await ownerDevice.sync.syncNow();

    expect(getSyncStatus(ownerDevice).pendingChangeCount).toBe(0);
  });

  test('of one record does not block the others', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    const refusedId = addRecord(ownerDevice.binderStore, 'logEntry').id;
    const otherId = addRecord(ownerDevice.binderStore, 'logEntry').id;
    cloudServer.behavior.getItemError = (_operation, id) =>
      id === refusedId ? { code: 'invalidArguments' } : null;

    await ownerDevice.sync.syncNow();

    expect(getCloudZone(cloudServer, ownerDevice).records.has(otherId)).toBe(true);
  });

  test('recreates a record that the server no longer has', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    const { records } = getCloudZone(cloudServer, ownerDevice);
    records.delete('profile');
    updateRecord(ownerDevice.binderStore, 'profile', 'profile', { language: 'Polish' });

    await ownerDevice.sync.syncNow();

    expect(records.get('profile').record.payload).toContain('Polish');
  });
});

describe('a write by a demoted member', () => {
  test('is replaced with the server’s copy and listed with its values', async () => {
    const fixture = await createSharedBinderFixture();
    const { binderStore, sync } = fixture.memberDevice;
    const { id } = await addSharedRecord(fixture, 'allergy', { reaction: 'hives' });
    updateRecord(binderStore, 'allergy', id, { reaction: 'rash' });
    await demoteMember(fixture);

    await sync.syncNow();

    expect(binderStore.findRecord('allergy', id).reaction).toBe('hives');
    expect(listRejectedChanges(binderStore)).toMatchObject([
      { action: 'update', fieldNames: ['reaction'], record: { reaction: 'rash' } },
    ]);
  });

  test('is not listed when an earlier attempt was applied', async () => {
    const fixture = await createSharedBinderFixture();
    const { binderStore, platform, sync } = fixture.memberDevice;
    platform.cloud.failNextRequest(
      'saveRecords',
      { code: 'networkFailure' },
      { isCommitted: true },
    );
    addRecord(binderStore, 'logEntry');
    await sync.syncNow();
    await demoteMember(fixture);

    await sync.syncNow();

    expect(listRejectedChanges(binderStore)).toEqual([]);
  });

  test('is listed when it deletes a record that another member has restored', async () => {
    const fixture = await createSharedBinderFixture();
    const { ownerDevice, memberDevice } = fixture;
    const { id } = await addSharedRecord(fixture, 'allergy');
    ownerDevice.binderStore.write((writer) => writer.deleteRecord('allergy', id));
    await syncBothDevices(fixture);
    ownerDevice.binderStore.write((writer) => writer.restoreRecord('allergy', id));
    memberDevice.binderStore.write((writer) => writer.restoreRecord('allergy', id));
    memberDevice.binderStore.write((writer) => writer.deleteRecord('allergy', id));
    await demoteMember(fixture);

    await syncBothDevices(fixture);

    expect(listRejectedChanges(memberDevice.binderStore)).toMatchObject([{ action: 'delete' }]);
  });

  test('leaves the list when it is dismissed', async () => {
    const fixture = await createSharedBinderFixture();
    const { binderStore, sync } = fixture.memberDevice;
    addRecord(binderStore, 'logEntry');
    await demoteMember(fixture);
    await sync.syncNow();

    await dismissRejectedChanges(binderStore, [listRejectedChanges(binderStore)[0].id]);

    expect(listRejectedChanges(binderStore)).toEqual([]);
  });
});

describe('a failed fetch', () => {
  test('of one record is repeated by the next sync', async () => {
    const fixture = await createSharedBinderFixture();
    const { behavior } = fixture.cloudServer;
    behavior.getItemError = (operation) => (operation === 'fetch' ? { code: 'zoneBusy' } : null);
    const { id } = await addSharedRecord(fixture, 'allergy');
    behavior.getItemError = () => null;

    await fixture.memberDevice.sync.syncNow();

    expect(fixture.memberDevice.binderStore.findRecord('allergy', id)).not.toBeNull();
  });

  test('with an expired token starts again', async () => {
    const fixture = await createSharedBinderFixture();
    fixture.cloudServer.expireTokens();

    const { id } = await addSharedRecord(fixture, 'allergy');

    expect(fixture.memberDevice.binderStore.findRecord('allergy', id)).not.toBeNull();
  });

  test('of an asset is repeated by the next sync', async () => {
    const fixture = await createSharedBinderFixture();
    const { binderStore, platform, sync } = fixture.memberDevice;
    const { page } = addDocumentWithPage(fixture.ownerDevice.binderStore, {}, new Uint8Array([7]));
    platform.cloud.failNextRequest('downloadAsset', { code: 'assetNotAvailable' });
    await syncBothDevices(fixture);

    await sync.syncNow();

    const uri = binderStore.findAssetUri('documentPage', page.id);
    expect([...platform.files.getBytes(uri)]).toEqual([7]);
  });
});
