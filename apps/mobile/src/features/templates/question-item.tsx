import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Divider } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { DragHandle } from './drag-handle';
import type { EditorStore } from './editor-store';
import { QuestionActions } from './question-actions';
import { QuestionFields } from './question-fields';
import { describeQuestion, getQuestionTitle, QuestionSummary } from './question-summary';
import type { QuestionDraft } from './template-draft';
import { QUESTION_ROW_HEIGHT, type DragHandlers } from './use-question-drag';
import { useQuestionErrors } from './use-question-errors';

interface QuestionItemProps {
  editor: EditorStore;
  question: QuestionDraft;
  isDragged: boolean;
  dragHandlers: DragHandlers;
}

/** One section of the accordion. */
export function QuestionItem({ editor, question, isDragged, dragHandlers }: QuestionItemProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // FlashList does not re-render a row whose index alone has changed.
  const index = useStore(editor.state, () => editor.getQuestionIndex(question.id));
  const errors = useQuestionErrors(editor, question);
  const isExpanded = useStore(editor.state, (state) => state.expandedId === question.id);
  const isAfterExpanded = useStore(
    editor.state,
    (state) => state.expandedId === state.draft.questions[index - 1]?.id,
  );
  const number = index + 1;
  const toggleExpanded = () => editor.toggleExpanded(question.id);
  const fieldError = errors.size > 0 ? t('templates.question.needsFix') : undefined;
  const error = errors.get('condition') ?? fieldError;

  return (
    <View
      style={[
        styles.item,
        (isExpanded || isDragged) && { backgroundColor: colors.surface },
        isDragged && styles.dragged,
      ]}
    >
      {index > 0 && !isExpanded && !isAfterExpanded && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <Row style={styles.header}>
        <DragHandle
          editor={editor}
          questionId={question.id}
          index={index}
          dragHandlers={dragHandlers}
        />
        {isExpanded ? (
          <>
            <Text variant="bodyStrong" role="heading" style={styles.number}>
              {t('templates.question.number', { number })}
            </Text>
            <QuestionActions key={question.id} editor={editor} question={question} index={index} />
            <IconButton
              icon={ChevronUp}
              color="textSecondary"
              label={t('templates.question.collapse', { number })}
              onPress={toggleExpanded}
            />
          </>
        ) : (
          <Touchable
            aria-label={`${getQuestionTitle(t, question)}, ${error ?? describeQuestion(t, question)}`}
            aria-expanded={false}
            onPress={toggleExpanded}
            style={styles.summary}
          >
            <QuestionSummary question={question} error={error} />
            <Icon source={ChevronDown} color="textSecondary" />
          </Touchable>
        )}
      </Row>
      {/* The key resets the inputs when the list recycles this row for another question. */}
      {isExpanded && (
        <QuestionFields key={question.id} editor={editor} question={question} errors={errors} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.sm, borderRadius: radii.card },
  dragged: { opacity: 0.35 },
  divider: { marginHorizontal: GUTTER - spacing.sm },
  header: { marginLeft: -spacing.xs },
  number: { flex: 1 },
  summary: {
    flex: 1,
    minHeight: QUESTION_ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
});
