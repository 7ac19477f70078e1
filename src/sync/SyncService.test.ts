import { addRecord } from '../../test/support/recordFixtures';
import {
  addDocumentWithPage,
  createOwnerFixture,
  createSharedBinderFixture,
  getSyncStatus,
  setOnline,
  syncBothDevices,
  waitForSync,
} from '../../test/support/sharedBinderFixtures';
import { createSignedInDevice } from '../../test/support/testDevice';
import { POLL_INTERVAL_MS } from './SyncScheduler';

/** Starts automatic sync and empties the request log. */
async function startDevices(devices) {
  devices.forEach(({ services }) => services.account.start());
  await waitForSync();
  devices.forEach(({ platform }) => platform.cloud.requestLog.splice(0));
}

async function advanceClock({ platform }, durationMs) {
  platform.clock.advanceBy(durationMs);
  await waitForSync();
}

describe('requests', () => {
  test('an idle sync makes 2', async () => {
    const { ownerDevice } = await createOwnerFixture();
    await startDevices([ownerDevice]);

    await ownerDevice.sync.syncNow();

    expect(ownerDevice.platform.cloud.requestLog).toHaveLength(2);
  });

  test('a write reaches another device in 3', async () => {
    const { ownerDevice, memberDevice } = await createSharedBinderFixture();
    await startDevices([ownerDevice, memberDevice]);

    addRecord(ownerDevice.binderStore, 'logEntry');
    await waitForSync();

    expect(memberDevice.binderStore.countRecords('logEntry')).toBe(1);
    expect(
      [ownerDevice, memberDevice].flatMap(({ platform }) => platform.cloud.requestLog),
    ).toEqual(['saveRecords', 'fetchDatabaseChanges', 'fetchZoneChanges']);
  });
});

describe('scheduling', () => {
  test('pushes inside a background task, and ends the task', async () => {
    const { ownerDevice } = await createOwnerFixture();
    const { cloud } = ownerDevice.platform;
    await startDevices([ownerDevice]);
    const taskCounts = [];
    cloud.interceptRequest = (_method, send) => {
      taskCounts.push(cloud.backgroundTaskIds.size);
      return send();
    };

    addRecord(ownerDevice.binderStore, 'logEntry');
    await waitForSync();

    expect([...taskCounts, cloud.backgroundTaskIds.size]).toEqual([1, 0]);
  });

  test('finds a change by polling when its push is dropped', async () => {
    const { cloudServer, ownerDevice, memberDevice } = await createSharedBinderFixture();
    await startDevices([ownerDevice, memberDevice]);
    cloudServer.behavior.dropsPushes = true;
    addRecord(ownerDevice.binderStore, 'logEntry');
    await waitForSync();

    await advanceClock(memberDevice, POLL_INTERVAL_MS);

    expect(memberDevice.binderStore.countRecords('logEntry')).toBe(1);
  });

  test('does not poll in the background', async () => {
    const { ownerDevice } = await createOwnerFixture();
    await startDevices([ownerDevice]);
    ownerDevice.platform.device.setState({ isForeground: false });

    await advanceClock(ownerDevice, POLL_INTERVAL_MS);

    expect(ownerDevice.platform.cloud.requestLog).toEqual([]);
  });

  test('sends queued changes on reconnection', async () => {
    const { ownerDevice } = await createOwnerFixture();
    setOnline(ownerDevice, false);
    addRecord(ownerDevice.binderStore, 'logEntry');
    await startDevices([ownerDevice]);

    setOnline(ownerDevice, true);
    await waitForSync();

    expect(getSyncStatus(ownerDevice)).toMatchObject({ pendingChangeCount: 0, problem: null });
  });

  test('doubles the delay after each failure', async () => {
    const { ownerDevice } = await createOwnerFixture();
    setOnline(ownerDevice, false);
    await startDevices([ownerDevice]);
    const retrySeconds = [];

    for (let second = 1; second <= 14; second += 1) {
      await advanceClock(ownerDevice, 1000);
      if (ownerDevice.platform.cloud.requestLog.splice(0).length > 0) retrySeconds.push(second);
    }

    expect(retrySeconds).toEqual([2, 6, 14]);
  });

  test('sends nothing until a throttle ends', async () => {
    const { ownerDevice } = await createOwnerFixture();
    const { cloud } = ownerDevice.platform;
    await startDevices([ownerDevice]);
    cloud.failNextRequest('saveRecords', { code: 'requestRateLimited', retryAfterSeconds: 40 });
    addRecord(ownerDevice.binderStore, 'logEntry');
    await waitForSync();

    await advanceClock(ownerDevice, 39_000);
    expect(cloud.requestLog).toEqual(['saveRecords']);
    await advanceClock(ownerDevice, 1000);
    expect(getSyncStatus(ownerDevice).pendingChangeCount).toBe(0);
  });
});

describe('first download', () => {
  test('finds the binders of the account on a new device', async () => {
    const { cloudServer, memberDevice } = await createSharedBinderFixture();
    const newDevice = await createSignedInDevice({ cloudServer, accountName: '_david' });

    await newDevice.sync.syncNow();

    expect(newDevice.store.listReadyBinders()[0].access).toMatchObject({
      role: 'editor',
      memberId: memberDevice.memberId,
    });
  });

  test('reports its progress at each page of a long history', async () => {
    const { cloudServer, ownerDevice } = await createOwnerFixture();
    for (let index = 0; index < 9; index += 1) addRecord(ownerDevice.binderStore, 'logEntry');
    await ownerDevice.sync.syncNow();
    cloudServer.behavior.pageSize = 1;
    const { platform, store, sync } = await createSignedInDevice({ cloudServer });
    const getProgress = () => sync.getStatus(store.listBinders()[0]).firstDownload;
    const recordCounts = [];
    platform.cloud.interceptRequest = (method, send) => {
      if (method === 'fetchZoneChanges') recordCounts.push(getProgress().recordCount);
      return send();
    };

    await sync.syncNow();

    expect(recordCounts).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
    expect(getProgress()).toBeNull();
  });

  test('downloads the pages of the packet first', async () => {
    const fixture = await createSharedBinderFixture();
    const { binderStore, platform } = fixture.memberDevice;
    const documents = [false, false, true, false].map((isInPacket) =>
      addDocumentWithPage(fixture.ownerDevice.binderStore, { isInPacket }),
    );

    await syncBothDevices(fixture);

    const uris = [...platform.files.contents.keys()];
    expect(uris).toHaveLength(4);
    expect(uris[0]).toBe(binderStore.getAssetUri(documents[2].page.id));
  });
});

describe('accounts', () => {
  async function createUnsentChangeFixture() {
    const fixture = await createOwnerFixture();
    setOnline(fixture.ownerDevice, false);
    addRecord(fixture.ownerDevice.binderStore, 'logEntry');
    await startDevices([fixture.ownerDevice]);
    return fixture;
  }

  async function changeAccount(device, status, accountName) {
    device.platform.cloud.setAccount(status, accountName);
    setOnline(device, true);
    await waitForSync();
  }

  test('signing out pauses sync and keeps the changes', async () => {
    const { ownerDevice } = await createUnsentChangeFixture();

    await changeAccount(ownerDevice, 'noAccount');

    expect(getSyncStatus(ownerDevice)).toMatchObject({
      pendingChangeCount: 1,
      problem: { kind: 'signedOut' },
    });
  });

  test('another account never sends the first account’s changes', async () => {
    const { ownerDevice } = await createUnsentChangeFixture();

    await changeAccount(ownerDevice, 'available', '_sam');

    expect(ownerDevice.platform.cloud.requestLog).not.toContain('saveRecords');
  });

  test('another account opens its own data', async () => {
    const { ownerDevice } = await createUnsentChangeFixture();

    await changeAccount(ownerDevice, 'available', '_sam');

    expect(ownerDevice.services.account.session.store.listBinders()).toEqual([]);
  });

  test('the switch notice counts the first account’s binders and unsent changes', async () => {
    const { ownerDevice } = await createUnsentChangeFixture();
    const { account } = ownerDevice.services;

    await changeAccount(ownerDevice, 'available', '_sam');

    expect(account.switchNotice).toEqual({ binderCount: 1, unsentChangeCount: 1 });
  });

  test('the first account’s changes are sent when it returns', async () => {
    const { ownerDevice } = await createUnsentChangeFixture();
    await changeAccount(ownerDevice, 'available', '_sam');

    await changeAccount(ownerDevice, 'available', '_anna');

    expect(getSyncStatus(ownerDevice)).toMatchObject({ pendingChangeCount: 0, problem: null });
  });
});
