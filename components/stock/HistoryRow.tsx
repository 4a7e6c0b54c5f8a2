import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, TABULAR_FIGURES } from '@/components/ui/AppText';
import { useIsLargeText, type RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { describeSale } from '@/hooks/sales/wording';
import { describeAdjustment, describeCounts, describeFishCount } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import type { Records } from '@/lib/domain/records';
import { subtractCounts, sumCounts } from '@/lib/domain/stock/counts';
import type { ReplayStep } from '@/lib/domain/stock/replay';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

import { EVENT_APPEARANCES } from './appearance';

function describeStep(
  records: Records,
  { event, countsBefore, countsAfter }: ReplayStep,
  format: Formatter
) {
  switch (event.kind) {
    case 'adjustment':
      return {
        ...EVENT_APPEARANCES[event.record.reason],
        title: describeAdjustment(records, event.record, format),
        subtitle: joinDetails(format.formatDay(event.record.date), event.record.note),
      };
    case 'sale': {
      const { soldAt, channel, buyerNote, undone } = event.record;
      return {
        ...EVENT_APPEARANCES.sale,
        title: describeSale(event.record, format),
        subtitle: joinDetails(format.formatDay(soldAt), channel, buyerNote, undone && 'Undone'),
      };
    }
    case 'saleUndo':
      return {
        ...EVENT_APPEARANCES.saleUndo,
        title: `Sale undone: ${describeCounts(subtractCounts(countsAfter, countsBefore), format).toLowerCase()} back`,
        subtitle: format.formatDay(event.timestamp),
      };
  }
}

interface HistoryRowProps {
  records: Records;
  step: ReplayStep;
  position: RowPosition;
}

/** One count event, with its difference and the total after it. Pressing it opens its editor. */
export function HistoryRow({ records, step, position }: HistoryRowProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { event, countsBefore, countsAfter, hasShortfall } = step;
  const content = describeStep(records, step, format);
  const total = sumCounts(countsAfter);
  const difference = total - sumCounts(countsBefore);

  function openEditor() {
    if (event.kind === 'adjustment')
      navigation.navigate('AdjustmentForm', { adjustmentId: event.record.id });
    else navigation.navigate('SaleForm', { saleId: event.record.id });
  }

  return (
    <ListRow
      {...content}
      position={position}
      accessibilityLabel={`${content.title}, ${content.subtitle}, leaving ${describeFishCount(total, format)}`}
      onPress={event.kind !== 'adjustment' && event.record.undone ? undefined : openEditor}
      trailing={
        <View className={isLargeText ? 'flex-row flex-wrap items-baseline gap-x-3' : 'items-end'}>
          {difference !== 0 && (
            <AppText
              variant="rowTitle"
              color={difference > 0 ? 'green' : 'foreground'}
              style={TABULAR_FIGURES}
            >
              {`${difference > 0 ? '+' : '−'}${format.formatNumber(Math.abs(difference))}`}
            </AppText>
          )}
          <AppText variant="caption">{describeFishCount(total, format)}</AppText>
        </View>
      }
    >
      {hasShortfall && (
        <AppText variant="meta" color="amber">
          More fish than the group held then
        </AppText>
      )}
    </ListRow>
  );
}
