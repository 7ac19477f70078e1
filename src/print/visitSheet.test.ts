import { extractHtmlText, getTimeArguments } from '../../test/support/printoutFixtures';
import { addRecord, createStep } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { DEFAULT_DENSITY } from './styles';
import { readVisitSheetContent } from './visitSheetContent';
import { createVisitSheetHtml } from './visitSheetHtml';

function createVisitFixture({ hasEarlierVisit = true } = {}) {
  const { binderStore } = createBinderFixture({ now: '2027-01-12 09:41' });
  const provider = addRecord(binderStore, 'contact');
  const addAppointment = (dateTime, providerId = provider.id) =>
    addRecord(binderStore, 'appointment', { providerId, startsAt: parseInstant(dateTime) });
  if (hasEarlierVisit) addAppointment('2027-01-05 10:00');
  const appointment = addAppointment('2027-01-20 10:00');
  const readContent = () =>
    readVisitSheetContent(binderStore, ...getTimeArguments(binderStore), appointment);
  return {
    binderStore,
    addAppointment,
    readContent,
    addMedication: (steps) =>
      addRecord(binderStore, 'medication', { schedule: steps.map((step) => createStep(step)) }),
    renderText: () =>
      extractHtmlText(
        createVisitSheetHtml(readContent(), [], { density: DEFAULT_DENSITY, pageCount: 1 }).markup,
      ),
  };
}

test('counts from the last visit that took place with the same provider', () => {
  const { binderStore, addAppointment, readContent } = createVisitFixture();
  addAppointment('2027-01-08 10:00', addRecord(binderStore, 'contact').id);
  addAppointment('2027-01-15 10:00');

  expect(readContent().periodText).toBe('since the last visit, Jan 5, 2027');
});

test('covers 90 days for a first visit', () => {
  const { readContent } = createVisitFixture({ hasEarlierVisit: false });

  expect(readContent().periodText).toBe('in the last 90 days');
});

test('lists only the notes flagged since the last visit', () => {
  const { binderStore, readContent } = createVisitFixture();
  const addEntry = (text, dateTime, hasFall) =>
    addRecord(binderStore, 'logEntry', { text, hasFall, occurredAt: parseInstant(dateTime) });
  addEntry('Earlier fall', '2027-01-04 12:00', true);
  addEntry('Later fall', '2027-01-06 12:00', true);
  addEntry('Routine note', '2027-01-07 12:00', false);

  expect(readContent().flaggedNotes.map(({ text }) => text)).toEqual(['Later fall']);
});

test('prints a dose change with the dose that it replaced', () => {
  const { addMedication, renderText } = createVisitFixture();
  addMedication([{}, { startDate: '2027-01-07', strength: '2.5 mg' }]);

  expect(renderText()).toMatch(/Jan 7 Apixaban Changed to 2.5 mg.*Before: 5 mg/);
});

test('lists a stop, but neither earlier nor coming changes', () => {
  const { addMedication, readContent } = createVisitFixture();
  addMedication([{}, { kind: 'stopped', startDate: '2027-01-08' }, { startDate: '2027-02-01' }]);

  expect(readContent().medicationChanges).toEqual([
    { date: 'Jan 8', name: 'Apixaban', text: 'Stopped' },
  ]);
});
