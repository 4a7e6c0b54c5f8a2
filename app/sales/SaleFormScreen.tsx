import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { SaleNoteFields } from '@/components/sales/SaleNoteFields';
import { CountPills } from '@/components/stock/CountPills';
import { MissingRecordSheet } from '@/components/stock/MissingRecord';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldFrame';
import { FormDateField, FormNumberField } from '@/components/ui/FormControls';
import { PillRow } from '@/components/ui/Pill';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { createPriceField, formatPriceInput, SALE_DETAIL_FIELDS } from '@/hooks/sales/saleFields';
import { useUndoSale } from '@/hooks/sales/useUndoSale';
import { describeSoldFish } from '@/hooks/sales/wording';
import { getTankName } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAllRecords, useRecords } from '@/hooks/useRecords';
import { canUndoSale, UNDO_WINDOW_HOURS, updateSale } from '@/lib/domain/sales/commands';
import type { Sale } from '@/lib/domain/schemas';
import { parseDate } from '@/lib/utils/dates';

const TITLE = 'Edit sale';

function SaleSheet({ sale }: { sale: Sale }) {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const now = useNow();
  const runCommand = useCommand({ isSingleUse: true });
  const undoSale = useUndoSale();
  const { currency, channel, buyerNote } = sale;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ price: createPriceField(format, currency), ...SALE_DETAIL_FIELDS })
    ),
    defaultValues: {
      price: formatPriceInput(sale.price, format, currency),
      soldAt: parseDate(sale.soldAt),
      channel,
      buyerNote,
    },
  });

  const submitForm = handleSubmit(async (values) => {
    const input = { saleId: sale.id, ...values };
    if (await runCommand(updateSale, input, { message: 'Sale updated' })) navigation.goBack();
  });

  async function undoAndClose() {
    if (await undoSale(sale)) navigation.goBack();
  }

  return (
    <SheetScreen
      title={TITLE}
      subtitle={`${describeSoldFish(records, sale, format)} from ${getTankName(records, sale.tankId)}`}
      isDirty={formState.isDirty}
      footer={<Button label="Save changes" onPress={submitForm} />}
    >
      <PillRow>
        <CountPills counts={sale} />
      </PillRow>
      <FieldRow>
        <FormNumberField
          control={control}
          name="price"
          label="Total price"
          prefix={format.getCurrencySymbol(currency)}
          className="flex-1"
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
      {canUndoSale(sale, now) ? (
        <Button variant="destructive" icon={Undo2} label="Undo sale" onPress={undoAndClose} />
      ) : (
        <AppText variant="meta">
          {`A sale can be undone for ${UNDO_WINDOW_HOURS} hours. If the fish came back since, use “Add to group”.`}
        </AppText>
      )}
    </SheetScreen>
  );
}

export function SaleFormScreen({ route }: ScreenProps<'SaleForm'>) {
  const sale = useRecords((records) => records.sale.get(route.params.saleId));
  if (!sale || sale.deleted || sale.undone) return <MissingRecordSheet title={TITLE} noun="sale" />;
  return <SaleSheet key={sale.id} sale={sale} />;
}
