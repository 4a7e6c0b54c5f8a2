import type { Records } from '@/lib/domain/records';
import type { Reminder } from '@/lib/domain/schemas';

import { getPeriodDays } from './schedule';

/** The name of the reminder's tank or room. */
export function findTargetName(records: Records, { tankId, roomId }: Reminder): string | undefined {
  if (tankId !== null) return records.tank.get(tankId)?.name;
  return roomId === null ? undefined : records.room.get(roomId)?.name;
}

/** "Water change in Rack A3". */
function describeReminder(records: Records, reminder: Reminder): string {
  const targetName = findTargetName(records, reminder);
  return targetName ? `${reminder.title} in ${targetName}` : reminder.title;
}

/** "Water change in Rack A3, and 2 more", naming the first `namedCount` reminders. */
export function summarizeReminders(
  records: Records,
  reminders: readonly Reminder[],
  namedCount: number
): string {
  const parts = reminders.slice(0, namedCount).map((item) => describeReminder(records, item));
  if (reminders.length > namedCount) parts.push(`and ${reminders.length - namedCount} more`);
  return parts.join(', ');
}

/** Null for a reminder that does not repeat. */
export function describeRepeat(reminder: Reminder): string | null {
  const periodDays = getPeriodDays(reminder);
  if (periodDays === null) return null;
  return periodDays === 1 ? 'Daily' : periodDays === 7 ? 'Weekly' : `Every ${periodDays} days`;
}
