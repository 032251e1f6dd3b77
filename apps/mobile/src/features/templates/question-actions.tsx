import { MAX_QUESTION_COUNT } from '@field-visit/domain';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/services/context';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { MenuSheet, type MenuAction } from '@/ui/menu-sheet';
import type { EditorStore } from './editor-store';
import { getQuestionTitle } from './question-summary';
import type { QuestionDraft } from './template-draft';
import { useMoveActions } from './use-move-actions';

interface QuestionActionsProps {
  editor: EditorStore;
  question: QuestionDraft;
  index: number;
}

/** The expanded question's menu and delete buttons, with their sheets. */
export function QuestionActions({ editor, question, index }: QuestionActionsProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const questions = useStore(editor.state, (state) => state.draft.questions);
  const moveActions = useMoveActions(editor, question.id, index);
  const number = index + 1;
  const title = getQuestionTitle(t, question);
  const dependentCount = questions.filter(
    ({ condition }) => condition?.questionId === question.id,
  ).length;
  const closeSheet = () => setOpenSheet(null);
  const deleteQuestion = () => editor.deleteQuestion(question.id);
  const isUnused = question.label === '' && dependentCount === 0;
  const duplicateAction: MenuAction = {
    label: t('templates.duplicate'),
    icon: Copy,
    onSelect: () => editor.insertQuestion({ ...question, id: createId() }, index + 1),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={t('templates.question.actions', { number })}
        onPress={() => setOpenSheet('menu')}
      />
      <IconButton
        icon={Trash}
        color="textSecondary"
        label={t('templates.question.delete', { number })}
        onPress={isUnused ? deleteQuestion : () => setOpenSheet('delete')}
      />
      <MenuSheet
        title={title}
        actions={
          questions.length < MAX_QUESTION_COUNT ? [...moveActions, duplicateAction] : moveActions
        }
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      />
      <BottomSheet isOpen={openSheet === 'delete'} onClose={closeSheet}>
        <SheetHeading
          icon={Trash}
          tone="danger"
          title={t('templates.question.deleteTitle', { label: title })}
          message={
            dependentCount > 0
              ? t('templates.condition.deleteMessage', { count: dependentCount })
              : t('templates.question.deleteMessage')
          }
        />
        <ButtonRow>
          <Button
            variant="destructive"
            label={t('templates.question.deleteConfirm')}
            onPress={deleteQuestion}
          />
          <Button label={t('templates.question.keep')} onPress={closeSheet} />
        </ButtonRow>
      </BottomSheet>
    </>
  );
}
