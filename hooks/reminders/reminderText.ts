import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Reminder } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';

/** "Water change 30%". A title that already states a percentage is unchanged. */
export function formatReminderTitle(
  format: Formatter,
  { title, waterChangePct }: Reminder
): string {
  if (waterChangePct === null || title.includes('%')) return title;
  return `${title} ${format.formatNumber(waterChangePct)}%`;
}

/** "Tomorrow, 9:00 AM". */
export function formatDueAt(format: Formatter, dueAt: string): string {
  return `${format.formatDay(dueAt)}, ${format.formatTime(dueAt)}`;
}

/** The time for today, the weekday within the coming week, and otherwise the day. */
export function formatShortDueAt(format: Formatter, dueDate: Date, today: Date): string {
  const dayOffset = differenceInCalendarDays(dueDate, today);
  if (dayOffset === 0) return format.formatTime(dueDate);
  if (dayOffset > 1 && dayOffset < 7) return format.formatDate(dueDate, { weekday: 'short' });
  return format.formatDay(dueDate, today);
}

export function formatLongDay(format: Formatter, date: Date): string {
  return format.formatDate(date, { weekday: 'long', month: 'short', day: 'numeric' });
}
