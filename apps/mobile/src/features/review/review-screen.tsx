import {
  findMissedVisitReport,
  isOpenAlert,
  type Alert,
  type VisitReview,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SaveError } from '@/components/error-states';
import { getFlagStatus, getZeroSalesStatus } from '@/components/flag-statuses';
import { OutdatedBanner } from '@/components/outdated-banner';
import { StatusChips } from '@/components/status-chips';
import { getStatus, getVisitStatus } from '@/components/statuses';
import { acknowledgeAlerts, useAlerts } from '@/data/alerts';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Column } from '@/ui/stack';
import type { Status } from '@/ui/status-chip';
import { spacing } from '@/ui/tokens';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { FlagNotes } from './flag-notes';
import { ReviewAnswers, ReviewEvidence, UnsubmittedSurveys } from './review-answers';
import { ReviewLoader } from './review-loader';
import { ReviewMap } from './review-map';
import { ReviewTimeline } from './review-timeline';

function listAlertStatuses(t: TFunction, alerts: Alert[]): Status[] {
  if (alerts.length === 0) return [];
  if (alerts.some(isOpenAlert)) return [getZeroSalesStatus(t)];
  const isCorrected = alerts.every(({ resolvedAt }) => resolvedAt !== null);
  const label = t(isCorrected ? 'review.corrected' : 'review.acknowledged');
  return [{ icon: Check, tone: 'neutral', label }];
}

function MissedVisitBanner({ review }: { review: VisitReview }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const report = findMissedVisitReport(review.visit, review.missedVisitReports);
  if (!report) return null;
  const reason = t(`missedVisit.reason.${report.reason}`);
  return (
    <Banner
      tone="warning"
      icon={CalendarX}
      title={t('review.missedTitle', { reason, time: formatTime(report.at) })}
      message={report.note ?? undefined}
    />
  );
}

function AcknowledgeBar({ openAlerts }: { openAlerts: Alert[] }) {
  const { t } = useTranslation();
  const { localStore, userId } = useUserRuntime();
  const acknowledge = useAction(async () => {
    await acknowledgeAlerts(localStore, openAlerts, userId);
    playHaptic('success');
  });
  return (
    <ActionBar>
      <SaveError error={acknowledge.error} />
      <Button
        icon={Check}
        label={t('review.acknowledge', { count: openAlerts.length })}
        isLoading={acknowledge.isRunning}
        onPress={() => acknowledge.run()}
      />
    </ActionBar>
  );
}

interface ReviewContentProps {
  review: VisitReview;
  query: SnapshotQuery<VisitReview>;
}

function ReviewContent({ review, query }: ReviewContentProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const refreshControl = usePullToRefresh(query.refetch);
  const alerts = useAlerts(query.snapshot);
  const openAlerts = alerts.filter(isOpenAlert);
  const { visit, store, promoter, flags } = review;
  const statuses = [
    ...listAlertStatuses(t, alerts),
    ...flags.map((flag) => getFlagStatus(t, flag)),
    ...(visit.isUnplanned ? [getStatus(t, 'unplanned')] : []),
    getVisitStatus(t, review),
  ];
  const date = formatDate(visit.planDate, 'short');

  return (
    <Screen>
      <AppBar
        title={store.name}
        subtitle={t('review.subtitle', { promoter: promoter.fullName, date })}
      />
      <ScreenScrollView refreshControl={refreshControl}>
        <ReviewMap review={review} />
        <OutdatedBanner query={query} />
        <Column gap="md" style={styles.findings}>
          <StatusChips statuses={statuses} />
          <MissedVisitBanner review={review} />
          <FlagNotes review={review} />
        </Column>
        <Column gap="xs">
          <ReviewTimeline review={review} />
          <ReviewAnswers review={review} />
          <UnsubmittedSurveys review={review} />
          <ReviewEvidence review={review} />
        </Column>
      </ScreenScrollView>
      {openAlerts.length > 0 && <AcknowledgeBar openAlerts={openAlerts} />}
    </Screen>
  );
}

export function ReviewScreen() {
  return (
    <ReviewLoader>
      {(review, query) => <ReviewContent review={review} query={query} />}
    </ReviewLoader>
  );
}

const styles = StyleSheet.create({
  findings: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
