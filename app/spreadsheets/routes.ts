import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type SpreadsheetsRoutes = {
  SpreadsheetImport: undefined;
};

export const SPREADSHEETS_SCREENS: ScreenDefinitions<SpreadsheetsRoutes> = {};
