import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/ui/FieldFrame';
import { FormNumberField } from '@/components/ui/FormControls';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { LogEntryControl } from '@/hooks/logs/logEntryForm';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { READINGS } from '@/lib/domain/logs/readings';
import { formatPercentage } from '@/lib/domain/logs/readingText';
import { listTankEntries, summarizeEntries } from '@/lib/domain/logs/selectors';
import type { Tank } from '@/lib/domain/schemas';

import { ReadingTile } from './ReadingTile';

const COLUMN_COUNT = 2;
const READING_ROWS = Array.from({ length: READINGS.length / COLUMN_COUNT }, (_, rowIndex) =>
  READINGS.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
);

interface MaintenanceFieldsProps {
  control: LogEntryControl;
  tank: Tank;
  entryId: string;
}

/** Summarizes the tank's other entries up to the form's date. */
function usePreviousValues({ control, tank, entryId }: MaintenanceFieldsProps) {
  const entries = useRecords((records) => listTankEntries(records, tank.id));
  const date = useWatch({ control, name: 'date' }).toISOString();
  return useMemo(
    () => summarizeEntries(entries.filter((entry) => entry.id !== entryId && entry.date <= date)),
    [entries, entryId, date]
  );
}

export function WaterChangeField(props: MaintenanceFieldsProps) {
  const format = useFormat();
  const { lastWaterChange: previous } = usePreviousValues(props);
  return (
    <FormNumberField
      control={props.control}
      name="waterChangePct"
      label="Water change"
      placeholder="None"
      suffix="%"
      hint={
        previous?.waterChangePct
          ? `Last ${formatPercentage(format, previous.waterChangePct)} · ${format.formatDay(previous.date)}`
          : undefined
      }
    />
  );
}

export function WaterTestFields(props: MaintenanceFieldsProps) {
  const { latestReadings } = usePreviousValues(props);
  return (
    <>
      <SectionHeader title="Water test" />
      {READING_ROWS.map((readings) => (
        <FieldRow key={readings[0]}>
          {readings.map((reading) => (
            <ReadingTile
              key={reading}
              control={props.control}
              tank={props.tank}
              reading={reading}
              previous={latestReadings[reading]}
            />
          ))}
        </FieldRow>
      ))}
    </>
  );
}
