import { addCalendarDays, getWeekRange, type CalendarDate } from '@field-visit/domain';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileButton } from '@/components/profile-button';
import { useWeekVisits } from '@/data/assignments';
import { useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { PageHeader } from '@/ui/headers';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useIsShort } from '@/ui/theme';
import { GUTTER, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { WeekStrip } from '@/ui/week-strip';
import { PlanningDataLoader, type PlanningData } from './planning-data';
import { PromoterSheet } from './promoter-picker';
import { countActiveVisits, WeekList } from './week-list';

function selectDate(date: CalendarDate): void {
  router.setParams({ date });
}

function PlanHeader({ date }: { date: CalendarDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { startDate, endDate } = getWeekRange(date);
  const overline =
    formatDate(startDate, 'month') === formatDate(endDate, 'month')
      ? t('assignments.weekRange', {
          start: formatDate(startDate, 'day'),
          end: formatDate(endDate, 'dayAndMonth'),
        })
      : t('assignments.dateRange', {
          start: formatDate(startDate, 'dayAndMonthShort'),
          end: formatDate(endDate, 'dayAndMonthShort'),
        });
  return (
    <PageHeader
      overline={overline}
      title={t('assignments.title')}
      trailing={
        <Row gap="xs">
          <IconButton
            icon={ChevronLeft}
            label={t('assignments.previousWeek')}
            onPress={() => selectDate(addCalendarDays(date, -7))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('assignments.nextWeek')}
            onPress={() => selectDate(addCalendarDays(date, 7))}
          />
          <ProfileButton />
        </Row>
      }
    />
  );
}

interface PromoterSwitcherProps extends Pick<PlanningData, 'promoter' | 'users'> {
  /** Undefined until the week has been downloaded. */
  visitCount: number | undefined;
}

function PromoterSwitcher({ promoter, users, visitCount }: PromoterSwitcherProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const subtitle =
    visitCount !== undefined && t('assignments.weekVisitCount', { count: visitCount });
  return (
    <>
      <Touchable
        aria-label={[t('assignments.promoter'), promoter.fullName, subtitle]
          .filter(Boolean)
          .join(', ')}
        fill="surface"
        pressedFill="border"
        onPress={() => setIsOpen(true)}
        style={styles.switcher}
      >
        <Avatar name={promoter.fullName} variant="raised" />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {promoter.fullName}
          </Text>
          {subtitle && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
        <Icon source={ChevronsUpDown} color="textSecondary" />
      </Touchable>
      <PromoterSheet
        users={users}
        value={promoter}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id }) => router.setParams({ promoterId: id })}
      />
    </>
  );
}

function PromoterWeek(data: PlanningData) {
  const { promoter, users, date, today } = data;
  const { t } = useTranslation();
  const { query, visits } = useWeekVisits(promoter.id, date);
  const params = { promoterId: promoter.id, date };
  // Pinned on a short screen, the selectors would leave the list about two rows.
  const isShort = useIsShort();
  const selectors = (
    <>
      <PromoterSwitcher
        promoter={promoter}
        users={users}
        visitCount={query.snapshot ? countActiveVisits(visits) : undefined}
      />
      <WeekStrip
        selectedDate={date}
        today={today}
        countVisits={(day) => countActiveVisits(visits.filter(({ planDate }) => planDate === day))}
        onSelect={selectDate}
      />
    </>
  );
  return (
    <Screen>
      <PlanHeader date={date} />
      {!isShort && selectors}
      <WeekList {...data} query={query} visits={visits} header={isShort && selectors} />
      <ActionBar>
        <Button
          icon={Plus}
          label={t('assignments.newAssignment')}
          onPress={() => router.navigate({ pathname: '/assignments/new', params })}
        />
      </ActionBar>
    </Screen>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const overline = formatDate(useToday(), 'long');
  return (
    <PlanningDataLoader
      header={
        <PageHeader
          overline={overline}
          title={t('assignments.title')}
          trailing={<ProfileButton />}
        />
      }
      Content={PromoterWeek}
    />
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.button,
  },
});
