import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useNotificationScheduler } from '@/hooks/reminders/useNotificationScheduler';
import { useSetting } from '@/hooks/useSettings';

const PROBLEMS = {
  requestable: {
    title: 'Allow notifications',
    message: 'Get an alert when a reminder is due.',
    tone: 'blue',
  },
  denied: {
    title: 'Notifications are blocked',
    message: 'Allow them in your phone’s settings.',
  },
  failed: { title: 'Notifications couldn’t be scheduled', message: 'Tap to try again.' },
} as const;

/** Displayed while notifications are turned on in Settings but cannot be delivered. */
export function NotificationBanner({ className }: { className?: string }) {
  const scheduler = useNotificationScheduler();
  const { permission, hasFailed } = useStore(scheduler.state);
  const isEnabled = useSetting('areNotificationsEnabled');
  const problem =
    permission === 'requestable' || permission === 'denied' ? permission : hasFailed && 'failed';
  if (!isEnabled || !problem) return null;
  return (
    <View className={className}>
      <Banner
        icon={BellOff}
        onPress={problem === 'failed' ? scheduler.refreshSchedule : scheduler.requestPermission}
        {...PROBLEMS[problem]}
      />
    </View>
  );
}
