import { FakeImages } from '../../test/fakes/FakeImages';
import { createFileBytes } from '../../test/support/documentFixtures';
import { createBinderFixture, setRole } from '../../test/support/storeFixtures';
import { listDocumentPages, listDocuments } from '../store/documents';
import { deleteAbandonedDrafts, DocumentDraft } from './DocumentDraft';

const FIELDS = { title: 'Living will', category: 'advanceDirective', isInPacket: false };

function createDraftFixture() {
  const fixture = createBinderFixture();
  const { files } = fixture;
  const images = new FakeImages(files);
  const draft = new DocumentDraft({ ...fixture, images });
  const addFile = (bytes, overrides = {}) =>
    draft.addFile({
      uri: files.createTemporaryFile(bytes, 'pdf'),
      name: 'scan.pdf',
      byteCount: bytes.length,
      ...overrides,
    });
  const addPdf = (pageCount) => {
    images.pdfInspection = { kind: 'readable', pageCount };
    return addFile(createFileBytes('pdf'));
  };
  const listFileUris = () => [...files.contents.keys()];
  return { ...fixture, images, draft, addFile, addPdf, listFileUris };
}

/** Runs `callback` before the page at `pageIndex` is rasterized. */
function interceptPage(images, pageIndex, callback) {
  const rasterizePdfPage = images.rasterizePdfPage.bind(images);
  images.rasterizePdfPage = async (uri, currentIndex) => {
    if (currentIndex === pageIndex) callback();
    return rasterizePdfPage(uri);
  };
}

function setEncodedByteCounts({ images, files }, byteCounts) {
  images.encodeJpeg = async () => ({
    uri: files.createTemporaryFile(new Uint8Array(byteCounts.shift()), 'jpg'),
    widthPx: 1700,
    heightPx: 2200,
  });
}

describe('import', () => {
  test.each(['jpeg', 'png', 'heic'])('reads a %s named .pdf as one image', async (format) => {
    const { images, draft, addFile } = createDraftFixture();
    images.pdfInspection = { kind: 'damaged' };

    await addFile(createFileBytes(format));

    expect(draft.state.pages).toHaveLength(1);
  });

  test('reads a PDF whose signature follows other bytes', async () => {
    const { addFile } = createDraftFixture();

    expect(await addFile(Buffer.from('\uFEFF\r\n%PDF-1.4'))).toBe(true);
  });

  test.each([
    ['empty', new Uint8Array(), {}],
    ['unsupported', Buffer.from('<!doctype html>'), {}],
    ['unsupported', Buffer.from('PK\x03\x04 scan.pdf%PDF-1.7'), {}],
    ['oversized', createFileBytes('pdf'), { byteCount: 100_000_001 }],
  ])('refuses an %s file and keeps no file', async (kind, bytes, overrides) => {
    const { draft, addFile, listFileUris } = createDraftFixture();

    await addFile(bytes, overrides);

    expect(draft.state.failure).toEqual({ kind });
    expect(listFileUris()).toEqual([]);
  });

  test.each(['locked', 'damaged'])('refuses a %s PDF and keeps no file', async (kind) => {
    const { images, draft, addFile, listFileUris } = createDraftFixture();
    images.pdfInspection = { kind };

    await addFile(createFileBytes('pdf'));

    expect(draft.state.failure).toEqual({ kind });
    expect(listFileUris()).toEqual([]);
  });

  test('counts earlier pages toward the page limit', async () => {
    const { draft, addPdf } = createDraftFixture();
    await addPdf(50);

    await addPdf(1);

    expect(draft.state.failure).toEqual({ kind: 'tooManyPages', pageCount: 51 });
  });

  test('keeps only the earlier pages when the disk fills during a PDF', async () => {
    const { images, files, draft, addPdf, listFileUris } = createDraftFixture();
    await addPdf(1);
    interceptPage(images, 2, () => (files.isDiskFull = true));

    await addPdf(4);

    expect(draft.state.failure).toEqual({ kind: 'diskFull' });
    expect(listFileUris()).toEqual([draft.state.pages[0].uri]);
  });

  test('keeps no page of a canceled PDF', async () => {
    const { images, draft, addPdf, listFileUris } = createDraftFixture();
    interceptPage(images, 1, () => draft.cancelImport());

    await addPdf(4);

    expect(draft.state).toEqual({ pages: [], progress: null, failure: null });
    expect(listFileUris()).toEqual([]);
  });

  test('reports the page that is being rasterized', async () => {
    const { images, draft, addPdf } = createDraftFixture();
    let progress;
    interceptPage(images, 2, () => (progress = draft.state.progress));

    await addPdf(4);

    expect(progress).toEqual({ pageIndex: 2, pageCount: 4 });
  });

  test.each([
    [[900_000, 380_000], 380_000],
    [[5_000_000, 4_000_000, 2_000_001, 900_000], 900_000],
  ])('keeps only the first acceptable of the encodings %j', async (byteCounts, expectedCount) => {
    const fixture = createDraftFixture();
    setEncodedByteCounts(fixture, [...byteCounts]);

    await fixture.addFile(createFileBytes('jpeg'));

    const storedCounts = fixture.listFileUris().map((uri) => fixture.files.getByteCount(uri));
    expect(storedCounts).toEqual([expectedCount]);
  });

  test('refuses a page that no encoding brings under 2 MB', async () => {
    const fixture = createDraftFixture();
    setEncodedByteCounts(fixture, Array(4).fill(2_000_001));

    await fixture.addFile(createFileBytes('jpeg'));

    expect(fixture.draft.state.failure).toEqual({ kind: 'oversized' });
  });
});

describe('save and cleanup', () => {
  test('leaves only the files of the saved pages, in order', async () => {
    const { binderStore, draft, addPdf, listFileUris } = createDraftFixture();
    await addPdf(3);
    const [firstPage, secondPage, thirdPage] = draft.state.pages;
    draft.removePage(secondPage.id);

    await draft.save(binderStore, FIELDS);
    await draft.discard();

    const pageIds = listDocumentPages(binderStore, listDocuments(binderStore)[0].id).map(
      ({ id }) => id,
    );
    expect(pageIds).toEqual([firstPage.id, thirdPage.id]);
    expect(listFileUris()).toEqual(pageIds.map((id) => binderStore.getAssetUri(id)));
  });

  test('can save again after a rejected write', async () => {
    const { binderStore, draft, addPdf } = createDraftFixture();
    await addPdf(2);
    setRole(binderStore, 'viewer');
    await draft.save(binderStore, FIELDS);
    setRole(binderStore, 'owner');

    const result = await draft.save(binderStore, FIELDS);

    expect(result.kind).toBe('saved');
  });

  test('stores nothing when the disk is full at the save', async () => {
    const { binderStore, files, draft, addPdf } = createDraftFixture();
    await addPdf(2);
    files.isDiskFull = true;

    const result = await draft.save(binderStore, FIELDS);

    expect(result.kind).toBe('diskFull');
    expect(listDocuments(binderStore)).toEqual([]);
  });

  test('leaves no file when it is discarded during an import', async () => {
    const { draft, addPdf, listFileUris } = createDraftFixture();
    void addPdf(4);

    await draft.discard();

    expect(listFileUris()).toEqual([]);
  });

  test('deletes at launch the files of a save that was interrupted', async () => {
    const { binderStore, files, store, draft, addPdf, listFileUris } = createDraftFixture();
    await addPdf(2);
    const moveFile = files.move.bind(files);
    await new Promise((resolve) => {
      files.move = (...uris) => moveFile(...uris).then(() => new Promise(() => resolve()));
      void draft.save(binderStore, FIELDS);
    });

    await deleteAbandonedDrafts(store);

    expect(listFileUris()).toEqual([]);
  });

  test('keeps saved pages at launch', async () => {
    const { binderStore, store, draft, addPdf, listFileUris } = createDraftFixture();
    await addPdf(2);
    await draft.save(binderStore, FIELDS);

    await deleteAbandonedDrafts(store);

    expect(listFileUris()).toHaveLength(2);
  });
});
