import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchChromium } from '../../dev/server/chromium';
import { createLogExportPrintout } from '../../src/print/logExport';
import {
  createDoseChartPrintout,
  createVisitSheetPrintout,
} from '../../src/services/printoutSheets';
import { createPrintoutFixture, getTimeArguments } from '../support/printoutFixtures';
import { addFlaggedNotes, addMedications } from '../support/printoutSamples';
import { addRecord } from '../support/recordFixtures';
import { assertContainsAll, PAPER_SIZES, renderPageTexts } from './printoutRendering';

let browser;
before(async () => (browser = await launchChromium()));
after(() => browser.close());

async function renderDoseChart(medicationCount, layout) {
  const { binderStore, device } = createPrintoutFixture();
  const names = addMedications(binderStore, medicationCount);
  const printout = createDoseChartPrintout(binderStore, device, '2027-01-12');
  return { names, pageTexts: await renderPageTexts(browser, binderStore, printout, layout) };
}

for (const [paperName, layout] of PAPER_SIZES) {
  test(`fits a dose chart of 6 medications on one ${paperName} page`, async () => {
    const { pageTexts } = await renderDoseChart(6, layout);

    assert.equal(pageTexts.length, 1);
  });

  test(`charts all of 40 medications on ${paperName}`, async () => {
    const { names, pageTexts } = await renderDoseChart(40, layout);

    assertContainsAll(pageTexts, [...names, `Page 1 of ${pageTexts.length}.`]);
  });
}

test('names the person and the days on every page of a long dose chart', async () => {
  const { pageTexts } = await renderDoseChart(40);

  assert.ok(pageTexts.length > 2);
  pageTexts.forEach((text) => assertContainsAll([text], ['Margaret Ellis', 'Wednesday Jan 13']));
});

test('prints every medication and flagged note on a long visit sheet', async () => {
  const { binderStore, device } = createPrintoutFixture();
  const expectedTexts = [
    ...addMedications(binderStore, 40),
    ...addFlaggedNotes(binderStore, 20, 12),
  ];
  const printout = createVisitSheetPrintout(
    binderStore,
    device,
    addRecord(binderStore, 'appointment'),
  );

  assertContainsAll(await renderPageTexts(browser, binderStore, printout), expectedTexts);
});

test('prints every note of a long log export', async () => {
  const { binderStore } = createPrintoutFixture();
  const noteTexts = addFlaggedNotes(binderStore, 250, 3);
  const [display] = getTimeArguments(binderStore);
  const range = { firstDate: '2026-01-01', lastDate: '2027-01-12' };
  const printout = createLogExportPrintout(binderStore, display, range);

  assertContainsAll(await renderPageTexts(browser, binderStore, printout), noteTexts);
});
