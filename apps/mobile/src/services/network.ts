import type { SessionResponse } from '@field-visit/domain';

export interface NetworkStatus {
  isConnected: boolean;
  isWifi: boolean;
}

/** The system's opinion, which can be wrong either way. Only an API response is proof. */
export interface NetworkMonitor {
  getStatus(): Promise<NetworkStatus>;
  /** Calls `listener` with the current status and on every change. Returns an unsubscribe. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}

export interface AuthClient {
  signIn(username: string, password: string): Promise<SessionResponse>;
  refreshSession(refreshToken: string): Promise<SessionResponse>;
  signOut(refreshToken: string): Promise<void>;
}

export interface MediaUpload {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  fileUri: string;
  mimeType: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface MediaUploader {
  /** Sends a multipart form whose file part is named `file`. Resolves on any HTTP status. */
  uploadFile(upload: MediaUpload): Promise<{ status: number; body: string }>;
}
