import {
  MAX_IMPORT_BYTES,
  type AppImportKind,
  type ImportOptions,
  type ImportPreview,
} from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRequestError } from '@/components/describe-failure';
import { RetryBar } from '@/components/error-states';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Button, IconButton, TextButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FieldError } from '@/ui/field';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { useIsNarrow } from '@/ui/theme';
import { GUTTER } from '@/ui/tokens';
import { useBackKey } from '@/ui/use-back-key';
import { ApplyBar } from './apply-bar';
import { ColumnForm } from './column-form';
import { ImportIntro } from './import-intro';
import { ImportResult } from './import-result';
import { findFileProblem } from './import-texts';
import { PreviewList } from './preview-list';
import { useImport } from './use-import';

interface PreviewErrorProps {
  error: Error;
  onRetry: () => void;
  onPickFile: () => void;
}

function PreviewError({ error, onRetry, onPickFile }: PreviewErrorProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const problem = findFileProblem(error);
  const message = problem
    ? t(`imports.fileError.${problem.reason}`, {
        replace: { ...problem, size: formatFileSize(MAX_IMPORT_BYTES) },
      })
    : describeRequestError(t, error);
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={problem ? FileX : ServerOff}
          title={t(problem ? 'imports.fileErrorTitle' : 'imports.uploadErrorTitle')}
          message={message}
        />
      </ScreenScrollView>
      {problem ? (
        <ActionBar>
          <Button icon={FileUp} label={t('imports.chooseFile')} onPress={onPickFile} />
        </ActionBar>
      ) : (
        <RetryBar onRetry={onRetry} />
      )}
    </>
  );
}

function PreviewSkeleton({ sentFraction }: { sentFraction: number }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const percent = formatPercent(Math.round(sentFraction * 100));
  const label = sentFraction < 1 ? t('imports.sending', { percent }) : t('imports.reading');
  return (
    <>
      <ScreenScrollView>
        <Skeleton>
          <SkeletonRows count={7} />
        </Skeleton>
      </ScreenScrollView>
      <ActionBar>
        <Button label={label} isLoading />
      </ActionBar>
    </>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind: AppImportKind = params.kind === 'products' ? 'products' : 'stores';
  const { source, preview, result, sentFraction, pickAction, previewAction, applyAction } =
    useImport(kind);
  // The column form closes by itself when another preview replaces this one.
  const [editedPreview, setEditedPreview] = useState<ImportPreview>();
  const isEditingColumns = preview !== undefined && editedPreview === preview;
  useBackKey(isEditingColumns, () => setEditedPreview(undefined));
  const pickFile = () => pickAction.run();

  function renderStep(): ReactNode {
    if (!source) return <ImportIntro kind={kind} onPickFile={pickFile} />;
    if (result) return <ImportResult kind={kind} result={result} />;
    if (previewAction.error) {
      const retryPreview = () => previewAction.run(source);
      return (
        <PreviewError error={previewAction.error} onRetry={retryPreview} onPickFile={pickFile} />
      );
    }
    if (!preview) return <PreviewSkeleton sentFraction={sentFraction} />;

    const changeOptions = (options: ImportOptions) =>
      previewAction.run({ file: source.file, options });
    if (isEditingColumns || preview.unresolvedFields.length > 0) {
      return <ColumnForm kind={kind} layout={preview} onSubmit={changeOptions} />;
    }
    return (
      <>
        <PreviewList
          kind={kind}
          preview={preview}
          onEditColumns={applyAction.isRunning ? undefined : () => setEditedPreview(preview)}
        />
        <ApplyBar
          kind={kind}
          counts={preview.counts}
          isRunning={applyAction.isRunning}
          error={applyAction.error}
          onApply={() => applyAction.run(source)}
        />
      </>
    );
  }

  const name = source?.file.name;
  const rowCountText = preview && t('imports.rowCount', { count: preview.rowCount });
  const canChangeFile = source && !result && !previewAction.isRunning && !applyAction.isRunning;
  const changeFileProps = { label: t('imports.changeFile'), onPress: pickFile };
  return (
    <Screen>
      <AppBar
        navigation="close"
        title={t(`imports.${kind}.title`)}
        subtitle={rowCountText ? t('imports.fileSummary', { name, rows: rowCountText }) : name}
        trailing={canChangeFile && !isNarrow && <TextButton {...changeFileProps} />}
        actions={canChangeFile && isNarrow && <IconButton {...changeFileProps} icon={FileUp} />}
      />
      {pickAction.error && (
        <Column style={{ paddingHorizontal: GUTTER }}>
          <FieldError message={t('imports.pickFailed')} />
        </Column>
      )}
      {renderStep()}
    </Screen>
  );
}
