import {
  findAnswer,
  listVisibleQuestions,
  parseDraft,
  type AnswerProblems,
  type Answers,
  type DraftContent,
  type DraftValue,
} from '@field-visit/domain';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore } from 'zustand';

export interface FormState extends DraftContent {
  /** The previous visit's answers. They are shown as hints and never prefilled. */
  previousAnswers: Answers;
  problems: AnswerProblems;
  searchText: string;
  /** The field being edited. It outlasts a blur, so that Next does not flicker the action bar. */
  activeFieldKey: string | null;
  /** The field that takes the focus as soon as its row is mounted. */
  pendingFocusKey: string | null;
  /** A new object each time that the list must scroll. */
  scrollRequest: { fieldKey: string; isAnimated: boolean } | null;
}

export type FormStore = ReturnType<typeof createFormStore>;

export function selectVisibleQuestions({ questions, values }: FormState) {
  return listVisibleQuestions(questions, values);
}

function omitProblems(problems: AnswerProblems, fieldKeys: (string | null)[]): AnswerProblems {
  return new Map([...problems].filter(([fieldKey]) => !fieldKeys.includes(fieldKey)));
}

/** Answers live outside React: a keystroke re-renders one row, and unmounting a row loses none. */
export function createFormStore(content: DraftContent) {
  const state = createStore<FormState>(() => ({
    ...content,
    previousAnswers: {},
    problems: new Map(),
    searchText: '',
    activeFieldKey: null,
    pendingFocusKey: null,
    scrollRequest: null,
  }));

  function focusField(fieldKey: string, { isAnimated }: { isAnimated: boolean }): void {
    state.setState({
      activeFieldKey: fieldKey,
      pendingFocusKey: fieldKey,
      scrollRequest: { fieldKey, isAnimated },
    });
  }

  /** Not animated, because the list would unmount a distant row on the way and lose its focus. */
  function jumpToField(fieldKey: string): void {
    state.setState({ searchText: '' });
    focusField(fieldKey, { isAnimated: false });
  }

  return {
    state,
    focusField,
    jumpToField,

    /** Scrolls to a field without focusing it. */
    revealField(fieldKey: string): void {
      state.setState({ searchText: '', scrollRequest: { fieldKey, isAnimated: false } });
    },

    /** An empty string clears the answer. */
    setValue(fieldKey: string, value: DraftValue): void {
      state.setState(({ values, problems }) => ({
        values: { ...values, [fieldKey]: value },
        problems: omitProblems(problems, [fieldKey]),
      }));
    },

    setMediaItems(mediaItems: DraftContent['mediaItems']): void {
      const questionIds = mediaItems.map((item) => item.questionId);
      state.setState(({ problems }) => ({
        mediaItems,
        problems: omitProblems(problems, questionIds),
      }));
    },

    setPreviousAnswers(previousAnswers: Answers): void {
      state.setState({ previousAnswers });
    },

    setSearchText(searchText: string): void {
      state.setState({ searchText });
    },

    setActiveField(activeFieldKey: string | null): void {
      state.setState({ activeFieldKey });
    },

    /** Returns the answers to submit, or shows the problems and returns undefined. */
    validateAnswers(): Answers | undefined {
      const { answers, problems } = parseDraft(state.getState());
      const [invalidFieldKey] = problems.keys();
      state.setState({ problems });
      if (invalidFieldKey === undefined) return answers;
      jumpToField(invalidFieldKey);
      return undefined;
    },
  };
}

/** Subscribes a row to its own field. The row passes `inputRef` to its text input, if any. */
export function useField(form: FormStore, fieldKey: string) {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    function takePendingFocus(): void {
      if (form.state.getState().pendingFocusKey !== fieldKey) return;
      form.state.setState({ pendingFocusKey: null });
      inputRef.current?.focus();
    }
    takePendingFocus();
    return form.state.subscribe(takePendingFocus);
  }, [form, fieldKey]);

  return {
    inputRef,
    value: useStore(form.state, ({ values }) => findAnswer(values, fieldKey)),
    problem: useStore(form.state, ({ problems }) => problems.get(fieldKey)),
  };
}
