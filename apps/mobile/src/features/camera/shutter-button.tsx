import { MAX_VIDEO_DURATION_S, type MediaKind } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { RECORDING_COLOR, useRecordedDurationS } from './recording-timer';

const SIZE = 92;
const RING_WIDTH = 6;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const START_LABEL_KEYS = { photo: 'camera.takePhoto', video: 'camera.startRecording' } as const;

function ProgressRing({ startedAtMs }: { startedAtMs: number }) {
  const { colors } = useTheme();
  const fraction = useRecordedDurationS(startedAtMs) / MAX_VIDEO_DURATION_S;
  return (
    <View aria-hidden style={styles.progressRing}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={colors.primary}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

interface ShutterButtonProps {
  mode: MediaKind;
  /** Undefined unless a video is being recorded. */
  recordingStartedAtMs: number | undefined;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  mode,
  recordingStartedAtMs,
  isDisabled,
  onPress,
}: ShutterButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRecording = recordingStartedAtMs !== undefined;
  return (
    <Touchable
      aria-label={t(isRecording ? 'camera.stopRecording' : START_LABEL_KEYS[mode])}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.shutter}
    >
      <View
        style={[styles.track, { borderColor: isRecording ? colors.border : colors.borderStrong }]}
      >
        <View
          style={[
            styles.core,
            { backgroundColor: isDisabled ? colors.borderStrong : colors.onBrand },
          ]}
        >
          {mode === 'video' && <View style={isRecording ? styles.stopMark : styles.recordMark} />}
        </View>
      </View>
      {isRecording && <ProgressRing startedAtMs={recordingStartedAtMs} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shutter: { width: SIZE, height: SIZE },
  track: { flex: 1, padding: 6, borderWidth: RING_WIDTH, borderRadius: radii.pill },
  core: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  recordMark: { width: 28, height: 28, borderRadius: radii.pill, backgroundColor: RECORDING_COLOR },
  stopMark: { width: 24, height: 24, borderRadius: spacing.xs, backgroundColor: RECORDING_COLOR },
  // The rotation moves the start of the stroke to the top.
  progressRing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
