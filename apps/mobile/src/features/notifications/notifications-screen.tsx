import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { SnapshotPlaceholder } from '@/components/snapshot-placeholder';
import { markNotificationsRead } from '@/data/actions/notifications';
import { useUserRuntime } from '@/data/contexts';
import { useNotifications } from '@/data/notifications';
import { useAction } from '@/data/use-action';
import { IconButton } from '@/ui/button';
import { PageHeader } from '@/ui/headers';
import { Pill } from '@/ui/pill';
import { Screen } from '@/ui/screen';
import { useIsNarrow } from '@/ui/theme';
import { NotificationList } from './notification-list';

function MarkAllReadButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const props = { icon: CheckCheck, label: t('notifications.markAllRead'), onPress };
  return useIsNarrow() ? <IconButton {...props} variant="tonal" /> : <Pill {...props} />;
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { localStore } = useUserRuntime();
  const { query, notifications, unreadNotifications } = useNotifications();
  const markAllRead = useAction(() => markNotificationsRead(localStore, unreadNotifications));
  const count = unreadNotifications.length;

  if (!query.snapshot) {
    return (
      <Screen>
        <PageHeader overline={t('tabs.inbox')} title={t('notifications.title')} />
        <SnapshotPlaceholder errorTitle={t('notifications.errorTitle')} query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <PageHeader
        overline={t('notifications.unreadCount', { count })}
        title={t('notifications.title')}
        trailing={count > 0 && <MarkAllReadButton onPress={markAllRead.run} />}
      />
      <NotificationList notifications={notifications} saveError={markAllRead.error} />
    </Screen>
  );
}
