import { act, screen } from '@testing-library/react-native';

import { RENDER_TIMEOUT_MS } from '../../src/print/PdfRenderer';
import { PRESENTATION_TIMEOUT_MS } from '../../src/services/PrintoutController';
import { SYNC_PROGRESS_KEY } from '../../src/store/syncProgress';
import { addPacketDocument, getPrintedText, listCacheFiles } from '../support/printoutFixtures';
import { fillProfile } from '../support/printoutSamples';
import { addRecord } from '../support/recordFixtures';
import {
  flushPromises,
  pressButton,
  pressControl,
  renderApp,
  renderBinderTab,
  renderPacket,
} from '../support/renderApp';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function runAndFlush(action) {
  await act(async () => void action());
  await flushPromises();
}

describe('packet screen', () => {
  test('previews the PDF and states its page count', async () => {
    const device = await createDeviceWithBinder();
    addPacketDocument(device.binderStore);

    await renderPacket(device);

    expect(screen.getByRole('img', { name: 'Emergency packet preview' })).toBeOnTheScreen();
    expect(screen.getByText(/^2 pages/)).toBeOnTheScreen();
  });

  test('shows the large-text view before the PDF is ready', async () => {
    const device = await createDeviceWithBinder();
    fillProfile(device.binderStore);
    device.platform.printer.suspendRendering();
    await renderPacket(device);

    await pressControl('radio', 'Large text');

    expect(screen.getByText('DNR: do not resuscitate')).toBeOnTheScreen();
  });

  test('opens on the large-text view at an accessibility text size', async () => {
    const device = await createDeviceWithBinder();
    device.platform.device.setState({ fontScale: 2 });

    await renderPacket(device);

    expect(screen.getByRole('heading', { name: 'Code status' })).toBeOnTheScreen();
  });

  test('lets an offline viewer on the free tier share a file named for the person and date', async () => {
    const device = await createDeviceWithBinder({ tier: 'free' });
    setRole(device.binderStore, 'viewer');
    device.platform.device.setState({ isOnline: false });
    await renderPacket(device);

    await pressButton('Share');

    expect(device.platform.shareSheet.sharedFiles.map(({ name }) => name)).toEqual([
      'Margaret Ellis - Emergency packet - 2027-01-12.pdf',
    ]);
  });

  test('says that the first download is unfinished', async () => {
    const device = await createDeviceWithBinder();
    device.platform.device.setState({ isOnline: false });
    const progress = { lastSyncedAt: null, isFirstDownloadPending: true };
    device.binderStore.localValues.set(SYNC_PROGRESS_KEY, progress);

    await renderPacket(device);

    expect(screen.getByText(/had not finished downloading/)).toBeOnTheScreen();
  });

  test('prints a change that arrives while it is open', async () => {
    const device = await createDeviceWithBinder();
    await renderPacket(device);
    await runAndFlush(() => addRecord(device.binderStore, 'allergy', { substance: 'Latex' }));

    await pressButton('Print');

    expect(getPrintedText(device.platform)).toContain('Latex');
  });

  test('shares again after a share sheet that never settles', async () => {
    const device = await createDeviceWithBinder();
    const { clock, shareSheet } = device.platform;
    jest.spyOn(shareSheet, 'shareFile').mockReturnValueOnce(new Promise(() => undefined));
    await renderPacket(device);
    await pressButton('Share');
    await runAndFlush(() => clock.advanceBy(PRESENTATION_TIMEOUT_MS));

    await pressButton('Share');

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });

  test('offers the summary alone after a timeout, and says so on the page', async () => {
    const device = await createDeviceWithBinder();
    addPacketDocument(device.binderStore);
    device.platform.printer.suspendRendering((html) => html.includes('base64'));
    await renderPacket(device);
    await runAndFlush(() => device.platform.clock.advanceBy(RENDER_TIMEOUT_MS));

    await pressButton('Use the summary alone');
    await pressButton('Print');

    expect(getPrintedText(device.platform)).toContain('This copy is the summary alone');
    expect(getPrintedText(device.platform)).toContain('Living will (not included)');
  });

  test('shows the summary as text when the disk is full', async () => {
    const device = await createDeviceWithBinder();
    device.platform.files.isDiskFull = true;

    await renderPacket(device);

    expect(screen.getByText('This iPhone is out of space')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Code status' })).toBeOnTheScreen();
  });

  test('deletes the PDF when it closes', async () => {
    const device = await createDeviceWithBinder();
    await renderPacket(device);

    await pressButton(/^Back to /);

    expect(listCacheFiles(device.platform)).toEqual([]);
  });
});

describe('Home Screen quick action', () => {
  test('is offered for each binder', async () => {
    const device = await createDeviceWithBinder();

    await renderApp(device);

    expect(device.platform.quickActions.actions).toEqual([
      { id: device.binderStore.binderId, title: 'Emergency packet', subtitle: 'Mom' },
    ]);
  });

  test('opens the packet from a cold start', async () => {
    const device = await createDeviceWithBinder();
    device.platform.quickActions.opens.emit(device.binderStore.binderId);

    await renderApp(device);

    expect(await screen.findByRole('img', { name: 'Emergency packet preview' })).toBeOnTheScreen();
  });

  test('is removed when its binder is removed', async () => {
    const device = await createDeviceWithBinder();
    await renderApp(device);

    await runAndFlush(() => device.store.removeBinder(device.binderStore));

    expect(device.platform.quickActions.actions).toEqual([]);
  });
});

describe('checklist on Today', () => {
  const TITLE = 'Fill in the emergency page';

  test('lists only the missing parts', async () => {
    const device = await createDeviceWithBinder();
    fillProfile(device.binderStore);

    await renderBinderTab(device);

    expect(screen.getAllByRole('button', { name: /add to the emergency page/ })).toHaveLength(2);
    expect(screen.getByRole('button', { name: /^Medications: add/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Documents: add/ })).toBeOnTheScreen();
  });

  test('opens the form of a missing part', async () => {
    await renderBinderTab(await createDeviceWithBinder());

    await pressButton(/^Code status: add/);

    expect(screen.getByRole('heading', { name: 'Code status' })).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderBinderTab(await createDeviceWithBinder());

    await pressButton(`Dismiss: ${TITLE}`);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  test('is hidden from a viewer', async () => {
    const device = await createDeviceWithBinder();
    setRole(device.binderStore, 'viewer');

    await renderBinderTab(device);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });
});
