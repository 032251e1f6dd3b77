import { MAX_OPTION_COUNT } from '@field-visit/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { IconButton, TextButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { TextField } from '@/ui/text-field';
import { useInputOrder } from '@/ui/use-input-order';
import { MIN_OPTION_COUNT, type OptionDraft } from './template-draft';
import type { FieldErrors } from './use-question-errors';

interface OptionFieldsProps {
  options: OptionDraft[];
  errors: FieldErrors;
  onChange: (options: OptionDraft[]) => void;
}

export function OptionFields({ options, errors, onChange }: OptionFieldsProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [addedKey, setAddedKey] = useState<string | null>(null);
  const { getOrderProps } = useInputOrder(options.map(({ key }) => key));

  function addOption(): void {
    const key = createId();
    setAddedKey(key);
    onChange([...options, { key, text: '' }]);
  }

  return (
    <Field label={t('templates.question.options')} error={errors.get('options')}>
      {options.map((option, index) => {
        const label = t('templates.question.option', { number: index + 1 });
        return (
          <TextField
            key={option.key}
            label={label}
            isLabelHidden
            placeholder={label}
            value={option.text}
            error={errors.get(`options[${index}]`)}
            autoFocus={option.key === addedKey}
            {...getOrderProps(option.key)}
            onChangeText={(text) =>
              onChange(options.map((other) => (other === option ? { ...option, text } : other)))
            }
            suffix={
              options.length > MIN_OPTION_COUNT && (
                <IconButton
                  icon={X}
                  color="textSecondary"
                  label={t('templates.question.removeOption', { number: index + 1 })}
                  onPress={() => onChange(options.filter((other) => other !== option))}
                />
              )
            }
          />
        );
      })}
      {options.length < MAX_OPTION_COUNT && (
        <TextButton icon={Plus} label={t('templates.question.addOption')} onPress={addOption} />
      )}
    </Field>
  );
}
