import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, type AppImportKind } from '@field-visit/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/data/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { ScreenScrollView } from '@/ui/screen';

export function ImportIntro({ kind, onPickFile }: { kind: AppImportKind; onPickFile: () => void }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const isOnline = useIsOnline();
  const limits = { size: formatFileSize(MAX_IMPORT_BYTES), rowCount: MAX_IMPORT_ROW_COUNT };
  const note = isOnline
    ? { icon: Info, text: t('imports.limits', limits) }
    : { icon: CloudOff, text: t('imports.offline') };
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={FileSpreadsheet}
          title={t(`imports.${kind}.introTitle`)}
          message={t('imports.introMessage')}
        />
        <ListRow
          leading={<IconTile icon={Columns3} />}
          title={t('imports.requiredColumns')}
          subtitle={t(`imports.${kind}.requiredColumns`)}
        />
        <ListRow
          leading={<IconTile icon={ListPlus} />}
          title={t('imports.optionalColumns')}
          subtitle={t(`imports.${kind}.optionalColumns`)}
          hasDivider
        />
        {kind === 'stores' && (
          <ListRow
            leading={<IconTile icon={Repeat} />}
            title={t('imports.routeColumnsTitle')}
            subtitle={t('imports.routeColumns')}
            hasDivider
          />
        )}
      </ScreenScrollView>
      <ActionBar note={note}>
        <Button icon={FileUp} label={t('imports.chooseFile')} onPress={onPickFile} />
      </ActionBar>
    </>
  );
}
