import { MAX_QUESTION_COUNT, type SurveyTemplate } from '@field-visit/domain';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ArchiveButton } from '@/components/archive-button';
import { DiscardGuard } from '@/components/discard-guard';
import { SaveError } from '@/components/error-states';
import { saveTemplate } from '@/data/actions/catalog';
import { useUserRuntime } from '@/data/contexts';
import { useProducts } from '@/data/products';
import { useAction } from '@/data/use-action';
import { useFormat } from '@/i18n/use-format';
import { useServices } from '@/services/context';
import { ActionBar } from '@/ui/action-bar';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { AppBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { createEditorStore } from './editor-store';
import { openTemplateCopy } from './navigation';
import { QuestionList } from './question-list';
import { refreshProducts } from './refresh-products';
import {
  BLANK_CONTENT,
  buildBlankQuestion,
  toTemplateDraft,
  type TemplateContent,
} from './template-draft';
import { TemplatePreview } from './template-preview';

interface TemplateEditorProps {
  /** Omit for a new template. Only its first value counts: that is the version being edited. */
  template?: SurveyTemplate;
  initialContent?: TemplateContent;
}

export function TemplateEditor({ template, initialContent = BLANK_CONTENT }: TemplateEditorProps) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { clock, createId } = useServices();
  const { localStore } = useUserRuntime();
  const { products } = useProducts();
  const [baseTemplate] = useState(template);
  const [editor] = useState(() => createEditorStore(toTemplateDraft(initialContent, formatters)));
  const [previewContent, setPreviewContent] = useState<TemplateContent | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = useStore(editor.state, (state) => state.hasChanges);
  const isWeb = useStore(editor.state, (state) => state.draft.kind === 'web');
  const isFull = useStore(
    editor.state,
    (state) => state.draft.questions.length >= MAX_QUESTION_COUNT,
  );
  const isArchived = baseTemplate?.archived ?? false;
  const closePreview = () => setPreviewContent(null);

  function findValidContent(): TemplateContent | null {
    const content = editor.validateContent();
    if (content) return { ...content, questions: refreshProducts(content.questions, products) };
    playHaptic('error');
    return null;
  }

  const save = useAction(async ({ archived }: { archived: boolean }) => {
    const content = findValidContent();
    if (!content) return;
    const identity = baseTemplate ?? {
      id: createId(),
      version: 1,
      updatedAt: clock.getNow().toISOString(),
    };
    const baseUpdatedAt = baseTemplate?.updatedAt ?? null;
    await saveTemplate(localStore, { ...identity, ...content, archived }, baseUpdatedAt);
    playHaptic('success');
    setIsSaved(true);
  });

  const limitNote = {
    icon: Info,
    text: t('templates.questionLimit', { limit: MAX_QUESTION_COUNT }),
  };
  return (
    <Screen>
      <AppBar
        navigation="close"
        title={t(baseTemplate ? 'templates.editSurvey' : 'templates.newSurvey')}
        actions={
          <>
            {!isWeb && (
              <IconButton
                icon={Eye}
                label={t('templates.preview.open')}
                onPress={() => setPreviewContent(findValidContent())}
              />
            )}
            {baseTemplate && (
              <>
                <IconButton
                  icon={Copy}
                  label={t('templates.duplicate')}
                  onPress={() => openTemplateCopy(baseTemplate.id)}
                />
                <ArchiveButton
                  name={baseTemplate.title}
                  message={t('templates.archiveMessage')}
                  isArchived={isArchived}
                  onToggle={() => save.run({ archived: !isArchived })}
                />
              </>
            )}
          </>
        }
      />
      <QuestionList editor={editor} />
      <ActionBar note={isFull && !isWeb ? limitNote : undefined}>
        <SaveError error={save.error} />
        <ButtonRow emphasis="last">
          {!isWeb && !isFull && (
            <Button
              variant="tonal"
              icon={Plus}
              isIconRequired
              label={t('templates.addQuestion')}
              onPress={() => editor.insertQuestion(buildBlankQuestion(createId()))}
            />
          )}
          <Button
            label={t('templates.save')}
            isLoading={save.isRunning || isSaved}
            onPress={() => save.run({ archived: isArchived })}
          />
        </ButtonRow>
      </ActionBar>
      <BottomSheet isOpen={previewContent !== null} onClose={closePreview} layout="list">
        {previewContent && (
          <TemplatePreview
            title={previewContent.title}
            questions={previewContent.questions}
            onClose={closePreview}
          />
        )}
      </BottomSheet>
      <DiscardGuard hasChanges={hasChanges} isFinished={isSaved} />
    </Screen>
  );
}
