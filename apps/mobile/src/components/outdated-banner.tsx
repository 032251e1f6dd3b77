import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data/use-clock';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { useIsOnline, useIsSessionExpired } from '@/data/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import { Banner } from '@/ui/banner';
import { spacing } from '@/ui/tokens';
import { SessionBanner } from './session-banner';

/** Says how old the shown data is, while it cannot be refreshed. Otherwise it renders nothing. */
export function OutdatedBanner({ query: { snapshot, error } }: { query: SnapshotQuery<unknown> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const today = useToday();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  if (isSessionExpired) return <SessionBanner style={styles.banner} />;
  if (!snapshot || (isOnline && !error)) return null;
  return (
    <View style={styles.banner}>
      <Banner
        icon={isOnline ? CloudAlert : CloudOff}
        title={t(isOnline ? 'team.outdatedTitle' : 'team.offlineTitle')}
        message={t('team.updatedAt', { time: formatDateTime(snapshot.fetchedAt, today) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
