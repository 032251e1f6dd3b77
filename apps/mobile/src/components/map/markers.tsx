import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import type { Insets } from './fit-region';

const PIN_WIDTH = 40;
const PIN_HEIGHT = 52;

export const STORE_PIN_INSETS: Insets = {
  top: PIN_HEIGHT + spacing.sm,
  right: PIN_WIDTH,
  bottom: 0,
  left: PIN_WIDTH,
};

/** Twice as tall as the pin, so that the tip is at the marker's centre. */
export function StorePin() {
  const { colors } = useTheme();
  return (
    <View style={styles.pin}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT * 2} style={StyleSheet.absoluteFill}>
        <Ellipse cx={20} cy={51} rx={9} ry={3.5} fill={colors.scrim} />
        <Path
          d="M10 2h20q8 0 8 8v21q0 3-2 5l-13 14q-3 3-6 0l-13-14q-2-2-2-5v-21q0-8 8-8z"
          fill={colors.brand}
          stroke={colors.onBrand}
          strokeWidth={2}
        />
      </Svg>
      <Icon source={Store} color="primary" />
    </View>
  );
}

export function PositionDot() {
  const { colors } = useTheme();
  return (
    <View style={[styles.halo, { backgroundColor: `${colors.info}38` }]}>
      <View style={[styles.dot, { backgroundColor: colors.info, borderColor: colors.onBrand }]} />
    </View>
  );
}

export function MapLabel({ text, isStrong = false }: { text: string; isStrong?: boolean }) {
  const { colors } = useTheme();
  const backgroundColor = isStrong ? colors.selected : colors.surfaceRaised;
  return (
    <View style={[styles.label, { backgroundColor, borderColor: colors.border }]}>
      <Text variant="chip" color={isStrong ? 'onSelected' : 'text'} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT * 2, alignItems: 'center', paddingTop: 11 },
  halo: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: { width: 19, height: 19, borderWidth: 3, borderRadius: radii.pill },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
