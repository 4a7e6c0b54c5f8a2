import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { prefixGeneration } from '@/hooks/breeding/wording';
import { getTankName } from '@/hooks/stock/wording';
import { useRecords } from '@/hooks/useRecords';
import { getGeneration } from '@/lib/domain/breeding/ancestry';
import type { BroodStatistics } from '@/lib/domain/breeding/statistics';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';

import { BroodFigures } from './BroodFigures';

interface ParentCardProps {
  group: StockGroup;
  statistics: BroodStatistics;
}

export function ParentCard({ group, statistics }: ParentCardProps) {
  const navigation = useNavigation();
  const isActive = group.status === 'active';
  const subtitle = useRecords((records) =>
    prefixGeneration(
      getGeneration(records, group.broodId),
      isActive ? getTankName(records, group.tankId) : 'Archived'
    )
  );
  return (
    <Card
      className="gap-3"
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    >
      <View className="flex-row items-center gap-3">
        <RowContent
          icon={Heart}
          tone={isActive ? 'pink' : 'gray'}
          title={getGroupName(group)}
          subtitle={subtitle}
          hasChevron
        />
      </View>
      <BroodFigures statistics={statistics} />
    </Card>
  );
}
