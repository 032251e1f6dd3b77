import type { WebSurveyProblem } from '@field-visit/domain';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { Banner } from '@/ui/banner';
import { TextButton } from '@/ui/button';

export type Notice = WebSurveyProblem | 'link_blocked' | 'camera_denied';

/** A problem that leaves the page usable, with what has been entered in it. */
export function WebSurveyNotice({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const dismissButton = <TextButton label={t('common.dismiss')} onPress={onDismiss} />;

  if (notice === 'camera_denied') {
    return (
      <Banner tone="warning" icon={CameraOff} title={t('webSurvey.cameraDenied')}>
        <TextButton label={t('common.openSettings')} onPress={() => void openAppSettings()} />
      </Banner>
    );
  }
  if (notice === 'link_blocked') {
    return (
      <Banner icon={Link2Off} title={t('webSurvey.linkBlocked')}>
        {dismissButton}
      </Banner>
    );
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t('webSurvey.refusedTitle')}
      message={t(`webSurvey.refusedMessage.${notice}`)}
    >
      {dismissButton}
    </Banner>
  );
}
