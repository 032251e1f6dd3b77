import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { use, type ComponentProps, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme';
import { GUTTER, spacing } from './tokens';

// The action bar, which rides on the keyboard, and the focused field's error line.
const KEYBOARD_CLEARANCE = 130;

/** The root of every screen. Its header and its action bar apply the safe-area insets. */
export function Screen({
  hasBrandHeader = false,
  children,
}: PropsWithChildren<{ hasBrandHeader?: boolean }>) {
  const { colors, scheme } = useTheme();
  const isFocused = useIsFocused();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background },
        isAboveTabBar && { borderBottomWidth: 1, borderColor: colors.border },
      ]}
    >
      {isFocused && <StatusBar style={hasBrandHeader || scheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

/** The padding that lets the end of a screen's content scroll clear of the system's bottom bar. */
export function useContentBottomPadding(): number {
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return spacing.lg + (isAboveTabBar ? 0 : bottom);
}

/** A screen's scrolling content, inside the gutters. It keeps a focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const paddingBottom = useContentBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** The `contentContainerStyle` of a list that fills a screen. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: spacing.lg };

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
