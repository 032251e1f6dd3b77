import { MAX_VIDEO_DURATION_S } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { LIGHT_COLORS } from '@/ui/colors';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { CAPPED_FONT_SCALE, radii, spacing } from '@/ui/tokens';

const TICK_INTERVAL_MS = 200;

/** The dark theme's `danger` is too pale to read as "recording" on the white shutter. */
export const RECORDING_COLOR = LIGHT_COLORS.danger;

export function useRecordedDurationS(startedAtMs: number): number {
  const elapsedS = (useNow(TICK_INTERVAL_MS).getTime() - startedAtMs) / 1000;
  return Math.min(MAX_VIDEO_DURATION_S, Math.max(0, elapsedS));
}

export function RecordingTimer({ startedAtMs }: { startedAtMs: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatVideoDuration } = useFormat();
  const elapsed = formatVideoDuration(useRecordedDurationS(startedAtMs));
  const limit = formatVideoDuration(MAX_VIDEO_DURATION_S);
  return (
    <Row
      accessible
      aria-label={t('camera.recordingTime', { elapsed, limit })}
      gap="sm"
      style={[styles.timer, { backgroundColor: colors.background }]}
    >
      <View style={[styles.dot, { backgroundColor: colors.danger }]} />
      <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
        {elapsed}
        <Text color="textSecondary" isTabular>{` / ${limit}`}</Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
