import type { Records } from '@/lib/domain/records';
import type { StoredStockGroup, Tank } from '@/lib/domain/schemas';
import { groupBy, memoizeByIdentity, memoizeSelector } from '@/lib/domain/selectors';
import { selectTanks, TANK_SOURCE_TYPES } from '@/lib/domain/tanks/selectors';
import { createSearchMatcher, getSortKey, normalizeText } from '@/lib/utils/text';

import {
  countFish,
  GROUP_SOURCE_TYPES,
  selectActiveGroups,
  selectGroups,
  type StockGroup,
} from './selectors';

export type SpeciesNames = Pick<StoredStockGroup, 'commonName' | 'scientificName' | 'speciesRef'>;

export interface SpeciesSection {
  key: string;
  name: string;
  fishCount: number;
  groups: StockGroup[];
}

/** Common names that differ only in case, accents or spacing are one species. */
export const getSpeciesKey = memoizeByIdentity((species: SpeciesNames) =>
  normalizeText(species.commonName)
);

const getSpeciesSearchText = memoizeByIdentity((species: SpeciesNames) =>
  normalizeText(`${species.commonName} ${species.scientificName ?? ''}`)
);

const getGroupSearchText = memoizeByIdentity(
  (group: StockGroup) => `${getSpeciesSearchText(group)} ${normalizeText(group.variant)}`
);

const getTankSearchText = memoizeByIdentity((tank: Tank) => normalizeText(tank.name));

const getVariantKey = memoizeByIdentity(
  (group: StockGroup) => `${getSortKey(group.commonName)}\n${getSortKey(group.variant)}`
);

/** The active groups by species, variant and tank name. */
export const selectOverviewGroups = memoizeSelector(TANK_SOURCE_TYPES, (records) => {
  const tankIndexes = new Map(selectTanks(records).map((tank, index) => [tank.id, index]));
  const getTankIndex = (group: StockGroup) => tankIndexes.get(group.tankId) ?? -1;
  // The groups are already in species and variant order, so each variant is sorted on its own.
  return Array.from(groupBy(selectActiveGroups(records), getVariantKey).values(), (groups) =>
    groups.sort((left, right) => getTankIndex(left) - getTankIndex(right))
  ).flat();
});

/** Keeps the groups whose species, variant and tank name contain every word of `query`. */
export function searchGroups(
  records: Records,
  groups: readonly StockGroup[],
  query: string
): readonly StockGroup[] {
  if (query.trim() === '') return groups;
  const matchesQuery = createSearchMatcher(query);
  return groups.filter((group) => {
    const tank = records.tank.get(group.tankId);
    return matchesQuery(`${getGroupSearchText(group)} ${tank ? getTankSearchText(tank) : ''}`);
  });
}

/** Sections and their groups keep the order of `groups`. */
export function listSpeciesSections(groups: readonly StockGroup[]): SpeciesSection[] {
  return Array.from(groupBy(groups, getSpeciesKey), ([key, speciesGroups]) => ({
    key,
    name: speciesGroups[0]?.commonName ?? key,
    fishCount: countFish(speciesGroups),
    groups: speciesGroups,
  }));
}

/** One entry per species ever recorded, from a group that has a scientific name if any has. */
const selectRecordedSpecies = memoizeSelector(GROUP_SOURCE_TYPES, (records): SpeciesNames[] =>
  listSpeciesSections(selectGroups(records)).flatMap(
    ({ groups }) => groups.find((group) => group.scientificName) ?? groups.slice(0, 1)
  )
);

export function searchRecordedSpecies(records: Records, query: string): SpeciesNames[] {
  const matchesQuery = createSearchMatcher(query);
  return selectRecordedSpecies(records).filter((species) =>
    matchesQuery(getSpeciesSearchText(species))
  );
}
