import { createMedicationFixture, TODAY } from '../../test/support/doseFixtures';
import { getTimeArguments } from '../../test/support/printoutFixtures';
import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { readDoseChartContent } from './doseChartContent';

test('the chart has a row for each set of instructions, with only its own doses', () => {
  const { binderStore } = createMedicationFixture({
    instructions: 'Take 1',
    schedule: [
      createStep({ doseTimes: [createDoseTime('08:00', 2000)], instructions: 'Take 2' }),
      createStep({ startDate: '2027-01-13' }),
    ],
  });

  const { groups } = readDoseChartContent(binderStore, ...getTimeArguments(binderStore), TODAY);

  expect(groups[0].rows.map(({ details, cells }) => [details, cells[0], cells[1]])).toMatchObject([
    ['Take 2', { amount: '2\u00A0tablets' }, { kind: 'none' }],
    ['Take 1', { kind: 'none' }, { amount: '1\u00A0tablet' }],
  ]);
});
