import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { LogEntryFormScreen } from './LogEntryFormScreen';
import { LogMaintenanceScreen } from './LogMaintenanceScreen';
import { QuickLogScreen } from './QuickLogScreen';
import { TargetRangesScreen } from './TargetRangesScreen';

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
  TargetRanges: { tankId: string };
};

export const LOGS_SCREENS: ScreenDefinitions<LogsRoutes> = {
  QuickLog: { component: QuickLogScreen, presentation: 'sheet' },
  LogEntryForm: { component: LogEntryFormScreen, presentation: 'form' },
  LogMaintenance: { component: LogMaintenanceScreen, presentation: 'sheet' },
  TargetRanges: { component: TargetRangesScreen, presentation: 'sheet' },
};
