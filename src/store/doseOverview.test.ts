import {
  createDailySchedule,
  createMedicationFixture,
  recordDoseAt,
  setNow,
  TODAY,
} from '../../test/support/doseFixtures';
import { createStep } from '../../test/support/recordFixtures';
import { listNextDoses, listTodayDoses, listWeekDoseCounts } from './doseOverview';

const sundayStep = createStep({ kind: 'weekdays', weekdays: [0] });

function listSummaries({ binderStore, clock }, listDoses = listTodayDoses) {
  return listDoses(binderStore, clock.getNow()).map(
    ({ date, time, status }) => `${date.slice(5)} ${time} ${status}`,
  );
}

describe('a daily dose from last night', () => {
  const schedule = createDailySchedule('23:00');

  test('checked off after midnight stays listed under its own date', () => {
    const fixture = createMedicationFixture({ now: `${TODAY} 00:20`, schedule });

    recordDoseAt(fixture, '2027-01-11 23:00');

    expect(listSummaries(fixture)).toEqual(['01-11 23:00 given', '01-12 23:00 upcoming']);
  });

  test('given before midnight is not listed', () => {
    const fixture = createMedicationFixture({ now: '2027-01-11 23:05', schedule });
    recordDoseAt(fixture, '2027-01-11 23:00');

    setNow(fixture, `${TODAY} 00:20`);

    expect(listSummaries(fixture)).toEqual(['01-12 23:00 upcoming']);
  });

  test('is no longer listed after 12 hours', () => {
    const fixture = createMedicationFixture({ now: `${TODAY} 11:01`, schedule });

    expect(listSummaries(fixture)).toEqual(['01-12 23:00 upcoming']);
  });

  test('is no longer listed once the morning dose is due', () => {
    const fixture = createMedicationFixture({
      now: `${TODAY} 08:00`,
      schedule: createDailySchedule('08:00', '23:00'),
    });

    expect(listSummaries(fixture)).toEqual(['01-12 08:00 due', '01-12 23:00 upcoming']);
  });
});

describe('an unrecorded weekly dose', () => {
  test('stays listed during the week', () => {
    expect(listSummaries(createMedicationFixture({ schedule: [sundayStep] }))).toEqual([
      '01-10 08:00 missed',
    ]);
  });

  test('is no longer listed once the next is due', () => {
    const fixture = createMedicationFixture({ now: '2027-01-17 08:00', schedule: [sundayStep] });

    expect(listSummaries(fixture)).toEqual(['01-17 08:00 due']);
  });

  test.each([
    ['a stop', createStep({ kind: 'stopped', startDate: TODAY })],
    ['a strength change', { ...sundayStep, startDate: TODAY, strength: '10 mg' }],
  ])('is no longer listed after %s', (_title, laterStep) => {
    expect(listSummaries(createMedicationFixture({ schedule: [sundayStep, laterStep] }))).toEqual(
      [],
    );
  });
});

test('an unrecorded dose of every 3 months stays listed 2 months later', () => {
  const schedule = [
    createStep({ kind: 'monthInterval', intervalMonths: 3, anchorDate: '2027-01-05' }),
  ];

  expect(listSummaries(createMedicationFixture({ now: '2027-03-10 09:00', schedule }))).toEqual([
    '01-05 08:00 missed',
  ]);
});

test('the next dose is on a later date when today has none open', () => {
  const fixture = createMedicationFixture({ schedule: [sundayStep] });

  expect(listSummaries(fixture, listNextDoses)).toEqual(['01-17 08:00 upcoming']);
});

test('the week counts given doses and not skipped ones', () => {
  const fixture = createMedicationFixture();
  recordDoseAt(fixture, '2027-01-06 08:00');
  recordDoseAt(fixture, '2027-01-07 08:00', { status: 'skipped' });

  const tallies = listWeekDoseCounts(fixture.binderStore, fixture.clock.getNow());

  expect(tallies.map(({ givenCount }) => givenCount)).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test('a paused day has no missed dose', () => {
  const schedule = [createStep(), createStep({ kind: 'paused', startDate: TODAY })];

  expect(listSummaries(createMedicationFixture({ now: `${TODAY} 15:00`, schedule }))).toEqual([]);
});
