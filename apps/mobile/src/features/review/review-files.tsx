import type { VisitReview } from '@field-visit/domain';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MediaCell, MediaGrid, MediaTile } from '@/components/media/media-grid';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii } from '@/ui/tokens';
import { findUtcOffsetMinutes } from './utc-offset';

function AbsentFileTile({ isRemoved }: { isRemoved: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <MediaCell>
      <Column
        accessible
        aria-label={t(isRemoved ? 'review.fileRemovedLabel' : 'review.filePendingLabel')}
        isFlexible
        gap="xs"
        align="center"
        justify="center"
        style={[styles.tile, { backgroundColor: colors.surface }]}
      >
        <Icon source={isRemoved ? ImageOff : CloudUpload} color="textSecondary" />
        <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {t(isRemoved ? 'review.fileRemoved' : 'review.filePending')}
        </Text>
      </Column>
    </MediaCell>
  );
}

/** An answer can name a file that has not arrived, because records are sent before files. */
export function ReviewFiles({ review, mediaIds }: { review: VisitReview; mediaIds: string[] }) {
  return (
    <MediaGrid>
      {mediaIds.map((mediaId) => {
        const item = review.mediaItems.find(({ id }) => id === mediaId);
        return item ? (
          <MediaTile
            key={mediaId}
            item={item}
            utcOffsetMinutes={findUtcOffsetMinutes(review)}
            onPress={() => router.navigate(`/reviews/${item.visitId}/media/${mediaId}`)}
          />
        ) : (
          <AbsentFileTile key={mediaId} isRemoved={review.removedMediaIds.includes(mediaId)} />
        );
      })}
    </MediaGrid>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radii.control } });
