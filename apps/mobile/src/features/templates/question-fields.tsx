import { canAskPerProduct, QUESTION_TYPES } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '@/ui/choice-rows';
import { FieldError } from '@/ui/field';
import { Select } from '@/ui/select';
import { Column, Row } from '@/ui/stack';
import { TextField } from '@/ui/text-field';
import { useHasLargeText } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { useInputOrder } from '@/ui/use-input-order';
import { ConditionFields } from './condition-fields';
import type { EditorStore } from './editor-store';
import { OptionFields } from './option-fields';
import { ProductFields } from './product-fields';
import { QUESTION_TYPE_ICONS } from './question-summary';
import { isNumericType, type QuestionDraft } from './template-draft';
import type { FieldErrors } from './use-question-errors';

const BOUNDS = ['min', 'max'] as const;

interface QuestionFieldsProps {
  editor: EditorStore;
  question: QuestionDraft;
  errors: FieldErrors;
}

export function QuestionFields({ editor, question, errors }: QuestionFieldsProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { getOrderProps } = useInputOrder(BOUNDS);
  const { type } = question;
  const updateQuestion = (changes: Partial<QuestionDraft>) =>
    editor.updateQuestion(question.id, changes);

  return (
    <Column gap="md" style={styles.fields}>
      <TextField
        label={t('templates.question.label')}
        value={question.label}
        error={errors.get('label')}
        autoFocus={question.label === ''}
        returnKeyType="done"
        onChangeText={(label) => updateQuestion({ label })}
      />
      <Column gap="sm">
        <Row gap="sm" style={styles.wrapping}>
          <View style={[styles.type, hasLargeText && styles.fullWidth]}>
            <Select
              label={t('templates.question.typeLabel')}
              options={QUESTION_TYPES.map((value) => ({
                value,
                label: t(`templates.question.type.${value}`),
                icon: QUESTION_TYPE_ICONS[value],
              }))}
              value={type}
              onSelect={(value) => updateQuestion({ type: value })}
            />
          </View>
          {isNumericType(type) && (
            <Row gap="sm" style={styles.bounds}>
              {BOUNDS.map((bound) => (
                <Column key={bound} isFlexible>
                  <TextField
                    label={t(`templates.question.${bound}`)}
                    value={question[bound]}
                    isInvalid={errors.has(bound)}
                    // Unlike the decimal keypads, this one has a minus key on iOS.
                    keyboardType="numbers-and-punctuation"
                    {...getOrderProps(bound)}
                    onChangeText={(text) => updateQuestion({ [bound]: text })}
                  />
                </Column>
              ))}
            </Row>
          )}
        </Row>
        <FieldError message={errors.get('min') ?? errors.get('max')} />
      </Column>
      {type === 'choice' && (
        <OptionFields
          options={question.options}
          errors={errors}
          onChange={(options) => updateQuestion({ options })}
        />
      )}
      <View>
        <SwitchRow
          title={t('templates.question.required')}
          isChecked={question.required}
          onPress={() => updateQuestion({ required: !question.required })}
        />
        {type === 'number' && (
          <SwitchRow
            title={t('templates.question.zeroSales')}
            subtitle={t('templates.question.zeroSalesHint')}
            isChecked={question.zeroSalesFlag}
            hasDivider
            onPress={() => updateQuestion({ zeroSalesFlag: !question.zeroSalesFlag })}
          />
        )}
        <FieldError message={errors.get('zeroSalesFlag')} />
        {canAskPerProduct(type) && (
          <ProductFields
            question={question}
            error={errors.get('products')}
            onChange={updateQuestion}
          />
        )}
        <ConditionFields editor={editor} question={question} error={errors.get('condition')} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  type: { flexGrow: 1, flexBasis: 150 },
  bounds: { flexGrow: 1, flexBasis: 160 },
  fullWidth: { flexBasis: '100%' },
});
