import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';

export function listTemporaryFiles({ config }) {
  return readdir(path.join(config.mediaDirectory, 'temporary'));
}

export function waitUntilTemporaryFileCount(api, fileCount) {
  return vi.waitUntil(async () => (await listTemporaryFiles(api)).length === fileCount, 20_000);
}

/** Sends an upload up to the end of `bytes`, and leaves its body open until `finishUpload`. */
export function startUpload(api, { promoter, visit }, fields, bytes) {
  const request = http.request(`${api.apiUrl}/visits/${visit.id}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${promoter.session.accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  onTestFinished(() => void request.destroy());
  // A test ends the connection on purpose, and then `status` resolves to undefined.
  request.on('error', () => undefined);
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => undefined,
  );
  const partHeader = '--boundary\r\ncontent-disposition: form-data';
  for (const [name, value] of Object.entries(fields)) {
    request.write(`${partHeader}; name="${name}"\r\n\r\n${value}\r\n`);
  }
  request.write(`${partHeader}; name="file"; filename="capture"\r\n\r\n`);
  request.write(bytes);
  return {
    status,
    abortUpload: () => request.destroy(),
    /** Resolves when the whole body has been sent. */
    finishUpload: () => new Promise((resolve) => request.end('\r\n--boundary--\r\n', resolve)),
  };
}
