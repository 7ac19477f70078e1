import { FakeCloudServer } from '../fakes/cloud/FakeCloudServer';
import { FakeClock } from '../fakes/FakeClock';
import { addDocumentWithImages } from './documentFixtures';
import { addRecord } from './recordFixtures';
import { DEFAULT_NOW, parseInstant } from './storeFixtures';
import { createDeviceWithBinder, createSignedInDevice } from './testDevice';

export function createCloudServer(now = DEFAULT_NOW) {
  return new FakeCloudServer(new FakeClock(parseInstant(now)));
}

/** Runs one full sync on each device, in order. */
export async function syncDevices(devices) {
  for (const device of devices) await device.sync.syncNow();
}

export function setOnline(device, isOnline) {
  device.platform.device.setState({ isOnline });
}

/** Anna's device, whose binder "Mom" is in the cloud. */
export async function createOwnerFixture(options = {}) {
  const cloudServer = createCloudServer(options.now);
  const ownerDevice = await createDeviceWithBinder({ ...options, cloudServer });
  await ownerDevice.sync.syncNow();
  return {
    cloudServer,
    ownerDevice: { ...ownerDevice, memberId: ownerDevice.binderStore.access.memberId },
  };
}

/** Returns the `invited` result, with `memberId` and `url`. */
export async function inviteMember(ownerDevice, { displayName = 'David', role = 'editor' } = {}) {
  const invitation = { displayName, role, isCaredFor: false };
  const result = await ownerDevice.sync.members.inviteMember(ownerDevice.binderStore, invitation);
  if (result.kind !== 'invited') throw new Error(`Expected kind invited, received ${result.kind}`);
  return result;
}

/** Invites a member and returns their device, with the binder downloaded. */
export async function addMemberDevice(
  { cloudServer, ownerDevice },
  { displayName = 'David', role = 'editor', ...options } = {},
) {
  const { url, memberId } = await inviteMember(ownerDevice, { displayName, role });
  const accountName = `_${displayName.toLowerCase()}`;
  const device = await createSignedInDevice({ tier: 'free', ...options, accountName, cloudServer });
  const { binderId } = await device.sync.joining.joinWithLink(url);
  await syncDevices([ownerDevice, device]);
  return { ...device, memberId, binderStore: device.store.findBinder(binderId) };
}

/** Anna owns "Mom" and David has joined it. Sync runs only when a test asks, or renders the app. */
export async function createSharedBinderFixture({ role = 'editor', ...options } = {}) {
  const fixture = await createOwnerFixture(options);
  return { ...fixture, memberDevice: await addMemberDevice(fixture, { role, now: options.now }) };
}

/** Writes a record on the owner's device and syncs it to the member's. */
export async function addSharedRecord({ ownerDevice, memberDevice }, type, fields = {}) {
  const record = addRecord(ownerDevice.binderStore, type, fields);
  await syncDevices([ownerDevice, memberDevice]);
  return record;
}

export function getSyncStatus({ sync, binderStore }) {
  return sync.getStatus(binderStore);
}

/** The server's `FakeZone` for the binder of `device`. */
export function getCloudZone(cloudServer, { binderStore }) {
  return cloudServer.zones.get(`${binderStore.ownerName}/${binderStore.binderId}`);
}

/** Syncs until each of the two devices has the other's changes and conflicts. */
export function syncBothDevices({ ownerDevice, memberDevice }) {
  return syncDevices([ownerDevice, memberDevice, ownerDevice]);
}

/** Waits for the requests that a started device has begun. */
export function waitForSync() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Writes a one-page document whose image holds `bytes`. */
export function addDocumentWithPage(binderStore, fields = {}, bytes = new Uint8Array([1, 2, 3])) {
  const { document, pages } = addDocumentWithImages(binderStore, fields, [bytes]);
  return { document, page: pages[0] };
}

/** Saves `payload` on the server as a device outside the test would. */
export function saveCloudPayload(cloudServer, device, recordName, payload) {
  const { ownerName, zoneName, records } = getCloudZone(cloudServer, device);
  const systemFields = records.get(recordName)?.record.systemFields ?? null;
  const upload = { recordName, payload, systemFields, asset: { kind: 'keep' } };
  cloudServer.handleRequest({
    accountName: ownerName,
    method: 'saveRecords',
    parameters: [{ scope: 'private', ownerName, zoneName }, [upload]],
  });
}
