import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Gem from 'lucide-react-native/icons/gem';
import Leaf from 'lucide-react-native/icons/leaf';
import Shield from 'lucide-react-native/icons/shield';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormNumberField } from '@/components/ui/FormControls';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Tone } from '@/components/ui/theme';
import { createReadingField } from '@/hooks/logs/formFields';
import type { LogEntryControl } from '@/hooks/logs/logEntryForm';
import { useFormat } from '@/hooks/useFormat';
import {
  getReadingStatus,
  READING_DEFINITIONS,
  type Reading,
  type TankTargets,
} from '@/lib/domain/logs/readings';
import { formatReadingNumber, formatTarget, getReadingUnit } from '@/lib/domain/logs/readingText';
import type { DatedReading } from '@/lib/domain/logs/selectors';

import { STATUS_APPEARANCES } from './ReadingStatusPill';

const READING_ICONS: Record<Reading, { icon: LucideIcon; tone: Tone }> = {
  ph: { icon: FlaskConical, tone: 'violet' },
  tempC: { icon: Thermometer, tone: 'orange' },
  ammoniaPpm: { icon: Biohazard, tone: 'red' },
  nitritePpm: { icon: TestTube, tone: 'pink' },
  nitratePpm: { icon: Leaf, tone: 'green' },
  ghDegrees: { icon: Gem, tone: 'blue' },
  khDegrees: { icon: Shield, tone: 'cyan' },
  tdsPpm: { icon: Gauge, tone: 'gray' },
};

interface ReadingTileProps {
  control: LogEntryControl;
  reading: Reading;
  tank: TankTargets;
  previous: DatedReading | undefined;
}

/** The field of one water parameter, with its previous value and the status of the typed one. */
export function ReadingTile({ control, reading, tank, previous }: ReadingTileProps) {
  const format = useFormat();
  const fieldSchema = useMemo(() => createReadingField(format, reading), [format, reading]);
  const value = fieldSchema.safeParse(useWatch({ control, name: reading })).data;
  const status = typeof value === 'number' ? getReadingStatus(tank, reading, value) : 'unrated';
  const appearance = status === 'unrated' ? undefined : STATUS_APPEARANCES[status];
  const { label } = READING_DEFINITIONS[reading];

  return (
    <Card padding="compact" className="flex-1 gap-2 self-stretch">
      <View className="flex-row items-center gap-2">
        <IconCircle {...(appearance ?? READING_ICONS[reading])} size={34} />
        <View className="flex-1">
          <AppText variant="label">{label}</AppText>
          <AppText
            variant="caption"
            color={appearance?.tone}
            className={appearance ? 'font-semibold' : ''}
          >
            {appearance?.label ?? formatTarget(format, tank, reading) ?? 'No target'}
          </AppText>
        </View>
      </View>
      <FormNumberField
        control={control}
        name={reading}
        label={label}
        isLabelHidden
        suffix={getReadingUnit(format, reading) || undefined}
        hint={
          previous
            ? `Last ${formatReadingNumber(format, previous)} · ${format.formatDay(previous.date)}`
            : 'No earlier test'
        }
      />
    </Card>
  );
}
