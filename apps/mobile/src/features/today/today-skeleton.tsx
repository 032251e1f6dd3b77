import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/ui/skeleton';
import { Column, Row } from '@/ui/stack';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

export function TodaySkeleton() {
  const { colors } = useTheme();
  return (
    <Skeleton>
      <Row gap="md" style={styles.progress}>
        <SkeletonBlock width={92} height={14} />
        <Column isFlexible>
          <SkeletonBlock width="100%" height={6} />
        </Column>
      </Row>
      <Row gap="lg" align="flex-start" style={[styles.card, { backgroundColor: colors.surface }]}>
        <SkeletonBlock width={40} height={14} />
        <Column isFlexible gap="md">
          <SkeletonBlock width="72%" height={20} />
          <SkeletonBlock width="48%" height={10} />
          <Row justify="space-between" style={styles.cardFooter}>
            <SkeletonBlock width={84} height={10} />
            <SkeletonBlock width={104} height={26} />
          </Row>
        </Column>
      </Row>
      <SkeletonRows count={5} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  progress: { height: 44 },
  card: {
    marginHorizontal: -spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
  },
  cardFooter: { marginTop: spacing.xs },
});
