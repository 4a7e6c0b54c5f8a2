import { useCallback } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { deleteGroup } from '@/lib/domain/stock/groups';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';

export function useDeleteGroup() {
  const runCommand = useCommand();
  return useCallback(
    (group: StockGroup) =>
      runCommand(
        deleteGroup,
        { groupId: group.id },
        {
          message: ({ stockAdjustment }) =>
            stockAdjustment?.length
              ? `${getGroupName(group)} archived with its history`
              : `${getGroupName(group)} deleted`,
        }
      ),
    [runCommand]
  );
}
