import type { CalendarDate } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '@/i18n/use-format';

export function describeLastSync(
  t: TFunction,
  { formatDateTime }: Formatters,
  lastSyncAt: string | null,
  today: CalendarDate,
): string {
  if (lastSyncAt === null) return t('team.neverSynced');
  return t('team.lastSync', { time: formatDateTime(lastSyncAt, today) });
}
