import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { DISPLAY, NOW, replaceNoBreakSpaces } from '../../test/support/scheduleFixtures';
import { describeSchedulePreview } from './scheduleSentence';
import { describeSchedule, describeStep } from './scheduleText';

function createWeekdayDose(quantitiesThousandths, time = '18:00') {
  return { time, quantity: { kind: 'byWeekday', quantitiesThousandths } };
}

function getSummary(overrides, display = DISPLAY) {
  return replaceNoBreakSpaces(describeStep(createStep(overrides), display).summary);
}

function listNotes(schedule) {
  return describeSchedule(schedule, NOW, DISPLAY).notes.map(replaceNoBreakSpaces);
}

describe('describeStep', () => {
  test.each([
    [
      '1 tablet · Daily · 8 AM and 6 PM',
      { doseTimes: [createDoseTime('18:00'), createDoseTime('08:00')] },
    ],
    [
      '2 tablets at 8 AM, 1 tablet at 6 PM · Daily',
      { doseTimes: [createDoseTime('08:00', 2000), createDoseTime('18:00')] },
    ],
    ['0.5 mL · Daily · 8:30 AM', { unit: 'mL', doseTimes: [createDoseTime('08:30', 500)] }],
    ['1 tablet · Sundays only · 8 AM', { kind: 'weekdays', weekdays: [0] }],
    ['1 tablet · Mondays and Thursdays only · 8 AM', { kind: 'weekdays', weekdays: [4, 1] }],
    [
      '1 tablet Monday and Friday; half tablet other days · Daily · 6 PM',
      { doseTimes: [createWeekdayDose([500, 1000, 500, 500, 500, 1000, 500])] },
    ],
    [
      '1 tablet · Mondays only · 6 PM',
      { doseTimes: [createWeekdayDose([0, 1000, 0, 0, 0, 0, 0])] },
    ],
    [
      '8 AM (1 tablet), 6 PM (1 tablet Sunday; none other days) · Daily',
      { doseTimes: [createDoseTime('08:00'), createWeekdayDose([1000, 0, 0, 0, 0, 0, 0])] },
    ],
    [
      'Amount varies: see instructions · Daily · 8 AM',
      { unit: 'unit', doseTimes: [{ time: '08:00', quantity: { kind: 'variable' } }] },
    ],
    [
      '1 patch · Every 3 days · 8 AM',
      { kind: 'dayInterval', unit: 'patch', intervalDays: 3, anchorDate: '2027-01-01' },
    ],
    [
      '1 tablet · Every month · 8 AM',
      { kind: 'monthInterval', intervalMonths: 1, anchorDate: '2027-01-31' },
    ],
    ['1 tablet · As needed', { kind: 'asNeeded' }],
    ['Paused', { kind: 'paused' }],
  ])('formats the summary "%s"', (expected, overrides) => {
    expect(getSummary(overrides)).toBe(expected);
  });

  test('follows the 24-hour clock setting', () => {
    expect(getSummary({}, { ...DISPLAY, uses24HourClock: true })).toBe('1 tablet · Daily · 08:00');
  });

  test('does not report a step with a zero weekday quantity as daily', () => {
    const step = createStep({ doseTimes: [createWeekdayDose([0, 500, 500, 500, 500, 500, 500])] });

    expect(describeStep(step, DISPLAY).isDaily).toBe(false);
  });
});

describe('describeSchedule', () => {
  test('names the dates of a pause in force', () => {
    const schedule = [
      createStep(),
      createStep({ kind: 'paused', startDate: '2027-01-12' }),
      createStep({ startDate: '2027-01-16' }),
    ];

    expect(listNotes(schedule)).toEqual([
      'Paused since Jan 12',
      'Resumes Jan 16: 1 tablet · Daily · 8 AM',
    ]);
  });

  test('names the start of a schedule that has not started', () => {
    expect(listNotes([createStep({ startDate: '2027-01-20' })])).toEqual(['Starts Jan 20']);
  });

  test('lists a coming strength change and the last day', () => {
    const schedule = [
      createStep(),
      createStep({ startDate: '2027-01-14', strength: '2.5 mg' }),
      createStep({ kind: 'stopped', startDate: '2027-01-28' }),
    ];

    expect(listNotes(schedule)).toEqual([
      'From Jan 14: 2.5 mg strength · 1 tablet · Daily · 8 AM',
      'Last day Jan 27',
    ]);
  });

  test.each([
    ['Next dose Jan 13', { kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-01' }],
    [
      'Scheduled Jan 12, then Jan 15',
      { kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-09' },
    ],
    ['Next dose Feb 28', { kind: 'monthInterval', intervalMonths: 2, anchorDate: '2026-12-31' }],
  ])('notes "%s" for an interval', (expected, overrides) => {
    expect(listNotes([createStep(overrides)])).toEqual([expected]);
  });

  test('omits the next dose of a series that ends before it', () => {
    const schedule = [
      createStep({ kind: 'dayInterval', intervalDays: 7, anchorDate: '2027-01-11' }),
      createStep({ kind: 'stopped', startDate: '2027-01-15' }),
    ];

    expect(listNotes(schedule)).toEqual(['Last day Jan 14']);
  });
});

describe('describeSchedulePreview', () => {
  test('reads a weekly step as a sentence', () => {
    const schedule = [createStep({ kind: 'weekdays', weekdays: [0] })];

    const { sentence } = describeSchedulePreview(schedule, NOW, null, DISPLAY);

    expect(replaceNoBreakSpaces(sentence)).toBe('1 tablet, Sundays only at 8 AM.');
  });

  test('lists both doses when an edit that starts now repeats one today', () => {
    const schedule = [
      createStep(),
      createStep({
        startDate: NOW.date,
        startTime: NOW.time,
        doseTimes: [createDoseTime('10:00')],
      }),
    ];

    const { notes } = describeSchedulePreview(schedule, NOW, 'now', DISPLAY);

    expect(notes.map(replaceNoBreakSpaces)).toEqual([
      'Today: 1 tablet at 8 AM and 1 tablet at 10 AM',
    ]);
  });
});
