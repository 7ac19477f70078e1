import { addRecord, createStep } from '../../test/support/recordFixtures';
import { createBinderFixture } from '../../test/support/storeFixtures';
import { listCurrentMedications, listStoppedMedications } from './medications';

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

  const entries = listStoppedMedications(binderStore, nowMs);

  expect(entries.map(({ medication }) => medication.name)).toEqual(['Warfarin']);
});
