import type { FileSharer } from '@/services/file-sharer';

export type ShareSheet = (content: Blob, fileName: string) => void;

/** Downloads from the real server through `fetch`, and hands the file to `openShareSheet`. */
export function createFakeFileSharer(
  sendRequest: typeof fetch,
  openShareSheet: ShareSheet,
): FileSharer {
  let content = new Blob();
  return {
    async downloadFile({ url, headers, fileName, signal, onProgress }) {
      const response = await sendRequest(url, { headers, signal });
      if (!response.ok) throw new Error(`Expected status 200, received ${response.status}`);
      content = await response.blob();
      onProgress({ receivedBytes: content.size, totalBytes: content.size });
      return fileName;
    },
    shareFile: (fileName) => Promise.resolve(openShareSheet(content, fileName)),
  };
}
