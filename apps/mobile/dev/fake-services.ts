import type { Coordinates } from '@field-visit/domain';
import { Linking } from 'react-native';
import { createHttpAuthClient } from '@/api/http-auth-client';
import { createWebSocketChannel, type OpenSocket } from '@/api/websocket-channel';
import type { Services } from '@/services/services';
import { version } from '../package.json';
import type { DeviceControls } from './device-controls';
import { createFakeBarcodeScannerView } from './fake-barcode-scanner';
import { createFakeCamera, createFakeCameraView, type CameraScene } from './fake-camera';
import { createFakeFilePicker, type ChooseFile } from './fake-file-picker';
import { createFakeFileSharer, type ShareSheet } from './fake-file-sharer';
import { createFakeFiles, type BlobStore, type BlobUris } from './fake-files';
import { createFakeImageCache } from './fake-image-cache';
import { createFakeLocation } from './fake-location';
import { createFakeMapView } from './fake-map';
import {
  createFakeFetch,
  createFakeNetwork,
  createFakeSocketOpener,
  createFetchUploader,
} from './fake-network';
import { createFakeSecureStorage, createFallibleStorage } from './fake-storage';
import { createFallibleWebView } from './fallible-web-view';

/** What a browser or a test runner provides in place of a phone. */
interface FakeHost extends Pick<
  Services,
  'apiUrl' | 'fetch' | 'storage' | 'clock' | 'createId' | 'videos' | 'VideoPlayer' | 'WebView'
> {
  openSocket: OpenSocket;
  openShareSheet: ShareSheet;
  controls: DeviceControls;
  blobs: BlobStore;
  blobUris: BlobUris;
  chooseFile: ChooseFile;
  cameraScene: CameraScene;
  /** The store that the simulated position is measured from: the last one shown on a map. */
  currentStore: { coordinates: Coordinates };
}

/** Stand-ins for the hardware only. Requests go to the real server at `apiUrl`. */
export function createFakeServices(host: FakeHost): Services {
  const { apiUrl, clock, createId, controls, blobUris, currentStore } = host;
  const storage = createFallibleStorage(controls, host.storage);
  const fetch = createFakeFetch(controls, host.fetch);
  return {
    apiUrl,
    appVersion: version,
    fetch,
    storage,
    clock,
    createId,
    authClient: createHttpAuthClient({ apiUrl, fetch }),
    mediaUploader: createFetchUploader(fetch, (uri) => blobUris.readUri(uri)),
    network: createFakeNetwork(controls),
    notificationChannel: createWebSocketChannel(
      apiUrl,
      createFakeSocketOpener(controls, host.openSocket),
    ),
    secureStorage: createFakeSecureStorage(storage),
    files: createFakeFiles(controls, host.blobs, blobUris),
    filePicker: createFakeFilePicker(host.chooseFile, blobUris),
    fileSharer: createFakeFileSharer(fetch, host.openShareSheet),
    location: createFakeLocation(controls, clock, () => currentStore.coordinates),
    camera: createFakeCamera(controls),
    // The scene's photos are already below the size limit.
    images: { resizePhoto: (uri) => Promise.resolve(uri) },
    videos: host.videos,
    imageCache: createFakeImageCache(fetch, host.blobs, blobUris),
    listLanguageTags: () => [controls.getState().languageTag],
    // Stands for a user who grants every permission in the system settings.
    openAppSettings: () =>
      Promise.resolve(controls.setState({ locationPermission: 'granted', isCameraAllowed: true })),
    // A web map stands for the phone's maps app.
    openDirections: async ({ lat, lng }) => {
      await Linking.openURL(`https://www.openstreetmap.org/directions?to=${lat},${lng}`);
    },
    CameraView: createFakeCameraView(controls, host.cameraScene),
    VideoPlayer: host.VideoPlayer,
    BarcodeScannerView: createFakeBarcodeScannerView(host.cameraScene),
    WebView: createFallibleWebView(controls, host.WebView),
    MapView: createFakeMapView((coordinates) => (currentStore.coordinates = coordinates)),
  };
}
