import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet, SheetHeading } from './bottom-sheet';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Icon, type IconSource } from './icon';
import { RadioList, type OptionsProps } from './option-group';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconSource;
  trailingIcon?: IconSource;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  valueLabel,
  placeholder,
  icon,
  trailingIcon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const boxStyle = useFieldBoxStyle({ isInvalid: fieldProps.error !== undefined });
  const text = valueLabel ?? placeholder ?? '';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={onPress}
        pressedFill="surface"
        style={boxStyle}
      >
        {icon && <Icon source={icon} />}
        <Text color={valueLabel ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.value}>
          {text}
        </Text>
        <Icon source={trailingIcon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

interface OptionSheetProps<Value> extends OptionsProps<Value> {
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet of options that closes on selection. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  onSelect,
  ...props
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetHeading title={props.label} />
      <RadioList
        {...props}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </BottomSheet>
  );
}

export function Select<Value>({
  error,
  placeholder,
  ...props
}: OptionsProps<Value> & Pick<PickerFieldProps, 'error' | 'placeholder'>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <PickerField
        label={props.label}
        error={error}
        placeholder={placeholder}
        valueLabel={selectedOption?.label}
        icon={selectedOption?.icon}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
