import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  DeliveredNotification,
  NotificationPermission,
  NotificationService,
} from '@/lib/services/notifications';

const CHANNEL_ID = 'reminders';

/** `status` is not used: Android 13 reports `denied` before the first request. */
function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  return status.granted ? 'granted' : status.canAskAgain ? 'requestable' : 'denied';
}

/** Reads the `data` that `scheduleNotification` wrote. */
function parseNotification({ request }: Notification): DeliveredNotification {
  const { time, reminderId } = request.content.data ?? {};
  return {
    id: request.identifier,
    date: new Date(Number(time)),
    reminderId: typeof reminderId === 'string' ? reminderId : null,
  };
}

/** Android displays its permission prompt only once the app has a channel. Idempotent. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that is due while the app is open is not displayed.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastTappedId: string | undefined;

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await requestPermissionsAsync());
    },
    listScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map((request) => request.identifier),
    async scheduleNotification({ id, date, title, body, reminderId }) {
      await createChannel();
      const data = { time: date.getTime(), ...(reminderId !== null && { reminderId }) };
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: cancelScheduledNotificationAsync,
    listDelivered: async () => (await getPresentedNotificationsAsync()).map(parseNotification),
    dismissNotification: dismissNotificationAsync,
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse | null) {
        // The tap that launched the app can be both the last response and an event.
        if (!response || response.notification.request.identifier === lastTappedId) return;
        const { id, reminderId } = parseNotification(response.notification);
        lastTappedId = id;
        clearLastNotificationResponse();
        listener(reminderId);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
