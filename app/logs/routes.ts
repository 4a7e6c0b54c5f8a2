import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type LogsRoutes = {
  QuickLog: { tankId?: string } | undefined;
  LogEntryForm: {
    tankId: string;
    entryId?: string;
    type?: 'maintenance' | 'note' | 'breeding';
    groupId?: string;
    broodId?: string;
    breedingEvent?: 'spawn' | 'eggs' | 'hatch' | 'freeSwimming' | 'fryCount';
  };
  /** A water change or other maintenance for one or many tanks. */
  LogMaintenance: { tankIds: string[] };
};

export const LOGS_SCREENS: ScreenDefinitions<LogsRoutes> = {};
