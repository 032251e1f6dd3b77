import type { CalendarDate } from '@field-visit/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/error-states';
import { openOwnVisit } from '@/components/navigation';
import { ProfileButton } from '@/components/profile-button';
import { SyncBadge } from '@/components/sync-badge';
import { useSession } from '@/data/contexts';
import { buildDayPlan, type DayPlan } from '@/data/day-plan';
import { getPlanRange } from '@/data/plan';
import { usePlan, usePlanQuery } from '@/data/plan-provider';
import { useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Button, type ButtonProps } from '@/ui/button';
import { DateSheet } from '@/ui/date-sheet';
import { OverlineButton, PageHeader } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { WeekStrip } from '@/ui/week-strip';
import { DayList } from './day-list';
import { TodaySkeleton } from './today-skeleton';

interface DayProps {
  date: CalendarDate;
  today: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

function usePrimaryAction(
  dayPlan: DayPlan,
  { date, today, onSelectDate }: DayProps,
): ButtonProps | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { currentVisit, laterVisit } = dayPlan;
  if (date !== today) {
    return {
      icon: CalendarCheck,
      label: t('today.backToToday'),
      onPress: () => onSelectDate(today),
    };
  }
  if (currentVisit) {
    const label = t(currentVisit.isOpen ? 'today.continueVisit' : 'today.openNextVisit');
    return { icon: ArrowRight, label, onPress: () => openOwnVisit(currentVisit.visit.id) };
  }
  if (!laterVisit) return undefined;
  const { planDate } = laterVisit.visit;
  const label = t('today.seePlanOf', { weekday: formatDate(planDate, 'weekday') });
  return { icon: ArrowRight, label, onPress: () => onSelectDate(planDate) };
}

function DayContent(props: DayProps) {
  const { t } = useTranslation();
  const { visits } = usePlan();
  const query = usePlanQuery();
  const dayPlan = buildDayPlan(visits, props.date, props.today);
  const primaryAction = usePrimaryAction(dayPlan, props);
  const hasNoData = query.snapshot === null && visits.length === 0;
  // A cold start reads the captures of other dates last, and a visit's status depends on them.
  const hasUnreadCaptures = query.isRestoring && props.date !== props.today;

  if (hasNoData && query.error) return <LoadError title={t('today.errorTitle')} query={query} />;
  if (hasNoData || hasUnreadCaptures) {
    return (
      <>
        <ScreenScrollView>
          <TodaySkeleton />
        </ScreenScrollView>
        <ActionBar>
          <Button label={t('today.loading')} isDisabled />
        </ActionBar>
      </>
    );
  }
  return (
    <>
      <DayList dayPlan={dayPlan} date={props.date} today={props.today} />
      {primaryAction && (
        <ActionBar>
          <Button {...primaryAction} />
        </ActionBar>
      )}
    </>
  );
}

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { visits } = usePlan();
  const { role } = useSession().user;
  const today = useToday();
  // Null follows the clock, so that the screen moves on at midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = chosenDate ?? today;
  const { startDate, endDate } = getPlanRange(today);
  const selectDate = (nextDate: CalendarDate) =>
    setChosenDate(nextDate === today ? null : nextDate);
  const countVisits = (cellDate: CalendarDate) =>
    visits.filter(({ visit }) => visit.planDate === cellDate && visit.status !== 'cancelled')
      .length;

  return (
    <Screen>
      <PageHeader
        overline={
          <OverlineButton
            label={formatDate(date, 'long')}
            accessibilityLabel={t('common.dateLabel', { date: formatDate(date, 'long') })}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
        title={date === today ? t('today.title') : formatDate(date, 'weekday')}
        trailing={
          <>
            <SyncBadge />
            {role === 'supervisor' && <ProfileButton />}
          </>
        }
      />
      <WeekStrip
        selectedDate={date}
        today={today}
        minDate={startDate}
        maxDate={endDate}
        countVisits={countVisits}
        onSelect={selectDate}
      />
      <DayContent date={date} today={today} onSelectDate={selectDate} />
      <DateSheet
        title={t('common.chooseDate')}
        value={date}
        today={today}
        minDate={startDate}
        maxDate={endDate}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        onSelect={selectDate}
      />
    </Screen>
  );
}
