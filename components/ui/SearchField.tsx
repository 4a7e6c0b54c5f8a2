import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';
import { useIsLargeText } from './layout';

/** The longest placeholder that fits a 360 pt screen at the input's maximum font scale. */
const MAX_LARGE_PLACEHOLDER_LENGTH = 22;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** `header` on the gradient, `filled` on a card or sheet. */
  variant?: 'header' | 'filled';
  autoFocus?: boolean;
}

export function SearchField({ variant = 'header', placeholder, ...props }: SearchFieldProps) {
  const isPlaceholderClipped =
    useIsLargeText() && placeholder.length > MAX_LARGE_PLACEHOLDER_LENGTH;
  return (
    <View
      className={`min-h-[46px] flex-row items-center gap-2 rounded-2xl pl-3.5 ${variant === 'header' ? 'bg-card' : 'border border-border bg-fill'}`}
    >
      <AppIcon icon={Search} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isPlaceholderClipped ? 'Search' : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        maxFontSizeMultiplier={1.5}
        style={{ flex: 1, minHeight: 44 }}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={CircleX} label="Clear search" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
