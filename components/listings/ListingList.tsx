import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { getRowPosition, useListContentStyle, type RowPosition } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Listing } from '@/lib/api/types';
import type { ListingStatus } from '@/lib/domain/listings/status';

import { GroupListingRow, UnknownListingRow } from './ListingRows';

export interface ListingSection {
  title: string;
  rows: readonly (ListingStatus | Listing)[];
}

type ListItem =
  | { key: string; title: string }
  | { key: string; row: ListingStatus | Listing; position: RowPosition };

function flattenSection({ title, rows }: ListingSection): ListItem[] {
  if (rows.length === 0) return [];
  const rowItems = rows.map((row, index) => ({
    key: row.groupId,
    row,
    position: getRowPosition(index, rows.length),
  }));
  return [{ key: title, title }, ...rowItems];
}

interface ListingListProps {
  /** Empty sections are omitted. */
  sections: ListingSection[];
  isPreview?: boolean;
  /** Rendered above the sections. */
  children: ReactNode;
}

export function ListingList({ sections, isPreview = false, children }: ListingListProps) {
  const contentStyle = useListContentStyle({ gap: 0 });

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('title' in item) return <SectionHeader title={item.title} className="pb-3 pt-4" />;
    const { row, position } = item;
    if ('remoteListingId' in row) return <UnknownListingRow listing={row} position={position} />;
    return <GroupListingRow groupId={row.groupId} position={position} isPreview={isPreview} />;
  }

  return (
    <FlatList
      data={sections.flatMap(flattenSection)}
      renderItem={renderItem}
      initialNumToRender={10}
      windowSize={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<View className="gap-3">{children}</View>}
    />
  );
}
