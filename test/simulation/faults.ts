import { DAY_MS } from '../../src/domain/time';
import { createDefaultBehavior } from '../fakes/cloud/cloudBehavior';
import { OWNER_ACCOUNT_NAME } from './World';

function toggleItem(items, item) {
  if (!items.delete(item)) items.add(item);
}

/** Saves `record` as a device outside the simulation would. */
function saveDirectly(world, record) {
  const { ownerName, zoneName, records } = world.zone;
  const systemFields = records.get(record.id)?.record.systemFields ?? null;
  const payload = JSON.stringify(record);
  const upload = { recordName: record.id, payload, systemFields, asset: { kind: 'keep' } };
  const { value } = world.server.handleRequest({
    accountName: ownerName,
    method: 'saveRecords',
    parameters: [{ scope: 'private', ownerName, zoneName }, [upload]],
  });
  return value?.[0].result.kind === 'success';
}

function createEnvelope(world, type) {
  const id = world.generateToken();
  return { id, type, createdAt: 1, createdBy: 'other', deletedAt: null, fieldTimestamps: {} };
}

function restrictMember(world, device, changeCircle) {
  const { session, binderStore } = world.ownerDevice;
  const member = binderStore
    ?.listRecords('member')
    .find(({ displayName }) => displayName === device.name);
  if (!member) return;
  device.wasRestricted = true;
  void changeCircle(session.sync.circle, binderStore, member.id);
}

/** Faults that change the state of a device or the server, each with its chance in percent. */
export const STATE_FAULTS = {
  offline: [
    14,
    ({ random }, { platform }) => platform.device.setState({ isOnline: random.isChosen(55) }),
  ],
  restart: [6, (_world, device) => device.restart()],
  expiredToken: [2, ({ server }) => server.expireTokens()],
  droppedPush: [2, ({ server }) => (server.behavior.dropsPushes = !server.behavior.dropsPushes)],
  fullQuota: [1, ({ server }) => toggleItem(server.fullAccountNames, OWNER_ACCOUNT_NAME)],
  wrongClock: [
    3,
    ({ random }, device) => (device.clockOffsetMs = random.pickItem([-1, 0, 1, 40]) * DAY_MS),
  ],
  signOut: [1, (_world, { platform }) => platform.cloud.setAccount('noAccount')],
  accountSwitch: [1, (_world, { platform }) => platform.cloud.setAccount('available', '_stranger')],
  demotion: [
    3,
    (world, device) =>
      restrictMember(world, device, (circle, binderStore, memberId) =>
        circle.changeRole(binderStore, memberId, world.random.pickItem(['viewer', 'editor'])),
      ),
  ],
  removal: [
    1,
    (world, device) =>
      world.random.isChosen(50) &&
      restrictMember(world, device, (circle, binderStore, memberId) =>
        circle.removeMember(binderStore, memberId),
      ),
  ],
  newerAppVersion: [
    2,
    (world) => {
      saveDirectly(world, { ...createEnvelope(world, 'vitalSign'), pulse: 61 });
      const profile = world.listCloudRecords().find(({ type }) => type === 'profile');
      const isSaved = saveDirectly(world, { ...profile, bloodType: 'O' });
      if (isSaved) world.extendedRecordIds.add(profile.id);
    },
  ],
  invalidRecord: [
    1,
    (world) => saveDirectly(world, { ...createEnvelope(world, 'allergy'), substance: 7 }),
  ],
};

function restoreAccount({ platform: { cloud }, accountName }) {
  if (cloud.accountStatus === 'available' && cloud.accountName === accountName) return;
  cloud.setAccount('available', accountName);
}

export function startFaults(world) {
  const { random, server } = world;
  world.hasFaults = true;
  Object.assign(server.behavior, {
    pageSize: random.pickItem([1, 3, 200]),
    maxItemCount: random.pickItem([100, 400]),
    attachesServerRecord: random.isChosen(50),
    batchFailureShape: random.pickItem(['request', 'items']),
    removedParticipantError: random.pickItem([
      'zoneNotFound',
      'permissionFailure',
      'changeTokenExpired',
    ]),
    orderPage: (items) =>
      world.injectFault('shuffledPage', 80) ? random.shuffleItems(items) : items,
    shouldReturnEmptyPage: () => world.injectFault('emptyPage', 10),
    getItemError: () => (world.injectFault('partialBatch', 4) ? { code: 'zoneBusy' } : null),
  });
}

export async function injectStateFaults(world) {
  const { random, devices, network, server } = world;
  for (const [name, [percent, applyFault]] of Object.entries(STATE_FAULTS)) {
    if (!world.injectFault(name, percent)) continue;
    // A restart can end only the work that is already waiting for the network.
    await network.runSteps(0);
    applyFault(world, random.pickItem(devices));
  }
  if (random.isChosen(25)) restoreAccount(random.pickItem(devices));
  if (random.isChosen(10)) server.fullAccountNames.clear();
}

/** Clocks stay wrong, and no device is restarted or told to sync. */
export function stopFaults(world) {
  world.hasFaults = false;
  world.server.fullAccountNames.clear();
  Object.assign(world.server.behavior, createDefaultBehavior());
  for (const device of world.devices) {
    restoreAccount(device);
    device.platform.device.setState({ isOnline: true });
  }
}
