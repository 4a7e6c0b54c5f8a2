import { listAdjustmentsByGroup, listAdjustmentsByTransfer } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { StockAdjustment, StoredStockGroup } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';

/** The group on the other side of a transfer. */
export function findTransferPartner(
  records: Records,
  { id, transferId }: StockAdjustment
): StoredStockGroup | undefined {
  const sides = transferId ? listAdjustmentsByTransfer(records, transferId) : [];
  const otherSide = sides.find((side) => side.id !== id);
  return otherSide && records.stockGroup.get(otherSide.stockGroupId);
}

/** A split is a group that was created together with an incoming transfer. */
function findSplitSource(records: Records, group: StoredStockGroup): StoredStockGroup | undefined {
  const transfer = listAdjustmentsByGroup(records, group.id).find(
    (adjustment) =>
      adjustment.reason === 'transfer' &&
      adjustment.createdAt === group.createdAt &&
      sumCounts(adjustment) > 0
  );
  return transfer && findTransferPartner(records, transfer);
}

/** The group, the group that it was split from, and so on. */
export function listSplitChain(records: Records, group: StoredStockGroup): StoredStockGroup[] {
  const chain = [group];
  let source = findSplitSource(records, group);
  while (source && !chain.includes(source)) {
    chain.push(source);
    source = findSplitSource(records, source);
  }
  return chain;
}

/** The same id for a group and all of its splits. */
export function getOriginId(records: Records, group: StoredStockGroup): string {
  return (listSplitChain(records, group).at(-1) ?? group).id;
}

/** The ids of the group and of every group that was split from it, directly or not. */
export function collectSplitIds(records: Records, groupId: string): Set<string> {
  const groupIds = new Set([groupId]);
  for (const sourceId of groupIds) {
    for (const adjustment of listAdjustmentsByGroup(records, sourceId)) {
      const partner = findTransferPartner(records, adjustment);
      if (partner && findSplitSource(records, partner)?.id === sourceId) groupIds.add(partner.id);
    }
  }
  return groupIds;
}
