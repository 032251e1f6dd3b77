import { surveyTemplateSchema, TEMPLATE_KINDS } from '@field-visit/domain';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { FieldPair } from '@/components/field-pair';
import { listFormErrors } from '@/components/form-errors';
import { Banner } from '@/ui/banner';
import { FieldError } from '@/ui/field';
import { Select } from '@/ui/select';
import { Column } from '@/ui/stack';
import { TextField } from '@/ui/text-field';
import { GUTTER, spacing } from '@/ui/tokens';
import type { EditorStore } from './editor-store';

const FIELDS_SCHEMA = surveyTemplateSchema.pick(['title', 'kind', 'webUrl']);

/** The fields above the questions. */
export function TemplateFields({ editor }: { editor: EditorStore }) {
  const { t } = useTranslation();
  const title = useStore(editor.state, (state) => state.draft.title);
  const kind = useStore(editor.state, (state) => state.draft.kind);
  const webUrl = useStore(editor.state, (state) => state.draft.webUrl);
  const hasQuestions = useStore(editor.state, (state) => state.draft.questions.length > 0);
  const hasFailedValidation = useStore(editor.state, (state) => state.invalidIds !== null);
  const errors = hasFailedValidation
    ? listFormErrors(t, FIELDS_SCHEMA, { title: title.trim(), kind, webUrl: webUrl.trim() })
    : undefined;

  return (
    <Column gap="lg" style={styles.fields}>
      <FieldPair widths="narrowLast">
        <TextField
          label={t('templates.title')}
          value={title}
          error={errors?.get('title')}
          returnKeyType="done"
          onChangeText={(text) => editor.updateTemplate({ title: text })}
        />
        <Select
          label={t('templates.kindLabel')}
          options={TEMPLATE_KINDS.map((value) => ({
            value,
            label: t(`templates.kind.${value}`),
          }))}
          value={kind}
          onSelect={(value) => editor.updateTemplate({ kind: value })}
        />
      </FieldPair>
      {kind === 'web' ? (
        <>
          <TextField
            label={t('templates.webUrl')}
            placeholder={t('templates.webUrlExample')}
            value={webUrl}
            error={errors?.get('webUrl')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(text) => editor.updateTemplate({ webUrl: text })}
          />
          <Banner
            icon={Globe}
            title={t('templates.webTitle')}
            message={t('templates.webMessage')}
          />
        </>
      ) : (
        hasFailedValidation &&
        !hasQuestions && <FieldError message={t('templates.questionsRequired')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
