import fc from 'fast-check';

import {
  createMedicationFixture,
  getQuantity,
  receiveRecord,
  recordDoseAt,
  setNow,
} from '../../test/support/doseFixtures';
import { parseInstant } from '../../test/support/storeFixtures';
import { calculateBaseline, sumGivenQuantity } from '../domain/inventory';
import { queryDoseEvents } from './doseEvents';
import { refreshInventoryCache } from './inventoryCache';

const PARAMETERS = { seed: 20270401, numRuns: 150 };
const DATES = ['2027-01-31', '2027-02-01', '2027-03-15', '2027-04-01'];
const NOW = '2027-04-01 23:00';

const instantArbitrary = fc
  .tuple(fc.constantFrom(...DATES), fc.constantFrom('07:00', '09:00'))
  .map((parts) => parseInstant(parts.join(' ')));
const unitArbitrary = fc.constantFrom('tablet', 'tablet', 'tablet', 'mL');

const doseEventArbitrary = fc.record({
  type: fc.constant('doseEvent'),
  status: fc.constantFrom('given', 'given', 'skipped'),
  doseDate: fc.constantFrom(...DATES),
  doseTime: fc.constantFrom('08:00', null),
  givenAt: instantArbitrary,
  unit: unitArbitrary,
  quantityThousandths: fc.integer({ min: 1, max: 2000 }),
});
const adjustmentArbitrary = fc.record({
  type: fc.constant('inventoryAdjustment'),
  kind: fc.constantFrom('count', 'refill'),
  occurredAt: instantArbitrary,
  unit: unitArbitrary,
  quantityThousandths: fc.integer({ min: 100_000, max: 200_000 }),
  supersededCountIds: fc.subarray(['record-0', 'record-1']),
});
const rowArbitrary = fc.record({
  id: fc.nat(14).map((index) => `record-${index}`),
  fields: fc.oneof(
    { weight: 5, arbitrary: doseEventArbitrary },
    { weight: 1, arbitrary: adjustmentArbitrary },
  ),
  deletedAt: fc.constantFrom(null, null, null, 1),
  serverCreatedAt: fc.option(fc.nat(3)),
});

function receiveRow(
  { binderStore, medication },
  { id, fields, deletedAt, serverCreatedAt },
  overrides = {},
) {
  const envelope = { id, createdAt: 1, createdBy: 'member', deletedAt, fieldTimestamps: {} };
  const defaults = {
    medicationId: medication.id,
    givenBy: 'member',
    strength: '',
    note: '',
    replacesEventId: null,
  };
  receiveRecord(
    binderStore,
    { ...envelope, ...defaults, ...fields, ...overrides },
    serverCreatedAt,
  );
}

function recomputeQuantity({ binderStore }) {
  const baseline = calculateBaseline(binderStore.queryRecords('inventoryAdjustment', {}));
  if (baseline?.unit !== 'tablet') return null;
  const givenThousandths = sumGivenQuantity(queryDoseEvents(binderStore, {}), baseline);
  return Math.max(0, baseline.quantityThousandths - givenThousandths) / 1000;
}

const CHANGES = {
  put: (fixture, row) => receiveRow(fixture, row),
  purge: (fixture, row) => receiveRow(fixture, row, { isPurged: true }),
  invalidate: (fixture, row) => receiveRow(fixture, row, { unit: 'unknown' }),
  delete: ({ binderStore: { table } }, { id }) =>
    table.findRow(id) && table.deleteRow(table.findRow(id)),
  rollBack: (fixture, row) =>
    expect(() =>
      fixture.store.database.runTransaction(() => {
        receiveRow(fixture, row);
        getQuantity(fixture);
        throw new Error('Simulated failure');
      }),
    ).toThrow('Simulated failure'),
};

test('the cached quantity equals a recomputation after every change', () => {
  const changeNameArbitrary = fc.constantFrom('put', 'put', 'put', 'put', ...Object.keys(CHANGES));
  const changesArbitrary = fc.array(fc.tuple(changeNameArbitrary, rowArbitrary), {
    minLength: 20,
    maxLength: 40,
  });
  fc.assert(
    fc.property(changesArbitrary, (changes) => {
      const fixture = createMedicationFixture({ quantity: 100, now: NOW });
      for (const [changeName, row] of changes) {
        CHANGES[changeName](fixture, row);

        expect(getQuantity(fixture)).toBe(recomputeQuantity(fixture));
      }
    }),
    PARAMETERS,
  );
});

test('the quantity does not depend on the order in which records arrive', () => {
  const getQuantityAfter = (rows) => {
    const fixture = createMedicationFixture({ quantity: 100, now: NOW });
    for (const row of rows) {
      receiveRow(fixture, row);
      getQuantity(fixture);
    }
    return getQuantity(fixture);
  };
  const ordersArbitrary = fc
    .uniqueArray(rowArbitrary, { minLength: 6, selector: ({ id }) => id })
    .chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );
  fc.assert(
    fc.property(ordersArbitrary, ([rows, shuffledRows]) => {
      expect(getQuantityAfter(shuffledRows)).toBe(getQuantityAfter(rows));
    }),
    PARAMETERS,
  );
});

function createFixtureWithJanuaryDose() {
  const fixture = createMedicationFixture({ quantity: 10 });
  recordDoseAt(fixture);
  setNow(fixture, NOW);
  return fixture;
}

function fillDisk({ store }) {
  jest.spyOn(store.database, 'runTransaction').mockImplementation(() => {
    throw new Error('database or disk is full');
  });
}

/** Returns the start time of each month whose events `operation` reads. */
function listSummedMonths({ binderStore }, operation) {
  const selectRows = jest.spyOn(binderStore.table, 'selectRows');
  operation();
  return selectRows.mock.calls
    .filter(([, type, query]) => type === 'doseEvent' && !query.isDoseCorrection)
    .map(([, , query]) => query.fromTime);
}

test('a check-off does not read the events of a cached month again', () => {
  const fixture = createFixtureWithJanuaryDose();
  getQuantity(fixture);
  recordDoseAt(fixture, '2027-04-01 08:00');

  expect(listSummedMonths(fixture, () => getQuantity(fixture))).toEqual([parseInstant(NOW)]);
});

test('after a refresh, the first read sums no past month', async () => {
  const fixture = createFixtureWithJanuaryDose();
  await refreshInventoryCache(fixture.binderStore);

  expect(listSummedMonths(fixture, () => expect(getQuantity(fixture)).toBe(9))).toEqual([]);
});

test('a refresh ends when the disk is too full to store the cache', async () => {
  const fixture = createFixtureWithJanuaryDose();
  fillDisk(fixture);

  await expect(refreshInventoryCache(fixture.binderStore)).resolves.toBeUndefined();
});

test('the quantity is readable when the disk is too full to store the cache', () => {
  const fixture = createFixtureWithJanuaryDose();
  fillDisk(fixture);

  expect(getQuantity(fixture)).toBe(9);
});

test('removing the binder deletes its cache', async () => {
  const fixture = createFixtureWithJanuaryDose();
  const listCacheRows = () =>
    fixture.store.database.getAll(
      'SELECT 1 FROM dose_totals UNION ALL SELECT 1 FROM inventory_baselines',
    );
  getQuantity(fixture);
  expect(listCacheRows()).toHaveLength(2);

  await fixture.store.removeBinder(fixture.binderStore);

  expect(listCacheRows()).toEqual([]);
});
