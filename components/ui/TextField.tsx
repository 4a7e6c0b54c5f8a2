import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, getFieldBoxClass, type FieldProps } from './FieldFrame';
import { useIsLargeText } from './layout';

/** The characters that fit one line of an input on a 360 pt screen at a font scale of 2. */
const LARGE_TEXT_LINE_LENGTH = 14;

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'className' | 'style'> {
  /** Inside the box. A string renders as muted text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** Beside the box, such as unit chips or an `IconButton`. */
  accessory?: ReactNode;
  /** Draws the error state for a message that is displayed outside the field. */
  isInvalid?: boolean;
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
  isInvalid = false,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // An input clips its placeholder, so a long one is displayed as the hint, which wraps.
  const maxPlaceholderLength = LARGE_TEXT_LINE_LENGTH * (inputProps.multiline ? 2 : 1);
  const isPlaceholderClipped =
    useIsLargeText() && (placeholder?.length ?? 0) > maxPlaceholderLength;
  const displayedHint =
    hint ?? (isPlaceholderClipped && !inputProps.value ? placeholder : undefined);
  return (
    <FieldFrame hint={displayedHint} {...{ label, error, isRequired, isLabelHidden, className }}>
      <View className="flex-row items-center gap-2">
        <View className={`flex-1 ${getFieldBoxClass(isInvalid || !!error, isFocused)}`}>
          {renderAffix(prefix)}
          <AppTextInput
            aria-label={label}
            accessibilityHint={error ?? displayedHint}
            placeholder={isPlaceholderClipped ? undefined : placeholder}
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
