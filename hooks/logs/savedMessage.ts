import { formatPercentage } from '@/lib/domain/logs/readingText';
import type { RecordChanges } from '@/lib/domain/records';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

const TYPE_NOUNS = { maintenance: 'Maintenance', note: 'Note', breeding: 'Breeding' };

/** "30% water change logged in Rack A1 · Reminder done". `location` is a tank name or a count. */
export function describeSavedEntries(
  format: Formatter,
  { logEntry = [], reminder = [], brood = [] }: RecordChanges,
  location: string
): string {
  const [entry] = logEntry;
  const subject = entry?.waterChangePct
    ? `${formatPercentage(format, entry.waterChangePct)} water change`
    : TYPE_NOUNS[entry?.type ?? 'maintenance'];
  return joinDetails(
    `${subject} logged in ${location}`,
    brood.length > 0 && 'Brood started',
    reminder.length === 1 && 'Reminder done',
    reminder.length > 1 && `${reminder.length} reminders done`
  );
}
