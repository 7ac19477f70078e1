import { extractHtmlText, getTimeArguments } from '../../test/support/printoutFixtures';
import { addRecord, createDoseTime, createStep } from '../../test/support/recordFixtures';
import { createBinderFixture } from '../../test/support/storeFixtures';
import { readDoseChartContent } from './doseChartContent';
import { createDoseChartHtml } from './doseChartHtml';
import { DEFAULT_DENSITY } from './styles';

/** The chart runs from Tuesday, January 12, to Monday, January 18. */
function renderChartText(steps, doseEventFields = null, pageCount = 1) {
  const { binderStore } = createBinderFixture({ now: '2027-01-12 09:41' });
  const { id } = addRecord(binderStore, 'medication', {
    schedule: steps.map((step) => createStep(step)),
  });
  if (doseEventFields) {
    addRecord(binderStore, 'doseEvent', { medicationId: id, ...doseEventFields });
  }
  const content = readDoseChartContent(binderStore, ...getTimeArguments(binderStore), '2027-01-12');
  const { markup } = createDoseChartHtml(content, [], { density: DEFAULT_DENSITY, pageCount });
  return extractHtmlText(markup.replaceAll('<span class="checkbox">', '☐'));
}

test('has a box only on the day of a weekly dose', () => {
  const text = renderChartText([{ kind: 'weekdays', weekdays: [0] }]);

  expect(text).toContain(`Apixaban 5 mg ${'No dose '.repeat(5)}☐1 tablet No dose`);
});

test('names the time and the day in each row of a chart of several pages', () => {
  const text = renderChartText([{}], null, 2);

  expect(text).toContain('8 AM Apixaban 5 mg Tue Jan 12 ☐1 tablet Wed Jan 13 ☐1 tablet');
});

test('follows a taper to its last day', () => {
  const text = renderChartText([
    { doseTimes: [createDoseTime('08:00', 2000)] },
    { startDate: '2027-01-14' },
    { kind: 'stopped', startDate: '2027-01-17' },
  ]);

  expect(text).toContain(`${'☐2 tablets '.repeat(2)}${'☐1 tablet '.repeat(3)}No dose No dose`);
});

test('has a row for each strength', () => {
  const text = renderChartText([{}, { startDate: '2027-01-18', strength: '10 mg' }]);

  expect(text).toContain(`Apixaban 10 mg ${'No dose '.repeat(6)}☐1 tablet`);
});

test('has no box for a dose that was already given', () => {
  expect(renderChartText([{}], {})).toContain('Apixaban 5 mg Given 9:41 AM ☐1 tablet');
});

test('says when a dose was given at a time that is no longer scheduled', () => {
  const text = renderChartText([{ doseTimes: [createDoseTime('10:00')] }], { doseTime: '08:00' });

  expect(text).toContain('☐1 tablet A dose was given at 9:41 AM');
});

test('leaves a blank for the amount of a variable dose', () => {
  const text = renderChartText([
    { doseTimes: [{ time: '08:00', quantity: { kind: 'variable' } }] },
  ]);

  expect(text.match(/☐Amount: _+/g)).toHaveLength(7);
});

test('lists an as-needed medication without boxes', () => {
  const text = renderChartText([{ kind: 'asNeeded' }]);

  expect(text).toContain('Apixaban 5 mg 1 tablet · As needed');
  expect(text).not.toContain('☐');
});

test('shows an as-needed dose that was already given', () => {
  const text = renderChartText([{ kind: 'asNeeded' }], { doseTime: null });

  expect(text).toContain('As needed Given 9:41 AM');
});

test('has no dose on the days after an as-needed medication stops', () => {
  const text = renderChartText([
    { kind: 'asNeeded' },
    { kind: 'stopped', startDate: '2027-01-17' },
  ]);

  expect(text).toContain('Last day Jan 16 No dose No dose Write');
});

test('lists a paused medication as having no dose', () => {
  const text = renderChartText([{}, { kind: 'paused', startDate: '2027-01-10' }]);

  expect(text).toContain('No dose on these days Apixaban 5 mg Paused since Jan 10');
});
