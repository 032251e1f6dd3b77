import type { AppImportKind } from '@field-visit/domain';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/ui/action-bar';
import { Button, ButtonRow } from '@/ui/button';
import { openImport } from './navigation';

interface LibraryActionBarProps {
  kind: AppImportKind;
  createLabel: string;
}

/** The actions of a Library section whose records are imported, or created one at a time. */
export function LibraryActionBar({ kind, createLabel }: LibraryActionBarProps) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <ButtonRow emphasis="last">
        <Button
          variant="tonal"
          icon={FileUp}
          label={t('library.import')}
          onPress={() => openImport(kind)}
        />
        <Button icon={Plus} label={createLabel} onPress={() => router.navigate(`/${kind}/new`)} />
      </ButtonRow>
    </ActionBar>
  );
}
