import { randomUUID } from 'node:crypto';

import { AppServices } from '../../src/services/AppServices';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeClock } from '../fakes/FakeClock';
import { MemoryDatabases } from '../fakes/NodeDatabases';
import { addBinder, DEFAULT_NOW, parseInstant } from './storeFixtures';

/** A fresh install. `now` is a local time in the fixture binder's zone. */
export function createDevice({ now = DEFAULT_NOW, tier = 'family' } = {}) {
  const platform = createFakePlatform({
    clock: new FakeClock(parseInstant(now)),
    databases: new MemoryDatabases(),
    generateId: randomUUID,
  });
  platform.purchases.setTier(tier);
  return { platform, services: new AppServices(platform) };
}

/** Past onboarding, with no binder. */
export async function createSignedInDevice(options = {}) {
  const device = createDevice(options);
  await device.services.entitlement.refresh();
  await device.services.account.signIn();
  return { ...device, store: device.services.account.session.store };
}

/** Past onboarding, and the owner of the empty binder "Mom". */
export async function createDeviceWithBinder(options = {}) {
  const device = await createSignedInDevice(options);
  return { ...device, binderStore: addBinder(device.store) };
}
