import type { MediaUploader, NetworkMonitor } from '@/services/network';
import type { DeviceControls } from './device-controls';

export function createFakeNetwork(controls: DeviceControls): NetworkMonitor {
  return {
    subscribe(listener) {
      const reportStatus = () => listener({ isConnected: !controls.getState().isAirplaneMode });
      reportStatus();
      return controls.subscribe((conditions, previousConditions) => {
        if (conditions.isAirplaneMode !== previousConditions.isAirplaneMode) reportStatus();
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
