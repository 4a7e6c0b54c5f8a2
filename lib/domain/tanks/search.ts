import { getLastWaterChangeDate } from '@/lib/domain/logs/selectors';
import type { Records } from '@/lib/domain/records';
import type { StoredStockGroup, Tank } from '@/lib/domain/schemas';
import { memoizeByIdentity } from '@/lib/domain/selectors';
import { listActiveGroupsInTank } from '@/lib/domain/stock/selectors';
import { createSearchMatcher, normalizeText } from '@/lib/utils/text';

import { countFishInTank, getCapacityLiters } from './selectors';

export type TankOrder = 'name' | 'fishCount' | 'capacity' | 'waterChange';

const getTankText = memoizeByIdentity((tank: Tank) => normalizeText(tank.name));
const getGroupText = memoizeByIdentity((group: StoredStockGroup) =>
  normalizeText(`${group.commonName} ${group.variant} ${group.scientificName ?? ''}`)
);

/** The tanks whose name, alone or with one of its groups, contains every word of `query`. */
export function searchTanks(records: Records, tanks: readonly Tank[], query: string) {
  if (query.trim() === '') return tanks;
  const matchesQuery = createSearchMatcher(query);
  return tanks.filter(
    (tank) =>
      matchesQuery(getTankText(tank)) ||
      listActiveGroupsInTank(records, tank.id).some((group) =>
        matchesQuery(`${getTankText(tank)} ${getGroupText(group)}`)
      )
  );
}

const SORT_KEY_GETTERS: Record<
  Exclude<TankOrder, 'name'>,
  (records: Records, tank: Tank) => number
> = {
  fishCount: (records, tank) => -countFishInTank(records, tank.id),
  capacity: (_records, tank) => -getCapacityLiters(tank),
  waterChange: (records, tank) => new Date(getLastWaterChangeDate(records, tank.id) ?? 0).getTime(),
};

/** `tanks` must be in name order, which breaks ties. */
export function sortTanks(records: Records, tanks: readonly Tank[], order: TankOrder) {
  if (order === 'name') return tanks;
  return tanks
    .map((tank, index) => ({ tank, index, key: SORT_KEY_GETTERS[order](records, tank) }))
    .sort((left, right) => left.key - right.key || left.index - right.index)
    .map(({ tank }) => tank);
}
