import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { Pill } from '@/components/ui/Pill';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { isOverdue, listOpenRemindersOfTank } from '@/lib/domain/reminders/selectors';

const MAX_TITLE_LENGTH = 16;

export function OverdueReminderPill({ tankId }: { tankId: string }) {
  const now = useNow();
  const label = useRecords((records) => {
    const overdue = listOpenRemindersOfTank(records, tankId).filter((item) => isOverdue(item, now));
    if (overdue.length > 1) return `${overdue.length} reminders overdue`;
    const title = overdue[0]?.title;
    return title && `${title.length <= MAX_TITLE_LENGTH ? title : 'Reminder'} overdue`;
  });
  return label ? <Pill tone="red" icon={AlarmClock} label={label} /> : null;
}
