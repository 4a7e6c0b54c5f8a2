import { useListingSync } from '@/hooks/listings/useListingSync';
import { useRuntime } from '@/hooks/useRuntime';
import { getSyncState, getUploadState } from '@/lib/domain/listings/status';
import { OFFLINE_DEVICE_FIELDS, type DeviceFields } from '@/lib/transfer/backup/backupDocument';

export function useDeviceFields(): DeviceFields {
  const { recordStore, settingsStore } = useRuntime();
  const { state } = useListingSync();
  return {
    getListingFields(groupId) {
      const { account, accountState } = state.getState();
      if (!account) return OFFLINE_DEVICE_FIELDS.getListingFields(groupId);
      const { records } = recordStore.state.getState();
      const { currency } = settingsStore.state.getState();
      const syncState = getSyncState({ records, currency, accountState }, groupId);
      const acknowledgement = accountState.acknowledgements[groupId];
      return {
        syncState,
        syncError: syncState === 'error' ? (acknowledgement?.error?.message ?? null) : null,
        remoteListingId: acknowledgement?.remoteListingId ?? null,
        lastSyncedAt: acknowledgement?.lastSyncedAt ?? null,
      };
    },
    getUploadFields(photoId) {
      const upload = state.getState().accountState.uploads[photoId];
      return { remoteKey: upload?.remoteKey ?? null, uploadState: getUploadState(upload) };
    },
  };
}
