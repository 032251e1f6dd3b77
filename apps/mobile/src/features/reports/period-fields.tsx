import {
  addCalendarDays,
  getWeekRange,
  MAX_DATE_RANGE_DAYS,
  type CalendarDate,
  type DateRange,
} from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/date-field';
import { FieldPair } from '@/components/field-pair';
import { SegmentedControl } from '@/ui/option-group';

export function getLastWeek(today: CalendarDate): DateRange {
  return getWeekRange(addCalendarDays(today, -7));
}

function getMaxEndDate(startDate: CalendarDate, today: CalendarDate): CalendarDate {
  const maxEndDate = addCalendarDays(startDate, MAX_DATE_RANGE_DAYS - 1);
  return maxEndDate < today ? maxEndDate : today;
}

interface PeriodFieldsProps {
  range: DateRange;
  today: CalendarDate;
  onChange: (range: DateRange) => void;
}

export function PeriodFields({ range, today, onChange }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const presets = [
    { label: t('reports.lastWeek'), value: getLastWeek(today) },
    { label: t('reports.thisWeek'), value: { ...getWeekRange(today), endDate: today } },
  ];
  const selectedPreset = presets.find(
    ({ value }) => value.startDate === range.startDate && value.endDate === range.endDate,
  );

  function selectStartDate(startDate: CalendarDate): void {
    const maxEndDate = getMaxEndDate(startDate, today);
    const isEndDateValid = range.endDate >= startDate && range.endDate <= maxEndDate;
    onChange({ startDate, endDate: isEndDateValid ? range.endDate : maxEndDate });
  }

  return (
    <>
      <SegmentedControl
        label={t('reports.period')}
        options={presets}
        value={selectedPreset?.value}
        onSelect={onChange}
      />
      <FieldPair>
        <DateField
          label={t('reports.startDate')}
          value={range.startDate}
          maxDate={today}
          onSelect={selectStartDate}
        />
        <DateField
          label={t('reports.endDate')}
          value={range.endDate}
          minDate={range.startDate}
          maxDate={getMaxEndDate(range.startDate, today)}
          onSelect={(endDate) => onChange({ ...range, endDate })}
        />
      </FieldPair>
    </>
  );
}
