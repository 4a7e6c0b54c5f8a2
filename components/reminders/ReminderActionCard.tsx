import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionGrid, ActionTile } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { formatDueAt } from '@/hooks/reminders/reminderText';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { getEffectiveDueAt, isOverdue } from '@/lib/domain/reminders/selectors';
import type { Reminder } from '@/lib/domain/schemas';

import { SnoozeSheet } from './SnoozeSheet';

interface ReminderActionCardProps {
  reminder: Reminder;
  /** The actions apply to the stored reminder, so they are disabled while the form differs. */
  hasUnsavedChanges: boolean;
  onFinish: () => void;
}

/** The state of a reminder's open occurrence, with the actions that end or defer it. */
export function ReminderActionCard({
  reminder,
  hasUnsavedChanges,
  onFinish,
}: ReminderActionCardProps) {
  const format = useFormat();
  const now = useNow();
  const actions = useReminderActions({ isSingleUse: true });
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);

  async function finishAfter(action: Promise<unknown>) {
    if (await action) onFinish();
  }

  if (reminder.done) {
    return (
      <Banner tone="green" icon={Check} title="Done" message="Choose a new date to use it again." />
    );
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <AppText variant="rowTitle" className="flex-1">
          {formatDueAt(format, getEffectiveDueAt(reminder))}
        </AppText>
        {isOverdue(reminder, now) ? (
          <Pill tone="red" label="Overdue" />
        ) : (
          reminder.snoozedUntil !== null && <Pill tone="amber" label="Snoozed" />
        )}
      </View>
      <ActionGrid columnCount={3}>
        <ActionTile
          label="Complete"
          icon={Check}
          tone="green"
          isDisabled={hasUnsavedChanges}
          onPress={() => finishAfter(actions.completeReminder(reminder))}
        />
        <ActionTile
          label="Snooze"
          icon={AlarmClock}
          tone="amber"
          isDisabled={hasUnsavedChanges}
          onPress={() => setIsSnoozeOpen(true)}
        />
        <ActionTile
          label="Skip"
          icon={SkipForward}
          tone="blue"
          isDisabled={hasUnsavedChanges}
          onPress={() => finishAfter(actions.skipReminder(reminder))}
        />
      </ActionGrid>
      {isSnoozeOpen && (
        <SnoozeSheet
          reminder={reminder}
          onSelect={(snoozedUntil) => finishAfter(actions.snoozeReminder(reminder, snoozedUntil))}
          onClose={() => setIsSnoozeOpen(false)}
        />
      )}
    </Card>
  );
}
