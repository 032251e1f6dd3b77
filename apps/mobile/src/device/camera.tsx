import { useEffect, useImperativeHandle, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraService, CameraViewProps } from '@/services/camera';
import { useRequiredCameraDevice } from './use-required-camera-device';
import { startVideoRecording } from './video-recording';

const VIDEO_BITS_PER_SECOND = 1_500_000;

export const deviceCamera: CameraService = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: async () =>
    deviceCamera.hasPermission() || VisionCamera.requestCameraPermission(),
  requestMicrophonePermission: async () =>
    VisionCamera.microphonePermissionStatus === 'authorized' ||
    VisionCamera.requestMicrophonePermission(),
};

/**
 * The library's `torchMode` prop is applied before the camera has opened, which Android rejects
 * through `onError`, and is not applied again after a restart, which turns the torch off.
 */
function useTorch(isTorchOn: boolean) {
  const cameraRef = useRef<CameraRef>(null);
  const [sessionRevision, reapplyTorch] = useReducer((revision: number) => revision + 1, 0);
  useEffect(() => {
    // This rejects while the camera is closed, or if it has no torch. Capture works regardless.
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [isTorchOn, sessionRevision]);
  return { cameraRef, reapplyTorch };
}

export function NativeCameraView({
  ref,
  isActive,
  facing,
  mode,
  isAudioEnabled,
  isTorchOn = false,
  onReady,
  onError,
}: CameraViewProps) {
  const device = useRequiredCameraDevice(facing, onError);
  // iOS defaults to HEIC. A resolution near the stored size keeps cheap phones responsive.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const videoOutput = useVideoOutput({
    fileType: 'mp4',
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: isAudioEnabled,
  });
  const hasFlash = (mode === 'photo' ? device?.hasFlash : device?.hasTorch) ?? false;
  const { cameraRef, reapplyTorch } = useTorch(isTorchOn);

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const flashMode = isFlashOn && hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
    startRecording: (options) => startVideoRecording(videoOutput, options),
  }));

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[mode === 'photo' ? photoOutput : videoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={() => {
        reapplyTorch();
        onReady({ hasFlash });
      }}
      onStarted={reapplyTorch}
      onError={onError}
    />
  );
}
