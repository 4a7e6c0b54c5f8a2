import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { findReminder } from '@/lib/domain/reminders/selectors';

import { useNotificationScheduler } from './useNotificationScheduler';

/** Keeps the notifications scheduled, and opens the reminder of one that is tapped. */
export function useNotificationScheduling(): void {
  const scheduler = useNotificationScheduler();
  const { services, recordStore } = useRuntime();
  const navigation = useNavigation();

  useEffect(() => {
    const stopScheduling = scheduler.startScheduling();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void scheduler.refreshSchedule();
    });
    return () => {
      stopScheduling();
      subscription.remove();
    };
  }, [scheduler]);

  useEffect(
    () =>
      services.notifications.subscribeToTaps((reminderId) => {
        if (reminderId && findReminder(recordStore.state.getState().records, reminderId)) {
          // `navigate` would reuse an open form of another reminder.
          navigation.dispatch(StackActions.push('ReminderForm', { reminderId }));
        } else {
          navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
        }
      }),
    [navigation, recordStore, services]
  );
}
