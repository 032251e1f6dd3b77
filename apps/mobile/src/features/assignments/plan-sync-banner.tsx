import type { SyncTable } from '@field-visit/domain';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { OutdatedBanner } from '@/components/outdated-banner';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { useIsOnline, useOutboxEntries } from '@/data/use-sync-status';
import { isFailedEntry } from '@/sync/local-state';
import { Banner } from '@/ui/banner';
import { TextButton } from '@/ui/button';

const PLANNING_TABLES: SyncTable[] = ['visits', 'recurring_assignments', 'absences'];

/** Accounts for the planning edits that have no row in the week on screen. */
export function PlanSyncBanner({ query }: { query: SnapshotQuery<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries().filter(({ table }) => PLANNING_TABLES.includes(table));
  const failedCount = entries.filter(isFailedEntry).length;
  const syncQueueButton = (
    <TextButton
      label={t('assignments.openSyncQueue')}
      onPress={() => router.navigate('/sync-queue')}
    />
  );

  if (failedCount > 0) {
    const title = t('assignments.failedTitle', { count: failedCount });
    return (
      <Banner tone="danger" icon={TriangleAlert} title={title}>
        {syncQueueButton}
      </Banner>
    );
  }
  if (isOnline || entries.length === 0) return <OutdatedBanner query={query} />;
  const hasServerSideEdit = entries.some(({ table }) => table !== 'visits');
  return (
    <Banner
      icon={CloudOff}
      title={t('assignments.unsentTitle', { count: entries.length })}
      message={hasServerSideEdit ? t('assignments.unsentMessage') : undefined}
    >
      {syncQueueButton}
    </Banner>
  );
}
