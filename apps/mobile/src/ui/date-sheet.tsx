import {
  addCalendarDays,
  listWeekDates,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@field-visit/domain';
import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { BottomSheet, SheetHeading } from './bottom-sheet';
import { IconButton } from './button';
import { Row } from './stack';
import { Text } from './text';
import { useWeekInset } from './theme';
import { CAPPED_FONT_SCALE, GUTTER, MIN_TARGET_SIZE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

// Always six, so that the sheet keeps its height from month to month.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface CalendarProps {
  value: CalendarDate;
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

function getFirstOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

function DayCell({
  date,
  value,
  today,
  minDate,
  maxDate,
  onSelect,
}: CalendarProps & { date: CalendarDate }) {
  const { formatDate } = useFormat();
  const isSelected = date === value;
  const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
  const idleFill = date === today ? 'surface' : 'background';
  return (
    <Touchable
      aria-label={formatDate(date, 'long')}
      aria-selected={isSelected}
      disabled={isDisabled}
      fill={isSelected ? 'selected' : idleFill}
      onPress={() => onSelect(date)}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onSelected' : 'text'}
        maxFontSizeMultiplier={CAPPED_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
    </Touchable>
  );
}

function MonthCalendar(props: CalendarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const marginHorizontal = useWeekInset() - GUTTER;
  const [month, setMonth] = useState(getFirstOfMonth(props.value));
  const shiftMonth = (monthCount: number) =>
    setMonth(toCalendarDate(addMonths(parseCalendarDate(month), monthCount)));
  return (
    <View style={{ marginHorizontal }}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="subheading">{formatDate(month, 'month')}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {listWeekDates(month).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
            isCentered
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      {WEEK_INDEXES.map((weekIndex) => (
        <Row key={weekIndex}>
          {listWeekDates(addCalendarDays(month, 7 * weekIndex)).map((date) =>
            getFirstOfMonth(date) === month ? (
              <DayCell key={date} {...props} date={date} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

interface DateSheetProps extends CalendarProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** A month calendar that closes on selection. */
export function DateSheet({ title, isOpen, onClose, onSelect, ...calendarProps }: DateSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetHeading title={title} />
      <MonthCalendar
        {...calendarProps}
        onSelect={(date) => {
          onClose();
          onSelect(date);
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingVertical: spacing.sm },
  cell: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.35 },
});
