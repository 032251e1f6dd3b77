import { ApiError } from '@field-visit/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { ConnectionError } from '@/api/errors';
import { describeFailure } from '@/components/describe-failure';
import { SaveError } from '@/components/error-states';
import { useRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { PasswordField } from '@/ui/password-field';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { SignInHero } from './sign-in-hero';

/** Failures that are not about the credentials, so that the password is not blamed. */
function SignInProblem({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (error instanceof ApiError) return null;
  if (!(error instanceof ConnectionError)) return <SaveError error={error} />;
  const message = error.code === 'unreachable' ? undefined : describeFailure(t, error);
  return <Banner icon={CloudOff} title={t('signIn.offline')} message={message} />;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const passwordRef = useRef<TextInput>(null);
  const signIn = useAction(sessions.signIn);

  const isUsernameBlank = username.trim() === '';
  const refusal = signIn.error instanceof ApiError ? describeFailure(t, signIn.error) : undefined;

  function submitCredentials(): void {
    setHasSubmitted(true);
    if (!isUsernameBlank && password !== '') signIn.run(username, password);
  }

  return (
    <Screen hasBrandHeader>
      <ScreenScrollView bounces={false}>
        <SignInHero />
        <Column gap="lg" style={styles.form}>
          <SignInProblem error={signIn.error} />
          <TextField
            label={t('signIn.username')}
            value={username}
            onChangeText={setUsername}
            error={hasSubmitted && isUsernameBlank ? t('signIn.usernameRequired') : undefined}
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <PasswordField
            ref={passwordRef}
            label={t('signIn.password')}
            value={password}
            onChangeText={setPassword}
            error={hasSubmitted && password === '' ? t('signIn.passwordRequired') : refusal}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submitCredentials}
          />
          <Text variant="bodySmall" color="textSecondary">
            {t('signIn.help')}
          </Text>
        </Column>
      </ScreenScrollView>
      <ActionBar hasDivider={false}>
        <Button
          label={t(signIn.isRunning ? 'signIn.submitting' : 'signIn.submit')}
          isLoading={signIn.isRunning}
          onPress={submitCredentials}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { paddingTop: spacing.xxl } });
