import { extractHtmlText, getTimeArguments } from '../../test/support/printoutFixtures';
import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { createLogExportPrintout } from './logExport';

function createExportFixture(firstDate = '2027-01-01', lastDate = '2027-01-12') {
  const { binderStore, clock } = createBinderFixture({ now: '2027-04-01 09:00' });
  const [display] = getTimeArguments(binderStore);
  const printout = createLogExportPrintout(binderStore, display, { firstDate, lastDate });
  const progressFractions = [];
  const context = {
    renderer: { renderPdf: (document) => extractHtmlText(document.markup) },
    stampLines: [],
    reportProgress: (fraction) => progressFractions.push(fraction),
  };
  return {
    binderStore,
    clock,
    printout,
    progressFractions,
    addEntry: (dateTime, fields = {}) =>
      addRecord(binderStore, 'logEntry', { occurredAt: parseInstant(dateTime), ...fields }),
    renderText: () => printout.renderPdf(printout.readContent(), context),
  };
}

test('includes whole first and last days in the binder’s zone, across a clock change', async () => {
  const { addEntry, renderText } = createExportFixture('2027-03-13', '2027-03-14');
  addEntry('2027-03-12 23:59', { text: '[before]' });
  addEntry('2027-03-13 00:00', { text: '[first]' });
  addEntry('2027-03-14 23:59', { text: '[last]' });
  addEntry('2027-03-15 00:00', { text: '[after]' });

  expect((await renderText()).match(/\[\w+\]/g)).toEqual(['[first]', '[last]']);
});

test('prints the day, time, flags, text and author', async () => {
  const { addEntry, renderText } = createExportFixture();
  addEntry('2027-01-09 21:15', { text: '<b>Slipped', hasFall: true, painScore: 4 });

  expect(await renderText()).toContain(
    'Saturday, January 9, 2027 9:15 PM Fall, pain 4 of 10 <b>Slipped — Anna',
  );
});

test('prints each entry once when equal times span several chunks', async () => {
  const { addEntry, renderText } = createExportFixture();
  const texts = Array.from({ length: 250 }, (_, index) => `[${index}]`);
  texts.forEach((text) => addEntry('2027-01-09 12:00', { text }));

  expect((await renderText()).match(/\[\d+\]/g).sort()).toEqual(texts.sort());
});

test('reports progress after each chunk', async () => {
  const { addEntry, renderText, progressFractions } = createExportFixture();
  Array.from({ length: 200 }, () => addEntry('2027-01-09 12:00'));

  await renderText();

  expect(progressFractions).toEqual([0.4, 0.8]);
});

test('changes its content when an entry of the range is edited', () => {
  const { binderStore, clock, printout, addEntry } = createExportFixture();
  const { id } = addEntry('2027-01-09 12:00');
  const earlierContent = printout.readContent();
  clock.advanceBy(1000);

  updateRecord(binderStore, 'logEntry', id, { text: 'Corrected' });

  expect(printout.readContent()).not.toEqual(earlierContent);
});
