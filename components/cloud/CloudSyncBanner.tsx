import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useAccountConfirmation } from '@/hooks/cloud/useAccountConfirmation';
import { useCloudSync } from '@/hooks/cloud/useCloudSync';
import type { CloudSyncState } from '@/lib/sync/cloud/cloudSync';

import { STATUS_CONTENT } from './statusContent';

function selectBannerKind({ status, isFirstDownload }: CloudSyncState) {
  if (status === 'accountChanged' || status === 'storageFull') return status;
  return isFirstDownload ? 'firstDownload' : null;
}

/** Shown only when the keeper has to act, or while a new device is filling up. */
export function CloudSyncBanner() {
  const kind = useStore(useCloudSync().state, selectBannerKind);
  const confirmAccount = useAccountConfirmation();

  if (kind === null) return null;
  if (kind === 'firstDownload') {
    return (
      <Banner
        title="Getting your records from iCloud…"
        message="They appear here as they arrive."
        icon={CloudDownload}
        tone="blue"
      />
    );
  }
  const onPress = kind === 'accountChanged' ? confirmAccount : undefined;
  return <Banner {...STATUS_CONTENT[kind]} onPress={onPress} />;
}
