import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { formatDueAt } from '@/hooks/reminders/reminderText';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { getSnoozeEnd, type SnoozeDuration } from '@/lib/domain/reminders/snooze';
import type { Reminder } from '@/lib/domain/schemas';

const DURATIONS: [label: string, duration: SnoozeDuration][] = [
  ['1 hour', { hours: 1 }],
  ['3 hours', { hours: 3 }],
  ['1 day', { days: 1 }],
  ['3 days', { days: 3 }],
  ['1 week', { days: 7 }],
];

interface SnoozeSheetProps {
  reminder: Reminder;
  onSelect: (snoozedUntil: string) => unknown;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function SnoozeSheet({ reminder, onSelect, onClose }: SnoozeSheetProps) {
  const format = useFormat();
  const now = useNow();
  return (
    <ModalSheet isVisible title="Snooze" subtitle={reminder.title} onClose={onClose}>
      <RowGroup>
        {DURATIONS.map(([label, duration]) => {
          const snoozedUntil = getSnoozeEnd(reminder, duration, now);
          const endText = formatDueAt(format, snoozedUntil);
          return (
            <ListRow
              key={label}
              title={label}
              trailing={endText}
              accessibilityLabel={`${label}, ${endText}`}
              onPress={() => {
                onClose();
                return onSelect(snoozedUntil);
              }}
            />
          );
        })}
      </RowGroup>
    </ModalSheet>
  );
}
