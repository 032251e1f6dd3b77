import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MediaSource, VideoPlayerProps, VideoProcessor } from '@/services/video';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A `video` element cannot send headers, so the file is downloaded first. */
async function downloadVideo(sendRequest: typeof fetch, { uri, headers }: MediaSource) {
  if (uri.startsWith('blob:')) return uri;
  const response = await sendRequest(uri, { headers });
  if (!response.ok) throw new Error(`uri ${uri} answered with status ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

export function createBrowserVideos(sendRequest: typeof fetch): VideoProcessor {
  return {
    async loadPoster(source) {
      const video = document.createElement('video');
      video.src = await downloadVideo(sendRequest, source);
      // Seeking makes the browser decode a frame of a video that is not playing.
      video.currentTime = 0.01;
      await new Promise((resolve, reject) => {
        video.onseeked = resolve;
        video.onerror = reject;
      });
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return { uri: canvas.toDataURL('image/jpeg') };
    },
  };
}

export function createBrowserVideoPlayer(sendRequest: typeof fetch) {
  return function BrowserVideoPlayer({ source, label, onLoad, onError }: VideoPlayerProps) {
    const { data: objectUrl, isError } = useQuery({
      queryKey: ['browser-video', source.uri],
      queryFn: () => downloadVideo(sendRequest, source),
      gcTime: 0,
    });
    useEffect(() => {
      if (isError) onError();
    }, [isError, onError]);
    return (
      <video
        src={objectUrl}
        aria-label={label}
        autoPlay
        controls
        onLoadedData={onLoad}
        onError={onError}
        style={VIDEO_STYLE}
      />
    );
  };
}
