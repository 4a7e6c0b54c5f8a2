import { startOfSecond } from 'date-fns/startOfSecond';
import { v5 as createUuidV5 } from 'uuid';

import type { Records } from '@/lib/domain/records';
import { describeRepeat, findTargetName, summarizeReminders } from '@/lib/domain/reminders/labels';
import { iterateOccurrences } from '@/lib/domain/reminders/occurrences';
import { getEffectiveDueAt, selectOpenReminders } from '@/lib/domain/reminders/selectors';
import type { Reminder } from '@/lib/domain/schemas';
import type { DeliveredNotification, ReminderNotification } from '@/lib/services/notifications';
import { joinDetails } from '@/lib/utils/text';

/** iOS keeps only the 64 soonest pending notifications of an app. */
const MAX_SCHEDULED_NOTIFICATIONS = 64;

const MINUTE_MS = 60_000;
const NAMED_REMINDER_COUNT = 3;
const REFILL_NOTICE = 'Open Shoalbook to keep getting reminders.';

interface OccurrenceCursor {
  reminder: Reminder;
  occurrences: Iterator<Date, void>;
}

function createContent(records: Records, reminders: readonly Reminder[]) {
  const [reminder] = reminders;
  if (reminder && reminders.length === 1) {
    const body = joinDetails(findTargetName(records, reminder), describeRepeat(reminder));
    return { title: reminder.title, body: body || 'Due now', reminderId: reminder.id };
  }
  return {
    title: `${reminders.length} reminders due`,
    body: summarizeReminders(records, reminders, NAMED_REMINDER_COUNT),
    reminderId: null,
  };
}

/**
 * The soonest notifications after `now`: one per minute in which any reminder is due. Repetitions
 * are included, so they fire while the app stays closed. An id is derived from the notification's
 * time and content, so an unchanged notification keeps its id.
 */
export function planNotifications(records: Records, now: Date): ReminderNotification[] {
  const cursorsByTime = new Map<number, OccurrenceCursor[]>();

  function advanceCursor(cursor: OccurrenceCursor): void {
    const { value: date } = cursor.occurrences.next();
    if (!date) return;
    // The milliseconds can hold a DST shift, which must not delay the notification.
    const time = Math.ceil(startOfSecond(date).getTime() / MINUTE_MS) * MINUTE_MS;
    const cursors = cursorsByTime.get(time);
    if (cursors) cursors.push(cursor);
    else cursorsByTime.set(time, [cursor]);
  }

  for (const reminder of selectOpenReminders(records)) {
    advanceCursor({ reminder, occurrences: iterateOccurrences(reminder, now) });
  }

  const notifications: ReminderNotification[] = [];
  while (cursorsByTime.size > 0 && notifications.length < MAX_SCHEDULED_NOTIFICATIONS) {
    const time = Math.min(...cursorsByTime.keys());
    const cursors = cursorsByTime.get(time) ?? [];
    cursorsByTime.delete(time);
    cursors.forEach(advanceCursor);

    const content = createContent(
      records,
      cursors.map((cursor) => cursor.reminder)
    );
    if (notifications.length === MAX_SCHEDULED_NOTIFICATIONS - 1 && cursorsByTime.size > 0) {
      content.body += `\n${REFILL_NOTICE}`;
    }
    // `JSON.stringify` escapes lone surrogates, which the UUID's UTF-8 encoder rejects.
    const id = createUuidV5(JSON.stringify([time, content]), createUuidV5.URL);
    notifications.push({ id, date: new Date(time), ...content });
  }
  return notifications;
}

/** True once no occurrence that was due when the notification fired is still open. */
export function isNotificationStale(
  records: Records,
  { reminderId, date }: DeliveredNotification
): boolean {
  return !selectOpenReminders(records).some(
    (reminder) =>
      (reminderId === null || reminder.id === reminderId) &&
      startOfSecond(getEffectiveDueAt(reminder)) <= date
  );
}
