import { useRef } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetFrame, type SheetHandle, type SheetProps } from './SheetFrame';
import { ThemeScope } from './ThemeProvider';

interface ModalSheetProps extends SheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** A sheet controlled by local state, for pickers and menus. It can open above a form or sheet. */
export function ModalSheet({ isVisible, ...props }: ModalSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      onRequestClose={() => sheetRef.current?.requestClose()}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope>
          <SheetFrame ref={sheetRef} {...props} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
