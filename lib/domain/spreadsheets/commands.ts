import { runSteps, type Command } from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import type { RecordChanges, Records } from '@/lib/domain/records';
import { createRoom } from '@/lib/domain/rooms/commands';
import { reconcileDerivedAdjustments } from '@/lib/domain/stock/adjustments';
import { createGroup } from '@/lib/domain/stock/groups';
import { createTank } from '@/lib/domain/tanks/commands';

import { listNewGroups, type ImportPlan } from './plan';

/**
 * The `createdAt` of an imported group's adjustment, so that it replays before every other event
 * even when another device's later import of the same row wins the merge.
 */
const FIRST_EVENT_TIMESTAMP = new Date(0).toISOString();

/** Rejects a plan that was made before a sync brought in the same import. */
function assertUnusedIds(
  records: Records,
  type: 'room' | 'tank' | 'stockGroup',
  items: { id: string }[]
) {
  const item = items.find(({ id }) => records[type].get(id));
  if (item) throw new DomainError({ code: 'alreadyDone' }, `${type} ${item.id} already exists`);
}

/**
 * Creates the plan's new rooms, tanks and groups. The commands of one record type all run against
 * the same records: running each on the result of the last would take quadratic time.
 */
export const applyImportPlan: Command<ImportPlan> = (records, plan, context) => {
  const newTanks = plan.tanks.filter((tank) => tank.isNew);
  const newGroups = listNewGroups(plan);
  assertUnusedIds(records, 'room', plan.newRooms);
  assertUnusedIds(records, 'tank', newTanks);
  assertUnusedIds(records, 'stockGroup', newGroups);

  const createRooms = (current: Records): RecordChanges => ({
    room: plan.newRooms
      .flatMap((room) => createRoom(current, room, context).room ?? [])
      .map((room, index) => ({ ...room, sortOrder: room.sortOrder + index })),
  });
  const createTanks = (current: Records): RecordChanges => ({
    tank: newTanks.flatMap(
      ({ id, roomId, source: { name, fields } }) =>
        createTank(current, { ...fields, id, roomId, name }, context).tank ?? []
    ),
  });
  const createGroups = (current: Records): RecordChanges => {
    const changeSets = newGroups.map(({ id, adjustmentId, tankId, source }) =>
      createGroup(
        current,
        { ...source, id, tankId },
        { ...context, generateId: () => adjustmentId }
      )
    );
    return {
      stockGroup: changeSets.flatMap((changes) => changes.stockGroup ?? []),
      stockAdjustment: changeSets
        .flatMap((changes) => changes.stockAdjustment ?? [])
        .map((adjustment) => ({ ...adjustment, createdAt: FIRST_EVENT_TIMESTAMP })),
    };
  };
  const changes = runSteps(records, [createRooms, createTanks, createGroups]);
  return reconcileDerivedAdjustments(records, changes, context);
};
