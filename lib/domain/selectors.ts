import type { RecordTable } from './recordTable';
import type { Records } from './records';
import type { RecordOf, RecordType } from './schemas';

export type Selector<Result> = (records: Records) => Result;

const NO_ITEMS: readonly never[] = [];

/** Caches the latest result, and recomputes only when one of the `types` tables has changed. */
export function memoizeSelector<Result>(
  types: readonly RecordType[],
  compute: Selector<Result>
): Selector<Result> {
  let cache: { records: Records; result: Result } | undefined;
  return (records) => {
    if (!cache || types.some((type) => cache?.records[type] !== records[type])) {
      cache = { records, result: compute(records) };
    }
    return cache.result;
  };
}

/** Caches a result per argument identity, such as a list that `createIndex` returned. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as Result;
  };
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/**
 * Creates a lookup of the undeleted records of one type by key, in no defined order. The index is
 * updated from the shards that changed, and a key's list keeps its identity until it changes.
 */
export function createIndex<Type extends RecordType>(
  type: Type,
  getKey: (record: RecordOf<Type>) => string | null
): (records: Records, key: string) => readonly RecordOf<Type>[] {
  type Item = RecordOf<Type>;
  const lists = new Map<string | null, readonly Item[]>();
  let indexedTable: RecordTable<Item> | undefined;

  /** One pass without copying the table, since most records of a large one can have no key. */
  function listAddedItems(table: RecordTable<Item>): Item[] {
    const items: Item[] = [];
    table.shards.forEach((shard, index) => {
      const indexedShard = indexedTable?.shards[index];
      if (shard === indexedShard) return;
      shard.forEach((item) => {
        if (item.deleted || getKey(item) === null) return;
        if (indexedShard?.get(item.id) !== item) items.push(item);
      });
    });
    return items;
  }

  function updateIndex(table: RecordTable<Item>): void {
    const removed = new Set(indexedTable?.listDifferences(table));
    const addedByKey = groupBy(listAddedItems(table), getKey);
    for (const key of new Set([...addedByKey.keys(), ...Array.from(removed, getKey)])) {
      if (key === null) continue;
      const kept = (lists.get(key) ?? []).filter((item) => !removed.has(item));
      lists.set(key, kept.concat(addedByKey.get(key) ?? []));
    }
    indexedTable = table;
  }

  return (records, key) => {
    const table: RecordTable<Item> = records[type];
    if (table !== indexedTable) updateIndex(table);
    return lists.get(key) ?? NO_ITEMS;
  };
}
