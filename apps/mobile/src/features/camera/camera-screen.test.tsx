import { screen, waitFor } from '@testing-library/react-native';
import { keepVideo, recordVideo, startRecording } from '../../../test/pages/camera-page';
import { renderOpenVisit, renderPlannedVisit } from '../../../test/pages/visit-page';
import { restartApp, setConditions, tapControl, waitUntilGone } from '../../../test/render-app';

async function takePhoto() {
  await tapControl('Add evidence');
  await tapControl('Take photo');
}

describe('Camera', () => {
  it('offers the settings when the permission is denied', async () => {
    const { device } = await renderOpenVisit({ conditions: { isCameraAllowed: false } });
    const openAppSettings = jest.spyOn(device.services, 'openAppSettings');
    await tapControl('Add evidence');
    await screen.findByText('Allow the camera to take photos');

    await tapControl('Open settings');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('starts on a second try after the camera failed', async () => {
    const { device } = await renderOpenVisit({ conditions: { cameraStatus: 'unavailable' } });
    await tapControl('Add evidence');
    await screen.findByText('The camera couldn’t start');
    await setConditions(device, { cameraStatus: 'working' });

    await tapControl('Try again');

    expect(
      await screen.findByRole('button', { name: 'Take photo', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('says when a photo was not taken', async () => {
    const { device } = await renderOpenVisit();
    jest.spyOn(device.cameraScene, 'capturePhoto').mockRejectedValue(new Error('Capture failed'));

    await takePhoto();

    expect(await screen.findByText('The photo wasn’t taken. Try again.')).toBeOnTheScreen();
  });

  it('says when a video was not recorded', async () => {
    const { device } = await renderOpenVisit();
    jest.spyOn(device.cameraScene, 'captureVideo').mockRejectedValue(new Error('Encoder failed'));

    await recordVideo(device);

    expect(await screen.findByText('The video wasn’t recorded. Try again.')).toBeOnTheScreen();
  });

  it('keeps the preview when the file cannot be stored', async () => {
    const { device } = await renderOpenVisit();
    jest.spyOn(device.services.files, 'keepFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await takePhoto();
    await tapControl('Keep');
    await screen.findByText('This wasn’t saved');

    await tapControl('Keep');

    await waitFor(() => expect(device.files.size).toBe(1));
  });

  it('closes without storing anything when an unkept photo is discarded', async () => {
    const { device } = await renderOpenVisit();
    await takePhoto();
    await tapControl('Close');
    await screen.findByText('Discard this photo?');

    await tapControl('Discard');
    await waitUntilGone('Retake');

    expect(device.files.size).toBe(0);
  });

  it('warns below 200 MB of free storage', async () => {
    await renderOpenVisit({ conditions: { isStorageLow: true } });

    await startRecording();

    expect(await screen.findByText('Storage is low: 164 MB free.')).toBeOnTheScreen();
  });

  it('still keeps a capture when storage is low', async () => {
    const { device } = await renderOpenVisit({ conditions: { isStorageLow: true } });

    await keepVideo(device);

    expect(device.files.size).toBe(1);
  });

  it.each([200 * 1024 * 1024, null])('does not warn when freeBytes is %s', async (freeBytes) => {
    const { device } = await renderOpenVisit();
    jest.spyOn(device.services.files, 'getFreeBytes').mockResolvedValue(freeBytes);

    await takePhoto();

    await screen.findByRole('button', { name: 'Keep' });
    expect(screen.queryByText(/Storage is low/)).toBeNull();
  });

  it('is unavailable while the visit is not open', async () => {
    const { device, visit } = await renderPlannedVisit();

    restartApp(device, `/visits/${visit.id}/camera`);

    expect(await screen.findByText('This visit is closed')).toBeOnTheScreen();
  });
});
