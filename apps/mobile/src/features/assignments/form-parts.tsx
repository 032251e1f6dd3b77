import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardGuard } from '@/components/discard-guard';
import { SaveError } from '@/components/error-states';
import { ActionBar } from '@/ui/action-bar';
import { Button, type ButtonProps } from '@/ui/button';
import { FieldError } from '@/ui/field';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { normalizeTimeText } from './time-text';
import type { PlanForm } from './use-plan-form';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: PlanForm<unknown>;
  note: ComponentProps<typeof ActionBar>['note'];
  button: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>;
  /** See `DiscardGuard`. */
  onFinished?: () => void;
}

export function FormScreen({
  title,
  subtitle,
  form,
  note,
  button,
  onFinished,
  children,
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation();
  const hasErrors = form.errors.size > 0;
  return (
    <Screen>
      <AppBar navigation="close" title={title} subtitle={subtitle} />
      <ScreenScrollView contentContainerStyle={styles.form}>{children}</ScreenScrollView>
      <ActionBar note={hasErrors ? undefined : note}>
        <FieldError message={hasErrors ? t('assignments.formError') : undefined} />
        <SaveError error={form.saveError} />
        <Button {...button} isLoading={form.isSaving} />
      </ActionBar>
      <DiscardGuard
        hasChanges={form.hasChanges}
        isFinished={form.isSaved}
        onFinished={onFinished}
      />
    </Screen>
  );
}

interface TimeFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function TimeField(props: TimeFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      placeholder={t('assignments.timePlaceholder')}
      inputMode="numeric"
      maxLength={'HH:mm'.length}
      selectTextOnFocus
      onBlur={() => props.onChangeText(normalizeTimeText(props.value) ?? '')}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingTop: spacing.xs },
});
