import { isBlankAnswer, NOT_ON_SHELF, toDraftValue, type DraftValue } from '@field-visit/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '@/i18n/use-format';
import { FieldError } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { GUTTER, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import type { ProductRow } from './form-rows';
import { useField, type FormStore } from './form-store';
import { findPreviousValue, findValueChange } from './previous-values';
import { ProductNumberInput, ProductYesNoInput } from './product-inputs';
import { answerAndAdvance } from './product-navigation';
import { ProductSummary } from './product-summary';
import { describeProblem } from './question-texts';

// Below this width at normal text size, the input moves under the name.
const MIN_SUMMARY_WIDTH = 120;
// In a narrower window, the name needs the icon's space.
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

function StatusIcon({ value }: { value: DraftValue | undefined }) {
  if (isBlankAnswer(value)) return <Icon source={CircleDashed} color="borderStrong" />;
  if (value === NOT_ON_SHELF) return <Icon source={CircleSlash} color="textSecondary" />;
  return <Icon source={CircleCheck} color="success" />;
}

function UnusualPriceWarning() {
  const { t } = useTranslation();
  const message = t('survey.product.unusualPrice');
  useAnnouncement(message);
  return (
    <Row gap="md">
      <Icon source={TriangleAlert} color="warning" />
      <Text variant="label" color="warning" style={styles.warning}>
        {message}
      </Text>
    </Row>
  );
}

interface ProductFieldProps {
  form: FormStore;
  row: ProductRow;
  isReadOnly: boolean;
}

export const ProductField = memo(function ProductField(props: ProductFieldProps) {
  const { form, row, isReadOnly } = props;
  const { key: fieldKey, question } = row;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const formatters = useFormat();
  const { value, problem, inputRef } = useField(form, fieldKey);
  const isActive = useStore(form.state, (state) => state.activeFieldKey === fieldKey);
  const previousValue = useStore(form.state, (state) => findPreviousValue(state, row));

  // A half-typed price is not compared.
  const change = isActive ? undefined : findValueChange(row, value, previousValue);
  const acceptableValue =
    isBlankAnswer(value) && !isReadOnly ? toDraftValue(question, previousValue) : undefined;
  const inputProps = { ...props, value, isInvalid: problem !== undefined };

  return (
    <View style={[styles.row, isActive && { backgroundColor: colors.surface }]}>
      <Column gap="xs" style={[styles.content, { borderColor: colors.border }]}>
        <Row gap="sm" justify="flex-end" style={styles.controls}>
          <Row gap="md" style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
            {width >= MIN_WINDOW_WIDTH_FOR_ICON && <StatusIcon value={value} />}
            <ProductSummary
              row={row}
              isNotOnShelf={value === NOT_ON_SHELF}
              previousValue={previousValue}
              change={change}
              onAccept={
                acceptableValue === undefined
                  ? undefined
                  : () => answerAndAdvance(form, fieldKey, acceptableValue)
              }
            />
          </Row>
          {question.type === 'yesno' ? (
            <ProductYesNoInput {...inputProps} />
          ) : (
            <ProductNumberInput {...inputProps} isActive={isActive} inputRef={inputRef} />
          )}
        </Row>
        <FieldError message={problem && describeProblem(t, formatters, question, problem)} />
        {change?.isUnusualPrice && !isReadOnly && <UnusualPriceWarning />}
      </Column>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER },
  content: { paddingVertical: spacing.sm, borderBottomWidth: 1 },
  controls: { flexWrap: 'wrap' },
  summary: { flexGrow: 1, flexShrink: 1 },
  warning: { flex: 1 },
});
