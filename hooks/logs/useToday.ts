import { endOfDay } from 'date-fns/endOfDay';
import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';

/** The last instant of the local day. Its identity changes only at midnight. */
export function useToday(): Date {
  const endTime = endOfDay(useNow()).getTime();
  return useMemo(() => new Date(endTime), [endTime]);
}
