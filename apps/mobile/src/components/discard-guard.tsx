import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { navigateBack } from '@/ui/headers';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set it once the form has been saved, and the guard closes the screen without asking. */
  isFinished: boolean;
  /** Closes the finished screen. It must keep its identity. Defaults to going back. */
  onFinished?: () => void;
  /** Replaces the wording, which by default is about a form. */
  texts?: { title: string; message: string; stayLabel: string };
}

/** Asks before a form with unsaved changes is left by any route: button, gesture or Back key. */
export function DiscardGuard({
  hasChanges,
  isFinished,
  onFinished = navigateBack,
  texts,
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) onFinished();
  }, [isFinished, onFinished]);

  const keepEditing = () => setBlockedAction(null);
  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <BottomSheet isOpen={blockedAction !== null} onClose={keepEditing}>
      <SheetHeading
        icon={PencilOff}
        title={texts?.title ?? t('common.discardTitle')}
        message={texts?.message ?? t('common.discardMessage')}
      />
      <ButtonRow>
        <Button variant="destructive" label={t('common.discard')} onPress={discardChanges} />
        <Button label={texts?.stayLabel ?? t('common.keepEditing')} onPress={keepEditing} />
      </ButtonRow>
    </BottomSheet>
  );
}
