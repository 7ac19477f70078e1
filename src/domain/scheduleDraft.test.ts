import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import {
  createEditedDraft,
  editDosing,
  editFirstDose,
  listDoseSummaries,
  NOW,
} from '../../test/support/scheduleFixtures';
import { createScheduleDraft } from './scheduleDraft';
import {
  addPause,
  endSuspension,
  getMidnight,
  getScheduleValues,
  setLastDay,
} from './scheduleValues';

const DAILY = [createStep()];
const TAPER = [
  createStep({ doseTimes: [createDoseTime('08:00', 4000)] }),
  createStep({ startDate: '2027-01-14', doseTimes: [createDoseTime('08:00', 3000)] }),
  createStep({ kind: 'stopped', startDate: '2027-01-18' }),
];
const PAUSED = [createStep(), createStep({ kind: 'paused', startDate: '2027-01-10' })];

function addDatedPause(startDate, endDate) {
  const pause = { kind: 'paused', start: getMidnight(startDate), end: getMidnight(endDate) };
  return (values) => ({ ...values, suspensions: [{ ...pause, isInForce: false }] });
}

describe('the start of an edit', () => {
  test('is tomorrow for a new time, so today has no second dose', () => {
    const { schedule } = createEditedDraft(DAILY, editFirstDose({ time: '10:00' }));

    expect(listDoseSummaries(schedule, '2027-01-12', '2027-01-13')).toEqual([
      '01-12 08:00 1',
      '01-13 10:00 1',
    ]);
  });

  test('is now for a new quantity, and earlier doses keep theirs', () => {
    const earlyMorning = { date: '2027-01-12', time: '07:00' };

    const { schedule } = createEditedDraft(
      DAILY,
      editFirstDose({ quantityText: '2' }),
      earlyMorning,
    );

    expect(listDoseSummaries(schedule, '2027-01-11', '2027-01-12')).toEqual([
      '01-11 08:00 1',
      '01-12 08:00 2',
    ]);
  });

  test('follows the chosen editStart', () => {
    const { schedule } = createEditedDraft(DAILY, (values) =>
      editFirstDose({ time: '10:00' })({ ...values, editStart: 'now' }),
    );

    expect(listDoseSummaries(schedule, NOW.date)).toEqual(['01-12 08:00 1', '01-12 10:00 1']);
  });

  test('is now when the next dose moves to a today that had none', () => {
    const patch = createStep({ kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-01' });

    expect(createEditedDraft([patch], editDosing({ nextDoseDate: NOW.date })).editStart).toBe(
      'now',
    );
  });

  test('is the time of saving when the form stays open past midnight', () => {
    const values = editFirstDose({ quantityText: '2' })(getScheduleValues(DAILY, NOW));
    const nextMorning = { date: '2027-01-13', time: '09:00' };

    const { schedule } = createScheduleDraft(
      values,
      { schedule: DAILY, openedAt: NOW },
      nextMorning,
    );

    expect(listDoseSummaries(schedule, '2027-01-13', '2027-01-14')).toEqual([
      '01-13 08:00 1',
      '01-14 08:00 2',
    ]);
  });
});

describe('an edit of one value', () => {
  test('keeps a monthly anchor on the 31st when the next dose is February 28', () => {
    const monthly = createStep({
      kind: 'monthInterval',
      intervalMonths: 1,
      anchorDate: '2027-01-31',
    });
    const february = { date: '2027-02-10', time: '09:00' };

    const { schedule } = createEditedDraft(
      [monthly],
      editFirstDose({ quantityText: '2' }),
      february,
    );

    expect(listDoseSummaries(schedule, '2027-02-10', '2027-03-31')).toEqual([
      '02-28 08:00 2',
      '03-31 08:00 2',
    ]);
  });

  test('keeps the coming taper step and the last day', () => {
    const { schedule } = createEditedDraft(TAPER, editFirstDose({ quantityText: '5' }));

    expect(schedule.slice(-2)).toEqual(TAPER.slice(-2));
  });

  test('keeps a coming pause and applies after it', () => {
    const paused = createEditedDraft(DAILY, addDatedPause('2027-01-14', '2027-01-16')).schedule;

    const { schedule } = createEditedDraft(paused, editFirstDose({ quantityText: '2' }));

    expect(listDoseSummaries(schedule, '2027-01-13', '2027-01-16')).toEqual([
      '01-13 08:00 2',
      '01-16 08:00 2',
    ]);
  });

  test('writes nothing when the value is retyped in another notation', () => {
    expect(createEditedDraft(DAILY, editFirstDose({ quantityText: '1.0' })).kind).toBe('unchanged');
  });

  test('reports a stored change that starts at the same time as the edit', () => {
    const moved = createEditedDraft(DAILY, editFirstDose({ time: '10:00' })).schedule;

    expect(createEditedDraft(moved, editFirstDose({ time: '11:00' })).hasDiscardedChange).toBe(
      true,
    );
  });
});

describe('pauses and end dates', () => {
  test('a pause from January 12 to 15 resumes on January 16', () => {
    const dayBefore = { date: '2027-01-11', time: '09:00' };

    const { schedule } = createEditedDraft(
      DAILY,
      addDatedPause('2027-01-12', '2027-01-16'),
      dayBefore,
    );

    expect(listDoseSummaries(schedule, '2027-01-11', '2027-01-16')).toEqual([
      '01-11 08:00 1',
      '01-16 08:00 1',
    ]);
  });

  test('a taper step inside a pause applies when the pause ends', () => {
    const { schedule } = createEditedDraft(TAPER, addDatedPause('2027-01-13', '2027-01-17'));

    expect(listDoseSummaries(schedule, '2027-01-13', '2027-01-20')).toEqual(['01-17 08:00 3']);
  });

  test('a pause with no resume date reports the taper step that it discards', () => {
    expect(
      createEditedDraft(TAPER, (values) => addPause(values, NOW.date)).hasDiscardedChange,
    ).toBe(true);
  });

  test('a later last day does not end a pause', () => {
    const schedule = [...PAUSED, createStep({ kind: 'stopped', startDate: '2027-01-18' })];

    const draft = createEditedDraft(schedule, (values) => setLastDay(values, '2027-01-25'));

    expect(listDoseSummaries(draft.schedule, NOW.date, '2027-01-31')).toEqual([]);
  });

  test('a new quantity during a pause with no resume date is rejected, not lost', () => {
    expect(createEditedDraft(PAUSED, editFirstDose({ quantityText: '2' })).errors).toEqual({
      'dosing.start': expect.stringContaining('would never apply'),
    });
  });

  test('a last day in the past is rejected', () => {
    expect(createEditedDraft(DAILY, (values) => setLastDay(values, '2027-01-11')).errors).toEqual({
      end: 'Choose today or a later date.',
    });
  });

  test('a restart adds no dose earlier than now', () => {
    const stopped = [createStep(), createStep({ kind: 'stopped', startDate: '2027-01-05' })];

    const { schedule } = createEditedDraft(stopped, (values) => endSuspension(values, NOW.date));

    expect(listDoseSummaries(schedule, '2027-01-05', '2027-01-13')).toEqual(['01-13 08:00 1']);
  });
});
