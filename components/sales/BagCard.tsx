import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/components/ui/layout';
import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import type { NewSaleForm } from '@/hooks/sales/useNewSaleForm';
import { findGenderError } from '@/hooks/stock/countRules';
import { describeCounts, GENDER_LABELS } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { GENDERS } from '@/lib/domain/schemas';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';
import { createFishCountField } from '@/lib/utils/formFields';
import { joinDetails } from '@/lib/utils/text';

import { BagPriceField } from './BagPriceField';

type BagCountFieldProps = NumberFieldProps & {
  initialCount: number;
  /** Receives NaN for text that is not a count. */
  onCountChange: (count: number) => void;
};

function BagCountField({ initialCount, onCountChange, ...props }: BagCountFieldProps) {
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState(initialCount ? String(initialCount) : '');
  return (
    <NumberField
      {...props}
      isInteger
      placeholder="0"
      className={`flex-1 ${isLargeText ? 'min-w-[128px]' : 'min-w-[72px]'}`}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onCountChange(createFishCountField(format).safeParse(nextText).data ?? NaN);
      }}
    />
  );
}

interface BagCardProps extends Pick<NewSaleForm, 'control' | 'setFocus'> {
  bagIndex: number;
  group: StockGroup;
  tankName: string;
  onAddBag: () => void;
  /** Undefined for the only bag. */
  onRemove?: () => void;
  /** Undefined for the last bag. */
  onFocusNext?: () => void;
}

export function BagCard({
  control,
  setFocus,
  bagIndex,
  group,
  tankName,
  onAddBag,
  onRemove,
  onFocusNext,
}: BagCardProps) {
  const format = useFormat();
  const {
    field: { ref, value: counts, onChange },
    fieldState,
  } = useController({ control, name: `bags.${bagIndex}.counts` });
  const isLargeText = useIsLargeText();
  const bagName = `bag ${bagIndex + 1}`;
  const genders = GENDERS.filter((gender) => group[gender] > 0 || counts[gender] !== 0);
  const gendersWithError = genders.filter((gender) =>
    findGenderError(counts, gender, { available: group })
  );
  // An error about the bag's total applies to all of its count fields.
  const invalidGenders = gendersWithError.length > 0 ? gendersWithError : genders;
  const details = (
    <AppText variant="meta">{joinDetails(tankName, describeCounts(group, format))}</AppText>
  );

  return (
    <Card className="gap-2">
      <View className="-mr-2 -mt-1 flex-row items-center">
        <View className="flex-1">
          <AppText variant="rowTitle">{`${bagIndex + 1}. ${getGroupName(group)}`}</AppText>
          {!isLargeText && details}
        </View>
        <IconButton icon={CopyPlus} label={`Add another bag like ${bagName}`} onPress={onAddBag} />
        {onRemove && <IconButton icon={Trash} label={`Remove ${bagName}`} onPress={onRemove} />}
      </View>
      {isLargeText && details}
      <View className="flex-row flex-wrap items-start gap-2">
        {genders.map((gender, index) => (
          <BagCountField
            key={gender}
            ref={index === 0 ? ref : undefined}
            label={GENDER_LABELS[gender]}
            aria-label={`${GENDER_LABELS[gender]}, ${bagName}`}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(`bags.${bagIndex}.price`)}
            isInvalid={fieldState.invalid && invalidGenders.includes(gender)}
            initialCount={counts[gender]}
            onCountChange={(count) => onChange({ ...counts, [gender]: count })}
          />
        ))}
        <BagPriceField
          control={control}
          bagIndex={bagIndex}
          group={group}
          label="Bag price"
          aria-label={`Bag price, ${bagName}`}
          className="min-w-[112px] flex-1"
          returnKeyType={onFocusNext ? 'next' : 'done'}
          submitBehavior={onFocusNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onFocusNext}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}
