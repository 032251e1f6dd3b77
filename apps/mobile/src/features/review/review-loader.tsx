import { ApiError, type VisitReview } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';
import { useVisitReview } from '@/data/supervision';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/ui/skeleton';
import { MAP_HEIGHT } from './review-map';

interface ReviewLoaderProps {
  children: (review: VisitReview, query: SnapshotQuery<VisitReview>) => ReactNode;
}

/** Renders `children` with the visit that the route names, or the reason that it cannot. */
export function ReviewLoader({ children }: ReviewLoaderProps) {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const query = useVisitReview(visitId);
  const { snapshot, error } = query;

  if (error instanceof ApiError && ['not_found', 'invalid_request'].includes(error.code)) {
    return (
      <MessageScreen
        appBar={{ title: t('review.title') }}
        icon={CalendarOff}
        title={t('review.goneTitle')}
        message={t('review.goneMessage')}
      />
    );
  }
  if (snapshot) return children(snapshot.body, query);
  return (
    <Screen>
      <AppBar title={t('review.title')} />
      {error ? (
        <LoadError title={t('review.errorTitle')} query={query} />
      ) : (
        <ScreenScrollView>
          <Skeleton>
            <SkeletonBlock width="100%" height={MAP_HEIGHT} isFaint />
            <SkeletonRows count={5} />
          </Skeleton>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
