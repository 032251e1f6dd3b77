import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { keepVideo } from '../../../test/pages/camera-page';
import { renderOpenVisit } from '../../../test/pages/visit-page';
import { setConditions, tapControl, waitUntilSynced } from '../../../test/render-app';

/** Shows the Sync queue on mobile data, with one video that data saver has deferred. */
async function renderDeferredVideo() {
  const { device, runtime } = await renderOpenVisit();
  await act(() => runtime.settings.updateSettings({ dataSaver: 'videos' }));
  await keepVideo(device);
  await tapControl('Sync queue, 1 to send');
  await screen.findByText('Waiting for Wi-Fi');
  return device;
}

describe('Data saver', () => {
  it('offers no retry when only files that wait for Wi-Fi are queued', async () => {
    await renderDeferredVideo();

    expect(screen.queryByRole('button', { name: 'Retry all' })).toBeNull();
  });

  it('sends a waiting video when the phone joins Wi-Fi', async () => {
    const device = await renderDeferredVideo();

    await setConditions(device, { isWifi: true });

    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });

  it('sends a waiting video when it is turned off in Profile', async () => {
    await renderDeferredVideo();
    await act(async () => router.navigate('/profile'));

    await tapControl(/^Data saver/);
    await tapControl('Send everything on any connection', 'radio');

    expect(await waitUntilSynced()).toBeOnTheScreen();
  });
});
