import { ApiError, passwordRequestSchema } from '@field-visit/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describePasswordFailure } from '@/components/describe-password-failure';
import { listFormErrors } from '@/components/form-errors';
import { changePassword } from '@/data/actions/passwords';
import { useRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { playHaptic } from '@/ui/haptics';
import type { TextFieldProps } from '@/ui/text-field';
import { useInputOrder } from '@/ui/use-input-order';

const FIELD_NAMES = ['currentPassword', 'newPassword', 'repeatedPassword'] as const;
const EMPTY_VALUES = { currentPassword: '', newPassword: '', repeatedPassword: '' };

type FieldName = (typeof FIELD_NAMES)[number];

export type PasswordForm = ReturnType<typeof usePasswordForm>;

/** `choose` follows a sign-in with a code, and asks for no current password. */
export function usePasswordForm(userId: string, purpose: 'choose' | 'change') {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [values, setValues] = useState(EMPTY_VALUES);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { focusInput, getOrderProps } = useInputOrder(FIELD_NAMES);
  const { newPassword, repeatedPassword } = values;
  const currentPassword = purpose === 'change' ? values.currentPassword : undefined;
  const save = useAction(async () => {
    await changePassword(runtime, userId, { currentPassword, newPassword });
    playHaptic('success');
    setIsSaved(true);
  });

  const errors = listFormErrors(t, passwordRequestSchema, { currentPassword, newPassword });
  if (currentPassword === '') errors.set('currentPassword', t('validation.required'));
  if (repeatedPassword !== newPassword) errors.set('repeatedPassword', t('password.mismatch'));

  function findRefusal(name: FieldName): string | undefined {
    const { error } = save;
    if (!(error instanceof ApiError)) return undefined;
    if (purpose === 'choose' && error.code === 'incorrect_password') {
      // An earlier request set a different password, and its response was lost.
      return name === 'newPassword' ? t('password.alreadyChosen') : undefined;
    }
    const defaultField = purpose === 'choose' ? 'newPassword' : 'currentPassword';
    const field = error.details?.field ?? defaultField;
    return field === name ? describePasswordFailure(t, error) : undefined;
  }

  function getFieldProps(name: FieldName): TextFieldProps {
    return {
      ...getOrderProps(name),
      label: t(`password.${name}`),
      value: values[name],
      onChangeText: (text) => setValues((previousValues) => ({ ...previousValues, [name]: text })),
      error: (hasSubmitted ? errors.get(name) : undefined) ?? findRefusal(name),
    };
  }

  /** The scroll view follows the focus. */
  function focusInvalidField(name: FieldName): void {
    playHaptic('error');
    focusInput(name);
  }

  const refusedName = FIELD_NAMES.find((name) => findRefusal(name) !== undefined);
  const handleRefusal = useEffectEvent(focusInvalidField);
  useEffect(() => {
    if (refusedName) handleRefusal(refusedName);
  }, [refusedName]);

  function submitForm(): void {
    setHasSubmitted(true);
    const invalidName = FIELD_NAMES.find((name) => errors.has(name));
    if (invalidName) focusInvalidField(invalidName);
    else save.run();
  }

  return {
    purpose,
    getFieldProps,
    submit: submitForm,
    isSaving: save.isRunning,
    isSaved,
    /** A failure that belongs to no field. */
    requestError: save.error instanceof ApiError ? null : save.error,
  };
}
