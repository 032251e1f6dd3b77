import type { CalendarDate } from '@field-visit/domain';
import { Image } from 'expo-image';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreviousPhotoUri, type PreviousPhoto } from '@/data/previous-photos';
import { useFormat } from '@/i18n/use-format';
import { SwitchRow } from '@/ui/choice-rows';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, radii, spacing } from '@/ui/tokens';

const OVERLAY_OPACITY = 0.35;

export interface PreviousPhotoOverlayProps extends PreviousPhoto {
  planDate: CalendarDate;
}

/** A view above the viewfinder, so it is never part of a capture. */
export function PreviousPhotoOverlay({
  planDate,
  isHidden,
  ...photo
}: PreviousPhotoOverlayProps & { isHidden: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const uri = usePreviousPhotoUri(photo);
  const [isOn, setIsOn] = useState(false);

  if (uri === undefined || isHidden) return null;
  const fill = { backgroundColor: colors.background };
  return (
    <>
      {isOn && (
        <View style={styles.overlay}>
          <Image source={{ uri }} style={styles.photo} />
          <Row gap="xs" style={[styles.badge, fill]}>
            <Icon source={Layers} size={14} />
            <Text variant="chip">{t('camera.previousPhoto.badge')}</Text>
          </Row>
        </View>
      )}
      <View style={[styles.control, fill]}>
        <SwitchRow
          leading={<Image source={{ uri }} style={styles.thumbnail} />}
          title={t('camera.previousPhoto.toggle')}
          subtitle={formatDate(planDate, 'long')}
          isChecked={isOn}
          onPress={() => setIsOn(!isOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  photo: { flex: 1, opacity: OVERLAY_OPACITY },
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  control: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: GUTTER / 2,
    overflow: 'hidden',
    borderRadius: radii.button,
  },
  thumbnail: { width: 40, height: 40, borderRadius: radii.chip },
});
