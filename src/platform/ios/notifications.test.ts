import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

let mockLastResponse = null;
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getLastNotificationResponse: () => mockLastResponse,
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.useFakeTimers({ now: 1_000_000 });

const data = { binderId: 'binder' };
const request = { id: 'dose', title: 'Doses', body: 'Check', isTimeSensitive: true, data };
const response = { notification: { request: { content: { data } } } };

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expectedPermission) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

test('schedules a time-sensitive request at a fixed instant', async () => {
  await createNotifications().schedule({ ...request, firesAt: 5_000_000 });

  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'dose',
    content: { data, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: 5_000_000 },
  });
});

test('moves a request whose instant has just passed into the future', async () => {
  await createNotifications().schedule({ ...request, firesAt: 999_999 });

  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(1_002_000);
});

test('shows a banner while the app is in the foreground', async () => {
  createNotifications();

  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports the launching notification once across subscriptions', () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  mockLastResponse = response;

  notifications.onOpen(listener);
  notifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNotifications().onOpen(listener);

  mockLastResponse = response;
  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[data]]);
});
