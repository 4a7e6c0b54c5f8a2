import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Switches `Platform.OS` to Android, and returns a function that presses the back button. */
export function mockHardwareBack(): () => Promise<void> {
  const listeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
  });
  return () =>
    act(
      async () =>
        void listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 }))
    );
}
