import type { AppImportKind, ImportPreview } from '@field-visit/domain';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/headers';
import { ScreenScrollView } from '@/ui/screen';
import { useAnnouncement } from '@/ui/use-announcement';

export function ImportResult({ kind, result }: { kind: AppImportKind; result: ImportPreview }) {
  const { t } = useTranslation();
  const { counts, routeCount } = result;
  const savedCount = counts.new + counts.updated;
  // A retry after a lost response finds every row already saved.
  const title =
    savedCount > 0
      ? t(`imports.${kind}.done`, { count: savedCount })
      : t('imports.unchangedSection');
  const sentences = [
    routeCount > 0 && t('imports.doneRoutes', { count: routeCount }),
    counts.problem > 0
      ? t('imports.doneSkipped', { count: counts.problem })
      : t('imports.doneMessage'),
  ];
  useAnnouncement(title);
  return (
    <>
      <ScreenScrollView>
        <EmptyState icon={Check} title={title} message={sentences.filter(Boolean).join(' ')} />
      </ScreenScrollView>
      <ActionBar>
        <Button label={t('imports.close')} onPress={navigateBack} />
      </ActionBar>
    </>
  );
}
