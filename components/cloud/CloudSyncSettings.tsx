import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountConfirmation } from '@/hooks/cloud/useAccountConfirmation';
import { useCloudSync } from '@/hooks/cloud/useCloudSync';
import { showError } from '@/hooks/errorMessages';
import { useFormat } from '@/hooks/useFormat';

import { STATUS_CONTENT } from './statusContent';

export function CloudSyncSettings() {
  const cloudSync = useCloudSync();
  const { status, isEnabled, lastSyncedAt } = useStore(cloudSync.state);
  const confirmAccount = useAccountConfirmation();
  const { formatDay, formatTime } = useFormat();
  const { title, message, icon, tone } = STATUS_CONTENT[status];
  const isSupported = status !== 'unsupported';

  return (
    <>
      <SectionHeader title="Sync" />
      <RowGroup>
        {isSupported && (
          <SwitchRow
            label="Sync with iCloud"
            description="Your records and photos"
            icon={Cloud}
            tone="cyan"
            value={isEnabled}
            onChange={(value) => void cloudSync.setEnabled(value).catch(showError)}
          />
        )}
        <View>
          <ListRow title={title} subtitle={message} icon={icon} tone={tone}>
            {isSupported && lastSyncedAt && (
              <AppText variant="meta">
                Last synced: {formatDay(lastSyncedAt)}, {formatTime(lastSyncedAt)}
              </AppText>
            )}
          </ListRow>
          {isSupported && isEnabled && (
            <View className="px-3.5 pb-3.5">
              {status === 'accountChanged' ? (
                <Button label="Use this account…" size="compact" onPress={confirmAccount} />
              ) : (
                <Button
                  label="Sync now"
                  icon={RefreshCw}
                  variant="secondary"
                  size="compact"
                  onPress={cloudSync.syncNow}
                />
              )}
            </View>
          )}
        </View>
      </RowGroup>
    </>
  );
}
