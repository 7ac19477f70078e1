import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { openDevicePage } from '../../dev/server/openDevicePage';
import { extractPageTexts } from '../../dev/server/pdf';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../src/domain/limits';
import { createPacketPrintout } from '../../src/services/printoutPacket';
import {
  addPacketDocument,
  createPrintoutFixture,
  updateProfile,
} from '../support/printoutFixtures';
import { addFlaggedNotes, addMedications, fillProfile } from '../support/printoutSamples';
import { addRecord, createStep } from '../support/recordFixtures';
import { browser, chromiumPrinter, previewUrl } from './environment';
import { assertContainsAll, PAPER_SIZES, renderPageTexts } from './printoutRendering';

function renderPacket({ binderStore, device }, ...pageOptions) {
  return renderPageTexts(
    chromiumPrinter,
    binderStore,
    createPacketPrintout(binderStore, device),
    ...pageOptions,
  );
}

function createFilledFixture({ medicationCount, noteCount, sentenceCount }) {
  const fixture = createPrintoutFixture();
  fillProfile(fixture.binderStore);
  const medicationNames = addMedications(fixture.binderStore, medicationCount);
  const noteTexts = addFlaggedNotes(fixture.binderStore, noteCount, sentenceCount);
  return { ...fixture, expectedTexts: [...medicationNames, ...noteTexts] };
}

for (const [paperName, layout] of PAPER_SIZES) {
  test(`fits 15 medications, 4 allergies, 8 conditions, 3 contacts and 3 notes on one ${paperName} page`, async () => {
    const fixture = createFilledFixture({ medicationCount: 15, noteCount: 3, sentenceCount: 1 });

    const pageTexts = await renderPacket(fixture, layout);

    assert.equal(pageTexts.length, 1);
    assertContainsAll(pageTexts, fixture.expectedTexts);
  });

  test(`adds no page on ${paperName} at the scale of older WebKit`, async () => {
    const fixture = createFilledFixture({ medicationCount: 15, noteCount: 3, sentenceCount: 1 });
    addPacketDocument(fixture.binderStore);

    const pageTexts = await renderPacket(fixture, layout, 1.25);

    assert.equal(pageTexts.length, 2);
  });

  test(`prints all of 40 medications and 20 long notes on ${paperName}`, async () => {
    const fixture = createFilledFixture({ medicationCount: 40, noteCount: 20, sentenceCount: 12 });

    assertContainsAll(await renderPacket(fixture, layout), fixture.expectedTexts);
  });

  test(`numbers the pages behind a long summary on ${paperName}`, async () => {
    const fixture = createFilledFixture({ medicationCount: 40, noteCount: 20, sentenceCount: 12 });
    addPacketDocument(fixture.binderStore);

    const pageTexts = await renderPacket(fixture, layout);

    const pageCount = pageTexts.length;
    assertContainsAll(
      [pageTexts[0]],
      [`Page 1 of ${pageCount}. This summary continues on pages 2–${pageCount - 1}.`],
    );
    assertContainsAll(
      [pageTexts.at(-2)],
      [`Living will (page ${pageCount})`, `Page ${pageCount - 1} of ${pageCount}`],
    );
    assertContainsAll(
      [pageTexts.at(-1)],
      [`Margaret Ellis Born October 14, 1942 · Page ${pageCount} of ${pageCount}`],
    );
  });
}

test('keeps an attached page on one sheet with the longest name and title', async () => {
  const fixture = createPrintoutFixture();
  updateProfile(fixture.binderStore, { fullName: 'Wilhelmina'.repeat(MAX_NAME_LENGTH / 10) });
  addPacketDocument(fixture.binderStore, { title: 'W'.repeat(MAX_NAME_LENGTH) });

  const pageTexts = await renderPacket(fixture);

  assert.match(pageTexts.at(-1), new RegExp(`Page ${pageTexts.length} of ${pageTexts.length}`));
});

test('prints instructions of the maximum length without spaces in full', async () => {
  const fixture = createPrintoutFixture();
  addRecord(fixture.binderStore, 'medication', { instructions: 'Z'.repeat(MAX_NOTE_LENGTH) });

  const pageTexts = await renderPacket(fixture);

  assert.equal(pageTexts.join('').match(/Z/g).length, MAX_NOTE_LENGTH);
});

test('prints markup typed into any field as text', async () => {
  const fixture = createPrintoutFixture();
  const { binderStore } = fixture;
  const typedTexts = [];
  const createFields = (...fieldNames) =>
    Object.fromEntries(
      fieldNames.map((fieldName) => {
        typedTexts.push(`<i id="${typedTexts.length}">&amp;</td><!--`);
        return [fieldName, typedTexts.at(-1)];
      }),
    );
  updateProfile(binderStore, {
    ...createFields('fullName', 'sex', 'address', 'language', 'familyAlerts', 'preferredHospital'),
    ...createFields('usualMentalState', 'mobility', 'sensoryNotes'),
    codeStatus: { kind: 'other', ...createFields('note', 'orderLocation') },
  });
  addRecord(binderStore, 'medication', {
    ...createFields('name', 'route', 'purpose', 'instructions'),
    schedule: [createStep(createFields('strength'))],
  });
  addRecord(binderStore, 'allergy', createFields('substance', 'reaction'));
  addRecord(binderStore, 'condition', createFields('name'));
  addRecord(binderStore, 'insurance', createFields('carrier', 'memberNumber', 'groupNumber'));
  addRecord(binderStore, 'contact', {
    ...createFields('name', 'relationship', 'phone'),
    isEmergencyContact: true,
  });
  addRecord(binderStore, 'logEntry', { ...createFields('text'), hasFall: true });
  addRecord(binderStore, 'awayPeriod', createFields('note'));
  addPacketDocument(binderStore, createFields('title'));

  assertContainsAll(await renderPacket(fixture), typedTexts);
});

test('goes from a fresh install to the shared PDF', async () => {
  const page = await openDevicePage(browser, previewUrl, {
    parameters: { data: 'fresh' },
  });
  const clickButton = (name) => page.getByRole('button', { name }).last().click();
  const fillField = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  await clickButton('Continue with iCloud');
  await clickButton('Add binder');
  await fillField('What you call them', 'Dad');
  await fillField('What the family calls you', 'Sam');
  await clickButton('Save');
  await clickButton(/^Open binder/);
  await clickButton(/^Birth date: add/);
  await fillField('Full name', 'Walter Reyes');
  await clickButton('Add: Date of birth');
  await fillField('Date of birth', '1940-03-02');
  await clickButton('Save');
  await clickButton(/^Code status: add/);
  await page.getByRole('radio', { name: 'Full code' }).click();
  await clickButton('Save');
  await clickButton(/^Medications: add/);
  await fillField('Name', 'Lisinopril');
  await fillField('Strength', '10 mg');
  await fillField('Time', '09:00');
  await clickButton('Save');
  await clickButton(/^Documents: add/);
  await clickButton('Add a document');
  await clickButton(/^Scan with the camera/);
  await fillField('Title', 'Discharge notes');
  await page.getByRole('switch', { name: /^Include in the packet/ }).click();
  await clickButton('Save');
  await clickButton('Back to Today');
  await clickButton(/^Emergency packet/);

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(/^Share$/)]);

  const pageTexts = await extractPageTexts(await readFile(await download.path()));
  assert.equal(download.suggestedFilename(), 'Walter Reyes - Emergency packet - 2027-01-12.pdf');
  assert.equal(pageTexts.length, 2);
  assertContainsAll(
    [pageTexts[0]],
    [
      'Born March 2, 1940 (86)',
      'Full code',
      'Lisinopril 10 mg',
      'Daily, 9 AM',
      'Discharge notes (page 2)',
    ],
  );
  assertContainsAll([pageTexts[1]], ['Walter Reyes Born March 2, 1940 · Page 2 of 2']);
});
