import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import type { ColorName } from './colors';
import { useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  fill?: ColorName;
  /** Without it, a press dims the control. */
  pressedFill?: ColorName;
  style?: ViewProps['style'];
}

/** The base of every control: a button by default, with a visible pressed state. */
export function Touchable({ fill, pressedFill, style, ...props }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        fill && { backgroundColor: colors[fill] },
        style,
        pressed && (pressedFill ? { backgroundColor: colors[pressedFill] } : styles.dimmed),
        pressed && fill && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: 0.98 }] },
});
