import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { PasswordField } from '@/ui/password-field';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { useOverflow } from '@/ui/use-overflow';
import { SignInHero } from './sign-in-hero';
import { SignInProblem } from './sign-in-problem';
import { useSignInForm } from './use-sign-in-form';

export function SignInScreen() {
  const { t } = useTranslation();
  const [username, setUsername] = useState('');
  const { isOverflowing, overflowProps } = useOverflow();
  const form = useSignInForm(username);

  return (
    <Screen hasBrandHeader>
      <ScreenScrollView {...overflowProps} bounces={false} contentContainerStyle={styles.content}>
        <SignInHero />
        <Column gap="lg" style={styles.form}>
          <SignInProblem error={form.error} offlineTitle={t('signIn.offline')} />
          <TextField {...form.usernameProps} onChangeText={setUsername} />
          <PasswordField {...form.passwordProps} />
          <Text variant="bodySmall" color="textSecondary">
            {t('signIn.help')}
          </Text>
        </Column>
      </ScreenScrollView>
      <ActionBar hasDivider={isOverflowing}>
        <Button {...form.buttonProps} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  form: { paddingTop: spacing.xxl },
});
