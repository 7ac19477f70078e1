import fc from 'fast-check';
import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { parseInstant, TIME_ZONE } from '../../test/support/storeFixtures';
import { planReminders } from './reminderPlan';

const PARAMETERS = { seed: 20270112, numRuns: 100 };

const timeArbitrary = fc
  .tuple(fc.nat(23), fc.constantFrom('00', '30'))
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
const timeZoneArbitrary = fc.constantFrom(
  TIME_ZONE,
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Honolulu',
);
const binderArbitrary = fc.record({
  timeZone: timeZoneArbitrary,
  medicationTimes: fc.array(fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 24 }), {
    maxLength: 8,
  }),
  lowCount: fc.nat(8),
});
const afterMsArbitrary = fc.integer({
  min: parseInstant('2027-01-11 07:00'),
  max: parseInstant('2028-01-01 00:00'),
});

function createSource({ timeZone, medicationTimes, lowCount }, index) {
  const doseMedications = medicationTimes.map((times) => ({
    id: 'medication',
    name: 'Apixaban',
    schedule: [createStep({ doseTimes: times.map((time) => createDoseTime(time)) })],
  }));
  return {
    binderId: String(index),
    binderName: 'Mom',
    timeZone,
    awayPeriods: [],
    doseMedications,
    isDoseRecorded: () => false,
    refillWarnings: doseMedications
      .slice(0, lowCount)
      .map((medication) => ({ medication, warningDate: '2027-01-01' })),
  };
}

const planArbitrary = fc
  .tuple(fc.array(binderArbitrary, { maxLength: 5 }), afterMsArbitrary, timeZoneArbitrary)
  .map(([binders, afterMs, deviceTimeZone]) => {
    const options = {
      afterMs,
      deviceTimeZone,
      showsMedicationNames: false,
      uses24HourClock: false,
    };
    const reminders = planReminders(binders.map(createSource), options);
    return { afterMs, instants: reminders.map(({ firesAt }) => firesAt) };
  });

test('never plans more than 60 reminders', () => {
  fc.assert(
    fc.property(planArbitrary, ({ instants }) => instants.length <= 60),
    PARAMETERS,
  );
});

test('plans only reminders after afterMs', () => {
  fc.assert(
    fc.property(planArbitrary, ({ afterMs, instants }) =>
      instants.every((instant) => instant > afterMs),
    ),
    PARAMETERS,
  );
});

test('plans reminders in time order', () => {
  fc.assert(
    fc.property(planArbitrary, ({ instants }) => {
      expect(instants).toEqual([...instants].sort((first, second) => first - second));
    }),
    PARAMETERS,
  );
});
