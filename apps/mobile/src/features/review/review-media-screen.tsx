import { useLocalSearchParams } from 'expo-router';
import { MediaViewer } from '@/components/media/media-viewer';
import { findUtcOffsetMinutes, ReviewLoader } from './review-loader';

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
