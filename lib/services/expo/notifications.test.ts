import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  getPermissionsAsync,
} from 'expo-notifications';

import { createNotificationService } from './notifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('a denied status that can still prompt, as on Android 13, is requestable', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

  expect(await createNotificationService().getPermission()).toBe('requestable');
});

test('the tap that launched the app is reported once, even if its event follows', () => {
  const request = { identifier: 'notification', content: { data: { reminderId: 'reminder' } } };
  getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();

  createNotificationService().subscribeToTaps(listener);
  addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } });

  expect(listener.mock.calls).toEqual([['reminder']]);
});
