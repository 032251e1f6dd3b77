import { NOT_ON_SHELF, type ProductAnswer } from '@field-visit/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/data/contexts';
import { useFormat } from '@/i18n/use-format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { MIN_TARGET_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { ProductRow } from './form-rows';
import type { ValueChange } from './previous-values';

interface ProductSummaryProps {
  row: ProductRow;
  isNotOnShelf: boolean;
  previousValue: ProductAnswer | undefined;
  change: ValueChange | undefined;
  /** Set while the row is blank and has a previous value to accept. */
  onAccept: (() => void) | undefined;
}

/** Joins a final size and its unit with a no-break space, so that "330 ml" wraps as one word. */
function joinSizeAndUnit(name: string): string {
  return name.replace(/(\d) ([a-z]{1,3})$/i, '$1\u00a0$2');
}

/** A product's name, with the previous visit's value and the change from it. */
export function ProductSummary(props: ProductSummaryProps) {
  const { row, isNotOnShelf, previousValue, change, onAccept } = props;
  const { product, question } = row;
  const { t } = useTranslation();
  const { currency } = useSession();
  const { formatNumber, formatPrice } = useFormat();

  function formatAmount(amount: number): string {
    return question.type === 'price' ? formatPrice(amount, currency) : formatNumber(amount);
  }

  function describePreviousValue(): string | null {
    if (previousValue === undefined) return product.code;
    if (previousValue === NOT_ON_SHELF) return t('survey.product.previouslyNotOnShelf');
    if (typeof previousValue === 'number') {
      return t('survey.product.previousValue', { value: formatAmount(previousValue) });
    }
    return t(previousValue ? 'survey.product.previouslyYes' : 'survey.product.previouslyNo');
  }

  function renderChange({ current, previous }: ValueChange) {
    const amount = formatAmount(Math.abs(current - previous));
    const isIncrease = current > previous;
    const label = t(isIncrease ? 'survey.product.increase' : 'survey.product.decrease', { amount });
    return (
      <Row>
        <Icon source={isIncrease ? ArrowUp : ArrowDown} size={14} />
        <Text variant="label" isTabular aria-label={label}>
          {amount}
        </Text>
      </Row>
    );
  }

  const hint = isNotOnShelf ? t('survey.product.notOnShelf') : describePreviousValue();
  const content = (
    <>
      <Text variant="bodyStrong">{joinSizeAndUnit(product.name)}</Text>
      <Row style={styles.hint}>
        {hint !== null && (
          <Text variant="bodySmall" color="textSecondary">
            {hint}
          </Text>
        )}
        {change && renderChange(change)}
        {onAccept && (
          <Text variant="label" color="link">
            {t('survey.product.same')}
          </Text>
        )}
      </Row>
    </>
  );

  if (!onAccept) return <View style={styles.summary}>{content}</View>;
  return (
    <Touchable
      aria-label={t('survey.product.acceptPrevious', { name: product.name, hint })}
      onPress={onAccept}
      style={styles.summary}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  hint: { flexWrap: 'wrap', columnGap: spacing.sm },
});
