import {
  createDailySchedule,
  createMedicationFixture,
  getDose,
  receiveCheckOffByDavid,
  receiveRecord,
  recordDoseAt,
  setNow,
  TODAY,
} from '../../test/support/doseFixtures';
import {
  addRecord,
  createDoseTime,
  createStep,
  updateRecord,
} from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { listDuplicateDoses } from './doseDuplicates';
import { findLastGivenDose, listDayDoses } from './doses';
import { undoDose } from './doseWrites';

function listStatuses({ binderStore, clock }, date = TODAY) {
  return listDayDoses(binderStore, date, clock.getNow()).map(
    ({ time, status }) => `${time} ${status}`,
  );
}

describe('the status of an open dose', () => {
  test.each([
    ['07:59', 'upcoming'],
    ['08:00', 'due'],
    ['10:00', 'due'],
    ['10:01', 'missed'],
  ])('at %s is %s for 08:00', (time, expected) => {
    expect(getDose(createMedicationFixture({ now: `${TODAY} ${time}` })).status).toBe(expected);
  });

  test('is beforeAdded when the medication was added later that day', () => {
    const fixture = createBinderFixture({ now: `${TODAY} 11:00` });
    addRecord(fixture.binderStore, 'medication', {
      schedule: createDailySchedule('08:00', '18:00'),
    });

    expect(listStatuses(fixture)).toEqual(['08:00 beforeAdded', '18:00 upcoming']);
  });

  test('is away inside an away period', () => {
    const schedule = createDailySchedule('08:00', '12:00', '18:00');
    const fixture = createMedicationFixture({ now: `${TODAY} 23:00`, schedule });
    const period = {
      startsAt: parseInstant(`${TODAY} 11:00`),
      endsAt: parseInstant(`${TODAY} 17:00`),
    };
    addRecord(fixture.binderStore, 'awayPeriod', period);

    expect(listStatuses(fixture)).toEqual(['08:00 missed', '12:00 away', '18:00 missed']);
  });
});

test('an archived binder lists no dose that would become due or missed afterwards', () => {
  const fixture = createMedicationFixture({
    schedule: createDailySchedule('06:00', '09:00', '18:00'),
  });
  updateRecord(fixture.binderStore, 'binder', 'binder', { archivedAt: fixture.clock.getNow() });
  setNow(fixture, `${TODAY} 23:00`);

  expect(listStatuses(fixture)).toEqual(['06:00 missed']);
});

describe('a day that was already read', () => {
  test('follows a schedule change', () => {
    const fixture = createMedicationFixture();
    listStatuses(fixture);

    const schedule = createDailySchedule('23:00');
    updateRecord(fixture.binderStore, 'medication', fixture.medication.id, { schedule });

    expect(listStatuses(fixture)).toEqual(['23:00 upcoming']);
  });

  test('follows a new away period', () => {
    const fixture = createMedicationFixture();
    listStatuses(fixture);

    const period = { startsAt: parseInstant(`${TODAY} 00:00`), endsAt: null };
    addRecord(fixture.binderStore, 'awayPeriod', period);

    expect(listStatuses(fixture)).toEqual(['08:00 away']);
  });
});

test('a recorded dose is listed although its medication stopped on an earlier date', () => {
  const fixture = createMedicationFixture();
  recordDoseAt(fixture);

  const stop = createStep({ kind: 'stopped', startDate: '2027-01-02' });
  const schedule = [...fixture.medication.schedule, stop];
  updateRecord(fixture.binderStore, 'medication', fixture.medication.id, { schedule });

  expect(listStatuses(fixture)).toEqual(['08:00 given']);
});

test('a late check-off belongs to its own dose, not the nearest one', () => {
  const schedule = createDailySchedule('08:30', '12:30');
  const fixture = createMedicationFixture({ now: `${TODAY} 11:19`, schedule });

  recordDoseAt(fixture, `${TODAY} 08:30`);

  expect(listStatuses(fixture)).toEqual(['08:30 given', '12:30 upcoming']);
});

describe('a given dose that the schedule no longer lists', () => {
  function createMovedDoseFixture() {
    const fixture = createMedicationFixture();
    const event = recordDoseAt(fixture);
    const movedStep = createStep({
      startDate: TODAY,
      strength: '10 mg',
      doseTimes: [createDoseTime('10:00')],
    });
    updateRecord(fixture.binderStore, 'medication', fixture.medication.id, {
      schedule: [createStep(), movedStep],
    });
    return { ...fixture, event };
  }

  test('stays listed with the strength that was given', () => {
    expect(getDose(createMovedDoseFixture())).toMatchObject({ status: 'given', strength: '5 mg' });
  });

  test('is attached to the open dose of that day', () => {
    const fixture = createMovedDoseFixture();

    expect(getDose(fixture, `${TODAY} 10:00`).unlistedGivenEvents).toEqual([fixture.event]);
  });
});

describe('two check-offs of one dose', () => {
  function createDuplicateFixture(davidFields = {}) {
    const fixture = createMedicationFixture();
    const ownEvent = recordDoseAt(fixture);
    const davidEvent = receiveCheckOffByDavid(fixture.binderStore, ownEvent, davidFields);
    return { ...fixture, ownEvent, davidEvent };
  }

  test('have the synced one as their outcome while the other is pending', () => {
    const fixture = createDuplicateFixture();

    expect(getDose(fixture).outcome).toEqual(fixture.davidEvent);
  });

  test('change outcome when the server reports that the pending one came first', () => {
    const fixture = createDuplicateFixture();

    receiveRecord(fixture.binderStore, fixture.ownEvent, 0);

    expect(getDose(fixture).outcome).toEqual(fixture.ownEvent);
  });

  test('have the second as their outcome after the first is undone', () => {
    const fixture = createDuplicateFixture();

    undoDose(fixture.binderStore, fixture.davidEvent.id);

    expect(getDose(fixture).outcome).toEqual(fixture.ownEvent);
  });

  test('prefer a check-off to a skip that synced earlier', () => {
    const fixture = createDuplicateFixture({ status: 'skipped' });

    expect(getDose(fixture).outcome).toEqual(fixture.ownEvent);
  });

  test('are not reported to the member who came first', () => {
    const { binderStore, ownEvent } = createDuplicateFixture();

    receiveRecord(binderStore, ownEvent, 0);

    expect(listDuplicateDoses(binderStore, TODAY)).toEqual([]);
  });
});

test('findLastGivenDose reads beyond a page of skips', () => {
  const fixture = createMedicationFixture({ now: '2027-01-01 08:00' });
  const givenEvent = recordDoseAt(fixture, '2027-01-01 08:00');
  for (let day = 10; day < 25; day += 1) {
    setNow(fixture, `2027-01-${day} 08:00`);
    recordDoseAt(fixture, `2027-01-${day} 08:00`, { status: 'skipped' });
  }

  expect(findLastGivenDose(fixture.binderStore, fixture.medication.id)).toEqual(givenEvent);
});
