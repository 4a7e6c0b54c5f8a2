import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { updateGroups } from '@/lib/domain/stock/groups';

export function useListForSale() {
  const runCommand = useCommand();
  const { formatCount } = useFormat();
  return (groupIds: readonly string[], listForSale: boolean) =>
    runCommand(
      updateGroups,
      groupIds.map((groupId) => ({ groupId, listForSale })),
      {
        message: `${formatCount(groupIds.length, 'group')} ${listForSale ? 'listed for sale' : 'unlisted'}`,
      }
    );
}
