import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { useTankChoices } from '@/hooks/stock/useTankChoices';

interface DestinationFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label?: string;
  excludedTankId?: string;
  onChange?: () => void;
}

export function DestinationField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'To tank',
  excludedTankId,
  onChange,
}: DestinationFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      label={label}
      placeholder="Choose a tank"
      emptyMessage="Add another tank first"
      options={useTankChoices(excludedTankId)}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(tankId) => {
        field.onChange(tankId);
        onChange?.();
      }}
    />
  );
}
