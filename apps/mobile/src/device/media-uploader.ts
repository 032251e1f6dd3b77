import { File, UploadType } from 'expo-file-system';
import type { MediaUploader } from '@/services/network';

/** Streams from disk. Expo's `fetch` would hold the whole file in memory and report no progress. */
export const deviceMediaUploader: MediaUploader = {
  uploadFile: ({ url, headers, fields, fileUri, mimeType, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? Math.min(1, bytesSent / totalBytes) : 0),
    }),
};
