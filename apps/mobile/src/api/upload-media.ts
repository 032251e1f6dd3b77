import type { MediaItem } from '@field-visit/domain';
import type { MediaUpload, MediaUploader } from '@/services/network';
import { buildAuthorizationHeader, type ApiClient } from './api-client';
import { parseResponseBody, toConnectionError } from './http';

const STALL_TIMEOUT_MS = 30_000;
const MAX_TIMER_DELAY_MS = 5000;
const MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4' } as const;

/** An upload may take any time, as long as it keeps making progress. */
export async function uploadWithStallTimeout(
  uploader: MediaUploader,
  upload: Omit<MediaUpload, 'signal'>,
) {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    const dueAtMs = Date.now() + STALL_TIMEOUT_MS;
    timer = setTimeout(() => {
      // iOS continues an upload while the app is suspended, and reports no progress meanwhile.
      const wasSuspended = Date.now() - dueAtMs > MAX_TIMER_DELAY_MS;
      if (wasSuspended) restartTimer();
      else controller.abort();
    }, STALL_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await uploader.uploadFile({
      ...upload,
      signal: controller.signal,
      onProgress: (fraction) => {
        restartTimer();
        upload.onProgress(fraction);
      },
    });
  } catch (error) {
    throw toConnectionError(error, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

function toFormFields({ id, kind, capturedAt, responseId, questionId, durationS }: MediaItem) {
  const fields = Object.entries({ id, kind, capturedAt, responseId, questionId, durationS });
  return Object.fromEntries(
    fields.filter(([, value]) => value !== null).map(([name, value]) => [name, String(value)]),
  );
}

export function uploadMediaItem(
  api: ApiClient,
  uploader: MediaUploader,
  { item, fileUri, onProgress }: { item: MediaItem } & Pick<MediaUpload, 'fileUri' | 'onProgress'>,
): Promise<void> {
  return api.sendAuthorized(async (accessToken) => {
    const { status, body } = await uploadWithStallTimeout(uploader, {
      url: api.buildUrl(`/visits/${item.visitId}/media`),
      headers: buildAuthorizationHeader(accessToken),
      fields: toFormFields(item),
      fileUri,
      mimeType: MIME_TYPES[item.kind],
      onProgress,
    });
    parseResponseBody(status, body, 'id');
  });
}
