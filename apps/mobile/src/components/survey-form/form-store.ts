import {
  findAnswer,
  parseDraft,
  type AnswerProblems,
  type Answers,
  type DraftContent,
  type DraftValue,
} from '@field-visit/domain';
import { createStore, useStore } from 'zustand';

interface FormState extends DraftContent {
  problems: AnswerProblems;
  /** A new object after each refused submit, naming the question to scroll to. */
  focusRequest: { questionId: string } | null;
}

export type FormStore = ReturnType<typeof createFormStore>;

function withoutProblems(problems: AnswerProblems, questionIds: (string | null)[]): AnswerProblems {
  return new Map([...problems].filter(([questionId]) => !questionIds.includes(questionId)));
}

/** A survey's answers live outside React, so that a keystroke re-renders only its question. */
export function createFormStore(content: DraftContent) {
  const state = createStore<FormState>(() => ({
    ...content,
    problems: new Map(),
    focusRequest: null,
  }));

  return {
    state,

    /** An empty string clears the answer. */
    setValue(questionId: string, value: DraftValue): void {
      state.setState(({ values, problems }) => ({
        values: { ...values, [questionId]: value },
        problems: withoutProblems(problems, [questionId]),
      }));
    },

    setMediaItems(mediaItems: DraftContent['mediaItems']): void {
      const questionIds = mediaItems.map((item) => item.questionId);
      state.setState(({ problems }) => ({
        mediaItems,
        problems: withoutProblems(problems, questionIds),
      }));
    },

    /** Returns the answers to submit, or shows the problems and returns undefined. */
    validateAnswers(): Answers | undefined {
      const { answers, problems } = parseDraft(state.getState());
      const [questionId] = problems.keys();
      state.setState({ problems, focusRequest: questionId === undefined ? null : { questionId } });
      return questionId === undefined ? answers : undefined;
    },
  };
}

export function useQuestionState(form: FormStore, questionId: string) {
  return {
    value: useStore(form.state, ({ values }) => findAnswer(values, questionId)),
    problem: useStore(form.state, ({ problems }) => problems.get(questionId)),
  };
}
