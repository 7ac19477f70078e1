import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { createLogExportPrintout } from '../../src/print/logExport';
import {
  createDoseChartPrintout,
  createVisitSheetPrintout,
} from '../../src/services/printoutSheets';
import { createPrintoutFixture, getTimeArguments } from '../support/printoutFixtures';
import { addFlaggedNotes, addMedications } from '../support/printoutSamples';
import { addRecord } from '../support/recordFixtures';
import { chromiumPrinter } from './environment';
import { assertContainsAll, PAPER_SIZES, renderPageTexts } from './printoutRendering';

async function renderDoseChart(medicationCount, layout) {
  const { binderStore, device } = createPrintoutFixture();
  const names = addMedications(binderStore, medicationCount);
  const printout = createDoseChartPrintout(binderStore, device, '2027-01-12');
  return {
    names,
    pageTexts: await renderPageTexts(chromiumPrinter, binderStore, printout, layout),
  };
}

for (const [paperName, layout] of PAPER_SIZES) {
  test(`fits a dose chart of 14 medications on one ${paperName} page`, async () => {
    const { pageTexts } = await renderDoseChart(14, layout);

    assert.equal(pageTexts.length, 1);
  });

  describe(`a dose chart of 40 medications on ${paperName}`, () => {
    let names, pageTexts;
    before(async () => ({ names, pageTexts } = await renderDoseChart(40, layout)));

    test('charts every medication', () => {
      assertContainsAll(pageTexts, [...names, `Page 1 of ${pageTexts.length}.`]);
    });

    test('names the person and the days on every page', () => {
      assert.ok(pageTexts.length > 2);
      pageTexts.forEach((text) => assertContainsAll([text], ['Margaret Ellis', 'Wed Jan 13']));
    });
  });
}

async function renderVisitSheet(medicationCount, noteCount, sentenceCount) {
  const { binderStore, device } = createPrintoutFixture();
  const expectedTexts = [
    ...addMedications(binderStore, medicationCount),
    ...addFlaggedNotes(binderStore, noteCount, sentenceCount),
  ];
  const appointment = addRecord(binderStore, 'appointment');
  const printout = createVisitSheetPrintout(binderStore, device, appointment);
  return {
    expectedTexts,
    pageTexts: await renderPageTexts(chromiumPrinter, binderStore, printout),
  };
}

async function renderLogExport() {
  const { binderStore } = createPrintoutFixture();
  const expectedTexts = addFlaggedNotes(binderStore, 250, 3);
  const [display] = getTimeArguments(binderStore);
  const range = { firstDate: '2026-01-01', lastDate: '2027-01-12' };
  const printout = createLogExportPrintout(binderStore, display, range);
  return {
    expectedTexts,
    pageTexts: await renderPageTexts(chromiumPrinter, binderStore, printout),
  };
}

test('fits a visit sheet of 7 medications and 3 flagged notes on one page', async () => {
  const { pageTexts } = await renderVisitSheet(7, 3, 1);

  assert.equal(pageTexts.length, 1);
});

for (const [printoutName, renderPrintout] of [
  ['visit sheet', () => renderVisitSheet(40, 20, 12)],
  ['log export', renderLogExport],
]) {
  describe(`a long ${printoutName}`, () => {
    let expectedTexts, pageTexts;
    before(async () => ({ expectedTexts, pageTexts } = await renderPrintout()));

    test('prints every entry', () => assertContainsAll(pageTexts, expectedTexts));

    test('names the person on every page', () => {
      assert.ok(pageTexts.length > 2);
      pageTexts.forEach((text) => assertContainsAll([text], ['Margaret Ellis']));
    });
  });
}
