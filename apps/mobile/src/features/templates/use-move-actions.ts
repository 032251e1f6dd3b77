import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import type { EditorStore } from './editor-store';

/** The moves that are possible from `index`, for the question's menu and for screen readers. */
export function useMoveActions(editor: EditorStore, questionId: string, index: number) {
  const { t } = useTranslation();
  const total = useStore(editor.state, (state) => state.draft.questions.length);
  const moves = [
    { name: 'moveUp', icon: ArrowUp, targetIndex: index - 1 },
    { name: 'moveDown', icon: ArrowDown, targetIndex: index + 1 },
    { name: 'moveToTop', icon: ArrowUpToLine, targetIndex: 0 },
    { name: 'moveToBottom', icon: ArrowDownToLine, targetIndex: total - 1 },
  ] as const;

  return moves
    .filter(({ targetIndex }) => targetIndex !== index && targetIndex >= 0 && targetIndex < total)
    .map(({ name, icon, targetIndex }) => ({
      name,
      icon,
      label: t(`templates.question.${name}`),
      onSelect: () => {
        editor.moveQuestion(questionId, targetIndex);
        editor.scrollToQuestion(questionId);
        AccessibilityInfo.announceForAccessibility(
          t('templates.question.moved', { number: targetIndex + 1, total }),
        );
      },
    }));
}
