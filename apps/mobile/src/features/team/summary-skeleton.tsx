import { StyleSheet } from 'react-native';
import { SummaryHeader } from '@/ui/headers';
import { ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { GUTTER, spacing } from '@/ui/tokens';

export function SummarySkeleton() {
  return (
    <>
      <SummaryHeader>
        <Column gap="md" style={styles.summary}>
          <SkeletonBlock width={150} height={32} />
          <SkeletonBlock width="100%" height={8} />
          <SkeletonBlock width="70%" height={16} />
        </Column>
      </SummaryHeader>
      <ScreenScrollView contentContainerStyle={styles.rows}>
        <Skeleton>
          <SkeletonRows count={6} />
        </Skeleton>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  rows: { paddingTop: spacing.md },
});
