import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (date: Date) => void;
  /** The picker has finished and should be unmounted. */
  onClose: () => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
export type SheetTextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
