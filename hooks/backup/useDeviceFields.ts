import type { DeviceFields } from '@/lib/transfer/backup/backupDocument';
import { OFFLINE_DEVICE_FIELDS } from '@/lib/transfer/backup/backupDocument';

export function useDeviceFields(): DeviceFields {
  return OFFLINE_DEVICE_FIELDS;
}
