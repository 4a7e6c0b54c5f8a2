import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getRowPosition, useListContentStyle } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { BroodSection } from '@/hooks/breeding/overviewSelectors';
import { useRecords } from '@/hooks/useRecords';
import type { Selector } from '@/lib/domain/selectors';

import { BroodRow } from './BroodRow';

interface BroodListProps {
  /** Must be memoized. */
  selectSections: Selector<readonly BroodSection[]>;
  emptyView: ReactElement;
}

export function BroodList({ selectSections, emptyView }: BroodListProps) {
  const sections = useRecords(selectSections);
  const contentStyle = useListContentStyle({ gap: 0 });
  const rows = useMemo(
    () =>
      sections.flatMap((section) =>
        section.broods.map((brood, rowIndex) => ({ section, brood, rowIndex }))
      ),
    [sections]
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={({ brood }) => brood.id}
      contentContainerStyle={contentStyle}
      initialNumToRender={8}
      windowSize={3}
      ListEmptyComponent={emptyView}
      renderItem={({ item: { section, brood, rowIndex }, index }) => (
        <>
          {rowIndex === 0 && (
            <SectionHeader
              title={section.title}
              detail={String(section.broods.length)}
              className={index === 0 ? 'pb-3' : 'pb-3 pt-4'}
            />
          )}
          <BroodRow brood={brood} position={getRowPosition(rowIndex, section.broods.length)} />
        </>
      )}
    />
  );
}
