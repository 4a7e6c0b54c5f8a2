import Constants from 'expo-constants';

import { BackupSettings } from '@/components/backup/BackupSettings';
import { CloudSyncSettings } from '@/components/cloud/CloudSyncSettings';
import { NotificationSettings } from '@/components/reminders/NotificationSettings';
import { PreferenceSettings } from '@/components/settings/PreferenceSettings';
import { SpreadsheetSettings } from '@/components/spreadsheets/SpreadsheetSettings';
import { AppText } from '@/components/ui/AppText';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader leading="back" eyebrow="On this device" title="Settings" />
      <ScreenScrollView>
        <PreferenceSettings />
        <NotificationSettings />
        <CloudSyncSettings />
        <BackupSettings />
        <SpreadsheetSettings />
        <AppText variant="caption" className="py-2 text-center">
          Shoalbook {Constants.expoConfig?.version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
