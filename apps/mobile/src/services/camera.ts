import type { Ref } from 'react';

export interface CameraService {
  /** Prompts if the user has not decided yet. Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  hasPermission(): boolean;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
}

export type CameraFacing = 'back' | 'front';

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  facing: CameraFacing;
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: Error) => void;
}

export interface ImageProcessor {
  /** Resolves to a new temporary JPEG: upright, at most `maxSidePx` long, and never upscaled. */
  resizePhoto(uri: string, maxSidePx: number): Promise<string>;
}
