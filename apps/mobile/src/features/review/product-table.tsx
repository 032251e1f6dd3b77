import {
  findProductAnswer,
  type Answers,
  type PreviousAnswers,
  type ProductAnswer,
  type Question,
  type QuestionProduct,
} from '@field-visit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { TextButton } from '@/ui/button';
import { Divider } from '@/ui/list-row';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { AnswerValue } from './answer-row';
import { useAnswerFormat } from './answer-texts';

const COLLAPSED_ROW_COUNT = 8;

interface ProductLine {
  product: QuestionProduct;
  answer: ProductAnswer | undefined;
  previousAnswer: ProductAnswer | undefined;
  isZeroSales: boolean;
}

interface ProductRowProps {
  question: Question;
  line: ProductLine;
  hasChangeColumn: boolean;
}

function ProductRow({ question, line, hasChangeColumn }: ProductRowProps) {
  const { t } = useTranslation();
  const formatAnswer = useAnswerFormat();
  const isNarrow = useIsNarrow();
  const { product, answer, previousAnswer, isZeroSales } = line;

  function describeChange(): string | undefined {
    if (answer === undefined || previousAnswer === undefined) return undefined;
    if (answer === previousAnswer) return t('review.unchanged');
    if (typeof answer !== 'number' || typeof previousAnswer !== 'number') {
      return t('review.previously', { answer: formatAnswer(previousAnswer, question) });
    }
    const amount = formatAnswer(Math.abs(answer - previousAnswer), question);
    return t(answer > previousAnswer ? 'review.increase' : 'review.decrease', { amount });
  }

  const text = formatAnswer(answer, question);
  const change = describeChange();
  const accessibleTexts = [product.name, text, change, isZeroSales && t('flag.zeroSales')];
  const value = (
    <AnswerValue text={text} isBlank={answer === undefined} isZeroSales={isZeroSales} />
  );
  const changeText = (
    <Text
      variant="bodySmall"
      color={change && answer !== previousAnswer ? 'text' : 'textSecondary'}
      isTabular
      style={styles.changeText}
    >
      {change ?? t('format.noValue')}
    </Text>
  );
  return (
    <>
      <Divider />
      <Row
        accessible
        aria-label={accessibleTexts.filter(Boolean).join(', ')}
        gap="sm"
        style={styles.row}
      >
        <Text variant="bodySmall" style={styles.nameColumn}>
          {product.name}
        </Text>
        {isNarrow ? (
          <Column align="flex-end" style={styles.stackedColumn}>
            {value}
            {change !== undefined && changeText}
          </Column>
        ) : (
          <>
            {value}
            {hasChangeColumn && <View style={styles.changeColumn}>{changeText}</View>}
          </>
        )}
      </Row>
    </>
  );
}

interface ProductTableProps {
  question: Question;
  answers: Answers;
  previous: PreviousAnswers | undefined;
}

/** Products with zero sales come first, so that the collapsed table shows them. */
export function ProductTable({ question, answers, previous }: ProductTableProps) {
  const { formatDate } = useFormat();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = (question.products ?? [])
    .map((product): ProductLine => {
      const answer = findProductAnswer(answers, question.id, product.id);
      const previousAnswer =
        previous && findProductAnswer(previous.answers, question.id, product.id);
      const isZeroSales = question.zeroSalesFlag && answer === 0;
      return { product, answer, previousAnswer, isZeroSales };
    })
    .sort((first, second) => Number(second.isZeroSales) - Number(first.isZeroSales));
  const hasChangeColumn = lines.some(({ previousAnswer }) => previousAnswer !== undefined);
  const count = lines.length;

  return (
    <View style={styles.table}>
      <Row gap="sm" align="flex-end" style={styles.row}>
        <Text variant="label" style={styles.nameColumn}>
          {question.label}
        </Text>
        {previous && hasChangeColumn && (
          <Text variant="caption" color="textSecondary">
            {t('review.changeSince', { date: formatDate(previous.planDate, 'short') })}
          </Text>
        )}
      </Row>
      {lines.slice(0, isExpanded ? count : COLLAPSED_ROW_COUNT).map((line) => (
        <ProductRow
          key={line.product.id}
          question={question}
          line={line}
          hasChangeColumn={hasChangeColumn}
        />
      ))}
      {count > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={t(isExpanded ? 'review.showFewerProducts' : 'review.showAllProducts', { count })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingBottom: spacing.sm },
  row: { paddingVertical: spacing.sm },
  nameColumn: { flex: 1 },
  changeColumn: { width: '24%' },
  changeText: { textAlign: 'right' },
  stackedColumn: { maxWidth: '50%' },
});
