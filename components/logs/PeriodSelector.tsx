import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BAR_MAX_FONT_SCALE } from '@/components/ui/layout';
import type { ChartPeriod } from '@/lib/domain/logs/series';

const PERIOD_OPTIONS: { period: ChartPeriod; label: string }[] = [
  { period: 'month', label: '30 days' },
  { period: 'quarter', label: '90 days' },
  { period: 'year', label: 'Year' },
  { period: 'all', label: 'All time' },
];

interface PeriodSelectorProps {
  value: ChartPeriod;
  onChange: (period: ChartPeriod) => void;
}

export function PeriodSelector({ value, onChange }: PeriodSelectorProps) {
  return (
    <View role="radiogroup" aria-label="Period" className="flex-row rounded-xl bg-fill">
      {PERIOD_OPTIONS.map(({ period, label }) => (
        <Pressable
          key={period}
          role="radio"
          aria-checked={period === value}
          onPress={() => onChange(period)}
          className="min-h-11 flex-1 p-1 active:opacity-70"
        >
          <View
            className={`grow items-center justify-center rounded-lg border ${period === value ? 'border-border bg-card' : 'border-transparent bg-transparent'}`}
          >
            <AppText
              variant="label"
              className="text-center"
              color={period === value ? 'primary' : 'muted'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
