import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { ASSISTANT_SCREENS, type AssistantRoutes } from '@/app/assistant/routes';
import { BACKUP_SCREENS, type BackupRoutes } from '@/app/backup/routes';
import { BREEDING_SCREENS, type BreedingRoutes } from '@/app/breeding/routes';
import { LABELS_SCREENS, type LabelsRoutes } from '@/app/labels/routes';
import { LISTINGS_SCREENS, type ListingsRoutes } from '@/app/listings/routes';
import { LOGS_SCREENS, type LogsRoutes } from '@/app/logs/routes';
import { PHOTOS_SCREENS, type PhotosRoutes } from '@/app/photos/routes';
import { REMINDERS_SCREENS, type RemindersRoutes } from '@/app/reminders/routes';
import { ROOMS_SCREENS, type RoomsRoutes } from '@/app/rooms/routes';
import { SALES_SCREENS, type SalesRoutes } from '@/app/sales/routes';
import { SETTINGS_SCREENS, type SettingsRoutes } from '@/app/settings/routes';
import { SPREADSHEETS_SCREENS, type SpreadsheetsRoutes } from '@/app/spreadsheets/routes';
import { STOCK_SCREENS, type StockRoutes } from '@/app/stock/routes';
import { TANKS_SCREENS, type TanksRoutes } from '@/app/tanks/routes';

export type TabRoutes = {
  Rooms: undefined;
  Stock: undefined;
  Reminders: undefined;
  More: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & RoomsRoutes &
  TanksRoutes &
  SettingsRoutes &
  StockRoutes &
  SalesRoutes &
  LogsRoutes &
  RemindersRoutes &
  PhotosRoutes &
  ListingsRoutes &
  AssistantRoutes &
  BackupRoutes &
  SpreadsheetsRoutes &
  BreedingRoutes &
  LabelsRoutes;

export const STACK_SCREENS = {
  ...ROOMS_SCREENS,
  ...TANKS_SCREENS,
  ...SETTINGS_SCREENS,
  ...STOCK_SCREENS,
  ...SALES_SCREENS,
  ...LOGS_SCREENS,
  ...REMINDERS_SCREENS,
  ...PHOTOS_SCREENS,
  ...LISTINGS_SCREENS,
  ...ASSISTANT_SCREENS,
  ...BACKUP_SCREENS,
  ...SPREADSHEETS_SCREENS,
  ...BREEDING_SCREENS,
  ...LABELS_SCREENS,
};

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: RouteProp<RootRoutes, Name>;
  navigation: NativeStackNavigationProp<RootRoutes, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
