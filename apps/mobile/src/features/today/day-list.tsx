import { calculateCoverage, type CalendarDate } from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SessionBanner } from '@/components/session-banner';
import { usePlanRefresh } from '@/components/use-plan-refresh';
import type { DayPlan } from '@/data/day-plan';
import type { VisitDetail } from '@/data/plan';
import { useFormat } from '@/i18n/use-format';
import { TextButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { buildSegments, SegmentedProgress } from '@/ui/progress';
import { LIST_CONTENT_STYLE, ScreenScrollView } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { CurrentVisitCard } from './current-visit-card';
import { OfflineBanner } from './offline-banner';
import { SummaryLink } from './summary-link';
import { VisitRow } from './visit-row';

interface DayListProps {
  dayPlan: DayPlan;
  date: CalendarDate;
  today: CalendarDate;
}

function CoverageLine({ dayPlan, date }: Omit<DayListProps, 'today'>) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { visitedCount, plannedCount, unplannedCount, percent } = calculateCoverage(
    dayPlan.visits.map(({ visit }) => visit).filter((visit) => visit.planDate === date),
  );
  return (
    <Column style={styles.coverage}>
      <Row gap="md" justify="space-between">
        <Text variant="label">{t('today.visitedCount', { visitedCount, plannedCount })}</Text>
        <SegmentedProgress segments={buildSegments(visitedCount, plannedCount)} />
        <Text variant="bodySmall" color="textSecondary" isTabular>
          {formatPercent(percent)}
        </Text>
      </Row>
      {unplannedCount > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('unplannedVisit.count', { count: unplannedCount })}
        </Text>
      )}
    </Column>
  );
}

function UnplannedVisitButton() {
  const { t } = useTranslation();
  return (
    <Row justify="center">
      <TextButton
        icon={Plus}
        label={t('unplannedVisit.open')}
        onPress={() => router.navigate('/unplanned-visit')}
      />
    </Row>
  );
}

function EmptyDay({
  isToday,
  laterVisit,
}: {
  isToday: boolean;
  laterVisit: VisitDetail | undefined;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const message = laterVisit
    ? t(laterVisit.visit.plannedTime ? 'today.nextVisitAt' : 'today.nextVisitOn', {
        store: laterVisit.store.name,
        date: formatDate(laterVisit.visit.planDate, 'long'),
        time: laterVisit.visit.plannedTime,
      })
    : t('today.noNextVisit');
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t(isToday ? 'today.emptyToday' : 'today.emptyDay')}
      message={message}
    >
      {isToday && <UnplannedVisitButton />}
    </EmptyState>
  );
}

export function DayList({ dayPlan, date, today }: DayListProps) {
  const refreshControl = usePullToRefresh(usePlanRefresh());
  const { visits, currentVisit, laterVisit } = dayPlan;

  if (visits.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <SessionBanner style={styles.banner} />
        <OfflineBanner today={today} />
        {date === today && <SummaryLink />}
        <EmptyDay isToday={date === today} laterVisit={laterVisit} />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      key={date}
      data={visits}
      keyExtractor={({ visit }) => visit.id}
      renderItem={({ item, index }) =>
        item === currentVisit ? (
          <CurrentVisitCard detail={item} today={today} />
        ) : (
          <VisitRow detail={item} hasDivider={index > 0 && visits[index - 1] !== currentVisit} />
        )
      }
      ListHeaderComponent={
        <>
          <SessionBanner style={styles.banner} />
          <OfflineBanner today={today} />
          <CoverageLine dayPlan={dayPlan} date={date} />
          {date === today && <SummaryLink />}
        </>
      }
      ListFooterComponent={date === today ? UnplannedVisitButton : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.lg },
  coverage: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
