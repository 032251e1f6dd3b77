import { listDraftFields } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SegmentedProgress, type SegmentState } from '@/ui/progress';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, spacing } from '@/ui/tokens';
import type { FormStore } from './form-store';

export function FormProgress({ form }: { form: FormStore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segments = useStore(
    form.state,
    useShallow((state) =>
      listDraftFields(state).map(({ key, isAnswered }): SegmentState => {
        if (state.problems.has(key)) return 'invalid';
        return isAnswered ? 'done' : 'pending';
      }),
    ),
  );
  const answeredCount = segments.filter((state) => state === 'done').length;
  return (
    <Row gap="md" style={[styles.progress, { borderColor: colors.border }]}>
      <Text variant="label" isTabular>
        {t('survey.answeredCount', { answeredCount, questionCount: segments.length })}
      </Text>
      <SegmentedProgress segments={segments} />
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
  },
});
