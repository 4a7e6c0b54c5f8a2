import type { Records } from '@/lib/domain/records';
import type { Tank } from '@/lib/domain/schemas';
import { memoizeSelector } from '@/lib/domain/selectors';
import { compareByCreation } from '@/lib/domain/sortedList';
import { findRoomOfTank, selectTanks, TANK_SOURCE_TYPES } from '@/lib/domain/tanks/selectors';
import { normalizeText } from '@/lib/utils/text';

/** Equal for names that differ only in case, accents or white space. */
export function getNameKey(...names: (string | number)[]): string {
  return names.map((name) => normalizeText(String(name))).join('\n');
}

/** Returns a function that counts its calls per key, from 1. */
export function createOccurrenceCounter(): (key: string) => number {
  const counts = new Map<string, number>();
  return (key) => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  };
}

/** Empty for an unassigned tank. */
export function getRoomName(records: Records, tank: Tank): string {
  return findRoomOfTank(records, tank)?.name ?? '';
}

/** By tank id: 1, or the tank's rank by age among those with the same room name and name. */
export const selectTankOrdinals = memoizeSelector(TANK_SOURCE_TYPES, (records) => {
  const countOccurrence = createOccurrenceCounter();
  return new Map(
    [...selectTanks(records)]
      .sort(compareByCreation)
      .map((tank) => [tank.id, countOccurrence(getNameKey(getRoomName(records, tank), tank.name))])
  );
});
