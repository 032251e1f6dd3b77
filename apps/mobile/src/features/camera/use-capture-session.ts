import type { MediaKind } from '@field-visit/domain';
import { useIsFocused } from 'expo-router';
import { useState, type RefObject } from 'react';
import { keepMedia, type CapturedMedia } from '@/data/actions/media';
import { useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { useAction } from '@/data/use-action';
import { useIsAppInForeground } from '@/data/use-app-state';
import type { CameraFacing, CameraHandle } from '@/services/camera';
import { playHaptic } from '@/ui/haptics';
import type { CaptureTarget } from './use-capture-target';
import { useVideoRecording } from './use-video-recording';

type CameraState = { status: 'starting' | 'failed' } | { status: 'ready'; hasFlash: boolean };

/** The camera's settings, and the one capture that is waiting for Retake or Keep. */
export function useCaptureSession(
  detail: VisitDetail,
  { responseId, questionId }: CaptureTarget,
  cameraRef: RefObject<CameraHandle | null>,
) {
  const userRuntime = useUserRuntime();
  const { camera, clock, createId } = userRuntime.services;
  const isFocused = useIsFocused();
  const isVisible = useIsAppInForeground() && isFocused;
  const [cameraState, setCameraState] = useState<CameraState>({ status: 'starting' });
  const [mode, setMode] = useState<MediaKind>('photo');
  const [isAudioEnabled, setIsAudioEnabled] = useState(false);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [capture, setCapture] = useState<CapturedMedia | null>(null);
  const [isKept, setIsKept] = useState(false);
  const [shutterCount, setShutterCount] = useState(0);

  function signalShutter(): void {
    playHaptic('impact');
    setShutterCount((count) => count + 1);
  }

  function showCapture(fields: Omit<CapturedMedia, 'id' | 'responseId' | 'questionId'>): void {
    setCapture({ ...fields, id: createId(), responseId, questionId });
  }

  const takePhoto = useAction(async () => {
    signalShutter();
    const capturedAt = clock.getNow().toISOString();
    const temporaryUri = await cameraRef.current?.capturePhoto({ isFlashOn });
    if (temporaryUri) showCapture({ kind: 'photo', durationS: null, capturedAt, temporaryUri });
  });

  const { record, activeRecording } = useVideoRecording({
    cameraRef,
    isVisible,
    onRecorded(video) {
      signalShutter();
      showCapture({ ...video, kind: 'video' });
    },
  });

  const selectMode = useAction(async (selectedMode: MediaKind) => {
    if (selectedMode === mode || record.isRunning) return;
    if (selectedMode === 'video') {
      setIsAudioEnabled(await camera.requestMicrophonePermission().catch(() => false));
    }
    setCameraState({ status: 'starting' });
    setMode(selectedMode);
  });

  const keep = useAction(async (keptCapture: CapturedMedia) => {
    await keepMedia(userRuntime, detail, keptCapture);
    playHaptic('success');
    setIsKept(true);
  });

  return {
    cameraState,
    setCameraState,
    // Stopping the camera before its recorder has finished would lose the video on iOS.
    isCameraActive: record.isRunning || (isVisible && !capture),
    mode,
    selectMode: selectMode.run,
    isAudioEnabled,
    facing,
    switchCamera: () => setFacing(facing === 'back' ? 'front' : 'back'),
    isFlashOn,
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    shutter: mode === 'photo' ? takePhoto : record,
    shutterCount,
    activeRecording,
    capture,
    discardCapture: () => setCapture(null),
    keep,
    isKept,

    restartCamera(): void {
      setFacing('back');
      setMode('photo');
      setCameraState({ status: 'starting' });
    },
  };
}

export type CaptureSessionState = ReturnType<typeof useCaptureSession>;
