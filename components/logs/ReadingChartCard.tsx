import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/logs/useToday';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { getReadingStatus, READING_DEFINITIONS } from '@/lib/domain/logs/readings';
import { formatReadingNumber, getReadingUnit } from '@/lib/domain/logs/readingText';
import {
  findBadReading,
  getCareSummary,
  listTankEntries,
  type DatedReading,
} from '@/lib/domain/logs/selectors';
import { buildReadingSeries, getDefaultPeriod, type ChartPeriod } from '@/lib/domain/logs/series';
import type { Tank } from '@/lib/domain/schemas';

import { CHART_HEIGHT } from './chartGeometry';
import { ChartLegend } from './ChartLegend';
import { PeriodSelector } from './PeriodSelector';
import { ReadingChart } from './ReadingChart';
import { ReadingStatusPill } from './ReadingStatusPill';

function ReadingHeadline({ tank, datedReading }: { tank: Tank; datedReading: DatedReading }) {
  const format = useFormat();
  const { reading, value, date } = datedReading;
  const unit = getReadingUnit(format, reading) || READING_DEFINITIONS[reading].label;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="count">{formatReadingNumber(format, datedReading)}</AppText>
        <AppText variant="meta">
          {unit} · {format.formatDay(date)}
        </AppText>
      </View>
      <ReadingStatusPill status={getReadingStatus(tank, reading, value)} />
    </View>
  );
}

/** A chart of one of the readings that the tank has. It opens on one that is out of range. */
export const ReadingChartCard = memo(function ReadingChartCard({ tank }: { tank: Tank }) {
  const navigation = useNavigation();
  const today = useToday();
  const entries = useRecords((records) => listTankEntries(records, tank.id));
  const summary = useRecords((records) => getCareSummary(records, tank.id));
  const [chosenReading, setChosenReading] = useState(() => findBadReading(tank, summary)?.reading);
  const [chosenPeriod, setPeriod] = useState<ChartPeriod>();
  const [selectedEntryId, setSelectedEntryId] = useState<string>();

  const latestReadings = Object.values(summary.latestReadings);
  const latest =
    latestReadings.find(({ reading }) => reading === chosenReading) ?? latestReadings[0];
  const reading = latest?.reading;
  const period = chosenPeriod ?? getDefaultPeriod(latest?.date, today);
  const series = useMemo(
    () => reading && buildReadingSeries(entries, reading, period, today),
    [entries, reading, period, today]
  );

  if (!latest || !series) {
    return (
      <ListRow
        position="only"
        icon={FlaskConical}
        tone="green"
        title="No water tests yet"
        subtitle="Log one to start this tank’s charts"
        hasChevron
        onPress={() => navigation.navigate('LogEntryForm', { tankId: tank.id })}
      />
    );
  }

  const selectedPoint =
    series.points.find(({ entryId }) => entryId === selectedEntryId) ?? series.points.at(-1);
  const displayedReading = selectedPoint
    ? { ...latest, value: selectedPoint.value, date: new Date(selectedPoint.time).toISOString() }
    : latest;

  return (
    <>
      <ChipRow>
        {latestReadings.map((option) => (
          <Chip
            key={option.reading}
            label={READING_DEFINITIONS[option.reading].label}
            isSelected={option === latest}
            onPress={() => setChosenReading(option.reading)}
          />
        ))}
      </ChipRow>
      <Card className="gap-2">
        <ReadingHeadline tank={tank} datedReading={displayedReading} />
        {selectedPoint ? (
          <ReadingChart
            tank={tank}
            reading={latest.reading}
            series={series}
            selectedPoint={selectedPoint}
            onSelect={setSelectedEntryId}
          />
        ) : (
          <View className="justify-center" style={{ minHeight: CHART_HEIGHT }}>
            <AppText variant="meta" className="text-center">
              No tests in this period. Choose a longer one.
            </AppText>
          </View>
        )}
        <ChartLegend tank={tank} reading={latest.reading} />
        <PeriodSelector value={period} onChange={setPeriod} />
      </Card>
    </>
  );
});
