import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { RestoreScreen } from './RestoreScreen';

export type BackupRoutes = {
  /** With `snapshotFileName`, it opens on that snapshot's preview. */
  Restore: { snapshotFileName?: string } | undefined;
};

export const BACKUP_SCREENS: ScreenDefinitions<BackupRoutes> = {
  Restore: { component: RestoreScreen, presentation: 'detail' },
};
