import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/components/ui/theme';
import type { CloudSyncStatus } from '@/lib/sync/cloud/cloudSync';

interface StatusContent {
  title: string;
  message?: string;
  icon: LucideIcon;
  tone: Tone;
}

export const STATUS_CONTENT: Record<CloudSyncStatus, StatusContent> = {
  checking: { title: 'Checking iCloud…', icon: RefreshCw, tone: 'blue' },
  syncing: { title: 'Syncing…', icon: RefreshCw, tone: 'blue' },
  upToDate: { title: 'Up to date', icon: CloudCheck, tone: 'green' },
  waitingForFiles: {
    title: 'Waiting for iCloud',
    message: 'Changes from another device are still on their way.',
    icon: CloudDownload,
    tone: 'blue',
  },
  offline: {
    title: 'Offline',
    message: 'Your changes are saved here and will sync once you’re back online.',
    icon: WifiOff,
    tone: 'amber',
  },
  signedOut: {
    title: 'Signed out of iCloud',
    message: 'In the Settings app, sign in to iCloud and turn on iCloud Drive for Shoalbook.',
    icon: UserRoundX,
    tone: 'amber',
  },
  accountChanged: {
    title: 'iCloud account changed',
    message: 'This is another account, or its Shoalbook data was erased. Sync is paused.',
    icon: CloudAlert,
    tone: 'amber',
  },
  storageFull: {
    title: 'iCloud storage is full',
    message: 'Your records are safe on this device. Free up space in iCloud or on the device.',
    icon: CloudAlert,
    tone: 'red',
  },
  newerVersion: {
    title: 'Update Shoalbook',
    message: 'Another device has a newer version. Update this one to get its changes.',
    icon: CloudAlert,
    tone: 'amber',
  },
  damagedFile: {
    title: 'Some changes can’t be read',
    message: 'A file from another device is damaged. Nothing here was lost, and sync keeps trying.',
    icon: CloudAlert,
    tone: 'amber',
  },
  failed: {
    title: 'Couldn’t sync',
    message: 'Nothing was lost. Check that this device has free space, then try again.',
    icon: CloudAlert,
    tone: 'red',
  },
  off: {
    title: 'Sync is off',
    message: 'New changes stay on this device. What is already in iCloud stays there.',
    icon: CloudOff,
    tone: 'gray',
  },
  unsupported: {
    title: 'Not available on Android',
    message: 'To keep your records safe or move them to a new phone, save a backup below.',
    icon: CloudOff,
    tone: 'gray',
  },
};
