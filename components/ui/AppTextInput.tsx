import { createContext, useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { useThemeColors } from './theme';

/** True inside a sheet. */
export const SheetInputContext = createContext(false);

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

function SheetInput(props: AppTextInputProps) {
  const { SheetTextInput } = useServices();
  return <SheetTextInput {...props} />;
}

/** An unframed, themed input. Inside a sheet it renders the input that the sheet can track. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const colors = useThemeColors();
  const Input = useContext(SheetInputContext) ? SheetInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      // The frame around the input draws the focus indicator.
      style={[
        {
          color: colors.foreground,
          fontSize: 16,
          minWidth: 0,
          padding: 0,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        style,
      ]}
      {...props}
    />
  );
}
