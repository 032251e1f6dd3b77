import { File, UploadType } from 'expo-file-system';
import { AppState } from 'react-native';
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
      // On iOS a background session outlives the app's suspension, but the system may postpone
      // one that starts in the background, for longer than the background task runs.
      sessionType: AppState.currentState === 'background' ? 'foreground' : 'background',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? Math.min(1, bytesSent / totalBytes) : 0),
    }),
};
