import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { AddToGroupScreen } from './AddToGroupScreen';
import { AdjustmentFormScreen } from './AdjustmentFormScreen';
import { ArchivedGroupsScreen } from './ArchivedGroupsScreen';
import { ChangeGenderScreen } from './ChangeGenderScreen';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupFormScreen } from './GroupFormScreen';
import { MoveStockScreen } from './MoveStockScreen';
import { RecordLossScreen } from './RecordLossScreen';
import { RecountScreen } from './RecountScreen';

export type StockRoutes = {
  GroupForm: { tankId?: string; groupId?: string } | undefined;
  GroupDetail: { groupId: string };
  ChangeGender: { groupId: string };
  MoveStock: { groupIds: string[] };
  RecordLoss: { groupId: string };
  Recount: { groupId: string };
  AddToGroup: { groupId: string };
  AdjustmentForm: { adjustmentId: string };
  ArchivedGroups: { tankId?: string } | undefined;
};

export const STOCK_SCREENS: ScreenDefinitions<StockRoutes> = {
  GroupForm: { component: GroupFormScreen, presentation: 'form' },
  GroupDetail: { component: GroupDetailScreen, presentation: 'detail' },
  ChangeGender: { component: ChangeGenderScreen, presentation: 'sheet' },
  MoveStock: { component: MoveStockScreen, presentation: 'sheet' },
  RecordLoss: { component: RecordLossScreen, presentation: 'sheet' },
  Recount: { component: RecountScreen, presentation: 'sheet' },
  AddToGroup: { component: AddToGroupScreen, presentation: 'sheet' },
  AdjustmentForm: { component: AdjustmentFormScreen, presentation: 'sheet' },
  ArchivedGroups: { component: ArchivedGroupsScreen, presentation: 'detail' },
};
