import { randomUUID } from 'node:crypto';

import { AppServices } from '../../src/services/AppServices';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeClock } from '../fakes/FakeClock';
import { MemoryDatabases } from '../fakes/NodeDatabases';
import { addBinder, DEFAULT_NOW, parseInstant } from './storeFixtures';

/**
 * A fresh install. `now` is a local time in the fixture binder's zone. Without a `cloudServer`,
 * cloud requests never complete, so sync changes nothing during the test.
 */
export function createDevice({
  now = DEFAULT_NOW,
  tier = 'family',
  accountName = '_anna',
  cloudServer = undefined,
} = {}) {
  const host = {
    clock: new FakeClock(parseInstant(now)),
    databases: new MemoryDatabases(),
    generateId: randomUUID,
  };
  const platform = createFakePlatform(host, cloudServer);
  platform.cloud.accountName = accountName;
  if (!cloudServer) platform.cloud.interceptRequest = () => new Promise(() => undefined);
  platform.purchases.setTier(tier);
  return { platform, services: new AppServices(platform) };
}

/** Past onboarding, with no binder. */
export async function createSignedInDevice(options = {}) {
  const device = createDevice(options);
  await device.services.entitlement.refresh();
  await device.services.account.signIn();
  const { store, sync } = device.services.account.session;
  return { ...device, store, sync };
}

/** Past onboarding, and the owner of the empty binder "Mom". */
export async function createDeviceWithBinder(options = {}) {
  const device = await createSignedInDevice(options);
  return { ...device, binderStore: addBinder(device.store) };
}
