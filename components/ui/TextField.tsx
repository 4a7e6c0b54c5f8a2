import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, getFieldBoxClass, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'className' | 'style'> {
  /** Inside the box. A string renders as muted text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** Beside the box, such as unit chips or an `IconButton`. */
  accessory?: ReactNode;
}

function renderAffix(affix: ReactNode) {
  return typeof affix === 'string' ? (
    <AppText color="muted" maxFontSizeMultiplier={1.5}>
      {affix}
    </AppText>
  ) : (
    affix
  );
}

export function TextField({
  label,
  error,
  hint,
  isRequired,
  isLabelHidden,
  className,
  prefix,
  suffix,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, isRequired, isLabelHidden, className }}>
      <View className="flex-row items-center gap-2">
        <View className={`flex-1 ${getFieldBoxClass(!!error, isFocused)}`}>
          {renderAffix(prefix)}
          <AppTextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            style={
              inputProps.multiline
                ? { flex: 1, minHeight: 92, maxHeight: 180, paddingVertical: 12 }
                : { flex: 1, minHeight: 46 }
            }
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {renderAffix(suffix)}
        </View>
        {accessory}
      </View>
    </FieldFrame>
  );
}
