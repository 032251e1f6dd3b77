import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { EmptyState } from '@/ui/empty-state';
import { ScreenScrollView } from '@/ui/screen';
import { useTheme } from '@/ui/theme';
import { GUTTER, MAP_SHADOW, radii, spacing } from '@/ui/tokens';
import { GripIcon } from './drag-handle';
import type { EditorStore } from './editor-store';
import { QuestionItem } from './question-item';
import { QuestionSummary } from './question-summary';
import type { QuestionDraft } from './template-draft';
import { TemplateFields } from './template-fields';
import { QUESTION_ROW_HEIGHT, useQuestionDrag, type QuestionListRef } from './use-question-drag';

const NO_QUESTIONS: QuestionDraft[] = [];

function renderScrollView(props: ScrollViewProps) {
  return <ScreenScrollView {...props} contentContainerStyle={styles.content} />;
}

/** The editor's scrolling body. Only the rows on screen are mounted. */
export function QuestionList({ editor }: { editor: EditorStore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<QuestionListRef>(null);
  const questions = useStore(editor.state, (state) => state.draft.questions);
  const isWeb = useStore(editor.state, (state) => state.draft.kind === 'web');
  const scrollRequest = useStore(editor.state, (state) => state.scrollRequest);
  const { dragHandlers, draggedQuestion, draggedRowY } = useQuestionDrag(editor, listRef);
  const draggedId = draggedQuestion?.id;
  const draggedRowStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: draggedRowY.get() }],
  }));

  useEffect(() => {
    if (!scrollRequest) return;
    const { questionId } = scrollRequest;
    if (questionId === null) return listRef.current?.scrollToTop({ animated: true });
    void listRef.current?.scrollToIndex({
      index: editor.getQuestionIndex(questionId),
      viewOffset: -QUESTION_ROW_HEIGHT,
      animated: true,
    });
  }, [editor, scrollRequest]);

  const header = useMemo(() => <TemplateFields editor={editor} />, [editor]);
  const renderItem: ListRenderItem<QuestionDraft> = useCallback(
    ({ item }) => (
      <QuestionItem
        editor={editor}
        question={item}
        isDragged={item.id === draggedId}
        dragHandlers={dragHandlers}
      />
    ),
    [editor, draggedId, dragHandlers],
  );

  return (
    <GestureHandlerRootView style={styles.container}>
      <FlashList
        ref={listRef}
        data={isWeb ? NO_QUESTIONS : questions}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isWeb ? null : (
            <View style={styles.emptyState}>
              <EmptyState
                icon={ListPlus}
                title={t('templates.noQuestionsTitle')}
                message={t('templates.noQuestionsMessage')}
              />
            </View>
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {draggedQuestion && (
        <Animated.View
          aria-hidden
          style={[styles.draggedRow, { backgroundColor: colors.surfaceRaised }, draggedRowStyle]}
        >
          <GripIcon />
          <QuestionSummary question={draggedQuestion} />
        </Animated.View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  // The expanded question reaches into the gutters, so each row sets its own margins.
  content: { paddingHorizontal: 0 },
  emptyState: { paddingHorizontal: GUTTER },
  draggedRow: {
    position: 'absolute',
    top: 0,
    left: spacing.xs,
    right: spacing.xs,
    minHeight: QUESTION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.button,
    boxShadow: MAP_SHADOW,
    pointerEvents: 'none',
  },
});
