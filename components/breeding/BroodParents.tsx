import Heart from 'lucide-react-native/icons/heart';

import { RowGroup } from '@/components/ui/Card';
import { formatOrdinal } from '@/hooks/breeding/wording';
import { getTankName } from '@/hooks/stock/wording';
import { useAllRecords } from '@/hooks/useRecords';
import { listBroodsByParent } from '@/lib/domain/breeding/line';
import { listParentGroups } from '@/lib/domain/breeding/selectors';
import type { Brood } from '@/lib/domain/schemas';
import { getGroupName } from '@/lib/domain/stock/selectors';
import { joinDetails } from '@/lib/utils/text';

import { RelativeRow } from './RelativeRow';

export function BroodParents({ brood }: { brood: Brood }) {
  const records = useAllRecords();
  const parents = listParentGroups(records, brood);
  if (parents.length === 0) return null;
  return (
    <RowGroup>
      {parents.map((parent) => {
        const broodNumber = listBroodsByParent(records, parent.id).indexOf(brood) + 1;
        return (
          <RelativeRow
            key={parent.id}
            groupId={parent.id}
            icon={Heart}
            tone="pink"
            title={
              parents.length === 1 ? 'Parents' : `Parent in ${getTankName(records, parent.tankId)}`
            }
            subtitle={joinDetails(
              getGroupName(parent),
              broodNumber > 0 && `${formatOrdinal(broodNumber)} brood`
            )}
          />
        );
      })}
    </RowGroup>
  );
}
