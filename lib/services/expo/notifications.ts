import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '@/lib/services/notifications';

const CHANNEL_ID = 'reminders';

/** `status` is not used: Android 13 reports `denied` before the first request. */
function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  return status.granted ? 'granted' : status.canAskAgain ? 'requestable' : 'denied';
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
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: reminderId === null ? {} : { reminderId } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: cancelScheduledNotificationAsync,
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse | null) {
        // The tap that launched the app can be both the last response and an event.
        if (!response || response.notification.request.identifier === lastTappedId) return;
        const { identifier, content } = response.notification.request;
        lastTappedId = identifier;
        clearLastNotificationResponse();
        const reminderId = content.data?.reminderId;
        listener(typeof reminderId === 'string' ? reminderId : null);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
