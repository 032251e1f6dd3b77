import type { MediaKind } from '@field-visit/domain';
import type { Ref } from 'react';

export interface CameraService {
  /** Prompts if the user has not decided yet. Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  hasPermission(): boolean;
  /** Prompts if the user has not decided yet. Resolves to whether sound may be recorded. */
  requestMicrophonePermission(): Promise<boolean>;
}

export interface RecordingOptions {
  /** The recording stops by itself at this duration. */
  maxDurationS: number;
  /** Receives the URI of a complete, temporary MP4, whatever stopped the recording. */
  onFinish: (temporaryUri: string) => void;
  onError: (error: Error) => void;
}

export interface VideoRecording {
  /** Safe to call after the recording has ended. */
  stop(): void;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
  /** Resolves once the recording has started. */
  startRecording(options: RecordingOptions): Promise<VideoRecording>;
}

export type CameraFacing = 'back' | 'front';

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  facing: CameraFacing;
  mode: MediaKind;
  /** Requires the microphone permission. */
  isAudioEnabled: boolean;
  /** Keeps the light on continuously, as a video needs. */
  isTorchOn?: boolean;
  /** Called again after each change of `mode`. For video, `hasFlash` refers to the torch. */
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: Error) => void;
}

export interface ImageProcessor {
  /** Resolves to a new temporary JPEG: upright, at most `maxSidePx` long, and never upscaled. */
  resizePhoto(uri: string, maxSidePx: number): Promise<string>;
}
