import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { openCamera, openOwnMediaItem } from '@/components/navigation';
import type { PhotoHandlers } from '@/components/survey-form/answer-input';
import { SurveyActions } from '@/components/survey-form/survey-actions';
import { SurveyForm } from '@/components/survey-form/survey-form';
import { useLocalState } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import type { Survey } from '@/data/survey';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { CAPPED_FONT_SCALE } from '@/ui/tokens';
import { UnusualPricesSheet } from './unusual-prices-sheet';
import { useDraftForm } from './use-draft-form';
import { useSurveySubmission } from './use-survey-submission';

function DraftSavedMark() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const Layout = isNarrow ? Column : Row;
  return (
    <Layout accessible align="center" gap={isNarrow ? undefined : 'xs'}>
      <Icon source={Check} size={16} color="success" />
      <Text
        variant={isNarrow ? 'caption' : 'bodySmall'}
        color="textSecondary"
        maxFontSizeMultiplier={CAPPED_FONT_SCALE}
      >
        {t('survey.draftSaved')}
      </Text>
    </Layout>
  );
}

export function NativeSurvey({ detail, survey }: { detail: VisitDetail; survey: Survey }) {
  const { t } = useTranslation();
  const { template, responseId, response } = survey;
  const { form, draftError } = useDraftForm(detail, survey);
  const submission = useSurveySubmission(form, { detail, template });
  const hasDraft = useLocalState((state) => state.drafts.has(responseId));
  const visitId = detail.visit.id;

  const photoHandlers = useMemo(
    (): PhotoHandlers => ({
      onAdd: (question) =>
        openCamera(visitId, { templateId: template.id, questionId: question.id }),
      onOpen: openOwnMediaItem,
    }),
    [visitId, template.id],
  );

  return (
    <Screen>
      <AppBar
        title={template.title}
        subtitle={detail.store.name}
        trailing={hasDraft && !draftError && <DraftSavedMark />}
      />
      <SurveyForm form={form} photoHandlers={photoHandlers} isReadOnly={!detail.isOpen} />
      {detail.isOpen ? (
        <ActionBar>
          <SaveError error={submission.error ?? draftError} />
          <SurveyActions form={form}>
            <Button
              label={t(response ? 'survey.submitChanges' : 'survey.submit')}
              isLoading={submission.isSaving}
              onPress={submission.submit}
            />
          </SurveyActions>
        </ActionBar>
      ) : (
        <ActionBar note={{ icon: Lock, text: t('survey.closedNote') }} />
      )}
      <UnusualPricesSheet {...submission.sheetProps} />
    </Screen>
  );
}
