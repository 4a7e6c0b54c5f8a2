import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import { useFormState, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FieldRow } from '@/components/ui/FieldFrame';
import {
  FormDateField,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
} from '@/components/ui/FormControls';
import type { GroupForm } from '@/hooks/stock/useGroupForm';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/utils/text';

/** The folded sections of the group form. */
export function OptionalGroupFields({ control }: Pick<GroupForm, 'control'>) {
  const format = useFormat();
  const { errors } = useFormState({ control });
  const [listForSale, askingPrice, saleQuantity, source, costEach, bornAt, notes] = useWatch({
    control,
    name: ['listForSale', 'askingPrice', 'saleQuantity', 'source', 'costEach', 'bornAt', 'notes'],
  });
  const symbol = format.getCurrencySymbol();
  const saleSummary = joinDetails(
    listForSale ? 'Listed for sale' : 'Not listed',
    askingPrice && `${symbol}${askingPrice} each`
  );
  const originSummary = joinDetails(
    source,
    costEach && `${symbol}${costEach} each`,
    bornAt && `Born ${format.formatDay(bornAt)}`
  );

  return (
    <RowGroup>
      <Disclosure
        title="Selling"
        summary={saleSummary}
        icon={Tag}
        tone="green"
        hasError={!!(errors.askingPrice ?? errors.saleQuantity)}
      >
        <FieldRow>
          <FormNumberField
            control={control}
            name="askingPrice"
            label="Asking price"
            prefix={symbol}
            suffix="each"
            className="flex-1"
          />
          <FormNumberField
            control={control}
            name="saleQuantity"
            label="Show at most"
            placeholder="All"
            suffix="fish"
            isInteger
            className="flex-1"
          />
        </FieldRow>
        {!!saleQuantity && (
          <AppText variant="meta">
            Sales don’t lower this number: the listing stays up until the whole group is sold. To
            keep some fish back, list the others as their own group.
          </AppText>
        )}
        <FormSwitchRow
          control={control}
          name="listForSale"
          label="List for sale"
          description="Published online only if you connect an account"
          isFlush
        />
      </Disclosure>
      <Disclosure
        title="Origin"
        summary={originSummary || 'Source, cost and birth date'}
        icon={Sprout}
        tone="violet"
        hasError={!!(errors.source ?? errors.costEach)}
      >
        <FormTextField
          control={control}
          name="source"
          label="Source"
          placeholder="Shop, breeder or auction"
        />
        <FormNumberField
          control={control}
          name="costEach"
          label="Cost"
          prefix={symbol}
          suffix="each"
        />
        <FormDateField
          control={control}
          name="bornAt"
          label="Born"
          placeholder="Unknown"
          maximumDate={new Date()}
          isClearable
        />
      </Disclosure>
      <Disclosure
        title="Notes"
        summary={notes.trim() ? 'Added' : 'None yet'}
        icon={NotebookPen}
        tone="gray"
        hasError={!!errors.notes}
      >
        <FormTextField control={control} name="notes" label="Notes" isLabelHidden multiline />
      </Disclosure>
    </RowGroup>
  );
}
