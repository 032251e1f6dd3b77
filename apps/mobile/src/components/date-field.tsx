import type { CalendarDate } from '@field-visit/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { DateSheet } from '@/ui/date-sheet';
import { PickerField } from '@/ui/select';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  placeholder?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  error?: string;
  onSelect: (date: CalendarDate) => void;
}

export function DateField({ label, value, placeholder, error, ...sheetProps }: DateFieldProps) {
  const { formatDate } = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        error={error}
        valueLabel={value ? formatDate(value, 'short') : undefined}
        placeholder={placeholder}
        trailingIcon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        {...sheetProps}
        title={label}
        value={value ?? sheetProps.minDate ?? today}
        today={today}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
