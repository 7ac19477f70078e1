import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { getLocalDateTime, MINUTE_MS, resolveInstant } from './time';

describe.each([
  ['UTC', 0],
  ['America/New_York', 300],
  ['America/Los_Angeles', 480],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])('a New York binder on a device in %s', (deviceTimeZone, offsetMinutes) => {
  let results;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', 'test/support/printTimeResults.ts'],
      {
        env: { ...process.env, TZ: deviceTimeZone },
        encoding: 'utf8',
      },
    );
    results = JSON.parse(output);
  });

  test('runs in a process with the offset of that zone', () => {
    expect(results.processOffsetMinutes).toBe(offsetMinutes);
  });

  test.each([
    [
      'keeps 08:00 across a clock change',
      'dailyAcrossTransition',
      ['2027-03-13T13:00Z', '2027-03-14T12:00Z'],
    ],
    ['moves a skipped 02:30 forward by the gap', 'skippedTime', ['2027-03-14T07:30Z']],
    ['uses the first occurrence of a repeated 01:30', 'repeatedTime', ['2027-11-07T05:30Z']],
    [
      'counts an interval in calendar days',
      'intervalAcrossTransition',
      ['2027-03-13T13:00Z', '2027-03-15T12:00Z'],
    ],
    ['returns a monthly dose to the 31st', 'monthEnd', ['2027-02-28T13:00Z', '2027-03-31T12:00Z']],
    [
      'lists Mondays and Thursdays',
      'weekdays',
      ['2027-01-11T13:00Z', '2027-01-14T13:00Z', '2027-01-18T13:00Z'],
    ],
    [
      'takes the local date from the binder',
      'localDateTime',
      { date: '2027-01-11', time: '23:30' },
    ],
    ['formats a birth date without shifting it', 'birthDate', 'October 14, 1947'],
    ['increments the age on the birthday', 'ages', [79, 80]],
    ['clamps to the end of a shorter month', 'clampedMonth', '2027-02-28'],
    ['computes the weekday', 'weekday', 2],
  ])('%s', (_title, resultName, expected) => {
    expect(results[resultName]).toEqual(expected);
  });
});

test('resolveInstant returns an instant with the local time that it was given', () => {
  const transitionArbitrary = fc.constantFrom(
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T06:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['America/Santiago', '2027-09-05T04:00Z'],
  );
  fc.assert(
    fc.property(
      transitionArbitrary,
      fc.integer({ min: -200, max: 200 }),
      ([timeZone, transition], minutes) => {
        const local = getLocalDateTime(Date.parse(transition) + minutes * MINUTE_MS, timeZone);

        expect(
          getLocalDateTime(resolveInstant(local.date, local.time, timeZone), timeZone),
        ).toEqual(local);
      },
    ),
    { seed: 20270314, numRuns: 500 },
  );
});

test('resolveInstant throws for an unknown timeZone', () => {
  expect(() => resolveInstant('2027-01-12', '08:00', 'Mars/Olympus')).toThrow(RangeError);
});
