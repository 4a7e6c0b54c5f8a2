import { min } from 'date-fns/min';
import { v5 as createUuidV5 } from 'uuid';

import { combineChanges, type Command, type CommandContext } from '@/lib/domain/command';
import { MAX_LABEL_LENGTH } from '@/lib/domain/limits';
import type { Records } from '@/lib/domain/records';
import type { Brood } from '@/lib/domain/schemas';
import { reconcileDerivedAdjustments } from '@/lib/domain/stock/adjustments';
import { NO_FISH } from '@/lib/domain/stock/counts';
import { createGroup, type GroupFields } from '@/lib/domain/stock/groups';
import { parseDate, toCalendarDate } from '@/lib/utils/dates';
import { normalizeText } from '@/lib/utils/text';

import { closeBrood } from './commands';
import { countUnstockedFry, listParentGroups, requireOpenBrood } from './selectors';
import { getTimeline } from './timeline';

type Species = Pick<GroupFields, 'commonName' | 'scientificName' | 'speciesRef' | 'variant'>;

const CROSS_SEPARATOR = ' × ';

/** The distinct names of both parents, as in "Moscow Blue × Red Dragon". */
function crossNames(first: string, second: string): string {
  const names = [first, second].flatMap((name) => name.split(CROSS_SEPARATOR)).filter(Boolean);
  const keys = names.map(normalizeText);
  return names
    .filter((name, index) => keys.indexOf(normalizeText(name)) === index)
    .join(CROSS_SEPARATOR)
    .slice(0, MAX_LABEL_LENGTH);
}

export function isSameSpecies(left: Species, right: Species): boolean {
  return left.scientificName && right.scientificName
    ? normalizeText(left.scientificName) === normalizeText(right.scientificName)
    : normalizeText(left.commonName) === normalizeText(right.commonName);
}

/** The species and variant of a brood's fry. A hybrid has no scientific name. */
export function getBroodSpecies(records: Records, brood: Brood): Species {
  const [first, second = first] = listParentGroups(records, brood);
  // A sync can deliver a brood before its parents.
  if (!first || !second) {
    return { commonName: 'Unknown fish', scientificName: null, speciesRef: null, variant: '' };
  }
  const variant = crossNames(first.variant, second.variant);
  if (!isSameSpecies(first, second)) {
    const commonName = crossNames(first.commonName, second.commonName);
    return { commonName, variant, scientificName: null, speciesRef: null };
  }
  const { commonName, scientificName, speciesRef } = first.scientificName ? first : second;
  return { commonName, scientificName, speciesRef, variant };
}

/**
 * Derives ids and timestamps from the brood, so that two devices that each add the same fry write
 * the same records, and neither overwrites a later edit.
 */
function createFryContext(records: Records, broodId: string, now: Date): CommandContext {
  const groupCount = records.stockGroup.listAll().filter((item) => item.broodId === broodId).length;
  const countedAt = getTimeline(records, broodId).latestCount?.createdAt;
  let idCount = 0;
  return {
    now: min([now, parseDate(countedAt ?? now)]),
    generateId: () => createUuidV5(`${groupCount}/${idCount++}`, broodId),
  };
}

/** Creates a group from the latest fry count, in the brood's tank, and closes the brood. */
export const addFryToStock: Command<{ broodId: string }> = (records, { broodId }, context) => {
  const brood = requireOpenBrood(records, broodId);
  const { bornAt } = getTimeline(records, broodId);
  const group = {
    ...getBroodSpecies(records, brood),
    broodId,
    tankId: brood.tankId,
    ageClass: 'fry' as const,
    bornAt: toCalendarDate(parseDate(bornAt ?? context.now)),
    counts: { ...NO_FISH, unsexed: countUnstockedFry(records, broodId) ?? 0 },
  };
  const groupChanges = createGroup(records, group, createFryContext(records, broodId, context.now));
  return combineChanges(
    reconcileDerivedAdjustments(records, groupChanges, context),
    closeBrood(records, { broodId }, context)
  );
};
