import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { Checkbox } from '@/components/ui/Checkbox';
import type { RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SwipeRow, type SwipeAction } from '@/components/ui/SwipeRow';
import { waitForDoubleTapWindow } from '@/hooks/doubleTap';
import { formatReminderTitle } from '@/hooks/reminders/reminderText';
import type { ReminderActions } from '@/hooks/reminders/useReminderActions';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import type { AgendaItem } from '@/lib/domain/reminders/agenda';
import { describeRepeat, findTargetName } from '@/lib/domain/reminders/labels';
import type { Reminder } from '@/lib/domain/schemas';
import { joinDetails } from '@/lib/utils/text';

interface CompletionCheckboxProps {
  label: string;
  isDone: boolean;
  onToggle: () => unknown;
}

/** Toggling moves the row, so it is deferred until a second tap can no longer hit another row. */
function CompletionCheckbox({ label, isDone, onToggle }: CompletionCheckboxProps) {
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  async function handleChange(isChecked: boolean) {
    setPendingValue(isChecked);
    await waitForDoubleTapWindow();
    await onToggle();
    setPendingValue(null);
  }
  return <Checkbox label={label} isChecked={pendingValue ?? isDone} onChange={handleChange} />;
}

interface ReminderRowProps extends Pick<AgendaItem, 'reminder' | 'status'> {
  dueText: string;
  position: RowPosition;
  actions: ReminderActions;
  onSnooze: (reminder: Reminder) => void;
}

export const ReminderRow = memo(function ReminderRow({
  reminder,
  status,
  dueText,
  position,
  actions,
  onSnooze,
}: ReminderRowProps) {
  const navigation = useNavigation();
  const title = formatReminderTitle(useFormat(), reminder);
  const targetName = useRecords((records) => findTargetName(records, reminder));
  const isOverdue = status === 'overdue';
  const isRepetition = status === 'repetition';
  const isDone = status === 'done';
  const isSnoozed = reminder.snoozedUntil !== null && !isOverdue && !isRepetition;
  const details = [targetName, describeRepeat(reminder), isSnoozed && 'Snoozed'];
  const openForm = () => navigation.navigate('ReminderForm', { reminderId: reminder.id });

  const occurrenceActions: SwipeAction[] = [
    { label: 'Snooze', icon: AlarmClock, tone: 'amber', onPress: () => onSnooze(reminder) },
    {
      label: 'Skip',
      icon: SkipForward,
      tone: 'blue',
      onPress: () => actions.skipReminder(reminder),
    },
  ];
  const swipeActions: SwipeAction[] = [
    ...(isRepetition || isDone ? [] : occurrenceActions),
    { label: 'Edit', icon: Pencil, tone: 'gray', onPress: openForm },
    { label: 'Delete', icon: Trash, tone: 'red', onPress: () => actions.deleteReminder(reminder) },
  ];

  return (
    <SwipeRow position={position} actions={swipeActions}>
      <ListRow
        position={position}
        title={title}
        subtitle={joinDetails(...details, isOverdue && dueText)}
        trailing={isOverdue ? <Pill tone="red" label="Overdue" /> : dueText}
        accessibilityLabel={[title, ...details, dueText, isOverdue && 'Overdue', isDone && 'Done']
          .filter(Boolean)
          .join(', ')}
        onPress={openForm}
        leadingControl={
          isRepetition ? (
            <View className="size-11 items-center justify-center">
              <AppIcon icon={Repeat} />
            </View>
          ) : (
            <CompletionCheckbox
              label={`Complete ${title}${targetName ? ` in ${targetName}` : ''}`}
              isDone={isDone}
              onToggle={() =>
                isDone ? actions.reopenReminder(reminder) : actions.completeReminder(reminder)
              }
            />
          )
        }
      />
    </SwipeRow>
  );
});
