import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './colors';
import { useTheme } from './theme';
import { typography, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Equal-width digits, for timers, metrics, prices and columns. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  isCentered = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
