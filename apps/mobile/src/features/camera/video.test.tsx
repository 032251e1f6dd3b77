import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createDevice } from '../../../test/create-device';
import { keepVideo, recordVideo, startRecording } from '../../../test/pages/camera-page';
import { renderOpenVisit } from '../../../test/pages/visit-page';
import {
  renderSignedInApp,
  setAppState,
  tapControl,
  waitUntilSynced,
} from '../../../test/render-app';
import { api, getReview } from '../../../test/server';

/** Shows a sent video on a second phone, which does not have the file. */
async function renderRemoteVideo() {
  const { device, promoter, visit } = await renderOpenVisit();
  await keepVideo(device);
  await waitUntilSynced();
  screen.unmount();
  await renderSignedInApp(promoter, `/visits/${visit.id}`, createDevice());
  await tapControl(/^Video taken at/);
  return screen.findByTestId('video-player');
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

describe('Recording a video', () => {
  it('sends the kept video with its duration', async () => {
    const { device, promoter, visit } = await renderOpenVisit();

    await keepVideo(device, 24);
    await waitUntilSynced();

    expect((await getReview(promoter, visit)).mediaItems).toMatchObject([
      { kind: 'video', durationS: expect.closeTo(24, -1), responseId: null },
    ]);
  });

  it('never reports more than 60 seconds', async () => {
    const { device } = await renderOpenVisit();

    await keepVideo(device, 75);

    expect(await screen.findByText('1:00', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows the elapsed time and the limit', async () => {
    const { device } = await renderOpenVisit();
    await startRecording();

    device.advanceClock(30_000);

    expect(await screen.findByLabelText(/^Recording, 0:3\d of 1:00$/)).toBeOnTheScreen();
  });

  it('offers what was recorded when the app leaves the foreground', async () => {
    await renderOpenVisit();
    await startRecording();
    await screen.findByRole('button', { name: 'Stop recording' });

    await setAppState('inactive');

    expect(await screen.findByLabelText('Video preview')).toBeOnTheScreen();
  });

  it('still records when the microphone is denied', async () => {
    await renderOpenVisit({ conditions: { isMicrophoneAllowed: false } });

    await startRecording();

    expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeEnabled();
  });

  it('says that there is no sound when the microphone is denied', async () => {
    await renderOpenVisit({ conditions: { isMicrophoneAllowed: false } });

    await startRecording();

    expect(await screen.findByText('No sound: microphone not allowed')).toBeOnTheScreen();
  });

  it('stores nothing on Retake', async () => {
    const { device } = await renderOpenVisit();
    await recordVideo(device);

    await tapControl('Retake');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeEnabled();
    expect(device.files.size).toBe(0);
  });

  it('asks before closing during a recording', async () => {
    await renderOpenVisit();
    await startRecording();

    await tapControl('Close');

    expect(await screen.findByText('Discard this video?')).toBeOnTheScreen();
  });

  it('is not offered for a photo question', async () => {
    await renderOpenVisit({
      template: { questions: [{ id: 'shelf', type: 'photo', label: 'Shelf' }] },
    });
    await tapControl(/^Display check/);

    await tapControl('Add a photo to Shelf');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(screen.queryByRole('tab', { name: 'Video' })).toBeNull();
  });
});

describe('Playing a video', () => {
  it('plays the file on the phone when there is one', async () => {
    const { device } = await renderOpenVisit();
    await keepVideo(device);

    await tapControl(/^Video taken at/);

    const player = await screen.findByTestId('video-player');
    expect(player.props.source).toEqual({ uri: expect.stringMatching(/^file:/) });
  });

  it('gives the player a source that the server authorizes', async () => {
    const { uri, headers } = (await renderRemoteVideo()).props.source;

    const response = await api.fetch(uri, { headers: { ...headers, range: 'bytes=0-99' } });

    expect([response.status, response.headers.get('content-type')]).toEqual([206, 'video/mp4']);
  });

  it('offers another try when playback fails', async () => {
    fireEvent(await renderRemoteVideo(), 'error');

    await tapControl('Try again');

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });
});
