import type { MediaItem } from '@field-visit/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { CameraControls, ModeSwitch } from './camera-controls';
import { LowStorageBanner } from './low-storage-banner';
import { ShutterButton } from './shutter-button';
import type { CaptureSessionState } from './use-capture-session';

interface ViewfinderActionsProps {
  session: CaptureSessionState;
  isVideoAllowed: boolean;
  latestItem: MediaItem | undefined;
}

export function ViewfinderActions({ session, isVideoAllowed, latestItem }: ViewfinderActionsProps) {
  const { t } = useTranslation();
  const { mode, shutter, activeRecording, cameraState } = session;
  const isSilent = mode === 'video' && !session.isAudioEnabled;
  const canStart = cameraState.status === 'ready' && !shutter.isRunning;
  return (
    <ActionBar
      hasDivider={false}
      note={isSilent ? { icon: MicOff, text: t('camera.noSound') } : undefined}
    >
      {shutter.error ? (
        <Banner tone="danger" icon={CircleAlert} title={t(`camera.captureFailed.${mode}`)} />
      ) : (
        <LowStorageBanner isCompact />
      )}
      {isVideoAllowed && (
        <ModeSwitch mode={mode} isHidden={shutter.isRunning} onSelect={session.selectMode} />
      )}
      <CameraControls
        latestItem={latestItem}
        isBusy={shutter.isRunning}
        onSwitchCamera={session.switchCamera}
      >
        <ShutterButton
          mode={mode}
          recordingStartedAtMs={activeRecording?.startedAtMs}
          isDisabled={!activeRecording && !canStart}
          onPress={() => (activeRecording ? activeRecording.stop() : shutter.run())}
        />
      </CameraControls>
    </ActionBar>
  );
}
