import { createMedicationFixture, recordDoseAt, TODAY } from '../../test/support/doseFixtures';
import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { DISPLAY, NOW, replaceNoBreakSpaces } from '../../test/support/scheduleFixtures';
import { describeMedication } from './medicationText';

function getNextDoseNote(times, recordedTimes) {
  const doseTimes = times.map((time) => createDoseTime(time));
  const step = createStep({ kind: 'dayInterval', intervalDays: 3, anchorDate: TODAY, doseTimes });
  const fixture = createMedicationFixture({ schedule: [step] });
  recordedTimes.forEach((time) => recordDoseAt(fixture, `${TODAY} ${time}`));
  const text = describeMedication(fixture.binderStore, fixture.medication, NOW, DISPLAY);
  return replaceNoBreakSpaces(text.nextDoseNote);
}

test('says that today’s open interval dose is due', () => {
  expect(getNextDoseNote(['08:00'], [])).toBe('Due Jan 12, then Jan 15');
});

test('names the following date once today’s dose is recorded', () => {
  expect(getNextDoseNote(['08:00'], ['08:00'])).toBe('Next dose Jan 15');
});

test('says that a dose is due while one of today’s two is open', () => {
  expect(getNextDoseNote(['08:00', '18:00'], ['08:00'])).toBe('Due Jan 12, then Jan 15');
});
