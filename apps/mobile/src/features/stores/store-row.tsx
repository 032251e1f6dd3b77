import type { Store } from '@field-visit/domain';
import { router } from 'expo-router';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import { memo } from 'react';
import { useUnsentStatus } from '@/components/use-unsent-status';
import { useFormat } from '@/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';

interface StoreRowProps {
  store: Store;
  hasDivider: boolean;
}

export const StoreRow = memo(function StoreRow({ store, hasDivider }: StoreRowProps) {
  const { formatDistance } = useFormat();
  const unsentStatus = useUnsentStatus('stores', store.id);
  const radius = (
    <Row gap="xs">
      <Icon source={CircleDotDashed} size={16} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary">
        {formatDistance(store.radiusM)}
      </Text>
    </Row>
  );
  return (
    <ListRow
      title={store.name}
      subtitle={store.address}
      leading={<Avatar variant="place" name={store.chain ?? store.name} />}
      trailing={!unsentStatus.status && radius}
      hasDivider={hasDivider}
      onPress={() => router.navigate(`/stores/${store.id}`)}
      {...unsentStatus}
    />
  );
});
