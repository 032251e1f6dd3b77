import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '@/ui/icon';
import { ListRow, type ListRowProps } from '@/ui/list-row';

interface SettingRowProps extends Pick<ListRowProps, 'title' | 'value' | 'hasDivider' | 'onPress'> {
  icon: IconSource;
  isDestructive?: boolean;
}

export function SettingRow({ icon, isDestructive = false, ...rowProps }: SettingRowProps) {
  const opensMore = rowProps.onPress !== undefined && !isDestructive;
  return (
    <ListRow
      hasDivider
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={
        <View style={styles.icon}>
          <Icon source={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
        </View>
      }
      trailing={opensMore && <Icon source={ChevronRight} size={18} color="textSecondary" />}
    />
  );
}

const styles = StyleSheet.create({ icon: { height: 40, justifyContent: 'center' } });
