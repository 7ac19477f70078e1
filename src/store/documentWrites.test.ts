import { addRecord } from '../../test/support/recordFixtures';
import { createBinderFixture } from '../../test/support/storeFixtures';
import { listPacketDocuments } from './documents';
import {
  createDocument,
  movePacketDocument,
  restoreDocument,
  updateDocument,
} from './documentWrites';

function createPacketFixture(pageCountsByTitle) {
  const { binderStore } = createBinderFixture();
  const documents = Object.entries(pageCountsByTitle).map(([title, pageCount], packetOrder) =>
    addRecord(binderStore, 'document', { title, pageCount, packetOrder, isInPacket: true }),
  );
  const listTitles = () => listPacketDocuments(binderStore).map(({ title }) => title);
  return { binderStore, documents, listTitles };
}

test('appends a document that is added to the packet', () => {
  const { binderStore, documents, listTitles } = createPacketFixture({ A: 1, B: 1 });
  updateDocument(binderStore, documents[0].id, { isInPacket: false });

  updateDocument(binderStore, documents[0].id, { isInPacket: true });

  expect(listTitles()).toEqual(['B', 'A']);
});

test.each([
  [10, 'saved'],
  [11, 'packetFull'],
])('adding %i pages to a packet of 50 gives %s', (pageCount, expectedKind) => {
  const { binderStore } = createPacketFixture({ A: 50 });
  const { id } = addRecord(binderStore, 'document', { pageCount });

  expect(updateDocument(binderStore, id, { isInPacket: true }).kind).toBe(expectedKind);
});

test('rejects a new document that would exceed the packet limit', async () => {
  const { binderStore } = createPacketFixture({ A: 50, B: 10 });
  const page = { id: 'page', uri: 'file:///cache/page.jpg', widthPx: 1, heightPx: 1 };

  const result = await createDocument(
    binderStore,
    { title: 'C', category: 'id', isInPacket: true },
    [page],
  );

  expect(result.kind).toBe('packetFull');
});

test('restores a document outside a packet that has filled since', () => {
  const { binderStore, documents, listTitles } = createPacketFixture({ A: 50 });
  binderStore.write((writer) => writer.deleteRecord('document', documents[0].id));
  addRecord(binderStore, 'document', { title: 'B', pageCount: 11, isInPacket: true });

  const result = restoreDocument(binderStore, documents[0].id);

  expect(result).toEqual({ kind: 'saved', value: { isRemovedFromPacket: true } });
  expect(listTitles()).toEqual(['B']);
});

test('moves one position among documents with equal packetOrder', () => {
  const { binderStore, listTitles } = createPacketFixture({});
  for (const title of ['A', 'B', 'C'])
    addRecord(binderStore, 'document', { title, isInPacket: true });
  const [first, second, third] = listPacketDocuments(binderStore);

  movePacketDocument(binderStore, third.id, -1);

  expect(listTitles()).toEqual([first.title, third.title, second.title]);
});
