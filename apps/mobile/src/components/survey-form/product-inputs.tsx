import { NOT_ON_SHELF, type DraftValue } from '@field-visit/domain';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { useSession } from '@/data/contexts';
import { getCurrencySymbol, useFormat } from '@/i18n/use-format';
import { useFieldBoxStyle } from '@/ui/field';
import { playHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { BareInput } from '@/ui/text-field';
import { useTheme } from '@/ui/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { typography } from '@/ui/typography';
import type { ProductRow } from './form-rows';
import type { FormStore } from './form-store';
import { focusNextRow } from './product-navigation';

const INPUT_WIDTH = 112;

interface ProductInputProps {
  form: FormStore;
  row: ProductRow;
  value: DraftValue | undefined;
  isInvalid: boolean;
  isReadOnly: boolean;
}

function useInputLabel({ question, product }: ProductRow): string {
  const { t } = useTranslation();
  return t('survey.product.inputLabel', { label: question.label, name: product.name });
}

export function ProductNumberInput(
  props: ProductInputProps & { isActive: boolean; inputRef: Ref<TextInput> },
) {
  const { form, row, value, isInvalid, isReadOnly, isActive, inputRef } = props;
  const { key: fieldKey, question } = row;
  const { currency } = useSession();
  const { formatNumberInput } = useFormat();
  const { fontScale } = useWindowDimensions();
  const label = useInputLabel(row);
  const boxStyle = useFieldBoxStyle({ isFocused: isActive, isInvalid });
  const isNotOnShelf = value === NOT_ON_SHELF;
  const allowsNegative = question.type === 'number' && (question.min ?? 0) < 0;
  const activate = isReadOnly ? undefined : () => form.setActiveField(fieldKey);

  return (
    <View style={[boxStyle, styles.box, { width: INPUT_WIDTH * fontScale }]}>
      {question.type === 'price' && !isNotOnShelf && (
        <Text color="textSecondary" aria-hidden>
          {getCurrencySymbol(currency)}
        </Text>
      )}
      <BareInput
        ref={inputRef}
        aria-label={label}
        readOnly={isReadOnly}
        value={typeof value === 'string' && !isNotOnShelf ? formatNumberInput(value) : ''}
        placeholder={isNotOnShelf ? '—' : undefined}
        // The iOS decimal keypad has no minus key.
        inputMode={allowsNegative ? 'text' : 'decimal'}
        // On iOS, a return key type would add a second toolbar under the action bar's Next.
        returnKeyType={Platform.OS === 'ios' ? undefined : 'next'}
        submitBehavior="submit"
        selectTextOnFocus
        onFocus={activate}
        // Android keeps the focus when Back closes the keyboard, so a tap fires no `onFocus`.
        onPress={activate}
        onChangeText={(text) => form.setValue(fieldKey, text)}
        onSubmitEditing={() => focusNextRow(form, fieldKey)}
        style={styles.input}
      />
    </View>
  );
}

export function ProductYesNoInput({ form, row, value, isInvalid, isReadOnly }: ProductInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = useInputLabel(row);
  const options = [
    { value: true, label: t('survey.yes') },
    { value: false, label: t('survey.no') },
    { value: NOT_ON_SHELF, label: t('survey.product.notOnShelf'), icon: CircleSlash },
  ];

  function selectValue(selected: DraftValue): void {
    playHaptic('selection');
    // Selecting an optional answer again clears it.
    form.setValue(row.key, selected === value && !row.question.required ? '' : selected);
  }

  return (
    <Row gap="xs" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? 'onSelected' : 'text';
        const idleBorderColor = isInvalid ? colors.danger : colors.borderStrong;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isReadOnly}
            fill={isSelected ? 'selected' : 'background'}
            onPress={() => selectValue(option.value)}
            style={[styles.option, { borderColor: isSelected ? colors.selected : idleBorderColor }]}
          >
            {option.icon ? (
              <Icon source={option.icon} color={contentColor} />
            ) : (
              <Text variant="label" color={contentColor}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: MIN_TARGET_SIZE, gap: 0 },
  input: {
    minHeight: MIN_TARGET_SIZE - spacing.xs,
    fontFamily: typography.subheading.fontFamily,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  option: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
