import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { getFieldBoxClass } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  text: string;
  onPress: () => void;
  isPlaceholder?: boolean;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A field box that opens a picker. Its accessibility label is "<label>, <text>". */
export function PickerButton({
  label,
  text,
  onPress,
  isPlaceholder,
  hasError = false,
  leading,
  trailing,
}: PickerButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`shrink grow py-1.5 active:opacity-70 ${getFieldBoxClass(hasError)}`}
    >
      {!!leading && <View>{leading}</View>}
      <AppText color={isPlaceholder ? 'muted' : 'foreground'} className="shrink grow">
        {text}
      </AppText>
      {!!trailing && <View>{trailing}</View>}
    </Pressable>
  );
}
