import type { ReportFile, ReportFilter } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeRequestError } from '@/components/describe-failure';
import { useReportSummary } from '@/data/reports';
import { useToday } from '@/data/use-clock';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import { DownloadStatus } from './download-status';
import { FilterFields } from './filter-fields';
import { FormatFields } from './format-fields';
import { getLastWeek, PeriodFields } from './period-fields';
import { ReportContents } from './report-contents';
import { useReportSharing } from './use-report-sharing';
import { useUnavailabilityBanner } from './use-unavailability-banner';

export function NewReportScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { promoterId, chain } = useLocalSearchParams<{ promoterId?: string; chain?: string }>();
  const [filter, setFilter] = useState<ReportFilter>({ promoterId, chain });
  const [range, setRange] = useState(() => getLastWeek(today));
  const [file, setFile] = useState<ReportFile>('workbook.xlsx');
  const query = { ...range, ...filter };
  const { data: summary, error, isFetching, refetch } = useReportSummary(query);
  const unavailability = useUnavailabilityBanner(file, summary);
  const { progress, failure, shareReport, cancelDownload } = useReportSharing();
  const failureProps = {
    icon: TriangleAlert,
    tone: 'danger',
    title: t('reports.failedTitle'),
  } as const;

  function renderActions() {
    if (progress) {
      return (
        <>
          <DownloadStatus {...progress} />
          <Button variant="tonal" label={t('common.cancel')} onPress={cancelDownload} />
        </>
      );
    }
    if (error && !summary) {
      return (
        <>
          <Banner
            {...(unavailability ?? { ...failureProps, message: describeRequestError(t, error) })}
          />
          <Button
            label={t('common.tryAgain')}
            isLoading={isFetching}
            onPress={() => void refetch()}
          />
        </>
      );
    }
    const banner =
      unavailability ?? (failure && { ...failureProps, message: t(`reports.${failure}`) });
    return (
      <>
        {banner && <Banner {...banner} />}
        <Button
          icon={Share}
          label={t('reports.share')}
          isLoading={!summary}
          isDisabled={unavailability !== undefined}
          onPress={() => void shareReport(file, query)}
        />
      </>
    );
  }

  return (
    <Screen>
      <AppBar navigation="close" title={t('reports.create')} />
      <ScreenScrollView contentContainerStyle={styles.form}>
        <PeriodFields range={range} today={today} onChange={setRange} />
        <FilterFields filter={filter} onChange={setFilter} />
        <ReportContents summary={summary} />
        <FormatFields file={file} onChange={setFile} />
      </ScreenScrollView>
      <ActionBar>{renderActions()}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg, paddingTop: spacing.xs } });
