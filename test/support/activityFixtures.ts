import { markActivityViewed } from '../../src/store/activity';
import { createSharedBinderFixture, syncBothDevices } from './sharedBinderFixtures';
import { parseInstant } from './storeFixtures';

/** Moves the clocks of both devices to `dateTime`, such as `2027-01-12 09:41`. */
export function setSharedNow({ ownerDevice, memberDevice }, dateTime) {
  for (const { platform } of [ownerDevice, memberDevice]) {
    platform.clock.setNow(parseInstant(dateTime));
  }
}

/** Syncs both devices, and marks everything as viewed on David's. */
export async function syncAndMarkViewed(fixture) {
  await syncBothDevices(fixture);
  markActivityViewed(fixture.memberDevice.binderStore);
}

/** Runs `addRecords` on Anna's binder, marks it viewed for David at 07:00, then advances to 09:41. */
export async function createViewedBinderFixture(addRecords = (_binderStore) => ({}), options = {}) {
  const fixture = await createSharedBinderFixture({ now: '2027-01-12 07:00', ...options });
  const records = addRecords(fixture.ownerDevice.binderStore);
  await syncAndMarkViewed(fixture);
  setSharedNow(fixture, '2027-01-12 09:41');
  return { ...fixture, ...records };
}
