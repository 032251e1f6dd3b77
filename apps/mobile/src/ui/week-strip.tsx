import { listWeekDates, type CalendarDate } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { Row } from './stack';
import { Text } from './text';
import { useTheme, useWeekInset } from './theme';
import { CAPPED_FONT_SCALE, radii } from './tokens';
import { Touchable } from './touchable';

const MAX_DOT_COUNT = 5;

interface WeekStripProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  countVisits: (date: CalendarDate) => number;
  onSelect: (date: CalendarDate) => void;
}

/** The week of `selectedDate`, with one dot per visit. */
export function WeekStrip({
  selectedDate,
  today,
  minDate,
  maxDate,
  countVisits,
  onSelect,
}: WeekStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const paddingHorizontal = useWeekInset();
  return (
    <Row role="tablist" style={{ paddingHorizontal }}>
      {listWeekDates(selectedDate).map((date) => {
        const isSelected = date === selectedDate;
        const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
        const count = countVisits(date);
        const dateLabel = formatDate(date, 'long');
        const secondaryColor = isSelected ? 'onSelected' : 'textSecondary';
        const idleFill = date === today ? 'surface' : 'background';
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              isDisabled ? dateLabel : `${dateLabel}, ${t('common.visitCount', { count })}`
            }
            disabled={isDisabled}
            fill={isSelected ? 'selected' : idleFill}
            onPress={() => onSelect(date)}
            style={[styles.cell, isDisabled && styles.disabled]}
          >
            <Text
              variant="caption"
              color={secondaryColor}
              maxFontSizeMultiplier={CAPPED_FONT_SCALE}
            >
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text
              variant="subheading"
              color={isSelected ? 'onSelected' : 'text'}
              maxFontSizeMultiplier={CAPPED_FONT_SCALE}
              isTabular
            >
              {formatDate(date, 'day')}
            </Text>
            <Row style={styles.dots}>
              {Array.from({ length: Math.min(count, MAX_DOT_COUNT) }, (_, index) => (
                <View
                  key={index}
                  style={[styles.dot, { backgroundColor: colors[secondaryColor] }]}
                />
              ))}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.button,
  },
  disabled: { opacity: 0.35 },
  dots: { height: 8, gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
});
