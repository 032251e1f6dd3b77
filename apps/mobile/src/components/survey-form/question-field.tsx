import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { FieldError } from '@/ui/field';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { AnswerInput, type AnswerInputProps } from './answer-input';
import { useQuestionState } from './form-store';
import { describeConstraints, describeProblem } from './question-texts';

interface QuestionFieldProps extends Pick<
  AnswerInputProps,
  'form' | 'question' | 'isReadOnly' | 'photoHandlers'
> {
  number: number;
  scrollTo: (offsetY: number) => void;
}

export const QuestionField = memo(function QuestionField({
  number,
  scrollTo,
  ...inputProps
}: QuestionFieldProps) {
  const { form, question, isReadOnly } = inputProps;
  const { t } = useTranslation();
  const formatters = useFormat();
  const { value, problem } = useQuestionState(form, question.id);
  const inputRef = useRef<TextInput>(null);
  const offsetYRef = useRef(0);

  useEffect(
    () =>
      form.state.subscribe(({ focusRequest }, previousState) => {
        if (focusRequest === previousState.focusRequest) return;
        if (focusRequest?.questionId !== question.id) return;
        scrollTo(offsetYRef.current);
        inputRef.current?.focus();
      }),
    [form, question.id, scrollTo],
  );

  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => (offsetYRef.current = nativeEvent.layout.y)}>
      <Row gap="sm" align="baseline">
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
      <View style={isReadOnly && question.type !== 'photo' && styles.inert}>
        <AnswerInput
          {...inputProps}
          value={value}
          isInvalid={problem !== undefined}
          inputRef={inputRef}
        />
      </View>
      <FieldError message={problem && describeProblem(t, formatters, question, problem)} />
    </Column>
  );
});

const styles = StyleSheet.create({
  label: { flex: 1 },
  constraints: { maxWidth: '40%', textAlign: 'right' },
  inert: { pointerEvents: 'none' },
});
