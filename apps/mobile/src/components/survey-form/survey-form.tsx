import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { ScreenScrollView } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import type { PhotoHandlers } from './answer-input';
import { FormProgress } from './form-progress';
import type { FormStore } from './form-store';
import { QuestionField } from './question-field';

interface SurveyFormProps {
  form: FormStore;
  /** Must keep its identity between renders, or every question re-renders. */
  photoHandlers: PhotoHandlers;
  isReadOnly?: boolean;
}

/** The progress line and the scrolling questions. The screen adds its header and action bar. */
export function SurveyForm({ form, photoHandlers, isReadOnly = false }: SurveyFormProps) {
  const questions = useStore(form.state, (state) => state.questions);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollTo = useCallback((offsetY: number) => {
    scrollViewRef.current?.scrollTo({ y: offsetY - spacing.xl });
  }, []);

  return (
    <>
      <FormProgress form={form} />
      <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.questions}>
        {questions.map((question, index) => (
          <QuestionField
            key={question.id}
            form={form}
            question={question}
            number={index + 1}
            isReadOnly={isReadOnly}
            photoHandlers={photoHandlers}
            scrollTo={scrollTo}
          />
        ))}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({ questions: { gap: spacing.xl, paddingTop: spacing.xl } });
