import { toCalendarDate, type CalendarDate, type UserNotification } from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { useSession, useUserRuntime } from '@/data/contexts';
import { useToday } from '@/data/use-clock';
import { useIsOnline } from '@/data/use-sync-status';
import { Banner } from '@/ui/banner';
import { EmptyState } from '@/ui/empty-state';
import { SectionHeader } from '@/ui/headers';
import { LIST_CONTENT_STYLE, ScreenScrollView } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { NotificationRow } from './notification-row';
import { useOpenNotification } from './use-open-notification';

interface NotificationListProps {
  notifications: UserNotification[];
  saveError: Error | null;
}

function getSectionName({ createdAt }: UserNotification, today: CalendarDate) {
  return toCalendarDate(new Date(createdAt)) >= today ? 'today' : 'earlier';
}

export function NotificationList({ notifications, saveError }: NotificationListProps) {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const today = useToday();
  const isOnline = useIsOnline();
  const openNotification = useOpenNotification();
  const refreshControl = usePullToRefresh(useUserRuntime().refreshSnapshots);

  const banners = (
    <Column gap="sm" style={{ paddingTop: spacing.xs }}>
      <SaveError error={saveError ?? openNotification.error} />
      {!isOnline && (
        <Banner
          icon={CloudOff}
          title={t('notifications.offlineTitle')}
          message={t('notifications.offlineMessage')}
        />
      )}
    </Column>
  );

  if (notifications.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        {banners}
        <EmptyState
          icon={Inbox}
          title={t('notifications.emptyTitle')}
          message={t(`notifications.emptyMessage.${role}`)}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={notifications}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const sectionName = getSectionName(item, today);
        const previousItem = notifications[index - 1];
        const startsSection = !previousItem || getSectionName(previousItem, today) !== sectionName;
        return (
          <>
            {startsSection && <SectionHeader title={t(`notifications.${sectionName}`)} />}
            <NotificationRow
              notification={item}
              today={today}
              hasDivider={!startsSection}
              onOpen={openNotification.run}
            />
          </>
        );
      }}
      ListHeaderComponent={banners}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={refreshControl}
    />
  );
}
