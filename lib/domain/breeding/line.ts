import { listAdjustmentsByGroup, listSalesByGroup } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { Brood, StockAdjustment, StoredStockGroup } from '@/lib/domain/schemas';
import { groupBy, memoizeSelector } from '@/lib/domain/selectors';
import { compareByCreation } from '@/lib/domain/sortedList';
import { sumCounts } from '@/lib/domain/stock/counts';
import { countFish, findGroup, type StockGroup } from '@/lib/domain/stock/selectors';
import { roundMoney, sumMoney, type Money } from '@/lib/utils/money';

import { listLineageParents } from './ancestry';
import { listGroupsByBrood, selectUnsortedBroods, sortByStartDate } from './selectors';
import { collectSplitIds, findTransferPartner, listSplitChain } from './splits';

export interface LineEarnings {
  groupCount: number;
  fishCount: number;
  soldCount: number;
  lostCount: number;
  /** In the keeper's currency, since `costEach` has none. */
  cost: number;
  /** One total per currency. */
  revenue: Money[];
  /** Revenue less cost, per currency. */
  balance: Money[];
}

const selectLinksByParent = memoizeSelector(['brood', 'stockGroup'], (records) => {
  const links = selectUnsortedBroods(records).flatMap((brood) =>
    listLineageParents(records, brood.id).map((parent) => ({ brood, parentId: parent.id }))
  );
  return groupBy(links, (link) => link.parentId);
});

/** The broods that name the group as a parent, oldest first. */
export function listBroodsByParent(records: Records, groupId: string): Brood[] {
  const links = selectLinksByParent(records).get(groupId) ?? [];
  return sortByStartDate(
    records,
    links.map((link) => link.brood)
  );
}

/**
 * The broods of a group and of its splits, oldest first. A split also keeps the broods that its
 * source had before the split, since either part can hold the parents.
 */
export function listBroodsOfGroup(records: Records, group: StoredStockGroup): Brood[] {
  const splitIds = [...collectSplitIds(records, group.id)];
  const broods = new Set(splitIds.flatMap((groupId) => listBroodsByParent(records, groupId)));
  let split = group;
  for (const source of listSplitChain(records, group).slice(1)) {
    for (const brood of listBroodsByParent(records, source.id)) {
      if (brood.createdAt <= split.createdAt) broods.add(brood);
    }
    split = source;
  }
  return sortByStartDate(records, broods);
}

/** The groups of the broods' fry: active before archived, and otherwise in the order of `broods`. */
export function listOffspring(records: Records, broods: readonly Brood[]): StockGroup[] {
  return broods
    .flatMap((brood) =>
      listGroupsByBrood(records, brood.id)
        .flatMap(({ id }) => findGroup(records, id) ?? [])
        .sort(compareByCreation)
    )
    .sort((left, right) => Number(right.total > 0) - Number(left.total > 0));
}

/** A group, its splits and all their descendants, each once. */
export function listLineGroups(records: Records, group: StoredStockGroup): StockGroup[] {
  const groupIds = collectSplitIds(records, group.id);
  const broods = new Set(listBroodsOfGroup(records, group));
  for (const brood of broods) {
    for (const { id } of listGroupsByBrood(records, brood.id)) {
      groupIds.add(id);
      for (const descendantBrood of listBroodsByParent(records, id)) broods.add(descendantBrood);
    }
  }
  return [...groupIds].flatMap((groupId) => findGroup(records, groupId) ?? []);
}

/** Bought fish cost once. A transfer carries their cost only when it enters or leaves the line. */
function getAdjustmentCost(
  records: Records,
  group: StoredStockGroup,
  adjustment: StockAdjustment,
  lineGroupIds: ReadonlySet<string>
): number {
  const fishCount = sumCounts(adjustment);
  if (adjustment.reason === 'added') return fishCount * (group.costEach ?? 0);
  const partner = findTransferPartner(records, adjustment);
  if (!partner || lineGroupIds.has(partner.id)) return 0;
  return fishCount * ((fishCount > 0 ? partner : group).costEach ?? 0);
}

export function computeLineEarnings(
  records: Records,
  founder: StoredStockGroup,
  currency: string
): LineEarnings {
  const groups = listLineGroups(records, founder);
  const groupIds = new Set(groups.map((group) => group.id));
  let totalCost = 0;
  let lostCount = 0;
  for (const group of groups) {
    for (const adjustment of listAdjustmentsByGroup(records, group.id)) {
      totalCost += getAdjustmentCost(records, group, adjustment, groupIds);
      if (adjustment.reason === 'loss') lostCount -= sumCounts(adjustment);
    }
  }
  const sales = groups
    .flatMap((group) => listSalesByGroup(records, group.id))
    .filter((sale) => !sale.undone);
  const revenue = sumMoney(sales.map((sale) => ({ amount: sale.price, currency: sale.currency })));
  const cost = roundMoney(Math.max(0, totalCost), currency);
  return {
    groupCount: groups.length,
    fishCount: countFish(groups),
    soldCount: sales.reduce((count, sale) => count + sumCounts(sale), 0),
    lostCount,
    cost,
    revenue,
    balance: cost > 0 ? sumMoney([...revenue, { amount: -cost, currency }]) : revenue,
  };
}
