import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { selectRooms } from '@/lib/domain/rooms/selectors';

export const UNASSIGNED_NAME = 'Unassigned';

/** Every room and then Unassigned, as the options of a picker. */
export function useRoomOptions(): { value: string | null; label: string }[] {
  const rooms = useRecords(selectRooms);
  return useMemo(
    () => [
      ...rooms.map((room) => ({ value: room.id, label: room.name })),
      { value: null, label: UNASSIGNED_NAME },
    ],
    [rooms]
  );
}
