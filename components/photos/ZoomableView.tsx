import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale returns to 1. */
const MIN_ZOOMED_SCALE = 1.05;
const ANIMATION = { duration: 200 };

type Transform = Record<'scale' | 'x' | 'y', number>;

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

interface ZoomableViewProps {
  width: number;
  height: number;
  /** Changing it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps) {
  const transform = useSharedValue({ ...IDENTITY });
  const style = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [transform]);

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming({ ...IDENTITY }, ANIMATION));
  }, [isZoomed, transform]);

  const gesture = useMemo(() => {
    function clampToBounds({ scale, x, y }: Transform): Transform {
      'worklet';
      const maxX = (width * (scale - 1)) / 2;
      const maxY = (height * (scale - 1)) / 2;
      return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
    }

    /** The transform at `scale` that leaves the content under the focal point where it is. */
    function getZoomedTransform(scale: number, focalX: number, focalY: number): Transform {
      'worklet';
      const current = transform.get();
      const ratio = scale / current.scale;
      return clampToBounds({
        scale,
        x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
        y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
      });
    }

    const pinch = Gesture.Pinch()
      .onStart(() => scheduleOnRN(onZoomChange, true))
      .onChange(({ scaleChange, focalX, focalY }) => {
        const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
        transform.set(getZoomedTransform(scale, focalX, focalY));
      })
      .onEnd(() => {
        if (transform.get().scale < MIN_ZOOMED_SCALE) scheduleOnRN(onZoomChange, false);
      });

    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = transform.get();
        transform.set(clampToBounds({ scale, x: x + changeX, y: y + changeY }));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }, isSuccessful) => {
        if (!isSuccessful) return;
        if (!isZoomed) {
          transform.set(withTiming(getZoomedTransform(DOUBLE_TAP_SCALE, x, y), ANIMATION));
        }
        scheduleOnRN(onZoomChange, !isZoomed);
      });

    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [width, height, isZoomed, onZoomChange, transform]);

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View testID="zoomable-content" style={[{ flex: 1 }, style]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
