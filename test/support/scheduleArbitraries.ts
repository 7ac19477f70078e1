import fc from 'fast-check';

import { addDays } from '../../src/domain/time';
import { NOW } from './scheduleFixtures';

export const dateArbitrary = fc
  .integer({ min: -40, max: 40 })
  .map((offset) => addDays(NOW.date, offset));
const timeArbitrary = fc.constantFrom('00:00', '08:00', '09:00', '12:30', '23:59');

const fixedArbitrary = fc.record({
  kind: fc.constant('fixed'),
  quantityThousandths: fc.oneof(fc.constantFrom(500, 1000), fc.integer({ min: 1, max: 1e9 })),
});
const variableArbitrary = fc.constant({ kind: 'variable' });
const byWeekdayArbitrary = fc.record({
  kind: fc.constant('byWeekday'),
  quantitiesThousandths: fc.array(fc.constantFrom(0, 500, 1000), { minLength: 7, maxLength: 7 }),
});
const doseTimesArbitrary = fc.uniqueArray(
  fc.record({
    time: timeArbitrary,
    quantity: fc.oneof(fixedArbitrary, variableArbitrary, byWeekdayArbitrary),
  }),
  { minLength: 1, maxLength: 3, selector: ({ time }) => time },
);

function createStepArbitrary(kind, fields = {}) {
  return fc.record({
    kind: fc.constant(kind),
    startDate: dateArbitrary,
    startTime: timeArbitrary,
    strength: fc.constantFrom('', '5 mg', '10 mg'),
    unit: fc.constantFrom('tablet', 'mL'),
    ...fields,
  });
}

const intervalFields = { anchorDate: dateArbitrary, doseTimes: doseTimesArbitrary };

export const dosingStepArbitrary = fc
  .oneof(
    createStepArbitrary('daily', { doseTimes: doseTimesArbitrary }),
    createStepArbitrary('weekdays', {
      weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
      doseTimes: doseTimesArbitrary,
    }),
    createStepArbitrary('dayInterval', {
      intervalDays: fc.integer({ min: 1, max: 9 }),
      ...intervalFields,
    }),
    createStepArbitrary('monthInterval', {
      intervalMonths: fc.integer({ min: 1, max: 3 }),
      ...intervalFields,
    }),
    createStepArbitrary('asNeeded', { quantity: fc.oneof(fixedArbitrary, variableArbitrary) }),
  )
  .map((step) => JSON.parse(JSON.stringify(step)));

const getStartKey = (step) => step.startDate + step.startTime;

export const scheduleArbitrary = fc
  .uniqueArray(
    fc.oneof(
      { weight: 3, arbitrary: dosingStepArbitrary },
      { weight: 1, arbitrary: createStepArbitrary('paused') },
      { weight: 1, arbitrary: createStepArbitrary('stopped') },
    ),
    { minLength: 1, maxLength: 6, selector: getStartKey },
  )
  .map((steps) =>
    JSON.parse(JSON.stringify(steps)).sort((first, second) =>
      getStartKey(first).localeCompare(getStartKey(second)),
    ),
  );
