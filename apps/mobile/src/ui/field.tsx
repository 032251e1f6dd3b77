import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

const FIELD_HEIGHT = 52;

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Column style={styles.errorIcon}>
        <Icon source={CircleAlert} size={16} color="danger" />
      </Column>
      <Text variant="label" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </Row>
  );
}

export interface FieldProps {
  label: string;
  /** For a control whose label is already on screen. Screen readers still hear `label`. */
  isLabelHidden?: boolean;
  error?: string;
}

/** A control with its label above and its error below. */
export function Field({ label, isLabelHidden, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
    </Column>
  );
}

/** The outlined box of an input. The padding absorbs the thicker outline, so nothing shifts. */
export function useFieldBoxStyle(state: { isFocused?: boolean; isInvalid: boolean }): ViewStyle {
  const { colors } = useTheme();
  const borderWidth = state.isFocused || state.isInvalid ? 2 : 1;
  const validColor = state.isFocused ? colors.selected : colors.borderStrong;
  return {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - borderWidth,
    borderWidth,
    borderRadius: radii.control,
    borderColor: state.isInvalid ? colors.danger : validColor,
    backgroundColor: colors.background,
  };
}

const styles = StyleSheet.create({ errorIcon: { paddingTop: 2 }, errorText: { flex: 1 } });
