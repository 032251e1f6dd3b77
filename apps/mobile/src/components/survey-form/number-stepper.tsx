import { formatTypedNumber, parseTypedNumber } from '@field-visit/domain';
import Diff from 'lucide-react-native/icons/diff';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { radii } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { typography } from '@/ui/typography';

// Removes the binary rounding error of a step such as 0.1 + 1.
const STEP_PRECISION = 6;

interface NumberStepperProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  min: number | null;
  max: number | null;
}

function StepButton({ icon, label, isDisabled, onPress }: ComponentProps<typeof IconButton>) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      fill="surface"
      pressedFill="border"
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon source={icon} size={24} />
    </Touchable>
  );
}

export function NumberStepper({ min, max, ...fieldProps }: NumberStepperProps) {
  const { t } = useTranslation();
  const { label, value, readOnly, onChangeText } = fieldProps;

  function stepBy(delta: number): void {
    const parsedNumber = parseTypedNumber(value);
    const steppedValue = 'value' in parsedNumber ? parsedNumber.value + delta : Math.max(0, delta);
    const clampedValue = Math.min(max ?? Infinity, Math.max(min ?? -Infinity, steppedValue));
    playHaptic('selection');
    onChangeText(formatTypedNumber(Number(clampedValue.toFixed(STEP_PRECISION))));
  }

  // The iOS decimal keypad has no minus key.
  const signButton = min !== null && min < 0 && (
    <IconButton
      icon={Diff}
      isDisabled={readOnly}
      label={t('survey.toggleSign')}
      onPress={() => onChangeText(value.startsWith('-') ? value.slice(1) : `-${value}`)}
    />
  );
  return (
    <Row gap="sm" align="stretch">
      <StepButton
        icon={Minus}
        isDisabled={readOnly}
        label={t('survey.decrease', { label })}
        onPress={() => stepBy(-1)}
      />
      <Column isFlexible>
        <TextField {...fieldProps} inputMode="decimal" suffix={signButton} style={styles.input} />
      </Column>
      <StepButton
        icon={Plus}
        isDisabled={readOnly}
        label={t('survey.increase', { label })}
        onPress={() => stepBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.4 },
  input: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
