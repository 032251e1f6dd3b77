import { useLocalSearchParams } from 'expo-router';
import { MediaViewer } from '@/components/media/media-viewer';
import { ReviewLoader } from './review-loader';
import { findUtcOffsetMinutes } from './utc-offset';

export function ReviewMediaScreen() {
  const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
  return (
    <ReviewLoader>
      {(review) => (
        <MediaViewer
          title={review.store.name}
          items={review.mediaItems}
          initialItemId={mediaId}
          utcOffsetMinutes={findUtcOffsetMinutes(review)}
        />
      )}
    </ReviewLoader>
  );
}
