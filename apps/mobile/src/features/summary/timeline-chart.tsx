import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import type { Colors } from '@/ui/colors';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { buildTimeAxis, type TimelineSpan } from './timeline-model';

const LABEL_WIDTH = 44;
// As a fraction of the axis. An hour label closer than this to "Now" would overlap it.
const MIN_LABEL_DISTANCE = 0.17;
const EDGE_FRACTION = 0.05;

function getSpanStyle(state: TimelineSpan['state'], colors: Colors): ViewStyle {
  if (state === 'planned') {
    return { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong };
  }
  const fills = { done: colors.success, incomplete: colors.warning, open: colors.primary };
  return { backgroundColor: fills[state] };
}

function getLabelStyle(fraction: number): ViewStyle {
  if (fraction < EDGE_FRACTION) return { left: 0 };
  if (fraction > 1 - EDGE_FRACTION) return { right: 0, alignItems: 'flex-end' };
  return { left: `${fraction * 100}%`, marginLeft: -LABEL_WIDTH / 2, alignItems: 'center' };
}

function AxisLabel({ fraction, text, isNow }: { fraction: number; text: string; isNow?: boolean }) {
  return (
    <View style={[styles.label, getLabelStyle(fraction)]}>
      <Text variant="caption" color={isNow ? 'text' : 'textSecondary'} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

/** Decorative: the rows under it give the same times as text. */
export function TimelineChart({ spans, now }: { spans: TimelineSpan[]; now: Date }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const axis = buildTimeAxis(spans);
  const toFraction = (timeMs: number) => (timeMs - axis.startMs) / (axis.endMs - axis.startMs);
  const nowFraction = toFraction(now.getTime());
  const isNowVisible = nowFraction >= 0 && nowFraction <= 1;
  const labelledTicksMs = axis.ticksMs.filter(
    (tickMs) => !isNowVisible || Math.abs(toFraction(tickMs) - nowFraction) >= MIN_LABEL_DISTANCE,
  );

  return (
    <View aria-hidden>
      <View style={[styles.track, { backgroundColor: colors.surface }]}>
        <View style={styles.plot}>
          {spans.map(({ key, state, startMs, endMs }) => (
            <View
              key={key}
              style={[
                styles.span,
                getSpanStyle(state, colors),
                {
                  left: `${toFraction(startMs) * 100}%`,
                  width: `${(toFraction(endMs) - toFraction(startMs)) * 100}%`,
                },
              ]}
            />
          ))}
          {isNowVisible && (
            <View
              style={[styles.now, { left: `${nowFraction * 100}%`, backgroundColor: colors.text }]}
            />
          )}
        </View>
      </View>
      <View style={styles.axis}>
        {labelledTicksMs.map((tickMs) => (
          <AxisLabel key={tickMs} fraction={toFraction(tickMs)} text={formatTime(tickMs)} />
        ))}
        {isNowVisible && <AxisLabel fraction={nowFraction} text={t('summary.now')} isNow />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 24, paddingHorizontal: spacing.xs, borderRadius: radii.chip },
  plot: { flex: 1 },
  span: { position: 'absolute', top: 4, bottom: 4, minWidth: 4, borderRadius: 4 },
  now: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
  axis: { height: 16, marginTop: spacing.xs, marginBottom: spacing.sm },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
