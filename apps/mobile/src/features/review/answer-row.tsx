import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

interface AnswerValueProps {
  text: string;
  isBlank?: boolean;
  isZeroSales?: boolean;
}

export function AnswerValue({ text, isBlank = false, isZeroSales = false }: AnswerValueProps) {
  if (isBlank) {
    return (
      <Text variant="bodySmall" color="textSecondary" style={styles.shrinkable}>
        {text}
      </Text>
    );
  }
  return (
    <Row gap="xs" style={styles.shrinkable}>
      {isZeroSales && <Icon source={TrendingDown} size={16} color="danger" />}
      <Text variant="label" color={isZeroSales ? 'danger' : 'text'} style={styles.shrinkable}>
        {text}
      </Text>
    </Row>
  );
}

/** The answer sits beside its label, or under it when both do not fit on one line. */
export function AnswerRow({ label, ...value }: AnswerValueProps & { label: string }) {
  const { t } = useTranslation();
  const accessibleTexts = [label, value.text, value.isZeroSales && t('flag.zeroSales')];
  return (
    <Row
      accessible
      aria-label={accessibleTexts.filter(Boolean).join(', ')}
      justify="space-between"
      style={styles.row}
    >
      <Text variant="bodySmall" color="textSecondary" style={styles.shrinkable}>
        {label}
      </Text>
      <AnswerValue {...value} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.lg, paddingVertical: 5 },
  shrinkable: { flexShrink: 1 },
});
