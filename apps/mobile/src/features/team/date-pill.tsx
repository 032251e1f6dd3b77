import type { CalendarDate } from '@field-visit/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { DateSheet } from '@/ui/date-sheet';
import { Pill } from '@/ui/pill';
import { useIsNarrow } from '@/ui/theme';

interface DatePillProps {
  date: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function DatePill({ date, today, onSelect }: DatePillProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        icon={Calendar}
        trailingIcon={isNarrow ? undefined : ChevronDown}
        label={formatDate(date, isNarrow ? 'dayAndMonthShort' : 'short')}
        accessibilityLabel={t('common.dateLabel', { date: formatDate(date, 'long') })}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        title={t('common.chooseDate')}
        value={date}
        today={today}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}
