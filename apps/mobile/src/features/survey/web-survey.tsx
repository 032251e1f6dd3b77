import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/message-screen';
import type { VisitDetail } from '@/data/plan';
import type { Survey } from '@/data/survey';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { WebSurveyPage } from './web-survey-page';

interface WebSurveyProps {
  detail: VisitDetail;
  survey: Survey;
  webUrl: string;
}

/** A page cannot be given earlier answers, so a submitted survey opens only on request. */
export function WebSurvey({ detail, survey: { template, response }, webUrl }: WebSurveyProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const [isAnsweringAgain, setIsAnsweringAgain] = useState(false);
  const appBar = { title: template.title, subtitle: detail.store.name };

  if (response && !(isAnsweringAgain && detail.isOpen)) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={ClipboardCheck}
        title={t('webSurvey.submittedTitle', { time: formatTime(response.submittedAt) })}
        message={t(detail.isOpen ? 'webSurvey.submittedMessage' : 'survey.closedNote')}
        footer={
          detail.isOpen && (
            <ActionBar>
              <Button
                icon={RotateCcw}
                label={t('webSurvey.answerAgain')}
                onPress={() => setIsAnsweringAgain(true)}
              />
            </ActionBar>
          )
        }
      />
    );
  }
  if (!detail.isOpen) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={Lock}
        title={t('webSurvey.closedTitle')}
        message={t('webSurvey.closedMessage')}
      />
    );
  }
  return <WebSurveyPage detail={detail} template={template} webUrl={webUrl} />;
}
