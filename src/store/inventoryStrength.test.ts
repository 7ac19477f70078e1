import {
  countMedication,
  createMedicationFixture,
  getQuantity,
  setNow,
} from '../../test/support/doseFixtures';
import { createStep } from '../../test/support/recordFixtures';
import { getRefillStatus, recordRefill } from './inventory';
import { updateMedication } from './medicationWrites';
import { changeTimeZone } from './timeZone';

/** 60 tablets of 5 mg were counted on January 1. */
function createStrengthFixture(...laterSteps) {
  const schedule = [createStep(), ...laterSteps.map((step) => createStep(step))];
  const fixture = createMedicationFixture({ schedule, quantity: 60 });
  const { binderStore, medication, clock } = fixture;
  return { ...fixture, getStatus: () => getRefillStatus(binderStore, medication, clock.getNow()) };
}

test('a count expires when a planned strength starts', () => {
  const fixture = createStrengthFixture({ startDate: '2027-01-13', strength: '50 mg' });

  setNow(fixture, '2027-01-13 00:00');

  expect(fixture.getStatus()).toBeNull();
});

test('a count gives no forecast for the doses of a later strength', () => {
  const { getStatus } = createStrengthFixture({ startDate: '2027-01-13', strength: '50 mg' });

  expect(getStatus()).toMatchObject({ quantityThousandths: 60_000, daysRemaining: null });
});

test('a count stays expired when its strength returns', () => {
  const { getStatus } = createStrengthFixture(
    { startDate: '2027-01-05', strength: '50 mg' },
    { startDate: '2027-01-08' },
  );

  expect(getStatus()).toBeNull();
});

test.each(['5MG', ''])('a count is kept when the strength is retyped as "%s"', (strength) => {
  const { getStatus } = createStrengthFixture({ startDate: '2027-01-05', strength });

  expect(getStatus().daysRemaining).toBe(60);
});

test('a count after the change has a forecast', () => {
  const fixture = createStrengthFixture({ startDate: '2027-01-05', strength: '50 mg' });

  countMedication(fixture.binderStore, fixture.medication, 30);

  expect(fixture.getStatus().daysRemaining).toBe(30);
});

test('a count expires when the strength differs only by a zero after the decimal point', () => {
  const schedule = [
    createStep({ strength: '0.5 mg' }),
    createStep({ startDate: '2027-01-05', strength: '0.05 mg' }),
  ];

  expect(getQuantity(createMedicationFixture({ schedule, quantity: 60 }))).toBeNull();
});

test('a count without a strength expires when the strength that was filled in changes', () => {
  const schedule = [
    createStep({ strength: '' }),
    createStep({ startDate: '2027-01-03' }),
    createStep({ startDate: '2027-01-05', strength: '50 mg' }),
  ];

  expect(getQuantity(createMedicationFixture({ schedule, quantity: 60 }))).toBeNull();
});

describe('a count that is saved with a new strength', () => {
  const COUNT = { quantityThousandths: 30_000, unit: 'tablet', strength: '50 mg' };

  function createRecountFixture() {
    const fixture = createMedicationFixture({ quantity: 60, now: '2027-01-05 10:00' });
    const step = createStep({ startDate: '2027-01-05', startTime: '10:00', strength: '50 mg' });
    const schedule = [createStep(), step];
    updateMedication(fixture.binderStore, fixture.medication.id, { schedule }, COUNT);
    setNow(fixture, '2027-01-12 10:00');
    return fixture;
  }

  test('is kept when the time zone moves west', () => {
    const fixture = createRecountFixture();

    changeTimeZone(fixture.binderStore, 'Pacific/Honolulu');

    expect(getQuantity(fixture)).toBe(30);
  });

  test.each([
    ['50 mg', 60],
    ['5 mg', 30],
  ])('and a refill of %s add up to %d', (strength, expectedQuantity) => {
    const fixture = createRecountFixture();

    recordRefill(fixture.binderStore, { ...COUNT, medicationId: fixture.medication.id, strength });

    expect(getQuantity(fixture)).toBe(expectedQuantity);
  });
});
