import { createCheckedInPhone } from '../../test/checked-in-phone';
import { installFakeMediaUploader } from '../../test/fake-media-uploader';

/** A phone whose outbox holds a check-in, a video and a photo. */
async function createPhoneWithMedia(dataSaver, conditions = {}) {
  const { device, session, visit } = await createCheckedInPhone();
  const uploads = installFakeMediaUploader(device);
  device.setConditions(conditions);
  await session.settings.updateSettings({ dataSaver });
  await session.keepVideo(visit);
  await session.keepPhoto(visit);
  return { device, session, uploads };
}

describe('data saver', () => {
  it.each([
    ['off', false, ['image/jpeg', 'video/mp4']],
    ['videos', false, ['image/jpeg']],
    ['media', false, []],
    ['media', true, ['image/jpeg', 'video/mp4']],
  ])('set to %s with isWifi %s, uploads %j', async (dataSaver, isWifi, expectedTypes) => {
    const { session, uploads } = await createPhoneWithMedia(dataSaver, { isWifi });

    await session.syncEngine.flush();

    expect(uploads.map(({ mimeType }) => mimeType)).toEqual(expectedTypes);
  });

  it('sends records at once, and uses none of the attempts of the files that wait', async () => {
    const { session } = await createPhoneWithMedia('media');

    await session.syncEngine.flush();

    const waitingFile = { table: 'media_items', delivery: { attemptCount: 0 } };
    expect(session.listEntries()).toMatchObject([waitingFile, waitingFile]);
  });

  it('schedules no retry for files that wait for Wi-Fi', async () => {
    const { session } = await createPhoneWithMedia('media');
    await session.syncEngine.flush();
    const stopEngine = session.syncEngine.start();
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await session.syncEngine.flush();

    const timerCount = setTimeoutSpy.mock.calls.length;
    setTimeoutSpy.mockRestore();
    stopEngine();
    expect(timerCount).toBe(0);
  });
});
