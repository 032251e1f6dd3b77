import { uploadWithStallTimeout } from './upload-media';

const UPLOAD_DURATION_MS = 90_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reports progress at the given times. Resolves to the response or the error. */
function startUpload(progressTimesMs, durationMs = UPLOAD_DURATION_MS) {
  const uploadFile = ({ signal, onProgress }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      for (const timeMs of progressTimesMs) setTimeout(onProgress, timeMs, timeMs / durationMs);
      setTimeout(() => resolve({ status: 200 }), durationMs);
    });
  return uploadWithStallTimeout({ uploadFile }, { onProgress() {} }).catch((error) => error);
}

it('completes an upload that takes 90 s but keeps making progress', async () => {
  const result = startUpload([25_000, 50_000, 75_000]);

  await jest.advanceTimersByTimeAsync(UPLOAD_DURATION_MS);

  expect(await result).toMatchObject({ status: 200 });
});

it('aborts an upload that makes no progress for 30 s', async () => {
  const result = startUpload([25_000]);

  await jest.advanceTimersByTimeAsync(UPLOAD_DURATION_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('completes an upload whose timeout expired while the app was suspended', async () => {
  const result = startUpload([], 40_000);

  jest.setSystemTime(Date.now() + 10 * 60_000);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(await result).toMatchObject({ status: 200 });
});
