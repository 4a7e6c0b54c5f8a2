import { useState } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSettings';
import { findTank, selectTanks } from '@/lib/domain/tanks/selectors';

/** The value of a `TankPicker`: `initialTankId`, else the last used tank, else the first tank. */
export function useChosenTank(initialTankId?: string) {
  const lastTankId = useSetting('lastTankId');
  const [tankId, chooseTank] = useState(initialTankId ?? lastTankId);
  const tank = useRecords(
    (records) => (tankId ? findTank(records, tankId) : undefined) ?? selectTanks(records)[0]
  );
  return { tank, chooseTank };
}
