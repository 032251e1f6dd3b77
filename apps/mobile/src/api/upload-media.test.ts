import { STALL_TIMEOUT_MS, uploadWithStallTimeout } from './upload-media';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startStalledUpload() {
  const uploader = { uploadFile: jest.fn(() => new Promise(() => undefined)) };
  void uploadWithStallTimeout(uploader, { onProgress: () => undefined });
  return uploader.uploadFile.mock.lastCall[0].signal;
}

it('aborts an upload that reports no progress until the timeout', () => {
  const signal = startStalledUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(signal.aborted).toBe(true);
});

it('keeps an upload whose timeout expired while the app was suspended', () => {
  const signal = startStalledUpload();

  jest.setSystemTime(Date.now() + 10 * 60_000);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(signal.aborted).toBe(false);
});
