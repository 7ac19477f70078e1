import { countMedication, createMedicationFixture, setNow } from '../../test/support/doseFixtures';
import { createStep } from '../../test/support/recordFixtures';
import { getRefillStatus } from './inventory';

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
