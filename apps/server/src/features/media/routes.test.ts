import { createHash, randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, createTeam, getReview, sendRecord } from '../../../test/factories';
import { buildMediaFields, buildMp4, createJpeg } from '../../../test/media';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { findMediaRow } from './queries';

const api = setUpTestServer();

async function createUploadedPhoto(bytes) {
  const context = await createPlannedVisit(api);
  const photo = { fields: buildMediaFields(), bytes: bytes ?? (await createJpeg()) };
  await context.promoter.uploadMedia(context.visit.id, photo.fields, photo.bytes);
  return { ...context, ...photo };
}

async function downloadBytes(user, mediaPath, init) {
  return Buffer.from(await (await user.request(mediaPath, init)).arrayBuffer());
}

describe('POST /visits/:visitId/media', () => {
  it('returns the same id for the same bytes', async () => {
    const { promoter, visit, fields, bytes } = await createUploadedPhoto();

    const response = await promoter.uploadMedia(visit.id, fields, bytes);

    expect(await response.json()).toEqual({ id: fields.id });
  });

  it('refuses different bytes under a stored id, and keeps the first', async () => {
    const { promoter, visit, fields, bytes } = await createUploadedPhoto();

    const response = await promoter.uploadMedia(visit.id, fields, await createJpeg({ width: 99 }));

    expect(response.status).toBe(409);
    expect(await downloadBytes(promoter, `/media/${fields.id}`)).toEqual(bytes);
  });

  it.each([
    ['one block', 400],
    ['several blocks', 1600],
  ])('stores a photo of %s under the hash of its bytes', async (_description, width) => {
    const raw = { width, height: 1200, channels: 3 };
    const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });

    const { fields, bytes } = await createUploadedPhoto(
      await noise.jpeg({ quality: 95 }).toBuffer(),
    );

    const { sha256 } = await findMediaRow(api.database, fields.id);
    expect(sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
  });

  it('accepts the file before the fields', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const body = new FormData();
    body.append('file', new Blob([buildMp4()]), 'clip.mp4');
    const fields = buildMediaFields({ kind: 'video', durationS: '12.5' });
    for (const [name, value] of Object.entries(fields)) body.append(name, value);

    await promoter.request(`/visits/${visit.id}/media`, { method: 'POST', body });

    expect((await getReview(promoter, visit)).mediaItems).toMatchObject([{ durationS: 12.5 }]);
  });

  it.each([
    ['an empty file', 'photo', async () => Buffer.alloc(0)],
    ['a web page', 'photo', async () => Buffer.from('<html><script>alert(1)</script>')],
    ['a truncated JPEG', 'photo', async () => (await createJpeg()).subarray(0, -200)],
    ['a truncated MP4', 'video', async () => buildMp4().subarray(0, -20)],
    ['a JPEG', 'video', createJpeg],
  ])('refuses %s as a %s', async (_description, kind, createBytes) => {
    const { promoter, visit } = await createPlannedVisit(api);

    const response = await promoter.uploadMedia(
      visit.id,
      buildMediaFields({ kind }),
      await createBytes(),
    );

    expect((await response.json()).code).toBe('invalid_media');
  });

  it('refuses a photo above 10 MB and leaves no file behind', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const bytes = Buffer.alloc(10 * 1024 * 1024 + 1);

    const response = await promoter.uploadMedia(visit.id, buildMediaFields(), bytes);

    expect((await response.json()).code).toBe('limit_exceeded');
    expect(await readdir(path.join(api.config.mediaDirectory, 'temporary'))).toEqual([]);
  });

  it('does not restore an item whose delete arrived first', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const fields = buildMediaFields();
    await sendRecord(
      promoter,
      'media_items',
      { id: fields.id, visitId: visit.id },
      { op: 'delete' },
    );

    const response = await promoter.uploadMedia(visit.id, fields, await createJpeg());

    expect([response.status, (await getReview(promoter, visit)).mediaItems]).toEqual([200, []]);
  });
});

describe('GET /media/:id', () => {
  it("serves the bytes to the promoter's supervisor", async () => {
    const { supervisor, fields, bytes } = await createUploadedPhoto();

    expect(await downloadBytes(supervisor, `/media/${fields.id}`)).toEqual(bytes);
  });

  it('serves a byte range', async () => {
    const { promoter, fields, bytes } = await createUploadedPhoto();
    const headers = { range: 'bytes=10-19' };

    const range = await downloadBytes(promoter, `/media/${fields.id}`, { headers });

    expect(range).toEqual(bytes.subarray(10, 20));
  });

  it("answers another team's supervisor with 404", async () => {
    const { fields } = await createUploadedPhoto();
    const { supervisor } = await createTeam(api);

    expect((await supervisor.request(`/media/${fields.id}`)).status).toBe(404);
  });

  it('answers 404 after the item is deleted', async () => {
    const { promoter, visit, fields } = await createUploadedPhoto();

    await sendRecord(
      promoter,
      'media_items',
      { id: fields.id, visitId: visit.id },
      { op: 'delete' },
    );

    expect((await promoter.request(`/media/${fields.id}`)).status).toBe(404);
  });
});

describe('GET /media/:id/thumbnail', () => {
  it.each([5, 6])('turns a photo with EXIF orientation %d upright', async (orientation) => {
    const bytes = await createJpeg({ width: 200, height: 100, orientation });
    const { promoter, fields } = await createUploadedPhoto(bytes);

    const thumbnail = await downloadBytes(promoter, `/media/${fields.id}/thumbnail`);

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 100, height: 200 });
  });
});
