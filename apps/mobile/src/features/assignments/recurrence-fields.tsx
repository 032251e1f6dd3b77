import {
  getWeekday,
  INTERVAL_WEEK_COUNTS,
  listWeekDates,
  type CalendarDate,
  type Recurrence,
} from '@field-visit/domain';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/date-field';
import { useFormat } from '@/i18n/use-format';
import { TextButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { playHaptic } from '@/ui/haptics';
import { Select } from '@/ui/select';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useIsNarrow, useTheme } from '@/ui/theme';
import { CAPPED_FONT_SCALE, MIN_TARGET_SIZE, radii } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { FieldAnchor } from './form-scroll-view';
import type { FormErrors } from './use-plan-form';

interface RecurrenceFieldsProps {
  value: Recurrence;
  today: CalendarDate;
  errors: FormErrors;
  onChange: (recurrence: Recurrence) => void;
}

function WeekdayField({ value, today, errors, onChange }: RecurrenceFieldsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  // Seven targets of the minimum size do not fit on one line of a narrow screen.
  const isNarrow = useIsNarrow();

  function toggleWeekday(weekday: number): void {
    playHaptic('selection');
    const weekdays = value.weekdays.includes(weekday)
      ? value.weekdays.filter((other) => other !== weekday)
      : [...value.weekdays, weekday].sort();
    onChange({ ...value, weekdays });
  }

  return (
    <Field label={t('assignments.repeat.days')} error={errors.get('weekdays')}>
      <Row style={styles.weekdays}>
        {listWeekDates(today).map((date) => {
          const isSelected = value.weekdays.includes(getWeekday(date));
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-label={formatDate(date, 'weekday')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(getWeekday(date))}
              style={[styles.target, isNarrow ? styles.wrappedTarget : styles.inlineTarget]}
            >
              <View
                style={[
                  styles.weekday,
                  { backgroundColor: colors[isSelected ? 'selected' : 'surface'] },
                ]}
              >
                <Text
                  variant="chip"
                  color={isSelected ? 'onSelected' : 'textSecondary'}
                  maxFontSizeMultiplier={CAPPED_FONT_SCALE}
                >
                  {formatDate(date, 'weekdayShort')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

export function RecurrenceFields(props: RecurrenceFieldsProps) {
  const { value, today, errors, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <FieldAnchor fieldName="weekdays">
        <WeekdayField {...props} />
      </FieldAnchor>
      <Select
        label={t('assignments.repeat.intervalLabel')}
        options={INTERVAL_WEEK_COUNTS.map((count) => ({
          value: count,
          label: t('assignments.repeat.interval', { count }),
        }))}
        value={value.intervalWeeks}
        onSelect={(intervalWeeks) => onChange({ ...value, intervalWeeks })}
      />
      <FieldAnchor fieldName="endDate">
        <DateField
          label={t('assignments.repeat.endDate')}
          value={value.endDate}
          placeholder={t('assignments.repeat.noEndDate')}
          minDate={value.startDate > today ? value.startDate : today}
          error={errors.get('endDate')}
          onSelect={(endDate) => onChange({ ...value, endDate })}
        />
        {value.endDate !== null && (
          <TextButton
            icon={X}
            label={t('assignments.repeat.removeEndDate')}
            onPress={() => onChange({ ...value, endDate: null })}
          />
        )}
      </FieldAnchor>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexWrap: 'wrap', margin: -2 },
  // The gap between two days is part of their targets.
  target: { padding: 2 },
  inlineTarget: { flex: 1 },
  wrappedTarget: { width: '25%' },
  weekday: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
