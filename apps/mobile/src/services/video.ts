import type { ImageProps } from 'expo-image';

/** A local file, or a server's address with the headers that authorize the request. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoProcessor {
  /** Resolves to the video's first frame, at the size of a thumbnail. */
  loadPoster(source: MediaSource): Promise<NonNullable<ImageProps['source']>>;
}

/** The player fills its parent, starts at once, and has the platform's own controls. */
export interface VideoPlayerProps {
  source: MediaSource;
  label: string;
  onLoad?: () => void;
  onError: () => void;
}
