import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/ui/theme';

const HALF_FLASH_TIMING = { duration: 40 };

/** Flashes once on mounting, unless the system asks for reduced motion. */
export function ShutterFlash() {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withSequence(withTiming(1, HALF_FLASH_TIMING), withTiming(0, HALF_FLASH_TIMING)));
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.flash, { backgroundColor: colors.onBrand }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  flash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
