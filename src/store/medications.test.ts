import { addRecord, createStep } from '../../test/support/recordFixtures';
import { createBinderFixture } from '../../test/support/storeFixtures';
import { getMedicationGroups, listCurrentMedications } from './medications';

function createFixture() {
  const { binderStore, clock } = createBinderFixture();
  const addMedication = (name, ...schedule) =>
    addRecord(binderStore, 'medication', { name, schedule });
  addMedication('Warfarin', createStep(), createStep({ kind: 'stopped', startDate: '2027-01-05' }));
  addMedication('Metformin', createStep(), createStep({ kind: 'paused', startDate: '2027-01-05' }));
  addMedication('apixaban', createStep());
  addMedication('Acetaminophen', createStep({ kind: 'asNeeded' }));
  return { binderStore, nowMs: clock.getNow() };
}

test('lists scheduled, as-needed and paused medications as current, by name', () => {
  const { binderStore, nowMs } = createFixture();

  const entries = listCurrentMedications(binderStore, nowMs);

  expect(entries.map(({ medication, step }) => [medication.name, step.kind])).toEqual([
    ['Acetaminophen', 'asNeeded'],
    ['apixaban', 'daily'],
    ['Metformin', 'paused'],
  ]);
});

test('lists a stopped medication separately', () => {
  const { binderStore, nowMs } = createFixture();

  const { stopped } = getMedicationGroups(binderStore, nowMs);

  expect(stopped.map(({ name }) => name)).toEqual(['Warfarin']);
});
