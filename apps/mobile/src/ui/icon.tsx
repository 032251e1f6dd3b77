import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from './colors';
import { useTheme } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ source: Source, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} />
    </View>
  );
}
