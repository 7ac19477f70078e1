import { createStep } from '../../test/support/recordFixtures';
import {
  createEditedDraft,
  editDosing,
  editFirstDose,
  listDoseSummaries,
  NOW,
} from '../../test/support/scheduleFixtures';
import { addDoseTime, setQuantityKind, setUnit } from './scheduleDosingValues';
import {
  addLaterDosing,
  getMidnight,
  getScheduleValues,
  setDosing,
  setLastDay,
} from './scheduleValues';

const createNewDraft = (editValues) => createEditedDraft([], editValues);

describe('frequencies', () => {
  test('defaults to 1 tablet daily at 08:00 from the start of today', () => {
    const { schedule } = createNewDraft((values) => values);

    expect(schedule).toEqual([createStep({ startDate: NOW.date, strength: '' })]);
  });

  test.each([
    [
      'Monday and Thursday',
      { frequency: 'weekdays', weekdays: [1, 4], start: getMidnight('2027-01-11') },
      '2027-01-18',
      ['01-11', '01-14', '01-18'],
    ],
    [
      'every 2 days from January 29',
      { frequency: 'dayInterval', intervalText: '2', nextDoseDate: '2027-01-29' },
      '2027-02-03',
      ['01-29', '01-31', '02-02'],
    ],
    [
      'monthly from January 31',
      { frequency: 'monthInterval', intervalText: '1', nextDoseDate: '2027-01-31' },
      '2027-03-31',
      ['01-31', '02-28', '03-31'],
    ],
  ])('schedules %s', (_, changes, lastDate, expectedDates) => {
    const { schedule } = createNewDraft(editDosing(changes));

    expect(listDoseSummaries(schedule, '2027-01-01', lastDate)).toEqual(
      expectedDates.map((date) => `${date} 08:00 1`),
    );
  });

  test('stores a quantity for each weekday', () => {
    const weekdayQuantityTexts = ['½', '1', '.5', '.5', '.5', '1', '0'];

    const { schedule } = createNewDraft(
      editFirstDose({ quantityKind: 'byWeekday', weekdayQuantityTexts }),
    );

    expect(listDoseSummaries(schedule, '2027-01-14', '2027-01-17')).toEqual([
      '01-14 08:00 0.5',
      '01-15 08:00 1',
      '01-17 08:00 0.5',
    ]);
  });
});

describe('tapers', () => {
  function createTaperDraft(lastDay) {
    return createNewDraft((values) => {
      const createDosing = (date, quantityText) => ({
        ...editFirstDose({ quantityText })(values).dosing,
        start: getMidnight(date),
      });
      const laterDosings = [createDosing('2027-01-14', '3'), createDosing('2027-01-21', '2')];
      return setLastDay(
        { ...values, dosing: createDosing('2027-01-11', '4'), laterDosings },
        lastDay,
      );
    });
  }

  test('gives each step its days and nothing after the last day', () => {
    const { schedule } = createTaperDraft('2027-01-27');

    const quantities = listDoseSummaries(schedule, '2027-01-01', '2027-02-28').map((dose) =>
      dose.at(-1),
    );

    expect(quantities.join('')).toBe('444' + '3333333' + '2222222');
  });

  test('rejects a typed step that starts after the last day', () => {
    expect(createTaperDraft('2027-01-19').errors).toEqual({
      'laterDosings.1.start': expect.stringContaining('would never apply'),
    });
  });

  test('clears the quantity of an added step when its unit follows from mL to mg', () => {
    const initialValues = editDosing({ unit: 'mL' })(getScheduleValues([], NOW));
    const values = addLaterDosing(editFirstDose({ quantityText: '5' })(initialValues), NOW.date);

    const { laterDosings } = setDosing(values, setUnit(values.dosing, 'mg'));

    expect(laterDosings).toMatchObject([{ unit: 'mg', doses: [{ quantityText: '' }] }]);
  });

  test('applies a strength that is typed later to the added steps', () => {
    const values = addLaterDosing(getScheduleValues([], NOW), NOW.date);

    const { laterDosings } = setDosing(values, { ...values.dosing, strength: '10 mg' });

    expect(laterDosings[0].strength).toBe('10 mg');
  });
});

describe('quantities', () => {
  test.each([
    ['.5', 0.5],
    ['0,5', 0.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1,5', 1.5],
    ['1 1/2', 1.5],
  ])('reads %s as %d', (quantityText, expected) => {
    const { schedule } = createNewDraft(editFirstDose({ quantityText }));

    expect(listDoseSummaries(schedule, NOW.date)).toEqual([`01-12 08:00 ${expected}`]);
  });

  test('stores a variable injection in units', () => {
    const { schedule } = createNewDraft((values) => ({
      ...values,
      dosing: setQuantityKind(setUnit(values.dosing, 'injection'), 'variable'),
    }));

    expect(schedule[0].unit).toBe('unit');
  });

  test('stores a variable dose without its typed quantity', () => {
    const { schedule } = createNewDraft(editFirstDose({ quantityKind: 'variable' }));

    expect(schedule[0].doseTimes).toEqual([{ time: '08:00', quantity: { kind: 'variable' } }]);
  });

  test('keeps 1000.5 through a reopening and another edit', () => {
    const { schedule } = createNewDraft(editFirstDose({ quantityText: '1000.5' }));

    const draft = createEditedDraft(schedule, editDosing({ strength: '1 mg' }));

    expect(listDoseSummaries(draft.schedule, '2027-01-13')).toEqual(['01-13 08:00 1000.5']);
  });
});

test.each([
  [
    'an ambiguous quantity',
    editFirstDose({ quantityText: '1,000' }),
    'doses.0.quantity',
    /could mean 1000 or 1/,
  ],
  ['a zero quantity', editFirstDose({ quantityText: '0' }), 'doses.0.quantity', /greater than 0/],
  ['no weekday', editDosing({ frequency: 'weekdays' }), 'weekdays', /at least one day/],
  ['a long strength', editDosing({ strength: 'x'.repeat(201) }), 'strength', /^Use 200 characters/],
  [
    'an interval without a next dose',
    editDosing({ frequency: 'dayInterval', intervalText: '3' }),
    'nextDoseDate',
    /next dose is due/,
  ],
  [
    'a fractional interval',
    editDosing({ frequency: 'dayInterval', intervalText: '1.5', nextDoseDate: NOW.date }),
    'interval',
    /whole number/,
  ],
  [
    'a repeated time',
    (values) => editFirstDose({ time: '18:00' })({ ...values, dosing: addDoseTime(values.dosing) }),
    'doses.1.time',
    /already listed/,
  ],
  [
    'the default quantity in a measured unit',
    (values) => ({ ...values, dosing: setUnit(values.dosing, 'mL') }),
    'doses.0.quantity',
    /Enter an amount/,
  ],
])('rejects %s', (_, editValues, path, expectedMessage) => {
  expect(createNewDraft(editValues).errors).toEqual({
    [`dosing.${path}`]: expect.stringMatching(expectedMessage),
  });
});
