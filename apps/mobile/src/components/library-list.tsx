import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { LIST_CONTENT_STYLE } from '@/ui/screen';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { OutdatedBanner } from './outdated-banner';

/** A searchable list that refreshes `query` on a pull, and says when its snapshot is outdated. */
export function LibraryList<Item>({
  query,
  ...listProps
}: FlashListProps<Item> & { query: SnapshotQuery<unknown> }) {
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <FlashList
      {...listProps}
      ListHeaderComponent={<OutdatedBanner query={query} />}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring would keep a row in view and hide the matches above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
