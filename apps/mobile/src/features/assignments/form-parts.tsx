import type { CalendarDate } from '@field-visit/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { Children, useState, type ComponentProps, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '@/components/discard-guard';
import { SaveError } from '@/components/error-states';
import { useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Button, type ButtonProps } from '@/ui/button';
import { DateSheet } from '@/ui/date-sheet';
import { FieldError } from '@/ui/field';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { PickerField } from '@/ui/select';
import { Row } from '@/ui/stack';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { useHasLargeText } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { normalizeTimeText } from './time-text';
import type { PlanForm } from './use-plan-form';

const PAIR_WIDTHS = { equal: [160, 160], wideFirst: [186, 152] };

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: PlanForm<unknown>;
  note: ComponentProps<typeof ActionBar>['note'];
  button: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>;
  /** See `DiscardGuard`. */
  onFinished?: () => void;
}

export function FormScreen({
  title,
  subtitle,
  form,
  note,
  button,
  onFinished,
  children,
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation();
  const hasErrors = form.errors.size > 0;
  return (
    <Screen>
      <AppBar navigation="close" title={title} subtitle={subtitle} />
      <ScreenScrollView contentContainerStyle={styles.form}>{children}</ScreenScrollView>
      <ActionBar note={hasErrors ? undefined : note}>
        <FieldError message={hasErrors ? t('assignments.formError') : undefined} />
        <SaveError error={form.saveError} />
        <Button {...button} isLoading={form.isSaving} />
      </ActionBar>
      <DiscardGuard
        hasChanges={form.hasChanges}
        isFinished={form.isSaved}
        onFinished={onFinished}
      />
    </Screen>
  );
}

/** Fields side by side, stacked when the screen is narrow or the text is large. */
export function FieldPair({
  widths = 'equal',
  children,
}: PropsWithChildren<{ widths?: keyof typeof PAIR_WIDTHS }>) {
  const hasLargeText = useHasLargeText();
  return (
    <Row align="flex-start" style={styles.pair}>
      {Children.map(children, (field, index) => (
        <View
          style={{ flexGrow: 1, flexBasis: hasLargeText ? '100%' : PAIR_WIDTHS[widths][index] }}
        >
          {field}
        </View>
      ))}
    </Row>
  );
}

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  placeholder?: string;
  minDate: CalendarDate;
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
        value={value ?? sheetProps.minDate}
        today={today}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface TimeFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function TimeField(props: TimeFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      placeholder={t('assignments.timePlaceholder')}
      inputMode="numeric"
      maxLength={'HH:mm'.length}
      selectTextOnFocus
      onBlur={() => props.onChangeText(normalizeTimeText(props.value) ?? '')}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingTop: spacing.xs },
  pair: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
