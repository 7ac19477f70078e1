import { act, screen } from '@testing-library/react-native';

import { PRESENTATION_TIMEOUT_MS } from '../../src/services/PrintoutController';
import { SYNC_PROGRESS_KEY } from '../../src/store/syncProgress';
import { createBackupBytes, createSourceFixture, restoreBytes } from '../support/backupFixtures';
import { listCacheFiles } from '../support/printoutFixtures';
import { addRecord } from '../support/recordFixtures';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  renderMoreEntry,
} from '../support/renderApp';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder, createSignedInDevice } from '../support/testDevice';

async function renderChosenBackup(editBytes = (bytes) => bytes) {
  const device = await createSignedInDevice({ accountName: '_david', tier: 'free' });
  const bytes = await createBackupBytes(createSourceFixture().binderStore);
  device.platform.pickers.queueFile('backup.zip', editBytes(bytes));
  await renderApp(device);
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
  return device;
}

/** Suspends long work at its next yield. Returns a function that resumes it. */
function suspendWork({ platform }) {
  const { promise, resolve } = Promise.withResolvers();
  platform.clock.yieldToEventLoop = () => promise;
  return resolve;
}

describe('saving', () => {
  async function shareBackup(shareResult) {
    const device = await createDeviceWithBinder();
    device.platform.shareSheet.result = shareResult;
    await renderMoreEntry(device, 'Back up');
    await pressButton('Save a backup');
    return device;
  }

  test('an editor on the free plan shares a file that is named for the person and date', async () => {
    const device = await createDeviceWithBinder({ tier: 'free' });
    setRole(device.binderStore, 'editor');
    await renderMoreEntry(device, 'Back up');

    await pressButton('Save a backup');

    const [{ name, bytes }] = device.platform.shareSheet.sharedFiles;
    expect(name).toBe('Margaret Ellis - Binder backup - 2027-01-12.zip');
    expect((await restoreBytes(bytes)).binderStore.binder.name).toBe('Mom');
  });

  test('says that the file is not encrypted', async () => {
    await renderMoreEntry(await createDeviceWithBinder(), 'Back up');

    expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
  });

  test.each([
    ['completed', 'Last saved today, 9:41 AM'],
    ['canceled', 'No backup saved from this iPhone yet'],
  ])('after a share with the result %s shows "%s"', async (result, expectedText) => {
    await shareBackup(result);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(['completed', 'canceled'])(
    'deletes the file after a share with the result %s',
    async (result) => {
      const { platform } = await shareBackup(result);

      expect(listCacheFiles(platform)).toEqual([]);
    },
  );

  describe('with a share sheet that is open past the presentation timeout', () => {
    async function openShareSheet() {
      const device = await createDeviceWithBinder();
      const { platform } = device;
      const { promise, resolve } = Promise.withResolvers();
      platform.shareSheet.shareFile = () => promise;
      await renderMoreEntry(device, 'Back up');
      await pressButton('Save a backup');
      await act(async () => platform.clock.advanceBy(PRESENTATION_TIMEOUT_MS));
      return { platform, closeShareSheet: resolve };
    }

    test('offers another backup', async () => {
      await openShareSheet();

      expect(screen.getByRole('button', { name: 'Save a backup' })).toBeEnabled();
    });

    test('keeps the file', async () => {
      const { platform } = await openShareSheet();

      expect(listCacheFiles(platform)).toHaveLength(1);
    });

    test('records the backup when the sheet completes', async () => {
      const { closeShareSheet } = await openShareSheet();

      await act(async () => closeShareSheet('completed'));

      expect(screen.getByText(/^Last saved today/)).toBeOnTheScreen();
    });
  });

  test('asks before sharing a backup that lacks pages', async () => {
    const device = await createDeviceWithBinder();
    addRecord(device.binderStore, 'document', { pageCount: 2 });
    await renderMoreEntry(device, 'Back up');

    await pressButton('Save a backup');

    expect(screen.getByText('Save without 2 pages or photos?')).toBeOnTheScreen();
    expect(device.platform.shareSheet.sharedFiles).toEqual([]);
  });

  test('offers no backup until the first download finishes', async () => {
    const device = await createDeviceWithBinder();
    const progress = { lastSyncedAt: null, isFirstDownloadPending: true };
    device.binderStore.localValues.set(SYNC_PROGRESS_KEY, progress);

    await renderMoreEntry(device, 'Back up');

    expect(screen.getByText('This binder is still downloading')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save a backup' })).toBeNull();
  });

  test('deletes at launch a file that a terminated backup left', async () => {
    const device = await createDeviceWithBinder();
    await createBackupBytes(device.binderStore);

    await renderApp(device);

    expect(listCacheFiles(device.platform)).toEqual([]);
  });
});

describe('restoring', () => {
  test('a former member becomes the owner of the restored binder', async () => {
    const device = await renderChosenBackup();
    await pressControl('radio', 'David');

    await pressButton('Restore binder');

    expect(screen.getByRole('button', { name: /^Open binder/ })).toBeOnTheScreen();
    const [binderStore] = device.store.listBinders();
    expect(binderStore.getMemberName(binderStore.binder.ownerMemberId)).toBe('David');
  });

  test('deletes its copy of the file afterward', async () => {
    const { platform } = await renderChosenBackup();
    await pressControl('radio', 'David');

    await pressButton('Restore binder');

    expect(listCacheFiles(platform)).toEqual([]);
  });

  test('someone outside the circle restores under a typed name', async () => {
    const device = await renderChosenBackup();
    await pressControl('radio', 'Someone else');
    await enterText('What the family calls you', ' Nora ');

    await pressButton('Restore binder');

    const [binderStore] = device.store.listBinders();
    expect(binderStore.getMemberName(binderStore.access.memberId)).toBe('Nora');
  });

  test('asks who the restorer is', async () => {
    await renderChosenBackup();

    await pressButton('Restore binder');

    expect(screen.getByText('Choose your name, or “Someone else”.')).toBeOnTheScreen();
  });

  test('names the cause of a rejected file', async () => {
    await renderChosenBackup((bytes) => bytes.slice(0, 500));

    expect(screen.getByText('This file is incomplete')).toBeOnTheScreen();
  });

  test('shows progress and can be canceled', async () => {
    const device = await renderChosenBackup();
    await pressControl('radio', 'David');
    const resumeWork = suspendWork(device);
    await pressButton('Restore binder');
    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();

    await pressButton('Cancel');
    resumeWork();

    expect(await screen.findByText('Restore canceled.')).toBeOnTheScreen();
    expect(device.store.listBinders()).toEqual([]);
  });

  test('opens the Paywall when the free plan already has a binder', async () => {
    await renderApp(await createDeviceWithBinder({ tier: 'free' }));
    await pressButton('Settings');
    await pressButton(/^Restore/);

    await pressButton('Choose a file');

    expect(screen.getByText('The free plan covers 1 binder.')).toBeOnTheScreen();
  });
});
