import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldFrame';
import { Stepper } from '@/components/ui/Stepper';
import { findGenderError, findTotalError, type CountRules } from '@/hooks/stock/countRules';
import { GENDER_LABELS } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { MAX_FISH_COUNT } from '@/lib/domain/limits';
import { GENDERS, type Counts } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';

import { GENDER_APPEARANCES } from './appearance';

interface CountSteppersProps {
  value: Counts;
  onChange: (counts: Counts) => void;
  rules?: CountRules;
  /** The group's counts, shown under each label. Defaults to `rules.available`. */
  groupCounts?: Counts;
  /** A total of 0 is reported only after a failed submit. Other errors show while typing. */
  hasSubmitError?: boolean;
}

/** A stepper per bucket, except `rules.source` and those that are empty in `rules.available`. */
export function CountSteppers({
  value,
  onChange,
  rules = {},
  groupCounts = rules.available,
  hasSubmitError = false,
}: CountSteppersProps) {
  const { formatNumber } = useFormat();
  const { available, source } = rules;
  const genders = GENDERS.filter(
    (gender) => gender !== source?.gender && (available?.[gender] !== 0 || value[gender] !== 0)
  );
  const isTotalChecked = hasSubmitError || sumCounts(value) > 0;
  return (
    <View className="gap-2.5">
      {genders.map((gender) => (
        <Stepper
          key={gender}
          {...GENDER_APPEARANCES[gender]}
          label={GENDER_LABELS[gender]}
          description={groupCounts && `${formatNumber(groupCounts[gender])} in the group`}
          value={value[gender]}
          max={available?.[gender] ?? MAX_FISH_COUNT}
          error={findGenderError(value, gender, rules)}
          onChange={(count) => onChange({ ...value, [gender]: count })}
        />
      ))}
      <FieldError message={isTotalChecked ? findTotalError(value, rules) : undefined} />
    </View>
  );
}

/** Binds `CountSteppers` to a form field whose schema is `createCountsField(rules)`. */
export function FormCountSteppers<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Pick<CountSteppersProps, 'rules' | 'groupCounts'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <CountSteppers
      {...props}
      value={field.value}
      onChange={field.onChange}
      hasSubmitError={fieldState.invalid}
    />
  );
}
