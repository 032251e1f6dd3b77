import { router, useIsFocused } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { usePlanQuery } from '@/data/plan-provider';
import {
  useFailedCount,
  useIsOnline,
  useIsSessionExpired,
  useUnsentCount,
} from '@/data/use-sync-status';
import type { ColorName } from '@/ui/colors';
import type { IconSource } from '@/ui/icon';
import { Pill } from '@/ui/pill';
import { useAnnouncement } from '@/ui/use-announcement';

function useBadgeContent(): { label: string; icon: IconSource; iconColor?: ColorName } {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const count = useUnsentCount();
  const failedCount = useFailedCount();
  const { isFetching, error } = usePlanQuery();

  if (!isOnline) {
    const label =
      count > 0 ? t('syncQueue.badge.offlineUnsent', { count }) : t('syncQueue.badge.offline');
    return { label, icon: CloudOff };
  }
  if (isSessionExpired) {
    return { label: t('syncQueue.badge.expired'), icon: LockKeyhole, iconColor: 'warning' };
  }
  if (failedCount > 0) {
    const label = t('syncQueue.badge.failed', { count: failedCount });
    return { label, icon: CloudAlert, iconColor: 'danger' };
  }
  if (count > 0) {
    return { label: t('syncQueue.badge.unsent', { count }), icon: CloudUpload, iconColor: 'info' };
  }
  if (isFetching)
    return { label: t('syncQueue.badge.updating'), icon: RefreshCw, iconColor: 'info' };
  if (error)
    return { label: t('syncQueue.badge.outdated'), icon: CloudAlert, iconColor: 'warning' };
  return { label: t('syncQueue.badge.synced'), icon: CloudCheck, iconColor: 'success' };
}

export function SyncBadge() {
  const { t } = useTranslation();
  const content = useBadgeContent();
  const isOnline = useIsOnline();
  const hasFailures = useFailedCount() > 0;
  // Several screens have a badge. Routine progress is not announced, because it changes too often.
  const isAnnounced = useIsFocused() && (hasFailures || !isOnline);
  const accessibilityLabel = t('syncQueue.badge.label', { status: content.label });
  useAnnouncement(isAnnounced ? accessibilityLabel : undefined);
  return (
    <Pill
      {...content}
      accessibilityLabel={accessibilityLabel}
      onPress={() => router.navigate('/sync-queue')}
    />
  );
}
