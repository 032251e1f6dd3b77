import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { GUTTER, spacing } from './tokens';

interface ActionBarProps {
  note?: { icon: IconSource; text: string };
  hasDivider?: boolean;
}

/** The padding under the last control of a screen or sheet that has no tab bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}

/** The pinned footer that holds a screen's primary action. It stays above the keyboard. */
export function ActionBar({
  note,
  hasDivider = true,
  children,
}: PropsWithChildren<ActionBarProps>) {
  const { colors } = useTheme();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomPadding = useBottomPadding();
  const isAboveTabBar = tabBarHeight !== undefined;
  const keyboardOffset = (isAboveTabBar ? tabBarHeight + spacing.xs : bottomPadding) - spacing.md;
  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOffset }}
      style={isAboveTabBar && styles.aboveTabBar}
    >
      <View
        style={[
          styles.bar,
          hasDivider && { borderTopWidth: 1, borderColor: colors.border },
          {
            backgroundColor: colors.background,
            paddingBottom: isAboveTabBar ? spacing.xs : bottomPadding,
          },
        ]}
      >
        {note && (
          <Row gap="sm" justify="center">
            <Icon source={note.icon} size={16} color="textSecondary" />
            <Text variant="bodySmall" color="textSecondary" style={styles.note}>
              {note.text}
            </Text>
          </Row>
        )}
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  // Covers the screen's divider, so that this bar and the tab bar read as one footer.
  aboveTabBar: { marginBottom: -1 },
  bar: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.md },
  note: { flexShrink: 1 },
});
