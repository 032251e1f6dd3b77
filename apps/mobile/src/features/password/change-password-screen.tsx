import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/message-screen';
import { SessionBanner } from '@/components/session-banner';
import { useSession } from '@/data/contexts';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { AppBar, navigateBack } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { PasswordFormBody } from './password-form-body';
import { usePasswordForm } from './use-password-form';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = usePasswordForm(useSession().user.id, 'change');
  const appBar = { title: t('password.changeTitle'), navigation: 'close' } as const;

  if (form.isSaved) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={KeyRound}
        title={t('password.changedTitle')}
        message={t('password.changedMessage')}
        footer={
          <ActionBar>
            <Button label={t('password.done')} onPress={navigateBack} />
          </ActionBar>
        }
      />
    );
  }
  return (
    <Screen>
      <AppBar {...appBar} />
      <PasswordFormBody form={form}>
        <SessionBanner />
        <Text color="textSecondary">{t('password.changeMessage')}</Text>
      </PasswordFormBody>
    </Screen>
  );
}
