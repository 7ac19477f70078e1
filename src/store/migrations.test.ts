import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FakeClock } from '../../test/fakes/FakeClock';
import { FakeFiles } from '../../test/fakes/FakeFiles';
import { FileDatabases, MemoryDatabases } from '../../test/fakes/NodeDatabases';
import { DEFAULT_NOW, parseInstant } from '../../test/support/storeFixtures';
import { getQuantityOnHand } from './inventory';
import { ACCOUNT_MIGRATIONS, migrateDatabase } from './migrations';
import { Store } from './Store';

// The fixture has a count of 20, a dose of 1 and a dose corrected to 2, with cached monthly totals.
describe('a database that version 1 wrote', () => {
  let directoryPath;
  let store;

  beforeEach(() => {
    directoryPath = mkdtempSync(join(tmpdir(), 'binder-migration-'));
    copyFileSync(
      join(__dirname, '../../test/fixtures/account-version-1.db'),
      join(directoryPath, 'account-_anna.db'),
    );
    const platform = {
      clock: new FakeClock(parseInstant(DEFAULT_NOW)),
      databases: new FileDatabases(directoryPath),
      files: new FakeFiles(),
      generateId: randomUUID,
    };
    store = new Store({ platform, accountName: '_anna', deviceId: 'a', getOwnTier: () => 'free' });
  });

  afterEach(() => {
    store.database.close();
    rmSync(directoryPath, { recursive: true });
  });

  test('keeps its unsent records', () => {
    const [binderStore] = store.listBinders();

    expect(binderStore.table.countPendingRows()).toBe(11);
  });

  test('keeps its quantity on hand', () => {
    const [binderStore] = store.listBinders();
    const [medication] = binderStore.listRecords('medication');

    expect(getQuantityOnHand(binderStore, medication).quantityThousandths).toBe(17_000);
  });
});

test('refuses a database of a later version', () => {
  const database = new MemoryDatabases().open('account.db');
  database.execute(`PRAGMA user_version = ${ACCOUNT_MIGRATIONS.length + 1}`);

  expect(() => migrateDatabase(database, ACCOUNT_MIGRATIONS)).toThrow('user_version must be');
});
