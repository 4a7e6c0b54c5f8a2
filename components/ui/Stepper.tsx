import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type Ref } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';

import { parseWholeNumber } from '@/lib/utils/numbers';

import { TABULAR_FIGURES } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldFrame';
import { IconButton } from './IconButton';
import { useIsLargeText } from './layout';
import { RowContent } from './ListRow';
import { useThemeColors, type Tone } from './theme';

const DIGIT_WIDTH = 13;
const INPUT_MAX_FONT_SCALE = 1.5;

export interface StepperProps {
  label: string;
  /** NaN while the typed text is not an integer. Typed values are never clamped. */
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the built-in range message. */
  error?: string;
  ref?: Ref<TextInput>;
}

function getRangeError(value: number, min: number, max: number): string | undefined {
  if (value < min) return `Enter ${min} or more.`;
  return value > max ? `Enter ${max} or fewer.` : undefined;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  description,
  icon,
  tone,
  error,
  ref,
}: StepperProps) {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const fontScale = Math.min(useWindowDimensions().fontScale, INPUT_MAX_FONT_SCALE);
  const [typedText, setTypedText] = useState('');
  const isNumber = !Number.isNaN(value);
  const text = Object.is(parseWholeNumber(typedText), value)
    ? typedText
    : isNumber
      ? String(value)
      : '';
  const message = isNumber ? (error ?? getRangeError(value, min, max)) : 'Enter a whole number.';

  function addToValue(difference: number) {
    setTypedText('');
    onChange(Math.min(max, Math.max(min, (isNumber ? value : 0) + difference)));
  }

  return (
    <View className="gap-1">
      <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-2'}>
        <View className={`flex-row items-center gap-3 ${isLargeText ? '' : 'flex-1'}`}>
          <RowContent title={label} subtitle={description} icon={icon} tone={tone} />
        </View>
        <View className="flex-row items-center justify-end gap-0.5">
          <IconButton
            variant="filled"
            icon={Minus}
            label={`Decrease ${label}`}
            isDisabled={value <= min}
            onPress={() => addToValue(-step)}
          />
          <AppTextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={message ?? description}
            keyboardType="number-pad"
            selectTextOnFocus
            maxFontSizeMultiplier={INPUT_MAX_FONT_SCALE}
            value={text}
            onChangeText={(nextText) => {
              setTypedText(nextText);
              onChange(parseWholeNumber(nextText));
            }}
            style={[
              TABULAR_FIGURES,
              {
                width: Math.max(48, Math.min(text.length, 7) * DIGIT_WIDTH * fontScale + 14),
                minHeight: 44,
                fontSize: 20,
                fontWeight: '700',
                textAlign: 'center',
                borderRadius: 12,
              },
              !!message && { color: colors.red, backgroundColor: colors.redSoft },
            ]}
          />
          <IconButton
            variant="filled"
            icon={Plus}
            label={`Increase ${label}`}
            isDisabled={value >= max}
            onPress={() => addToValue(step)}
          />
        </View>
      </View>
      <FieldError message={message} />
    </View>
  );
}
