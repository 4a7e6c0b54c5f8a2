import { useCallback } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { deleteGroup } from '@/lib/domain/stock/groups';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';

/** The returned function resolves with true when the group was deleted rather than archived. */
export function useDeleteGroup(): (group: StockGroup) => Promise<boolean> {
  const runCommand = useCommand();
  return useCallback(
    async (group) => {
      const changes = await runCommand(
        deleteGroup,
        { groupId: group.id },
        {
          message: ({ stockAdjustment }) =>
            stockAdjustment?.length
              ? `${getGroupName(group)} archived with its history`
              : `${getGroupName(group)} deleted`,
        }
      );
      return !!changes?.stockGroup?.some((record) => record.deleted);
    },
    [runCommand]
  );
}
