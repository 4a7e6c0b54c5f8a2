import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type BackupRoutes = {
  Restore: undefined;
};

export const BACKUP_SCREENS: ScreenDefinitions<BackupRoutes> = {};
