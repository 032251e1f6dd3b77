import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { FieldAnchor } from './form-scroll-view';
import { normalizeTimeText } from './time-text';
import type { FieldGroupForm } from './use-plan-form';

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
      // The iOS number pad has no return key, and gets a toolbar for this one.
      returnKeyType="done"
      maxLength={'HH:mm'.length}
      selectTextOnFocus
      onBlur={() => props.onChangeText(normalizeTimeText(props.value) ?? '')}
    />
  );
}

/** The time of a form that edits one visit or one recurring assignment. */
export function PlannedTimeField({ form }: { form: FieldGroupForm<{ timeText: string }> }) {
  const { t } = useTranslation();
  return (
    <FieldAnchor fieldName="timeText">
      <TimeField
        label={t('assignments.time')}
        value={form.draft.timeText}
        error={form.errors.get('timeText')}
        onChangeText={(timeText) => form.updateDraft({ timeText })}
      />
    </FieldAnchor>
  );
}
