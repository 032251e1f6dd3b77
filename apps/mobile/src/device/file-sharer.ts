import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '@/services/file-sharer';

const DIRECTORY_NAME = 'shared-files';

export const deviceFileSharer: FileSharer = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    // The receiving app may read a file after the share sheet closes, so it is deleted only now.
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    // On Android a task waits 60 s for data, and `File.downloadFileAsync` only 10 s.
    await File.createDownloadTask(url, file, {
      headers,
      signal,
      sessionType: 'foreground',
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress({ receivedBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null }),
    }).downloadAsync();
    return file.uri;
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
