import { createCheckedInPhone } from '../../test/checked-in-phone';
import { installFakeMediaUploader } from '../../test/fake-media-uploader';
import { getReview } from '../../test/server';
import { flushInBackground } from './background-flush';
import { createRuntime } from './runtime';

describe('flushInBackground', () => {
  it('sends saved records when the system starts the app without a screen', async () => {
    const { device, promoter, visit } = await createCheckedInPhone();

    await flushInBackground(createRuntime(device.services));

    expect((await getReview(promoter, visit)).attendances).toHaveLength(1);
  });

  it('follows the stored data saver setting', async () => {
    const { device, session, visit } = await createCheckedInPhone();
    const uploads = installFakeMediaUploader(device);
    await session.settings.updateSettings({ dataSaver: 'videos' });
    await session.keepVideo(visit);
    const photoId = await session.keepPhoto(visit);

    await flushInBackground(createRuntime(device.services));

    expect(uploads.map(({ id }) => id)).toEqual([photoId]);
  });

  it('uploads a file once when the open app is sending it too', async () => {
    const { device, session, visit } = await createCheckedInPhone();
    const uploads = installFakeMediaUploader(device);
    const photoId = await session.keepPhoto(visit);

    await Promise.all([session.syncEngine.flush(), flushInBackground(session.runtime)]);

    expect(uploads).toMatchObject([{ content: device.files.get(`${photoId}.jpg`) }]);
  });

  it('sends nothing after a sign-out', async () => {
    const { device, session, promoter, visit } = await createCheckedInPhone();
    await session.sessions.signOut();

    await flushInBackground(createRuntime(device.services));

    expect((await getReview(promoter, visit)).attendances).toEqual([]);
  });
});
