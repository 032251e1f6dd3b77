import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow, IconButton } from '@/ui/button';

interface ArchiveButtonProps {
  name: string;
  /** What archiving changes, for the confirmation. */
  message: string;
  isArchived: boolean;
  onToggle: () => void;
}

/** An editor's app bar action. Archiving asks first, and restoring does not. */
export function ArchiveButton({ name, message, isArchived, onToggle }: ArchiveButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  if (isArchived) {
    return <IconButton icon={ArchiveRestore} label={t('archive.restore')} onPress={onToggle} />;
  }
  return (
    <>
      <IconButton
        icon={Archive}
        label={t('archive.archive')}
        onPress={() => setIsConfirming(true)}
      />
      <BottomSheet isOpen={isConfirming} onClose={closeSheet}>
        <SheetHeading icon={Archive} title={t('archive.title', { name })} message={message} />
        <ButtonRow emphasis="last">
          <Button variant="tonal" label={t('common.cancel')} onPress={closeSheet} />
          <Button
            label={t('archive.confirm')}
            onPress={() => {
              closeSheet();
              onToggle();
            }}
          />
        </ButtonRow>
      </BottomSheet>
    </>
  );
}
