import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '@/data/contexts';
import { useIsSessionExpired, useUnsentCount } from '@/data/use-sync-status';
import { ActionBar } from '@/ui/action-bar';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { AppBar, navigateBack } from '@/ui/headers';
import { ListRow } from '@/ui/list-row';
import { PasswordField } from '@/ui/password-field';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { SignInProblem } from './sign-in-problem';
import { useSignInForm } from './use-sign-in-form';

/** Renews an expired session. The user stays signed in locally, and can go back to their work. */
export function SignInAgainScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const isExpired = useIsSessionExpired();
  const count = useUnsentCount();
  const form = useSignInForm(user.username);

  useEffect(() => {
    if (!isExpired) navigateBack();
  }, [isExpired]);

  return (
    <Screen>
      <AppBar navigation="close" title={t('signIn.signInAgain')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Text color="textSecondary">{t('signIn.unsentAfterExpiry', { count })}</Text>
        <ListRow
          leading={<Avatar name={user.fullName} variant="self" />}
          title={user.fullName}
          subtitle={user.username}
        />
        <SignInProblem error={form.error} offlineTitle={t('signIn.offlineAgain')} />
        <PasswordField {...form.passwordProps} />
        <Text variant="bodySmall" color="textSecondary">
          {t('signIn.codeHelp')}
        </Text>
      </ScreenScrollView>
      <ActionBar hasDivider={false}>
        <Button {...form.buttonProps} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.sm } });
