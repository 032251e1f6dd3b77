import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Limits an unscaled `offset`, so that content of `length` still covers its frame at `scale`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length / 2) * (1 - 1 / scale);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag moves them. */
export function ZoomableView({ children }: PropsWithChildren) {
  const size = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    });
    const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set({
        x: clampOffset(offset.get().x + changeX / scale.get(), size.get().width, scale.get()),
        y: clampOffset(offset.get().y + changeY / scale.get(), size.get().height, scale.get()),
      });
    });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const isZoomed = scale.get() > 1;
        if (!isZoomed) offset.set({ x: size.get().width / 2 - x, y: size.get().height / 2 - y });
        scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      });
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [offset, scale, size]);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offset.get().x, size.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, size.get().height, scale.get()) },
    ],
  }));

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
          style={styles.fill}
        >
          <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { flex: 1 },
});
