import {
  getWeekday,
  listWeekDates,
  type CalendarDate,
  type RecurringAssignment,
} from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SnapshotPlaceholder } from '@/components/snapshot-placeholder';
import { useUnsentStatus } from '@/components/use-unsent-status';
import { useRecurringAssignments } from '@/data/assignments';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { AppBar } from '@/ui/headers';
import { Icon } from '@/ui/icon';
import { ListRow, RowTime } from '@/ui/list-row';
import { LIST_CONTENT_STYLE, Screen } from '@/ui/screen';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { PlanSyncBanner } from './plan-sync-banner';
import { PlanningDataLoader, type PlanningData } from './planning-data';

interface AssignmentRowProps {
  assignment: RecurringAssignment;
  storeName: string;
  today: CalendarDate;
  hasDivider: boolean;
}

/** By first weekday, then by time, as the promoter works them. */
function compareAssignments(first: RecurringAssignment, second: RecurringAssignment): number {
  const getSortKey = ({ weekdays, plannedTime, id }: RecurringAssignment) =>
    `${Math.min(...weekdays)} ${plannedTime ?? '24'} ${id}`;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

function AssignmentRow({ assignment, storeName, today, hasDivider }: AssignmentRowProps) {
  const { id, promoterId, weekdays, intervalWeeks, startDate, endDate, isEnded } = assignment;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const unsentStatus = useUnsentStatus('recurring_assignments', id);
  const days = listWeekDates(today)
    .filter((date) => weekdays.includes(getWeekday(date)))
    .map((date) => formatDate(date, 'weekdayShort'))
    .join(', ');
  const interval = t('assignments.repeat.interval', { count: intervalWeeks });
  const period = [
    startDate > today &&
      t('assignments.routes.from', { date: formatDate(startDate, 'dayAndMonth') }),
    endDate && t('assignments.routes.until', { date: formatDate(endDate, 'dayAndMonth') }),
  ]
    .filter(Boolean)
    .join(' · ');
  const schedule = `${days} · ${interval}\n${period}`.trim();
  const openEditor = () =>
    router.navigate({ pathname: `/assignments/recurring/${id}`, params: { promoterId } });
  return (
    <ListRow
      leading={<RowTime time={assignment.plannedTime ?? t('today.anyTime')} />}
      title={storeName}
      titleColor={isEnded ? 'textSecondary' : 'text'}
      isStruckThrough={isEnded}
      subtitle={isEnded ? t('assignments.routes.ending') : schedule}
      trailing={!isEnded && <Icon source={ChevronRight} color="textSecondary" />}
      hasDivider={hasDivider}
      onPress={isEnded ? undefined : openEditor}
      {...unsentStatus}
    />
  );
}

function AssignmentList({ promoter, date, today, storesById }: PlanningData) {
  const { t } = useTranslation();
  const { query, assignments } = useRecurringAssignments(promoter.id);
  const refreshControl = usePullToRefresh(query.refetch);
  const header = <AppBar title={t('assignments.routes.title')} subtitle={promoter.fullName} />;
  if (!query.snapshot && assignments.length === 0) {
    return (
      <Screen>
        {header}
        <SnapshotPlaceholder errorTitle={t('assignments.routes.errorTitle')} query={query} />
      </Screen>
    );
  }

  const params = { promoterId: promoter.id, date, repeat: 'weekly' };
  return (
    <Screen>
      {header}
      <FlashList
        data={[...assignments].sort(compareAssignments)}
        keyExtractor={(assignment) => assignment.id}
        renderItem={({ item, index }) => (
          <AssignmentRow
            assignment={item}
            storeName={storesById.get(item.storeId)?.name ?? t('assignments.unknownStore')}
            today={today}
            hasDivider={index > 0}
          />
        )}
        ListHeaderComponent={<PlanSyncBanner query={query} />}
        ListEmptyComponent={
          <EmptyState
            icon={Repeat}
            title={t('assignments.routes.emptyTitle')}
            message={t('assignments.routes.emptyMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      />
      <ActionBar>
        <Button
          icon={Plus}
          label={t('assignments.routes.new')}
          onPress={() => router.navigate({ pathname: '/assignments/new', params })}
        />
      </ActionBar>
    </Screen>
  );
}

export function RecurringAssignmentsScreen() {
  const { t } = useTranslation();
  const header = <AppBar title={t('assignments.routes.title')} />;
  return <PlanningDataLoader header={header} Content={AssignmentList} />;
}

const styles = StyleSheet.create({ content: { ...LIST_CONTENT_STYLE, flexGrow: 1 } });
