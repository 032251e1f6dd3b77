import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { playHaptic } from '@/ui/haptics';
import type { EditorStore } from './editor-store';
import type { QuestionDraft } from './template-draft';

export const QUESTION_ROW_HEIGHT = 60;

const TICK_INTERVAL_MS = 32;
const AUTO_SCROLL_MARGIN = 56;
/** The distance scrolled per tick, as a share of how far the row is inside the margin. */
const AUTO_SCROLL_RATE = 0.4;

export type QuestionListRef = FlashListRef<QuestionDraft>;

export interface DragHandlers {
  onStart: (questionId: string) => void;
  onMove: (translationY: number) => void;
  onEnd: () => void;
}

/** Relative to the top of the list's viewport. */
function findRowBounds(list: QuestionListRef, index: number) {
  const layout = list.getLayout(index);
  const offset = list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return layout && { top: layout.y + offset, middle: layout.y + offset + layout.height / 2 };
}

function scrollNearEdge(list: QuestionListRef, pointerY: number): void {
  const topOverlap = Math.max(0, AUTO_SCROLL_MARGIN - pointerY);
  const bottomOverlap = Math.max(0, pointerY - list.getWindowSize().height + AUTO_SCROLL_MARGIN);
  if (topOverlap === bottomOverlap) return;
  const distance = (bottomOverlap - topOverlap) * AUTO_SCROLL_RATE;
  const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + distance);
  list.scrollToOffset({ offset, animated: false });
}

/**
 * Moves the dragged question through the list as the finger passes its neighbours. Its row thus
 * stays on screen, so the list never recycles the view that owns the gesture.
 */
export function useQuestionDrag(editor: EditorStore, listRef: RefObject<QuestionListRef | null>) {
  const questions = useStore(editor.state, (state) => state.draft.questions);
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const startY = useSharedValue(0);
  const draggedRowY = useSharedValue(0);

  const dragHandlers = useMemo(
    (): DragHandlers => ({
      onStart(questionId) {
        const index = editor.getQuestionIndex(questionId);
        const bounds = listRef.current && findRowBounds(listRef.current, index);
        if (!bounds) return;
        Keyboard.dismiss();
        playHaptic('impact');
        startY.set(bounds.top);
        draggedRowY.set(bounds.top);
        setDraggedId(questionId);
      },
      onMove: (translationY) => draggedRowY.set(startY.get() + translationY),
      onEnd: () => setDraggedId(null),
    }),
    [editor, listRef, startY, draggedRowY],
  );

  const followPointer = useEffectEvent((questionId: string) => {
    const list = listRef.current;
    if (!list) return;
    const pointerY = draggedRowY.get() + QUESTION_ROW_HEIGHT / 2;
    scrollNearEdge(list, pointerY);
    const visibleY = Math.min(Math.max(pointerY, 0), list.getWindowSize().height);
    const targetIndex = questions.filter(
      ({ id }, index) =>
        id !== questionId && (findRowBounds(list, index)?.middle ?? Infinity) < visibleY,
    ).length;
    if (questions[targetIndex]?.id === questionId) return;
    playHaptic('selection');
    editor.moveQuestion(questionId, targetIndex);
  });

  useEffect(() => {
    if (draggedId === null) return;
    const timer = setInterval(() => followPointer(draggedId), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedId]);

  const draggedQuestion = questions.find(({ id }) => id === draggedId);
  return { dragHandlers, draggedQuestion, draggedRowY };
}
