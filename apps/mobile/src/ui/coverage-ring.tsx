import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MAX_SEGMENT_COUNT } from './progress';
import { useTheme } from './theme';

const SIZE = 124;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// The round caps of two segments take one stroke width of the gap between them.
const SEGMENT_GAP = STROKE_WIDTH + 4;

interface Arc {
  start: number;
  length: number;
  isDone: boolean;
}

function buildArcs(doneCount: number, totalCount: number): Arc[] {
  if (totalCount < 2 || totalCount > MAX_SEGMENT_COUNT) {
    const track = { start: 0, length: CIRCUMFERENCE, isDone: false };
    if (doneCount === 0) return [track];
    return [track, { start: 0, length: (CIRCUMFERENCE * doneCount) / totalCount, isDone: true }];
  }
  const pitch = CIRCUMFERENCE / totalCount;
  return Array.from({ length: totalCount }, (_, index) => ({
    start: index * pitch + SEGMENT_GAP / 2,
    length: pitch - SEGMENT_GAP,
    isDone: index < doneCount,
  }));
}

interface CoverageRingProps {
  doneCount: number;
  totalCount: number;
  label: string;
}

/** One segment per item, or a continuous ring above twelve. `children` sit in its centre. */
export function CoverageRing({
  doneCount,
  totalCount,
  label,
  children,
}: PropsWithChildren<CoverageRingProps>) {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {buildArcs(doneCount, totalCount).map(({ start, length, isDone }, index) => (
          <Circle
            key={index}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={isDone ? colors.success : colors.border}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${(360 * start) / CIRCUMFERENCE - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
