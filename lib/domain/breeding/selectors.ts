import { createNotFoundError } from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { listAdjustmentsByGroup, listBroodsByTank } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { Brood, StoredStockGroup } from '@/lib/domain/schemas';
import { createIndex, memoizeByIdentity, memoizeSelector } from '@/lib/domain/selectors';
import { compareByCreation } from '@/lib/domain/sortedList';
import { sumCounts } from '@/lib/domain/stock/counts';
import { compareStrings } from '@/lib/utils/text';

import { getStartDate, getTimeline, isEggStage } from './timeline';

/** The groups of a brood's fry, including splits, which copy `broodId`. */
export const listGroupsByBrood = createIndex('stockGroup', (group) => group.broodId);

const toClosedBrood = memoizeByIdentity((brood: Brood): Brood => ({ ...brood, closed: true }));

/** A deleted brood that gained offspring in a merge is returned as closed, so lineage stays. */
export function findBrood(records: Records, broodId: string | null): Brood | undefined {
  const brood = broodId === null ? undefined : records.brood.get(broodId);
  if (!brood?.deleted) return brood;
  return listGroupsByBrood(records, brood.id).length > 0 ? toClosedBrood(brood) : undefined;
}

export function requireBrood(records: Records, broodId: string): Brood {
  const brood = findBrood(records, broodId);
  if (!brood) throw createNotFoundError('brood', broodId);
  return brood;
}

export function requireOpenBrood(records: Records, broodId: string): Brood {
  const brood = requireBrood(records, broodId);
  if (brood.closed) throw new DomainError({ code: 'broodClosed' }, `brood ${broodId} is closed`);
  return brood;
}

/** Oldest first. Returns a new list. */
export function sortByStartDate(records: Records, broods: Iterable<Brood>): Brood[] {
  return Array.from(broods, (brood) => ({
    brood,
    sortKey: getStartDate(records, brood) + brood.id,
  }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ brood }) => brood);
}

/** Open and closed broods, in no defined order. Unlike `selectBroods`, it reads no log entries. */
export const selectUnsortedBroods = memoizeSelector(['brood', 'stockGroup'], (records) =>
  records.brood.listAll().flatMap(({ id }) => findBrood(records, id) ?? [])
);

/** Open and closed broods, oldest first. */
export const selectBroods = memoizeSelector(['brood', 'stockGroup', 'logEntry'], (records) =>
  sortByStartDate(records, selectUnsortedBroods(records))
);

/** In no defined order. It reads no log entries, so the first screen can count them cheaply. */
export const selectOpenBroods = memoizeSelector(['brood'], (records) =>
  records.brood.listUndeleted().filter((brood) => !brood.closed)
);

const filterOpenBroods = memoizeByIdentity((broods: readonly Brood[]) =>
  broods.filter((brood) => !brood.closed).sort(compareByCreation)
);

/** Keeps its identity until a brood of the tank changes. */
export function listOpenBroodsInTank(records: Records, tankId: string): readonly Brood[] {
  return filterOpenBroods(listBroodsByTank(records, tankId));
}

/** Includes archived and deleted groups, which still name the brood. */
export function listParentGroups(records: Records, brood: Brood): StoredStockGroup[] {
  return brood.parentGroupIds.flatMap((groupId) => records.stockGroup.get(groupId) ?? []);
}

/** The latest fry count, less the fry that are already stock. Undefined before fry are counted. */
export function countUnstockedFry(records: Records, broodId: string): number | undefined {
  const { latestCount } = getTimeline(records, broodId);
  if (!latestCount || isEggStage(latestCount.breedingEvent)) return undefined;
  const stockedCount = listGroupsByBrood(records, broodId)
    .flatMap((group) => listAdjustmentsByGroup(records, group.id))
    .filter((adjustment) => adjustment.reason === 'born')
    .reduce((count, adjustment) => count + sumCounts(adjustment), 0);
  return Math.max(0, latestCount.count - stockedCount);
}
