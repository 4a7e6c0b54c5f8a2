import {
  createRecord,
  deleteRecord,
  getTimestampAfter,
  requireRecord,
  updateRecord,
  type Command,
  type CommandContext,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { listAdjustmentsByTransfer } from '@/lib/domain/indexes';
import type { RecordChanges, Records } from '@/lib/domain/records';
import type {
  Counts,
  FieldsOf,
  Gender,
  StockAdjustment,
  StoredStockGroup,
} from '@/lib/domain/schemas';
import { toCalendarDate } from '@/lib/utils/dates';

import {
  addCounts,
  assertAvailable,
  assertSomeFish,
  assertValidCounts,
  findSourceGender,
  mapCounts,
  negateCounts,
  NO_FISH,
  pickCounts,
  sumCounts,
} from './counts';
import { assertConsistentHistory, getNextEventTimestamp } from './history';
import { requireGroup } from './selectors';

export interface AdjustmentDetails {
  date?: string;
  note?: string;
}

type CountChange = { groupId: string; counts: Counts } & AdjustmentDetails;

export function createAdjustment(
  records: Records,
  group: StoredStockGroup,
  fields: { reason: StockAdjustment['reason']; counts: Counts } & Partial<
    Pick<FieldsOf<'stockAdjustment'>, 'date' | 'note' | 'transferId' | 'otherTankId'>
  >,
  context: CommandContext
): StockAdjustment {
  return createRecord(
    'stockAdjustment',
    {
      ...pickCounts(fields.counts),
      reason: fields.reason,
      stockGroupId: group.id,
      tankId: group.tankId,
      date: fields.date ?? toCalendarDate(context.now),
      note: fields.note ?? '',
      transferId: fields.transferId ?? null,
      otherTankId: fields.otherTankId ?? null,
      createdAt: getNextEventTimestamp(records, group.id, context.now),
    },
    context
  );
}

/**
 * For new adjustments with derived ids, which a sync can deliver before their group: one that is
 * already stored stays as it is, and a tombstoned one is replaced with a later `updatedAt`.
 */
export function reconcileDerivedAdjustments(
  records: Records,
  changes: RecordChanges,
  { now }: CommandContext
): RecordChanges {
  const stockAdjustment = changes.stockAdjustment?.flatMap((adjustment) => {
    const stored = records.stockAdjustment.get(adjustment.id);
    if (!stored) return [adjustment];
    return stored.deleted
      ? [{ ...adjustment, updatedAt: getTimestampAfter(stored.updatedAt, now) }]
      : [];
  });
  return { ...changes, stockAdjustment };
}

/** Clears the tombstone of a deleted group that is shown as archived and receives fish again. */
export function undeleteGroup(group: StoredStockGroup, context: CommandContext): RecordChanges {
  if (!group.deleted) return {};
  return { stockGroup: [updateRecord('stockGroup', group, { deleted: false }, context)] };
}

export const addToGroup: Command<CountChange & { reason?: 'added' | 'born' }> = (
  records,
  { groupId, reason = 'added', ...fields },
  context
) => {
  const group = requireGroup(records, groupId);
  assertSomeFish(fields.counts);
  assertValidCounts(addCounts(group, fields.counts));
  // A deleted group shows 0 whatever its events sum to, so the added fish are its whole count.
  const adjustmentFields = { ...fields, reason: group.deleted ? ('recount' as const) : reason };
  return {
    ...undeleteGroup(group, context),
    stockAdjustment: [createAdjustment(records, group, adjustmentFields, context)],
  };
};

export const recordLoss: Command<CountChange> = (records, { groupId, ...fields }, context) => {
  const group = requireGroup(records, groupId);
  assertAvailable(group, fields.counts);
  const counts = negateCounts(fields.counts);
  return {
    stockAdjustment: [
      createAdjustment(records, group, { ...fields, counts, reason: 'loss' }, context),
    ],
  };
};

export const recountGroup: Command<CountChange> = (records, { groupId, ...fields }, context) => {
  const group = requireGroup(records, groupId);
  assertValidCounts(fields.counts);
  return {
    ...undeleteGroup(group, context),
    stockAdjustment: [createAdjustment(records, group, { ...fields, reason: 'recount' }, context)],
  };
};

/** Moves fish from `fromGender` to one or both other buckets, as one event. */
export const changeGender: Command<
  { groupId: string; fromGender: Gender; toCounts: Partial<Counts> } & AdjustmentDetails
> = (records, { groupId, fromGender, toCounts, ...details }, context) => {
  const group = requireGroup(records, groupId);
  const addedCounts = { ...NO_FISH, ...toCounts };
  if (addedCounts[fromGender] !== 0) {
    throw new DomainError(
      { code: 'invalidField', field: 'toCounts' },
      `toCounts includes fromGender ${fromGender}`
    );
  }
  assertSomeFish(addedCounts);
  const movedCount = sumCounts(addedCounts);
  assertAvailable(group, { ...NO_FISH, [fromGender]: movedCount });
  const counts = { ...addedCounts, [fromGender]: -movedCount };
  return {
    stockAdjustment: [
      createAdjustment(records, group, { ...details, counts, reason: 'genderChange' }, context),
    ],
  };
};

/** The adjustment, with the other side when it is a transfer. */
function listLinkedAdjustments(records: Records, adjustmentId: string): readonly StockAdjustment[] {
  const adjustment = requireRecord(records, 'stockAdjustment', adjustmentId);
  return adjustment.transferId
    ? listAdjustmentsByTransfer(records, adjustment.transferId)
    : [adjustment];
}

/** The counts as `updateAdjustment` takes them: 0 for the source bucket of a gender change. */
export function getUnsignedCounts(adjustment: StockAdjustment): Counts {
  return mapCounts((gender) =>
    adjustment.reason === 'genderChange'
      ? Math.max(0, adjustment[gender])
      : Math.abs(adjustment[gender])
  );
}

/** Gives unsigned `counts` the sign that `adjustment` stores them with. */
function getSignedCounts(adjustment: StockAdjustment, counts: Counts): Counts {
  if (adjustment.reason === 'recount') {
    assertValidCounts(counts);
    return pickCounts(counts);
  }
  assertSomeFish(counts);
  if (adjustment.reason !== 'genderChange') {
    return sumCounts(adjustment) < 0 ? negateCounts(counts) : pickCounts(counts);
  }
  const source = findSourceGender(adjustment) ?? 'unsexed';
  const addedCounts = { ...pickCounts(counts), [source]: 0 };
  assertSomeFish(addedCounts);
  return { ...addedCounts, [source]: -sumCounts(addedCounts) };
}

/** `counts` is unsigned; for a gender change it holds what each destination bucket received. */
export const updateAdjustment: Command<
  { adjustmentId: string; counts?: Counts } & AdjustmentDetails
> = (records, { adjustmentId, counts, ...details }, context) => {
  const stockAdjustment = listLinkedAdjustments(records, adjustmentId).map((adjustment) => {
    const signedCounts = counts && getSignedCounts(adjustment, counts);
    return updateRecord('stockAdjustment', adjustment, { ...details, ...signedCounts }, context);
  });
  assertConsistentHistory(records, { stockAdjustment });
  return { stockAdjustment };
};

export const deleteAdjustment: Command<{ adjustmentId: string }> = (
  records,
  { adjustmentId },
  context
) => {
  const stockAdjustment = listLinkedAdjustments(records, adjustmentId).map((adjustment) =>
    deleteRecord('stockAdjustment', adjustment, context)
  );
  assertConsistentHistory(records, { stockAdjustment });
  return { stockAdjustment };
};
