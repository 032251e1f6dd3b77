import { ApiError } from '@field-visit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describePasswordFailure } from '@/components/describe-password-failure';
import { useRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import type { ButtonProps } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import type { TextFieldProps } from '@/ui/text-field';
import { useInputOrder } from '@/ui/use-input-order';

const FIELD_NAMES = ['username', 'password'] as const;

/** The props of the fields and the button that sign `username` in. */
export function useSignInForm(username: string) {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { run: signIn, isRunning, error } = useAction(sessions.signIn);
  const { focusInput, getOrderProps } = useInputOrder(FIELD_NAMES);
  const isUsernameBlank = username.trim() === '';
  const refusal = error instanceof ApiError ? describePasswordFailure(t, error) : undefined;

  function submitCredentials(): void {
    setHasSubmitted(true);
    if (isUsernameBlank || password === '') {
      playHaptic('error');
      focusInput(isUsernameBlank ? 'username' : 'password');
      return;
    }
    signIn(username, password);
  }

  const usernameProps: TextFieldProps = {
    ...getOrderProps('username'),
    label: t('signIn.username'),
    value: username,
    error: hasSubmitted && isUsernameBlank ? t('signIn.usernameRequired') : undefined,
    autoCapitalize: 'none',
    autoComplete: 'username',
    autoCorrect: false,
  };
  const passwordProps: TextFieldProps = {
    ...getOrderProps('password'),
    label: t('signIn.password'),
    value: password,
    onChangeText: setPassword,
    error: hasSubmitted && password === '' ? t('signIn.passwordRequired') : refusal,
    autoComplete: 'current-password',
    returnKeyType: 'go',
    onSubmitEditing: submitCredentials,
  };
  const buttonProps: ButtonProps = {
    label: t(isRunning ? 'signIn.submitting' : 'signIn.submit'),
    isLoading: isRunning,
    onPress: submitCredentials,
  };
  return { error, usernameProps, passwordProps, buttonProps };
}
