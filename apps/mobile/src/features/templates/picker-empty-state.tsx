import Package from 'lucide-react-native/icons/package';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useTranslation } from 'react-i18next';
import { describeRequestError } from '@/components/describe-failure';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { TextButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';

/** Why the product picker has nothing to offer. */
export function PickerEmptyState({ query }: { query: SnapshotQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.snapshot) {
    return (
      <EmptyState
        icon={Package}
        title={t('products.emptyTitle')}
        message={t('templates.products.emptyMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={ServerOff}
        title={t('products.loadFailed')}
        message={describeRequestError(t, query.error)}
      >
        <TextButton label={t('common.tryAgain')} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <Skeleton>
      <SkeletonRows count={4} />
    </Skeleton>
  );
}
