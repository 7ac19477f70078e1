import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { getInstructionsAt, normalizeInstructions } from './medicationInstructions';

const doseTimes = [createDoseTime('08:00', 4000)];

/** Version 1.0.0 repeats the step in force without its instructions when its form adds a pause. */
const REPEATED_STEPS = [
  createStep({ doseTimes, instructions: 'Take 4' }),
  createStep({ doseTimes, startDate: '2027-01-12' }),
  createStep({ kind: 'paused', startDate: '2027-01-14' }),
  createStep({ doseTimes, startDate: '2027-01-15' }),
];
const MEDICATION = {
  instructions: 'Take 1',
  schedule: [...REPEATED_STEPS, createStep({ startDate: '2027-01-19' })],
};

test.each([
  ['2027-01-12', 'Take 4'],
  ['2027-01-15', 'Take 4'],
  ['2027-01-19', 'Take 1'],
])('on %s, a repeated dosing before a change reads "%s"', (date, expectedInstructions) => {
  expect(getInstructionsAt(MEDICATION, { date, time: '08:00' })).toBe(expectedInstructions);
});

test('a repeated last dosing has the medication’s instructions', () => {
  const medication = { instructions: 'Take four', schedule: REPEATED_STEPS };

  expect(getInstructionsAt(medication, { date: '2027-01-15', time: '08:00' })).toBe('Take four');
});

test('normalizing stores the instructions of a repeated dosing in its step', () => {
  expect(normalizeInstructions(MEDICATION).schedule[1].instructions).toBe('Take 4');
});
