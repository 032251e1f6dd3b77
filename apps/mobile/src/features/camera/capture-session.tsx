import CameraOff from 'lucide-react-native/icons/camera-off';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '@/components/discard-guard';
import { RetryBar } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';
import type { VisitDetail } from '@/data/plan';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/context';
import { IconButton } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { CapturePreview, PreviewActions } from './capture-preview';
import { PreviousPhotoOverlay } from './previous-photo-overlay';
import { RecordingTimer } from './recording-timer';
import { ShutterFlash } from './shutter-flash';
import { useCaptureSession } from './use-capture-session';
import type { CaptureTarget } from './use-capture-target';
import { ViewfinderActions } from './viewfinder-actions';

/** The viewfinder, then the preview of each capture with Retake and Keep. */
export function CaptureSession({ detail, target }: { detail: VisitDetail; target: CaptureTarget }) {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const session = useCaptureSession(detail, target, cameraRef);
  const { cameraState, mode, capture, activeRecording, isFlashOn } = session;
  const appBar = { title: target.title, subtitle: target.subtitle, navigation: 'close' } as const;

  // A recording that the failure interrupted may still deliver its file.
  if (cameraState.status === 'failed' && !capture && !activeRecording) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={CameraOff}
        title={t('camera.unavailableTitle')}
        message={t('camera.unavailableMessage')}
        footer={<RetryBar onRetry={session.restartCamera} />}
      />
    );
  }

  const hasFlash = cameraState.status === 'ready' && cameraState.hasFlash;
  const flashButton = hasFlash && !capture && (
    <IconButton
      icon={isFlashOn ? Zap : ZapOff}
      color={isFlashOn ? 'primary' : 'text'}
      label={t(isFlashOn ? 'camera.turnFlashOff' : 'camera.turnFlashOn')}
      onPress={session.toggleFlash}
    />
  );
  return (
    <Screen>
      <AppBar {...appBar} actions={flashButton} />
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          mode={mode}
          facing={session.facing}
          isAudioEnabled={session.isAudioEnabled}
          isTorchOn={mode === 'video' && isFlashOn}
          isActive={session.isCameraActive}
          onReady={(capabilities) => session.setCameraState({ status: 'ready', ...capabilities })}
          onError={() => session.setCameraState({ status: 'failed' })}
        />
        {target.previousPhoto && (
          <PreviousPhotoOverlay {...target.previousPhoto} isHidden={capture !== null} />
        )}
        {activeRecording && <RecordingTimer startedAtMs={activeRecording.startedAtMs} />}
        {capture && <CapturePreview capture={capture} />}
        {session.shutterCount > 0 && <ShutterFlash key={session.shutterCount} />}
      </View>
      {capture ? (
        <PreviewActions capture={capture} keep={session.keep} onRetake={session.discardCapture} />
      ) : (
        <ViewfinderActions
          session={session}
          isVideoAllowed={target.questionId === null}
          latestItem={detail.mediaItems.at(-1)}
        />
      )}
      <DiscardGuard
        hasChanges={capture !== null || activeRecording !== null}
        isFinished={session.isKept}
        texts={{
          title: t(`camera.discardTitle.${mode}`),
          message: t('camera.discardMessage'),
          stayLabel: t('camera.goBack'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1, overflow: 'hidden' } });
