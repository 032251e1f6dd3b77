import { useFonts } from 'expo-font';
import {
  DarkTheme,
  DefaultTheme,
  SplashScreen,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useRuntime, useSettings } from '@/data/contexts';
import { LocaleProvider } from '@/i18n/locale-provider';
import { ModalLockProvider } from '@/ui/modal-lock';
import { ThemeProvider, useTheme } from '@/ui/theme';
import { FONT_SOURCES } from '@/ui/typography';
import { StorageGate } from './storage-gate';
import { useLocale } from './use-locale';

void SplashScreen.preventAutoHideAsync();

function RootStack() {
  const { scheme, colors } = useTheme();
  const { state } = useRuntime().sessions;
  const isSignedIn = useStore(state, ({ session }) => session !== null);
  const mustChangePassword = useStore(state, ({ session }) => session?.mustChangePassword === true);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn && !mustChangePassword}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={mustChangePassword}>
          <Stack.Screen name="choose-password" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}

export function RootLayout() {
  const { restoreState } = useRuntime();
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = useLocale();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // Without the fonts, the app still works in the system's.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    // The gate below shows a failed restore.
    if (isReady) void restoreState().then(SplashScreen.hideAsync, SplashScreen.hideAsync);
  }, [isReady, restoreState]);

  if (!isReady) return null;
  return (
    <LocaleProvider {...locale}>
      <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
        <KeyboardProvider>
          <ModalLockProvider>
            <StorageGate load={restoreState}>{() => <RootStack />}</StorageGate>
          </ModalLockProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}
