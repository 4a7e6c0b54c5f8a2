import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { IconButton } from '@/components/ui/IconButton';
import type { PeriodSelection, SalesReport } from '@/hooks/sales/useSalesReport';
import { describePeriod, getPeriodLabel } from '@/hooks/sales/wording';
import { useFormat } from '@/hooks/useFormat';
import { getAmountInCurrency } from '@/lib/domain/sales/selectors';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
/** From this amount on, a bar's label fits only without font scaling. */
const MIN_UNSCALED_AMOUNT = 1000;
const LABEL_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

interface SalesChartProps {
  report: SalesReport;
  /** The bars show one of `currencies` at a time. */
  currency: string;
  currencies: readonly string[];
  onSelectCurrency: (currency: string) => void;
  onSelectPeriod: (selection: PeriodSelection) => void;
}

/** One bar per period. Pressing a bar selects its period. */
export function SalesChart({
  report,
  currency,
  currencies,
  onSelectCurrency,
  onSelectPeriod,
}: SalesChartProps) {
  const format = useFormat();
  const { period, barUnit: unit, bars, hasPrevious, hasNext } = report;
  const maxAmount = Math.max(...bars.map(({ total }) => getAmountInCurrency(total, currency)));

  return (
    <Card className="gap-1">
      <View className="-mr-1.5 -mt-2 min-h-11 flex-row items-center">
        <AppText role="heading" variant="rowTitle" className="flex-1">
          {`Sales by ${unit}`}
        </AppText>
        {period && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={`Previous ${unit}`}
              isDisabled={!hasPrevious}
              onPress={() => onSelectPeriod({ unit, offset: period.offset - 1 })}
            />
            <IconButton
              icon={ChevronRight}
              label={`Next ${unit}`}
              isDisabled={!hasNext}
              onPress={() => onSelectPeriod({ unit, offset: period.offset + 1 })}
            />
          </>
        )}
      </View>
      <View role="radiogroup" aria-label={`Sales by ${unit}`} className="-mx-1 flex-row">
        {bars.map((bar) => {
          const amount = getAmountInCurrency(bar.total, currency);
          const isSelected = bar.period.offset === period?.offset;
          const labelColor = isSelected ? 'foreground' : 'muted';
          return (
            <Pressable
              key={bar.period.startDate}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${describePeriod(bar.period, format)}, ${format.formatMoney(amount, currency)}`}
              className="min-h-32 flex-1 items-center justify-end gap-1 active:opacity-70"
              onPress={() => onSelectPeriod(bar.period)}
            >
              {amount > 0 && (
                <AppText
                  {...LABEL_PROPS}
                  {...(maxAmount >= MIN_UNSCALED_AMOUNT && { maxFontSizeMultiplier: 1 })}
                  color={labelColor}
                  className="font-semibold"
                >
                  {format.formatShortMoney(amount < 1 ? amount : Math.round(amount), currency)}
                </AppText>
              )}
              <View
                className={`w-4/5 rounded-lg ${isSelected || (!period && amount > 0) ? 'bg-primary' : 'bg-blue-soft'}`}
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amount) / (maxAmount || 1)),
                }}
              />
              <AppText
                {...LABEL_PROPS}
                color={labelColor}
                className={isSelected ? 'font-bold' : ''}
              >
                {getPeriodLabel(bar.period, format)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      {currencies.length > 1 && (
        <ChoiceField
          label="Chart currency"
          isLabelHidden
          className="mt-1"
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={onSelectCurrency}
        />
      )}
    </Card>
  );
}
