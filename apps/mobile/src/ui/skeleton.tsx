import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Divider } from './list-row';
import { Column, Row } from './stack';
import { useTheme } from './theme';
import { radii } from './tokens';

const HALF_PULSE_MS = 600;

/** Pulses its blocks, unless the system asks for reduced motion. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: HALF_PULSE_MS }), -1, true));
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  isFaint?: boolean;
}

export function SkeletonBlock({ width, height, isFaint = false }: SkeletonBlockProps) {
  const { colors } = useTheme();
  const backgroundColor = isFaint ? colors.surface : colors.border;
  return <View style={{ width, height, backgroundColor, borderRadius: radii.chip }} />;
}

const TITLE_WIDTHS = ['80%', '90%', '65%', '85%'] as const;

export function SkeletonRows({ count }: { count: number }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index}>
      {index > 0 && <Divider />}
      <Row gap="lg" style={styles.row}>
        <SkeletonBlock width={40} height={14} />
        <Column isFlexible gap="sm">
          <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length] ?? '80%'} height={14} />
          <SkeletonBlock width="55%" height={10} isFaint />
        </Column>
        <SkeletonBlock width={76} height={26} isFaint />
      </Row>
    </View>
  ));
}

const styles = StyleSheet.create({ row: { height: 63 } });
