import { useEffect, useEffectEvent } from 'react';
import { useCameraDevice } from 'react-native-vision-camera';
import type { CameraFacing } from '@/services/camera';

// The device is undefined while the cameras are being listed, and stays so if there is none.
const DEVICE_TIMEOUT_MS = 5000;

/** Calls `onError` if no camera with `facing` is listed in time. */
export function useRequiredCameraDevice(facing: CameraFacing, onError: (error: Error) => void) {
  const device = useCameraDevice(facing);
  const reportMissingDevice = useEffectEvent(() =>
    onError(new Error(`No camera has facing ${facing}`)),
  );
  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);
  return device;
}
