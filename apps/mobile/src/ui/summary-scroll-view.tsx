import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SummaryHeader } from './headers';
import { ScreenScrollView } from './screen';
import { useTheme } from './theme';
import { GUTTER, spacing } from './tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

/** Fills the gap that a pull opens above a scrolling summary on iOS. The content must be opaque. */
export function SummaryBackdrop({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.backdrop, { backgroundColor: colors.brand }]} />
      {children}
    </View>
  );
}

interface SummaryScrollViewProps {
  summary: ReactNode;
  /** Called for a pull to refresh. */
  onRefresh: () => Promise<unknown>;
}

/** Goes under a `BrandBar`. `summary` scrolls away, which leaves room on a small screen. */
export function SummaryScrollView({
  summary,
  onRefresh,
  children,
}: PropsWithChildren<SummaryScrollViewProps>) {
  const { colors } = useTheme();
  const refreshControl = usePullToRefresh(onRefresh, 'onBrandSecondary');
  return (
    <SummaryBackdrop>
      <ScreenScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ backgroundColor: colors.background }}
      >
        <View style={styles.summary}>
          <SummaryHeader>{summary}</SummaryHeader>
        </View>
        {children}
      </ScreenScrollView>
    </SummaryBackdrop>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  summary: { marginHorizontal: -GUTTER, marginBottom: spacing.md },
});
