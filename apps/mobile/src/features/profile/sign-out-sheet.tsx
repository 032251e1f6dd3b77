import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useUserRuntime } from '@/data/contexts';
import { useUnsentCount } from '@/data/use-sync-status';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { Column } from '@/ui/stack';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSignOut: () => void;
}

export function SignOutSheet({ isOpen, onClose, onSignOut }: SignOutSheetProps) {
  const { t } = useTranslation();
  const { syncEngine } = useUserRuntime();
  const count = useUnsentCount();

  function sendFirst(): void {
    onClose();
    void syncEngine.resume();
    router.navigate('/sync-queue');
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetHeading
        icon={CloudUpload}
        title={t('profile.unsentTitle', { count })}
        message={t('profile.unsentMessage')}
      />
      <Column gap="sm">
        <ButtonRow emphasis="last">
          <Button variant="tonal" isCompact label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="destructive"
            isCompact
            icon={LogOut}
            label={t('profile.signOutAnyway')}
            onPress={onSignOut}
          />
        </ButtonRow>
        <Button icon={CloudUpload} label={t('profile.sendFirst')} onPress={sendFirst} />
      </Column>
    </BottomSheet>
  );
}
