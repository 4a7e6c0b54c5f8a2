import { View } from 'react-native';

import { AppText, TABULAR_FIGURES } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useIsLargeText } from '@/components/ui/layout';
import { useFormat } from '@/hooks/useFormat';
import type { LineEarnings } from '@/lib/domain/breeding/line';
import type { Money } from '@/lib/utils/money';

import { FigureRow } from './FigureRow';

function MoneyList({ amounts, isBalance }: { amounts: readonly Money[]; isBalance?: boolean }) {
  const format = useFormat();
  const rows = amounts.length > 0 ? amounts : [{ amount: 0, currency: format.currency }];
  const isBelowLabel = useIsLargeText() && rows.length > 1;
  return (
    <View className={isBelowLabel ? 'w-full items-start' : 'items-end'}>
      {rows.map(({ amount, currency }) => (
        <AppText
          key={currency}
          style={TABULAR_FIGURES}
          color={isBalance && amount > 0 ? 'green' : 'foreground'}
          className={isBalance ? 'font-bold' : 'font-medium'}
        >
          {format.formatMoney(amount, currency)}
        </AppText>
      ))}
    </View>
  );
}

export function LineEarningsCard({ earnings }: { earnings: LineEarnings }) {
  const format = useFormat();
  const figures = [
    { label: 'In stock', value: format.formatNumber(earnings.fishCount) },
    { label: 'Sold', value: format.formatNumber(earnings.soldCount) },
    { label: 'Lost', value: format.formatNumber(earnings.lostCount) },
  ];
  return (
    <RowGroup>
      <View className="p-3.5">
        <FigureRow figures={figures} />
      </View>
      <DetailRow label="Revenue" value={<MoneyList amounts={earnings.revenue} />} />
      <DetailRow
        label="Cost of fish"
        value={<MoneyList amounts={[{ amount: earnings.cost, currency: format.currency }]} />}
      />
      <DetailRow label="Balance" value={<MoneyList amounts={earnings.balance} isBalance />} />
    </RowGroup>
  );
}
