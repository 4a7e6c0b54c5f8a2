import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { OptionValue, SelectOption } from './OptionList';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

export interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** The sheet's text when `options` is empty. */
  emptyMessage?: string;
  /** Beside the box, such as an `IconButton`. */
  accessory?: ReactNode;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  emptyMessage,
  accessory,
  ...field
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame {...field}>
      <View className="flex-row items-center gap-2">
        <PickerButton
          label={field.label}
          text={selectedOption?.label ?? placeholder}
          isPlaceholder={!selectedOption}
          hasError={!!field.error}
          leading={selectedOption?.leading}
          trailing={<AppIcon icon={ChevronDown} color="foreground" />}
          onPress={() => setIsOpen(true)}
        />
        {accessory}
      </View>
      <OptionSheet
        isVisible={isOpen}
        title={field.label}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
