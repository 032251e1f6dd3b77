import { View } from 'react-native';
import { Text } from './text';

export function Metric({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" isTabular>
        {value}
      </Text>
    </View>
  );
}
