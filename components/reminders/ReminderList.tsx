import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getRowPosition, useListContentStyle, type RowPosition } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatShortDueAt } from '@/hooks/reminders/reminderText';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useFormat } from '@/hooks/useFormat';
import type { AgendaItem } from '@/lib/domain/reminders/agenda';
import type { Reminder } from '@/lib/domain/schemas';

import { ReminderRow } from './ReminderRow';
import { SnoozeSheet } from './SnoozeSheet';

export interface ReminderSection {
  title: string;
  items: readonly AgendaItem[];
}

type ListItem = { key: string } & (ReminderSection | (AgendaItem & { position: RowPosition }));

function flattenSection(section: ReminderSection): ListItem[] {
  if (section.items.length === 0) return [];
  const rows = section.items.map((item, index) => ({
    ...item,
    key: `${item.reminder.id}/${item.dueDate.getTime()}`,
    position: getRowPosition(index, section.items.length),
  }));
  return [{ ...section, key: section.title }, ...rows];
}

interface ReminderListProps {
  sections: readonly ReminderSection[];
  /** Rows due on this day display their time, and other rows their day. */
  date: Date;
  header?: ReactElement;
  emptyView: ReactElement;
}

export function ReminderList({ sections, date, header, emptyView }: ReminderListProps) {
  const format = useFormat();
  const actions = useReminderActions();
  const contentStyle = useListContentStyle({ gap: 0 });
  const [reminderToSnooze, setReminderToSnooze] = useState<Reminder | null>(null);

  return (
    <>
      <FlatList
        data={sections.flatMap(flattenSection)}
        initialNumToRender={8}
        windowSize={3}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        renderItem={({ item, index }) =>
          'items' in item ? (
            <SectionHeader
              title={item.title}
              detail={format.formatNumber(item.items.length)}
              className={index === 0 ? 'pb-3' : 'pb-3 pt-4'}
            />
          ) : (
            <ReminderRow
              reminder={item.reminder}
              status={item.status}
              dueText={formatShortDueAt(format, item.dueDate, date)}
              position={item.position}
              actions={actions}
              onSnooze={setReminderToSnooze}
            />
          )
        }
      />
      {reminderToSnooze && (
        <SnoozeSheet
          reminder={reminderToSnooze}
          onSelect={(snoozedUntil) => actions.snoozeReminder(reminderToSnooze, snoozedUntil)}
          onClose={() => setReminderToSnooze(null)}
        />
      )}
    </>
  );
}
