import type { Command } from '@/lib/domain/command';
import { DomainError, type DomainErrorDetail } from '@/lib/domain/errors';
import { applyChanges } from '@/lib/domain/records';
import { markSold, type NewSale } from '@/lib/domain/sales/commands';
import type { Counts } from '@/lib/domain/schemas';
import type { NewGroup } from '@/lib/domain/stock/groups';
import { requireGroup } from '@/lib/domain/stock/selectors';

import { FishRoomBuilder } from './FishRoomBuilder';

export function createCounts(male: number, female: number, unsexed: number): Counts {
  return { male, female, unsexed };
}

/** One guppy group in "Tank A", and an empty "Tank B". */
export class StockFixture extends FishRoomBuilder {
  readonly tankId = this.addTank('Tank A');
  readonly otherTankId = this.addTank('Tank B');
  readonly groupId: string;

  constructor(counts: Counts, fields: Partial<NewGroup> = {}) {
    super();
    this.groupId = this.addGroup(this.tankId, counts, fields);
  }

  get group() {
    return requireGroup(this.records, this.groupId);
  }

  /** Returns the sale's id. */
  addSale(counts: Counts, fields: Partial<NewSale> = {}): string {
    const input = { groupId: this.groupId, counts, price: 10, currency: 'USD', ...fields };
    const [sale] = this.runCommand(markSold, input).sale ?? [];
    if (!sale) throw new Error('markSold returned no sale');
    return sale.id;
  }

  /** Runs each command on the same records, a second apart, as offline devices that then merge. */
  runConcurrently(...steps: [command: Command<never>, input: unknown][]): void {
    const baseRecords = this.records;
    for (const [command, input] of steps) {
      this.now = new Date(this.now.getTime() + 1000);
      this.records = applyChanges(this.records, command(baseRecords, input as never, this.context));
    }
  }

  /** Undefined when the command succeeds. */
  getRejection<Input>(command: Command<Input>, input: Input): DomainErrorDetail | undefined {
    try {
      this.runCommand(command, input);
      return undefined;
    } catch (error) {
      if (error instanceof DomainError) return error.detail;
      throw error;
    }
  }
}
