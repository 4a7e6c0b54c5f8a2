import { useEffect } from 'react';

import { selectBroods } from '@/lib/domain/breeding/selectors';
import { listParentStatistics } from '@/lib/domain/breeding/statistics';
import { listTankActivities } from '@/lib/domain/logs/activity';
import { selectWaterChangePresets } from '@/lib/domain/logs/presets';
import { getCareSummary } from '@/lib/domain/logs/selectors';
import { FUTURE_DAY_COUNT, listFutureDays } from '@/lib/domain/reminders/agenda';
import { selectOpenReminders } from '@/lib/domain/reminders/selectors';
import { selectChannels } from '@/lib/domain/sales/selectors';
import type { Selector } from '@/lib/domain/selectors';
import { listSpeciesSections, searchGroups, selectOverviewGroups } from '@/lib/domain/stock/search';
import { searchTanks } from '@/lib/domain/tanks/search';
import { selectTanks } from '@/lib/domain/tanks/selectors';
import { createBackgroundSlicer } from '@/lib/utils/scheduling';

import { useAreLogsLoaded } from './useRecords';
import { useRuntime } from './useRuntime';

/** Matches no name, so that the search text of every record is built. */
const UNMATCHED_QUERY = '\u0000';

/** Each builds an index or a cache that is afterwards updated from changes alone. */
const SELECTORS: Selector<unknown>[] = [
  (records) => listTankActivities(records, ''),
  (records) => searchTanks(records, selectTanks(records), UNMATCHED_QUERY),
  (records) => searchGroups(records, selectOverviewGroups(records), UNMATCHED_QUERY),
  (records) => listSpeciesSections(selectOverviewGroups(records)),
  (records) => listFutureDays(selectOpenReminders(records), new Date(), FUTURE_DAY_COUNT),
  selectWaterChangePresets,
  selectChannels,
  selectBroods,
  listParentStatistics,
];

/** Builds the large indexes once launch is over, so that no screen waits for them to open. */
export function useSelectorWarming(): void {
  const { state } = useRuntime().recordStore;
  const areLogsLoaded = useAreLogsLoaded();

  useEffect(() => {
    if (!areLogsLoaded) return;
    const tankSelectors = selectTanks(state.getState().records).map(
      ({ id }): Selector<unknown> =>
        (records) =>
          getCareSummary(records, id)
    );
    void (async () => {
      const yieldIfDue = createBackgroundSlicer();
      for (const selector of [...tankSelectors, ...SELECTORS]) {
        selector(state.getState().records);
        await yieldIfDue();
      }
    })();
  }, [areLogsLoaded, state]);
}
