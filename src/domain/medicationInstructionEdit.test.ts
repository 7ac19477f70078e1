import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { editFirstDose, NOW } from '../../test/support/scheduleFixtures';
import {
  applyInstructionEdit,
  getInstructionErrors,
  getInstructionValues,
  isDosingEdited,
} from './medicationInstructionEdit';
import { getInstructionsAt } from './medicationInstructions';
import { createScheduleDraft } from './scheduleDraft';
import { pauseSchedule, restartSchedule } from './scheduleEdit';
import { addLaterDosing, getScheduleValues } from './scheduleValues';

const TWO_TABLET_STEP = createStep({ doseTimes: [createDoseTime('08:00', 2000)] });
const MEDICATION = { instructions: 'Take 2', schedule: [TWO_TABLET_STEP] };
const PENDING_MEDICATION = {
  instructions: 'Take 1',
  schedule: [
    { ...TWO_TABLET_STEP, instructions: 'Take 2' },
    createStep({ startDate: '2027-01-13' }),
  ],
};

function openValues(medication) {
  return getInstructionValues(medication, getScheduleValues(medication.schedule, NOW), NOW);
}

function saveEdit(stored, instructions, editSchedule = (schedule) => schedule) {
  const values = { instructions, schedule: editSchedule(openValues(stored).schedule) };
  const draft = createScheduleDraft(values.schedule, { ...stored, openedAt: NOW }, NOW);
  const isCorrection = !isDosingEdited(values.schedule, stored.schedule, NOW);
  const { schedule = stored.schedule, editStart = null } = draft;
  const opened = { openedAt: NOW, openedInstructions: getInstructionsAt(stored, NOW) };
  return applyInstructionEdit(
    { values, schedule, editStart, stored, isCorrection, ...opened },
    NOW,
  );
}

/** For yesterday, this evening and tomorrow. */
function listInstructions(medication) {
  return ['2027-01-11', '2027-01-12', '2027-01-13'].map((date) =>
    getInstructionsAt(medication, { date, time: '18:00' }),
  );
}

function editLaterDosing(changes) {
  return (values) => ({ ...values, laterDosings: [{ ...values.laterDosings[0], ...changes }] });
}

test.each([
  ['now', ['Take 2', 'Take 1', 'Take 1']],
  ['tomorrow', ['Take 2', 'Take 2', 'Take 1']],
])('instructions start with a dose edit that starts %s', (editStart, expectedInstructions) => {
  const saved = saveEdit(MEDICATION, 'Take 1', (values) =>
    editFirstDose({ quantityText: '1' })({ ...values, editStart }),
  );

  expect(listInstructions(saved)).toEqual(expectedInstructions);
});

test('an edit of only the instructions leaves the schedule unchanged', () => {
  expect(saveEdit(MEDICATION, 'With food')).toEqual({ ...MEDICATION, instructions: 'With food' });
});

describe('with a change that starts tomorrow', () => {
  test('the form shows each dosing with its own instructions', () => {
    expect(openValues(PENDING_MEDICATION)).toMatchObject({
      instructions: 'Take 2',
      schedule: { laterDosings: [{ instructions: 'Take 1' }] },
    });
  });

  test('a correction of the current instructions keeps the later ones', () => {
    const saved = saveEdit(PENDING_MEDICATION, 'Take two');

    expect(listInstructions(saved)).toEqual(['Take two', 'Take two', 'Take 1']);
  });

  test('a correction of the later instructions keeps the current ones', () => {
    const saved = saveEdit(PENDING_MEDICATION, 'Take 2', editLaterDosing({ instructions: 'One' }));

    expect(listInstructions(saved)).toEqual(['Take 2', 'Take 2', 'One']);
  });

  test('postponing the change postpones its instructions', () => {
    const start = { date: '2027-01-20', time: '00:00' };

    const saved = saveEdit(PENDING_MEDICATION, 'Take 2', editLaterDosing({ start }));

    expect(listInstructions(saved)).toEqual(['Take 2', 'Take 2', 'Take 2']);
  });

  test('removing the change removes its instructions', () => {
    const saved = saveEdit(PENDING_MEDICATION, 'Take 2', (values) => ({
      ...values,
      laterDosings: [],
    }));

    expect(saved).toEqual(MEDICATION);
  });

  test('a pause that discards the change resumes with the earlier instructions', () => {
    const resumedAt = { date: '2027-01-13', time: '07:00' };

    const schedule = restartSchedule(pauseSchedule(PENDING_MEDICATION.schedule, NOW), resumedAt);

    expect(getInstructionsAt({ ...PENDING_MEDICATION, schedule }, resumedAt)).toBe('Take 2');
  });
});

describe('the instructions of a later dosing', () => {
  function getLaterError(changes) {
    const values = openValues(MEDICATION);
    const schedule = editLaterDosing(changes)(addLaterDosing(values.schedule, NOW.date));
    return getInstructionErrors({ ...values, schedule })['laterDosings.0.instructions'];
  }

  test('are rejected when the dosing repeats the one before it', () => {
    expect(getLaterError({ instructions: 'With food' })).toMatch(/same dose as before/);
  });

  test('are required for a variable amount', () => {
    const doses = [{ time: '08:00', quantityKind: 'variable' }];

    expect(getLaterError({ instructions: ' ', doses })).toMatch(/write how much to give/);
  });

  test('have the length limit of a note', () => {
    const changes = { instructions: 'x'.repeat(10_001), strength: '10 mg' };

    expect(getLaterError(changes)).toMatch(/10,000 characters or fewer/);
  });
});
