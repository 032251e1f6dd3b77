import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/contexts';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

/** A supervisor's way to Day summary, which is not in their tab bar. */
export function SummaryLink() {
  const { t } = useTranslation();
  if (useSession().user.role !== 'supervisor') return null;
  return (
    <ListRow
      leading={<Icon source={ChartPie} />}
      title={t('summary.title')}
      trailing={<Icon source={ChevronRight} color="textSecondary" />}
      onPress={() => router.navigate('/summary')}
    />
  );
}
