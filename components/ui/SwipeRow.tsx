import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { create } from 'zustand';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ROW_CORNER_CLASSES, type RowPosition } from './layout';
import palette from './palette.json';
import { RowActionsContext } from './rowInteraction';
import type { Tone } from './theme';

const ACTION_WIDTH = 68;
const ACTIVATION_DISTANCE = 12;
const ANIMATION = { duration: 180 };
/** The release position is projected this far ahead, so that a short, fast swipe opens the row. */
const PROJECTION_SECONDS = 0.15;

const useOpenRowStore = create<{ rowId: string | null }>(() => ({ rowId: null }));

function setOpenRow(rowId: string | null) {
  useOpenRowStore.setState({ rowId });
}

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => unknown;
}

function SwipeActionButton({ label, icon, tone, onPress }: SwipeAction) {
  return (
    <Pressable
      role="button"
      onPress={() => {
        setOpenRow(null);
        onPress();
      }}
      className="items-center justify-center gap-1 px-0.5 active:opacity-80"
      // The light scheme's tones carry white text in both schemes.
      style={{ width: ACTION_WIDTH, backgroundColor: palette.light[tone] }}
    >
      <AppIcon icon={icon} color="onHeader" />
      <AppText
        variant="caption"
        color="onHeader"
        maxFontSizeMultiplier={1.2}
        className="text-center font-semibold"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

interface SwipeRowProps {
  /** At most four. */
  actions: readonly SwipeAction[];
  /** Pass false in selection mode. */
  isEnabled?: boolean;
  /** The `position` of the child, if that is a grouped `ListRow`. */
  position?: RowPosition;
  /** One `Card` or `ListRow`, which receives `actions` as its accessibility actions. */
  children: ReactNode;
}

export function SwipeRow({
  actions,
  isEnabled = true,
  position = 'only',
  children,
}: SwipeRowProps) {
  const rowId = useId();
  const isOpen = useOpenRowStore((state) => state.rowId === rowId) && isEnabled;
  const [hasActionButtons, setHasActionButtons] = useState(false);
  if (isOpen && !hasActionButtons) setHasActionButtons(true);

  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() }] }),
    [offset]
  );
  const actionsWidth = actions.length * ACTION_WIDTH;

  useEffect(() => {
    if (isOpen || !hasActionButtons) return;
    offset.set(withTiming(0, ANIMATION));
    const timeout = setTimeout(() => setHasActionButtons(false), ANIMATION.duration);
    return () => clearTimeout(timeout);
  }, [isOpen, hasActionButtons, offset]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled && actionsWidth > 0)
        // A closed row leaves rightward swipes to the back gesture.
        .activeOffsetX(isOpen ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setOpenRow, rowId))
        .onChange(({ changeX }) =>
          offset.set(Math.min(0, Math.max(-actionsWidth, offset.get() + changeX)))
        )
        .onEnd(({ velocityX }) => {
          const staysOpen =
            offset.get() + velocityX * PROJECTION_SECONDS <
            -Math.min(actionsWidth / 2, ACTION_WIDTH);
          offset.set(withTiming(staysOpen ? -actionsWidth : 0, ANIMATION));
          if (!staysOpen) scheduleOnRN(setOpenRow, null);
        }),
    [actionsWidth, isEnabled, isOpen, offset, rowId]
  );

  const rowActions = useMemo(
    () => ({
      accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    }),
    [actions]
  );

  return (
    <View className={`overflow-hidden ${ROW_CORNER_CLASSES[position]}`}>
      {hasActionButtons && (
        <View
          className="absolute inset-0 flex-row justify-end"
          style={{ backgroundColor: palette.light[actions[0]?.tone ?? 'gray'] }}
        >
          {actions.map((action) => (
            <SwipeActionButton key={action.label} {...action} />
          ))}
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <RowActionsContext value={isEnabled ? rowActions : null}>{children}</RowActionsContext>
          {isOpen && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              className="absolute inset-0"
              onPress={() => setOpenRow(null)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
