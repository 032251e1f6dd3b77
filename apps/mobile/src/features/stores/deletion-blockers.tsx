import type { BlockingVisit, Store, StoreDeletionBlockers } from '@field-visit/domain';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { getStatus } from '@/components/statuses';
import { useFormat } from '@/i18n/use-format';
import { SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';

interface DeletionBlockersProps {
  store: Store;
  blockers: StoreDeletionBlockers;
  onClose: () => void;
}

/** The content of the sheet that explains a refused deletion. */
export function DeletionBlockers({ store, blockers, onClose }: DeletionBlockersProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { visits, visitCount, otherTeamVisitCount, recurringAssignmentCount } = blockers;
  const [firstVisit] = visits;
  const unlistedCount = visitCount - otherTeamVisitCount - visits.length;
  const notes = [
    unlistedCount > 0 && t('stores.deletion.moreVisits', { count: unlistedCount }),
    otherTeamVisitCount > 0 && t('stores.deletion.otherTeamVisits', { count: otherTeamVisitCount }),
  ].filter(Boolean);

  function openInPlan({ promoterId, planDate }: BlockingVisit): void {
    onClose();
    router.dismissTo({ pathname: '/plan', params: { promoterId, date: planDate } });
  }

  function describeVisit({ plannedTime: time, promoterName: name }: BlockingVisit): string {
    return time === null ? name : t('stores.deletion.visitSubtitle', { time, name });
  }

  return (
    <>
      <SheetHeading
        icon={CalendarClock}
        title={t('stores.deletion.blockedTitle')}
        message={
          recurringAssignmentCount > 0
            ? t('assignments.routes.blocksDeletion', {
                name: store.name,
                count: recurringAssignmentCount,
              })
            : t('stores.deletion.blockedMessage', { name: store.name, count: visitCount })
        }
      />
      <Column>
        {visits.map((visit, index) => (
          <ListRow
            key={visit.id}
            title={formatDate(visit.planDate, 'long')}
            subtitle={describeVisit(visit)}
            status={getStatus(t, visit.status === 'planned' ? 'planned' : 'inProgress')}
            hasDivider={index > 0}
            onPress={() => openInPlan(visit)}
          />
        ))}
        {notes.length > 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {notes.join(' ')}
          </Text>
        )}
      </Column>
      <ButtonRow emphasis="last">
        <Button variant="tonal" label={t('common.close')} onPress={onClose} />
        {firstVisit && (
          <Button
            icon={ArrowRight}
            label={t('stores.deletion.openInPlan')}
            onPress={() => openInPlan(firstVisit)}
          />
        )}
      </ButtonRow>
    </>
  );
}
