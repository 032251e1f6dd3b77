import { listFieldProblems, surveyTemplateSchema } from '@field-visit/domain';
import { createStore } from 'zustand';
import {
  toTemplateContent,
  type QuestionDraft,
  type TemplateContent,
  type TemplateDraft,
} from './template-draft';

const CONTENT_SCHEMA = surveyTemplateSchema.omit(['id']);
const QUESTION_INDEX_PATTERN = /^questions\[(\d+)\]/;

interface EditorState {
  draft: TemplateDraft;
  hasChanges: boolean;
  expandedId: string | null;
  /** The questions that failed the last validation. Null until a validation fails. */
  invalidIds: ReadonlySet<string> | null;
  /** A new object for each request. A null `questionId` means the template's own fields. */
  scrollRequest: { questionId: string | null } | null;
}

export type EditorStore = ReturnType<typeof createEditorStore>;

/** The draft lives outside React, so that a keystroke re-renders only its own question. */
export function createEditorStore(initialDraft: TemplateDraft) {
  const state = createStore<EditorState>(() => ({
    draft: initialDraft,
    hasChanges: false,
    expandedId: null,
    invalidIds: null,
    scrollRequest: null,
  }));
  const getQuestions = () => state.getState().draft.questions;

  function updateTemplate(changes: Partial<TemplateDraft>): void {
    state.setState(({ draft }) => ({ draft: { ...draft, ...changes }, hasChanges: true }));
  }

  function getQuestionIndex(questionId: string): number {
    return getQuestions().findIndex(({ id }) => id === questionId);
  }

  return {
    state,
    updateTemplate,
    getQuestionIndex,

    insertQuestion(question: QuestionDraft, index = getQuestions().length): void {
      const questions = [...getQuestions()];
      questions.splice(index, 0, question);
      updateTemplate({ questions });
      state.setState({ expandedId: question.id, scrollRequest: { questionId: question.id } });
    },

    updateQuestion(questionId: string, changes: Partial<QuestionDraft>): void {
      updateTemplate({
        questions: getQuestions().map((question) =>
          question.id === questionId ? { ...question, ...changes } : question,
        ),
      });
    },

    moveQuestion(questionId: string, targetIndex: number): void {
      const questions = [...getQuestions()];
      questions.splice(targetIndex, 0, ...questions.splice(getQuestionIndex(questionId), 1));
      updateTemplate({ questions });
    },

    /** Also removes the conditions that name the question. */
    deleteQuestion(questionId: string): void {
      updateTemplate({
        questions: getQuestions()
          .filter(({ id }) => id !== questionId)
          .map((question) =>
            question.condition?.questionId === questionId
              ? { ...question, condition: null }
              : question,
          ),
      });
    },

    toggleExpanded(questionId: string): void {
      if (state.getState().expandedId === questionId) state.setState({ expandedId: null });
      else state.setState({ expandedId: questionId, scrollRequest: { questionId } });
    },

    scrollToQuestion(questionId: string): void {
      state.setState({ scrollRequest: { questionId } });
    },

    /** Returns the content to save, or reveals the first problem and returns undefined. */
    validateContent(): TemplateContent | undefined {
      const content = toTemplateContent(state.getState().draft);
      const problems = listFieldProblems(CONTENT_SCHEMA, content);
      if (problems.length === 0) return content;

      const questionIndexes = problems.map(({ field }) => QUESTION_INDEX_PATTERN.exec(field)?.[1]);
      const invalidIds = content.questions
        .filter((_, index) => questionIndexes.includes(String(index)))
        .map(({ id }) => id);
      const [expandedId = null] = invalidIds;
      const hasTemplateProblem = questionIndexes.includes(undefined);
      state.setState({
        invalidIds: new Set(invalidIds),
        expandedId,
        scrollRequest: { questionId: hasTemplateProblem ? null : expandedId },
      });
      return undefined;
    },
  };
}
