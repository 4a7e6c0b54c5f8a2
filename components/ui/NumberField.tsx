import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  isInteger?: boolean;
}

/** The value is the text as typed. The form's schema parses it. */
export function NumberField({ isInteger = false, ...props }: NumberFieldProps) {
  return (
    <TextField
      keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
