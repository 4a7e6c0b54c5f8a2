import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type StockRoutes = {
  GroupForm: { tankId?: string; groupId?: string } | undefined;
  GroupDetail: { groupId: string };
  ChangeGender: { groupId: string };
  MoveStock: { groupIds: string[] };
  RecordLoss: { groupId: string };
  Recount: { groupId: string };
  AddToGroup: { groupId: string };
  AdjustmentForm: { adjustmentId: string };
  ArchivedGroups: undefined;
};

export const STOCK_SCREENS: ScreenDefinitions<StockRoutes> = {};
