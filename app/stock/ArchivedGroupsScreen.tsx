import Archive from 'lucide-react-native/icons/archive';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { GroupRow } from '@/components/stock/GroupRow';
import { NoGroupMatches } from '@/components/stock/NoGroupMatches';
import { useListContentStyle } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { getTankName } from '@/hooks/stock/wording';
import { useAllRecords } from '@/hooks/useRecords';
import { searchGroups } from '@/lib/domain/stock/search';
import { listArchivedGroups } from '@/lib/domain/stock/selectors';

export function ArchivedGroupsScreen({ route }: ScreenProps<'ArchivedGroups'>) {
  const tankId = route.params?.tankId;
  const records = useAllRecords();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const groups = useMemo(() => listArchivedGroups(records, tankId), [records, tankId]);

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={tankId ? getTankName(records, tankId) : 'All tanks'}
        title="Archived groups"
      >
        {groups.length > 0 && (
          <SearchField placeholder="Search archived groups" value={query} onChangeText={setQuery} />
        )}
      </ScreenHeader>
      <FlatList
        data={searchGroups(records, groups, query)}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          groups.length > 0 ? (
            <NoGroupMatches onClear={() => setQuery('')} />
          ) : (
            <MessageView
              icon={Archive}
              tone="gray"
              title="No archived groups"
              message="When a group’s last fish is sold, moved or lost, it is kept here with its history."
            />
          )
        }
        renderItem={({ item }) => (
          <GroupRow group={item} tankName={getTankName(records, item.tankId)} />
        )}
      />
    </Screen>
  );
}
