import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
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

export function NativeCameraView({
  ref,
  isActive,
  facing,
  mode,
  isAudioEnabled,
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
  const hasFlash = device?.hasFlash ?? false;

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
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[mode === 'photo' ? photoOutput : videoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={() => onReady({ hasFlash })}
      onError={onError}
    />
  );
}
