import { rm } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, getReview } from '../../../test/factories';
import { buildMediaFields, buildMp4, createJpeg } from '../../../test/media';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  listTemporaryFiles,
  startUpload,
  waitUntilTemporaryFileCount,
} from '../../../test/uploads';

const PAGE = '<html><script>alert(1)</script></html>';

const api = setUpTestServer();

describe('an oversized upload', () => {
  async function startOversizedUpload() {
    const context = await createPlannedVisit(api);
    return startUpload(api, context, buildMediaFields(), Buffer.alloc(40 * 1024 * 1024));
  }

  it('is refused before its body ends, and leaves no file', async () => {
    const { status } = await startOversizedUpload();

    expect(await status).toBe(413);
    expect(await listTemporaryFiles(api)).toEqual([]);
  });

  it('can be sent to its end by a client that reads the response only then', async () => {
    const { status, finishUpload } = await startOversizedUpload();

    await finishUpload();

    expect(await status).toBe(413);
  });
});

describe('an aborted upload', () => {
  it('leaves no file and no media item', async () => {
    const context = await createPlannedVisit(api);
    const upload = startUpload(api, context, buildMediaFields(), await createJpeg());
    await waitUntilTemporaryFileCount(api, 1);

    upload.abortUpload();

    await waitUntilTemporaryFileCount(api, 0);
    expect((await getReview(context.promoter, context.visit)).mediaItems).toEqual([]);
  });
});

describe('a valid file that contains a page and is declared as one', () => {
  it.each([
    ['photo', 'image/jpeg', async () => Buffer.concat([await createJpeg(), Buffer.from(PAGE)])],
    ['video', 'video/mp4', () => buildMp4().fill(PAGE, 32, 1000)],
  ])('is served as a %s', async (kind, expectedType, createBytes) => {
    const { promoter, visit } = await createPlannedVisit(api);
    const fields = buildMediaFields({ kind });
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', new Blob([await createBytes()], { type: 'text/html' }), '../page.html');
    await promoter.request(`/visits/${visit.id}/media`, { method: 'POST', body });

    const { headers } = await promoter.request(`/media/${fields.id}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': expectedType,
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; sandbox",
    });
  });
});

describe('a media item whose file is missing', () => {
  it.each(['', '/thumbnail'])('answers /media/:id%s with an uncached 404', async (suffix) => {
    const { promoter, visit } = await createPlannedVisit(api);
    const fields = buildMediaFields();
    await promoter.uploadMedia(visit.id, fields, await createJpeg());
    await rm(path.join(api.config.mediaDirectory, fields.id.slice(0, 2)), { recursive: true });

    const { status, headers } = await promoter.request(`/media/${fields.id}${suffix}`);

    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  });
});

describe('a media directory that is removed while the server runs', () => {
  it('is created again by the next upload', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const fields = buildMediaFields();
    const bytes = await createJpeg();
    await promoter.uploadMedia(visit.id, fields, bytes);
    await rm(path.join(api.config.mediaDirectory, fields.id.slice(0, 2)), { recursive: true });

    await promoter.uploadMedia(visit.id, fields, bytes);

    expect((await promoter.request(`/media/${fields.id}`)).status).toBe(200);
  });
});
