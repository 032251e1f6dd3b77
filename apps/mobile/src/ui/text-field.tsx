import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, spacing } from './tokens';
import { typography } from './typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` with no box of its own. */
export function BareInput({ style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
    />
  );
}

export interface TextFieldProps extends InputProps, FieldProps {
  /** For a field whose error is shown elsewhere. */
  isInvalid?: boolean;
  prefix?: string;
  /** A unit as text, or an `IconButton`. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = error !== undefined,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, isInvalid });
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error}>
      <View style={boxStyle}>
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <BareInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {typeof suffix === 'string' ? (
          <Text variant="bodySmall" color="textSecondary">
            {suffix}
          </Text>
        ) : (
          suffix && <View style={styles.suffixButton}>{suffix}</View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves a single line of text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffixButton: { marginRight: -spacing.md },
});
