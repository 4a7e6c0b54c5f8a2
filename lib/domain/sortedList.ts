import { compareStrings } from '@/lib/utils/text';

import type { RecordTable } from './recordTable';
import type { BaseRecord, RecordOf, RecordType } from './schemas';
import type { Selector } from './selectors';

type Comparator<Item> = (left: Item, right: Item) => number;

/** Oldest first, with no ties. */
export function compareByCreation(left: BaseRecord, right: BaseRecord): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

/** The index of the first item of `sorted` that follows `item`, by binary search. */
function findInsertionIndex<Item>(sorted: Item[], item: Item, compare: Comparator<Item>): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sorted[middle] as Item, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Both lists must be sorted. The number of comparisons grows with `added`, not with `kept`. */
function mergeSorted<Item>(kept: Item[], added: Item[], compare: Comparator<Item>): Item[] {
  const merged: Item[] = [];
  let keptIndex = 0;
  for (const item of added) {
    const endIndex = findInsertionIndex(kept, item, compare);
    while (keptIndex < endIndex) merged.push(kept[keptIndex++] as Item);
    merged.push(item);
  }
  return merged.concat(kept.slice(keptIndex));
}

/**
 * Creates a selector of every record of one type, tombstones included, in the order of `compare`,
 * which must have no ties. After a commit, only the changed records are sorted.
 */
export function createSortedList<Type extends RecordType>(
  type: Type,
  compare: Comparator<RecordOf<Type>>
): Selector<readonly RecordOf<Type>[]> {
  let sorted: RecordOf<Type>[] = [];
  let sortedTable: RecordTable<RecordOf<Type>> | undefined;

  return (records) => {
    const table: RecordTable<RecordOf<Type>> = records[type];
    if (table === sortedTable) return sorted;
    const removed = new Set(sortedTable?.listDifferences(table));
    const added = sortedTable ? table.listDifferences(sortedTable) : table.listAll();
    const kept = sorted.filter((item) => !removed.has(item));
    sorted = mergeSorted(kept, added.sort(compare), compare);
    sortedTable = table;
    return sorted;
  };
}
