import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useWindowDimensions } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { isOverdue, listOpenRemindersOfTank } from '@/lib/domain/reminders/selectors';

const MAX_TITLE_LENGTH = 16;
/** In a narrower window the full label wraps in a tank's row. */
const MIN_WIDTH_FOR_FULL_LABEL = 390;

function OverduePill({ subject }: { subject: string }) {
  const { width } = useWindowDimensions();
  const label = `${subject} overdue`;
  if (width >= MIN_WIDTH_FOR_FULL_LABEL) {
    return <Pill tone="red" icon={AlarmClock} label={label} />;
  }
  return <Pill tone="red" icon={AlarmClock} label={`${subject} late`} accessibilityLabel={label} />;
}

export function OverdueReminderPill({ tankId }: { tankId: string }) {
  const now = useNow();
  const subject = useRecords((records) => {
    const overdue = listOpenRemindersOfTank(records, tankId).filter((item) => isOverdue(item, now));
    if (overdue.length > 1) return `${overdue.length} reminders`;
    const title = overdue[0]?.title;
    return title && (title.length <= MAX_TITLE_LENGTH ? title : 'Reminder');
  });
  return subject ? <OverduePill subject={subject} /> : null;
}
