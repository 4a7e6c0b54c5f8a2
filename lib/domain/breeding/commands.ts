import {
  createRecord,
  deleteRecord,
  requireRecord,
  runSteps,
  updateRecord,
  type Command,
  type CommandContext,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { listLogEntriesByBrood } from '@/lib/domain/indexes';
import {
  addLogEntry,
  deleteLogEntry,
  updateLogEntry,
  type LogEntryUpdate,
  type NewLogEntry,
} from '@/lib/domain/logs/commands';
import type { RecordChanges, Records } from '@/lib/domain/records';
import type { Brood, FieldsOf } from '@/lib/domain/schemas';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { requireTank } from '@/lib/domain/tanks/selectors';

import { isDescendantOfBrood } from './ancestry';
import { findMatchingBrood, type Observation } from './matching';
import { listGroupsByBrood, requireBrood, requireOpenBrood } from './selectors';

/** The second parent of the brood that an entry starts. */
export interface SecondParent {
  secondGroupId?: string | null;
}

export type NewBreedingEntry = NewLogEntry & SecondParent;

function requireParents(records: Records, groupIds: readonly (string | null | undefined)[]) {
  return [...new Set(groupIds)].flatMap((id) => (id ? requireGroup(records, id) : []));
}

/** Resolves `broodId` as `addBreedingEntry` describes, then runs `saveEntry` with the result. */
function saveInBrood(
  records: Records,
  { broodId, ...observation }: Observation & { broodId: string | null | undefined },
  context: CommandContext,
  saveEntry: (records: Records, broodId: string | null) => RecordChanges
): RecordChanges {
  if (broodId) return saveEntry(records, requireOpenBrood(records, broodId).id);
  const match = broodId === undefined ? findMatchingBrood(records, observation) : undefined;
  if (match) return saveEntry(records, match.id);

  const { tankId, groupId, secondGroupId } = observation;
  if (groupId === null) return saveEntry(records, null);
  const parentGroupIds = requireParents(records, [groupId, secondGroupId]).map(({ id }) => id);
  const fields = { tankId, parentGroupIds, closed: false, failed: false };
  const brood = createRecord('brood', fields, context);
  return runSteps(records, [() => ({ brood: [brood] }), (current) => saveEntry(current, brood.id)]);
}

/**
 * Adds a breeding entry. A `broodId` of undefined joins the open brood that the event can belong to,
 * or else starts one; null always starts one. A brood needs a parent, so an entry without
 * `breedingGroupId` that joins none is saved without a brood.
 */
export const addBreedingEntry: Command<NewBreedingEntry> = (
  records,
  { secondGroupId, broodId, ...fields },
  context
) => {
  const observation = {
    broodId,
    secondGroupId,
    tankId: fields.tankId,
    groupId: fields.breedingGroupId ?? null,
    event: fields.breedingEvent ?? null,
    date: fields.date ?? context.now.toISOString(),
  };
  return saveInBrood(records, observation, context, (current, resolvedId) =>
    addLogEntry(current, { ...fields, type: 'breeding', broodId: resolvedId }, context)
  );
};

/** Resolves `broodId` as `addBreedingEntry` does. An entry can stay in a brood that is closed. */
export const updateBreedingEntry: Command<LogEntryUpdate & SecondParent> = (
  records,
  { secondGroupId, broodId, ...fields },
  context
) => {
  const saveEntry = (current: Records, resolvedId: string | null) =>
    updateLogEntry(current, { ...fields, type: 'breeding', broodId: resolvedId }, context);
  const previous = requireRecord(records, 'logEntry', fields.entryId);
  if (broodId && broodId === previous.broodId) return saveEntry(records, broodId);

  const { entryId, ...changedFields } = fields;
  const entry = updateRecord('logEntry', previous, changedFields, context);
  const { tankId, breedingGroupId: groupId, breedingEvent: event, date } = entry;
  const observation = { broodId, secondGroupId, entryId, tankId, groupId, event, date };
  return saveInBrood(records, observation, context, saveEntry);
};

/** Also clears the tombstone of a deleted brood that is shown because it has offspring. */
function updateBrood(
  brood: Brood,
  fields: Partial<FieldsOf<'brood'>>,
  context: CommandContext
): RecordChanges {
  return { brood: [updateRecord('brood', { ...brood, deleted: false }, fields, context)] };
}

export const moveBrood: Command<{ broodId: string; tankId: string }> = (
  records,
  { broodId, tankId },
  context
) => {
  const brood = requireOpenBrood(records, broodId);
  requireTank(records, tankId);
  if (tankId === brood.tankId) {
    throw new DomainError({ code: 'sameTank' }, `brood ${broodId} is already in tank ${tankId}`);
  }
  return updateBrood(brood, { tankId }, context);
};

export const closeBrood: Command<{ broodId: string; failed?: boolean }> = (
  records,
  { broodId, failed = false },
  context
) => updateBrood(requireOpenBrood(records, broodId), { closed: true, failed }, context);

export const reopenBrood: Command<{ broodId: string }> = (records, { broodId }, context) =>
  updateBrood(requireBrood(records, broodId), { closed: false, failed: false }, context);

/** An entry that names a replaced parent is changed to name the first new parent. */
export const changeBroodParents: Command<{ broodId: string; groupId: string } & SecondParent> = (
  records,
  { broodId, groupId, secondGroupId },
  context
) => {
  const brood = requireBrood(records, broodId);
  const parents = requireParents(records, [groupId, secondGroupId]);
  const descendant = parents.find((parent) => isDescendantOfBrood(records, parent, broodId));
  if (descendant) {
    throw new DomainError(
      { code: 'ancestryLoop' },
      `group ${descendant.id} descends from brood ${broodId}`
    );
  }
  const parentGroupIds = parents.map(({ id }) => id);
  const logEntry = listLogEntriesByBrood(records, broodId)
    .filter(({ breedingGroupId }) => breedingGroupId && !parentGroupIds.includes(breedingGroupId))
    .map((entry) => updateRecord('logEntry', entry, { breedingGroupId: groupId }, context));
  return { ...updateBrood(brood, { parentGroupIds }, context), logEntry };
};

/** Deletes a brood with its entries. One with offspring stays, because it holds their lineage. */
export const deleteBrood: Command<{ broodId: string }> = (records, { broodId }, context) => {
  const brood = requireBrood(records, broodId);
  if (listGroupsByBrood(records, broodId).length > 0) {
    throw new DomainError({ code: 'historyConflict' }, `brood ${broodId} has offspring`);
  }
  return runSteps(records, [
    () => ({ brood: [deleteRecord('brood', brood, context)] }),
    ...listLogEntriesByBrood(records, broodId).map(
      (entry) => (current: Records) => deleteLogEntry(current, { entryId: entry.id }, context)
    ),
  ]);
};
