import { act, render } from '@testing-library/react-native';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';
import { deviceVideos, NativeVideoPlayer } from './video';

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  useVideoPlayer: jest.fn(),
  VideoView: 'VideoView',
}));

const SOURCE = { uri: 'https://api.example.com/media/1', headers: { authorization: 'Bearer 1' } };

function createPlayer() {
  const player = {
    addListener: jest.fn(() => ({ remove() {} })),
    generateThumbnailsAsync: jest.fn(async () => ['first frame']),
    release: jest.fn(),
    emitStatus: (status) => player.addListener.mock.lastCall[1]({ status }),
  };
  createVideoPlayer.mockReturnValue(player);
  useVideoPlayer.mockReturnValue(player);
  return player;
}

describe('deviceVideos.loadPoster', () => {
  it('decodes no frame while the source is loading', async () => {
    const player = createPlayer();
    void deviceVideos.loadPoster(SOURCE);

    await act(async () => player.emitStatus('loading'));

    expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
  });

  it('resolves to the first frame once the source has loaded', async () => {
    const player = createPlayer();
    const poster = deviceVideos.loadPoster(SOURCE);

    player.emitStatus('readyToPlay');

    expect(await poster).toBe('first frame');
  });

  it('rejects when the source does not load', async () => {
    const player = createPlayer();
    const poster = deviceVideos.loadPoster(SOURCE);

    player.emitStatus('error');

    await expect(poster).rejects.toThrow('The video did not load');
  });

  it.each(['readyToPlay', 'error'])('releases the player after the status %s', async (status) => {
    const player = createPlayer();
    const poster = deviceVideos.loadPoster(SOURCE);

    player.emitStatus(status);
    await Promise.allSettled([poster]);

    expect(player.release).toHaveBeenCalledTimes(1);
  });
});

describe('NativeVideoPlayer', () => {
  it('gives the player the authorization header', () => {
    createPlayer();

    render(<NativeVideoPlayer source={SOURCE} label="Video" />);

    expect(useVideoPlayer.mock.lastCall[0]).toEqual(SOURCE);
  });

  it('reports a source that loaded before it subscribed', () => {
    createPlayer().status = 'readyToPlay';
    const onLoad = jest.fn();

    render(<NativeVideoPlayer source={SOURCE} label="Video" onLoad={onLoad} />);

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['readyToPlay', 'onLoad'],
    ['error', 'onError'],
  ])('maps the status %s to %s', (status, handlerName) => {
    const player = createPlayer();
    const handler = jest.fn();
    render(<NativeVideoPlayer source={SOURCE} label="Video" {...{ [handlerName]: handler }} />);

    act(() => player.emitStatus(status));

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
