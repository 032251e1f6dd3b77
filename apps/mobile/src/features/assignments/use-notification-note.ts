import type { User } from '@field-visit/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/contexts';

/** The action bar's note about who is notified. The server never notifies the editor. */
export function useNotificationNote(promoters: User[]) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [recipient, secondRecipient] = promoters.filter(({ id }) => id !== user.id);
  if (!recipient) return undefined;
  const text = secondRecipient
    ? t('assignments.notifyBothNote')
    : t('assignments.notifyNote', { name: recipient.fullName });
  return { icon: Bell, text };
}
