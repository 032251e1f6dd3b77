import type { CalendarDate } from '@field-visit/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlanQuery } from '@/data/plan-provider';
import { useIsOnline, useUnsentCount } from '@/data/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import { Banner } from '@/ui/banner';
import { spacing } from '@/ui/tokens';

export function OfflineBanner({ today }: { today: CalendarDate }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { snapshot } = usePlanQuery();
  const isOnline = useIsOnline();
  const count = useUnsentCount();
  if (isOnline) return null;

  const sentences = [
    t('today.offlineUnsent', { count }),
    snapshot && t('today.planUpdated', { time: formatDateTime(snapshot.fetchedAt, today) }),
  ];
  return (
    <View style={styles.banner}>
      <Banner
        icon={CloudOff}
        title={t('today.offlineTitle')}
        message={sentences.filter(Boolean).join(' ')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.lg } });
