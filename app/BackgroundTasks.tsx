import { useSnapshotScheduling } from '@/hooks/backup/useSnapshotScheduling';
import { useCloudSyncScheduling } from '@/hooks/cloud/useCloudSyncScheduling';
import { useTankLinks } from '@/hooks/labels/useTankLinks';
import { useListingSyncScheduling } from '@/hooks/listings/useListingSyncScheduling';
import { usePhotoCleanup } from '@/hooks/photos/usePhotoCleanup';
import { usePhotoRecovery } from '@/hooks/photos/usePhotoRecovery';
import { useNotificationScheduling } from '@/hooks/reminders/useNotificationScheduling';
import { useLastTankTracking } from '@/hooks/useLastTankTracking';
import { useSelectorWarming } from '@/hooks/useSelectorWarming';

/** Runs the work that follows commits. Mounted once the records are open and navigation is ready. */
export function BackgroundTasks() {
  useLastTankTracking();
  useSelectorWarming();
  useTankLinks();
  useNotificationScheduling();
  usePhotoCleanup();
  usePhotoRecovery();
  useCloudSyncScheduling();
  useSnapshotScheduling();
  useListingSyncScheduling();
  return null;
}
