import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SaveError } from '@/components/error-states';
import { SyncBadge } from '@/components/sync-badge';
import { useRuntime, useSession, useSettings } from '@/data/contexts';
import { APPEARANCES } from '@/data/settings';
import { useAction } from '@/data/use-action';
import { useUnsentCount } from '@/data/use-sync-status';
import { Avatar } from '@/ui/avatar';
import { PageHeader } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { OptionSheet } from '@/ui/select';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { DataSaverRow } from './data-saver-row';
import { LanguageRow } from './language-row';
import { SettingRow } from './setting-row';
import { SignOutSheet } from './sign-out-sheet';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { services, sessions, settings } = useRuntime();
  const { user } = useSession();
  const { appearance } = useSettings();
  const unsentCount = useUnsentCount();
  const [openSheet, setOpenSheet] = useState<'appearance' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const signOut = useAction(sessions.signOut);
  const updateSettings = useAction(settings.updateSettings);

  return (
    <Screen>
      <PageHeader overline={user.username} title={t('profile.title')} trailing={<SyncBadge />} />
      <ScreenScrollView>
        <Row gap="lg" style={styles.identity}>
          <Avatar name={user.fullName} size={64} variant="self" />
          <Column isFlexible>
            <Text variant="heading">{user.fullName}</Text>
            <Text color="textSecondary">{t(`profile.role.${user.role}`)}</Text>
          </Column>
        </Row>
        <SaveError error={signOut.error ?? updateSettings.error} />
        {user.supervisorName !== null && (
          <SettingRow
            icon={UsersRound}
            title={t('profile.supervisor')}
            value={user.supervisorName}
            hasDivider={false}
          />
        )}
        <SettingRow
          icon={CloudUpload}
          title={t('syncQueue.title')}
          value={t('common.itemCount', { count: unsentCount })}
          hasDivider={user.supervisorName !== null}
          onPress={() => router.navigate('/sync-queue')}
        />
        <DataSaverRow />
        <LanguageRow onSelect={(language) => updateSettings.run({ language })} />
        <SettingRow
          icon={SunMoon}
          title={t('profile.appearance')}
          value={t(`profile.appearanceOption.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SettingRow
          icon={KeyRound}
          title={t('password.changeTitle')}
          onPress={() => router.navigate('/change-password')}
        />
        <SettingRow icon={Info} title={t('profile.appVersion')} value={services.appVersion} />
        <SettingRow
          icon={LogOut}
          title={t('profile.signOut')}
          isDestructive
          onPress={() => (unsentCount > 0 ? setOpenSheet('signOut') : signOut.run())}
        />
      </ScreenScrollView>
      <OptionSheet
        isOpen={openSheet === 'appearance'}
        onClose={closeSheet}
        label={t('profile.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`profile.appearanceOption.${value}`),
        }))}
        value={appearance}
        onSelect={(value) => updateSettings.run({ appearance: value })}
      />
      <SignOutSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        onSignOut={() => {
          closeSheet();
          signOut.run();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { paddingVertical: spacing.md } });
