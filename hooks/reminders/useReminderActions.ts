import { useMemo } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import type { RecordChanges } from '@/lib/domain/records';
import {
  completeReminder,
  deleteReminder,
  reopenReminder,
  skipReminder,
  snoozeReminder,
} from '@/lib/domain/reminders/commands';
import type { Reminder } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

import { formatDueAt } from './reminderText';

export type ReminderActions = ReturnType<typeof useReminderActions>;

function describeNextOccurrence(
  format: Formatter,
  changes: RecordChanges,
  reminderId: string
): string | null {
  const reminder = changes.reminder?.find(({ id }) => id === reminderId);
  return !reminder || reminder.done ? null : `Next: ${format.formatDay(reminder.dueAt)}`;
}

function describeCompletion(format: Formatter, changes: RecordChanges, reminderId: string): string {
  const entryCount = changes.logEntry?.length ?? 0;
  const outcome =
    entryCount > 1
      ? `Logged in ${entryCount} tanks`
      : entryCount === 1
        ? 'Done and logged'
        : 'Done';
  return joinDetails(outcome, describeNextOccurrence(format, changes, reminderId));
}

/** Each action offers Undo, and resolves with null when it fails. */
export function useReminderActions(options?: { isSingleUse: boolean }) {
  const runCommand = useCommand(options);
  const format = useFormat();
  return useMemo(
    () => ({
      completeReminder: ({ id, dueAt }: Reminder) =>
        runCommand(
          completeReminder,
          { reminderId: id, dueAt },
          { message: (changes) => describeCompletion(format, changes, id) }
        ),
      skipReminder: ({ id, dueAt }: Reminder) =>
        runCommand(
          skipReminder,
          { reminderId: id, dueAt },
          {
            message: (changes) =>
              joinDetails('Skipped', describeNextOccurrence(format, changes, id)),
          }
        ),
      snoozeReminder: ({ id }: Reminder, snoozedUntil: string) =>
        runCommand(
          snoozeReminder,
          { reminderId: id, snoozedUntil },
          { message: joinDetails('Snoozed', formatDueAt(format, snoozedUntil)) }
        ),
      reopenReminder: ({ id, createsMaintenance }: Reminder) =>
        runCommand(
          reopenReminder,
          { reminderId: id },
          { message: joinDetails('Reopened', createsMaintenance && 'The log is unchanged') }
        ),
      deleteReminder: ({ id }: Reminder) =>
        runCommand(deleteReminder, { reminderId: id }, { message: 'Reminder deleted' }),
    }),
    [runCommand, format]
  );
}
