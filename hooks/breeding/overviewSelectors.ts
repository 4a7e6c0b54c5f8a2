import { selectBroods, selectOpenBroods, sortByStartDate } from '@/lib/domain/breeding/selectors';
import { getStartDate, getTimeline, isEggStage } from '@/lib/domain/breeding/timeline';
import type { Brood, BreedingEvent } from '@/lib/domain/schemas';
import { groupBy, memoizeSelector } from '@/lib/domain/selectors';
import { parseDate } from '@/lib/utils/dates';

const SOURCE_TYPES = ['brood', 'stockGroup', 'logEntry'] as const;

const STAGE_TITLES: Record<BreedingEvent, string> = {
  spawn: 'Spawned',
  eggs: 'Eggs',
  hatch: 'Hatched',
  freeSwimming: 'Fry',
  fryCount: 'Fry',
};

export interface BroodSection {
  title: string;
  broods: readonly Brood[];
}

/** The open broods by stage, oldest first. */
export const selectOpenSections = memoizeSelector(SOURCE_TYPES, (records): BroodSection[] => {
  const broodsByTitle = groupBy(
    sortByStartDate(records, selectOpenBroods(records)),
    (brood) => STAGE_TITLES[getTimeline(records, brood.id).stage ?? 'spawn']
  );
  return [...new Set(Object.values(STAGE_TITLES))].flatMap((title) => {
    const broods = broodsByTitle.get(title);
    return broods ? { title, broods } : [];
  });
});

/** The closed broods by year, newest first. */
export const selectPastSections = memoizeSelector(SOURCE_TYPES, (records): BroodSection[] => {
  const broodsByYear = groupBy(
    selectBroods(records)
      .filter((brood) => brood.closed)
      .reverse(),
    (brood) => parseDate(getStartDate(records, brood)).getFullYear()
  );
  return Array.from(broodsByYear, ([year, broods]) => ({ title: String(year), broods }));
});

/** The latest counts of the open broods. The egg count of a hatched brood is neither. */
export const selectOpenCounts = memoizeSelector(SOURCE_TYPES, (records) => {
  const totals = { eggCount: 0, fryCount: 0 };
  for (const brood of selectOpenBroods(records)) {
    const { latestCount, bornAt } = getTimeline(records, brood.id);
    if (!latestCount) continue;
    if (!isEggStage(latestCount.breedingEvent)) totals.fryCount += latestCount.count;
    else if (!bornAt) totals.eggCount += latestCount.count;
  }
  return totals;
});
