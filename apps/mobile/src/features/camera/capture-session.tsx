import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RetryBar, SaveError } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';
import { keepPhoto, type CapturedMedia } from '@/data/actions/media';
import { useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { useAction } from '@/data/use-action';
import { useIsAppInForeground } from '@/data/use-app-state';
import type { CameraFacing, CameraHandle } from '@/services/camera';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { AppBar, navigateBack } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { useTheme } from '@/ui/theme';
import { CameraControls } from './camera-controls';
import type { CaptureTarget } from './use-capture-target';

type CameraState = { status: 'starting' | 'failed' } | { status: 'ready'; hasFlash: boolean };

/** The viewfinder, then the preview of each capture with Retake and Keep. */
export function CaptureSession({ detail, target }: { detail: VisitDetail; target: CaptureTarget }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const userRuntime = useUserRuntime();
  const { CameraView, clock, createId } = userRuntime.services;
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>({ status: 'starting' });
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [capture, setCapture] = useState<CapturedMedia | null>(null);
  const { title, subtitle, responseId, questionId } = target;
  const appBar = { title, subtitle, navigation: 'close' } as const;

  const takePhoto = useAction(async () => {
    playHaptic('impact');
    const capturedAt = clock.getNow().toISOString();
    const temporaryUri = await cameraRef.current?.capturePhoto({ isFlashOn });
    if (temporaryUri === undefined) return;
    setCapture({
      id: createId(),
      kind: 'photo',
      durationS: null,
      responseId,
      questionId,
      capturedAt,
      temporaryUri,
    });
  });

  const keep = useAction(async (keptCapture: CapturedMedia) => {
    await keepPhoto(userRuntime, detail, keptCapture);
    playHaptic('success');
    navigateBack();
  });

  if (cameraState.status === 'failed' && !capture) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={CameraOff}
        title={t('camera.unavailableTitle')}
        message={t('camera.unavailableMessage')}
        footer={
          <RetryBar
            onRetry={() => {
              setFacing('back');
              setCameraState({ status: 'starting' });
            }}
          />
        }
      />
    );
  }

  const flashButton = !capture && cameraState.status === 'ready' && cameraState.hasFlash && (
    <IconButton
      icon={isFlashOn ? Zap : ZapOff}
      color={isFlashOn ? 'primary' : 'text'}
      label={t(isFlashOn ? 'camera.turnFlashOff' : 'camera.turnFlashOn')}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );
  return (
    <Screen>
      <AppBar {...appBar} trailing={flashButton} />
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          isActive={isFocused && isInForeground && !capture}
          onReady={({ hasFlash }) => setCameraState({ status: 'ready', hasFlash })}
          onError={() => setCameraState({ status: 'failed' })}
        />
        {capture && (
          <Image
            accessible
            accessibilityLabel={t('camera.preview')}
            source={{ uri: capture.temporaryUri }}
            contentFit="contain"
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
          />
        )}
      </View>
      {capture ? (
        <ActionBar>
          <SaveError error={keep.error} />
          <ButtonRow>
            <Button
              variant="tonal"
              icon={RotateCcw}
              label={t('camera.retake')}
              isDisabled={keep.isRunning}
              onPress={() => setCapture(null)}
            />
            <Button
              icon={Check}
              label={t('camera.keep')}
              isLoading={keep.isRunning}
              onPress={() => keep.run(capture)}
            />
          </ButtonRow>
        </ActionBar>
      ) : (
        <ActionBar hasDivider={false}>
          {takePhoto.error && (
            <Banner tone="danger" icon={CircleAlert} title={t('camera.captureFailed')} />
          )}
          <CameraControls
            latestItem={detail.mediaItems.at(-1)}
            isShutterDisabled={cameraState.status !== 'ready' || takePhoto.isRunning}
            onShutter={() => takePhoto.run()}
            onSwitchCamera={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1, overflow: 'hidden' } });
