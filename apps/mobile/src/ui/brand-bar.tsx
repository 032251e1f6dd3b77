import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from './theme';

/** A pinned header that a scrolling `SummaryHeader` continues, and slides under. */
export function BrandBar({ children }: PropsWithChildren) {
  const { baseColors } = useTheme();
  return (
    <View style={{ backgroundColor: baseColors.brand }}>
      <ThemeProvider surface="brand">{children}</ThemeProvider>
    </View>
  );
}
