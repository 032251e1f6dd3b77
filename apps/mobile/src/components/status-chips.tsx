import { StyleSheet } from 'react-native';
import { Row } from '@/ui/stack';
import { StatusChip, type Status } from '@/ui/status-chip';

/** Chips that wrap onto further lines. */
export function StatusChips({ statuses }: { statuses: Status[] }) {
  return (
    <Row style={styles.chips}>
      {statuses.map((status) => (
        <StatusChip key={status.label} {...status} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', gap: 6 } });
