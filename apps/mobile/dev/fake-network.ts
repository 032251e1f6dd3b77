import { shallow } from 'zustand/vanilla/shallow';
import type { OpenSocket } from '@/api/websocket-channel';
import type { MediaUploader, NetworkMonitor, NetworkStatus } from '@/services/network';
import type { DeviceConditions, DeviceControls } from './device-controls';

function toNetworkStatus({ isAirplaneMode, isWifi }: DeviceConditions): NetworkStatus {
  return { isConnected: !isAirplaneMode, isWifi: isWifi && !isAirplaneMode };
}

export function createFakeNetwork(controls: DeviceControls): NetworkMonitor {
  return {
    getStatus: () => Promise.resolve(toNetworkStatus(controls.getState())),
    subscribe(listener) {
      listener(toNetworkStatus(controls.getState()));
      return controls.subscribe((conditions, previousConditions) => {
        const status = toNetworkStatus(conditions);
        if (!shallow(status, toNetworkStatus(previousConditions))) listener(status);
      });
    },
  };
}

/** `realFetch`, except that it fails in airplane mode. */
export function createFakeFetch(controls: DeviceControls, realFetch: typeof fetch): typeof fetch {
  return (input, init) =>
    controls.getState().isAirplaneMode
      ? Promise.reject(new TypeError('Network request failed'))
      : realFetch(input, init);
}

/** Uploads to the real server through `fetch`, which reports no intermediate progress. */
export function createFetchUploader(
  sendRequest: typeof fetch,
  readFile: (uri: string) => Promise<Blob>,
): MediaUploader {
  return {
    async uploadFile({ url, headers, fields, fileUri, signal, onProgress }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', await readFile(fileUri), 'capture');
      const response = await sendRequest(url, { method: 'POST', headers, body, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}

/** `openRealSocket`, except that airplane mode closes its sockets. */
export function createFakeSocketOpener(
  controls: DeviceControls,
  openRealSocket: OpenSocket,
): OpenSocket {
  return (url) => {
    if (controls.getState().isAirplaneMode) throw new TypeError('Network request failed');
    const socket = openRealSocket(url);
    const unsubscribe = controls.subscribe(({ isAirplaneMode }) => {
      if (isAirplaneMode) socket.close();
    });
    socket.addEventListener('close', unsubscribe);
    return socket;
  };
}
