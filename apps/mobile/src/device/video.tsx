import {
  createVideoPlayer,
  useVideoPlayer,
  VideoView,
  type VideoPlayer,
  type VideoPlayerStatus,
} from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps, VideoProcessor } from '@/services/video';

const POSTER_SIDE_PX = 320;
const POSTER_BUFFER_DURATION_S = 1;

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`The video did not load: ${error?.message}`));
    });
  });
}

export const deviceVideos: VideoProcessor = {
  async loadPoster(source) {
    const player = createVideoPlayer(source);
    try {
      // The default buffer would download most of a remote video for one frame.
      player.bufferOptions = { preferredForwardBufferDuration: POSTER_BUFFER_DURATION_S };
      // iOS returns no thumbnails until the source has loaded.
      await waitUntilLoaded(player);
      const size = { maxWidth: POSTER_SIDE_PX, maxHeight: POSTER_SIDE_PX };
      const [poster] = await player.generateThumbnailsAsync([0], size);
      if (!poster) throw new Error(`The video at uri ${source.uri} has no frame at time 0`);
      return poster;
    } finally {
      player.release();
    }
  },
};

export function NativeVideoPlayer({ source, label, onLoad, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());
  const reportStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'readyToPlay') onLoad?.();
    if (status === 'error') onError();
  });
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => reportStatus(status));
    // A local file may have loaded before this effect ran.
    reportStatus(player.status);
    return () => subscription.remove();
  }, [player]);
  return (
    <VideoView
      player={player}
      accessibilityLabel={label}
      nativeControls
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
