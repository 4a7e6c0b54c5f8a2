import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { TankBroods } from '@/components/breeding/TankBroods';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FooterBar } from '@/components/ui/FooterBar';
import { getRowPosition, useListContentStyle, type RowPosition } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTankActivities } from '@/hooks/logs/useTankActivities';
import { useToday } from '@/hooks/logs/useToday';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords, useAreLogsLoaded } from '@/hooks/useRecords';
import { RECENT_DAY_COUNT, type Activity, type ActivityCategory } from '@/lib/domain/logs/activity';
import { findTank } from '@/lib/domain/tanks/selectors';
import type { Formatter } from '@/lib/utils/formatter';

import { describeActivity } from './activityContent';
import { ActivityRow } from './ActivityRow';
import { ReadingChartCard } from './ReadingChartCard';

const CATEGORY_LABELS: Record<ActivityCategory, string> = {
  maintenance: 'Maintenance',
  breeding: 'Breeding',
  note: 'Notes',
  sale: 'Sales',
  loss: 'Losses',
  move: 'Moves',
};

interface LogRow {
  activity: Activity;
  position: RowPosition;
  isRecent: boolean;
}

function formatDayLabel(format: Formatter, { activity: { date }, isRecent }: LogRow, today: Date) {
  if (!isRecent) return format.formatDate(date, { month: 'short', day: 'numeric' });
  return differenceInCalendarDays(today, date) > 0
    ? format.formatDate(date, { weekday: 'short' })
    : format.formatDay(date);
}

function formatSectionTitle(format: Formatter, { activity, isRecent }: LogRow) {
  return isRecent
    ? `Last ${RECENT_DAY_COUNT} days`
    : format.formatDate(activity.date, { month: 'long', year: 'numeric' });
}

export function LogTab({ tankId }: { tankId: string }) {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const records = useAllRecords();
  const areLogsLoaded = useAreLogsLoaded();
  const contentStyle = useListContentStyle({ gap: 0 });
  const { sections, categories, category, setCategory } = useTankActivities(tankId);
  const rows = useMemo(
    () =>
      sections.flatMap(({ activities, isRecent }) =>
        activities.map((activity, index): LogRow => ({
          activity,
          isRecent,
          position: getRowPosition(index, activities.length),
        }))
      ),
    [sections]
  );

  const tank = findTank(records, tankId);
  if (!tank) return null;

  const header = (
    <View className="gap-3">
      <TankBroods tankId={tankId} className={rows.length === 0 ? 'mb-3' : ''} />
      {rows.length > 0 && <ReadingChartCard tank={tank} />}
      {categories.length > 1 && (
        <ChipRow>
          {[null, ...categories].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? CATEGORY_LABELS[option] : 'All'}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={areLogsLoaded ? rows : []}
        keyExtractor={({ activity }) => activity.record.id}
        contentContainerStyle={contentStyle}
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponent={areLogsLoaded ? header : null}
        ListEmptyComponent={
          areLogsLoaded ? (
            <MessageView
              icon={NotebookPen}
              tone="cyan"
              title="Nothing logged yet"
              message="Water changes, tests, spawns and notes show here, with a chart for each reading."
            />
          ) : (
            <MessageView kind="loading" title="Loading the log" />
          )
        }
        renderItem={({ item: row }) => (
          <>
            {(row.position === 'first' || row.position === 'only') && (
              <SectionHeader title={formatSectionTitle(format, row)} className="pb-3 pt-3" />
            )}
            <ActivityRow
              {...describeActivity(row.activity, { records, tank, format })}
              kind={row.activity.kind}
              recordId={row.activity.record.id}
              tankId={tankId}
              dayLabel={formatDayLabel(format, row, today)}
              position={row.position}
            />
          </>
        )}
      />
      <FooterBar>
        <Button
          label="Add log entry"
          icon={Plus}
          onPress={() => navigation.navigate('LogEntryForm', { tankId })}
        />
      </FooterBar>
    </>
  );
}
