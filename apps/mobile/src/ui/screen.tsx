import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { use, type ComponentProps, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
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

/** A screen's scrolling content, inside the gutters. It keeps a focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

/** The `contentContainerStyle` of a list that fills a screen. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: spacing.lg };

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, ...LIST_CONTENT_STYLE },
});
