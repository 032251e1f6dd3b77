import { parseTypedNumber, questionSchema } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { listFormErrors } from '@/components/form-errors';
import type { EditorStore } from './editor-store';
import { listConditionValues, toUnconditionalQuestion, type QuestionDraft } from './template-draft';

/** Error texts by field path, such as `label` or `options[2]`. */
export type FieldErrors = ReadonlyMap<string, string>;

function listSchemaErrors(t: TFunction, question: QuestionDraft): Map<string, string> {
  const errors = listFormErrors(t, questionSchema, toUnconditionalQuestion(question));
  for (const bound of ['min', 'max'] as const) {
    const parsedNumber = parseTypedNumber(question[bound]);
    if (errors.has(bound) && 'problem' in parsedNumber) {
      errors.set(bound, t(`survey.problem.${parsedNumber.problem}`));
    }
  }
  return errors;
}

function findConditionProblem(questions: QuestionDraft[], { id, condition }: QuestionDraft) {
  if (!condition) return undefined;
  const source = questions.find((other) => other.id === condition.questionId || other.id === id);
  if (!source || source.id === id) return 'sourceIsLater';
  const values = listConditionValues(source);
  if (values.length === 0) return 'sourceHasOtherType';
  return values.includes(condition.answer) ? undefined : 'answerIsGone';
}

/**
 * Field errors appear after a failed validation, and follow each keystroke from then on.
 * A broken condition appears at once, because an edit of another question caused it.
 */
export function useQuestionErrors(editor: EditorStore, question: QuestionDraft): FieldErrors {
  const { t } = useTranslation();
  const hasFailedValidation = useStore(editor.state, (state) => state.invalidIds?.has(question.id));
  const conditionProblem = useStore(editor.state, (state) =>
    findConditionProblem(state.draft.questions, question),
  );
  return useMemo(() => {
    const errors = hasFailedValidation ? listSchemaErrors(t, question) : new Map<string, string>();
    if (conditionProblem) errors.set('condition', t(`templates.condition.${conditionProblem}`));
    return errors;
  }, [t, question, hasFailedValidation, conditionProblem]);
}
