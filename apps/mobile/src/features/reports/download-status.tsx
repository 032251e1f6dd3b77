import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import type { DownloadProgress } from '@/services/file-sharer';
import { ProgressBar } from '@/ui/progress';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

export function DownloadStatus({ receivedBytes, totalBytes }: DownloadProgress) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFileSize } = useFormat();
  const label =
    receivedBytes === 0
      ? t('reports.preparing')
      : t('reports.downloading', { size: formatFileSize(receivedBytes) });
  return (
    <Column accessible role="progressbar" aria-label={label} gap="sm">
      <Row gap="sm" justify="center">
        <ActivityIndicator aria-hidden color={colors.link} />
        <Text variant="label" isTabular>
          {label}
        </Text>
      </Row>
      {totalBytes !== null && (
        <Row>
          <ProgressBar fraction={Math.min(1, receivedBytes / totalBytes)} color="info" />
        </Row>
      )}
    </Column>
  );
}
