import { Children, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from './colors';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { useHasLargeText, useIsNarrow, useTheme } from './theme';
import { MAP_SHADOW, MIN_TARGET_SIZE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

type Appearance = { fill: ColorName; pressedFill?: ColorName; content: ColorName };

const APPEARANCES = {
  primary: { fill: 'primary', pressedFill: 'primaryPressed', content: 'onPrimary' },
  tonal: { fill: 'surface', pressedFill: 'border', content: 'text' },
  destructive: { fill: 'dangerSurface', content: 'danger' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { fill: 'surface', content: 'textSecondary' };

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  icon?: IconSource;
  /** Keeps `icon` on a narrow screen, for a label that is unclear without it. */
  isIconRequired?: boolean;
  variant?: keyof typeof APPEARANCES;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  isIconRequired = false,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  // Without its icon, a secondary button still fits beside another on a narrow screen.
  const isWidthLimited = (useIsNarrow() && variant !== 'primary') || hasLargeText;
  const isIconHidden = isWidthLimited && !isIconRequired;
  const isInactive = isDisabled || isLoading;
  const { fill, pressedFill, content }: Appearance = isInactive
    ? DISABLED_APPEARANCE
    : APPEARANCES[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isInactive}
      aria-label={label}
      aria-busy={isLoading}
      fill={fill}
      pressedFill={pressedFill}
      style={[styles.button, isCompact && styles.compactButton]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && !isIconHidden && <Icon source={icon} color={content} />}
      <Text
        variant={variant === 'primary' ? 'subheading' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which wrap when they do not fit. `emphasis: 'last'` widens the last. */
export function ButtonRow({
  emphasis = 'equal',
  children,
}: PropsWithChildren<{ emphasis?: 'equal' | 'last' }>) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.buttonRow}>
      {buttons.map((button, index) => {
        const isLast = index === buttons.length - 1;
        const style = emphasis === 'equal' ? styles.equalCell : { flexGrow: isLast ? 100 : 1 };
        return (
          <View key={index} style={[styles.cell, style]}>
            {button}
          </View>
        );
      })}
    </View>
  );
}

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `floating` is for controls over a map. */
  variant?: 'plain' | 'tonal' | 'floating';
  isDisabled?: boolean;
}

const ICON_BUTTON_FILLS = {
  plain: undefined,
  tonal: 'surface',
  floating: 'surfaceRaised',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      fill={ICON_BUTTON_FILLS[variant]}
      pressedFill="border"
      style={[
        styles.iconButton,
        variant === 'floating' && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon source={icon} size={24} color={color} />
    </Touchable>
  );
}

interface TextButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'icon'> {
  trailingIcon?: IconSource;
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'link',
}: TextButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} hitSlop={spacing.sm} style={styles.textButton}>
      {icon && <Icon source={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compactButton: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { maxWidth: '100%' },
  equalCell: { flexGrow: 1, minWidth: '48%' },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { boxShadow: MAP_SHADOW },
  disabled: { opacity: 0.4 },
  textButton: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
