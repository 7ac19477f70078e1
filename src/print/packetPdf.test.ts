import { strFromU8 } from 'fflate';

import { FakePrinter } from '../../test/fakes/FakePrinter';
import {
  addFieldConflict,
  addPacketDocument,
  extractHtmlText,
  getTimeArguments,
  updateProfile,
} from '../../test/support/printoutFixtures';
import { addRecord } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { classifyRecord } from '../domain/records/classifyRecord';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import { readPacketContent } from './packetContent';
import { renderPacketPdf } from './packetPdf';
import { LETTER_LAYOUT } from './pageLayout';
import { PdfRenderer } from './PdfRenderer';
import { listStampLines } from './printoutHeader';

function createPacketFixture() {
  const { binderStore, clock, files } = createBinderFixture({ now: '2027-01-12 09:41' });
  const printer = new FakePrinter(files);
  const renderHtml = async () => {
    const [display, nowMs] = getTimeArguments(binderStore);
    const { uri } = await renderPacketPdf(readPacketContent(binderStore, display, nowMs), {
      renderer: new PdfRenderer({ clock, files, printer }, LETTER_LAYOUT),
      stampLines: listStampLines(binderStore, display),
    });
    return strFromU8(files.getBytes(uri));
  };
  const renderText = async () => extractHtmlText(await renderHtml());
  return { binderStore, files, printer, renderHtml, renderText };
}

function getFontSizePt(html) {
  return Number(/font: ([\d.]+)pt/.exec(html)[1]);
}

describe('content', () => {
  test.each([
    'Code status Not recorded',
    'Allergies None recorded',
    'Current medications None recorded',
    'Conditions None recorded',
    'Flagged in the last 7 days None recorded',
    'Emergency contacts None recorded',
    'Insurance and hospital None recorded',
  ])('an empty binder prints "%s"', async (expectedText) => {
    expect(await createPacketFixture().renderText()).toContain(expectedText);
  });

  test('distinguishes no known allergies from none recorded', async () => {
    const { binderStore, renderText } = createPacketFixture();
    updateProfile(binderStore, { hasNoKnownAllergies: true });

    expect(await renderText()).toContain('Allergies No known allergies');
  });

  test('lets any allergy override no known allergies', async () => {
    const { binderStore, renderText } = createPacketFixture();
    updateProfile(binderStore, { hasNoKnownAllergies: true });
    addRecord(binderStore, 'allergy');

    expect(await renderText()).toContain('Allergies Penicillin hives Current');
  });

  test.each([
    ['2027-01-05 09:41', true],
    ['2027-01-05 09:40', false],
    ['2027-01-12 09:50', true],
  ])('a flagged note of %s is listed: %s', async (dateTime, isListed) => {
    const { binderStore, renderText } = createPacketFixture();
    addRecord(binderStore, 'logEntry', { painScore: 0, occurredAt: parseInstant(dateTime) });

    expect((await renderText()).includes('Pain 0 of 10')).toBe(isListed);
  });

  test('prints both values of a code status conflict', async () => {
    const { binderStore, renderText } = createPacketFixture();
    const codeStatus = { kind: 'dnr', note: '', orderLocation: '' };
    updateProfile(binderStore, { codeStatus });
    addFieldConflict(binderStore, binderStore.profile, 'codeStatus', {
      ...codeStatus,
      kind: 'full',
    });

    expect(await renderText()).toContain(
      'DNR: do not resuscitate Two versions, not settled. David entered: Full code',
    );
  });

  test('states a hospital stay', async () => {
    const { binderStore, renderText } = createPacketFixture();
    addRecord(binderStore, 'awayPeriod', { startsAt: parseInstant('2027-01-10 14:00') });

    expect(await renderText()).toContain('In hospital since Jan 10, 2:00 PM');
  });

  test('states when the binder last synced', async () => {
    const { binderStore, renderText } = createPacketFixture();
    const lastSyncedAt = parseInstant('2027-01-11 21:40');
    binderStore.localValues.set(SYNC_PROGRESS_KEY, { lastSyncedAt, isFirstDownloadPending: false });

    expect(await renderText()).toContain('Last synced Jan 11, 2027, 9:40 PM');
  });

  test('forbids scripts and remote resources', async () => {
    expect(await createPacketFixture().renderHtml()).toContain(
      `content="default-src 'none'; img-src data:;`,
    );
  });
});

describe('incomplete packet', () => {
  test('states an unfinished first download', async () => {
    const { binderStore, renderText } = createPacketFixture();
    binderStore.localValues.set(SYNC_PROGRESS_KEY, {
      lastSyncedAt: null,
      isFirstDownloadPending: true,
    });

    expect(await renderText()).toContain('Incomplete: The binder had not finished downloading');
  });

  test('states an unreadable record', async () => {
    const { binderStore, renderText } = createPacketFixture();
    const record = { ...addRecord(binderStore, 'allergy'), substance: 7 };
    const row = binderStore.table.findRow(record.id);
    binderStore.table.putRow({ ...row, json: JSON.stringify(record) }, classifyRecord(record), row);

    expect(await renderText()).toContain('1 item in the binder could not be read');
  });

  test('states pages whose records have not arrived', async () => {
    const { binderStore, renderText } = createPacketFixture();
    addPacketDocument(binderStore, { pageCount: 3 });

    expect(await renderText()).toContain('Living will: 2 of 3 pages not downloaded yet');
  });

  test('states a page whose asset has not arrived', async () => {
    const { binderStore, renderText } = createPacketFixture();
    const [page] = addPacketDocument(binderStore).pages;
    const row = binderStore.table.findRow(page.id);
    binderStore.table.putRow({ ...row, assetState: 'missing' }, classifyRecord(page), row);

    expect(await renderText()).toContain('Living will: 1 of 1 page not downloaded yet');
  });

  test('still renders when the file of a page is lost', async () => {
    const { binderStore, files, renderText } = createPacketFixture();
    const [page] = addPacketDocument(binderStore).pages;
    await files.delete(binderStore.getAssetUri(page.id));

    expect(await renderText()).toContain('Living will (not included)');
  });
});

describe('pagination', () => {
  test('orders documents by packetOrder', async () => {
    const { binderStore, renderText } = createPacketFixture();
    addPacketDocument(binderStore, { title: 'Card', packetOrder: 2 });
    addPacketDocument(binderStore, { title: 'Will', packetOrder: 1 });

    expect(await renderText()).toContain('Will (page 2) · Card (page 3)');
  });

  test('uses the largest font size that fits one page', async () => {
    const { printer, renderHtml } = createPacketFixture();
    printer.countPages = (html) => (getFontSizePt(html) > 9 ? 2 : 1);

    expect(getFontSizePt(await renderHtml())).toBe(9);
  });

  test('uses no font size below 8.5 pt', async () => {
    const { printer, renderHtml } = createPacketFixture();
    printer.countPages = () => 2;

    expect(getFontSizePt(await renderHtml())).toBe(8.5);
  });

  test.each([
    [2, undefined],
    [3, { personName: 'Margaret Ellis', details: 'Birth date not recorded' }],
  ])(
    'gives a packet with a summary of %i pages the footer %j',
    async (pageCount, expectedFooter) => {
      const { binderStore, printer, renderHtml } = createPacketFixture();
      addPacketDocument(binderStore);
      printer.countPages = () => pageCount;

      await renderHtml();

      expect(printer.renderRequests.at(-1).footer).toEqual(expectedFooter);
    },
  );

  test('counts a page that the continuation notice adds', async () => {
    const { binderStore, printer, renderText } = createPacketFixture();
    addPacketDocument(binderStore);
    printer.countPages = (html) => (html.includes('continues on') ? 3 : 2);

    expect(await renderText()).toMatch(
      /continues on pages 2–3.*Living will \(page 4\).*Page 4 of 4/,
    );
  });
});
