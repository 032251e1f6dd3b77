/** Downloaded images on disk, by URL. The system evicts them when it needs the space. */
export interface ImageCache {
  /** Resolves whether or not the download succeeded. */
  prefetchImage(url: string, headers: Record<string, string>): Promise<void>;
  findFileUri(url: string): Promise<string | undefined>;
}
