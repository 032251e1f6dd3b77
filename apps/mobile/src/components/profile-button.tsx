import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/contexts';
import { Avatar } from '@/ui/avatar';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** A supervisor's way to Profile, which has no place in their tab bar. */
export function ProfileButton() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Touchable
      aria-label={t('profile.title')}
      hitSlop={spacing.xs}
      onPress={() => router.navigate('/profile')}
    >
      <Avatar name={user.fullName} variant="self" />
    </Touchable>
  );
}
