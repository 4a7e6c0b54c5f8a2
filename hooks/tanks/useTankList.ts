import { useMemo, useState } from 'react';

import { useAllRecords } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSettings';
import { summarizeTanks } from '@/lib/domain/rooms/selectors';
import { searchTanks, sortTanks } from '@/lib/domain/tanks/search';
import { listTanksInRoom, selectTanks } from '@/lib/domain/tanks/selectors';

/** The tanks of a room (null for Unassigned, undefined for all), searched and sorted. */
export function useTankList(roomId: string | null | undefined) {
  const records = useAllRecords();
  const order = useSetting('tankOrder');
  const [query, setQuery] = useState('');

  const list = useMemo(() => {
    const tanks = roomId === undefined ? selectTanks(records) : listTanksInRoom(records, roomId);
    const visibleTanks = sortTanks(records, searchTanks(records, tanks, query), order);
    return {
      ...summarizeTanks(records, tanks),
      visibleTanks,
      tankIds: tanks.map((tank) => tank.id),
      visibleTankIds: visibleTanks.map((tank) => tank.id),
    };
  }, [records, roomId, query, order]);

  return { ...list, query, setQuery };
}
