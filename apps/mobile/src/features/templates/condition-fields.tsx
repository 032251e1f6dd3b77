import type { QuestionCondition } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SwitchRow } from '@/ui/choice-rows';
import { FieldError } from '@/ui/field';
import { Select } from '@/ui/select';
import { Column } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import type { EditorStore } from './editor-store';
import { getQuestionTitle } from './question-summary';
import { findOptionText, listConditionValues, type QuestionDraft } from './template-draft';

function listAnswerOptions(t: TFunction, source: QuestionDraft) {
  return listConditionValues(source).map((value, index) => ({
    value,
    label:
      typeof value === 'boolean'
        ? t(value ? 'survey.yes' : 'survey.no')
        : findOptionText(source, value) || t('templates.question.option', { number: index + 1 }),
  }));
}

function buildInitialCondition(source: QuestionDraft | undefined): QuestionCondition | null {
  const [answer] = source ? listConditionValues(source) : [];
  return source && answer !== undefined ? { questionId: source.id, answer } : null;
}

interface ConditionFieldsProps {
  editor: EditorStore;
  question: QuestionDraft;
  error: string | undefined;
}

/** Renders nothing for a question that has no condition and nothing earlier to depend on. */
export function ConditionFields({ editor, question, error }: ConditionFieldsProps) {
  const { t } = useTranslation();
  const questions = useStore(editor.state, (state) => state.draft.questions);
  const { condition } = question;
  const sources = questions
    .slice(0, questions.indexOf(question))
    .filter((earlierQuestion) => listConditionValues(earlierQuestion).length > 0);
  const source = sources.find(({ id }) => id === condition?.questionId);
  const setCondition = (value: QuestionCondition | null) =>
    editor.updateQuestion(question.id, { condition: value });

  if (!condition && sources.length === 0) return null;
  return (
    <>
      <SwitchRow
        title={t('templates.condition.title')}
        subtitle={t('templates.condition.hint')}
        isChecked={condition !== null}
        hasDivider
        onPress={() => setCondition(condition ? null : buildInitialCondition(sources.at(-1)))}
      />
      {condition && (
        <Column gap="md" style={styles.fields}>
          {sources.length > 0 && (
            <Select
              label={t('templates.condition.source')}
              placeholder={t('templates.condition.chooseSource')}
              options={sources.map((value) => ({ value, label: getQuestionTitle(t, value) }))}
              value={source}
              onSelect={(value) => {
                if (value !== source) setCondition(buildInitialCondition(value));
              }}
            />
          )}
          {source && (
            <Select
              label={t('templates.condition.answer')}
              placeholder={t('templates.condition.chooseAnswer')}
              options={listAnswerOptions(t, source)}
              value={condition.answer}
              onSelect={(answer) => setCondition({ ...condition, answer })}
            />
          )}
          <FieldError message={error} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: spacing.md } });
