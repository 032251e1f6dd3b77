import { deriveResponseId } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/message-screen';
import { OwnVisitLoader } from '@/components/own-visit-loader';
import { useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { usePlan } from '@/data/plan-provider';
import { resolveSurvey } from '@/data/survey';
import { NativeSurvey } from './native-survey';
import { WebSurvey } from './web-survey';

function SurveyContent({ detail, templateId }: { detail: VisitDetail; templateId: string }) {
  const { t } = useTranslation();
  const { localStore } = useUserRuntime();
  const plan = usePlan();
  // Resolved once, so that a plan refresh cannot change the questions under the promoter.
  const [survey] = useState(() => {
    const template = detail.templates.find(({ id }) => id === templateId);
    const draft = localStore.state
      .getState()
      .drafts.get(deriveResponseId(detail.visit.id, templateId));
    return template && resolveSurvey(plan, detail, template, draft);
  });

  if (!survey) {
    return (
      <MessageScreen
        appBar={{ title: t('survey.title') }}
        icon={ClipboardX}
        title={t('survey.goneTitle')}
      />
    );
  }
  const { kind, webUrl } = survey.template;
  if (kind === 'web' && webUrl)
    return <WebSurvey detail={detail} survey={survey} webUrl={webUrl} />;
  return <NativeSurvey detail={detail} survey={survey} />;
}

export function SurveyScreen() {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return (
    <OwnVisitLoader>
      {(detail) => (
        <SurveyContent
          key={`${detail.visit.id}/${templateId}`}
          detail={detail}
          templateId={templateId}
        />
      )}
    </OwnVisitLoader>
  );
}
