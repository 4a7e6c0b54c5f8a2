import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { SpreadsheetImportScreen } from './SpreadsheetImportScreen';

export type SpreadsheetsRoutes = {
  SpreadsheetImport: undefined;
};

export const SPREADSHEETS_SCREENS: ScreenDefinitions<SpreadsheetsRoutes> = {
  SpreadsheetImport: { component: SpreadsheetImportScreen, presentation: 'form' },
};
