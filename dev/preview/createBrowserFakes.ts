import type { SqlJsStatic } from 'sql.js';

import { systemClock } from '../../src/platform/clock';
import type { CloudTransport } from '../../test/fakes/cloud/FakeCloudServer';
import { createFakePlatform, type FakePlatform } from '../../test/fakes/createFakePlatform';
import { BrowserDatabases } from './standIns/BrowserDatabases';

/** The fakes of one device, with the page's clock and SQLite. */
export function createBrowserFakes(sqlJs: SqlJsStatic, transport: CloudTransport): FakePlatform {
  const fakes: FakePlatform = createFakePlatform(
    {
      clock: systemClock,
      databases: new BrowserDatabases(sqlJs, () => fakes.files),
      generateId: () => crypto.randomUUID(),
    },
    transport,
  );
  return fakes;
}
