import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { CameraService, CameraViewProps } from '@/services/camera';

// The device is undefined while the cameras are being listed, and stays so if there is none.
const DEVICE_TIMEOUT_MS = 5000;

export const deviceCamera: CameraService = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: async () =>
    deviceCamera.hasPermission() || VisionCamera.requestCameraPermission(),
};

export function NativeCameraView({ ref, isActive, facing, onReady, onError }: CameraViewProps) {
  const device = useCameraDevice(facing);
  // iOS defaults to HEIC. A resolution near the stored size keeps cheap phones responsive.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const hasFlash = device?.hasFlash ?? false;

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const flashMode = isFlashOn && hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));

  const reportMissingDevice = useEffectEvent(() =>
    onError(new Error(`No camera has facing ${facing}`)),
  );
  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={() => onReady({ hasFlash })}
      onError={onError}
    />
  );
}
