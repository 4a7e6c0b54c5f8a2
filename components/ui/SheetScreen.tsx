import { CommonActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';

import { SheetFrame, type SheetHandle, type SheetProps } from './SheetFrame';
import { useHardwareBack } from './useHardwareBack';

/** The route options of a screen that renders `SheetScreen`. */
export const SHEET_ROUTE_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function SheetScreen(props: SheetProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const sheetRef = useRef<SheetHandle>(null);
  const isFocused = useIsFocused();
  useHardwareBack(isFocused, () => sheetRef.current?.requestClose());

  function removeRoute() {
    // With `target`, this route is removed even if another was pushed while the sheet was closing.
    navigation.dispatch((state) => ({
      ...CommonActions.goBack(),
      source: route.key,
      target: state.key,
    }));
  }

  return <SheetFrame ref={sheetRef} isFocused={isFocused} onClose={removeRoute} {...props} />;
}
