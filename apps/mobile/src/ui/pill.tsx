import { StyleSheet } from 'react-native';
import type { ColorName } from './colors';
import { Icon, type IconSource } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { CAPPED_FONT_SCALE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface PillProps {
  label: string;
  icon: IconSource;
  iconColor?: ColorName;
  trailingIcon?: IconSource;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** A header's status or control. */
export function Pill({
  label,
  icon,
  iconColor,
  trailingIcon,
  accessibilityLabel,
  onPress,
}: PillProps) {
  const { colors } = useTheme();
  const pill = (
    <Row style={[styles.pill, { backgroundColor: colors.surface }]}>
      <Icon source={icon} size={18} color={iconColor} />
      <Text variant="label" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={16} />}
    </Row>
  );
  if (!onPress) return pill;
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} hitSlop={spacing.sm}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 36, gap: 6, paddingHorizontal: spacing.md, borderRadius: radii.pill },
});
