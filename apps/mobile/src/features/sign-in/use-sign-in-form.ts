import { ApiError } from '@field-visit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describePasswordFailure } from '@/components/describe-password-failure';
import { useRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import type { ButtonProps } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import type { TextFieldProps } from '@/ui/text-field';

/** The password field and the button that sign `username` in. */
export function useSignInForm(username: string) {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { run: signIn, isRunning, error } = useAction(sessions.signIn);
  const isUsernameBlank = username.trim() === '';
  const refusal = error instanceof ApiError ? describePasswordFailure(t, error) : undefined;

  function submitCredentials(): void {
    setHasSubmitted(true);
    if (isUsernameBlank || password === '') playHaptic('error');
    else signIn(username, password);
  }

  const passwordProps: TextFieldProps = {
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
  const usernameError = hasSubmitted && isUsernameBlank ? t('signIn.usernameRequired') : undefined;
  return { error, usernameError, passwordProps, buttonProps };
}
