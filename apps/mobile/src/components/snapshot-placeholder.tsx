import SearchX from 'lucide-react-native/icons/search-x';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { LoadError } from './error-states';
import { MessageScreen } from './message-screen';

const SKELETON_ROW_COUNT = 6;

export function ListSkeleton() {
  return (
    <ScreenScrollView>
      <Skeleton>
        <SkeletonRows count={SKELETON_ROW_COUNT} />
      </Skeleton>
    </ScreenScrollView>
  );
}

interface SnapshotPlaceholderProps {
  query: SnapshotQuery<unknown>;
  errorTitle: string;
}

/** The body of a screen that has no snapshot yet: a skeleton, or why the download failed. */
export function SnapshotPlaceholder({ query, errorTitle }: SnapshotPlaceholderProps) {
  if (query.error && !query.isRestoring) return <LoadError title={errorTitle} query={query} />;
  return <ListSkeleton />;
}

interface MissingRecordScreenProps extends SnapshotPlaceholderProps {
  title: string;
  notFoundTitle: string;
}

/** Stands in for an editor whose record is still loading, failed to load, or does not exist. */
export function MissingRecordScreen({ title, notFoundTitle, ...props }: MissingRecordScreenProps) {
  const appBar = { title, navigation: 'close' } as const;
  if (props.query.snapshot && !props.query.isFetching) {
    return <MessageScreen appBar={appBar} icon={SearchX} title={notFoundTitle} />;
  }
  return (
    <Screen>
      <AppBar {...appBar} />
      <SnapshotPlaceholder {...props} />
    </Screen>
  );
}
