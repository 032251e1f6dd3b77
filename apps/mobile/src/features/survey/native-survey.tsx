import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { openCamera, openOwnMediaItem } from '@/components/navigation';
import type { PhotoHandlers } from '@/components/survey-form/answer-input';
import { SurveyForm } from '@/components/survey-form/survey-form';
import { submitResponse } from '@/data/actions/responses';
import { useLocalState, useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import type { Survey } from '@/data/survey';
import { useAction } from '@/data/use-action';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { AppBar, navigateBack } from '@/ui/headers';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useDraftForm } from './use-draft-form';

function DraftSavedMark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon source={Check} size={16} color="success" />
      <Text variant="bodySmall" color="textSecondary">
        {t('survey.draftSaved')}
      </Text>
    </Row>
  );
}

export function NativeSurvey({ detail, survey }: { detail: VisitDetail; survey: Survey }) {
  const { t } = useTranslation();
  const { localStore } = useUserRuntime();
  const { template, responseId, response } = survey;
  const { form, draftError } = useDraftForm(detail, survey);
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

  const submit = useAction(async () => {
    const answers = form.validateAnswers();
    if (!answers) return playHaptic('error');
    await submitResponse(localStore, { detail, template }, answers);
    playHaptic('success');
    navigateBack();
  });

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
          <SaveError error={submit.error ?? draftError} />
          <Button
            label={t(response ? 'survey.submitChanges' : 'survey.submit')}
            isLoading={submit.isRunning}
            onPress={() => submit.run()}
          />
        </ActionBar>
      ) : (
        <ActionBar note={{ icon: Lock, text: t('survey.closedNote') }} />
      )}
    </Screen>
  );
}
