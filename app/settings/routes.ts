import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type SettingsRoutes = {
  Settings: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsRoutes> = {};
