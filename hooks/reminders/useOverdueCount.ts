import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { listOverdueReminders } from '@/lib/domain/reminders/selectors';

export function useOverdueCount(): number {
  const now = useNow();
  return useRecords((records) => listOverdueReminders(records, now).length);
}
