import CameraOff from 'lucide-react-native/icons/camera-off';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/message-screen';
import { OwnVisitLoader } from '@/components/own-visit-loader';
import type { VisitDetail } from '@/data/plan';
import { useCameraPermission } from '@/data/use-camera-permission';
import { useServices } from '@/services/context';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { ThemeProvider } from '@/ui/theme';
import { CaptureSession } from './capture-session';
import { useCaptureTarget } from './use-capture-target';

function CameraContent({ detail }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const permission = useCameraPermission();
  const target = useCaptureTarget(detail);
  const appBar = { title: target.title, subtitle: target.subtitle, navigation: 'close' } as const;

  if (!detail.isOpen) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={Lock}
        title={t('camera.closedTitle')}
        message={t('camera.closedMessage')}
      />
    );
  }
  if (permission === 'requesting') {
    return (
      <Screen>
        <AppBar {...appBar} />
      </Screen>
    );
  }
  if (permission === 'denied') {
    return (
      <MessageScreen
        appBar={appBar}
        icon={CameraOff}
        title={t('camera.permissionTitle')}
        message={t('camera.permissionMessage')}
        footer={
          <ActionBar>
            <Button
              icon={Settings}
              label={t('common.openSettings')}
              onPress={() => void openAppSettings()}
            />
          </ActionBar>
        }
      />
    );
  }
  return <CaptureSession detail={detail} target={target} />;
}

export function CameraScreen() {
  return (
    <ThemeProvider scheme="dark">
      <OwnVisitLoader>{(detail) => <CameraContent detail={detail} />}</OwnVisitLoader>
    </ThemeProvider>
  );
}
