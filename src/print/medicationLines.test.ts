import {
  addFieldConflict,
  extractHtmlText,
  getTimeArguments,
} from '../../test/support/printoutFixtures';
import { addRecord, createStep } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { readMedicationList } from './medicationLines';
import { createMedicationSection } from './medicationSection';

function createMedicationFixture(steps, fields = {}) {
  const { binderStore } = createBinderFixture({ now: '2027-01-12 09:41' });
  const schedule = steps.map((step) => createStep(step));
  const medication = addRecord(binderStore, 'medication', { schedule, ...fields });
  const readList = () => readMedicationList(binderStore, ...getTimeArguments(binderStore));
  return {
    binderStore,
    medication,
    readList,
    getText: () => extractHtmlText(createMedicationSection(readList()).markup),
    addDose: (doseFields) =>
      addRecord(binderStore, 'doseEvent', { medicationId: medication.id, ...doseFields }),
  };
}

const STOP_STEP = { kind: 'stopped', startDate: '2027-01-10' };
const VARIABLE_STEP = {
  unit: 'unit',
  doseTimes: [{ time: '08:00', quantity: { kind: 'variable' } }],
};

test('lists scheduled and as-needed medications, and omits stopped ones', () => {
  const { binderStore, readList } = createMedicationFixture([{}]);
  const addMedication = (name, steps) =>
    addRecord(binderStore, 'medication', { name, schedule: steps.map((step) => createStep(step)) });
  addMedication('Ibuprofen', [{ kind: 'asNeeded' }]);
  addMedication('Warfarin', [{}, STOP_STEP]);

  expect(readList().lines.map(({ name }) => name.split(' ')[0])).toEqual(['Apixaban', 'Ibuprofen']);
});

test('spells out the weekdays', () => {
  const { getText } = createMedicationFixture([{ kind: 'weekdays', weekdays: [1, 4] }]);

  expect(getText()).toContain('Mondays and Thursdays only, 8 AM');
});

test('spells out amounts that differ by weekday in one row', () => {
  const quantity = {
    kind: 'byWeekday',
    quantitiesThousandths: [500, 1000, 500, 500, 500, 1000, 500],
  };
  const { getText } = createMedicationFixture([{ doseTimes: [{ time: '18:00', quantity }] }]);

  expect(getText()).toContain('Apixaban 5 mg 1 tablet Monday and Friday; half tablet other days');
});

test('prints the instructions of a variable dose, and no fixed amount', () => {
  const instructions = 'Use the scale on the refrigerator before each meal.';
  const { getText } = createMedicationFixture([VARIABLE_STEP], { instructions });

  expect(getText()).toContain(instructions);
  expect(getText()).not.toMatch(/\d units?/);
});

test('states a pause and when it ends', () => {
  const { getText } = createMedicationFixture([
    {},
    { kind: 'paused', startDate: '2027-01-12' },
    { startDate: '2027-01-16' },
  ]);

  expect(getText()).toContain('Paused since Jan 12. Resumes Jan 16');
});

test('states a coming change', () => {
  const { getText } = createMedicationFixture([{}, { startDate: '2027-01-14', strength: '10 mg' }]);

  expect(getText()).toContain('From Jan 14: 10 mg strength');
});

test('marks a medication that has not started', () => {
  const { getText } = createMedicationFixture([{ startDate: '2027-01-20' }]);

  expect(getText()).toMatch(/Not started yet.*Starts Jan 20/);
});

describe('last recorded dose', () => {
  test('ignores a later skip', () => {
    const { addDose, getText } = createMedicationFixture([{}]);
    addDose({ doseDate: '2027-01-11', givenAt: parseInstant('2027-01-11 08:04') });
    addDose({ status: 'skipped' });

    expect(getText()).toContain('Jan 11, 8:04 AM');
  });

  test.each([
    ['a variable dose', VARIABLE_STEP, { unit: 'unit', quantityThousandths: 4000 }, '4 units'],
    ['an as-needed dose', { kind: 'asNeeded' }, { doseTime: null }, '1 tablet'],
    ['a dose of another strength', {}, { strength: '10 mg' }, '1 tablet (10 mg)'],
  ])('has the amount of %s', (_, step, doseFields, expectedAmount) => {
    const { addDose, getText } = createMedicationFixture([step]);
    addDose(doseFields);

    expect(getText()).toContain(`Jan 12, 9:41 AM ${expectedAmount}`);
  });
});

describe('conflict', () => {
  test('prints both values, also when the winning value is a stop', () => {
    const { binderStore, medication, getText } = createMedicationFixture([{}, STOP_STEP]);

    addFieldConflict(binderStore, medication, 'schedule', [createStep({ strength: '10 mg' })]);

    expect(getText()).toContain('The binder shows: Stopped Jan 10. David entered: 10 mg');
  });

  test('is still stated when the losing value is unreadable', () => {
    const { binderStore, medication, getText } = createMedicationFixture([{}]);

    addFieldConflict(binderStore, medication, 'schedule', [{ kind: 'hourly' }]);

    expect(getText()).toContain('David entered: a version that could not be read');
  });

  test('prints both sets of instructions', () => {
    const { binderStore, medication, getText } = createMedicationFixture([{}], {
      instructions: 'Take 1',
    });

    addFieldConflict(binderStore, medication, 'instructions', 'Take 2');

    expect(getText()).toContain('The binder shows: “Take 1”. David entered: “Take 2”.');
  });

  test('states a deletion that lost to an edit', () => {
    const { binderStore, medication, getText } = createMedicationFixture([{}]);

    addFieldConflict(binderStore, medication, 'deletedAt', medication.createdAt);

    expect(getText()).toContain('David deleted it.');
  });

  test('prints each schedule with its own instructions', () => {
    const { binderStore, medication, getText } = createMedicationFixture([{}], {
      instructions: 'Take 1',
    });

    addFieldConflict(binderStore, medication, 'schedule', [createStep({ instructions: 'Take 2' })]);

    expect(getText()).toMatch(/The binder shows: .*Take 1\. David entered: .*Take 2/);
  });

  test('is omitted once it is settled', () => {
    const { binderStore, medication, readList } = createMedicationFixture([{}]);
    const { id } = addFieldConflict(binderStore, medication, 'schedule', [createStep(STOP_STEP)]);

    binderStore.write((writer) => writer.deleteRecord('fieldConflict', id));

    expect(readList().conflicts).toEqual([]);
  });
});

test('does not print a recorded interval dose as due', () => {
  const { getText, addDose } = createMedicationFixture([
    { kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-12' },
  ]);

  addDose();

  expect(getText()).toContain('Next dose Jan 15');
});

test('prints the current instructions with the dose, and later ones with their date', () => {
  const { getText } = createMedicationFixture(
    [{ instructions: 'Take 1' }, { startDate: '2027-01-13', strength: '10 mg' }],
    { instructions: 'Take the blue one' },
  );

  expect(getText()).toMatch(/1 tablet\. Take 1 .*Instructions from Jan 13: Take the blue one/);
});
