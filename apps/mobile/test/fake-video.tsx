import { useEffect } from 'react';
import { View } from 'react-native';

export const fakeVideos = { loadPoster: async ({ uri }) => ({ uri: `${uri}#poster` }) };

/** Plays nothing. Tests read `source` from its element, and fire `error` on it. */
export function FakeVideoPlayer({ source, label, onLoad, onError }) {
  useEffect(() => {
    onLoad?.();
  }, [onLoad]);
  return <View testID="video-player" aria-label={label} source={source} onError={onError} />;
}
