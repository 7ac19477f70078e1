import fc from 'fast-check';

import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { scheduleArbitrary } from '../../test/support/scheduleArbitraries';
import { listDoseSummaries } from '../../test/support/scheduleFixtures';
import { listDoseOccurrences, listScheduledDoses } from './schedule';
import { addDays, countDaysBetween, getLocalDateTime, HOUR_MS, listDates } from './time';

function createTabletStep(startDate, tabletCount) {
  return createStep({ startDate, doseTimes: [createDoseTime('08:00', tabletCount * 1000)] });
}

test('every other day continues across the end of a month', () => {
  const schedule = [createStep({ kind: 'dayInterval', intervalDays: 2, anchorDate: '2027-01-29' })];

  expect(listDoseSummaries(schedule, '2027-01-27', '2027-02-03')).toEqual([
    '01-29 08:00 1',
    '01-31 08:00 1',
    '02-02 08:00 1',
  ]);
});

test('a quantity by weekday gives each date its own quantity', () => {
  const quantity = {
    kind: 'byWeekday',
    quantitiesThousandths: [500, 1000, 500, 500, 500, 1000, 500],
  };
  const schedule = [createStep({ doseTimes: [{ time: '18:00', quantity }] })];

  expect(listDoseSummaries(schedule, '2027-01-10', '2027-01-12')).toEqual([
    '01-10 18:00 0.5',
    '01-11 18:00 1',
    '01-12 18:00 0.5',
  ]);
});

test('a later quantity leaves earlier dates unchanged', () => {
  const schedule = [createTabletStep('2027-01-01', 1), createTabletStep('2027-01-12', 2)];

  expect(listDoseSummaries(schedule, '2027-01-11', '2027-01-12')).toEqual([
    '01-11 08:00 1',
    '01-12 08:00 2',
  ]);
});

test('a pause has no doses until the schedule resumes', () => {
  const schedule = [
    createStep(),
    createStep({ kind: 'paused', startDate: '2027-01-12' }),
    createStep({ startDate: '2027-01-16' }),
  ];

  expect(listDoseSummaries(schedule, '2027-01-11', '2027-01-16')).toEqual([
    '01-11 08:00 1',
    '01-16 08:00 1',
  ]);
});

describe('a taper', () => {
  const schedule = [
    createTabletStep('2027-01-11', 4),
    createTabletStep('2027-01-14', 3),
    createTabletStep('2027-01-21', 2),
    createStep({ kind: 'stopped', startDate: '2027-01-28' }),
  ];

  test('has only the new quantity on the first day of a step', () => {
    expect(listDoseSummaries(schedule, '2027-01-14')).toEqual(['01-14 08:00 3']);
  });

  test('has no dose after its last day', () => {
    expect(listDoseSummaries(schedule, '2027-01-28')).toEqual([]);
  });

  test('totals the quantities of its steps', () => {
    const doses = listDates('2027-01-01', '2027-02-28').flatMap((date) =>
      listDoseOccurrences(schedule, date),
    );

    expect(doses.reduce((sum, dose) => sum + dose.quantityThousandths, 0)).toBe(47_000);
  });
});

describe('across a clock change', () => {
  const PARAMETERS = { seed: 20271107, numRuns: 300 };
  const transitionArbitrary = fc.constantFrom(
    { timeZone: 'America/New_York', date: '2027-03-14' },
    { timeZone: 'America/New_York', date: '2027-11-07' },
    { timeZone: 'Europe/London', date: '2027-03-28' },
    { timeZone: 'Australia/Lord_Howe', date: '2027-04-04' },
    { timeZone: 'Australia/Lord_Howe', date: '2027-10-03' },
    { timeZone: 'America/Santiago', date: '2027-09-05' },
  );
  const timesArbitrary = fc.subarray(
    ['00:00', '00:30', '01:30', '01:45', '02:00', '02:30', '03:30', '08:00', '23:59'],
    {
      minLength: 1,
    },
  );

  function listDosesAround(schedule, { timeZone, date }) {
    return listDates(addDays(date, -3), addDays(date, 3)).flatMap((doseDate) =>
      listScheduledDoses({ id: 'medication', schedule }, doseDate, timeZone),
    );
  }

  test('an interval schedule gives each time exactly once on each of its dates', () => {
    const intervalArbitrary = fc.integer({ min: 1, max: 3 });
    fc.assert(
      fc.property(
        transitionArbitrary,
        timesArbitrary,
        intervalArbitrary,
        (transition, times, intervalDays) => {
          const anchorDate = addDays(transition.date, -3);
          const doseTimes = times.map((time) => createDoseTime(time));
          const schedule = [
            createStep({ kind: 'dayInterval', intervalDays, anchorDate, doseTimes }),
          ];
          const expected = [0, 1, 2, 3, 4, 5, 6]
            .filter((dayCount) => dayCount % intervalDays === 0)
            .flatMap((dayCount) => times.map((time) => [addDays(anchorDate, dayCount), time]));

          expect(
            listDosesAround(schedule, transition).map(({ date, time }) => [date, time]),
          ).toEqual(expected);
        },
      ),
      PARAMETERS,
    );
  });

  test('any schedule gives no dose twice', () => {
    fc.assert(
      fc.property(transitionArbitrary, scheduleArbitrary, (transition, steps) => {
        const shiftDays = countDaysBetween('2027-01-12', transition.date);
        const schedule = steps.map((step) => ({
          ...step,
          startDate: addDays(step.startDate, shiftDays),
        }));
        const keys = listDosesAround(schedule, transition).map(({ date, time }) => date + time);

        expect(keys).toEqual([...new Set(keys)]);
      }),
      PARAMETERS,
    );
  });

  test('each dose is due at its local time, or at most an hour later when that time is skipped', () => {
    const parseLocal = ({ date, time }) => Date.parse(`${date}T${time}Z`);
    fc.assert(
      fc.property(transitionArbitrary, timesArbitrary, (transition, times) => {
        const schedule = [createStep({ doseTimes: times.map((time) => createDoseTime(time)) })];
        for (const dose of listDosesAround(schedule, transition)) {
          const delayMs =
            parseLocal(getLocalDateTime(dose.scheduledAt, transition.timeZone)) - parseLocal(dose);

          expect(dose.date === transition.date ? [0, HOUR_MS / 2, HOUR_MS] : [0]).toContain(
            delayMs,
          );
        }
      }),
      PARAMETERS,
    );
  });
});
