import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, CameraViewProps } from '@/services/camera';
import type { DeviceControls } from './device-controls';

/** What the simulated camera is pointed at. */
export interface CameraScene {
  getViewfinderSource(): ImageProps['source'];
  /** Resolves to the URI of a JPEG. */
  capturePhoto(): Promise<string>;
}

export function createFakeCamera(controls: DeviceControls): CameraService {
  const hasPermission = () => controls.getState().isCameraAllowed;
  return { hasPermission, requestPermission: () => Promise.resolve(hasPermission()) };
}

export function createFakeCameraView(scene: CameraScene) {
  return function FakeCameraView({ ref, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: () => scene.capturePhoto() }));
    const reportReady = useEffectEvent(() => onReady({ hasFlash: true }));
    useEffect(() => {
      reportReady();
    }, []);
    return <Image source={scene.getViewfinderSource()} style={StyleSheet.absoluteFill} />;
  };
}
