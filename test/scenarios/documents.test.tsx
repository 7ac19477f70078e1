import { screen } from '@testing-library/react-native';

import { listDocuments, listPacketDocuments } from '../../src/store/documents';
import { addDocument, createFileBytes } from '../support/documentFixtures';
import { addRecord } from '../support/recordFixtures';
import { enterText, pressButton, pressControl, renderMoreEntry } from '../support/renderApp';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function openDocuments(arrange = () => undefined) {
  const device = await createDeviceWithBinder();
  arrange(device.binderStore);
  await renderMoreEntry(device, 'Documents');
  return device;
}

async function openNewDocument() {
  const device = await openDocuments();
  await pressButton('Add a document');
  return device;
}

test('saves a camera scan of two pages', async () => {
  const { platform } = await openNewDocument();
  platform.pickers.queueFile('front.jpg', createFileBytes('jpeg'));
  platform.pickers.queueFile('back.jpg', createFileBytes('jpeg'));

  await pressButton(/^Scan with the camera/);
  await pressButton('Scan next page');
  await enterText('Title', 'Plan card');
  await pressControl('radio', 'Insurance');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Open Plan card, Insurance, 2 pages' }),
  ).toBeOnTheScreen();
});

test('suggests the file name as the title', async () => {
  const { platform } = await openNewDocument();
  platform.pickers.queueFile('Living_will.PDF', createFileBytes('pdf'));

  await pressButton(/^Choose a file/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Living will');
});

test('names the cause when a PDF is locked', async () => {
  const { platform } = await openNewDocument();
  platform.images.pdfInspection = { kind: 'locked' };
  platform.pickers.queueFile('statement.pdf', createFileBytes('pdf'));

  await pressButton(/^Choose a file/);

  expect(screen.getByText('That PDF is locked with a password')).toBeOnTheScreen();
});

test('offers Settings when camera access is denied', async () => {
  const { platform } = await openNewDocument();
  platform.pickers.fileResults.push({ kind: 'permissionDenied' });

  await pressButton(/^Scan with the camera/);
  await pressButton('Open Settings');

  expect(platform.links.openedUrls).toEqual(['app-settings:']);
});

test('leaves no file after the form is discarded', async () => {
  const { platform } = await openNewDocument();
  platform.pickers.queueFile('card.png', createFileBytes('png'));
  await pressButton(/^Choose a photo/);

  await pressButton('Cancel');
  await pressButton('Discard changes');

  expect([...platform.files.contents.keys()]).toEqual([]);
});

test('names the page limit at the Packet toggle', async () => {
  await openDocuments((binderStore) => {
    addDocument(binderStore, { title: 'Records', pageCount: 50, isInPacket: true });
    addDocument(binderStore, { pageCount: 11 });
  });

  await pressControl('switch', 'Include Living will in the packet');

  expect(screen.getByText(/holds up to 60 pages, and this would make 61/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Living will/ })).not.toBeChecked();
});

test('changes the packet order', async () => {
  const { binderStore } = await openDocuments((binderStore) => {
    addDocument(binderStore, { title: 'Will', isInPacket: true, packetOrder: 0 });
    addDocument(binderStore, { title: 'Card', isInPacket: true, packetOrder: 1 });
  });

  await pressButton('Change packet order');
  await pressButton('Move Card earlier');

  expect(listPacketDocuments(binderStore).map(({ title }) => title)).toEqual(['Card', 'Will']);
});

test('marks a page that is not downloaded', async () => {
  await openDocuments((binderStore) => addRecord(binderStore, 'document'));

  await pressButton(/^Open Living will.*not downloaded yet$/);

  expect(screen.getByText('It will appear after this iPhone syncs.')).toBeOnTheScreen();
});

describe('editing', () => {
  async function openEditForm() {
    const device = await openDocuments((binderStore) =>
      addDocument(binderStore, { isInPacket: true }),
    );
    await pressButton(/^Open Living will/);
    await pressButton('Edit document');
    return device;
  }

  test('renames a document', async () => {
    await openEditForm();

    await enterText('Title', 'Advance directive 2026');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Advance directive 2026' })).toBeOnTheScreen();
  });

  test('returns to the grid after a deletion', async () => {
    await openEditForm();

    await pressButton('Delete document');

    expect(screen.getByRole('heading', { name: 'No documents yet' })).toBeOnTheScreen();
  });

  test('restores a deleted document to the packet with Undo', async () => {
    const { binderStore } = await openEditForm();
    await pressButton('Delete document');

    await pressButton('Undo');

    expect(listDocuments(binderStore)).toMatchObject([{ title: 'Living will', isInPacket: true }]);
  });
});

test('shows a viewer the packet state and no edit control', async () => {
  await openDocuments((binderStore) => {
    addDocument(binderStore, { isInPacket: true });
    addDocument(binderStore, { title: 'Card', isInPacket: true });
    setRole(binderStore, 'viewer');
  });

  expect(screen.getAllByText('In packet')).toHaveLength(2);
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Add|Change packet order)/ })).toBeNull();
});
