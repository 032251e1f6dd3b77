import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/snapshot-placeholder';
import { useTemplates } from '@/data/templates';
import { TemplateEditor } from './template-editor';

function MissingTemplateScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      title={title}
      query={useTemplates().query}
      errorTitle={t('templates.loadFailed')}
      notFoundTitle={t('templates.notFound')}
    />
  );
}

/** Starts blank, or as a copy of the template that the `sourceId` parameter names. */
export function NewTemplateScreen() {
  const { t } = useTranslation();
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const source = useTemplates().templates.find(({ id }) => id === sourceId);

  if (sourceId === undefined) return <TemplateEditor />;
  if (!source) return <MissingTemplateScreen title={t('templates.newSurvey')} />;
  const title = t('templates.copyTitle', { title: source.title });
  return <TemplateEditor key={source.id} initialContent={{ ...source, title }} />;
}

export function EditTemplateScreen() {
  const { t } = useTranslation();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const template = useTemplates().templates.find(({ id }) => id === templateId);

  if (!template) return <MissingTemplateScreen title={t('templates.editSurvey')} />;
  return <TemplateEditor key={template.id} template={template} initialContent={template} />;
}
