import type { MediaItem, MediaKind } from '@field-visit/domain';
import Camera from 'lucide-react-native/icons/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { IconButton } from '@/ui/button';
import { SegmentedControl } from '@/ui/option-group';
import { Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';

const SIDE_SIZE = 52;

interface ModeSwitchProps {
  mode: MediaKind;
  /** The switch keeps its space, so that the viewfinder does not change size. */
  isHidden: boolean;
  onSelect: (mode: MediaKind) => void;
}

export function ModeSwitch({ mode, isHidden, onSelect }: ModeSwitchProps) {
  const { t } = useTranslation();
  return (
    <View aria-hidden={isHidden} style={[styles.modeSwitch, isHidden && styles.hidden]}>
      <SegmentedControl<MediaKind>
        label={t('camera.mode')}
        options={[
          { value: 'photo', label: t('media.kind.photo'), icon: Camera },
          { value: 'video', label: t('media.kind.video'), icon: Video },
        ]}
        value={mode}
        onSelect={onSelect}
      />
    </View>
  );
}

interface CameraControlsProps {
  latestItem: MediaItem | undefined;
  isBusy: boolean;
  onSwitchCamera: () => void;
}

/** The row around the shutter, which is its child. */
export function CameraControls({
  latestItem,
  isBusy,
  onSwitchCamera,
  children,
}: PropsWithChildren<CameraControlsProps>) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" style={styles.controls}>
      <View style={styles.side}>{latestItem && <MediaThumbnail item={latestItem} />}</View>
      {children}
      <View style={[styles.side, styles.centered]}>
        <IconButton
          variant="tonal"
          icon={SwitchCamera}
          label={t('camera.switchCamera')}
          isDisabled={isBusy}
          onPress={onSwitchCamera}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  modeSwitch: { alignSelf: 'center', width: 232, marginTop: spacing.xs },
  hidden: { opacity: 0, pointerEvents: 'none' },
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  side: { width: SIDE_SIZE, height: SIDE_SIZE },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
