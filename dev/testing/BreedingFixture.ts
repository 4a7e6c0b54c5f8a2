import { addDays } from 'date-fns/addDays';

import { addBreedingEntry, type NewBreedingEntry } from '@/lib/domain/breeding/commands';
import { addFryToStock } from '@/lib/domain/breeding/fry';
import { requireBrood } from '@/lib/domain/breeding/selectors';
import type { BreedingEvent, Counts, LogEntry } from '@/lib/domain/schemas';
import type { NewGroup } from '@/lib/domain/stock/groups';
import { moveStock } from '@/lib/domain/stock/moves';
import { requireGroup } from '@/lib/domain/stock/selectors';

import { createCounts, StockFixture } from './stockFixtures';

/** Two males and two females in "Tank A", and an empty "Tank B". */
export class BreedingFixture extends StockFixture {
  constructor(fields: Partial<NewGroup> = {}) {
    super(createCounts(2, 2, 0), fields);
  }

  advanceDays(dayCount: number): void {
    this.now = addDays(this.now, dayCount);
  }

  getGroup(groupId: string) {
    return requireGroup(this.records, groupId);
  }

  getBrood(broodId: string) {
    return requireBrood(this.records, broodId);
  }

  addEntry(
    breedingEvent: BreedingEvent,
    count: number | null = null,
    fields: Partial<NewBreedingEntry> = {}
  ): LogEntry {
    const input = { tankId: this.tankId, breedingGroupId: this.groupId, breedingEvent, count };
    const [entry] = this.runCommand(addBreedingEntry, { ...input, ...fields }).logEntry ?? [];
    if (!entry) throw new Error('addBreedingEntry returned no logEntry');
    return entry;
  }

  /** As `addEntry`, and returns the id of the entry's brood. */
  logEvent(...parameters: Parameters<BreedingFixture['addEntry']>): string {
    const { id, broodId } = this.addEntry(...parameters);
    if (broodId === null) throw new Error(`logEntry ${id} has no brood`);
    return broodId;
  }

  /** Returns the new group's id. */
  stockFry(broodId: string): string {
    const [group] = this.runCommand(addFryToStock, { broodId }).stockGroup ?? [];
    if (!group) throw new Error('addFryToStock returned no stockGroup');
    return group.id;
  }

  /** Starts a brood of 20 fry a day later, adds them to stock, and returns their group's id. */
  raiseFry(breedingGroupId = this.groupId, secondGroupId?: string): string {
    this.advanceDays(1);
    const fields = { breedingGroupId, secondGroupId, broodId: null };
    return this.stockFry(this.logEvent('fryCount', 20, fields));
  }

  /** Moves part of a group a day later, and returns the new group's id. */
  splitGroup(groupId: string, counts: Counts, toTankId = this.otherTankId): string {
    this.advanceDays(1);
    const [group] = this.runCommand(moveStock, { groupId, counts, toTankId }).stockGroup ?? [];
    if (!group) throw new Error('moveStock returned no stockGroup');
    return group.id;
  }
}
