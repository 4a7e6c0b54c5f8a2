import { useController, useWatch } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import { getBagPriceText } from '@/hooks/sales/saleFields';
import type { NewSaleForm } from '@/hooks/sales/useNewSaleForm';
import { useFormat } from '@/hooks/useFormat';
import type { StockGroup } from '@/lib/domain/stock/selectors';

type BagPriceFieldProps = Pick<NewSaleForm, 'control'> &
  NumberFieldProps & { bagIndex: number; group: StockGroup };

/** A bag's total price, which follows the asking price until it is edited. */
export function BagPriceField({ control, bagIndex, group, ...props }: BagPriceFieldProps) {
  const format = useFormat();
  const counts = useWatch({ control, name: `bags.${bagIndex}.counts` });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `bags.${bagIndex}.price` });
  return (
    <NumberField
      ref={ref}
      prefix={format.getCurrencySymbol()}
      value={getBagPriceText({ groupId: group.id, counts, price: value }, group, format)}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...props}
    />
  );
}
