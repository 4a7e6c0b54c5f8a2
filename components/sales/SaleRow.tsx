import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { EVENT_APPEARANCES } from '@/components/stock/appearance';
import { AppText, TABULAR_FIGURES } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { waitForDoubleTapWindow } from '@/hooks/doubleTap';
import { useUndoSale } from '@/hooks/sales/useUndoSale';
import { describeSoldFish } from '@/hooks/sales/wording';
import { describeCounts } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { canUndoSale } from '@/lib/domain/sales/commands';
import type { Sale } from '@/lib/domain/schemas';
import { joinDetails } from '@/lib/utils/text';

export const SaleRow = memo(function SaleRow({
  sale,
  position,
}: {
  sale: Sale;
  position: RowPosition;
}) {
  const navigation = useNavigation();
  const format = useFormat();
  const undoSale = useUndoSale();
  const canUndo = canUndoSale(sale, useNow());
  const title = useRecords((records) => describeSoldFish(records, sale, format));
  const price = format.formatMoney(sale.price, sale.currency);
  const details = joinDetails(sale.channel, sale.buyerNote) || describeCounts(sale, format);
  return (
    <ListRow
      {...EVENT_APPEARANCES.sale}
      position={position}
      title={title}
      accessibilityLabel={`${title}, ${price}, ${details}`}
      onPress={() => navigation.navigate('SaleForm', { saleId: sale.id })}
      trailing={
        !canUndo && (
          <AppText variant="rowTitle" className="font-bold" style={TABULAR_FIGURES}>
            {price}
          </AppText>
        )
      }
      trailingControl={
        canUndo && (
          <View className="items-end pl-2 pt-3">
            <AppText
              aria-hidden
              variant="rowTitle"
              className="pr-1.5 font-bold"
              style={TABULAR_FIGURES}
            >
              {price}
            </AppText>
            <Button
              variant="text"
              size="compact"
              label="Undo"
              accessibilityLabel={`Undo sale of ${title}`}
              className="-mr-1.5 -mt-2.5"
              onPress={() => waitForDoubleTapWindow().then(() => undoSale(sale))}
            />
          </View>
        )
      }
    >
      <AppText variant="meta" numberOfLines={2}>
        {details}
      </AppText>
    </ListRow>
  );
});
