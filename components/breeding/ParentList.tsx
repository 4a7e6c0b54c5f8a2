import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { useListContentStyle } from '@/components/ui/layout';
import { useAllRecords } from '@/hooks/useRecords';
import { listParentStatistics } from '@/lib/domain/breeding/statistics';

import { ParentCard } from './ParentCard';

export function ParentList() {
  const records = useAllRecords();
  const parents = useMemo(() => listParentStatistics(records), [records]);
  return (
    <FlatList
      data={parents}
      keyExtractor={({ group }) => group.id}
      contentContainerStyle={useListContentStyle()}
      initialNumToRender={6}
      windowSize={5}
      renderItem={({ item }) => <ParentCard {...item} />}
    />
  );
}
