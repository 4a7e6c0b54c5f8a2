import type { ScreenProps } from '@/app/navigation/routes';
import { GroupSheetLoader } from '@/components/stock/GroupSheetLoader';
import { MoveGroupSheet } from '@/components/stock/MoveGroupSheet';
import { MoveGroupsSheet } from '@/components/stock/MoveGroupsSheet';

export function MoveStockScreen({ route }: ScreenProps<'MoveStock'>) {
  const { groupIds } = route.params;
  const [groupId] = groupIds;
  if (!groupId || groupIds.length > 1) return <MoveGroupsSheet groupIds={groupIds} />;
  return <GroupSheetLoader groupId={groupId} title="Move fish" sheet={MoveGroupSheet} />;
}
