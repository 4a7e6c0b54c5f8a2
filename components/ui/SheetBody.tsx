import {
  BottomSheetFlatList,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, TextInput, View, type FlatListProps } from 'react-native';

import { GUTTER } from './layout';

/** The distance kept above a focused input, so that its label stays visible. */
const FOCUSED_INPUT_OFFSET = 36;
/** On Android the sheet starts to resize only after `keyboardDidShow`. */
const RESIZE_DURATION_MS = 300;

/** A sheet's body reports its content height here. Infinity requests the maximum height. */
export const SheetBodyContext = createContext<(contentHeight: number) => void>(() => undefined);

type SheetListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'extraData'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
> & {
  /** Keeps the sheet at its maximum height, so that it does not resize while the list is filtered. */
  isFullHeight?: boolean;
  gap?: number;
};

/** The virtualized body of a sheet that has `isList`. */
export function SheetList<Item>({ isFullHeight = false, gap = 0, ...props }: SheetListProps<Item>) {
  const setContentHeight = useContext(SheetBodyContext);
  useEffect(() => {
    if (isFullHeight) setContentHeight(Infinity);
  }, [isFullHeight, setContentHeight]);

  return (
    <BottomSheetFlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={7}
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap }}
      onContentSizeChange={(_width: number, height: number) =>
        setContentHeight(isFullHeight ? Infinity : height)
      }
      {...props}
    />
  );
}

/** The default body of a sheet. It keeps the focused input visible when the keyboard shrinks it. */
export function SheetScrollBody({ children }: { children: ReactNode }) {
  const setContentHeight = useContext(SheetBodyContext);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scrollToFocusedInput() {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - FOCUSED_INPUT_OFFSET) })
      );
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      clearTimeout(timeout);
      timeout = setTimeout(scrollToFocusedInput, RESIZE_DURATION_MS);
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width: number, height: number) => setContentHeight(height)}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pt-1">
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
