import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EmptyState } from '@/ui/empty-state';
import { ScreenScrollView } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import type { PhotoHandlers } from './answer-input';
import { FormProgress } from './form-progress';
import { listFormRows, type FormRow } from './form-rows';
import { selectVisibleQuestions, type FormStore } from './form-store';
import { ProductField } from './product-field';
import { ProductSearch } from './product-search';
import { QuestionField, QuestionHeading } from './question-field';

// Keeps the row above in view, because its warning appears only once the focus has left it.
const SCROLL_VIEW_OFFSET = -96;
const NO_SCROLL_ANCHORING = { disabled: true };

interface SurveyFormProps {
  form: FormStore;
  /** Must keep its identity between renders, or every question re-renders. */
  photoHandlers: PhotoHandlers;
  isReadOnly?: boolean;
}

function useListScrolling(form: FormStore, rows: FormRow[]) {
  const listRef = useRef<FlashListRef<FormRow>>(null);
  const searchText = useStore(form.state, (state) => state.searchText);
  const scrollRequest = useStore(form.state, (state) => state.scrollRequest);

  useEffect(() => {
    if (searchText !== '') listRef.current?.scrollToTop();
  }, [searchText]);

  const scrollToField = useEffectEvent((fieldKey: string, animated: boolean) => {
    const index = rows.findIndex((row) => row.key === fieldKey);
    void listRef.current?.scrollToIndex({ index, animated, viewOffset: SCROLL_VIEW_OFFSET });
  });
  useEffect(() => {
    if (scrollRequest) scrollToField(scrollRequest.fieldKey, scrollRequest.isAnimated);
  }, [scrollRequest]);

  return listRef;
}

/** The progress line and the scrolling questions. The screen adds its header and action bar. */
export const SurveyForm = memo(function SurveyForm({
  form,
  photoHandlers,
  isReadOnly = false,
}: SurveyFormProps) {
  const { t } = useTranslation();
  const questions = useStore(form.state, useShallow(selectVisibleQuestions));
  const searchText = useStore(form.state, (state) => state.searchText);
  const rows = useMemo(() => listFormRows(questions, searchText), [questions, searchText]);
  const productCount = useMemo(
    () => new Set(questions.flatMap(({ products }) => products?.map(({ id }) => id) ?? [])).size,
    [questions],
  );
  const listRef = useListScrolling(form, rows);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => form.setActiveField(null));
    return () => subscription.remove();
  }, [form]);

  // The keys prevent recycling, which would hand a focused input to another product.
  const renderRow = useCallback(
    ({ item: row }: { item: FormRow }) => {
      if (row.kind === 'product') {
        return <ProductField key={row.key} form={form} row={row} isReadOnly={isReadOnly} />;
      }
      const { key, kind, ...headingProps } = row;
      if (kind === 'heading') return <QuestionHeading {...headingProps} />;
      return (
        <QuestionField
          key={key}
          {...headingProps}
          form={form}
          isReadOnly={isReadOnly}
          photoHandlers={photoHandlers}
        />
      );
    },
    [form, isReadOnly, photoHandlers],
  );

  return (
    <>
      <FormProgress form={form} />
      {productCount > 0 && <ProductSearch form={form} productCount={productCount} />}
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderScrollComponent={ScreenScrollView}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          searchText === '' ? null : (
            <EmptyState icon={SearchX} title={t('survey.product.noMatches')} />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({ content: { paddingHorizontal: 0, paddingBottom: spacing.xl } });
