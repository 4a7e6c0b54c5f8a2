import { useCallback } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { deleteTanks } from '@/lib/domain/tanks/commands';

/** Resolves with whether the tanks were deleted. */
export function useDeleteTanks(): (tankIds: readonly string[]) => Promise<boolean> {
  const runCommand = useCommand();
  return useCallback(
    async (tankIds) => {
      const changes = await runCommand(
        deleteTanks,
        { tankIds },
        {
          message: ({ tank = [] }) =>
            `Deleted ${tank.length === 1 ? tank[0]?.name : `${tank.length} tanks`}`,
        }
      );
      return changes !== null;
    },
    [runCommand]
  );
}
