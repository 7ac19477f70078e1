import { act, screen } from '@testing-library/react-native';

import { addRecord } from '../support/recordFixtures';
import {
  enterText,
  flushPromises,
  pressButton,
  pressControl,
  renderApp,
  renderBinderTab,
} from '../support/renderApp';
import { addBinder, setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function createDeviceWithMedication({ permission = 'granted', role = 'owner' } = {}) {
  const device = await createDeviceWithBinder({ now: '2027-01-12 07:00' });
  const medication = addRecord(device.binderStore, 'medication');
  setRole(device.binderStore, role);
  const { notifications } = device.platform;
  notifications.permission = permission;
  return { ...device, medication, notifications };
}

describe('prompt on Today', () => {
  test('is absent until the binder has a medication', async () => {
    await renderBinderTab(await createDeviceWithBinder());

    expect(screen.queryByText('Want dose reminders?')).toBeNull();
  });

  test('schedules reminders after the owner grants permission', async () => {
    const device = await createDeviceWithMedication({ permission: 'undetermined' });
    await renderBinderTab(device);

    await pressButton('Turn on reminders');

    expect(device.notifications.scheduledRequests.size).toBe(60);
    expect(screen.queryByText('Want dose reminders?')).toBeNull();
  });

  test('does not request permission when the owner declines', async () => {
    const device = await createDeviceWithMedication({ permission: 'undetermined' });
    await renderBinderTab(device);

    await pressButton(/^No thanks/);

    expect(device.notifications.permission).toBe('undetermined');
    expect(screen.queryByText('Want dose reminders?')).toBeNull();
  });

  test('schedules nothing for a joining member until they accept', async () => {
    const device = await createDeviceWithMedication({ role: 'viewer' });
    await renderBinderTab(device);
    expect(device.notifications.scheduledRequests.size).toBe(0);

    await pressButton('Turn on reminders');

    expect(device.notifications.scheduledRequests.size).toBe(60);
  });

  test('links to the Settings app when permission is denied', async () => {
    const device = await createDeviceWithMedication({ permission: 'denied' });
    await renderBinderTab(device);

    await pressButton('Open Settings');

    expect(device.platform.links.openedUrls).toEqual(['app-settings:']);
  });

  test('recovers when permission is granted in the Settings app', async () => {
    const device = await createDeviceWithMedication({ permission: 'denied' });
    await renderBinderTab(device);
    await act(async () => device.platform.device.setState({ isForeground: false }));
    await flushPromises();
    device.notifications.permission = 'granted';

    await act(async () => device.platform.device.setState({ isForeground: true }));
    await flushPromises();

    expect(screen.queryByText('Reminders can’t reach you')).toBeNull();
    expect(device.notifications.scheduledRequests.size).toBe(60);
  });
});

describe('notification settings', () => {
  async function openNotificationSettings(device) {
    await renderApp(device);
    await pressButton('Settings');
    await pressButton(/^Notifications/);
  }

  test('turns off the dose reminders of one binder only', async () => {
    const device = await createDeviceWithMedication();
    addRecord(addBinder(device.store, { name: 'Dad' }), 'medication');
    await openNotificationSettings(device);

    await pressControl('switch', 'Dose reminders for Mom');

    const titles = [...device.notifications.scheduledRequests.values()].map(({ title }) => title);
    expect(new Set(titles)).toEqual(
      new Set(['Check Dad’s dose', 'Open the app to keep your reminders']),
    );
  });

  test('requests permission when a switch is turned on', async () => {
    const device = await createDeviceWithMedication({ permission: 'undetermined' });
    await openNotificationSettings(device);

    await pressControl('switch', 'Dose reminders for Mom');

    expect(device.notifications.scheduledRequests.size).toBe(60);
  });

  test('adds medication names when they are turned on', async () => {
    const device = await createDeviceWithMedication();
    await openNotificationSettings(device);

    await pressControl('switch', 'Show medication names');

    const bodies = [...device.notifications.scheduledRequests.values()].map(({ body }) => body);
    expect(bodies).toContainEqual(expect.stringContaining('Apixaban'));
  });
});

describe('opening a reminder', () => {
  async function openReminder({ notifications }, titlePattern) {
    const requests = [...notifications.scheduledRequests.values()];
    const { data } = requests.find(({ title }) => titlePattern.test(title));
    await act(async () => notifications.opens.emit(data));
    await flushPromises();
  }

  async function openDirtyForm() {
    const device = await createDeviceWithMedication();
    await renderApp(device);
    await pressButton('Add binder');
    await enterText('What you call them', 'Dad');
    return device;
  }

  test('shows Today on a cold start', async () => {
    const device = await createDeviceWithMedication();
    const { binderId } = device.binderStore;
    device.notifications.opens.emit({ kind: 'dose', binderId, date: '2027-01-12', time: '08:00' });

    await renderApp(device);

    expect(screen.getByRole('button', { name: 'Today tab' })).toBeSelected();
  });

  test('switches from another binder', async () => {
    const device = await createDeviceWithMedication();
    addBinder(device.store, { name: 'Dad' });
    await renderApp(device);
    await pressButton(/^Open binder for Dad/);
    await pressButton('More tab');

    await openReminder(device, /Mom’s dose/);

    expect(screen.getByRole('button', { name: 'Mom. Back to all binders' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Today tab' })).toBeSelected();
  });

  test('shows the medication that is running low', async () => {
    const device = await createDeviceWithMedication();
    addRecord(device.binderStore, 'inventoryAdjustment', { medicationId: device.medication.id });
    await renderApp(device);

    await openReminder(device, /refills/);

    expect(screen.getByRole('button', { name: /^Add refill/ })).toBeOnTheScreen();
  });

  test('keeps an unsaved form when the user declines to discard it', async () => {
    const device = await openDirtyForm();

    await openReminder(device, /dose/);
    await pressButton('Keep editing');

    expect(screen.getByLabelText('What you call them')).toHaveDisplayValue('Dad');
  });

  test('shows Today after the user discards an unsaved form', async () => {
    const device = await openDirtyForm();

    await openReminder(device, /dose/);
    await pressButton('Discard changes');

    expect(screen.getByRole('button', { name: 'Today tab' })).toBeSelected();
  });
});
