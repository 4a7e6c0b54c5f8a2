import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';
import { DateField, type DateFieldProps } from './DateField';
import { NumberField, type NumberFieldProps } from './NumberField';
import type { OptionValue } from './OptionList';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Stepper, type StepperProps } from './Stepper';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

function useFieldBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  const { value, onChange, onBlur, ref } = field;
  const error = fieldState.error?.message;
  return {
    valueProps: { value, onChange, error },
    // `ref` lets react-hook-form focus the first invalid input, which scrolls it into view.
    inputProps: { value: value ?? '', onChangeText: onChange, onBlur, error, ref },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  return <TextField {...props} {...useFieldBinding({ control, name }).inputProps} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>) {
  return <NumberField {...props} {...useFieldBinding({ control, name }).inputProps} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<OptionValue>, Values, Output>) {
  return <SelectField {...props} {...useFieldBinding({ control, name }).valueProps} />;
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChoiceFieldProps<OptionValue | boolean>, Values, Output>) {
  return <ChoiceField {...props} {...useFieldBinding({ control, name }).valueProps} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...props
}: BoundProps<DateFieldProps, Values, Output> & { isClearable?: boolean }) {
  const { valueProps } = useFieldBinding({ control, name });
  return (
    <DateField
      onClear={isClearable ? () => valueProps.onChange(null) : undefined}
      {...props}
      {...valueProps}
    />
  );
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<StepperProps, Values, Output>) {
  const {
    valueProps,
    inputProps: { ref },
  } = useFieldBinding({ control, name });
  return <Stepper ref={ref} {...props} {...valueProps} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>) {
  const { value, onChange } = useFieldBinding({ control, name }).valueProps;
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
