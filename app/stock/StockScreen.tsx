import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';

import { GroupSelectionBar } from '@/components/stock/GroupSelectionBar';
import { StockList } from '@/components/stock/StockList';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { getSelectionHeaderProps } from '@/components/ui/SelectionBar';
import { useSelection } from '@/components/ui/useSelection';
import { describeFishCount } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { listSpeciesSections, searchGroups, selectOverviewGroups } from '@/lib/domain/stock/search';
import { countFish } from '@/lib/domain/stock/selectors';

export function StockScreen() {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const groups = selectOverviewGroups(records);
  const matches = useMemo(
    () => searchGroups(records, groups, deferredQuery),
    [deferredQuery, groups, records]
  );
  const sections = useMemo(() => listSpeciesSections(matches), [matches]);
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
      <StockList
        // A new list starts at the top, and renders one screen of matches before the rest.
        key={deferredQuery}
        sections={sections}
        selection={selection}
        hasStock={hasStock}
        isFiltered={matches !== groups}
        onQueryChange={setQuery}
      />
      <GroupSelectionBar selection={selection} />
    </Screen>
  );
}
