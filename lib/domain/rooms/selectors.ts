import type { Records } from '@/lib/domain/records';
import type { Room, Tank } from '@/lib/domain/schemas';
import { memoizeSelector } from '@/lib/domain/selectors';
import {
  countFishInTank,
  getCapacityLiters,
  listTanksInRoom,
  TANK_SOURCE_TYPES,
} from '@/lib/domain/tanks/selectors';
import { compareNames } from '@/lib/utils/text';

/** Undeleted rooms, in the keeper's order. */
export const selectRooms = memoizeSelector(['room'], (records) =>
  records.room
    .listUndeleted()
    .sort((left, right) => left.sortOrder - right.sortOrder || compareNames(left.name, right.name))
);

export interface RoomSummary {
  /** Null for the Unassigned pseudo-room. */
  room: Room | null;
  tanks: readonly Tank[];
  fishCount: number;
  capacityLiters: number;
}

export function summarizeTanks(records: Records, tanks: readonly Tank[]) {
  let fishCount = 0;
  let capacityLiters = 0;
  for (const tank of tanks) {
    fishCount += countFishInTank(records, tank.id);
    capacityLiters += getCapacityLiters(tank);
  }
  return { tanks, fishCount, capacityLiters };
}

/** Every room, then Unassigned if it holds tanks. */
export const selectRoomSummaries = memoizeSelector(TANK_SOURCE_TYPES, (records): RoomSummary[] =>
  [...selectRooms(records), null]
    .map((room) => ({
      room,
      ...summarizeTanks(records, listTanksInRoom(records, room?.id ?? null)),
    }))
    .filter(({ room, tanks }) => room !== null || tanks.length > 0)
);
