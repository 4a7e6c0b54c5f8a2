import { useIsFocused, useNavigation } from '@react-navigation/native';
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
  const sheetRef = useRef<SheetHandle>(null);
  useHardwareBack(useIsFocused(), () => sheetRef.current?.requestClose());

  function removeRoute() {
    // A save may have removed the route while the sheet was closing.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <SheetFrame ref={sheetRef} onClose={removeRoute} {...props} />;
}
