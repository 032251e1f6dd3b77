import { buildMediaItem } from '@field-visit/domain/test';
import { saveCheckOut } from '@/data/actions/attendances';
import { appendEntry, getMediaFileName } from '@/sync/outbox';
import { waitFor } from '@testing-library/react-native';
import { buildTextResponse, createCheckedInPhone, listDeliveries } from '../checked-in-phone';
import { buildFix } from '../open-user-session';
import { getReview } from '../server';

/** Queues a video whose upload hangs until the returned `failUpload` is called. */
async function queueStalledVideo({ device, session, visit }) {
  const record = buildMediaItem({ visitId: visit.id, kind: 'video', durationS: 60 });
  device.files.set(getMediaFileName(record), new Blob(['video']));
  await session.localStore.transact((transaction) =>
    appendEntry(transaction, { table: 'media_items', op: 'upsert', record }),
  );
  const { uploadFile } = device.services.mediaUploader;
  return new Promise((reportStalled) => {
    device.services.mediaUploader.uploadFile = (upload) =>
      upload.fields.kind === 'video'
        ? new Promise((_resolve, failUpload) => reportStalled({ failUpload }))
        : uploadFile(upload);
    void session.syncEngine.flush();
  });
}

describe('when an upload fails', () => {
  it('sends a check-out while a video is stalled', async () => {
    const phone = await createCheckedInPhone();
    await queueStalledVideo(phone);
    await saveCheckOut(phone.session.localStore, phone.session.getDetail(phone.visit), buildFix());

    void phone.session.syncEngine.flush();

    await waitFor(async () =>
      expect((await getReview(phone.promoter, phone.visit)).attendances).toHaveLength(2),
    );
  });

  it('sends a later photo and schedules a retry once the stalled video has failed', async () => {
    const phone = await createCheckedInPhone();
    const { failUpload } = await queueStalledVideo(phone);
    await phone.session.keepPhoto(phone.visit);

    failUpload(new Error('Aborted'));
    await phone.session.syncEngine.flush();

    expect(phone.session.listEntries()).toMatchObject([
      { record: { kind: 'video' }, delivery: { state: 'queued', attemptCount: 1 } },
    ]);
  });

  it('fails visibly, without retries, when the queued file is missing', async () => {
    const { device, session, visit } = await createCheckedInPhone();
    await session.keepPhoto(visit);
    device.files.clear();

    await session.syncEngine.flush();

    expect(listDeliveries(session)).toMatchObject([
      { state: 'rejected', failure: { code: 'file_missing' } },
    ]);
  });

  it.each([
    [
      'answers with an HTML 413',
      async () => buildTextResponse(413, '<html>Too large</html>'),
      'proxy_limit',
    ],
    ['closes the connection', () => Promise.reject(new TypeError('socket hang up')), 'unreachable'],
  ])(
    'keeps the file with a reason when a proxy %s',
    async (_description, answerUpload, expectedCode) => {
      const { device, session, visit } = await createCheckedInPhone((url) =>
        url.endsWith('/media') ? answerUpload() : undefined,
      );
      await session.keepPhoto(visit);

      await session.syncEngine.flush();

      expect(listDeliveries(session)).toMatchObject([
        { state: 'queued', failure: { code: expectedCode } },
      ]);
      expect(device.files.size).toBe(1);
    },
  );

  it('stores no file path, so that a moved document directory or a purged cache loses nothing', async () => {
    const { device, session, visit } = await createCheckedInPhone();

    await session.keepPhoto(visit);

    expect([...device.storedValues.values()].filter((value) => value.includes('file://'))).toEqual(
      [],
    );
  });
});
