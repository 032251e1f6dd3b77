import type { MediaItem } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import Camera from 'lucide-react-native/icons/camera';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { CAPPED_FONT_SCALE, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { DurationBadge } from './duration-badge';
import { MediaThumbnail } from './media-thumbnail';

/** For example "2 photos, 1 video". Empty when there are no items. */
export function describeMediaCounts(t: TFunction, items: readonly MediaItem[]): string {
  return (['photo', 'video'] as const)
    .map((kind) => ({ kind, count: items.filter((item) => item.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`media.${kind}Count`, { count }))
    .join(', ');
}

/** Four square cells per row. */
export function MediaGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

export function MediaCell({ children }: PropsWithChildren) {
  return <View style={styles.cell}>{children}</View>;
}

interface MediaTileProps {
  item: MediaItem;
  /** The clock that the capture time is announced on. Defaults to this phone's. */
  utcOffsetMinutes?: number | null;
  onPress: () => void;
}

export function MediaTile({ item, utcOffsetMinutes, onPress }: MediaTileProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const label = t('media.takenAt', {
    kind: t(`media.kind.${item.kind}`),
    time: formatTime(item.capturedAt, utcOffsetMinutes),
  });
  return (
    <MediaCell>
      <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
        <MediaThumbnail item={item} />
        {item.kind === 'video' && <DurationBadge durationS={item.durationS} />}
      </Touchable>
    </MediaCell>
  );
}

interface AddMediaTileProps {
  label: string;
  isInvalid?: boolean;
  onPress: () => void;
}

export function AddMediaTile({ label, isInvalid = false, onPress }: AddMediaTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const borderColor = isInvalid ? colors.danger : colors.borderStrong;
  return (
    <MediaCell>
      <Touchable
        aria-label={label}
        onPress={onPress}
        pressedFill="surface"
        style={[styles.tile, styles.addTile, { borderColor }]}
      >
        <Icon source={Camera} size={24} />
        <Text variant="chip" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
          {t('media.add')}
        </Text>
      </Touchable>
    </MediaCell>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', aspectRatio: 1, padding: spacing.xs },
  tile: { flex: 1 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
