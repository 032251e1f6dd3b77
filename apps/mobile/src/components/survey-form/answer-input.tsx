import type { DraftValue, MediaItem, Question } from '@field-visit/domain';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '@/data/contexts';
import { getCurrencySymbol, useFormat } from '@/i18n/use-format';
import { OptionGroup, type Option } from '@/ui/option-group';
import { TextField } from '@/ui/text-field';
import { AddMediaTile, MediaGrid, MediaTile } from '../media/media-grid';
import type { FormStore } from './form-store';
import { NumberStepper } from './number-stepper';

export interface PhotoHandlers {
  onAdd: (question: Question) => void;
  onOpen: (item: MediaItem) => void;
}

export interface AnswerInputProps {
  form: FormStore;
  question: Question;
  value: DraftValue | undefined;
  isInvalid: boolean;
  isReadOnly: boolean;
  inputRef: Ref<TextInput>;
  photoHandlers: PhotoHandlers;
}

function PhotoInput({ form, question, isInvalid, isReadOnly, photoHandlers }: AnswerInputProps) {
  const { t } = useTranslation();
  const mediaItems = useStore(form.state, (state) => state.mediaItems);
  return (
    <MediaGrid>
      {!isReadOnly && (
        <AddMediaTile
          label={t('media.addPhotoTo', { label: question.label })}
          isInvalid={isInvalid}
          onPress={() => photoHandlers.onAdd(question)}
        />
      )}
      {mediaItems
        .filter((item) => item.questionId === question.id)
        .map((item) => (
          <MediaTile key={item.id} item={item} onPress={() => photoHandlers.onOpen(item)} />
        ))}
    </MediaGrid>
  );
}

export function AnswerInput(props: AnswerInputProps) {
  const { form, question, value, isInvalid, isReadOnly, inputRef } = props;
  const { t } = useTranslation();
  const { currency } = useSession();
  const { formatNumberInput } = useFormat();
  const { id, label, required, min, max } = question;

  const textProps = {
    ref: inputRef,
    label,
    isLabelHidden: true,
    isInvalid,
    readOnly: isReadOnly,
    value: typeof value === 'string' ? value : '',
    onFocus: () => form.setActiveField(id),
    onChangeText: (text: string) => form.setValue(id, text),
  };
  const numberProps = { ...textProps, value: formatNumberInput(textProps.value) };
  const renderOptions = (options: Option<DraftValue>[]) => (
    <OptionGroup
      label={label}
      options={options}
      value={value}
      isInvalid={isInvalid}
      isDisabled={isReadOnly}
      // Selecting an optional answer again clears it.
      onSelect={(selected) => form.setValue(id, selected === value && !required ? '' : selected)}
    />
  );

  switch (question.type) {
    case 'number':
      return <NumberStepper {...numberProps} returnKeyType="done" min={min} max={max} />;
    case 'price':
      return (
        <TextField
          {...numberProps}
          inputMode="decimal"
          returnKeyType="done"
          prefix={getCurrencySymbol(currency)}
          suffix={currency}
        />
      );
    case 'text':
      return <TextField {...textProps} multiline />;
    case 'yesno':
      return renderOptions([
        { value: true, label: t('survey.yes') },
        { value: false, label: t('survey.no') },
      ]);
    case 'choice':
      return renderOptions(
        (question.options ?? []).map((option) => ({ value: option, label: option })),
      );
    case 'photo':
      return <PhotoInput {...props} />;
  }
}
