import {
  addCalendarDays,
  countDaysBetween,
  GENERATION_HORIZON_DAYS,
  groupBy,
  MAX_DATE_RANGE_DAYS,
  type CalendarDate,
  type User,
  type Visit,
} from '@field-visit/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/date-field';
import { FieldPair } from '@/components/field-pair';
import type { PlanEdit } from '@/data/actions/plan-edits';
import { usePromoterVisits } from '@/data/assignments';
import { useUserRuntime } from '@/data/contexts';
import { useFormat } from '@/i18n/use-format';
import { AppBar, SectionHeader } from '@/ui/headers';
import { ListRow } from '@/ui/list-row';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { FormScreen } from './form-screen';
import { FieldAnchor } from './form-scroll-view';
import { PlanningDataLoader, type PlanningData } from './planning-data';
import { PromoterField } from './promoter-picker';
import { usePlanForm } from './use-plan-form';

interface AbsenceDraft {
  startDate: CalendarDate;
  endDate: CalendarDate;
  substitute: User | undefined;
}

function getMaxEndDate(startDate: CalendarDate): CalendarDate {
  return addCalendarDays(startDate, MAX_DATE_RANGE_DAYS - 1);
}

function VisitsByDay({
  visits,
  storesById,
}: { visits: Visit[] } & Pick<PlanningData, 'storesById'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return [...groupBy(visits, (visit) => visit.planDate)].map(([date, dayVisits], index) => (
    <ListRow
      key={date}
      title={formatDate(date, 'long')}
      subtitle={dayVisits.flatMap(({ storeId }) => storesById.get(storeId)?.name ?? []).join(', ')}
      value={t('common.visitCount', { count: dayVisits.length })}
      hasDivider={index > 0}
    />
  ));
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="bodySmall" color="textSecondary">
      {text}
    </Text>
  );
}

function AbsenceForm({ promoter, users, storesById, date, today }: PlanningData) {
  const { t } = useTranslation();
  const { services } = useUserRuntime();
  const initialDate = date > today ? date : today;
  const form = usePlanForm<AbsenceDraft>(
    { startDate: initialDate, endDate: initialDate, substitute: undefined },
    ({ substitute }) =>
      new Map(substitute ? [] : [['substitute', t('assignments.absence.substituteError')]]),
  );
  const { startDate, endDate, substitute } = form.draft;
  const range = { promoterId: promoter.id, startDate, endDate };
  const { query, visits } = usePromoterVisits(range);
  const plannedVisits = visits.filter(
    ({ status, isUnplanned }) => status === 'planned' && !isUnplanned,
  );
  const isBeyondHorizon = countDaysBetween(today, endDate) > GENERATION_HORIZON_DAYS;
  const isCountKnown = query.snapshot !== null && !isBeyondHorizon;
  const hasNoVisits = isCountKnown && plannedVisits.length === 0;

  function selectStartDate(nextDate: CalendarDate): void {
    const isEndDateValid = endDate >= nextDate && endDate <= getMaxEndDate(nextDate);
    form.updateDraft({ startDate: nextDate, endDate: isEndDateValid ? endDate : nextDate });
  }

  function buildEdits(): PlanEdit[] {
    if (!substitute) return [];
    const record = { ...range, id: services.createId(), substituteId: substitute.id };
    return [{ table: 'absences', op: 'upsert', record, baseUpdatedAt: null }];
  }

  return (
    <FormScreen
      title={t('assignments.absence.title')}
      subtitle={promoter.fullName}
      form={form}
      note={{ icon: Bell, text: t('assignments.absence.note') }}
      button={{
        label:
          isCountKnown && !hasNoVisits
            ? t('assignments.absence.moveCount', { count: plannedVisits.length })
            : t('assignments.absence.move'),
        isDisabled: hasNoVisits,
        onPress: () => form.submitDraft(buildEdits),
      }}
    >
      <Text color="textSecondary">
        {t('assignments.absence.introduction', { name: promoter.fullName })}
      </Text>
      <FieldPair>
        <DateField
          label={t('assignments.absence.startDate')}
          value={startDate}
          minDate={today}
          onSelect={selectStartDate}
        />
        <DateField
          label={t('assignments.absence.endDate')}
          value={endDate}
          minDate={startDate}
          maxDate={getMaxEndDate(startDate)}
          onSelect={(nextDate) => form.updateDraft({ endDate: nextDate })}
        />
      </FieldPair>
      <FieldAnchor fieldName="substitute">
        <PromoterField
          label={t('assignments.absence.substitute')}
          users={users.filter(({ id }) => id !== promoter.id)}
          value={substitute}
          error={form.errors.get('substitute')}
          onSelect={(user) => form.updateDraft({ substitute: user })}
        />
      </FieldAnchor>
      <View>
        <SectionHeader title={t('assignments.absence.visitsTitle')} />
        {query.snapshot && <VisitsByDay visits={plannedVisits} storesById={storesById} />}
        {!query.snapshot && !query.error && (
          <Skeleton>
            <SkeletonRows count={2} />
          </Skeleton>
        )}
        {!query.snapshot && query.error && <Hint text={t('assignments.absence.unknownVisits')} />}
        {hasNoVisits && <Hint text={t('assignments.absence.noVisits')} />}
        {isBeyondHorizon && (
          <Hint text={t('assignments.absence.laterVisits', { count: GENERATION_HORIZON_DAYS })} />
        )}
      </View>
    </FormScreen>
  );
}

export function AbsenceScreen() {
  const { t } = useTranslation();
  const header = <AppBar navigation="close" title={t('assignments.absence.title')} />;
  return <PlanningDataLoader header={header} Content={AbsenceForm} />;
}
