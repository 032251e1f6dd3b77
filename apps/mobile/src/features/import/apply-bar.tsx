import type { AppImportKind, ImportPreview } from '@field-visit/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { describeRequestError } from '@/components/describe-failure';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

interface ApplyBarProps {
  kind: AppImportKind;
  counts: ImportPreview['counts'];
  isRunning: boolean;
  error: Error | null;
  onApply: () => void;
}

export function ApplyBar({ kind, counts, isRunning, error, onApply }: ApplyBarProps) {
  const { t } = useTranslation();
  const readyCount = counts.new + counts.updated;
  if (readyCount === 0) {
    return (
      <ActionBar>
        <Button label={t('imports.nothingToImport')} isDisabled />
      </ActionBar>
    );
  }

  const skipNote = { icon: Info, text: t('imports.skipNote', { count: counts.problem }) };
  const submitLabel = t(`imports.${kind}.submit`, { count: readyCount });
  return (
    <ActionBar note={counts.problem > 0 && !error ? skipNote : undefined}>
      {error && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('imports.applyFailedTitle')}
          message={t('imports.applyFailedMessage', { reason: describeRequestError(t, error) })}
        />
      )}
      <Button
        label={isRunning ? t('imports.importing') : submitLabel}
        isLoading={isRunning}
        onPress={onApply}
      />
    </ActionBar>
  );
}
