import { useMemo } from 'react';

import { describeCounts, getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { getGeneration, isDescendantOfBrood } from '@/lib/domain/breeding/ancestry';
import { isSameSpecies } from '@/lib/domain/breeding/fry';
import { findGroup, getGroupName, selectGroups } from '@/lib/domain/stock/selectors';
import { joinDetails } from '@/lib/utils/text';

import { prefixGeneration } from './wording';

/**
 * The groups that can be a parent. With `partnerId`, that group is omitted and its species is listed
 * first. With `broodId`, archived groups are included and the brood's descendants are omitted.
 */
export function useParentChoices({
  partnerId,
  broodId,
}: {
  partnerId?: string | null;
  broodId?: string;
}) {
  const records = useAllRecords();
  const format = useFormat();
  return useMemo(() => {
    const partner = partnerId ? findGroup(records, partnerId) : undefined;
    const groups = selectGroups(records).filter(
      (group) =>
        group.id !== partnerId &&
        (broodId ? !isDescendantOfBrood(records, group, broodId) : group.status === 'active')
    );
    const relatedGroups = groups.filter((group) => partner && isSameSpecies(group, partner));
    return Array.from(new Set([...relatedGroups, ...groups]), (group) => ({
      value: group.id,
      label: getGroupName(group),
      detail: prefixGeneration(
        getGeneration(records, group.broodId),
        joinDetails(getTankName(records, group.tankId), describeCounts(group, format))
      ),
    }));
  }, [broodId, format, partnerId, records]);
}
