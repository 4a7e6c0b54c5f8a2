import { createNotFoundError } from '@/lib/domain/command';
import type { Records } from '@/lib/domain/records';
import type { Room, Tank } from '@/lib/domain/schemas';
import { groupBy, memoizeSelector } from '@/lib/domain/selectors';
import { compareByCreation, createSortedList } from '@/lib/domain/sortedList';
import {
  countFish,
  GROUP_SOURCE_TYPES,
  listActiveGroupsInTank,
} from '@/lib/domain/stock/selectors';
import { compareNames } from '@/lib/utils/text';
import { convertToLiters } from '@/lib/utils/units';

export const TANK_SOURCE_TYPES = ['room', 'tank', ...GROUP_SOURCE_TYPES] as const;

const NO_TANKS: readonly Tank[] = [];

/** A deleted tank is shown again while it holds stock, as after a merge or an undone sale. */
function isTankVisible(records: Records, tank: Tank): boolean {
  return !tank.deleted || listActiveGroupsInTank(records, tank.id).length > 0;
}

export function findTank(records: Records, tankId: string): Tank | undefined {
  const tank = records.tank.get(tankId);
  return tank && isTankVisible(records, tank) ? tank : undefined;
}

export function requireTank(records: Records, tankId: string): Tank {
  const tank = findTank(records, tankId);
  if (!tank) throw createNotFoundError('tank', tankId);
  return tank;
}

/** Undefined for an unassigned tank, which includes one whose room is deleted. */
export function findRoomOfTank(records: Records, tank: Tank): Room | undefined {
  const room = tank.roomId === null ? undefined : records.room.get(tank.roomId);
  return room?.deleted ? undefined : room;
}

export function countFishInTank(records: Records, tankId: string): number {
  return countFish(listActiveGroupsInTank(records, tankId));
}

/** 0 when the capacity is not stated. */
export function getCapacityLiters({ capacityValue, capacityUnit }: Tank): number {
  return convertToLiters(capacityValue ?? 0, capacityUnit);
}

const selectSortedTanks = createSortedList(
  'tank',
  (left, right) => compareNames(left.name, right.name) || compareByCreation(left, right)
);

/** Visible tanks, in natural name order. */
export const selectTanks = memoizeSelector(TANK_SOURCE_TYPES, (records) =>
  selectSortedTanks(records).filter((tank) => isTankVisible(records, tank))
);

export const selectDeletedTanks = memoizeSelector(TANK_SOURCE_TYPES, (records) =>
  selectSortedTanks(records).filter((tank) => !isTankVisible(records, tank))
);

const selectTanksByRoom = memoizeSelector(TANK_SOURCE_TYPES, (records) =>
  groupBy(selectTanks(records), (tank) => findRoomOfTank(records, tank)?.id ?? null)
);

/** A `roomId` of null lists the unassigned tanks. */
export function listTanksInRoom(records: Records, roomId: string | null): readonly Tank[] {
  return selectTanksByRoom(records).get(roomId) ?? NO_TANKS;
}
