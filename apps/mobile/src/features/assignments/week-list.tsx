import {
  countDaysBetween,
  GENERATION_HORIZON_DAYS,
  groupBy,
  indexById,
  listWeekDates,
  type CalendarDate,
  type Visit,
} from '@field-visit/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import ServerOff from 'lucide-react-native/icons/server-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRequestError } from '@/components/describe-failure';
import { usePlanRefresh } from '@/components/use-plan-refresh';
import type { useWeekVisits } from '@/data/assignments';
import { useFormat } from '@/i18n/use-format';
import { Banner } from '@/ui/banner';
import { TextButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { SectionHeader } from '@/ui/headers';
import { LIST_CONTENT_STYLE } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { GUTTER, spacing } from '@/ui/tokens';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { PlanSyncBanner } from './plan-sync-banner';
import { PlanVisitRow } from './plan-visit-row';
import type { PlanningData } from './planning-data';
import { VisitActionsSheet, type VisitSelection } from './visit-actions-sheet';

type WeekData = PlanningData & ReturnType<typeof useWeekVisits>;

interface WeekListProps extends WeekData {
  /** Full-bleed, and scrolls with the list. */
  header: ReactNode;
}

type WeekItem =
  | { type: 'day'; key: string; date: CalendarDate; visits: Visit[] }
  | { type: 'visit'; key: string; visit: Visit; hasDivider: boolean };

export function countActiveVisits(visits: Visit[]): number {
  return visits.filter(({ status }) => status !== 'cancelled').length;
}

/** The selected day, then each later day of its week that has visits. */
function buildItems(visits: Visit[], selectedDate: CalendarDate): WeekItem[] {
  if (visits.length === 0) return [];
  const visitsByDate = groupBy(visits, (visit) => visit.planDate);
  return listWeekDates(selectedDate)
    .filter((date) => date === selectedDate || (date > selectedDate && visitsByDate.has(date)))
    .flatMap((date): WeekItem[] => {
      const dayVisits = visitsByDate.get(date) ?? [];
      return [
        { type: 'day', key: date, date, visits: dayVisits },
        ...dayVisits.map(
          (visit, index) =>
            ({ type: 'visit', key: visit.id, visit, hasDivider: index > 0 }) as const,
        ),
      ];
    });
}

function DayHeader({ date, visits }: { date: CalendarDate; visits: Visit[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Column style={styles.dayHeader}>
      <SectionHeader
        title={formatDate(date, 'weekdayAndDay')}
        trailing={t('common.visitCount', { count: countActiveVisits(visits) })}
      />
      {visits.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('assignments.emptyDay')}
        </Text>
      )}
    </Column>
  );
}

function WeekHeader({ promoter, date, today, query }: WeekData) {
  const { t } = useTranslation();
  const params = { promoterId: promoter.id, date };
  const isBeyondHorizon = listWeekDates(date).some(
    (weekDate) => countDaysBetween(today, weekDate) > GENERATION_HORIZON_DAYS,
  );
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.links}>
        <TextButton
          icon={Repeat}
          label={t('assignments.routes.title')}
          onPress={() => router.navigate({ pathname: '/assignments/recurring', params })}
        />
        <TextButton
          icon={UserRoundX}
          label={t('assignments.absence.title')}
          onPress={() => router.navigate({ pathname: '/assignments/absence', params })}
        />
      </Row>
      <PlanSyncBanner query={query} />
      {!query.snapshot && query.error && (
        <Banner
          icon={ServerOff}
          title={t('assignments.weekErrorTitle')}
          message={t('assignments.weekErrorMessage', {
            reason: describeRequestError(t, query.error),
          })}
        >
          <TextButton label={t('common.tryAgain')} onPress={() => void query.refetch()} />
        </Banner>
      )}
      {isBeyondHorizon && (
        <Banner
          icon={Repeat}
          title={t('assignments.beyondHorizon', { count: GENERATION_HORIZON_DAYS })}
        />
      )}
    </Column>
  );
}

function EmptyWeek({ promoter, query }: WeekData) {
  const { t } = useTranslation();
  if (query.snapshot) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('assignments.emptyWeekTitle')}
        message={t('assignments.emptyWeekMessage', { name: promoter.fullName })}
      />
    );
  }
  if (query.error) return null;
  return (
    <Skeleton>
      <SkeletonRows count={5} />
    </Skeleton>
  );
}

export function WeekList(props: WeekListProps) {
  const { promoter, date, visits, query, storesById, templates, header } = props;
  const { t } = useTranslation();
  const [selection, setSelection] = useState<VisitSelection | null>(null);
  const refreshControl = usePullToRefresh(usePlanRefresh());
  const listRef = useRef<FlashListRef<WeekItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [promoter.id, date]);
  // Unlike `storesById`, these include deleted stores.
  const weekStoresById = indexById(query.snapshot?.body.stores ?? []);

  function renderItem({ item }: { item: WeekItem }) {
    if (item.type === 'day') return <DayHeader date={item.date} visits={item.visits} />;
    const { visit } = item;
    const store = storesById.get(visit.storeId) ?? weekStoresById.get(visit.storeId);
    const storeName = store?.name ?? t('assignments.unknownStore');
    return (
      <PlanVisitRow
        visit={visit}
        storeName={storeName}
        templates={templates}
        week={query.snapshot?.body}
        hasDivider={item.hasDivider}
        onSelectPlanned={() => setSelection({ visit, storeName })}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={buildItems(visits, date)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <View style={styles.fullBleed}>{header}</View>
            <WeekHeader {...props} />
          </>
        }
        ListEmptyComponent={<EmptyWeek {...props} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        refreshControl={refreshControl}
      />
      <VisitActionsSheet
        selection={selection}
        promoterName={promoter.fullName}
        onClose={() => setSelection(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -GUTTER },
  links: { flexWrap: 'wrap', columnGap: spacing.lg },
  dayHeader: { paddingTop: spacing.xs },
});
