import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Coordinates } from '@field-visit/domain';
import { Asset } from 'expo-asset';
import { del, get, set } from 'idb-keyval';
import type { Services } from '@/services/services';
import type { DeviceControls } from '../../mobile/dev/device-controls';
import type { CameraScene } from '../../mobile/dev/fake-camera';
import type { BlobUris } from '../../mobile/dev/fake-files';
import { createFakeFetch } from '../../mobile/dev/fake-network';
import { createFakeServices } from '../../mobile/dev/fake-services';
import { chooseFile } from './choose-file';
import { createBrowserVideoPlayer, createBrowserVideos } from './browser-video';
import { BrowserWebView } from './browser-web-view';

const STORE_KEY = 'storeCoordinates';
const DEFAULT_STORE_COORDINATES = '{ "lat": 19.3941, "lng": -99.1557 }';

const SHELF_PHOTOS = [
  require('../../../demo-assets/shelf-1.jpg'),
  require('../../../demo-assets/shelf-2.jpg'),
  require('../../../demo-assets/shelf-3.jpg'),
] as number[];
const SHELF_VIDEO = require('../../../demo-assets/shelf-pan.mp4') as number;

const blobUris: BlobUris = {
  createUri: (blob) => URL.createObjectURL(blob),
  readUri: async (uri) => (await fetch(uri)).blob(),
};

function createShelfScene(): CameraScene {
  let captureCount = 0;
  const getShelfUri = () =>
    Asset.fromModule(SHELF_PHOTOS[captureCount % SHELF_PHOTOS.length] ?? 0).uri;
  return {
    getViewfinderSource: () => ({ uri: getShelfUri() }),
    async capturePhoto() {
      const shelf = await blobUris.readUri(getShelfUri());
      captureCount += 1;
      // The bytes after the end marker make each file distinct, as real photos are.
      return blobUris.createUri(new Blob([shelf, crypto.randomUUID()], { type: 'image/jpeg' }));
    },
    captureVideo: async () =>
      blobUris.createUri(await blobUris.readUri(Asset.fromModule(SHELF_VIDEO).uri)),
  };
}

/** The browser's download stands for the share sheet. */
function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = blobUris.createUri(content);
  link.download = fileName;
  link.click();
}

/** The `apiUrl` item of local storage overrides the bundled address, for tests on a free port. */
export function createBrowserServices(controls: DeviceControls): Services {
  const downloadFile = createFakeFetch(controls, (input, init) => fetch(input, init));
  return createFakeServices({
    apiUrl: localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
    fetch: (input, init) => fetch(input, init),
    openSocket: (url) => new WebSocket(url),
    openShareSheet: saveFile,
    storage: createAsyncStorage('field-visit'),
    clock: { getNow: () => new Date() },
    createId: () => crypto.randomUUID(),
    controls,
    blobs: { get: (name) => get<Blob>(name), set, delete: del },
    blobUris,
    chooseFile,
    cameraScene: createShelfScene(),
    videos: createBrowserVideos(downloadFile),
    VideoPlayer: createBrowserVideoPlayer(downloadFile),
    WebView: BrowserWebView,
    currentStore: {
      get coordinates() {
        return JSON.parse(
          localStorage.getItem(STORE_KEY) ?? DEFAULT_STORE_COORDINATES,
        ) as Coordinates;
      },
      set coordinates(coordinates) {
        localStorage.setItem(STORE_KEY, JSON.stringify(coordinates));
      },
    },
  });
}
