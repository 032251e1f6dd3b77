import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/error-states';
import { markNotificationsRead } from '@/data/actions/notifications';
import { useUserRuntime } from '@/data/contexts';
import { useNotifications } from '@/data/notifications';
import { useAction } from '@/data/use-action';
import { PageHeader } from '@/ui/headers';
import { Pill } from '@/ui/pill';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { NotificationList } from './notification-list';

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
        {query.error ? (
          <LoadError title={t('notifications.errorTitle')} query={query} />
        ) : (
          <ScreenScrollView>
            <Skeleton>
              <SkeletonRows count={6} />
            </Skeleton>
          </ScreenScrollView>
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <PageHeader
        overline={t('notifications.unreadCount', { count })}
        title={t('notifications.title')}
        trailing={
          count > 0 && (
            <Pill
              icon={CheckCheck}
              label={t('notifications.markAllRead')}
              onPress={markAllRead.run}
            />
          )
        }
      />
      <NotificationList notifications={notifications} saveError={markAllRead.error} />
    </Screen>
  );
}
