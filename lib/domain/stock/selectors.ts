import { createNotFoundError } from '@/lib/domain/command';
import { listAdjustmentsByGroup, listSalesByGroup } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { Counts, StoredStockGroup } from '@/lib/domain/schemas';
import { groupBy, memoizeSelector } from '@/lib/domain/selectors';
import { compareByCreation, createSortedList } from '@/lib/domain/sortedList';
import { compareNames } from '@/lib/utils/text';

import { NO_FISH, sumCounts } from './counts';
import { replayGroup } from './history';

/** A group as screens and exports see it: the stored record with its derived fields. */
export type StockGroup = StoredStockGroup &
  Counts & { total: number; status: 'active' | 'archived'; needsRecount: boolean };

export const GROUP_SOURCE_TYPES = ['stockGroup', 'stockAdjustment', 'sale', 'brood'] as const;

const NO_GROUPS: readonly StockGroup[] = [];

const selectParentGroupIds = memoizeSelector(
  ['brood'],
  (records) => new Set(records.brood.listUndeleted().flatMap((brood) => brood.parentGroupIds))
);

/** The parents of the open broods. */
export const selectBreedingGroupIds = memoizeSelector(['brood'], (records) => {
  const openBroods = records.brood.listUndeleted().filter((brood) => !brood.closed);
  return new Set(openBroods.flatMap((brood) => brood.parentGroupIds));
});

/** A group with sales, transfers or broods is part of other records' history. */
export function hasSharedHistory(records: Records, groupId: string): boolean {
  return (
    listSalesByGroup(records, groupId).length > 0 ||
    listAdjustmentsByGroup(records, groupId).some(({ reason }) => reason === 'transfer') ||
    selectParentGroupIds(records).has(groupId)
  );
}

const derivedGroups = new WeakMap<
  StoredStockGroup,
  { adjustments: object; sales: object; group: StockGroup }
>();

/** Keeps the result's identity until the group or one of its events changes. */
function deriveGroup(records: Records, stored: StoredStockGroup): StockGroup {
  const adjustments = listAdjustmentsByGroup(records, stored.id);
  const sales = listSalesByGroup(records, stored.id);
  const cached = derivedGroups.get(stored);
  if (cached?.adjustments === adjustments && cached.sales === sales) return cached.group;

  const { counts, needsRecount } = stored.deleted
    ? { counts: NO_FISH, needsRecount: false }
    : replayGroup(records, stored.id);
  const total = sumCounts(counts);
  const status = total > 0 ? 'active' : 'archived';
  const group: StockGroup = { ...stored, ...counts, total, status, needsRecount };
  derivedGroups.set(stored, { adjustments, sales, group });
  return group;
}

/** A deleted group that gained shared history in a merge is visible, as archived. */
function isGroupVisible(records: Records, stored: StoredStockGroup): boolean {
  return !stored.deleted || hasSharedHistory(records, stored.id);
}

export function findGroup(records: Records, groupId: string): StockGroup | undefined {
  const stored = records.stockGroup.get(groupId);
  return stored && isGroupVisible(records, stored) ? deriveGroup(records, stored) : undefined;
}

export function requireGroup(records: Records, groupId: string): StockGroup {
  const group = findGroup(records, groupId);
  if (!group) throw createNotFoundError('stockGroup', groupId);
  return group;
}

export function getGroupName({
  commonName,
  variant,
}: Pick<StoredStockGroup, 'commonName' | 'variant'>): string {
  return variant ? `${commonName} · ${variant}` : commonName;
}

function compareGroupNames(left: StoredStockGroup, right: StoredStockGroup): number {
  return (
    compareNames(left.commonName, right.commonName) || compareNames(left.variant, right.variant)
  );
}

const selectSortedGroups = createSortedList(
  'stockGroup',
  (left, right) => compareGroupNames(left, right) || compareByCreation(left, right)
);

/** Active and archived groups, by species and then variant. */
export const selectGroups = memoizeSelector(GROUP_SOURCE_TYPES, (records) =>
  selectSortedGroups(records)
    .filter((stored) => isGroupVisible(records, stored))
    .map((stored) => deriveGroup(records, stored))
);

export const selectActiveGroups = memoizeSelector(GROUP_SOURCE_TYPES, (records) =>
  selectGroups(records).filter((group) => group.status === 'active')
);

const selectArchivedGroups = memoizeSelector(GROUP_SOURCE_TYPES, (records) =>
  selectGroups(records).filter((group) => group.status === 'archived')
);

const selectActiveGroupsByTank = memoizeSelector(GROUP_SOURCE_TYPES, (records) =>
  groupBy(selectActiveGroups(records), (group) => group.tankId)
);

export function listActiveGroupsInTank(records: Records, tankId: string): readonly StockGroup[] {
  return selectActiveGroupsByTank(records).get(tankId) ?? NO_GROUPS;
}

export function countFish(groups: readonly StockGroup[]): number {
  return groups.reduce((fishCount, group) => fishCount + group.total, 0);
}

/** Without `tankId`, the archived groups of all tanks. */
export function listArchivedGroups(records: Records, tankId?: string): readonly StockGroup[] {
  const groups = selectArchivedGroups(records);
  return tankId ? groups.filter((group) => group.tankId === tankId) : groups;
}
