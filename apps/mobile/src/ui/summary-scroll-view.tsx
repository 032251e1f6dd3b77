import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SummaryHeader } from './headers';
import { ScreenScrollView } from './screen';
import { GUTTER, spacing } from './tokens';

/** Goes under a `BrandBar`. `summary` scrolls away, which leaves room on a small screen. */
export function SummaryScrollView({
  summary,
  children,
}: PropsWithChildren<{ summary: ReactNode }>) {
  return (
    // A bounce would open a gap between the bar and the summary.
    <ScreenScrollView bounces={false}>
      <View style={styles.summary}>
        <SummaryHeader>{summary}</SummaryHeader>
      </View>
      {children}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: -GUTTER, marginBottom: spacing.md },
});
