import Bell from 'lucide-react-native/icons/bell';

import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRecords } from '@/hooks/useRecords';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { selectOpenReminders } from '@/lib/domain/reminders/selectors';

import { NotificationBanner } from './NotificationBanner';

export function NotificationSettings() {
  const isEnabled = useSetting('areNotificationsEnabled');
  const updateSettings = useUpdateSettings();
  const hasReminders = useRecords((records) => selectOpenReminders(records).length > 0);
  return (
    <>
      <SectionHeader title="Notifications" />
      <RowGroup>
        <SwitchRow
          label="Reminder alerts"
          description="Notify me on this device"
          icon={Bell}
          tone="amber"
          value={isEnabled}
          onChange={(areNotificationsEnabled) => updateSettings({ areNotificationsEnabled })}
        />
      </RowGroup>
      {hasReminders && <NotificationBanner />}
    </>
  );
}
