import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type {
  CameraService,
  CameraViewProps,
  RecordingOptions,
  VideoRecording,
} from '@/services/camera';
import type { DeviceControls } from './device-controls';

/** What the simulated camera is pointed at. */
export interface CameraScene {
  getViewfinderSource(): ImageProps['source'];
  /** Resolves to the URI of a JPEG. */
  capturePhoto(): Promise<string>;
  /** Resolves to the URI of an MP4. */
  captureVideo(): Promise<string>;
}

export function createFakeCamera(controls: DeviceControls): CameraService {
  const hasPermission = () => controls.getState().isCameraAllowed;
  return {
    hasPermission,
    requestPermission: () => Promise.resolve(hasPermission()),
    requestMicrophonePermission: () => Promise.resolve(controls.getState().isMicrophoneAllowed),
  };
}

function startFakeRecording(scene: CameraScene, options: RecordingOptions): VideoRecording {
  const limitTimer = setTimeout(stopRecording, options.maxDurationS * 1000);
  function stopRecording(): void {
    clearTimeout(limitTimer);
    scene.captureVideo().then(options.onFinish, options.onError);
  }
  return { stop: stopRecording };
}

export function createFakeCameraView(controls: DeviceControls, scene: CameraScene) {
  return function FakeCameraView({ ref, mode, onReady, onError }: CameraViewProps) {
    const status = useStore(controls, ({ cameraStatus }) => cameraStatus);
    useImperativeHandle(ref, () => ({
      capturePhoto: () => scene.capturePhoto(),
      startRecording: (options) => Promise.resolve(startFakeRecording(scene, options)),
    }));
    const reportStatus = useEffectEvent(() =>
      status === 'working'
        ? onReady({ hasFlash: true })
        : onError(new Error(`cameraStatus is ${status}`)),
    );
    useEffect(() => {
      reportStatus();
    }, [mode, status]);
    if (status === 'crashing') throw new Error('cameraStatus is crashing');
    return <Image source={scene.getViewfinderSource()} style={StyleSheet.absoluteFill} />;
  };
}
