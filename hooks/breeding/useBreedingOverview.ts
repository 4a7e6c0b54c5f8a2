import { useMemo } from 'react';

import { useAllRecords } from '@/hooks/useRecords';
import { selectBroods, selectOpenBroods, sortByStartDate } from '@/lib/domain/breeding/selectors';
import { listParentStatistics } from '@/lib/domain/breeding/statistics';
import { getStartDate, getTimeline, isEggStage } from '@/lib/domain/breeding/timeline';
import type { Records } from '@/lib/domain/records';
import type { Brood, BreedingEvent } from '@/lib/domain/schemas';
import { groupBy } from '@/lib/domain/selectors';
import { parseDate } from '@/lib/utils/dates';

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

function listOpenSections(records: Records): BroodSection[] {
  const broodsByTitle = groupBy(
    sortByStartDate(records, selectOpenBroods(records)),
    (brood) => STAGE_TITLES[getTimeline(records, brood.id).stage ?? 'spawn']
  );
  return [...new Set(Object.values(STAGE_TITLES))].flatMap((title) => {
    const broods = broodsByTitle.get(title);
    return broods ? { title, broods } : [];
  });
}

function listPastSections(records: Records): BroodSection[] {
  const broodsByYear = groupBy(
    selectBroods(records)
      .filter((brood) => brood.closed)
      .reverse(),
    (brood) => parseDate(getStartDate(records, brood)).getFullYear()
  );
  return Array.from(broodsByYear, ([year, broods]) => ({ title: String(year), broods }));
}

/** The latest counts of the open broods. The egg count of a hatched brood is neither. */
function sumOpenCounts(records: Records) {
  const totals = { eggCount: 0, fryCount: 0 };
  for (const brood of selectOpenBroods(records)) {
    const { latestCount, bornAt } = getTimeline(records, brood.id);
    if (!latestCount) continue;
    if (!isEggStage(latestCount.breedingEvent)) totals.fryCount += latestCount.count;
    else if (!bornAt) totals.eggCount += latestCount.count;
  }
  return totals;
}

/** Open broods by stage, oldest first; past broods by year, newest first; and the parents. */
export function useBreedingOverview() {
  const records = useAllRecords();
  return useMemo(
    () => ({
      ...sumOpenCounts(records),
      broodCount: selectBroods(records).length,
      openCount: selectOpenBroods(records).length,
      openSections: listOpenSections(records),
      pastSections: listPastSections(records),
      parents: listParentStatistics(records),
    }),
    [records]
  );
}
