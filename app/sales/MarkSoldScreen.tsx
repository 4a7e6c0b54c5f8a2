import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { BagPriceField } from '@/components/sales/BagPriceField';
import { SaleNoteFields } from '@/components/sales/SaleNoteFields';
import { FormCountSteppers } from '@/components/stock/CountSteppers';
import { GroupSheetLoader, type GroupSheetProps } from '@/components/stock/GroupSheetLoader';
import { SheetSubmit } from '@/components/stock/SheetSubmit';
import { AppText } from '@/components/ui/AppText';
import { FieldRow } from '@/components/ui/FieldFrame';
import { FormDateField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useNewSaleForm } from '@/hooks/sales/useNewSaleForm';
import { describeRemainder } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { UNDO_WINDOW_HOURS } from '@/lib/domain/sales/commands';
import { sumCounts } from '@/lib/domain/stock/counts';

/** A longer suffix would leave the price no width on a small phone. */
const MAX_SUFFIX_LENGTH = 9;

function MarkSoldSheet({ group, heading }: GroupSheetProps) {
  const format = useFormat();
  const { control, formState, getSubmitLabel, submitSale } = useNewSaleForm(
    useMemo(() => [group], [group])
  );
  const bag = useWatch({ control, name: 'bags.0' });
  const fishCount = sumCounts(bag.counts);
  const remainder = describeRemainder(group.total - fishCount, format);
  const calculation =
    bag.price === null && group.askingPrice !== null && fishCount > 1
      ? `${format.formatNumber(fishCount)} × ${format.formatShortMoney(group.askingPrice)}`
      : '';
  const calculationSuffix = calculation !== '' && calculation.length <= MAX_SUFFIX_LENGTH && (
    <AppText variant="caption" maxFontSizeMultiplier={1.3}>
      {calculation}
    </AppText>
  );

  return (
    <SheetScreen
      {...heading}
      isDirty={formState.isDirty}
      footer={
        <SheetSubmit
          label={getSubmitLabel([bag])}
          summary={remainder && `${remainder} You can undo for ${UNDO_WINDOW_HOURS} hours.`}
          onPress={submitSale}
        />
      }
    >
      <FormCountSteppers control={control} name="bags.0.counts" rules={{ available: group }} />
      <FieldRow>
        <BagPriceField
          control={control}
          bagIndex={0}
          group={group}
          label="Total price"
          suffix={calculationSuffix}
          className="flex-[1.15]"
        />
        <FormDateField
          control={control}
          name="soldAt"
          label="Date"
          maximumDate={new Date()}
          className="flex-1"
        />
      </FieldRow>
      <SaleNoteFields control={control} channelName="channel" buyerNoteName="buyerNote" />
    </SheetScreen>
  );
}

export function MarkSoldScreen({ route }: ScreenProps<'MarkSold'>) {
  return (
    <GroupSheetLoader groupId={route.params.groupId} title="Mark sold" sheet={MarkSoldSheet} />
  );
}
