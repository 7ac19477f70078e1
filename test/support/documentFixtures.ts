import { addRecord } from './recordFixtures';

const SIGNATURES = {
  jpeg: '\xFF\xD8\xFF\xE0',
  png: '\x89PNG\r\n\x1A\n',
  heic: '\0\0\0\x18ftypheic',
  pdf: '%PDF-1.7\n',
};

/** The signature of `format`, which is all that the fake decoders need. */
export function createFileBytes(format) {
  return new Uint8Array(Buffer.from(SIGNATURES[format], 'latin1'));
}

/** Adds a document, with one page record and one file for each entry of `pageImages`. */
export function addDocumentWithImages(binderStore, fields, pageImages) {
  const document = addRecord(binderStore, 'document', { pageCount: pageImages.length, ...fields });
  const pages = pageImages.map((bytes, pageIndex) => {
    const page = addRecord(binderStore, 'documentPage', { documentId: document.id, pageIndex });
    binderStore.store.files.setBytes(binderStore.getAssetUri(page.id), bytes);
    return page;
  });
  return { document, pages };
}

/** Adds a document with `fields.pageCount` JPEG pages, one by default. */
export function addDocument(binderStore, fields = {}) {
  const pageImages = Array.from({ length: fields.pageCount ?? 1 }, () => createFileBytes('jpeg'));
  return addDocumentWithImages(binderStore, fields, pageImages).document;
}
