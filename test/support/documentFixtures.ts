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

/** Adds a document with its page records and their files. */
export function addDocument(binderStore, fields = {}) {
  const document = addRecord(binderStore, 'document', fields);
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex += 1) {
    const page = addRecord(binderStore, 'documentPage', { documentId: document.id, pageIndex });
    binderStore.store.files.setBytes(binderStore.getAssetUri(page.id), createFileBytes('jpeg'));
  }
  return document;
}
