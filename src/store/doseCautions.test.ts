import {
  addMedication,
  createDailySchedule,
  createMedicationFixture,
  getDose,
  recordDoseAt,
  setNow,
  TODAY,
} from '../../test/support/doseFixtures';
import { addRecord, createDoseTime, createStep } from '../../test/support/recordFixtures';
import { parseInstant } from '../../test/support/storeFixtures';
import { canRecordInGroup, findRecentGivenDose } from './doseCautions';
import { listTodayDoses } from './doseOverview';

const TUESDAYS = [createStep({ kind: 'weekdays', weekdays: [2] })];

/** A daily 18:00 tablet, followed by `steps` that start today. */
function createEveningFixture(steps, now = `${TODAY} 18:25`) {
  const laterSteps = steps.map((step) =>
    createStep({ startDate: TODAY, startTime: '18:20', ...step }),
  );
  return createMedicationFixture({
    now,
    schedule: [...createDailySchedule('18:00'), ...laterSteps],
  });
}

function listTodayDates({ binderStore, clock }) {
  return listTodayDoses(binderStore, clock.getNow()).map(({ date }) => date);
}

describe('an open dose that was due before a change', () => {
  const getEveningDose = (fixture) => getDose(fixture, `${TODAY} 18:00`);

  test.each([
    ['a stop', { kind: 'stopped' }],
    ['a pause', { kind: 'paused' }],
    ['a lower quantity', { doseTimes: [createDoseTime('18:00', 500)] }],
    ['another strength', { strength: '2.5 mg', doseTimes: [createDoseTime('18:00')] }],
    ['another time', { doseTimes: [createDoseTime('20:00')] }],
  ])('is replaced by %s', (_description, step) => {
    expect(getEveningDose(createEveningFixture([step])).status).toBe('replaced');
  });

  test('is left out of a group check-off', () => {
    const fixture = createEveningFixture([{ kind: 'stopped' }]);

    expect(canRecordInGroup(fixture.binderStore, getEveningDose(fixture))).toBe(false);
  });

  test('stays due when the change only adds another time', () => {
    const fixture = createEveningFixture([
      { doseTimes: [createDoseTime('18:00'), createDoseTime('22:00')] },
    ]);

    expect(getEveningDose(fixture).status).toBe('due');
  });

  test('stays missed when it was missed before the stop', () => {
    const fixture = createEveningFixture(
      [{ kind: 'stopped', startTime: '21:00' }],
      `${TODAY} 21:05`,
    );

    expect(getEveningDose(fixture).status).toBe('missed');
  });

  test('is not carried past midnight after a stop', () => {
    const fixture = createEveningFixture(
      [{ kind: 'stopped', startTime: '21:00' }],
      '2027-01-13 00:30',
    );

    expect(listTodayDates(fixture)).toEqual([]);
  });
});

describe('a weekly dose', () => {
  test('is not listed beside the previous week’s unrecorded dose', () => {
    const fixture = createMedicationFixture({ now: `${TODAY} 07:30`, schedule: TUESDAYS });

    expect(listTodayDates(fixture)).toEqual([TODAY]);
  });

  test('reports the previous dose when that was given late', () => {
    const fixture = createMedicationFixture({ now: '2027-01-11 21:00', schedule: TUESDAYS });
    const lateEvent = recordDoseAt(fixture, '2027-01-05 08:00');
    setNow(fixture, `${TODAY} 08:00`);

    expect(findRecentGivenDose(fixture.binderStore, getDose(fixture))).toEqual(lateEvent);
  });

  test('reports a late previous dose when zero quantities make a daily step weekly', () => {
    const quantity = { kind: 'byWeekday', quantitiesThousandths: [0, 0, 1000, 0, 0, 0, 0] };
    const schedule = [createStep({ doseTimes: [{ time: '08:00', quantity }] })];
    const fixture = createMedicationFixture({ now: '2027-01-11 21:00', schedule });
    const lateEvent = recordDoseAt(fixture, '2027-01-05 08:00');
    setNow(fixture, `${TODAY} 08:00`);

    expect(findRecentGivenDose(fixture.binderStore, getDose(fixture))).toEqual(lateEvent);
  });

  test('does not report the previous dose when that was given on its day', () => {
    const fixture = createMedicationFixture({ now: '2027-01-05 21:00', schedule: TUESDAYS });
    recordDoseAt(fixture, '2027-01-05 08:00');
    setNow(fixture, `${TODAY} 08:00`);

    expect(findRecentGivenDose(fixture.binderStore, getDose(fixture))).toBeNull();
  });

  test('is not carried past the start of a hospital stay', () => {
    const fixture = createMedicationFixture({ now: '2027-01-10 09:00', schedule: TUESDAYS });
    addRecord(fixture.binderStore, 'awayPeriod', { startsAt: parseInstant('2027-01-07 12:00') });

    expect(listTodayDates(fixture)).toEqual([]);
  });
});

test('leaves a medication that is listed twice out of a group check-off', () => {
  const fixture = createMedicationFixture();
  addMedication(fixture.binderStore, {
    name: 'apixaban',
    schedule: [createStep({ strength: '5mg' })],
  });

  expect(canRecordInGroup(fixture.binderStore, getDose(fixture))).toBe(false);
});

test('does not take 0.05 mg and 0.5 mg for a medication that is listed twice', () => {
  const fixture = createMedicationFixture({ schedule: [createStep({ strength: '0.5 mg' })] });
  addMedication(fixture.binderStore, { schedule: [createStep({ strength: '0.05 mg' })] });

  expect(canRecordInGroup(fixture.binderStore, getDose(fixture))).toBe(true);
});
