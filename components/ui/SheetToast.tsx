import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetToast } from './sheetToastStore';
import { ToastCard } from './ToastCard';

/**
 * The toast at the top of the window while a sheet is open. The sheet renders it, because on
 * Android a `Modal` is a separate window above `ToastHost`.
 */
export function SheetToast({ onHeightChange }: { onHeightChange: (height: number) => void }) {
  const { top } = useSafeAreaInsets();
  const toast = useSheetToast();
  if (!toast) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center pt-2"
      style={{ top }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <ToastCard {...toast} />
    </View>
  );
}
