import * as ExpoNotifications from 'expo-notifications';

import type {
  NotificationData,
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '../notifications';

/** iOS rejects a trigger that is not in the future, and the module rounds down to seconds. */
const MINIMUM_DELAY_MS = 2_000;

function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getData({ request }: ExpoNotifications.Notification): NotificationData {
  return (request.content.data ?? {}) as NotificationData;
}

async function scheduleNotification(request: NotificationRequest): Promise<void> {
  const { id, firesAt, title, body, isTimeSensitive, data } = request;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: true,
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
    },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(firesAt, Date.now() + MINIMUM_DELAY_MS),
    },
  });
}

/** Local notifications only. Requesting an Expo push token would contact Expo's servers. */
export function createNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
      return convertPermission(await ExpoNotifications.requestPermissionsAsync(request));
    },
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    schedule: scheduleNotification,
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    async listDelivered() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return notifications.map((notification) => ({
        id: notification.request.identifier,
        data: getData(notification),
      }));
    },
    dismissDelivered: (id) => ExpoNotifications.dismissNotificationAsync(id),
    onOpen(listener) {
      // The module stores each response before it emits, so taking the stored one reports a
      // tap exactly once, whether it launched the app or arrived during this subscription.
      const reportResponse = () => {
        const response = ExpoNotifications.getLastNotificationResponse();
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(getData(response.notification));
      };
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(reportResponse);
      reportResponse();
      return () => subscription.remove();
    },
  };
}
