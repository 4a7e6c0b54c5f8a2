import {
  createBulkCommand,
  createRecord,
  updateRecord,
  type Command,
  type CommandContext,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import type { Records } from '@/lib/domain/records';
import type { Counts, StoredStockGroup } from '@/lib/domain/schemas';
import { requireTank } from '@/lib/domain/tanks/selectors';
import { normalizeText } from '@/lib/utils/text';

import { createAdjustment } from './adjustments';
import { areCountsEqual, assertAvailable, negateCounts, pickCounts } from './counts';
import { listActiveGroupsInTank, requireGroup, type StockGroup } from './selectors';

export interface StockMove {
  groupId: string;
  toTankId: string;
  /** The whole group when omitted. */
  counts?: Counts;
  /** A group of `listJoinableGroups` that receives the fish. */
  joinGroupId?: string;
}

/** The other active groups in a tank that have the same species and variant. */
export function listJoinableGroups(
  records: Records,
  group: StoredStockGroup,
  tankId: string
): StockGroup[] {
  return listActiveGroupsInTank(records, tankId).filter(
    (other) =>
      other.id !== group.id &&
      normalizeText(other.commonName) === normalizeText(group.commonName) &&
      normalizeText(other.variant) === normalizeText(group.variant)
  );
}

function createTransfer(
  records: Records,
  source: StoredStockGroup,
  destination: StoredStockGroup,
  counts: Counts,
  context: CommandContext
) {
  const transfer = { reason: 'transfer', transferId: context.generateId() } as const;
  const outgoing = { ...transfer, counts: negateCounts(counts), otherTankId: destination.tankId };
  const incoming = { ...transfer, counts, otherTankId: source.tankId };
  return [
    createAdjustment(records, source, outgoing, context),
    createAdjustment(records, destination, incoming, context),
  ];
}

/** Moves a whole group, splits part of it into a new unlisted group, or joins another group. */
export const moveStock: Command<StockMove> = (records, move, context) => {
  const { groupId, toTankId, joinGroupId } = move;
  const group = requireGroup(records, groupId);
  const counts = pickCounts(move.counts ?? group);
  requireTank(records, toTankId);
  assertAvailable(group, counts);

  if (joinGroupId) {
    const destination = listJoinableGroups(records, group, toTankId).find(
      (candidate) => candidate.id === joinGroupId
    );
    if (!destination) {
      throw new DomainError(
        { code: 'speciesMismatch' },
        `group ${joinGroupId} is not an active group in tank ${toTankId} matching group ${groupId}`
      );
    }
    return { stockAdjustment: createTransfer(records, group, destination, counts, context) };
  }

  if (toTankId === group.tankId) {
    throw new DomainError({ code: 'sameTank' }, `group ${groupId} is already in tank ${toTankId}`);
  }

  if (areCountsEqual(counts, group)) {
    const fields = { reason: 'move', counts, otherTankId: toTankId } as const;
    return {
      stockGroup: [updateRecord('stockGroup', group, { tankId: toTankId }, context)],
      stockAdjustment: [createAdjustment(records, group, fields, context)],
    };
  }

  const splitGroup = createRecord(
    'stockGroup',
    {
      ...group,
      id: undefined,
      createdAt: undefined,
      tankId: toTankId,
      listForSale: false,
      saleQuantity: null,
    },
    context
  );
  return {
    stockGroup: [splitGroup],
    stockAdjustment: createTransfer(records, group, splitGroup, counts, context),
  };
};

export const moveStockInBulk = createBulkCommand(moveStock);
