import type { SessionUser } from '@field-visit/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SaveError } from '@/components/error-states';
import { useRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { TextButton } from '@/ui/button';
import { IconTile } from '@/ui/icon-tile';
import { Screen } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { GUTTER, spacing } from '@/ui/tokens';
import { PasswordFormBody } from './password-form-body';
import { usePasswordForm } from './use-password-form';

function ChoosePassword({ user }: { user: SessionUser }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const signOut = useAction(useRuntime().sessions.signOut);
  const form = usePasswordForm(user.id, 'choose');
  return (
    <Screen>
      <Row justify="space-between" style={[styles.header, { marginTop: top }]}>
        <IconTile icon={KeyRound} tone="primary" size={48} />
        <TextButton label={t('profile.signOut')} onPress={() => signOut.run()} />
      </Row>
      <PasswordFormBody form={form}>
        <Column gap="sm">
          <Text variant="title" role="heading">
            {t('password.chooseTitle')}
          </Text>
          <Text color="textSecondary">
            {t('password.chooseMessage', { username: user.username })}
          </Text>
        </Column>
        <SaveError error={signOut.error} />
      </PasswordFormBody>
    </Screen>
  );
}

/** The only screen of a session that a sign-in code started. */
export function ChoosePasswordScreen() {
  const session = useStore(useRuntime().sessions.state, (state) => state.session);
  return session && <ChoosePassword user={session.user} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
