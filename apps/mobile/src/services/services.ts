import type { Coordinates } from '@field-visit/domain';
import type { ComponentType } from 'react';
import type { BarcodeScannerViewProps } from './barcode-scanner';
import type { CameraService, CameraViewProps, ImageProcessor } from './camera';
import type { FileSharer } from './file-sharer';
import type { ImageCache } from './image-cache';
import type { FilePicker } from './file-picker';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { AuthClient, MediaUploader, NetworkMonitor } from './network';
import type { NotificationChannel } from './notifications';
import type { FileStorage, KeyValueStorage, SecureStorage } from './storage';
import type { VideoPlayerProps, VideoProcessor } from './video';
import type { WebViewProps } from './web-view';

export interface Clock {
  getNow(): Date;
}

/** Everything that the app takes from the device and the network. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  fetch: typeof fetch;
  authClient: AuthClient;
  mediaUploader: MediaUploader;
  network: NetworkMonitor;
  notificationChannel: NotificationChannel;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStorage;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  location: LocationService;
  camera: CameraService;
  images: ImageProcessor;
  videos: VideoProcessor;
  imageCache: ImageCache;
  clock: Clock;
  createId: () => string;
  /** The phone's BCP 47 language tags, most preferred first. */
  listLanguageTags: () => string[];
  openAppSettings: () => Promise<void>;
  /** Hands `destination` to the phone's maps app. Rejects if there is none. */
  openDirections: (destination: Coordinates) => Promise<void>;
  CameraView: ComponentType<CameraViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  BarcodeScannerView: ComponentType<BarcodeScannerViewProps>;
  WebView: ComponentType<WebViewProps>;
  /** Null on a build that has no map provider. */
  MapView: ComponentType<MapViewProps> | null;
}
