import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { ArchivedGroupsLink } from '@/components/stock/ArchivedGroupsLink';
import { GroupRow } from '@/components/stock/GroupRow';
import { GroupSelectionBar } from '@/components/stock/GroupSelectionBar';
import { NoGroupMatches } from '@/components/stock/NoGroupMatches';
import { useListContentStyle } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getSelectionHeaderProps } from '@/components/ui/SelectionBar';
import { useSelection } from '@/components/ui/useSelection';
import { describeFishCount, getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { listSpeciesSections, searchGroups, selectOverviewGroups } from '@/lib/domain/stock/search';
import { countFish } from '@/lib/domain/stock/selectors';

export function StockScreen() {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const groups = selectOverviewGroups(records);
  const matches = useMemo(
    () => searchGroups(records, groups, deferredQuery),
    [deferredQuery, groups, records]
  );
  const sections = useMemo(() => listSpeciesSections(matches), [matches]);
  const rows = useMemo(
    () => sections.flatMap((section) => [section, ...section.groups]),
    [sections]
  );
  const selection = useSelection(
    useMemo(() => groups.map((group) => group.id), [groups]),
    useMemo(() => matches.map((group) => group.id), [matches])
  );
  const hasStock = groups.length > 0;
  const totalText = describeFishCount(countFish(groups), format);
  const eyebrow =
    matches === groups
      ? `${totalText} · ${format.formatCount(sections.length, 'species', 'species')}`
      : `${format.formatNumber(countFish(matches))} of ${totalText}`;
  const addFish = () => navigation.navigate('GroupForm');

  return (
    <Screen>
      <ScreenHeader
        eyebrow={hasStock ? eyebrow : 'All tanks'}
        title="Stock"
        actions={
          <>
            {hasStock && (
              <HeaderButton
                icon={ListChecks}
                label="Select groups"
                onPress={selection.enterSelection}
              />
            )}
            {hasStock && <HeaderButton icon={Plus} label="Add fish" onPress={addFish} />}
          </>
        }
        {...getSelectionHeaderProps(selection, 'Stock')}
      >
        {hasStock && (
          <SearchField
            placeholder="Search species, variant or tank"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </ScreenHeader>
      <FlatList
        // A new list starts at the top, and renders one screen of matches before the rest.
        key={deferredQuery}
        data={rows}
        extraData={selection}
        initialNumToRender={6}
        windowSize={3}
        keyExtractor={(row) => ('groups' in row ? `species ${row.key}` : row.id)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          hasStock ? (
            <NoGroupMatches onClear={() => setQuery('')} />
          ) : (
            <MessageView
              title="No fish in stock"
              message="The fish of every tank show here, with a total for each species."
              action={{ label: 'Add fish', icon: Plus, onPress: addFish }}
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
      <GroupSelectionBar selection={selection} />
    </Screen>
  );
}
