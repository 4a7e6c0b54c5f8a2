import { View } from 'react-native';

import { AppText, TABULAR_FIGURES } from '@/components/ui/AppText';
import { useIsLargeText, type RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { describeFishCount } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import type { NamedSalesTotal } from '@/lib/domain/sales/selectors';

interface SalesTotalRowProps {
  total: NamedSalesTotal;
  /** This total's fraction of the period's, from 0 to 1. */
  share: number;
  position: RowPosition;
}

export function SalesTotalRow({ total, share, position }: SalesTotalRowProps) {
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const name = total.name || 'Not stated';
  return (
    <ListRow
      position={position}
      title={name}
      subtitle={`${describeFishCount(total.fishCount, format)} · ${format.formatCount(total.saleCount, 'sale')}`}
      trailing={
        <View className={isLargeText ? 'items-start' : 'min-w-[88px] items-end'}>
          {total.amounts.map(({ amount, currency }) => (
            <AppText
              key={currency}
              variant="rowTitle"
              className="font-bold"
              style={TABULAR_FIGURES}
            >
              {format.formatMoney(amount, currency)}
            </AppText>
          ))}
        </View>
      }
    >
      <View className="mt-2">
        <ProgressBar progress={share} label={`Share of ${name}`} />
      </View>
    </ListRow>
  );
}
