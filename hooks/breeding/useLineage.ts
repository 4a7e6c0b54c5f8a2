import { useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { buildAncestryTree } from '@/lib/domain/breeding/ancestry';
import { computeLineEarnings, listBroodsOfGroup, listOffspring } from '@/lib/domain/breeding/line';
import { findBrood } from '@/lib/domain/breeding/selectors';
import { computeBroodStatistics } from '@/lib/domain/breeding/statistics';
import { getStartDate } from '@/lib/domain/breeding/timeline';
import { findGroup } from '@/lib/domain/stock/selectors';

/** What Group Detail shows about breeding. `broods` is newest first. */
export function useLineage(groupId: string) {
  const records = useAllRecords();
  const { currency } = useFormat();
  return useMemo(() => {
    const group = findGroup(records, groupId);
    if (!group) return undefined;
    const originBrood = findBrood(records, group.broodId);
    const broods = listBroodsOfGroup(records, group);
    const newestBroods = [...broods].reverse();
    return {
      group,
      tree: buildAncestryTree(records, group),
      origin: originBrood && {
        broodId: originBrood.id,
        startDate: getStartDate(records, originBrood),
      },
      broods: newestBroods,
      statistics: computeBroodStatistics(records, broods),
      offspring: listOffspring(records, newestBroods),
      earnings: computeLineEarnings(records, group, currency),
    };
  }, [currency, groupId, records]);
}
