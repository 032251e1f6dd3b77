import type { ReportSummary } from '@field-visit/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Banner } from '@/ui/banner';
import { Metric } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

/** What the report will hold. Shows dashes until `summary` has loaded. */
export function ReportContents({ summary }: { summary: ReportSummary | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatPercent } = useFormat();
  const formatCount = (count?: number) =>
    count === undefined ? t('format.noValue') : formatNumber(count);
  return (
    <>
      <Column gap="xs" style={[styles.card, { backgroundColor: colors.surface }]}>
        <Row gap="md" justify="space-between" style={styles.metrics}>
          <Metric label={t('reports.coverage')} value={formatPercent(summary?.percent ?? null)} />
          <Metric label={t('reports.visits')} value={formatCount(summary?.visitCount)} />
          <Metric label={t('reports.photos')} value={formatCount(summary?.photoCount)} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('reports.visitCountNote')}
        </Text>
      </Column>
      {summary && summary.pendingFileCount > 0 && (
        <Banner
          icon={CloudUpload}
          tone="info"
          title={t('reports.pendingFiles', { count: summary.pendingFileCount })}
          message={t('reports.pendingFilesMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  metrics: { flexWrap: 'wrap' },
  card: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.button,
  },
});
