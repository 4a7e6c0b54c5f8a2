import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  /** Names the items in the button that shows more of them. */
  pluralNoun: string;
  header?: ReactNode;
  renderItem: (item: Item) => ReactNode;
}

/** A card that shows the first rows of a list, and more on request. */
export function ExpandableRows<Item>({
  items,
  pluralNoun,
  header,
  renderItem,
}: ExpandableRowsProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {header}
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="text"
          size="compact"
          label={`Show more ${pluralNoun}`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
