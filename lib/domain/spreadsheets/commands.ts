import { createSlicedCommand } from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { applyChanges, type Records } from '@/lib/domain/records';
import { createRoom } from '@/lib/domain/rooms/commands';
import type { Room, StockAdjustment, StoredStockGroup, Tank } from '@/lib/domain/schemas';
import { scaleTask, visitItems } from '@/lib/domain/slicedTask';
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
export const applyImportPlan = createSlicedCommand<ImportPlan>(function* (records, plan, context) {
  const newTanks = plan.tanks.filter((tank) => tank.isNew);
  const newGroups = listNewGroups(plan);
  assertUnusedIds(records, 'room', plan.newRooms);
  assertUnusedIds(records, 'tank', newTanks);
  assertUnusedIds(records, 'stockGroup', newGroups);

  const rooms: Room[] = [];
  const createRooms = visitItems(plan.newRooms, (fields, index) => {
    for (const room of createRoom(records, fields, context).room ?? []) {
      rooms.push({ ...room, sortOrder: room.sortOrder + index });
    }
  });
  yield* scaleTask(createRooms, 0, 0.01);

  const recordsWithRooms = applyChanges(records, { room: rooms });
  const tanks: Tank[] = [];
  const createTanks = visitItems(newTanks, ({ id, roomId, source: { name, fields } }) => {
    const changes = createTank(recordsWithRooms, { ...fields, id, roomId, name }, context);
    tanks.push(...(changes.tank ?? []));
  });
  yield* scaleTask(createTanks, 0.01, 0.1);

  const recordsWithTanks = applyChanges(recordsWithRooms, { tank: tanks });
  const groups: StoredStockGroup[] = [];
  const adjustments: StockAdjustment[] = [];
  const createGroups = visitItems(newGroups, ({ id, adjustmentId, tankId, source }) => {
    const groupContext = { ...context, generateId: () => adjustmentId };
    const changes = createGroup(recordsWithTanks, { ...source, id, tankId }, groupContext);
    groups.push(...(changes.stockGroup ?? []));
    for (const adjustment of changes.stockAdjustment ?? []) {
      adjustments.push({ ...adjustment, createdAt: FIRST_EVENT_TIMESTAMP });
    }
  });
  yield* scaleTask(createGroups, 0.1, 1);

  const changes = { room: rooms, tank: tanks, stockGroup: groups, stockAdjustment: adjustments };
  return reconcileDerivedAdjustments(records, changes, context);
});
