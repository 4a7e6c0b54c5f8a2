import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsRoutes> = {
  Settings: { component: SettingsScreen, presentation: 'detail' },
};
