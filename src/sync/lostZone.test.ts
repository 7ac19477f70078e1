import { addRecord } from '../../test/support/recordFixtures';
import {
  addDocumentWithPage,
  createOwnerFixture,
  createSharedBinderFixture,
  getCloudZone,
  getSyncStatus,
  syncBothDevices,
  syncDevices,
} from '../../test/support/sharedBinderFixtures';
import { createSignedInDevice } from '../../test/support/testDevice';

describe('the owner’s missing zone', () => {
  async function createMissingZoneFixture(reason) {
    const fixture = await createSharedBinderFixture();
    const { page } = addDocumentWithPage(fixture.ownerDevice.binderStore);
    await syncBothDevices(fixture);
    fixture.cloudServer.deleteZone(getCloudZone(fixture.cloudServer, fixture.ownerDevice), reason);
    await fixture.ownerDevice.sync.syncNow();
    return { ...fixture, page };
  }

  test.each(['deleted', 'purged'])('with reason %s keeps the local copy', async (reason) => {
    const { cloudServer, ownerDevice } = await createMissingZoneFixture(reason);

    expect(getSyncStatus(ownerDevice).problem).toEqual({ kind: 'zoneMissing' });
    expect(ownerDevice.store.listReadyBinders()).toHaveLength(1);
    expect(cloudServer.zones.size).toBe(0);
  });

  test('is uploaded again with its assets on request', async () => {
    const { cloudServer, ownerDevice, page } = await createMissingZoneFixture('purged');

    await ownerDevice.sync.uploadAgain(ownerDevice.binderStore);

    expect(getCloudZone(cloudServer, ownerDevice).records.get(page.id).assetBase64).toBe('AQID');
    expect(getSyncStatus(ownerDevice)).toMatchObject({ pendingChangeCount: 0, problem: null });
  });

  test('marks the members as removed once it is uploaded again', async () => {
    const { ownerDevice, memberDevice } = await createMissingZoneFixture('purged');

    await ownerDevice.sync.uploadAgain(ownerDevice.binderStore);

    expect(ownerDevice.binderStore.findRecord('member', memberDevice.memberId).status).toBe(
      'removed',
    );
  });

  test('is uploaded again without asking after an encrypted data reset', async () => {
    const { cloudServer, ownerDevice, page } = await createMissingZoneFixture('encryptedDataReset');

    await ownerDevice.sync.syncNow();

    expect(getCloudZone(cloudServer, ownerDevice).records.has(page.id)).toBe(true);
  });

  test('receives the records that only the owner’s other device holds', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    const otherDevice = await createSignedInDevice({ cloudServer });
    await otherDevice.sync.syncNow();
    const { id } = addRecord(otherDevice.store.listBinders()[0], 'allergy');
    await otherDevice.sync.syncNow();
    cloudServer.deleteZone(getCloudZone(cloudServer, ownerDevice), 'purged');
    await ownerDevice.sync.syncNow();
    await ownerDevice.sync.uploadAgain(ownerDevice.binderStore);

    await syncDevices([otherDevice, ownerDevice]);

    expect(ownerDevice.binderStore.findRecord('allergy', id)).not.toBeNull();
  });
});
