import { useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { countFishInTank, findRoomOfTank, selectTanks } from '@/lib/domain/tanks/selectors';
import { joinDetails } from '@/lib/utils/text';

import { describeFishCount } from './wording';

/** The options of a field that chooses the tank that receives fish. */
export function useTankChoices(excludedTankId?: string) {
  const records = useAllRecords();
  const format = useFormat();
  return useMemo(
    () =>
      selectTanks(records)
        .filter((tank) => tank.id !== excludedTankId)
        .map((tank) => ({
          value: tank.id,
          label: tank.name,
          // A getter, because only the open list shows it.
          get detail() {
            const fishCount = countFishInTank(records, tank.id);
            const stockText = fishCount === 0 ? 'Empty' : describeFishCount(fishCount, format);
            return joinDetails(findRoomOfTank(records, tank)?.name, stockText);
          },
        })),
    [excludedTankId, format, records]
  );
}
