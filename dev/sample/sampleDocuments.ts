import type { RecordFields } from '../../src/domain/records';
import type { BinderStore } from '../../src/store/BinderStore';
import { requireSaved } from '../../src/store/writeResult';

/** Reads a file of `dev/sample/documents`. */
export type ReadSampleFile = (fileName: string) => Promise<Uint8Array>;

interface SampleDocument {
  fields: Omit<RecordFields<'document'>, 'packetOrder'>;
  filePrefix: string;
  size: { widthPx: number; heightPx: number };
}

const LETTER_SIZE = { widthPx: 850, heightPx: 1100 };

const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    fields: { title: 'Living will', category: 'advanceDirective', pageCount: 2, isInPacket: true },
    filePrefix: 'living-will',
    size: LETTER_SIZE,
  },
  {
    fields: {
      title: 'Health care POA',
      category: 'powerOfAttorney',
      pageCount: 1,
      isInPacket: true,
    },
    filePrefix: 'power-of-attorney',
    size: LETTER_SIZE,
  },
  {
    fields: { title: 'Health plan card', category: 'insurance', pageCount: 1, isInPacket: true },
    filePrefix: 'health-plan-card',
    size: { widthPx: 856, heightPx: 540 },
  },
  {
    fields: { title: 'Discharge notes', category: 'other', pageCount: 1, isInPacket: false },
    filePrefix: 'discharge-notes',
    size: LETTER_SIZE,
  },
];

export async function addSampleDocuments(
  binderStore: BinderStore,
  readFile: ReadSampleFile,
): Promise<void> {
  const { files, generateId } = binderStore.store;
  for (const [packetOrder, { fields, filePrefix, size }] of SAMPLE_DOCUMENTS.entries()) {
    const pageIds = Array.from({ length: fields.pageCount }, () => generateId());
    for (const [pageIndex, pageId] of pageIds.entries()) {
      await files.writeBytes(
        binderStore.getAssetUri(pageId),
        await readFile(`${filePrefix}-${pageIndex + 1}.jpg`),
      );
    }
    const result = binderStore.write((writer) => {
      const documentId = writer.createRecord('document', { ...fields, packetOrder }).id;
      pageIds.forEach((pageId, pageIndex) =>
        writer.createRecord('documentPage', { ...size, documentId, pageIndex }, pageId),
      );
    });
    requireSaved(result);
  }
}
