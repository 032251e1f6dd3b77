import { countDaysBetween, type CalendarDate, type UnvisitedStore } from '@field-visit/domain';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { SectionHeader } from '@/ui/headers';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

interface UnvisitedStoresProps {
  stores: UnvisitedStore[];
  today: CalendarDate;
}

export function UnvisitedStores({ stores, today }: UnvisitedStoresProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function describeLastVisit({ lastVisitDate }: UnvisitedStore) {
    if (!lastVisitDate) {
      return { subtitle: t('reports.neverVisited'), subtitleColor: 'warning' } as const;
    }
    return {
      subtitle: t('reports.lastVisit', { date: formatDate(lastVisitDate, 'short') }),
      value: t('reports.dayCount', { count: countDaysBetween(lastVisitDate, today) }),
    };
  }

  return (
    <View>
      <SectionHeader title={t('reports.storesTitle')} />
      {stores.map((store, index) => (
        <ListRow
          key={store.id}
          leading={<IconTile icon={Store} tone={store.lastVisitDate ? 'neutral' : 'warning'} />}
          title={store.name}
          {...describeLastVisit(store)}
          hasDivider={index > 0}
          onPress={() => router.navigate(`/stores/${store.id}`)}
        />
      ))}
      {stores.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('reports.noStores')}
        </Text>
      )}
    </View>
  );
}
