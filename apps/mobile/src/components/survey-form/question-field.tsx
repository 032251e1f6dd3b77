import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { FieldError } from '@/ui/field';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { GUTTER, spacing } from '@/ui/tokens';
import { AnswerInput, type AnswerInputProps } from './answer-input';
import type { QuestionRow } from './form-rows';
import { useField } from './form-store';
import { describeConstraints, describeProblem } from './question-texts';

type QuestionHeadingProps = Pick<QuestionRow, 'question' | 'number'>;

export function QuestionHeading({ question, number }: QuestionHeadingProps) {
  const { t } = useTranslation();
  const formatters = useFormat();
  return (
    <Row gap="sm" align="baseline" style={styles.heading}>
      <Text variant="label" color="textSecondary" isTabular>
        {number}
      </Text>
      <Text variant="bodyStrong" style={styles.label}>
        {question.label}
      </Text>
      <Text variant="bodySmall" color="textSecondary" style={styles.constraints}>
        {describeConstraints(t, formatters, question)}
      </Text>
    </Row>
  );
}

type QuestionFieldProps = QuestionHeadingProps &
  Pick<AnswerInputProps, 'form' | 'isReadOnly' | 'photoHandlers'>;

export const QuestionField = memo(function QuestionField({
  number,
  ...inputProps
}: QuestionFieldProps) {
  const { form, question } = inputProps;
  const { t } = useTranslation();
  const formatters = useFormat();
  const { value, problem, inputRef } = useField(form, question.id);

  return (
    <>
      <QuestionHeading question={question} number={number} />
      <Column gap="sm" style={styles.answer}>
        <AnswerInput
          {...inputProps}
          value={value}
          isInvalid={problem !== undefined}
          inputRef={inputRef}
        />

        <FieldError message={problem && describeProblem(t, formatters, question, problem)} />
      </Column>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  answer: { paddingHorizontal: GUTTER },
  label: { flex: 1 },
  constraints: { maxWidth: '40%', textAlign: 'right' },
});
