import { createMedicationFixture, TODAY } from '../../test/support/doseFixtures';
import { createStep } from '../../test/support/recordFixtures';
import { isStoppedAt } from '../domain/schedule';
import { changeTimeZone } from './timeZone';

test('keeps a medication stopped when the time zone moves west', () => {
  const stop = createStep({ kind: 'stopped', startDate: TODAY, startTime: '18:20' });
  const { binderStore, medication } = createMedicationFixture({
    now: `${TODAY} 18:25`,
    schedule: [createStep(), stop],
  });

  changeTimeZone(binderStore, 'America/Los_Angeles');

  const { schedule } = binderStore.findRecord('medication', medication.id);
  expect(isStoppedAt(schedule, { date: TODAY, time: '15:25' })).toBe(true);
});
