import { randomUUID } from 'node:crypto';

import { resolveInstant } from '../../src/domain/time';
import { createBinder } from '../../src/store/createBinder';
import { Store } from '../../src/store/Store';
import { requireSaved } from '../../src/store/writeResult';
import { FakeClock } from '../fakes/FakeClock';
import { FakeFiles } from '../fakes/FakeFiles';
import { MemoryDatabases } from '../fakes/NodeDatabases';

export const TIME_ZONE = 'America/New_York';

/** Converts `2027-01-12 09:41` in the fixture binder's zone to epoch milliseconds. */
export function parseInstant(dateTime: string) {
  return resolveInstant(dateTime.slice(0, 10), dateTime.slice(11), TIME_ZONE);
}

export const DEFAULT_NOW = '2027-01-12 09:41';

export function createStoreFixture({
  now = DEFAULT_NOW,
  tier = 'family',
  accountName = '_anna',
} = {}) {
  const platform = {
    clock: new FakeClock(parseInstant(now)),
    databases: new MemoryDatabases(),
    files: new FakeFiles(),
    generateId: randomUUID,
  };
  const store = new Store({
    platform,
    accountName,
    deviceId: randomUUID(),
    getOwnTier: () => tier,
  });
  return { ...platform, store };
}

/** Adds the binder "Mom" for Margaret Ellis, owned by Anna. */
export function addBinder(store, overrides = {}) {
  const newBinder = {
    name: 'Mom',
    fullName: 'Margaret Ellis',
    ownerDisplayName: 'Anna',
    timeZone: TIME_ZONE,
  };
  return requireSaved(createBinder(store, { ...newBinder, ...overrides }));
}

export function createBinderFixture(options = {}) {
  const fixture = createStoreFixture(options);
  return { ...fixture, binderStore: addBinder(fixture.store) };
}

/** Changes this device's role without a cloud. */
export function setRole(binderStore, role) {
  binderStore.store.setBinderAccess(binderStore.binderId, { ...binderStore.access, role });
}
