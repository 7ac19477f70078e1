import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { listDoseSummaries, NOW } from '../../test/support/scheduleFixtures';
import { isStoppedAt } from './schedule';
import {
  applyScheduleEdit,
  listReplacedSteps,
  pauseSchedule,
  restartSchedule,
  stopSchedule,
} from './scheduleEdit';

const TAPER_STEP = createStep({
  startDate: '2027-01-14',
  doseTimes: [createDoseTime('08:00', 500)],
});
const FINAL_STOP = createStep({ kind: 'stopped', startDate: '2027-01-20' });
const TAPER = [createStep(), TAPER_STEP, FINAL_STOP];

test('stopSchedule keeps the earlier dose of today and removes every later one', () => {
  expect(listDoseSummaries(stopSchedule(TAPER, NOW), NOW.date, '2027-01-31')).toEqual([
    '01-12 08:00 1',
  ]);
});

test('stopSchedule stops a schedule that has not started', () => {
  expect(isStoppedAt(stopSchedule([TAPER_STEP], NOW), NOW)).toBe(true);
});

test('pauseSchedule keeps the final stop', () => {
  expect(pauseSchedule([createStep(), FINAL_STOP], NOW).at(-1)).toEqual(FINAL_STOP);
});

test('restartSchedule undoes a stop of the same minute', () => {
  expect(restartSchedule(stopSchedule([createStep()], NOW), NOW)).toEqual([createStep()]);
});

test('restartSchedule continues an interval from its anchorDate', () => {
  const schedule = [
    createStep({ kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-01' }),
    createStep({ kind: 'paused', startDate: '2027-01-05' }),
  ];

  expect(listDoseSummaries(restartSchedule(schedule, NOW), '2027-01-05', '2027-01-15')).toEqual([
    '01-13 08:00 1',
  ]);
});

test('restartSchedule keeps the coming changes', () => {
  const schedule = [
    createStep(),
    createStep({ kind: 'paused', startDate: '2027-01-05' }),
    TAPER_STEP,
    FINAL_STOP,
  ];

  expect(restartSchedule(schedule, NOW).slice(-2)).toEqual([TAPER_STEP, FINAL_STOP]);
});

test('listReplacedSteps lists the taper step that a stop removes', () => {
  expect(listReplacedSteps(TAPER, stopSchedule(TAPER, NOW), NOW)).toEqual([TAPER_STEP]);
});

test('applyScheduleEdit throws for a step that starts before the edit', () => {
  expect(() => applyScheduleEdit(TAPER, NOW, [createStep()])).toThrow(RangeError);
});
