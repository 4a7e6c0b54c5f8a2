import {
  combineChanges,
  createBulkCommand,
  createRecord,
  deleteRecord,
  requireRecord,
  updateRecord,
  type Command,
} from '@/lib/domain/command';
import type { Counts, FieldsOf } from '@/lib/domain/schemas';
import { requireTank } from '@/lib/domain/tanks/selectors';

import { createAdjustment, recountGroup } from './adjustments';
import { areCountsEqual, assertSomeFish, NO_FISH } from './counts';
import { hasSharedHistory, requireGroup } from './selectors';

export type GroupFields = FieldsOf<'stockGroup'>;
export type NewGroup = Pick<GroupFields, 'tankId' | 'commonName'> &
  Partial<GroupFields> & { id?: string; counts: Counts };

const DEFAULT_FIELDS: Omit<GroupFields, 'tankId' | 'commonName'> = {
  scientificName: null,
  speciesRef: null,
  variant: '',
  ageClass: 'adult',
  source: '',
  costEach: null,
  askingPrice: null,
  listForSale: false,
  saleQuantity: null,
  broodId: null,
  bornAt: null,
  notes: '',
};

/** The first adjustment is `born` for a group from a brood, and `added` otherwise. */
export const createGroup: Command<NewGroup> = (records, { counts, ...fields }, context) => {
  requireTank(records, fields.tankId);
  if (fields.broodId) requireRecord(records, 'brood', fields.broodId);
  assertSomeFish(counts);
  const group = createRecord('stockGroup', { ...DEFAULT_FIELDS, ...fields }, context);
  const reason = group.broodId ? 'born' : 'added';
  return {
    stockGroup: [group],
    stockAdjustment: [createAdjustment(records, group, { reason, counts }, context)],
  };
};

/** `counts` that differ from the group's are recorded as a recount. */
export const updateGroup: Command<
  { groupId: string; counts?: Counts } & Partial<Omit<GroupFields, 'tankId' | 'broodId'>>
> = (records, { groupId, counts, ...fields }, context) => {
  const group = requireGroup(records, groupId);
  if (!counts || areCountsEqual(counts, group)) {
    return { stockGroup: [updateRecord('stockGroup', group, fields, context)] };
  }
  return combineChanges(recountGroup(records, { groupId, counts }, context), {
    stockGroup: [updateRecord('stockGroup', { ...group, deleted: false }, fields, context)],
  });
};

export const updateGroups = createBulkCommand(updateGroup);

/** A group with sales, transfers or broods is archived by a recount to 0, so its history stays. */
export const deleteGroup: Command<{ groupId: string }> = (records, { groupId }, context) => {
  const group = requireGroup(records, groupId);
  if (!hasSharedHistory(records, groupId)) {
    return { stockGroup: [deleteRecord('stockGroup', group, context)] };
  }
  if (group.status === 'archived') return {};
  return recountGroup(records, { groupId, counts: NO_FISH }, context);
};
