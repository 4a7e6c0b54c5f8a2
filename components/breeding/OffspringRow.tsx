import Fish from 'lucide-react-native/icons/fish';

import { prefixGeneration } from '@/hooks/breeding/wording';
import { describeCounts, getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { getGeneration } from '@/lib/domain/breeding/ancestry';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';
import { joinDetails } from '@/lib/utils/text';

import { RelativeRow } from './RelativeRow';

export function OffspringRow({ group }: { group: StockGroup }) {
  const format = useFormat();
  const records = useAllRecords();
  const isActive = group.status === 'active';
  const location = isActive
    ? joinDetails(getTankName(records, group.tankId), describeCounts(group, format))
    : 'Archived';
  return (
    <RelativeRow
      groupId={group.id}
      icon={Fish}
      tone={isActive ? 'blue' : 'gray'}
      title={getGroupName(group)}
      subtitle={prefixGeneration(getGeneration(records, group.broodId), location)}
    />
  );
}
