import type { BaseRecord } from './schemas';

export type Shard<Item> = ReadonlyMap<string, Item>;

/**
 * An immutable collection of records, tombstones included, sharded by the first byte of the id.
 * A write copies only the shards it touches, so comparing shards by identity finds what changed.
 */
export class RecordTable<Item extends BaseRecord> {
  private constructor(readonly shards: readonly Shard<Item>[]) {}

  static createEmpty<Item extends BaseRecord>(shardCount: number): RecordTable<Item> {
    return new RecordTable(Array.from({ length: shardCount }, () => new Map<string, Item>()));
  }

  static fromShards<Item extends BaseRecord>(shards: readonly Item[][]): RecordTable<Item> {
    return new RecordTable(shards.map((items) => new Map(items.map((item) => [item.id, item]))));
  }

  get size(): number {
    return this.shards.reduce((size, shard) => size + shard.size, 0);
  }

  get(id: string): Item | undefined {
    return this.shards[this.getShardIndex(id)]?.get(id);
  }

  /** Every record, tombstones included, in no defined order. */
  listAll(): Item[] {
    return this.shards.flatMap((shard) => Array.from(shard.values()));
  }

  listUndeleted(): Item[] {
    return this.listAll().filter((item) => !item.deleted);
  }

  withRecords(items: readonly Item[]): RecordTable<Item> {
    if (items.length === 0) return this;
    const copies = new Map<number, Map<string, Item>>();
    for (const item of items) {
      const index = this.getShardIndex(item.id);
      const copy = copies.get(index) ?? new Map(this.shards[index]);
      copies.set(index, copy.set(item.id, item));
    }
    return new RecordTable(this.shards.map((shard, index) => copies.get(index) ?? shard));
  }

  /** The records that differ between this table and `other`, as they are in this table. */
  listDifferences(other: RecordTable<Item>): Item[] {
    return this.shards.flatMap((shard, index) => {
      const otherShard = other.shards[index];
      if (shard === otherShard) return [];
      return Array.from(shard.values()).filter((item) => otherShard?.get(item.id) !== item);
    });
  }

  private getShardIndex(id: string): number {
    return parseInt(id.slice(0, 2), 16) % this.shards.length;
  }
}
