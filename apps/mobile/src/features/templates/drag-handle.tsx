import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/ui/icon';
import { MIN_TARGET_SIZE } from '@/ui/tokens';
import type { EditorStore } from './editor-store';
import { useMoveActions } from './use-move-actions';
import type { DragHandlers } from './use-question-drag';

// Below the scroll view's own threshold, so that the handle wins a vertical drag.
const ACTIVATION_DISTANCE = 2;

export function GripIcon() {
  return (
    <View style={styles.grip}>
      <Icon source={GripVertical} color="borderStrong" />
    </View>
  );
}

interface DragHandleProps {
  editor: EditorStore;
  questionId: string;
  index: number;
  dragHandlers: DragHandlers;
}

/** A screen reader cannot drag, so it is offered the moves as actions. */
export function DragHandle({ editor, questionId, index, dragHandlers }: DragHandleProps) {
  const { t } = useTranslation();
  const moveActions = useMoveActions(editor, questionId, index);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => dragHandlers.onStart(questionId))
        .onUpdate(({ translationY }) => dragHandlers.onMove(translationY))
        .onFinalize(() => dragHandlers.onEnd()),
    [dragHandlers, questionId],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        aria-label={t('templates.question.reorder', { number: index + 1 })}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
        }
      >
        <GripIcon />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
