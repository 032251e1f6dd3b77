import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { STORE_COORDINATES } from '@field-visit/domain/test';
import { createDeviceControls } from '../dev/device-controls';
import { createFakeServices } from '../dev/fake-services';
import { createFakeStorage } from '../dev/fake-storage';
import { fakeVideos, FakeVideoPlayer } from './fake-video';
import { FakeWebView } from './fake-web-view';
import { api } from './server';

export const SHELF_PHOTO = readFileSync(require.resolve('../../../demo-assets/shelf-1.jpg'));
const SHELF_VIDEO = readFileSync(require.resolve('../../../demo-assets/shelf-pan.mp4'));

/**
 * A simulated phone that talks to the real server. Its storage and files outlive any runtime
 * made from `services`. Replace a member of `services` to inject a fault.
 */
export function createDevice(conditions = {}, hostOverrides = {}) {
  const controls = createDeviceControls(conditions);
  const storedValues = new Map();
  const files = new Map();
  const blobsByUri = new Map();
  const socketMessages = [];
  const sharedFiles = [];
  let clockOffsetMs = 0;

  function openSocket(url) {
    const socket = new globalThis.nodeGlobals.WebSocket(url);
    socket.addEventListener('message', ({ data }) => socketMessages.push(JSON.parse(data)));
    return socket;
  }

  function createUri(blob) {
    const uri = `file:///${randomUUID()}`;
    blobsByUri.set(uri, blob);
    return uri;
  }

  const readFile = async (uri) => blobsByUri.get(uri);
  const capturePhoto = async () => createUri(new Blob([SHELF_PHOTO, randomUUID()]));
  const captureVideo = async () => createUri(new Blob([SHELF_VIDEO]));
  const cameraScene = { getViewfinderSource: () => undefined, capturePhoto, captureVideo };
  const services = createFakeServices({
    apiUrl: api.apiUrl,
    fetch: api.fetch,
    openSocket,
    openShareSheet: (content, fileName) => sharedFiles.push({ content, fileName }),
    storage: createFakeStorage(storedValues),
    clock: { getNow: () => new Date(Date.now() + clockOffsetMs) },
    createId: randomUUID,
    controls,
    blobs: files,
    blobUris: { createUri, readUri: readFile },
    cameraScene,
    videos: fakeVideos,
    VideoPlayer: FakeVideoPlayer,
    WebView: FakeWebView,
    chooseFile: async () => undefined,
    currentStore: { coordinates: STORE_COORDINATES },
    ...hostOverrides,
  });

  return {
    services,
    storedValues,
    socketMessages,
    sharedFiles,
    files,
    cameraScene,
    capturePhoto,
    captureVideo,
    readFile,
    setConditions: controls.setState,
    advanceClock: (durationMs) => (clockOffsetMs += durationMs),
  };
}
