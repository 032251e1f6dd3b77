import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { ThemeProvider, useTheme } from './theme';
import { GUTTER, HEADER_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing } from './tokens';
import { Touchable } from './touchable';
import { typography } from './typography';

const OVERLINE_TARGET_OVERLAP = MIN_TARGET_SIZE - spacing.sm - typography.label.lineHeight;

/** A screen that the app was launched on has nothing to go back to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface OverlineButtonProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** An overline that opens a picker. Its touch target extends behind the title. */
export function OverlineButton({ label, accessibilityLabel, onPress }: OverlineButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.overlineButton}>
      <Row gap="xs">
        <Text
          variant="label"
          color="link"
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={styles.overlineLabel}
        >
          {label}
        </Text>
        <Icon source={ChevronDown} size={16} color="link" />
      </Row>
    </Touchable>
  );
}

interface PageHeaderProps {
  title: string;
  /** A text, or an `OverlineButton`. */
  overline: ReactNode;
  trailing?: ReactNode;
}

/** The header of a tab. `trailing` moves under a title that leaves it no room. */
export function PageHeader({ title, overline, trailing }: PageHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.pageHeader, { marginTop: top }]}>
      {typeof overline === 'string' ? (
        <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {overline}
        </Text>
      ) : (
        overline
      )}
      <Row justify="space-between" style={styles.pageTitleRow}>
        <View style={styles.pageTitle}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {title}
          </Text>
        </View>
        <Row gap="sm">{trailing}</Row>
      </Row>
    </View>
  );
}

interface AppBarProps {
  title: string;
  subtitle?: string;
  /** `close` is for editors and the camera. */
  navigation?: 'back' | 'close';
  /** A status or a text control. */
  trailing?: ReactNode;
  /** `IconButton`s. Their icons align with the gutter. */
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function AppBar({ title, subtitle, navigation = 'back', trailing, actions }: AppBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.appBar, { marginTop: top }]}>
      <IconButton
        icon={navigation === 'back' ? ArrowLeft : X}
        label={t(`common.${navigation}`)}
        onPress={navigateBack}
      />
      <Column isFlexible>
        <Text
          variant="subheading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {actions && <Row style={styles.appBarActions}>{actions}</Row>}
    </Row>
  );
}

/** A full-bleed brand block. Put a `PageHeader` or an `AppBar` first inside it. */
export function SummaryHeader({ children }: PropsWithChildren) {
  const { baseColors } = useTheme();
  return (
    <View style={[styles.summaryHeader, { backgroundColor: baseColors.brand }]}>
      <ThemeProvider surface="brand">{children}</ThemeProvider>
    </View>
  );
}

/** `trailing` is a count as text, or a `TextButton`. */
export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row gap="md" justify="space-between" style={styles.sectionHeader}>
      <Text variant="subheading" role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="bodySmall" color="textSecondary" style={styles.sectionNote}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pageHeader: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  overlineButton: {
    alignSelf: 'flex-start',
    paddingTop: spacing.sm,
    paddingBottom: OVERLINE_TARGET_OVERLAP,
    marginTop: -spacing.sm,
    marginBottom: -OVERLINE_TARGET_OVERLAP,
  },
  overlineLabel: { flexShrink: 1 },
  // The row is as tall as a control, so the margin keeps the title next to its overline.
  // The row and the title pass touches through to an `OverlineButton`.
  pageTitleRow: {
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -6,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  pageTitle: {
    pointerEvents: 'none',
    flexShrink: 1,
    paddingVertical: (MIN_TARGET_SIZE - typography.title.lineHeight) / 2,
  },
  appBar: {
    minHeight: 56,
    paddingLeft: spacing.sm,
    paddingRight: GUTTER,
    paddingVertical: spacing.xs,
  },
  appBarActions: { marginRight: -spacing.md },
  summaryHeader: {
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  sectionHeader: { minHeight: MIN_TARGET_SIZE },
  sectionTitle: { flexShrink: 1, paddingVertical: spacing.md },
  sectionNote: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
});
