import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { BulkSaleScreen } from './BulkSaleScreen';
import { MarkSoldScreen } from './MarkSoldScreen';
import { SaleFormScreen } from './SaleFormScreen';
import { SalesHistoryScreen } from './SalesHistoryScreen';

export type SalesRoutes = {
  MarkSold: { groupId: string };
  BulkSale: { groupIds: string[] };
  SalesHistory: undefined;
  SaleForm: { saleId: string };
};

export const SALES_SCREENS: ScreenDefinitions<SalesRoutes> = {
  MarkSold: { component: MarkSoldScreen, presentation: 'sheet' },
  BulkSale: { component: BulkSaleScreen, presentation: 'sheet' },
  SalesHistory: { component: SalesHistoryScreen, presentation: 'detail' },
  SaleForm: { component: SaleFormScreen, presentation: 'sheet' },
};
