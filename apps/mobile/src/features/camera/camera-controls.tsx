import type { MediaItem } from '@field-visit/domain';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/stack';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const SHUTTER_SIZE = 92;
const SIDE_SIZE = 52;

interface CameraControlsProps {
  latestItem: MediaItem | undefined;
  isShutterDisabled: boolean;
  onShutter: () => void;
  onSwitchCamera: () => void;
}

export function CameraControls({
  latestItem,
  isShutterDisabled,
  onShutter,
  onSwitchCamera,
}: CameraControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row justify="space-between" style={styles.controls}>
      <View style={styles.side}>{latestItem && <MediaThumbnail item={latestItem} />}</View>
      <Touchable
        aria-label={t('camera.takePhoto')}
        disabled={isShutterDisabled}
        onPress={onShutter}
        style={[styles.shutter, { borderColor: colors.borderStrong }]}
      >
        <View
          style={[
            styles.shutterCore,
            { backgroundColor: isShutterDisabled ? colors.borderStrong : colors.onBrand },
          ]}
        />
      </Touchable>
      <View style={[styles.side, styles.centered]}>
        <IconButton
          variant="tonal"
          icon={SwitchCamera}
          label={t('camera.switchCamera')}
          onPress={onSwitchCamera}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.lg },
  side: { width: SIDE_SIZE, height: SIDE_SIZE },
  centered: { alignItems: 'center', justifyContent: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 6,
    borderWidth: 6,
    borderRadius: radii.pill,
  },
  shutterCore: { flex: 1, borderRadius: radii.pill },
});
