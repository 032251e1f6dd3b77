import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from './colors';
import { Column, Row } from './stack';
import { StatusChip, type Status } from './status-chip';
import { Text } from './text';
import { useHasLargeText, useIsNarrow, useTheme } from './theme';
import { GUTTER, MIN_TARGET_SIZE, spacing } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

// A longer title would take more than two lines beside a status.
const MAX_INLINE_TITLE_LENGTH = 44;
const MAX_NARROW_INLINE_TITLE_LENGTH = 28;

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Puts `value` beside the title only, so that the subtitle has the row's whole width. */
  hasWideSubtitle?: boolean;
  leading?: ReactNode;
  status?: Status;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** A control beside the row, with its own target and label. */
  action?: ReactNode;
  /** Draws a divider above the row. Pass `index > 0`. */
  hasDivider?: boolean;
  /** Defaults to the row's texts, joined. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** One accessible element. `children` go under the texts, such as a reason or a progress bar. */
export function ListRow({
  title,
  titleColor,
  isStruckThrough = false,
  subtitle,
  subtitleColor = 'textSecondary',
  hasWideSubtitle = false,
  leading,
  status,
  value,
  trailing,
  action,
  hasDivider = false,
  accessibilityLabel = [title, subtitle, value, status?.label].filter(Boolean).join(', '),
  onPress,
  children,
  ...accessibilityProps
}: PropsWithChildren<ListRowProps>) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const hasStatus = status !== undefined;
  const maxTitleLength = isNarrow ? MAX_NARROW_INLINE_TITLE_LENGTH : MAX_INLINE_TITLE_LENGTH;
  // The value and the status go under the texts, beside the title only, or beside both texts.
  const isStacked = hasLargeText || (hasStatus && title.length > maxTitleLength);
  const isBesideTitle = !isStacked && (hasWideSubtitle || (isNarrow && hasStatus));
  const titleText = (
    <Text
      variant="bodyStrong"
      color={titleColor}
      style={[isStruckThrough && styles.struck, isBesideTitle && styles.inlineTitle]}
    >
      {title}
    </Text>
  );
  const details = (
    <>
      {value !== undefined && (
        <Text variant="bodySmall" color="textSecondary" style={!isStacked && styles.value}>
          {value}
        </Text>
      )}
      {status && <StatusChip {...status} />}
    </>
  );
  const content = (
    <>
      <Row gap="md">
        {leading}
        <Column isFlexible align="flex-start">
          {isBesideTitle ? (
            <Row style={styles.titleLine}>
              {titleText}
              {details}
            </Row>
          ) : (
            titleText
          )}
          {subtitle !== undefined && (
            <Text variant="bodySmall" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
          {isStacked && (
            <Column gap="xs" align="flex-start" style={status && styles.stacked}>
              {details}
            </Column>
          )}
        </Column>
        {!isStacked && !isBesideTitle && details}
        {trailing}
      </Row>
      {children}
    </>
  );
  const contentStyle = [styles.content, subtitle === undefined && styles.singleLine];

  return (
    <Row style={hasDivider && { borderTopWidth: 1, borderColor: colors.border }}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          aria-label={accessibilityLabel}
          onPress={onPress}
          pressedFill="surface"
          style={[contentStyle, styles.bleedLeft, !action && styles.bleedRight]}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

/** The leading column of a row that starts with a time. */
export function RowTime({ time, color = 'textSecondary' }: { time: string; color?: ColorName }) {
  return (
    <Text variant="label" color={color} isTabular style={styles.time}>
      {time}
    </Text>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 63,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  singleLine: { minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.sm },
  // The pressed fill reaches the edges of the screen.
  bleedLeft: { marginLeft: -GUTTER, paddingLeft: GUTTER },
  bleedRight: { marginRight: -GUTTER, paddingRight: GUTTER },
  action: { marginRight: -spacing.md },
  value: { maxWidth: '50%', textAlign: 'right' },
  stacked: { marginTop: spacing.xs },
  titleLine: { alignSelf: 'stretch', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  inlineTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
  struck: { textDecorationLine: 'line-through' },
  time: { minWidth: 44 },
});
