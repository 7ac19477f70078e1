import {
  countMedication,
  createMedicationFixture,
  getQuantity,
  recordDoseAt,
  setNow,
  TODAY,
} from '../../test/support/doseFixtures';
import { createStep, updateRecord } from '../../test/support/recordFixtures';
import { parseInstant } from '../../test/support/storeFixtures';
import { correctDose, undoDose } from './doseWrites';
import { getRefillStatus, recordRefill } from './inventory';

function addRefill({ binderStore, medication }, quantity, unit = 'tablet') {
  recordRefill(binderStore, {
    medicationId: medication.id,
    quantityThousandths: quantity * 1000,
    unit,
  });
}

test('is null without a count', () => {
  expect(getQuantity(createMedicationFixture())).toBeNull();
});

test('adds refills and subtracts doses', () => {
  const fixture = createMedicationFixture({ quantity: 10 });

  recordDoseAt(fixture);
  addRefill(fixture, 30);

  expect(getQuantity(fixture)).toBe(39);
});

test('is restored by an undo', () => {
  const fixture = createMedicationFixture({ quantity: 10 });

  undoDose(fixture.binderStore, recordDoseAt(fixture).id);

  expect(getQuantity(fixture)).toBe(10);
});

test('is restored when a dose is corrected to skipped an hour later', () => {
  const fixture = createMedicationFixture({ quantity: 10 });
  const event = recordDoseAt(fixture);
  setNow(fixture, `${TODAY} 10:41`);

  correctDose(fixture.binderStore, event.id, { status: 'skipped' });

  expect(getQuantity(fixture)).toBe(10);
});

test('is never negative', () => {
  const fixture = createMedicationFixture({ quantity: 0 });

  recordDoseAt(fixture);

  expect(getQuantity(fixture)).toBe(0);
});

test('is replaced by a recount', () => {
  const fixture = createMedicationFixture({ quantity: 33 });

  countMedication(fixture.binderStore, fixture.medication, 3);

  expect(getQuantity(fixture)).toBe(3);
});

test('a recount creates no dose event', () => {
  const fixture = createMedicationFixture({ quantity: 33 });

  countMedication(fixture.binderStore, fixture.medication, 3);

  expect(fixture.binderStore.countRecords('doseEvent')).toBe(0);
});

test('ignores a dose that was given before the latest count', () => {
  const fixture = createMedicationFixture({ quantity: 10, now: `${TODAY} 09:00` });
  countMedication(fixture.binderStore, fixture.medication, 9);
  setNow(fixture, `${TODAY} 10:30`);

  recordDoseAt(fixture, `${TODAY} 08:00`, { givenAt: parseInstant(`${TODAY} 08:00`) });

  expect(getQuantity(fixture)).toBe(9);
});

test('follows a recount that supersedes a count from a fast clock', () => {
  const fixture = createMedicationFixture({ now: '2027-01-13 09:00' });
  countMedication(fixture.binderStore, fixture.medication, 50);
  setNow(fixture, `${TODAY} 10:00`);

  countMedication(fixture.binderStore, fixture.medication, 5);

  expect(getQuantity(fixture)).toBe(5);
});

describe('after a change from tablets to mL', () => {
  function createUnitChangeFixture() {
    const fixture = createMedicationFixture({ quantity: 10 });
    const schedule = [createStep(), createStep({ startDate: TODAY, unit: 'mL' })];
    updateRecord(fixture.binderStore, 'medication', fixture.medication.id, { schedule });
    return fixture;
  }

  test('is null until it is counted in mL', () => {
    expect(getQuantity(createUnitChangeFixture())).toBeNull();
  });

  test('ignores doses and refills in tablets', () => {
    const fixture = createUnitChangeFixture();
    countMedication(fixture.binderStore, fixture.medication, 100, 'mL');

    recordDoseAt(fixture, '2027-01-11 08:00');
    addRefill(fixture, 30, 'tablet');

    expect(getQuantity(fixture)).toBe(100);
  });
});

test('has no refill warning in an archived binder', () => {
  const { binderStore, medication, clock } = createMedicationFixture({ quantity: 1 });

  updateRecord(binderStore, 'binder', 'binder', { archivedAt: clock.getNow() });

  expect(getRefillStatus(binderStore, medication, clock.getNow()).isLow).toBe(false);
});

test('subtracts quantities that differ by weekday from one count', () => {
  const quantity = {
    kind: 'byWeekday',
    quantitiesThousandths: [500, 1000, 500, 500, 500, 1000, 500],
  };
  const fixture = createMedicationFixture({
    quantity: 20,
    schedule: [createStep({ doseTimes: [{ time: '08:00', quantity }] })],
  });

  recordDoseAt(fixture, '2027-01-11 08:00');
  recordDoseAt(fixture, '2027-01-12 08:00');

  expect(getQuantity(fixture)).toBe(18.5);
});
