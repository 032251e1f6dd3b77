import type { SyncTable } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { useUnsentEntry } from '@/data/use-sync-status';
import { isFailedEntry } from '@/sync/local-state';
import type { ListRowProps } from '@/ui/list-row';
import { describeFailure } from './describe-failure';
import { getStatus } from './statuses';

/** Spread last onto a `ListRow`, so that it shows that its edit is waiting, or why it failed. */
export function useUnsentStatus(table: SyncTable, recordId: string): Partial<ListRowProps> {
  const { t } = useTranslation();
  const entry = useUnsentEntry(table, recordId);
  if (!entry) return {};
  const { failure } = entry.delivery;
  if (!isFailedEntry(entry) || !failure) return { status: getStatus(t, 'queued') };
  return {
    status: getStatus(t, 'failed'),
    subtitle: describeFailure(t, failure),
    subtitleColor: 'danger',
  };
}
