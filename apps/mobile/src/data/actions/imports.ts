import {
  ApiError,
  MAX_IMPORT_BYTES,
  type AppImportKind,
  type ImportFileProblem,
  type ImportOptions,
  type ImportPreview,
} from '@field-visit/domain';
import { buildAuthorizationHeader } from '@/api/api-client';
import { parseResponseBody } from '@/api/http';
import { uploadWithStallTimeout } from '@/api/upload-media';
import type { PickedFile } from '@/services/file-picker';
import type { UserRuntime } from '../user-runtime';

interface ImportRequest {
  kind: AppImportKind;
  file: PickedFile;
  options: ImportOptions;
  /** `fraction` of the file has been sent. */
  onProgress: (fraction: number) => void;
}

async function uploadImportFile(
  { api, services }: UserRuntime,
  path: string,
  request: ImportRequest,
) {
  const { file, options, onProgress } = request;
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    const problem: ImportFileProblem = { reason: 'too_many_bytes', limit: MAX_IMPORT_BYTES };
    const message = `sizeBytes must be at most ${MAX_IMPORT_BYTES}, received ${file.sizeBytes}`;
    throw new ApiError('limit_exceeded', message, problem);
  }
  return api.sendAuthorized(async (accessToken) => {
    const { status, body } = await uploadWithStallTimeout(services.mediaUploader, {
      url: api.buildUrl(path),
      headers: buildAuthorizationHeader(accessToken),
      fields: { options: JSON.stringify(options) },
      fileUri: file.uri,
      mimeType: 'application/octet-stream',
      onProgress,
    });
    return parseResponseBody<ImportPreview>(status, body, 'counts');
  });
}

export function previewImport(userRuntime: UserRuntime, request: ImportRequest) {
  return uploadImportFile(userRuntime, `/imports/${request.kind}/preview`, request);
}

/** Safe to repeat after a lost response, because a second import changes nothing. */
export async function applyImport(userRuntime: UserRuntime, request: ImportRequest) {
  try {
    return await uploadImportFile(userRuntime, `/imports/${request.kind}`, request);
  } finally {
    void userRuntime.refreshSnapshots();
  }
}
