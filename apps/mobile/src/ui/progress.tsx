import { StyleSheet, View } from 'react-native';
import type { ColorName } from './colors';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

export const MAX_SEGMENT_COUNT = 12;

/** Decorative, like `SegmentedProgress`: its figure is always beside it as text. */
export function ProgressBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.segment, { backgroundColor: colors.border }]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

export type SegmentState = 'done' | 'pending' | 'invalid';

const SEGMENT_COLORS: Record<SegmentState, ColorName> = {
  done: 'success',
  pending: 'border',
  invalid: 'danger',
};

export function buildSegments(doneCount: number, totalCount: number): SegmentState[] {
  return Array.from({ length: totalCount }, (_, index) => (index < doneCount ? 'done' : 'pending'));
}

/** One segment per item, or a continuous bar above twelve. It fills the rest of its row. */
export function SegmentedProgress({ segments }: { segments: SegmentState[] }) {
  const { colors } = useTheme();
  if (segments.length > MAX_SEGMENT_COUNT) {
    const doneCount = segments.filter((state) => state === 'done').length;
    return <ProgressBar fraction={doneCount / segments.length} color="success" />;
  }
  return (
    <View aria-hidden style={styles.segments}>
      {segments.map((state, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colors[SEGMENT_COLORS[state]] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
