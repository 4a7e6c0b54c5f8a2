import { requestConfirmation } from '@/lib/store/feedback';

import { useCloudSync } from './useCloudSync';

/** Returns a function that asks whether to sync with the iCloud account that is now signed in. */
export function useAccountConfirmation(): () => Promise<void> {
  const cloudSync = useCloudSync();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sync with this iCloud account?',
      message:
        'The records and photos on this device will be copied to the account that is signed in now, and combined with any it already holds. Only go on if the account is yours.',
      confirmLabel: 'Sync',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await cloudSync.confirmAccount();
  };
}
