import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { FlatList } from 'react-native';

import { useListContentStyle } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Selection } from '@/components/ui/useSelection';
import { describeFishCount, getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import type { SpeciesSection } from '@/lib/domain/stock/search';
import type { StockGroup } from '@/lib/domain/stock/selectors';

import { ArchivedGroupsLink } from './ArchivedGroupsLink';
import { GroupRow } from './GroupRow';
import { NoGroupMatches } from './NoGroupMatches';

interface StockListProps {
  sections: readonly SpeciesSection[];
  selection: Selection;
  hasStock: boolean;
  isFiltered: boolean;
  /** Must be stable. */
  onQueryChange: (query: string) => void;
}

/** Groups under species headings. Memoized, so that a keystroke renders the search field alone. */
export const StockList = memo(function StockList({
  sections,
  selection,
  hasStock,
  isFiltered,
  onQueryChange,
}: StockListProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const rows = sections.flatMap((section): (SpeciesSection | StockGroup)[] => [
    section,
    ...section.groups,
  ]);

  return (
    <FlatList
      data={rows}
      // The keyboard covers the rest while the query changes.
      initialNumToRender={isFiltered ? 4 : 6}
      windowSize={3}
      keyExtractor={(row) => ('groups' in row ? `species ${row.key}` : row.id)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useListContentStyle()}
      ListEmptyComponent={
        hasStock ? (
          <NoGroupMatches onClear={() => onQueryChange('')} />
        ) : (
          <MessageView
            title="No fish in stock"
            message="The fish of every tank show here, with a total for each species."
            action={{
              label: 'Add fish',
              icon: Plus,
              onPress: () => navigation.navigate('GroupForm'),
            }}
          />
        )
      }
      ListFooterComponent={selection.isActive ? null : <ArchivedGroupsLink />}
      renderItem={({ item }) =>
        'groups' in item ? (
          <SectionHeader title={item.name} detail={describeFishCount(item.fishCount, format)} />
        ) : (
          <GroupRow
            group={item}
            title={item.variant || item.commonName}
            tankName={getTankName(records, item.tankId)}
            isSelected={selection.getIsSelected(item.id)}
            onToggle={selection.toggleId}
          />
        )
      }
    />
  );
});
