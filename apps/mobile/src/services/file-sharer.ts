export interface DownloadProgress {
  receivedBytes: number;
  /** Null while the server is still producing the file. */
  totalBytes: number | null;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export interface FileSharer {
  /** Resolves to a temporary file's URI. Rejects on an abort, and on any status outside 2xx. */
  downloadFile(download: FileDownload): Promise<string>;
  /** Opens the share sheet. Also resolves if the user dismisses it. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
