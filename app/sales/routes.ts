import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type SalesRoutes = {
  MarkSold: { groupId: string };
  BulkSale: { groupIds: string[] };
  SalesHistory: undefined;
  SaleForm: { saleId: string };
};

export const SALES_SCREENS: ScreenDefinitions<SalesRoutes> = {};
