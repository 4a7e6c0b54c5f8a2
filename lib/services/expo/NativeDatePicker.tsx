import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/lib/services/inputComponents';

/** A dialog on Android, and an inline calendar or time wheel on iOS. */
export function NativeDatePicker({ onChange, onClose, ...props }: DatePickerProps) {
  const isDialog = Platform.OS === 'android';
  const inlineDisplay = props.mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      {...props}
      display={isDialog ? 'default' : inlineDisplay}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date);
      }}
    />
  );
}
