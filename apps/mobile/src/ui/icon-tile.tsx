import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from './colors';
import { Icon, type IconSource } from './icon';
import { useTheme } from './theme';
import { radii } from './tokens';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon source={icon} size={size / 2} color={tone === 'neutral' ? 'text' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
