import type { ComponentProps, PropsWithChildren } from 'react';
import { DiscardGuard } from '@/components/discard-guard';
import { SaveError } from '@/components/error-states';
import { ActionBar } from '@/ui/action-bar';
import { Button, type ButtonProps } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { FormScrollView } from './form-scroll-view';
import type { PlanFormState } from './use-plan-form';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: PlanFormState;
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
  return (
    <Screen>
      <AppBar navigation="close" title={title} subtitle={subtitle} />
      <FormScrollView scrollRequest={form.scrollRequest}>{children}</FormScrollView>
      <ActionBar note={form.errors.size > 0 ? undefined : note}>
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
