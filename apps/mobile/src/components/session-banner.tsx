import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useIsSessionExpired } from '@/data/use-sync-status';
import { Banner } from '@/ui/banner';
import { TextButton } from '@/ui/button';

/** Leads to sign-in once the server has ended the session. It renders nothing before that. */
export function SessionBanner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  if (!useIsSessionExpired()) return null;
  return (
    <View style={style}>
      <Banner
        icon={LockKeyhole}
        title={t('signIn.expiredTitle')}
        message={t('signIn.expiredMessage')}
      >
        <TextButton
          label={t('signIn.signInAgain')}
          trailingIcon={ArrowRight}
          onPress={() => router.navigate('/sign-in-again')}
        />
      </Banner>
    </View>
  );
}
