import { screen } from '@testing-library/react-native';

import { BINDER_RECORD_ID } from '../../src/domain/records/binder';
import { addRecord, updateRecord } from '../support/recordFixtures';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  renderMoreEntry,
} from '../support/renderApp';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

describe('app settings', () => {
  async function openSettings() {
    const device = await createDeviceWithBinder();
    await renderApp(device);
    await pressButton('Settings');
    return device;
  }

  test('applies the chosen appearance', async () => {
    const { platform } = await openSettings();

    await pressControl('radio', 'Dark');

    expect(platform.device.getState().colorScheme).toBe('dark');
  });

  test('shows the version, the disclaimer and where data lives in About', async () => {
    await openSettings();

    await pressButton('About and privacy');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText('An organizer, not medical advice')).toBeOnTheScreen();
    expect(screen.getByText(/kept in its owner’s iCloud account/)).toBeOnTheScreen();
  });
});

describe('binder settings', () => {
  async function openBinderSettings({ role = 'owner', archivedAt = null } = {}) {
    const device = await createDeviceWithBinder();
    updateRecord(device.binderStore, 'binder', BINDER_RECORD_ID, { archivedAt });
    setRole(device.binderStore, role);
    await renderMoreEntry(device, 'Binder settings');
    return device.binderStore;
  }

  async function selectLondon() {
    await pressButton(/^Time zone/);
    await enterText('Search time zones', 'united kingdom');
    await pressControl('radio', /^London/);
  }

  test('renames the binder and its owner', async () => {
    await openBinderSettings();
    await pressButton('Binder name, Mom');
    await enterText('What you call them', ' Nana ');
    await enterText('What the family calls you', 'Annie');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Binder name, Nana' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Your name, Annie' })).toBeOnTheScreen();
  });

  test('lets an editor rename the binder', async () => {
    const binderStore = await openBinderSettings({ role: 'editor' });
    await pressButton('Binder name, Mom');
    await enterText('What you call them', 'Nana');

    await pressButton('Save');

    expect(binderStore.binder.name).toBe('Nana');
  });

  test('lets an editor correct their own name', async () => {
    await openBinderSettings({ role: 'editor' });
    await pressButton('Your name, Anna');
    await enterText('What the family calls you', 'Annie');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Your name, Annie' })).toBeOnTheScreen();
  });

  test('explains the effect on doses before changing the time zone', async () => {
    const binderStore = await openBinderSettings();

    await selectLondon();

    expect(
      screen.getByText(/8:00\sAM New York time becomes 8:00\sAM London time/),
    ).toBeOnTheScreen();
    expect(binderStore.timeZone).toBe('America/New_York');
  });

  test('changes the time zone after confirmation', async () => {
    await openBinderSettings();
    await selectLondon();

    await pressButton('Change time zone');

    expect(screen.getByRole('button', { name: 'Time zone, London time' })).toBeOnTheScreen();
  });

  test('makes the binder read-only after archiving is confirmed', async () => {
    const binderStore = await openBinderSettings();

    await pressButton(/^Archive binder/);
    await pressButton('Archive');

    expect(screen.getByText('This binder is archived')).toBeOnTheScreen();
    expect(() => addRecord(binderStore, 'task')).toThrow('archived');
  });

  test('leaves the binder unarchived when the confirmation is canceled', async () => {
    const binderStore = await openBinderSettings();

    await pressButton(/^Archive binder/);
    await pressButton('Cancel');

    expect(binderStore.isArchived).toBe(false);
  });

  test('unarchives the binder', async () => {
    const binderStore = await openBinderSettings({ archivedAt: 1 });

    await pressButton(/^Unarchive binder/);
    await pressButton('Unarchive');

    expect(binderStore.canEdit).toBe(true);
  });

  test('offers a viewer only reminders and leaving', async () => {
    await openBinderSettings({ role: 'viewer' });

    expect(
      screen.queryByRole('button', { name: /name|Time zone|photo|Archive|Delete/ }),
    ).toBeNull();
    expect(screen.getByRole('switch', { name: 'Dose reminders for Mom' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Leave binder/ })).toBeOnTheScreen();
  });
});
