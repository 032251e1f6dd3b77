import type { Question } from '@field-visit/domain';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoHandlers } from '@/components/survey-form/answer-input';
import { createFormStore } from '@/components/survey-form/form-store';
import { SurveyActions } from '@/components/survey-form/survey-actions';
import { SurveyForm } from '@/components/survey-form/survey-form';
import { Banner } from '@/ui/banner';
import { SheetHeading } from '@/ui/bottom-sheet';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { GUTTER, spacing } from '@/ui/tokens';

const NOTICE_ICONS = { photoNote: Camera, valid: Check };

interface TemplatePreviewProps {
  title: string;
  questions: Question[];
  onClose: () => void;
}

/** The promoter's own form, with answers that are never saved. */
export function TemplatePreview({ title, questions, onClose }: TemplatePreviewProps) {
  const { t } = useTranslation();
  const [form] = useState(() => createFormStore({ questions, values: {}, mediaItems: [] }));
  const [notice, setNotice] = useState<keyof typeof NOTICE_ICONS | null>(null);
  const photoHandlers = useMemo((): PhotoHandlers => {
    const showPhotoNote = () => setNotice('photoNote');
    return { onAdd: showPhotoNote, onOpen: showPhotoNote };
  }, []);
  // A notice describes the answers as they were when it appeared.
  useEffect(() => form.state.subscribe(() => setNotice(null)), [form]);

  return (
    <Column isFlexible gap="md">
      <Row align="flex-start">
        <Column isFlexible>
          <SheetHeading title={title} />
          <Text variant="bodySmall" color="textSecondary">
            {t('templates.preview.note')}
          </Text>
        </Column>
        <View style={styles.close}>
          <IconButton icon={X} label={t('templates.preview.close')} onPress={onClose} />
        </View>
      </Row>
      <Column isFlexible style={styles.form}>
        <SurveyForm form={form} photoHandlers={photoHandlers} />
      </Column>
      {notice && <Banner icon={NOTICE_ICONS[notice]} title={t(`templates.preview.${notice}`)} />}
      <SurveyActions form={form}>
        <Button
          label={t('templates.preview.check')}
          onPress={() => setNotice(form.validateAnswers() ? 'valid' : null)}
        />
      </SurveyActions>
    </Column>
  );
}

const styles = StyleSheet.create({
  close: { marginTop: -spacing.sm, marginRight: -spacing.md },
  form: { marginHorizontal: -GUTTER },
});
